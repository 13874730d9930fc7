import { and, eq, gt } from 'drizzle-orm';

import { nameOf, syncBatches, type RecordTable, type StoredRow } from '@/schema';
import type { Book, Tx } from '@/services/db/types';

import type { TakeBatch } from '@/services/merge/mergeRows';
import { findTable } from '@/services/merge/travelling';
import { outgrownIds } from '@/services/merge/versions';
import { cutOff } from './wire';

/** Puts a checked batch aside, and gives the ids for its receipt. */
export async function stageBatch(book: Book, token: string, table: RecordTable, rows: StoredRow[]) {
  const { value } = await book.write(async (tx) => {
    await tx.local.insert(syncBatches).values({ token, tableName: nameOf(table), rows: JSON.stringify(rows) });
    return outgrownIds(tx, table, rows);
  });
  return value;
}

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
    const rows: StoredRow[] = JSON.parse(batch.rows);
    // Deleted first, so that the records take over the batch's pages and the file does not grow by both.
    await tx.local.delete(syncBatches).where(eq(syncBatches.id, batch.id));
    await take(findTable(batch.tableName)!, rows);
    after = batch.id;
    done += rows.length;
    onMerged(done);
  }
}
