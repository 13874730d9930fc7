import { and, between, desc, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { FIRST_DAY } from '@/constants/limits';
import { addDays, instantOf, rangeOf } from '@/rules/dates';
import { reminderRules } from '@/rules/planner';
import { nextOccurrences, occurrences, waitingOccurrence } from '@/rules/repeats';
import { reminders, type Draft, type RecordRef, type Row } from '@/schema';
import { save, update } from '@/services/db/records';
import { findRecord, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';
import { compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { checked } from './checked';
import { pageOfParts, type PartCursor } from './parts';

export type Reminder = Row<typeof reminders>;

/** A reminder at the occurrence that matters now: the one that waits, else the next, else the one that was done. */
export interface ReminderCard extends AgendaItem {
  state: 'waiting' | 'coming' | 'done';
  repeat: Reminder['repeat'];
  linked: RecordRef | null;
}

const once = eq(reminders.repeat, 'none');

const remindersWhere = ({ db }: Reader, ...where: SQL[]) =>
  db
    .select()
    .from(reminders)
    .where(and(live(reminders), ...where));

/** Every repeating reminder, and the one-offs in the range that are not done. */
export const openReminders = async (reader: Reader, { from, to } = rangeOf('')) => [
  ...(await remindersWhere(reader, inArray(reminders.repeat, ['daily', 'monthly', 'yearly']))),
  ...(await remindersWhere(reader, once, isNull(reminders.doneThrough), between(reminders.date, from, to))),
];

export const reminderOn = ({ id, title, time, repeat }: Reminder, date: Day): AgendaItem => ({
  id,
  title,
  date,
  time,
  kind: 'reminder',
  icon: 'alarm',
  tone: 'warn',
  detail: repeat === 'none' ? undefined : { key: `planner.repeat_${repeat}` },
  link: { screen: 'Reminder', params: { id } },
});

function cardOf(reader: Reader, row: Reminder): ReminderCard {
  const waiting = waitingOccurrence(row, reader.today());
  const date = waiting ?? nextOccurrences(row, reader.device.clock.now(), 1)[0];
  return {
    ...reminderOn(row, date ?? row.date),
    state: waiting ? 'waiting' : date ? 'coming' : 'done',
    repeat: row.repeat,
    linked: row.linkType && row.linkId ? ({ table: row.linkType, id: row.linkId } as RecordRef) : null,
  };
}

export async function readReminder(reader: Reader, id: string) {
  const row = await findRecord(reader, reminders, id);
  return row && cardOf(reader, row);
}

/** Open reminders, soonest first; then finished one-offs, the latest first. */
export const listReminders = (reader: Reader, _: void, cursor: PartCursor | null) =>
  pageOfParts(
    [
      async (limit, offset) =>
        (await openReminders(reader))
          .map((row) => cardOf(reader, row))
          .sort((a, b) => compareText(a.date + a.time, b.date + b.time))
          .slice(offset, offset + limit),
      async (limit, offset) =>
        (
          await remindersWhere(reader, once, isNotNull(reminders.doneThrough))
            .orderBy(desc(reminders.doneThrough))
            .limit(limit)
            .offset(offset)
        ).map((row) => cardOf(reader, row)),
    ],
    cursor,
  );

export const remindersIn = async (reader: Reader, range: DayRange) =>
  (await openReminders(reader, range)).flatMap((row) => occurrences(row, range).map((date) => reminderOn(row, date)));

/** A phone that was off drops the notification, so what was missed is read from the book. */
export async function missedReminders(reader: Reader) {
  const today = reader.today();
  return (await openReminders(reader, { from: FIRST_DAY, to: today })).flatMap((row) => {
    const date = waitingOccurrence(row, today);
    return date && date < today ? [reminderOn(row, date)] : [];
  });
}

export const saveReminder = (book: Book, draft: Omit<Draft<typeof reminders>, 'doneThrough'>) =>
  book.write(async (tx) => {
    const values = checked(reminderRules, draft);
    const old = draft.id ? await findRecord(tx, reminders, draft.id) : null;
    const moved = (['date', 'time', 'repeat'] as const).some((field) => old?.[field] !== values[field]);
    if (moved && values.repeat === 'none' && instantOf(values.date, values.time) <= tx.device.clock.now()) {
      const field = values.date < tx.today() ? 'date' : 'time';
      throw new Refusal(`planner.past_${field}`, { field });
    }
    // A repeat that starts in the past has not missed the days before it was set.
    const passed = values.date < tx.today() ? addDays(tx.today(), -1) : null;
    const sameTurns = old?.date === values.date && old.repeat === values.repeat && values.repeat !== 'none';
    return save(tx, reminders, { ...draft, ...values, doneThrough: moved && !sameTurns ? passed : undefined });
  });

/** Marks a one-off, or the waiting occurrence of a repeat, as done. */
export const finishReminder = (book: Book, id: string) =>
  book.write(async (tx) => {
    const row = await findRecord(tx, reminders, id);
    if (!row) throw new Refusal('errors.gone');
    const doneThrough = row.repeat === 'none' ? row.date : waitingOccurrence(row, tx.today());
    await update(tx, reminders, id, { doneThrough });
  });
