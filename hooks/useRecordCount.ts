import { formatNumber } from '@/rules/money';

import { useWords } from './useWords';

/** "1,250 records" */
export function useRecordCount() {
  const { t } = useWords();
  return (count: number) => t('backup.records', { count, number: formatNumber(count) });
}
