// Each phone that writes gifts at a function is a counter there, and numbers its own.
import { and, eq, isNotNull, isNull, max, min } from 'drizzle-orm';

import { moiEntries } from '@/schema';
import type { Reader } from '@/services/db/types';
import { readSettings } from '@/services/settings';
import type { Phrase } from '@/types/phrase';

export const thisCounter = async (reader: Reader) => (await readSettings(reader)).deviceId;

/** The number of the next gift that this phone writes. It follows imported gifts, and deleted ones, which may come back. */
export async function nextSerial(reader: Reader, eventId: string) {
  let last = 0;
  for (const whose of [eq(moiEntries.counter, await thisCounter(reader)), isNull(moiEntries.counter)]) {
    const [row] = await reader.db
      .select({ serial: max(moiEntries.serial) })
      .from(moiEntries)
      .where(and(eq(moiEntries.eventId, eventId), whose));
    last = Math.max(last, row?.serial ?? 0);
  }
  return last + 1;
}

/** In the order in which they began, which is the same on every phone. */
export async function countersAt({ db }: Reader, eventId: string) {
  // Beside `min`, SQLite takes `createdAt` from that same row, and so reads no other.
  const rows = await db
    .select({ counter: moiEntries.counter, first: min(moiEntries.serial) })
    .from(moiEntries)
    .where(and(eq(moiEntries.eventId, eventId), isNotNull(moiEntries.counter)))
    .groupBy(moiEntries.counter)
    .orderBy(moiEntries.createdAt, moiEntries.counter);
  return rows.map(({ counter }) => counter!);
}

/** "Phone 2", where there are several to tell apart. */
export const phoneOf = (counters: string[], counter: string | null): Phrase | null =>
  counter && counters.length > 1 && counters.includes(counter)
    ? { key: 'moi.phone', values: { number: counters.indexOf(counter) + 1 } }
    : null;
