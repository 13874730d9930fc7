import { getTableName, isNotNull } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { derivedTables, nameOf, recordTables, shapeOf, virtualTables } from '@/schema';

import { columnsWithoutBytes } from './bytes';
import { followersOf, runFollowers, tellFollowers } from './follow';
import { rowFrom } from './rows';
import type { OnProgress, Tx } from './types';

const BATCH = 2000;

export async function emptyDerivedTables(tx: Tx, tables: readonly SQLiteTable[] = derivedTables) {
  // A plain `delete` would leave words in a full-text index.
  for (const name of tables.map(getTableName))
    await tx.query(
      virtualTables.has(name) ? `insert into ${name} (${name}) values ('delete-all')` : `delete from "${name}"`,
    );
}

/** Works out every derived table and row afresh, by showing each record to its followers as a new one. */
export async function rebuildDerived(tx: Tx, onProgress?: OnProgress) {
  await runFollowers(tx);
  await emptyDerivedTables(tx);
  for (const table of recordTables) {
    const { source } = shapeOf(table);
    if (source) await tx.local.delete(table).where(isNotNull(source.column));
  }

  const counts = recordTables.map((table) => `(select count(*) from "${nameOf(table)}")`);
  const total = Number((await tx.query(`select ${counts.join(' + ')}`))[0]![0]);
  let done = 0;
  for (const table of recordTables) {
    const followers = followersOf(tx, table).filter(({ indirect }) => !indirect);
    const { name } = shapeOf(table);
    const select = `select ${columnsWithoutBytes(table)}, rowid from "${name}" where rowid > ? and +seq > 0 order by rowid limit ${BATCH}`;
    for (
      let found = await tx.query(select, [0]);
      found.length > 0;
      found = await tx.query(select, found.at(-1)!.slice(-1))
    ) {
      const changes = found.map((values) => rowFrom(table, values)).map((after) => ({ id: after.id, after }));
      await tellFollowers(tx, table, changes, followers);
      await runFollowers(tx);
      await onProgress?.((done += found.length) / total);
    }
  }
}
