import { desc, eq } from 'drizzle-orm';

import { repairReports, type RecordTableName } from '@/schema';
import { describeWritten, kindNamed } from '@/services/anyRecord';
import type { Book, Reader } from '@/services/db/types';
import { distinct } from '@/utils/collections';

import type { FromSnapshot, SomeRecords } from './fromSnapshot';

export interface RepairReport {
  snapshot: FromSnapshot | null;
  /** Nothing could be read, so the book is the snapshot. */
  unreadable: boolean;
  /** A count is `null` where it cannot be told. */
  lost: { table: RecordTableName; count: number | null }[];
  lockLost: boolean;
}

const labelOf = (table: RecordTableName) => kindNamed(table)?.label ?? 'common.other';

async function named(reader: Reader, groups: SomeRecords[] = [], listed = true) {
  const found = [];
  for (const { table, count, ids } of groups) {
    const lines = [];
    for (const id of listed ? ids : []) lines.push(await describeWritten(reader, { table, id }));
    found.push({ table, label: labelOf(table), count, lines: distinct(lines) });
  }
  return found;
}

/** The latest report that the user has yet to put away, with its records as lines. */
export async function unreadRepair(reader: Reader) {
  const [row] = await reader.db.select().from(repairReports).orderBy(desc(repairReports.id)).limit(1);
  if (!row) return null;
  const { snapshot, unreadable, lost, lockLost }: RepairReport = JSON.parse(row.report);
  return {
    id: row.id,
    snapshotAt: snapshot?.madeAt,
    unreadable,
    lockLost,
    whole: !unreadable && lost.length === 0 && !snapshot?.outdated.length,
    lost: lost.map((group) => ({ ...group, label: labelOf(group.table), lines: [] })),
    outdated: await named(reader, snapshot?.outdated),
    restored: await named(reader, snapshot?.restored, !unreadable),
  };
}

export const dismissRepair = (book: Book, id: number) =>
  book.write(async (tx) => void (await tx.local.delete(repairReports).where(eq(repairReports.id, id))));
