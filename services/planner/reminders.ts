import { and, desc, eq, notInArray } from 'drizzle-orm';

import { instantOf } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { reminderRules } from '@/rules/planner';
import { lastFinished, nextDayAt, nextOccurrences, waitingOccurrence } from '@/rules/repeats';
import { finishedReminders, reminders, REPEATS, type Draft, type RecordRef, type Row } from '@/schema';
import { remove, save } from '@/services/db/records';
import { findRecord, live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { AgendaItem, DueRef } from '@/types/feeds';
import type { Line } from '@/types/line';
import { compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { checked } from './checked';
import { activeIds, openReminders, withProgress, type Reminder } from './openReminders';
import { pageOfParts, type PartCursor } from './parts';
import { reminderOn } from './reminderAgenda';

/** A reminder at the occurrence that matters now: the one that waits, else the next, else the one that was done. */
export interface ReminderCard extends AgendaItem {
  state: 'waiting' | 'coming' | 'done';
  repeat: Reminder['repeat'];
  linked: RecordRef | null;
  taskOver: boolean;
  /** The occurrence whose finish can be taken back. */
  reopens?: Day;
}

export const finishId = (reminderId: string, date: Day) => derivedId('finishedReminder', reminderId, date);

function cardOf(reader: Reader, row: Reminder): ReminderCard {
  const { repeat, taskOver, linkType, linkId } = row;
  const about = {
    repeat,
    taskOver,
    linked: linkType && linkId ? ({ table: linkType, id: linkId } as RecordRef) : null,
  };
  if (taskOver) return { ...reminderOn(row, row.date), ...about, state: 'done' };
  const waiting = waitingOccurrence(row, reader.today());
  const date = waiting ?? nextOccurrences(row, reader.device.clock.now(), 1)[0];
  return {
    ...reminderOn(row, date ?? row.date),
    ...about,
    state: waiting ? 'waiting' : date ? 'coming' : 'done',
    reopens: lastFinished(row, reader.today()),
  };
}

export const reminderCards = async (reader: Reader, rows: Row<typeof reminders>[]) =>
  (await withProgress(reader, rows)).map((row) => cardOf(reader, row));

export async function readReminder(reader: Reader, id: string) {
  const row = await findRecord(reader, reminders, id);
  return row && (await reminderCards(reader, [row]))[0]!;
}

/** Open reminders, soonest first; then those that are done, the latest first. */
export function listReminders(reader: Reader, _: void, cursor: PartCursor | null) {
  const open = async (limit: number, offset: number) =>
    (await openReminders(reader))
      .map((row) => cardOf(reader, row))
      .sort((a, b) => compareText(a.date + a.time, b.date + b.time))
      .slice(offset, offset + limit);
  const done = (repeat: Reminder['repeat']) => async (limit: number, offset: number) =>
    reminderCards(
      reader,
      await reader.db
        .select()
        .from(reminders)
        .where(and(live(reminders), eq(reminders.repeat, repeat), notInArray(reminders.id, activeIds(reader))))
        .orderBy(desc(reminders.date))
        .limit(limit)
        .offset(offset),
    );
  return pageOfParts([open, ...REPEATS.map(done).reverse()], cursor);
}

export async function finishLines(reader: Reader, rows: Row<typeof finishedReminders>[]) {
  const owners = await recordsById(
    reader,
    reminders,
    rows.map(({ reminderId }) => reminderId),
  );
  return rows.map(({ id, reminderId, date }): Line => ({
    id,
    date,
    icon: 'checkmark',
    tone: 'plain',
    title: owners.get(reminderId)?.title || { key: 'common.reminder' },
    detail: { key: 'planner.markedDone' },
    link: { screen: 'Reminder', params: { id: reminderId } },
  }));
}

async function reopen(tx: Tx, id: string, date: Day) {
  const finish = await findRecord(tx, finishedReminders, finishId(id, date));
  if (finish) await remove(tx, finishedReminders, [finish.id]);
}

export const saveReminder = (book: Book, draft: Omit<Draft<typeof reminders>, 'dueFrom'>) =>
  book.write(async (tx) => {
    const values = checked(reminderRules, draft);
    const old = draft.id ? await findRecord(tx, reminders, draft.id) : null;
    const now = tx.device.clock.now();
    const oneOff = values.repeat === 'none';
    const sameDays = old?.date === values.date && old.repeat === values.repeat;
    const hasRung = !!old && instantOf(old.date, old.time) <= now;
    // A repeat that only changes its hour keeps the turn that it has missed.
    if (sameDays && (old.time === values.time || (hasRung && !oneOff)))
      return save(tx, reminders, { ...draft, ...values });

    const firstDay = nextDayAt(values.time, now);
    const passed = values.date < firstDay;
    if (oneOff && passed) {
      const field = values.date < tx.today() ? 'date' : 'time';
      throw new Refusal(`planner.past_${field}`, { field });
    }
    // A one-off that is set again should ring again.
    if (oneOff && old && (hasRung || !sameDays)) await reopen(tx, old.id, values.date);
    const id = await save(tx, reminders, { ...draft, ...values, dueFrom: passed ? firstDay : null });
    if (draft.linkType === 'tasks' && (await readReminder(tx, id))?.taskOver) throw new Refusal('planner.taskOver');
    return id;
  });

/** Finishes the occurrence that waits or, early, the next. It refuses if that is no longer the one the user saw. */
export async function answerReminder(tx: Tx, row: Row<typeof reminders>, { turn }: DueRef) {
  const { state, date } = (await reminderCards(tx, [row]))[0]!;
  if (state === 'done' || turn !== date) throw new Refusal('errors.notDue');
  await save(tx, finishedReminders, { id: finishId(row.id, date), reminderId: row.id, date });
}

export const reopenReminder = (book: Book, { id, date }: { id: string; date: Day }) =>
  book.write((tx) => reopen(tx, id, date));
