import { sql } from 'drizzle-orm';

import { dayOf, daysBetween } from '@/rules/dates';
import { EPOCH, nameOf, recordTables } from '@/schema';
import type { Reader } from '@/services/db/types';
import { readSettings } from '@/services/settings';

const NUDGE_AFTER_DAYS = 30;

const ANY_CHANGE = sql.raw(
  recordTables
    .map((table) => `exists (select 1 from "${nameOf(table)}" where seq > since and updatedAt > '${EPOCH}')`)
    .join(' or '),
);

/** Whether anything but a built-in row was written after this write number. */
export async function hasChangesAfter({ db }: Reader, seq: number) {
  const [answer] = await db.values(sql`select ${ANY_CHANGE} from (select ${seq} as since)`);
  return Boolean(answer?.[0]);
}

export async function backupStatus(reader: Reader) {
  const { lastBackupAt, lastBackupSeq } = await readSettings(reader);
  const changed = await hasChangesAfter(reader, lastBackupSeq);
  const days = lastBackupAt === null ? null : daysBetween(dayOf(new Date(lastBackupAt)), reader.today());
  // A backup dated far ahead was made under a wrong clock, and its age is unknown.
  const due = changed && (days === null || Math.abs(days) > NUDGE_AFTER_DAYS);
  return { lastBackupAt, changed, due, empty: !changed && !(await hasChangesAfter(reader, 0)) };
}
