import { and, eq, gt } from 'drizzle-orm';

import { EPOCH, nameOf, type RecordTable, type Row } from '@/schema';
import type { Tx } from '@/services/db/types';

import { indexed, termsWriter } from './indexed';

const command = (tx: Tx, name: 'optimize' | 'delete-all') =>
  tx.query(`insert into searchIndex (searchIndex) values ('${name}')`);

/** Takes rows out of the index. They must still be in their table. */
export async function unfileRows(tx: Tx, table: RecordTable, ids: readonly unknown[]) {
  const keys = await tx.query(
    `delete from searchKeys where slot in (
      select ${indexed(table).slot} from "${nameOf(table)}" where id in (select value from json_each(?))
    ) returning key`,
    [JSON.stringify(ids)],
  );
  if (keys.length === 0) return;
  await tx.query('delete from searchIndex where rowid in (select value from json_each(?))', [
    JSON.stringify(keys.flat()),
  ]);
}

/** Puts stored rows into the index. They must not be in it already. */
export async function fileRows(tx: Tx, table: RecordTable, rows: readonly Record<string, unknown>[]) {
  if (rows.length === 0) return;
  const { slot, key } = indexed(table);
  const termsOf = termsWriter(table);
  const given = `from json_each(?) given cross join "${nameOf(table)}" on "${nameOf(table)}".id`;
  await tx.query(`insert into searchKeys (slot, key) select ${slot}, ${key} ${given} = given.value`, [
    JSON.stringify(rows.map(({ id }) => id)),
  ]);
  // In order, because FTS5 writes a new segment whenever a key is lower than the one before.
  await tx.query(`insert into searchIndex (rowid, terms) select ${key}, given.value ${given} = given.key order by 1`, [
    JSON.stringify(Object.fromEntries(rows.map((row) => [row.id, termsOf(row)]))),
  ]);
}

/** Words that were taken out linger in the index until it is rewritten, which is done once, after the last erased row. */
async function purgeErased(tx: Tx, table: RecordTable, rows: Row<RecordTable>[]) {
  if (!rows.some(({ deletedAt }) => deletedAt === EPOCH)) return;
  const [later] = await tx.db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.deletedAt, EPOCH), gt(table.seq, rows.at(-1)!.seq)))
    .limit(1);
  if (!later) await command(tx, 'optimize');
}

export async function refileRows(tx: Tx, table: RecordTable, changed: Row<RecordTable>[]) {
  await unfileRows(
    tx,
    table,
    changed.map(({ id }) => id),
  );
  await fileRows(
    tx,
    table,
    changed.filter(({ deletedAt }) => !deletedAt),
  );
  await purgeErased(tx, table, changed);
}

/** Unlike a plain `delete`, this leaves no word behind. */
export async function emptyIndex(tx: Tx) {
  await command(tx, 'delete-all');
  await tx.query('delete from searchKeys');
}
