import { and, asc, between, desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { taskRules } from '@/rules/planner';
import { tasks, type Draft, type Row } from '@/schema';
import { save, update } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';
import type { Line } from '@/types/line';
import { Refusal } from '@/utils/refusal';

import { checked } from './checked';
import { pageOfParts, type PartCursor } from './parts';

export type Task = Row<typeof tasks>;

const open = eq(tasks.done, false);

const tasksWhere = ({ db }: Reader, where: SQL | undefined) =>
  db
    .select()
    .from(tasks)
    .where(and(live(tasks), where));

export const taskLine = ({ id, title, due, done }: Task): Line => ({
  id,
  title,
  icon: done ? 'checkbox' : 'checkbox-outline',
  tone: done ? 'plain' : 'good',
  detail: done ? { key: 'planner.done' } : undefined,
  date: due ?? undefined,
  link: { screen: 'TaskForm', params: { id } },
});

/** By due date, so that overdue ones lead; then those with no date; then finished ones, the latest first. */
export function listTasks(reader: Reader, _: void, cursor: PartCursor | null) {
  const part =
    (where: SQL | undefined, ...order: SQL[]) =>
    (limit: number, offset: number) =>
      tasksWhere(reader, where)
        .orderBy(...order)
        .limit(limit)
        .offset(offset);
  return pageOfParts(
    [
      part(and(open, isNotNull(tasks.due)), asc(tasks.due), asc(tasks.createdAt)),
      part(and(open, isNull(tasks.due)), desc(tasks.createdAt)),
      part(eq(tasks.done, true), desc(tasks.updatedAt)),
    ],
    cursor,
  );
}

export async function tasksDue(reader: Reader, { from, to }: DayRange): Promise<AgendaItem[]> {
  const rows = await tasksWhere(reader, and(open, between(tasks.due, from, to)));
  return rows.map((row) => ({
    ...taskLine(row),
    kind: 'task',
    date: row.due!,
    answer: { label: { key: 'planner.done' }, due: { table: 'tasks', id: row.id, turn: row.due! } },
  }));
}

export function answerTask(tx: Tx, { id, done }: Task) {
  if (done) throw new Refusal('errors.notDue');
  return update(tx, tasks, id, { done: true });
}

export const saveTask = (book: Book, { id, title, due, done = false }: Draft<typeof tasks>) =>
  book.write((tx) => save(tx, tasks, { ...checked(taskRules, { title, due: due ?? '', done }), id }));

export const setTaskDone = (book: Book, { id, done }: Pick<Task, 'id' | 'done'>) =>
  book.write((tx) => update(tx, tasks, id, { done }));
