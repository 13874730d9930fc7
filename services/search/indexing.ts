import { EPOCH, nameOf, shapeOf, type RecordTable } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { amongIds } from '@/services/db/rows';
import type { Change, Tx } from '@/services/db/types';
import type { SqlValue } from '@/types/device/storage';

import { layoutOf, ROWIDS, SLOTS } from './layout';
import { mergePages, purgeNow, purgeNowOrLater } from './purge';
import { indexedValues, termsOf, type Indexed } from './terms';

/** A larger write, such as a restore, does not wait for the index: its rows go to the backlog. */
const INDEXED_AT_ONCE = 200;
/** About keeps pace with the segments that writes add, so that few merges need a commit of their own. */
const ROWS_PER_MERGED_PAGE = 8;

/** Left to itself, FTS5 merges its segments inside one save in every few dozen, which takes long in a large book. */
export const leaveMergingToBacklog = (tx: Tx) =>
  tx.query("insert into searchIndex (searchIndex, rank) values ('automerge', 0), ('usermerge', 4)");

/** SQL with its bound values. Every save runs these statements, and Drizzle takes longer to build one than SQLite to run it. */
type Clause = [sql: string, ...params: SqlValue[]];

const changedRows = (table: RecordTable, changes: Change[]): Clause => [
  amongIds(table),
  JSON.stringify(idsOf(changes)),
];

const rowsUnder = (keys: number[]): Clause => [
  `rowid in (select value % ${ROWIDS} from json_each(?))`,
  JSON.stringify(keys),
];

const slotsOf = (table: RecordTable, [where, ...params]: Clause): Clause => [
  `select ${layoutOf(table).slot} from "${nameOf(table)}" where ${where}`,
  ...params,
];

/** Takes whatever is in these slots out of the index, and gives the keys that it had. */
async function unindex(tx: Tx, [slots, ...params]: Clause) {
  const keys = (
    await tx.query(`delete from searchKeys where slot in (${slots}) returning key`, params)
  ).flat() as number[];
  if (keys.length > 0)
    await tx.query('delete from searchIndex where rowid in (select value from json_each(?))', [JSON.stringify(keys)]);
  return keys;
}

/** Puts rows into the index, if they are live and not in it yet. */
export async function indexRows(tx: Tx, table: RecordTable, [where, ...params]: Clause) {
  const { slot, key } = layoutOf(table);
  // FTS5 writes a new segment whenever a key is lower than the one before.
  const select = `select ${key}, ${indexedValues(table)} from "${nameOf(table)}"
    where ${where} and deletedAt is null and ${slot} not in (select slot from searchKeys) order by 1`;
  const rows = (await tx.query(select, params)) as [key: number, ...Indexed][];
  if (rows.length === 0) return;
  const terms = termsOf(table);
  await tx.query(`insert into searchKeys (slot, key) select value % ${SLOTS}, value from json_each(?)`, [
    JSON.stringify(rows.map(([key]) => key)),
  ]);
  await tx.query('insert into searchIndex (rowid, terms) select value ->> 0, value ->> 1 from json_each(?)', [
    JSON.stringify(rows.map(([key, texts, amounts, labels]) => [key, terms(texts, amounts, labels)])),
  ]);
  await mergePages(tx.query, Math.ceil(rows.length / ROWS_PER_MERGED_PAGE));
}

export function indexLater(tx: Tx, table: RecordTable, where: Clause = ['true']) {
  const [slots, ...params] = slotsOf(table, where);
  return tx.query(`insert or ignore into searchBacklog (slot) ${slots} and deletedAt is null`, params);
}

const seenIn = new WeakMap<Tx, number>();

function indexNowOrLater(tx: Tx, table: RecordTable, where: Clause, rows: number) {
  const seen = (seenIn.get(tx) ?? 0) + rows;
  seenIn.set(tx, seen);
  return (seen > INDEXED_AT_ONCE ? indexLater : indexRows)(tx, table, where);
}

/** Follows a table. The index may lack a row that waits in the backlog, but never holds an outdated one. */
export async function reindexChanged(tx: Tx, table: RecordTable, changes: Change[]) {
  const freed = changes.flatMap(({ freedRowid }) => freedRowid ?? []);
  if (freed.length > 0) {
    const [slots, rowids] = [`select ${layoutOf(table).firstSlot} + value from json_each(?)`, JSON.stringify(freed)];
    await unindex(tx, [slots, rowids]);
    await tx.query(`delete from searchBacklog where slot in (${slots})`, [rowids]);
    // SQLite may have given a freed rowid to a newer row.
    await indexRows(tx, table, rowsUnder(freed));
  }
  const edited = changes.filter(({ before, after }) => before && after);
  if (edited.length > 0) await unindex(tx, slotsOf(table, changedRows(table, edited)));
  await indexNowOrLater(tx, table, changedRows(table, changes), changes.length);

  const { source } = shapeOf(table);
  // Rows leave their table many at a time, when an import is undone.
  if (changes.some(({ before, after }) => !after && !(source && before?.[source.name]))) tx.beforeCommit.add(purgeNow);
  if (changes.some(({ before, after }) => before && after?.deletedAt === EPOCH)) tx.beforeCommit.add(purgeNowOrLater);
}

/** Follows the table that gives these rows their date. */
export async function reindexRedated(tx: Tx, table: RecordTable, changes: Change[]) {
  const { slot, key, datedBy } = layoutOf(table);
  const redated = `deletedAt is null and "${datedBy!.name}" in (select value from json_each(?))
    and exists (select 1 from searchKeys where slot = ${slot} and key != ${key})`;
  const keys = await unindex(tx, slotsOf(table, [redated, JSON.stringify(idsOf(changes))]));
  if (keys.length > 0) await indexNowOrLater(tx, table, rowsUnder(keys), keys.length);
}
