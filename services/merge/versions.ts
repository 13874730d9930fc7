import { eq, type SQL, and } from 'drizzle-orm';

import { sameVersion } from '@/rules/merging';
import { nameOf, rowVersions, type RecordTable, type StoredRow } from '@/schema';
import { storedVersion } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';
import { groupBy } from '@/utils/collections';

export const isLostEdit = eq(rowVersions.reason, 'conflict');

/** By row id, the kept versions that bear on these rows: those with the same stamp, and edits that lost a merge. */
export async function versionsLike(tx: Tx, table: RecordTable, rows: readonly StoredRow[]) {
  const found =
    rows.length === 0
      ? []
      : await tx.query(
          `select seq, reason, content from json_each(?) wanted cross join rowVersions on rowVersions.rowId = wanted.key
           where tableName = ? and (reason = 'conflict' or content ->> 'updatedAt' = wanted.value)`,
          [JSON.stringify(Object.fromEntries(rows.map((row) => [row.id, row.updatedAt]))), nameOf(table)],
        );
  const versions = found.map(([seq, reason, content]) => ({
    seq: Number(seq),
    lost: reason === 'conflict',
    row: storedVersion(table, String(content)),
  }));
  return groupBy(versions, ({ row }) => row.id);
}

/** The ids of the rows that this phone once held in just this version, and has knowingly moved on from. */
export async function outgrownIds(tx: Tx, table: RecordTable, rows: readonly StoredRow[]) {
  const versions = await versionsLike(tx, table, rows);
  return rows
    .filter((row) => versions.get(row.id)?.some((kept) => !kept.lost && sameVersion(kept.row, row)))
    .map(({ id }) => id);
}

/** Turns lost edits into ordinary history, which is not listed and expires. */
export const settleLostEdits = (tx: Tx, which?: SQL) =>
  tx.local.update(rowVersions).set({ reason: 'edit', replacedAt: tx.now }).where(and(isLostEdit, which));
