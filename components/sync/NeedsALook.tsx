import { Notice } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useOpenReviewItemsQuery } from '@/store/home';

export function NeedsALook() {
  const { t } = useWords();
  const go = useGo();
  const count = useOpenReviewItemsQuery().data?.length;
  if (!count) return null;
  return (
    <Notice
      tone="warn"
      text={t('sync.reviewNotice', { count })}
      action={{ label: t('sync.look'), onPress: () => go.to({ screen: 'ReviewItems' }) }}
    />
  );
}
