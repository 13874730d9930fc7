// What the user restores on purpose stays, although another phone still holds its tombstone.
import { sql } from 'drizzle-orm';

import { hasRivals, hasSeen, isErased, millisecondsOf, readEdits } from '@/rules/edits';
import { recordTables, shapeOf, writeCounter, type RecordTable, type StoredRow } from '@/schema';
import { reviseRows } from '@/services/db/records';
import { contentOf, readRows } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';
import { groupBy } from '@/utils/collections';

import type { Struck } from './mergeRows';
import { wasSwept } from './wholeRecords';

/** A backup from a later day than the phone's shows that its clock may be wrong. */
export const noteRestore = (tx: Tx, madeAt: string) =>
  tx.local.update(writeCounter).set({
    restore: { at: tx.now, after: tx.after, upTo: tx.seq },
    writtenAt: sql`max(coalesce(${writeCounter.writtenAt}, ''), ${madeAt})`,
  });

/** Whether the last edit of a live row changed no field or all of them, as bringing it back does. */
function wasBroughtBack(table: RecordTable, row: StoredRow) {
  const [existence, ...fields] = readEdits(shapeOf(table), row).groups.map(([edit]) => edit!.number);
  return existence! > 1 && !hasRivals(row) && new Set(fields.map((number) => number === existence)).size < 2;
}

/** The stamps of the rows that know of a delete, which a replace is about to forget. */
export async function readTombstones(tx: Tx) {
  const tombstones = new Map<RecordTable, StoredRow[]>();
  for (const table of recordTables) {
    const found = await tx.query(
      `select id, createdAt, updatedAt, deletedAt, edits from main."${shapeOf(table).name}"
       where deletedAt is not null or edits like '{%'`,
    );
    const rows = found.map(
      ([id, createdAt, updatedAt, deletedAt, edits]) => ({ id, createdAt, updatedAt, deletedAt, edits }) as StoredRow,
    );
    tombstones.set(
      table,
      rows.filter((row) => row.deletedAt || wasBroughtBack(table, row)),
    );
  }
  return tombstones;
}

/** Writes the rows that a replace has brought back as edits which follow their deletes. */
export async function overruleTombstones(tx: Tx, tombstones: Map<RecordTable, StoredRow[]>) {
  for (const [table, rows] of tombstones) {
    const edits = (row: StoredRow) => readEdits(shapeOf(table), row);
    await reviseRows(tx, table, rows, (tombstone, row) =>
      !row || row.deletedAt || edits(tombstone).groups[0]!.every((edit) => hasSeen(edits(row), edit))
        ? null
        : { deletedAt: null, content: contentOf(table, row), always: true, overrules: tombstone },
    );
  }
}

/**
 * A phone that knew of no delete when it restored a record could not overrule it. If the record proves to have been
 * deleted for ever before then, it stays, as a conflict. Gives the number of those.
 */
export async function keepRestored(tx: Tx, struck: Map<string, Struck>) {
  const restore = struck.size > 0 && (await tx.db.select().from(writeCounter))[0]!.restore;
  if (!restore) return 0;
  const restored = [...struck.values()].filter(({ seq }) => seq > restore.after && seq <= restore.upTo);
  let count = 0;
  for (const [table, held] of groupBy(restored, ({ table }) => table)) {
    const rows = held.map(({ row }) => row);
    const tombstones = await readRows(
      tx,
      table,
      rows.map(({ id }) => id),
    );
    const kept = rows.filter((row) => {
      const tombstone = tombstones.get(row.id)!;
      return isErased(tombstone) && tombstone.updatedAt < restore.at && !wasSwept(table, row, tombstone);
    });
    await reviseRows(tx, table, kept, (row, tombstone) => ({
      deletedAt: null,
      content: contentOf(table, row),
      rivals: [{ at: millisecondsOf(tombstone!.updatedAt), values: { deletedAt: tombstone!.updatedAt } }],
    }));
    count += kept.length;
  }
  return count;
}
