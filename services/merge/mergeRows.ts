import { and, eq, inArray, not } from 'drizzle-orm';

import { beats, isBuiltIn, isErased, mayBeLostEdit, sameContent, sameVersion } from '@/rules/merging';
import { nameOf, rowVersions, type RecordTable, type StoredRow } from '@/schema';
import { keepLostEdits, writeRows, type RowWrite } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';

import { heldRows, type HeldRow, type Source } from './held';
import { isLostEdit, settleLostEdits, versionsLike } from './versions';
import { keepingRecordsWhole } from './wholeRecords';

export interface Tally {
  /** Records that appeared or changed. */
  taken: number;
  deleted: number;
  conflicts: number;
  /** Parts that this phone wrote anew, which the source therefore lacks. */
  rescued: number;
}

async function mergeRows(
  tx: Tx,
  table: RecordTable,
  rows: readonly StoredRow[],
  here: Map<unknown, HeldRow>,
  source: Source,
  tally: Tally,
) {
  const fresh = rows.filter(({ id }) => !here.has(id));
  const differing = rows.filter((row) => here.has(row.id) && !sameVersion(row, here.get(row.id)!.row));
  const versions = await versionsLike(tx, table, differing);

  const writes: RowWrite[] = fresh.map((row) => ({ row }));
  const losers: StoredRow[] = [];
  const erased: string[] = [];
  const broughtBack: number[] = [];
  tally.taken += fresh.filter((row) => !row.deletedAt && !isBuiltIn(row)).length;

  for (const row of differing) {
    const held = here.get(row.id)!;
    const kept = versions.get(row.id) ?? [];
    if (beats(held.row, row)) {
      const known = kept.some((version) => sameVersion(version.row, row));
      const unwanted = isErased(held.row) && source.keepsLoserTo(held);
      if (mayBeLostEdit(row, held.row) && !known && !unwanted) losers.push(row);
      continue;
    }
    const conflict = mayBeLostEdit(held.row, row) && !source.hasSeen(held);
    writes.push({ row, old: held.row, keep: conflict ? 'conflict' : 'edit' });
    if (conflict) tally.conflicts += 1;
    if (isErased(row)) erased.push(row.id);
    if (row.deletedAt && !held.row.deletedAt) tally.deleted += 1;
    if (!row.deletedAt && !sameContent(row, held.row)) tally.taken += 1;
    for (const version of kept) if (version.lost && sameContent(version.row, row)) broughtBack.push(version.seq);
  }

  await writeRows(tx, table, writes, source.deviceId);
  await keepLostEdits(tx, table, losers);
  tally.conflicts += losers.length;
  if (broughtBack.length > 0) await settleLostEdits(tx, inArray(rowVersions.seq, broughtBack));
  if (erased.length > 0)
    await tx.local
      .delete(rowVersions)
      .where(and(among(rowVersions.rowId, erased), eq(rowVersions.tableName, nameOf(table)), not(isLostEdit)));
}

export type TakeBatch = (table: RecordTable, rows: readonly StoredRow[]) => Promise<void>;

/**
 * The one merge, for sync and for restore. The later version wins, and a losing edit is kept. `feed` hands over the
 * batches, table by table in `MERGE_ORDER`.
 */
export async function merge(tx: Tx, source: Source, feed: (take: TakeBatch) => Promise<void>) {
  const tally: Tally = { taken: 0, deleted: 0, conflicts: 0, rescued: 0 };
  const records = keepingRecordsWhole(tx, source);
  await feed(async (table, rows) => {
    const here = await heldRows(
      tx,
      table,
      rows.map(({ id }) => id),
    );
    records.see(table, rows, here);
    await mergeRows(tx, table, rows, here, source, tally);
  });
  await records.mend(tally);
  return tally;
}
