import { Button, Card, EmptyList, LineRow, ListPage, AppText, SectionTitle } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { SyncResult } from '@/services/sync/session';
import { useConflictsInfiniteQuery } from '@/store/sync';

import { NeedsALook } from './NeedsALook';
import { SyncCounts } from './SyncCounts';

export function SyncFinished({ result }: { result: SyncResult }) {
  const { t } = useWords();
  const go = useGo();
  const conflicts = useConflictsInfiniteQuery();
  return (
    <ListPage
      title={t('common.sync')}
      query={conflicts}
      row={(line) => <LineRow line={line} />}
      empty={null}
      footer={<Button label={t('common.ok')} onPress={go.back} />}
    >
      <EmptyList
        icon={result.confirmed ? 'checkmark-done' : 'checkmark'}
        tone={result.confirmed ? 'good' : 'warn'}
        title={t('sync.done')}
        hint={t(result.confirmed ? 'sync.doneHint' : 'sync.unconfirmed')}
      />
      <Card testID="sync-counts">
        <SyncCounts {...result} />
      </Card>
      <NeedsALook />
      {conflicts.data?.pages[0]?.items.length ? (
        <>
          <SectionTitle title={t('sync.conflicts')} />
          <AppText size="label" color="soft">
            {t('sync.conflictsHint')}
          </AppText>
        </>
      ) : null}
    </ListPage>
  );
}
