import { and, desc, eq, gte, inArray, notInArray } from 'drizzle-orm';

import { FIRST_DAY } from '@/constants/limits';
import { addDays, instantOf, isWithin, rangeOf } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { reminderRules } from '@/rules/planner';
import { nextOccurrences, occurrences, waitingOccurrence, type Schedule } from '@/rules/repeats';
import { activeReminders, finishedReminders, reminders, type Draft, type RecordRef, type Row } from '@/schema';
import { bothSides, follow, idsOf } from '@/services/db/follow';
import { save } from '@/services/db/records';
import { among, findRecord, live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { AgendaItem, DueRef } from '@/types/feeds';
import { compareText, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { checked } from './checked';
import { pageOfParts, type PartCursor } from './parts';

export type Reminder = Row<typeof reminders> & Pick<Schedule, 'finished'>;

/** A reminder at the occurrence that matters now: the one that waits, else the next, else the one that was done. */
export interface ReminderCard extends AgendaItem {
  state: 'waiting' | 'coming' | 'done';
  repeat: Reminder['repeat'];
  linked: RecordRef | null;
}

export const finishId = (reminderId: string, date: Day) => derivedId('finishedReminder', reminderId, date);

/** No screen looks further back for a repeat's occurrences. */
const RECENT_DAYS = 400;

async function withFinished(reader: Reader, rows: Row<typeof reminders>[]): Promise<Reminder[]> {
  const since = addDays(reader.today(), -RECENT_DAYS);
  const { reminderId, date } = finishedReminders;
  const finishesOf = (repeating: boolean) =>
    reader.db
      .select({ reminderId, date })
      .from(finishedReminders)
      .where(
        and(
          live(finishedReminders),
          among(reminderId, idsOf(rows.filter(({ repeat }) => (repeat !== 'none') === repeating))),
          repeating ? gte(date, since) : undefined,
        ),
      );
  const finishes = groupBy([...(await finishesOf(true)), ...(await finishesOf(false))], (finish) => finish.reminderId);
  return rows.map((row) => ({ ...row, finished: finishes.get(row.id)?.map((finish) => finish.date) ?? [] }));
}

async function reviewActive(tx: Tx, ids: string[]) {
  const rows = await tx.db
    .select()
    .from(reminders)
    .where(and(live(reminders), among(reminders.id, ids)));
  const active = (await withFinished(tx, rows)).filter(
    ({ repeat, date, finished }) => repeat !== 'none' || !finished.includes(date),
  );
  await tx.local.delete(activeReminders).where(among(activeReminders.id, ids));
  if (active.length > 0) await tx.local.insert(activeReminders).values(active.map(({ id }) => ({ id })));
}

export const reminderFollowers = [
  follow(reminders, (tx, changes) => reviewActive(tx, idsOf(changes))),
  follow(finishedReminders, (tx, changes) =>
    reviewActive(
      tx,
      bothSides(changes).map((finish) => finish.reminderId),
    ),
  ),
];

const activeIds = ({ db }: Reader) => db.select().from(activeReminders);

/** Every repeating reminder, and the one-offs in the range that are not done. */
export async function openReminders(reader: Reader, range = rangeOf('')) {
  const rows = await reader.db
    .select()
    .from(reminders)
    .where(inArray(reminders.id, activeIds(reader)));
  return withFinished(
    reader,
    rows.filter(({ repeat, date }) => repeat !== 'none' || isWithin(date, range)),
  );
}

export const reminderOn = ({ id, title, time, repeat }: Row<typeof reminders>, date: Day): AgendaItem => ({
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
  return row && cardOf(reader, (await withFinished(reader, [row]))[0]!);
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
          await reader.db
            .select()
            .from(reminders)
            .where(and(live(reminders), eq(reminders.repeat, 'none'), notInArray(reminders.id, activeIds(reader))))
            .orderBy(desc(reminders.date))
            .limit(limit)
            .offset(offset)
        ).map((row) => cardOf(reader, { ...row, finished: [row.date] })),
    ],
    cursor,
  );

/** A one-off can be finished at any time, and a repeat only at the occurrence that waits. */
const finishable = (row: Reminder, today: Day) => (row.repeat === 'none' ? row.date : waitingOccurrence(row, today));

function agendaItems(reader: Reader, row: Reminder, dates: Day[]) {
  const turn = finishable(row, reader.today());
  return dates.map((date): AgendaItem => ({
    ...reminderOn(row, date),
    answer:
      date === turn ? { label: { key: 'planner.done' }, due: { table: 'reminders', id: row.id, turn } } : undefined,
  }));
}

export const remindersIn = async (reader: Reader, range: DayRange) =>
  (await openReminders(reader, range)).flatMap((row) => agendaItems(reader, row, occurrences(row, range)));

/** A phone that was off drops the notification, so what was missed is read from the book. */
export async function missedReminders(reader: Reader) {
  const today = reader.today();
  return (await openReminders(reader, { from: FIRST_DAY, to: today })).flatMap((row) => {
    const date = waitingOccurrence(row, today);
    return date && date < today ? agendaItems(reader, row, [date]) : [];
  });
}

export const saveReminder = (book: Book, draft: Omit<Draft<typeof reminders>, 'dueFrom'>) =>
  book.write(async (tx) => {
    const values = checked(reminderRules, draft);
    const old = draft.id ? await findRecord(tx, reminders, draft.id) : null;
    const moved = (['date', 'time', 'repeat'] as const).some((field) => old?.[field] !== values[field]);
    if (moved && values.repeat === 'none' && instantOf(values.date, values.time) <= tx.device.clock.now()) {
      const field = values.date < tx.today() ? 'date' : 'time';
      throw new Refusal(`planner.past_${field}`, { field });
    }
    // A repeat that starts in the past has not missed the days before it was set.
    const dueFrom = values.date < tx.today() ? tx.today() : null;
    const sameTurns = old?.date === values.date && old.repeat === values.repeat && values.repeat !== 'none';
    return save(tx, reminders, { ...draft, ...values, dueFrom: moved && !sameTurns ? dueFrom : undefined });
  });

/** With `due`, it refuses unless that is the occurrence which waits. */
export async function answerReminder(tx: Tx, row: Row<typeof reminders>, due?: DueRef) {
  const date = finishable((await withFinished(tx, [row]))[0]!, tx.today());
  if (due && due.turn !== date) throw new Refusal('errors.notDue');
  if (date) await save(tx, finishedReminders, { id: finishId(row.id, date), reminderId: row.id, date });
}

/** Marks a one-off, or the waiting occurrence of a repeat, as done. */
export const finishReminder = (book: Book, id: string) =>
  book.write(async (tx) => {
    const row = await findRecord(tx, reminders, id);
    if (!row) throw new Refusal('errors.gone');
    await answerReminder(tx, row);
  });
