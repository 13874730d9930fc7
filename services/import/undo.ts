import { and, eq, gt, lte, notExists, type Column } from 'drizzle-orm';

import { recordTables, rowVersions, syncPeers, type RecordTable, type Row } from '@/schema';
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
    const made = (seq: unknown) => and(gt(table.seq, seq), lte(table.seq, upTo), notExists(versionAt(table.seq)))!;
    const madeAfter = (seq: unknown) => tx.db.select().from(table).where(made(seq)).orderBy(table.seq).limit(BATCH);
    const following = followers.filter((follower) => follower.table === table);
    async function tell(rows: Row<RecordTable>[]) {
      for (const row of rows) row.deletedAt = tx.now;
      for (const follower of following) if ('run' in follower) await follower.run(tx, rows);
    }

    for (const follower of following) if ('forget' in follower) await follower.forget?.(tx, made(after));
    for (let rows = await madeAfter(after); rows.length > 0; rows = await madeAfter(rows.at(-1)!.seq)) {
      // Some followers find their entries through the row, and others keep theirs for as long as there is a row.
      await tell(rows);
      await tx.local.delete(table).where(
        among(
          table.id,
          rows.map(({ id }) => id as string),
        ),
      );
      await tell(rows);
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
