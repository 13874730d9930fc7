import { AppText, Card, EntryRow, Labelled, SwitchRow } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import { useLastFolderBackupQuery, useSnapshotsQuery } from '@/store/backup';

/** The copies that the app makes by itself. */
export function AutomaticCopies({ onFolder }: { onFolder(wanted: boolean): void }) {
  const { t, say } = useWords();
  const { lastingFolders } = useDevice();
  const { backupFolder } = useSettings();
  const snapshot = useSnapshotsQuery().data?.[0];
  const { data: inFolder } = useLastFolderBackupQuery();
  return (
    <Labelled label={t('backup.automatic')}>
      <Card rows>
        {lastingFolders && (
          <SwitchRow
            icon="folder-open"
            title={t('backup.daily')}
            detail={
              backupFolder ? say([backupFolder.name, inFolder && momentOf(inFolder.madeAt)]) : t('backup.dailyHint')
            }
            value={!!backupFolder}
            onChange={onFolder}
          />
        )}
        <EntryRow
          icon="phone-portrait"
          title={t('backup.snapshot')}
          detail={snapshot ? say(momentOf(snapshot.madeAt)) : t('backup.snapshotHint')}
        />
      </Card>
      <AppText size="label" color="soft">
        {t('backup.automaticHint')}
      </AppText>
    </Labelled>
  );
}
