import type { ReactNode } from 'react';

import { RecordPage } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { MoiEventSummary } from '@/services/moi/events';
import { useMoiEventQuery } from '@/store/moi';

/** Draws a screen once its event is read, or says that it is gone. */
export function WithEvent({ id, children }: { id: string; children(event: MoiEventSummary): ReactNode }) {
  const { t } = useWords();
  return (
    <RecordPage title={t('common.moi')} query={useMoiEventQuery(id)}>
      {children}
    </RecordPage>
  );
}
