// A `bytes` column is large and never edited. Only a row on its way into or out of the book carries it: see docs/photos.md.
import { getTableColumns, sql } from 'drizzle-orm';

import { isErased } from '@/rules/edits';
import { EPOCH, nameOf, shapeOf, type RecordTable, type StoredRow } from '@/schema';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import type { Tx } from './types';

/** Stands for bytes that were left out. A row that is written with it keeps those that it had. */
const LEFT_OUT = '?';
const STAND_IN = `iif(deletedAt = '${EPOCH}', '', '${LEFT_OUT}')`;

const BULKY_ROWS = 10;

/** For a job that must carry whole rows. */
export const rowsAtATime = (table: RecordTable, usually: number) => (shapeOf(table).bulky ? BULKY_ROWS : usually);

const bytesColumns = remembered((table: RecordTable) =>
  shapeOf(table).fields.flatMap(({ kind, name }) => (kind === 'bytes' ? name : [])),
);

export const hasBytes = (table: RecordTable) => bytesColumns(table).length > 0;

const eachOf = <Value>(table: RecordTable, valueOf: (name: string) => Value) =>
  Object.fromEntries(bytesColumns(table).map((name) => [name, valueOf(name)]));

const withEach = (table: RecordTable, row: StoredRow, valueOf: (name: string) => StoredRow[string]): StoredRow =>
  hasBytes(table) ? { ...row, ...eachOf(table, valueOf) } : row;

export const withoutBytes = (table: RecordTable, row: StoredRow) =>
  withEach(table, row, () => (isErased(row) ? '' : LEFT_OUT));

/** Fills in what was left out from a whole version of the row, or else with nothing. */
export const withBytes = (table: RecordTable, row: StoredRow, whole?: StoredRow) =>
  withEach(table, row, (name) => (row[name] === LEFT_OUT ? (whole?.[name] ?? '') : row[name]!));

/** SQL for the columns of a `StoredRow`. */
export const columnsWithoutBytes = remembered((table: RecordTable) =>
  shapeOf(table)
    .columns.map((name) => (bytesColumns(table).includes(name) ? STAND_IN : `"${name}"`))
    .join(', '),
);

/** For a query's `select`. */
export const fieldsWithoutBytes = remembered((table: RecordTable) => ({
  ...getTableColumns(table),
  ...eachOf(table, () => sql.raw(STAND_IN)),
}));

/** SQL for what an upsert puts in a column. */
export const upserted = (table: RecordTable, name: string) =>
  bytesColumns(table).includes(name)
    ? `iif(excluded."${name}" = '${LEFT_OUT}', "${name}", excluded."${name}")`
    : `excluded."${name}"`;

/** Keeps a row's bytes in case it is written back after "delete for ever": those of `whole`, or else the table's. */
export function setBytesAside(tx: Tx, table: RecordTable, id: string, whole?: StoredRow) {
  const insert = 'insert or ignore into main.bytesAside (id, content)';
  if (whole) return tx.query(`${insert} values (?, ?)`, [id, JSON.stringify(eachOf(table, (name) => whole[name]))]);
  const pairs = bytesColumns(table).map((name) => `'${name}', "${name}"`);
  return tx.query(`${insert} select id, json_object(${pairs.join()}) from main."${nameOf(table)}" where id = ?`, [id]);
}

export const dropBytesAside = (tx: Tx, ids: readonly string[]) =>
  tx.query('delete from main.bytesAside where id in (select value from json_each(?))', [JSON.stringify(ids)]);

/** Whether a row is written without bytes where the table has none to keep. */
export const needsBytesAside = (table: RecordTable, row: StoredRow, old?: StoredRow) =>
  bytesColumns(table).some((name) => row[name] === LEFT_OUT) && (!old || isErased(old));

export async function takeBytesAside(tx: Tx, table: RecordTable, id: string) {
  const changes = bytesColumns(table).map((name) => `"${name}" = aside.content ->> '${name}'`);
  const filled = await tx.query(
    `update main."${nameOf(table)}" as held set ${changes.join()}
      from main.bytesAside aside where held.id = ? and aside.id = held.id returning 1`,
    [id],
  );
  if (filled.length === 0) throw new Refusal('errors.gone');
}
