// The one place where a record's row reaches its table.
import { shapeOf, type Field, type RecordTable, type StoredRow } from '@/schema';
import type { SqlValue } from '@/types/device/storage';
import { chunks } from '@/utils/collections';

import type { Tx } from './types';

/** Rows in one statement, well under SQLite's limit on bound values. */
export const ROWS_PER_STATEMENT = 250;

export interface RowWrite {
  row: StoredRow;
  /** The content to keep in the row's history, normally the version that this one replaces. */
  keep?: StoredRow;
  /** What is kept lost a merge, and so does not expire. */
  conflict?: boolean;
}

export const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ');

export async function insertRows(
  tx: Tx,
  table: string,
  columns: readonly string[],
  rows: readonly SqlValue[][],
  ending = '',
) {
  const marks = `(${columns.map(() => '?').join()})`;
  for (const batch of chunks(rows, ROWS_PER_STATEMENT)) {
    const values = Array<string>(batch.length).fill(marks).join();
    await tx.query(
      `insert into "${table}" (${quoted(columns)}) values ${values} ${ending}`,
      ([] as SqlValue[]).concat(...batch),
    );
  }
}

/** The rows with these ids, deleted ones too. */
export async function readRows(tx: Tx, table: RecordTable, ids: readonly string[]) {
  const { name, columns } = shapeOf(table);
  const sql = `select ${quoted(columns)} from "${name}" where id in (select value from json_each(?))`;
  const rows = ids.length > 0 ? ((await tx.query(sql, [JSON.stringify(ids)])) as StoredRow[]) : [];
  return new Map(rows.map((row) => [row[0], row]));
}

/** Those of these rows that this unit of work has already written. */
export async function writtenInUnit(tx: Tx, table: RecordTable, ids: readonly string[]) {
  const sql = `select id from "${shapeOf(table).name}" where id in (select value from json_each(?)) and +seq > ?`;
  const rows = ids.length > 0 && tx.seq > tx.after ? await tx.query(sql, [JSON.stringify(ids), tx.after]) : [];
  return new Set(rows.flat());
}

function upsert(tx: Tx, table: RecordTable, rows: SqlValue[][]) {
  const { name, columns } = shapeOf(table);
  const all = [...columns, 'seq', 'origin'];
  const changes = all.slice(1).map((column) => `"${column}" = excluded."${column}"`);
  return insertRows(tx, name, all, rows, `on conflict (id) do update set ${changes.join()}`);
}

const VERSION_COLUMNS = ['seq', 'tableName', 'rowId', 'content', 'reason', 'replacedAt'];

function versionRow(tx: Tx, table: RecordTable, row: StoredRow, conflict?: boolean) {
  const { name, columns } = shapeOf(table);
  const content = JSON.stringify(Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  return [tx.seq, name, row[0], content, conflict ? 'conflict' : 'edit', tx.now];
}

/** Keeps edits that lost a merge to rows which stay as they are. */
export function keepLostEdits(tx: Tx, table: RecordTable, rows: readonly StoredRow[]) {
  const versions = rows.map((row) => {
    tx.seq += 1;
    return versionRow(tx, table, row, true);
  });
  return insertRows(tx, 'rowVersions', VERSION_COLUMNS, versions);
}

/** Stores rows exactly as given, stamps included, each under the next write number. */
export async function writeRows(tx: Tx, table: RecordTable, writes: readonly RowWrite[], origin: string | null = null) {
  const versions: SqlValue[][] = [];
  const rows = writes.map(({ row, keep, conflict }) => {
    tx.seq += 1;
    if (keep) versions.push(versionRow(tx, table, keep, conflict));
    return [...row, tx.seq, origin];
  });
  await upsert(tx, table, rows);
  await insertRows(tx, 'rowVersions', VERSION_COLUMNS, versions);
}

/** Stores rows that are worked out from others. They take no write number, so they never travel and have no history. */
export const writeDerivedRows = (tx: Tx, table: RecordTable, rows: readonly StoredRow[]) =>
  upsert(
    tx,
    table,
    rows.map((row) => [...row, 0, null]),
  );

function toStored({ column }: Field, value: unknown) {
  const given = value === undefined ? column.default : value;
  return given == null ? null : (column.mapToDriverValue(given) as SqlValue);
}

/** A row's content from values by column name. What they leave out comes from `base`, or is the column's default. */
export const contentOf = (table: RecordTable, values: object, base?: StoredRow) =>
  shapeOf(table).fields.map((field, index) => {
    const value = (values as Record<string, unknown>)[field.name];
    return value === undefined && base ? (base[index + 4] as SqlValue) : toStored(field, value);
  });
