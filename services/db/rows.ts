// The one place where a record's row reaches its table.
import {
  nameOf,
  shapeOf,
  type Content,
  type DatedRow,
  type Field,
  type RecordTable,
  type Row,
  type StoredRow,
} from '@/schema';
import type { SqlValue } from '@/types/device/storage';
import { byId, chunks } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import { columnsWithoutBytes, hasBytes, needsBytesAside, takeBytesAside, upserted, withoutBytes } from './bytes';
import { noteChange, runFollowersIfMany } from './follow';
import type { Tx } from './types';

/** Rows in one statement, well under SQLite's limit on bound values. */
export const ROWS_PER_STATEMENT = 500;

export interface RowWrite {
  row: StoredRow;
  /** The version that this one replaces, if the table has one. */
  old?: StoredRow;
  /** Whether `old` is kept, for an undo. */
  keep?: boolean;
}

export const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ');

/** SQL and the wire carry a row as its values in the order of `Shape.columns`. */
export const valuesOf = (table: RecordTable, row: StoredRow) => shapeOf(table).columns.map((name) => row[name]!);

export function rowFrom(table: RecordTable, values: readonly unknown[]) {
  const row: Record<string, unknown> = {};
  shapeOf(table).columns.forEach((name, index) => (row[name] = values[index]));
  return row as StoredRow;
}

/** The first column in which a row breaks the table's rule. A value that the row above has too needs no second check. */
export function misshapenColumn(table: RecordTable, rows: readonly StoredRow[]) {
  const { rule, columns } = shapeOf(table);
  return columns.find((name) => {
    const ofColumn = rule.shape[name]!;
    const values = rows.map((row) => row[name]);
    return !values.every((value, at) => (at > 0 && value === values[at - 1]) || ofColumn.safeParse(value).success);
  });
}

/** A value that all the rows of a statement share, as stamps and empty columns mostly do, is bound only once. */
export async function insertRows(
  tx: Pick<Tx, 'query'>,
  table: string,
  columns: readonly string[],
  rows: readonly SqlValue[][],
  ending = '',
) {
  for (const batch of chunks(rows, ROWS_PER_STATEMENT)) {
    const first = batch[0]!;
    const varying = [...columns.keys()].filter((at) => at === 0 || batch.some((row) => row[at] !== first[at]));
    const params = first.filter((_, at) => !varying.includes(at));
    for (const row of batch) for (const at of varying) params.push(row[at]!);
    const selected = columns.map((_, at) => (varying.includes(at) ? `column${varying.indexOf(at) + 1}` : '?'));
    const values = Array<string>(batch.length).fill(`(${varying.map(() => '?').join()})`);
    // A failure ends the whole transaction. `or fail` spares SQLite a copy of each page, kept to undo one statement.
    await tx.query(
      `insert or fail into "${table}" (${quoted(columns)}) select ${selected.join()} from (values ${values.join()}) where true ${ending}`,
      params,
    );
  }
}

/** SQL for whether a row's id is in a bound JSON array. `id in` would sort them, which takes longer than finding them. */
export const amongIds = (table: RecordTable) =>
  `rowid in (select found.rowid from json_each(?) wanted cross join "${nameOf(table)}" found on found.id = wanted.value)`;

/** The rows with these ids, deleted ones too. */
export async function readRows(tx: Tx, table: RecordTable, ids: readonly string[]) {
  const sql = `select ${columnsWithoutBytes(table)} from "${nameOf(table)}" where ${amongIds(table)}`;
  const found = ids.length > 0 ? await tx.query(sql, [JSON.stringify(ids)]) : [];
  return byId(found.map((values) => rowFrom(table, values)));
}

/** Those of these rows that this unit of work has already written. */
export async function writtenInUnit(tx: Tx, table: RecordTable, ids: readonly string[]) {
  const sql = `select id from "${nameOf(table)}" where ${amongIds(table)} and +seq > ?`;
  const rows = ids.length > 0 && tx.seq > tx.after ? await tx.query(sql, [JSON.stringify(ids), tx.after]) : [];
  return new Set(rows.flat());
}

const upsertOf = remembered((table: RecordTable) => {
  const columns = [...shapeOf(table).columns, 'seq', 'origin'];
  const changes = columns.slice(1).map((column) => `"${column}" = ${upserted(table, column)}`);
  return { columns, ending: `on conflict (id) do update set ${changes.join()}` };
});

function upsert(tx: Tx, table: RecordTable, rows: SqlValue[][]) {
  const { columns, ending } = upsertOf(table);
  return insertRows(tx, shapeOf(table).name, columns, rows, ending);
}

const VERSION_COLUMNS = ['seq', 'tableName', 'rowId', 'content', 'replacedAt'];

/** Stores rows exactly as given, stamps included, each under the next write number. */
export async function writeRows(tx: Tx, table: RecordTable, writes: readonly RowWrite[], origin: string | null = null) {
  const versions: SqlValue[][] = [];
  const rows = writes.map(({ row, old, keep }) => {
    tx.seq += 1;
    if (old && keep) versions.push([tx.seq, shapeOf(table).name, old.id, JSON.stringify(old), tx.now]);
    noteChange(tx, table, { id: row.id, before: old, after: withoutBytes(table, row) });
    return [...valuesOf(table, row), tx.seq, origin];
  });
  if (writes.length === 0) return;
  tx.written.delete(table);
  tx.written.set(table, writes.at(-1)!.row.id);
  await upsert(tx, table, rows);
  for (const { row, old } of hasBytes(table) ? writes : [])
    if (needsBytesAside(table, row, old)) await takeBytesAside(tx, table, row.id);
  await insertRows(tx, 'rowVersions', VERSION_COLUMNS, versions);
  await runFollowersIfMany(tx);
}

/** Takes rows out of their table with no tombstones, which is right only for rows that no other phone has. */
export async function dropRows(tx: Tx, table: RecordTable, ids: readonly string[]) {
  if (ids.length === 0) return;
  const { name, columns } = shapeOf(table);
  const sql = `delete from "${name}" where ${amongIds(table)} returning rowid, ${quoted(columns)}`;
  for (const [rowid, ...values] of await tx.query(sql, [JSON.stringify(ids)])) {
    const before = rowFrom(table, values);
    noteChange(tx, table, { id: before.id, before, freedRowid: Number(rowid) });
  }
}

/** Makes `rows` the only ones under these ids. They are worked out from others, so they have no write number or history. */
export async function replaceDerivedRows(tx: Tx, table: RecordTable, ids: readonly string[], made: DatedRow[]) {
  const rows = made.map((row): StoredRow => ({ ...row, edits: null }));
  const held = await readRows(tx, table, ids);
  const { columns } = shapeOf(table);
  const changed = rows.filter((row) => columns.some((name) => row[name] !== held.get(row.id)?.[name]));
  for (const row of changed) noteChange(tx, table, { id: row.id, before: held.get(row.id), after: row });
  await upsert(
    tx,
    table,
    changed.map((row) => [...valuesOf(table, row), 0, null]),
  );
  for (const { id } of rows) held.delete(id);
  await dropRows(tx, table, [...held.keys()]);
}

function toStored({ column }: Field, value: unknown) {
  const given = value === undefined ? column.default : value;
  return given == null ? null : (column.mapToDriverValue(given) as SqlValue);
}

/** A row's content from values by column name. What they leave out comes from `base`, or is the column's default. */
export function contentOf(table: RecordTable, values: object, base?: StoredRow) {
  const content: Content = {};
  for (const field of shapeOf(table).fields) {
    const value = (values as Record<string, unknown>)[field.name];
    content[field.name] = value === undefined && base ? base[field.name]! : toStored(field, value);
  }
  return content;
}

/** A stored row as a query would give it, but for the columns that SQLite works out. */
export function asRecord(table: RecordTable, row: StoredRow): Row<RecordTable> {
  const flags = shapeOf(table).fields.filter(({ kind }) => kind === 'flag');
  return { ...row, ...Object.fromEntries(flags.map(({ name }) => [name, !!row[name]])) };
}

/** The reverse: a row that a query gave, as it is stored. */
export function asStored(table: RecordTable, record: Row<RecordTable>) {
  const { id, createdAt, updatedAt, deletedAt, edits } = record;
  return { id, createdAt, updatedAt, deletedAt, ...contentOf(table, record), edits } as StoredRow;
}
