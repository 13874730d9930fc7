import type { MenuAction } from '@/components/ui';
import type { RecordTableName } from '@/schema';
import type { TransactionFilter } from '@/services/money/filter';
import type { ImportTarget } from '@/types/importing';

import { useGo } from './useGo';
import { useWords } from './useWords';

/** A list as a screen shows it. */
export type Listed =
  | { table: RecordTableName }
  | { table: 'moiEntries'; eventId: string }
  | { table: 'transactions'; filter: TransactionFilter; cashBook?: true };

const IMPORTED_AS: Partial<Record<RecordTableName, ImportTarget>> = {
  moiEntries: 'moi',
  moiEvents: 'moi',
  people: 'people',
  transactions: 'transactions',
};

/** "Export as CSV", and "Import" where the list has it, for a screen's menu. */
export function useListActions(list: Listed): MenuAction[] {
  const { t } = useWords();
  const go = useGo();
  const { table } = list;
  const target = IMPORTED_AS[table];
  const eventId = 'eventId' in list ? list.eventId : undefined;
  const exporting: MenuAction = {
    icon: 'share-outline',
    // The cash book's own export stands beside that of the transactions.
    label: t(table === 'transactions' ? 'money.exportTransactions' : 'exporting.action'),
    onPress: () => go.to({ screen: 'Export', params: { table, eventId, ...('filter' in list && list.filter) } }),
  };
  const importing: MenuAction = {
    icon: 'download-outline',
    label: t('importing.action'),
    onPress: () => go.to({ screen: 'Import', params: { target, eventId } }),
  };
  return target ? [exporting, importing] : [exporting];
}
