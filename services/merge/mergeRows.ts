import { isBuiltIn, isErased } from '@/rules/edits';
import { isInConflict, joinVersions, sameContent, sameVersion } from '@/rules/merging';
import { shapeOf, type RecordTable, type StoredRow } from '@/schema';
import { runFollowers } from '@/services/db/follow';
import { hasBytes, withoutBytes } from '@/services/db/bytes';
import { forgetVersions } from '@/services/db/history';
import { writeRows, type RowWrite } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';

import { heldRows, type HeldRow, type IsNews, type Source } from './held';
import { keepingBytes } from './keepingBytes';
import { mendAreas } from './kinds';
import { askAboutOldRemovals } from './oldRemovals';
import { keepRestored } from './restored';
import { findTwins } from './twins/find';
import { mendTwins } from './twins/mend';
import { keepingRecordsWhole } from './wholeRecords';

/** An edit may be made while a sync is under way, or by a clock that runs a little fast. */
const CLOCK_SLACK_MS = 15 * 60_000;

export interface Tally {
  /** Records that appeared or changed. */
  taken: number;
  deleted: number;
  conflicts: number;
  /** Rows that this phone wrote of its own accord, which the source therefore lacks. */
  mended: number;
}

/** This phone's live version of a row that the merge has deleted. */
export type Struck = HeldRow & { table: RecordTable };

/** Merges a batch, and gives its live rows that are deleted here. */
export type TakeBatch = (table: RecordTable, rows: readonly StoredRow[]) => Promise<StoredRow[]>;

async function conflictsOpen(tx: Tx) {
  await runFollowers(tx);
  return Number((await tx.query('select count(*) from main.openConflicts'))[0]![0]);
}

/** The one merge, for sync and for restore. `feed` hands over the batches, table by table in `MERGE_ORDER`. */
export async function merge(tx: Tx, source: Source, feed: (take: TakeBatch) => Promise<void>) {
  const tally: Tally = { taken: 0, deleted: 0, conflicts: 0, mended: 0 };
  /** By write number, the versions that the source proved to hold too. */
  const shared = new Uint8Array(tx.after + 1);
  const isNews: IsNews = (held) => held.seq <= tx.after && !shared[held.seq] && !source.hasSeen(held);
  const records = keepingRecordsWhole(tx, isNews);
  const bytes = keepingBytes(tx, source);
  const struck = new Map<string, Struck>();

  function mergeRow(table: RecordTable, theirs: StoredRow, held: HeldRow) {
    const [shape, ours] = [shapeOf(table), held.row];
    if (sameVersion(ours, theirs)) {
      shared[held.seq] = 1;
      return ours;
    }
    const row = source.hasSeen(held) ? theirs : joinVersions(shape, ours, theirs, source.now + CLOCK_SLACK_MS);
    if (row.deletedAt && !ours.deletedAt) struck.set(row.id, { ...held, table });
    if (!row.deletedAt && !sameContent(row, ours)) tally.taken += 1;
    if (isInConflict(shape, row) && !isInConflict(shape, ours)) tally.conflicts += 1;
    return row;
  }

  await feed(async (table, rows) => {
    const here = await heldRows(
      tx,
      table,
      rows.map(({ id }) => id),
    );
    const [taken, joined]: [RowWrite[], RowWrite[]] = [[], []];
    const [erased, deletedHere]: [string[], StoredRow[]] = [[], []];
    const see = records.watcherOf(table);
    for (const whole of rows) {
      const theirs = withoutBytes(table, whole);
      const held = here.get(theirs.id);
      const row = held ? mergeRow(table, theirs, held) : theirs;
      if (!held && !row.deletedAt && !isBuiltIn(row)) tally.taken += 1;
      if (!held && isInConflict(shapeOf(table), row)) tally.conflicts += 1;
      if (row.deletedAt && !theirs.deletedAt) deletedHere.push(theirs);
      see(row, theirs, held?.row);
      const stored = hasBytes(table) ? await bytes.prepare(table, row, whole, held?.row) : row;
      if (row === held?.row) continue;
      (row === theirs ? taken : joined).push({ row: stored, old: held?.row, keep: true });
      if (held && isErased(row)) erased.push(row.id);
    }
    await writeRows(tx, table, taken, source.deviceId);
    await writeRows(tx, table, joined);
    if (erased.length > 0) await forgetVersions(tx, table, erased);
    return deletedHere;
  });

  const merged = tx.seq;
  tally.deleted = struck.size;
  tally.conflicts += await keepRestored(tx, struck);
  tally.conflicts += await askAboutOldRemovals(tx);
  if (merged > tx.after) await mendTwins(tx, struck, isNews);
  tally.conflicts += await records.mend();
  await bytes.finish();
  if (merged > tx.after) {
    const open = tally.conflicts > 0 ? await conflictsOpen(tx) : 0;
    await mendAreas(tx);
    if (open > 0) tally.conflicts = Math.max(0, tally.conflicts - open + (await conflictsOpen(tx)));
    await findTwins(tx, isNews);
  }
  return { ...tally, mended: tx.seq - merged };
}
