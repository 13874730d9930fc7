// Which rows pass between books, by sync or by backup.
import {
  EPOCH,
  nameOf,
  ownerTables,
  recordTables,
  shapeOf,
  transactions,
  type RecordTable,
  type StoredRow,
} from '@/schema';

/** Rows read, sent or merged at a time. */
export const BATCH_ROWS = 500;

/** Owners come before their parts. */
export const MERGE_ORDER = [...new Set([...ownerTables, ...recordTables])];

/** SQL: not a transaction that each phone works out for itself. */
export const travels = (table: RecordTable) => (table === transactions ? 'sourceId is null' : '1');

/** SQL: what a person would count as one of their records. */
export const isOwnRecord = (table: RecordTable) => `deletedAt is null and updatedAt > '${EPOCH}' and ${travels(table)}`;

export const findTable = (name: string) => recordTables.find((table) => nameOf(table) === name);

const SOURCE_COLUMNS = ['sourceTable', 'sourceId'].map((name) => shapeOf(transactions).columns.indexOf(name));

/** Whether a batch from outside has the table's shape, with no id twice and no row that should not travel. */
export function isAcceptable(table: RecordTable, rows: readonly unknown[]): rows is StoredRow[] {
  const { rule } = shapeOf(table);
  if (!rows.every((row): row is StoredRow => rule.safeParse(row).success)) return false;
  if (table === transactions && rows.some((row) => SOURCE_COLUMNS.some((index) => row[index] !== null))) return false;
  return new Set(rows.map(([id]) => id)).size === rows.length;
}
