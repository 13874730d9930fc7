import { AppText, Card, EntryRow, ProgressBar } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useBackUp } from '@/hooks/useBackUp';
import { useWords } from '@/hooks/useWords';
import { useBackupStatusQuery } from '@/store/home';

import { useCopyAge } from './useCopyAge';

/** At the foot of Home: how old the last copy elsewhere is, and a tap to send a new one. A due one is a notice instead. */
export function BackupCard() {
  const { t } = useWords();
  const copyAge = useCopyAge();
  const { passphraseSetAt } = useSettings();
  const { send, fraction } = useBackUp();
  const { data: status } = useBackupStatusQuery();
  if (!status || status.due || !(status.elsewhere || passphraseSetAt)) return null;
  return (
    <Card rows={fraction === null}>
      {fraction === null ? (
        <EntryRow
          icon={status.elsewhere ? 'shield-checkmark' : 'shield-half'}
          tone={status.elsewhere ? 'good' : 'warn'}
          title={copyAge(status)}
          onPress={send}
        >
          <AppText size="label" strong color="action">
            {t('backup.send')}
          </AppText>
        </EntryRow>
      ) : (
        <ProgressBar label={t('backup.making')} fraction={fraction} />
      )}
    </Card>
  );
}
