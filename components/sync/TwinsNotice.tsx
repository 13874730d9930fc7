import { Notice } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useTwinCountQuery } from '@/store/home';

/** Until it is answered a figure may be wrong, so Home never folds it away. */
export function TwinsNotice() {
  const { t } = useWords();
  const go = useGo();
  const { data: count } = useTwinCountQuery();
  if (!count) return null;
  return (
    <Notice
      tone="danger"
      icon="documents"
      text={t('sync.twinsNotice', { count })}
      action={{ label: t('sync.twins'), onPress: () => go.to({ screen: 'Twins' }) }}
    />
  );
}
