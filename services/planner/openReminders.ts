// The reminders that can still ring: each repeat, and each one-off that is not done, unless its task is over.
import { and, gte, inArray } from 'drizzle-orm';

import { addDays, isWithin } from '@/rules/dates';
import { LONGEST_WAIT, type Schedule } from '@/rules/repeats';
import { activeReminders, finishedReminders, reminders, tasks, type Row } from '@/schema';
import { bothSides, follow, idsOf } from '@/services/db/follow';
import { shared } from '@/services/db/sharedReads';
import { among, live, recordsById } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import { groupBy } from '@/utils/collections';

type ReminderRow = Row<typeof reminders>;

export interface Reminder extends ReminderRow, Pick<Schedule, 'finished'> {
  /** It is linked to a task that has been ticked or deleted. */
  taskOver: boolean;
}

async function finishesOf({ db }: Reader, rows: ReminderRow[], since?: Day) {
  if (rows.length === 0) return [];
  const { reminderId, date } = finishedReminders;
  return db
    .select({ reminderId, date })
    .from(finishedReminders)
    .where(and(live(finishedReminders), among(reminderId, idsOf(rows)), since ? gte(date, since) : undefined));
}

const taskIdOf = ({ linkType, linkId }: ReminderRow) => (linkType === 'tasks' ? linkId : null);

/** A repeat's finishes are read only as far back as they bear on the days from `from` on. */
export async function withProgress(reader: Reader, rows: ReminderRow[], from = reader.today()): Promise<Reminder[]> {
  const repeating = groupBy(rows, ({ repeat }) => repeat !== 'none');
  const finishes = groupBy(
    [
      ...(await finishesOf(reader, repeating.get(true) ?? [], addDays(from, -LONGEST_WAIT))),
      ...(await finishesOf(reader, repeating.get(false) ?? [])),
    ],
    ({ reminderId }) => reminderId,
  );
  const linked = await recordsById(reader, tasks, rows.map(taskIdOf));
  const isOver = (task?: Row<typeof tasks>) => !task || task.done || !!task.deletedAt;
  return rows.map((row) => {
    const taskId = taskIdOf(row);
    return {
      ...row,
      finished: finishes.get(row.id)?.map(({ date }) => date) ?? [],
      taskOver: !!taskId && isOver(linked.get(taskId)),
    };
  });
}

async function reviewActive(tx: Tx, ids: string[]) {
  if (ids.length === 0) return;
  const rows = await tx.db
    .select()
    .from(reminders)
    .where(and(live(reminders), among(reminders.id, ids)));
  const active = (await withProgress(tx, rows)).filter(
    ({ repeat, date, finished, taskOver }) => !taskOver && (repeat !== 'none' || !finished.includes(date)),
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
  follow(tasks, async (tx, changes) => {
    const linked = await tx.db
      .select({ id: reminders.id })
      .from(reminders)
      .where(and(live(reminders), among(reminders.linkId, idsOf(changes))));
    await reviewActive(tx, idsOf(linked));
  }),
];

export const activeIds = ({ db }: Reader) => db.select().from(activeReminders);

const activeRows = shared((reader) =>
  reader.db
    .select()
    .from(reminders)
    .where(inArray(reminders.id, activeIds(reader))),
);

/** With a range, the one-offs outside it are left out. */
export async function openReminders(reader: Reader, range?: DayRange) {
  const wanted = (await activeRows(reader)).filter(
    ({ repeat, date }) => !range || repeat !== 'none' || isWithin(date, range),
  );
  return withProgress(reader, wanted, range?.from);
}
