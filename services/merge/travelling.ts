// Which rows pass between books, by sync or by backup.
import { hasSoundEdits } from '@/rules/edits';
import { EPOCH, nameOf, ownerTables, recordTables, shapeOf, type RecordTable } from '@/schema';
import { misshapenColumn, rowFrom } from '@/services/db/rows';
import { byId } from '@/utils/collections';

/** Rows read, sent or merged at a time. */
export const BATCH_ROWS = 500;

/** Owners come before their parts. */
export const MERGE_ORDER = [...new Set([...ownerTables, ...recordTables])];

/** SQL: not a row that each phone works out for itself. */
export function travels(table: RecordTable) {
  const { source } = shapeOf(table);
  return source ? `${source.name} is null` : '1';
}

/** SQL: what a person would count as one of their records. */
export const isOwnRecord = (table: RecordTable) => `deletedAt is null and updatedAt > '${EPOCH}' and ${travels(table)}`;

export const findTable = (name: string) => recordTables.find((table) => nameOf(table) === name);

/** A batch from another phone as rows, or `null` unless all have the table's shape, no id comes twice and all may travel. */
export function acceptedRows(table: RecordTable, batch: readonly unknown[]) {
  const shape = shapeOf(table);
  const { columns, source } = shape;
  if (!batch.every((values): values is unknown[] => Array.isArray(values) && values.length === columns.length))
    return null;
  const rows = batch.map((values) => rowFrom(table, values));
  if (misshapenColumn(table, rows)) return null;
  if (!rows.every((row) => hasSoundEdits(shape, row) && !(source && row[source.name]))) return null;
  return new Set(rows.map(({ id }) => id)).size === rows.length ? rows : null;
}

/** Those of a backup's rows that have the table's shape. One whose `edits` cannot be read comes without them. */
export function readableRows(table: RecordTable, batch: readonly unknown[][]) {
  const shape = shapeOf(table);
  const all = batch.map((values) => rowFrom(table, values));
  const rows = misshapenColumn(table, all) ? all.filter((row) => !misshapenColumn(table, [row])) : all;
  return [...byId(rows).values()].map((row) => (hasSoundEdits(shape, row) ? row : { ...row, edits: null }));
}
