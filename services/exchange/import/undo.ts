import { and, eq, gt, lte, notExists, type Column } from 'drizzle-orm';

import { EPOCH, recordTables, rowVersions, syncPeers, type RecordTable, type Row } from '@/schema';
import { areas } from '@/services/areas';
import { undoWrites } from '@/services/db/history';
import { among } from '@/services/db/sql';
import type { Book, Reader, Tx, UndoToken, Written } from '@/services/db/types';

const BATCH = 500;

/** Differs after every sync. */
export const syncMark = async ({ db }: Reader) => JSON.stringify(await db.select().from(syncPeers));

/** Takes the rows that a unit made out of their tables, and out of all that follows those, with no tombstones. */
async function dropNewRows(tx: Tx, { after, upTo }: UndoToken) {
  const versionAt = (seq: Column) =>
    tx.db.select({ seq: rowVersions.seq }).from(rowVersions).where(eq(rowVersions.seq, seq));
  const followers = areas.flatMap((area) => area.followers ?? []);
  for (const table of recordTables) {
    const madeAfter = (seq: unknown) =>
      tx.db
        .select()
        .from(table)
        .where(and(gt(table.seq, seq), lte(table.seq, upTo), notExists(versionAt(table.seq))))
        .orderBy(table.seq)
        .limit(BATCH);
    async function tell(rows: Row<RecordTable>[], deletedAt: string) {
      for (const row of rows) row.deletedAt = deletedAt;
      for (const follower of followers) if (follower.table === table) await follower.run(tx, rows);
    }

    for (let rows = await madeAfter(after); rows.length > 0;) {
      // Some followers find their entries through the row, and others keep theirs for as long as there is a row.
      await tell(rows, tx.now);
      await tx.local.delete(table).where(
        among(
          table.id,
          rows.map(({ id }) => id as string),
        ),
      );
      const next = await madeAfter(rows.at(-1)!.seq);
      // Erasure makes the search index rewrite itself, which is needed only once.
      await tell(rows, next.length > 0 ? tx.now : EPOCH);
      rows = next;
    }
  }
}

/**
 * Reverses an import. While no other phone has had its rows and nothing else has been written, they go without a trace.
 * Tombstones would fill "Recently deleted", and would delete the other phone's own import of the same file.
 */
export const undoImport = (book: Book, { undo, value }: Written<{ syncMark: string }>) =>
  book.write(async (tx) => {
    if (tx.seq === undo.upTo && (await syncMark(tx)) === value.syncMark) await dropNewRows(tx, undo);
    await undoWrites(tx, undo);
  });
