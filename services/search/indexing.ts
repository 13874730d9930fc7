import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import { EPOCH, searchBacklog, searchKeys, type RecordTable } from '@/schema';
import { live } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';

import { layoutOf, rowsUnder } from './layout';
import { indexedColumns, termsOf } from './terms';

/** A larger write, such as an import or a restore, does not wait for the index: its rows go to the backlog. */
const INDEXED_AT_ONCE = 200;

const command = (tx: Tx, name: 'optimize' | 'delete-all') =>
  tx.query(`insert into searchIndex (searchIndex) values ('${name}')`);

/** Words that were taken out linger until the index is rewritten. */
async function purge(tx: Tx) {
  // The first may only finish a merge that had already copied them. Otherwise the second has nothing to do.
  await command(tx, 'optimize');
  await command(tx, 'optimize');
}

/** Left to itself, FTS5 merges its segments inside one save in every few dozen, which takes long in a large book. */
export const leaveMergingToBacklog = (tx: Tx) =>
  tx.query("insert into searchIndex (searchIndex, rank) values ('automerge', 0), ('usermerge', 2)");

const slotsOf = (table: RecordTable, where: SQL | undefined) =>
  sql`select ${layoutOf(table).slot} from ${table} where ${where}`;

/** Takes rows, which must still be in their table, out of the index, and gives the keys that they had. */
export async function unindexRows(tx: Tx, table: RecordTable, where: SQL) {
  const indexed = await tx.local
    .delete(searchKeys)
    .where(sql`${searchKeys.slot} in (${slotsOf(table, where)})`)
    .returning({ key: searchKeys.key });
  const keys = indexed.map(({ key }) => key);
  if (keys.length > 0)
    await tx.query('delete from searchIndex where rowid in (select value from json_each(?))', [JSON.stringify(keys)]);
  return keys;
}

/** Puts rows into the index, if they are live and not in it yet. */
export async function indexRows(tx: Tx, table: RecordTable, where: SQL) {
  const { slot, key } = layoutOf(table);
  const rows = await tx.db
    .select({ key: sql`${key}`, slot: sql`${slot}`, row: indexedColumns(table) })
    .from(table)
    .where(and(where, live(table), sql`${slot} not in (select slot from ${searchKeys})`))
    // FTS5 writes a new segment whenever a key is lower than the one before.
    .orderBy(sql`1`);
  if (rows.length === 0) return;
  const insert = (into: string, pairs: unknown[][]) =>
    tx.query(`insert into ${into} select value ->> 0, value ->> 1 from json_each(?)`, [JSON.stringify(pairs)]);
  await insert(
    'searchKeys (slot, key)',
    rows.map((each) => [each.slot, each.key]),
  );
  await insert(
    'searchIndex (rowid, terms)',
    rows.map((each) => [each.key, termsOf(table, each.row)]),
  );
}

export const indexLater = (tx: Tx, table: RecordTable, where?: SQL) =>
  tx.local
    .insert(searchBacklog)
    .select(slotsOf(table, and(where, live(table))))
    .onConflictDoNothing();

/** Follows a table's writes. The index may lack a row that waits in the backlog, but never holds an outdated one. */
export async function reindexChanged(tx: Tx, table: RecordTable) {
  const changed = gt(table.seq, tx.after);
  await unindexRows(tx, table, changed);
  await (tx.seq - tx.after > INDEXED_AT_ONCE ? indexLater : indexRows)(tx, table, changed);

  const erased = and(changed, eq(sql`+${table.deletedAt}`, EPOCH));
  if ((await tx.db.select({ id: table.id }).from(table).where(erased).limit(1)).length > 0) await purge(tx);
}

/** Follows the writes of the table that gives these rows their date. */
export async function reindexRedated(tx: Tx, table: RecordTable) {
  const { slot, key, datedBy } = layoutOf(table);
  const { column, target } = datedBy!;
  const keys = await unindexRows(
    tx,
    table,
    sql`${live(table)} and ${column} in (select ${target.id} from ${target} where ${gt(target.seq, tx.after)})
      and exists (select 1 from ${searchKeys} where slot = ${slot} and key != ${key})`,
  );
  if (keys.length > 0)
    await (keys.length > INDEXED_AT_ONCE ? indexLater : indexRows)(tx, table, rowsUnder(table, keys));
}

export async function forgetRows(tx: Tx, table: RecordTable, where: SQL) {
  await tx.local.delete(searchBacklog).where(sql`${searchBacklog.slot} in (${slotsOf(table, where)})`);
  if ((await unindexRows(tx, table, where)).length > 0) await purge(tx);
}

/** Unlike a plain `delete`, this leaves no word behind. */
export async function emptyIndex(tx: Tx) {
  await command(tx, 'delete-all');
  await tx.local.delete(searchKeys);
  await tx.local.delete(searchBacklog);
}
