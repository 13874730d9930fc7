import { ne, sql } from 'drizzle-orm';

import { dayOf, daysBetween } from '@/rules/dates';
import { EPOCH, nameOf, recordTables, syncPeers } from '@/schema';
import type { Reader } from '@/services/db/types';
import { readSettings } from '@/services/settings';
import { compareText } from '@/utils/collections';

const NUDGE_AFTER_DAYS = 30;
/** A book with fewer records is not yet asked to make a backup. */
const FEW_RECORDS = 5;

const NOT_BUILT_IN = `updatedAt > '${EPOCH}'`;

/** Counts, up to `most`, the rows written after this write number that meet a condition. */
async function countRowsAfter({ db }: Reader, seq: number, condition: string, most: number, tables = recordTables) {
  if (tables.length === 0) return 0;
  const rows = tables.map(
    (table) => `select 1 from "${nameOf(table)}" where seq > (select * from since) and ${condition}`,
  );
  return (await db.values(sql`with since as (select ${seq}) ${sql.raw(`${rows.join(' union all ')} limit ${most}`)}`))
    .length;
}

export const hasRowsAfter = async (reader: Reader, seq: number, condition: string, tables = recordTables) =>
  (await countRowsAfter(reader, seq, condition, 1, tables)) > 0;

/** Whether anything but a built-in row was written after this write number. */
export const hasChangesAfter = (reader: Reader, seq: number, tables = recordTables) =>
  hasRowsAfter(reader, seq, NOT_BUILT_IN, tables);

/** Only a copy that has left this phone counts: a backup that arrived, or a sync that the other phone confirmed. */
export async function backupStatus(reader: Reader) {
  const { lastBackupAt, lastBackupSeq } = await readSettings(reader);
  const peers = await reader.db.select().from(syncPeers).where(ne(syncPeers.token, ''));
  const copies = [
    ...(lastBackupAt ? [{ by: 'backup' as const, at: lastBackupAt, seq: lastBackupSeq }] : []),
    ...peers.flatMap(({ confirmed }) => (confirmed ? [{ by: 'sync' as const, ...confirmed }] : [])),
  ];
  const [last] = copies.sort((a, b) => b.seq - a.seq || compareText(b.at, a.at));
  const elsewhere = last && { by: last.by, at: last.at, days: daysBetween(dayOf(new Date(last.at)), reader.today()) };
  const records = await countRowsAfter(reader, 0, NOT_BUILT_IN, FEW_RECORDS);
  const changed = last ? await hasChangesAfter(reader, last.seq) : records > 0;
  // A copy dated far ahead was made under a wrong clock, and its age is unknown.
  const due = elsewhere ? changed && Math.abs(elsewhere.days) > NUDGE_AFTER_DAYS : records === FEW_RECORDS;
  return { lastBackupAt, elsewhere, changed, due, empty: records === 0 };
}

export type BackupStatus = Awaited<ReturnType<typeof backupStatus>>;
