import { AppText, Button, Card, EmptyList, LineRow, ListPage, Notice, SectionTitle } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { SyncResult } from '@/services/sync/session';
import { useConflictsInfiniteQuery, useTwinsInfiniteQuery } from '@/store/sync';

import { NeedsALook } from './NeedsALook';
import { SyncCounts } from './SyncCounts';
import { TwinCard } from './TwinCard';

const TWINS_SHOWN = 3;

export function SyncFinished({ result }: { result: SyncResult }) {
  const { t } = useWords();
  const go = useGo();
  const conflicts = useConflictsInfiniteQuery();
  const twins = useTwinsInfiniteQuery().data?.pages[0]?.items ?? [];
  const look = result.confirmed
    ? ({ icon: 'checkmark-done', tone: 'good' } as const)
    : ({ icon: 'checkmark', tone: 'warn' } as const);
  const hint = t(result.confirmed ? 'sync.doneHint' : 'sync.unconfirmed');
  return (
    <ListPage
      title={t('common.sync')}
      query={conflicts}
      row={(line) => <LineRow line={line} />}
      empty={null}
      footer={<Button label={t('common.ok')} onPress={go.back} />}
    >
      {twins.length === 0 ? (
        <EmptyList {...look} title={t('sync.done')} hint={hint} />
      ) : (
        <>
          <Notice {...look} text={`${t('sync.done')}. ${hint}`} />
          <SectionTitle title={t('sync.twins')} />
          <AppText size="label" color="soft">
            {t('sync.twinsHint')}
          </AppText>
          {twins.slice(0, TWINS_SHOWN).map((question) => (
            <Card key={question.id} rows>
              <TwinCard {...question} />
            </Card>
          ))}
          {twins.length > TWINS_SHOWN && (
            <Button kind="outline" label={t('sync.allTwins')} onPress={() => go.to({ screen: 'Twins' })} />
          )}
        </>
      )}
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
