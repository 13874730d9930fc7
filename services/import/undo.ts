import { and, eq, gt, lte, notExists } from 'drizzle-orm';

import { recordTables, rowVersions, syncPeers } from '@/schema';
import { idsOf, runFollowersIfMany } from '@/services/db/follow';
import { undoWrites } from '@/services/db/history';
import { dropRows } from '@/services/db/rows';
import type { Book, Reader, Tx, UndoToken, Written } from '@/services/db/types';
import { chunks } from '@/utils/collections';

const BATCH = 500;

/** Differs after every sync. */
export const syncMark = async ({ db }: Reader) => JSON.stringify(await db.select().from(syncPeers));

/** Takes the rows that a unit made out of their tables, with no tombstones. */
async function dropNewRows(tx: Tx, { after, upTo }: UndoToken) {
  for (const table of recordTables) {
    const replaced = tx.db.select({ seq: rowVersions.seq }).from(rowVersions).where(eq(rowVersions.seq, table.seq));
    const made = and(gt(table.seq, after), lte(table.seq, upTo), notExists(replaced));
    const rows = (await tx.db.select({ id: table.id }).from(table).where(made)) as { id: string }[];
    for (const ids of chunks(idsOf(rows), BATCH)) {
      await dropRows(tx, table, ids);
      await runFollowersIfMany(tx);
    }
  }
}

/**
 * Reverses an import. While no other phone has had its rows and nothing else has been written, they go without a trace.
 * Tombstones would fill "Recently deleted".
 */
export const undoImport = (book: Book, { undo, value }: Written<{ syncMark: string }>) =>
  book.write(async (tx) => {
    if (tx.seq === undo.upTo && (await syncMark(tx)) === value.syncMark) await dropNewRows(tx, undo);
    await undoWrites(tx, undo);
  });
