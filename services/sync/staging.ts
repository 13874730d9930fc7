import { and, eq, gt } from 'drizzle-orm';

import { nameOf, syncBatches, type RecordTable, type StoredRow } from '@/schema';
import { rowFrom, valuesOf } from '@/services/db/rows';
import type { Book, Tx } from '@/services/db/types';

import type { TakeBatch } from '@/services/merge/mergeRows';
import { findTable } from '@/services/merge/travelling';
import { cutOff } from './wire';

/** Puts a checked batch aside. */
export const stageBatch = (book: Book, token: string, table: RecordTable, rows: StoredRow[]) =>
  book.write(async (tx) => {
    const json = JSON.stringify(rows.map((row) => valuesOf(table, row)));
    await tx.local.insert(syncBatches).values({ token, tableName: nameOf(table), rows: json });
  });

export const dropStaged = (tx: Tx, token: string) => tx.local.delete(syncBatches).where(eq(syncBatches.token, token));

/** Hands over the `count` rows that were staged under this token. */
export async function takeStaged(
  tx: Tx,
  token: string,
  count: number,
  take: TakeBatch,
  onMerged: (rows: number) => void,
) {
  for (let done = 0, after = 0; done < count;) {
    const [batch] = await tx.db
      .select()
      .from(syncBatches)
      .where(and(gt(syncBatches.id, after), eq(syncBatches.token, token)))
      .orderBy(syncBatches.id)
      .limit(1);
    if (!batch) throw cutOff();
    const table = findTable(batch.tableName)!;
    const rows = (JSON.parse(batch.rows) as unknown[][]).map((values) => rowFrom(table, values));
    // Deleted first, so that the records take over the batch's pages and the file does not grow by both.
    await tx.local.delete(syncBatches).where(eq(syncBatches.id, batch.id));
    await take(table, rows);
    after = batch.id;
    done += rows.length;
    onMerged(done);
  }
}
