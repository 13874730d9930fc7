import { and, between, eq, exists, or } from 'drizzle-orm';

import { addDays } from '@/rules/dates';
import { moiEvents, transactions } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

const DAYS_AFTER = 60;
const DAYS_BEFORE = 365;

/** What spending can be put on: the function that it already has, and those about now that have some. */
export async function functionChoices(reader: Reader, chosenId: string) {
  const { db } = reader;
  const spending = db
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(live(transactions), eq(transactions.eventId, moiEvents.id)));
  const near = between(moiEvents.date, addDays(reader.today(), -DAYS_AFTER), addDays(reader.today(), DAYS_BEFORE));
  const rows = await db
    .select()
    .from(moiEvents)
    .where(or(eq(moiEvents.id, chosenId), and(live(moiEvents), near, exists(spending))));
  return rows.length > 0 ? kindNamed('moiEvents')!.lines(reader, rows) : [];
}
