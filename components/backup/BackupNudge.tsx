import { Notice } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { dayOf } from '@/rules/dates';
import { useBackupStatusQuery } from '@/store/backup';

export function BackupNudge() {
  const { t, day } = useWords();
  const go = useGo();
  const { data: status } = useBackupStatusQuery();
  if (!status?.due) return null;
  const { lastBackupAt } = status;
  return (
    <Notice
      tone="warn"
      icon="shield-half"
      text={lastBackupAt ? t('backup.nudgeOld', { date: day(dayOf(new Date(lastBackupAt))) }) : t('backup.nudgeNone')}
      action={{ label: t('backup.make'), onPress: () => go.to({ screen: 'Backup' }) }}
    />
  );
}
