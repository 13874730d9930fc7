import { gt } from 'drizzle-orm';

import { nameOf, type RecordTable } from '@/schema';

import type { Follower, RowFollower, Tx } from './types';

const BATCH = 500;

export const follow = <Table extends RecordTable>(table: Table, run: RowFollower<Table>['run']): Follower => ({
  table,
  run,
});

/** Hands each follower the rows of its table that this unit of work wrote. */
export async function runFollowers(tx: Tx, followers: readonly Follower[], touched: ReadonlySet<string>) {
  for (const follower of followers) {
    const { table } = follower;
    if (!touched.has(nameOf(table))) continue;
    if ('runInSql' in follower) {
      await follower.runInSql(tx);
      continue;
    }
    for (let seen: unknown = tx.after; seen !== undefined;) {
      const rows = await tx.db.select().from(table).where(gt(table.seq, seen)).orderBy(table.seq).limit(BATCH);
      if (rows.length > 0) await follower.run(tx, rows);
      seen = rows[BATCH - 1]?.seq;
    }
  }
}
