import { RepairedRecords } from '@/components/backup/RepairedRecords';
import { Button, EmptyList, Loaded, Notice, Page } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import { useDismissRepairMutation } from '@/store/backup';
import { useUnreadRepairQuery } from '@/store/home';

/** What a repair took from the snapshot, and what is lost. */
export function Repaired() {
  const { t } = useWords();
  const go = useGo();
  const act = useAct();
  const query = useUnreadRepairQuery();
  const [dismiss] = useDismissRepairMutation();
  const { data: report } = query;
  const when = report?.snapshotAt ? momentOf(report.snapshotAt) : '';

  async function close() {
    if (!report || (await act(dismiss(report.id)))) go.back();
  }

  return (
    <Page
      title={t('repair.title')}
      footer={
        <Button
          icon="mdi:check-bold"
          label={t(report?.whole === false ? 'repair.seen' : 'common.ok')}
          onPress={close}
        />
      }
    >
      {report === undefined && <Loaded query={query}>{() => null}</Loaded>}
      {report === null && <EmptyList icon="shield-checkmark" title={t('repair.noReport')} />}
      {report && (
        <>
          <EmptyList
            icon="construct"
            tone={report.whole ? 'good' : 'warn'}
            title={t('repair.done')}
            hint={t(report.whole ? 'repair.whole' : report.unreadable ? 'repair.allFromSnapshot' : 'repair.notWhole', {
              when,
            })}
          />
          {report.lockLost && <Notice tone="warn" icon="lock-open" text={t('repair.lockLost')} />}
          <RepairedRecords title={t('repair.lost')} groups={report.lost} />
          <RepairedRecords
            title={t('repair.outdated')}
            hint={t('repair.outdatedHint', { when })}
            groups={report.outdated}
          />
          {!report.whole && <Notice text={t('repair.elsewhere')} />}
          <RepairedRecords title={t('repair.restored')} hint={t('backup.madeAt', { when })} groups={report.restored} />
        </>
      )}
    </Page>
  );
}
