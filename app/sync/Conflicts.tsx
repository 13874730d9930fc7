import { AppText, Button, EmptyList, LineRow, ListPage } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { useConflictsInfiniteQuery, useSettleAllConflictsMutation } from '@/store/sync';

export function Conflicts() {
  const { t } = useWords();
  const ask = useAsk();
  const act = useAct();
  const query = useConflictsInfiniteQuery();
  const [settleAll] = useSettleAllConflictsMutation();
  const count = query.data?.pages[0]?.items.length ?? 0;

  async function keepAll() {
    if (await ask({ title: t('sync.keepAllQuestion'), message: t('sync.keepAllHint'), confirm: t('common.yes') }))
      await act(settleAll(), { key: 'common.saved' });
  }

  return (
    <ListPage
      title={t('sync.conflicts')}
      query={query}
      row={(line) => <LineRow line={line} />}
      empty={<EmptyList icon="checkmark-done" title={t('sync.noConflicts')} />}
      footer={count > 1 && <Button kind="outline" label={t('sync.keepAll')} onPress={keepAll} />}
    >
      {count > 0 && <AppText color="soft">{t('sync.conflictsHint')}</AppText>}
    </ListPage>
  );
}
