import { useWords } from '@/hooks/useWords';
import { dayOf } from '@/rules/dates';
import { formatNumber } from '@/rules/money';
import type { BackupStatus } from '@/services/backup/status';

/** "Last backup: 3 days ago" */
export function useCopyAge() {
  const { t } = useWords();
  return ({ elsewhere }: BackupStatus) => {
    if (!elsewhere) return t('backup.none');
    const { by, at, days } = elsewhere;
    const age = days > 0 ? t('backup.daysAgo', { count: days, number: formatNumber(days) }) : t('backup.today');
    return t(`backup.last_${by}`, { when: days < 0 ? { day: dayOf(new Date(at)) } : age });
  };
}
