import type { MenuAction } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import type { TransactionFilter } from '@/services/money/filter';

/** Printing and exporting the cash book as it is filtered, for a screen's menu. */
export function useCashBookActions(filter: TransactionFilter): MenuAction[] {
  const { t } = useWords();
  const go = useGo();
  return [
    ...usePrintActions({ kind: 'cashBook', filter }),
    {
      icon: 'share-outline',
      label: t('money.exportCashBook'),
      onPress: () => go.to({ screen: 'Export', params: { table: 'cashBook', ...filter } }),
    },
  ];
}
