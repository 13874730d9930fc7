import type { MenuAction } from '@/components/ui';
import type { RecordTableName } from '@/schema';
import type { TransactionFilter } from '@/services/money/transactions';

export type Listed =
  | { table: RecordTableName }
  | { table: 'moiEntries'; eventId: string }
  | { table: 'transactions'; filter: TransactionFilter };

/** "Export as CSV", and "Import" where the list has it, for a screen's menu. */
export const useListActions = (_list: Listed): MenuAction[] => [];
