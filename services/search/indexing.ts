import { and, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';

import { EPOCH, searchBacklog, searchKeys, shapeOf, type RecordTable } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { among, live, withIds } from '@/services/db/sql';
import type { Change, Tx } from '@/services/db/types';
import { remembered } from '@/utils/remembered';

import { layoutOf, rowsUnder, SLOTS } from './layout';
import { mergePages, purgeNow, purgeNowOrLater } from './purge';
import { indexedValues, termsOf, type Indexed } from './terms';

/** A larger write, such as a restore, does not wait for the index: its rows go to the backlog. */
const INDEXED_AT_ONCE = 200;
/** About keeps pace with the segments that writes add, so that few merges need a commit of their own. */
const ROWS_PER_MERGED_PAGE = 8;

/** Left to itself, FTS5 merges its segments inside one save in every few dozen, which takes long in a large book. */
export const leaveMergingToBacklog = (tx: Tx) =>
  tx.query("insert into searchIndex (searchIndex, rank) values ('automerge', 0), ('usermerge', 4)");

const slotsOf = (table: RecordTable, where: SQL | undefined) =>
  sql`select ${layoutOf(table).slot} from ${table} where ${where}`;

/** Takes whatever is in these slots out of the index, and gives the keys that it had. */
async function unindex(tx: Tx, slots: SQL) {
  const indexed = await tx.local
    .delete(searchKeys)
    .where(sql`${searchKeys.slot} in (${slots})`)
    .returning({ key: searchKeys.key });
  const keys = indexed.map(({ key }) => key);
  if (keys.length > 0)
    await tx.query('delete from searchIndex where rowid in (select value from json_each(?))', [JSON.stringify(keys)]);
  return keys;
}

/** Every save asks for these, and building the statement takes longer than running it. */
const unindexedRows = remembered((table: RecordTable) => {
  const { slot, key } = layoutOf(table);
  const rows = new QueryBuilder()
    .select({ key: sql`${key}`, values: indexedValues(table) })
    .from(table)
    .where(and(live(table), sql`${slot} not in (select slot from ${searchKeys})`));
  return sql.raw(rows.toSQL().sql);
});

/** Puts rows into the index, if they are live and not in it yet. */
export async function indexRows(tx: Tx, table: RecordTable, where: SQL) {
  // FTS5 writes a new segment whenever a key is lower than the one before.
  const rows = await tx.db.values<[key: number, ...Indexed]>(sql`${unindexedRows(table)} and ${where} order by 1`);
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

export const indexLater = (tx: Tx, table: RecordTable, where?: SQL) =>
  tx.local
    .insert(searchBacklog)
    .select(slotsOf(table, and(where, live(table))))
    .onConflictDoNothing();

const seenIn = new WeakMap<Tx, number>();

function indexNowOrLater(tx: Tx, table: RecordTable, where: SQL, rows: number) {
  const seen = (seenIn.get(tx) ?? 0) + rows;
  seenIn.set(tx, seen);
  return (seen > INDEXED_AT_ONCE ? indexLater : indexRows)(tx, table, where);
}

/** Follows a table. The index may lack a row that waits in the backlog, but never holds an outdated one. */
export async function reindexChanged(tx: Tx, table: RecordTable, changes: Change[]) {
  const freed = changes.flatMap(({ freedRowid }) => freedRowid ?? []);
  if (freed.length > 0) {
    const slots = sql`select ${layoutOf(table).firstSlot} + value from json_each(${JSON.stringify(freed)})`;
    await unindex(tx, slots);
    await tx.local.delete(searchBacklog).where(sql`${searchBacklog.slot} in (${slots})`);
    // SQLite may have given a freed rowid to a newer row.
    await indexRows(tx, table, rowsUnder(table, freed));
  }
  const edited = changes.filter(({ before, after }) => before && after);
  if (edited.length > 0) await unindex(tx, slotsOf(table, withIds(table, idsOf(edited))));
  await indexNowOrLater(tx, table, withIds(table, idsOf(changes)), changes.length);

  const { source } = shapeOf(table);
  // Rows leave their table many at a time, when an import is undone.
  if (changes.some(({ before, after }) => !after && !(source && before?.[source.name]))) tx.beforeCommit.add(purgeNow);
  if (changes.some(({ before, after }) => before && after?.deletedAt === EPOCH)) tx.beforeCommit.add(purgeNowOrLater);
}

/** Follows the table that gives these rows their date. */
export async function reindexRedated(tx: Tx, table: RecordTable, changes: Change[]) {
  const { slot, key, datedBy } = layoutOf(table);
  const redated = sql`${live(table)} and ${among(datedBy!.column, idsOf(changes))}
    and exists (select 1 from ${searchKeys} where slot = ${slot} and key != ${key})`;
  const keys = await unindex(tx, slotsOf(table, redated));
  if (keys.length > 0) await indexNowOrLater(tx, table, rowsUnder(table, keys), keys.length);
}
