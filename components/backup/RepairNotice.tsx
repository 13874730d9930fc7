import { useEffect, useEffectEvent } from 'react';

import { Notice } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useUnreadRepairQuery } from '@/store/home';

/** Opens a repair's report once at each launch, and leads back to it, until it is put away. */
export function RepairNotice() {
  const { t } = useWords();
  const go = useGo();
  const id = useUnreadRepairQuery().data?.id;
  const open = () => go.to({ screen: 'Repaired' });
  const onUnread = useEffectEvent(open);

  useEffect(() => {
    if (id) onUnread();
  }, [id]);

  return id ? (
    <Notice tone="warn" icon="construct" text={t('repair.done')} action={{ label: t('common.open'), onPress: open }} />
  ) : null;
}
