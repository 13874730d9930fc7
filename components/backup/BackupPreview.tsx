import { AppText, Button, Card, Column, EntryRow, Loaded, Notice, Page, Row, SectionTitle } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useRecordCount } from '@/hooks/useRecordCount';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import { formatNumber } from '@/rules/money';
import type { OpenedBackup } from '@/services/backup/restore';
import { useBackupStatusQuery } from '@/store/home';

const WAYS = [
  { way: 'merge', kind: 'mint' },
  { way: 'replace', kind: 'outline' },
] as const;
type Way = (typeof WAYS)[number]['way'];

/** What a backup holds, and the ways to restore it. An empty book needs no choice. */
export function BackupPreview({ backup, onChosen }: { backup: OpenedBackup; onChosen(way: Way): void }) {
  const { t, say } = useWords();
  const ask = useAsk();
  const status = useBackupStatusQuery();
  const records = useRecordCount()(backup.total);
  const made = t('backup.madeAt', { when: momentOf(backup.madeAt) });

  async function choose(way: Way) {
    const danger = way === 'replace';
    const sure = await ask({
      title: t(`backup.${way}Question`),
      subject: say([records, made]),
      message: t(danger ? 'backup.copyKept' : 'backup.mergeHint'),
      confirm: t(`backup.${way}`),
      danger,
    });
    if (sure) onChosen(way);
  }

  return (
    <Page
      title={t('common.restore')}
      footer={
        status.data?.empty && <Button icon="download" label={t('common.restore')} onPress={() => onChosen('replace')} />
      }
    >
      <Card rows>
        <EntryRow icon="shield-checkmark" title={records} detail={made} />
      </Card>
      <Loaded query={status}>
        {({ empty }) =>
          !empty && (
            <>
              <SectionTitle title={t('backup.how')} />
              {WAYS.map(({ way, kind }) => (
                <Column key={way}>
                  <AppText size="label">{t(`backup.${way}Hint`)}</AppText>
                  <Button kind={kind} label={t(`backup.${way}`)} onPress={() => choose(way)} />
                </Column>
              ))}
            </>
          )
        }
      </Loaded>
      <Notice text={t('backup.syncNote')} />
      {backup.total > 0 && (
        <>
          <SectionTitle title={t('backup.contents')} />
          <Card>
            {backup.byKind.map(({ label, count }) => (
              <Row key={label} spread>
                <AppText>{t(label)}</AppText>
                <AppText size="small">{formatNumber(count)}</AppText>
              </Row>
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}
