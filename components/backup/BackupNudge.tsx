import { Card, Notice, ProgressBar } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useBackUp } from '@/hooks/useBackUp';
import { useWords } from '@/hooks/useWords';
import { useBackupStatusQuery } from '@/store/home';

import { useCopyAge } from './useCopyAge';

export function BackupNudge() {
  const { t } = useWords();
  const copyAge = useCopyAge();
  const { passphraseSetAt } = useSettings();
  const { send, fraction } = useBackUp();
  const { data: status } = useBackupStatusQuery();
  if (fraction !== null)
    return (
      <Card>
        <ProgressBar label={t('backup.making')} fraction={fraction} />
      </Card>
    );
  if (!status?.due) return null;
  return (
    <Notice
      tone="warn"
      icon="shield-half"
      text={status.elsewhere ? t('backup.nudgeOld', { last: copyAge(status) }) : t('backup.nudgeNone')}
      action={{ label: t(passphraseSetAt ? 'backup.send' : 'backup.make'), onPress: send }}
    />
  );
}
