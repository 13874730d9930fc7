import { Notice } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useConflictCountQuery } from '@/store/home';

export function ConflictsNotice() {
  const { t } = useWords();
  const go = useGo();
  const { data: count } = useConflictCountQuery();
  if (!count) return null;
  return (
    <Notice
      icon="git-compare"
      text={t('sync.conflictsNotice', { count })}
      action={{ label: t('sync.compare'), onPress: () => go.to({ screen: 'Conflicts' }) }}
    />
  );
}
