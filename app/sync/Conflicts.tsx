import { KeepCurrentButton } from '@/components/sync/KeepCurrentButton';
import { AppText, EmptyList, LineRow, ListPage } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { useConflictsInfiniteQuery } from '@/store/sync';

export function Conflicts() {
  const { t } = useWords();
  const query = useConflictsInfiniteQuery();
  const any = Boolean(query.data?.pages[0]?.items.length);
  return (
    <ListPage
      title={t('sync.conflicts')}
      query={query}
      row={(line) => <LineRow line={line} />}
      empty={<EmptyList icon="checkmark-done" title={t('sync.noConflicts')} />}
      footer={any && <KeepCurrentButton id={null} />}
    >
      {any && <AppText color="soft">{t('sync.conflictsHint')}</AppText>}
    </ListPage>
  );
}
