import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';

export const REPEATS = ['none', 'daily', 'monthly', 'yearly'] as const;

export const notes = recordTable(
  'notes',
  { title: col.text(), body: col.text(), pinned: col.flag() },
  { together: [['title', 'body']], indexes: (t) => [liveIndex('notes_order', t.pinned, t.updatedAt)] },
);

export const tasks = recordTable(
  'tasks',
  { title: col.text(), due: col.day(), done: col.flag() },
  {
    alike: ['title', 'due'],
    indexes: (t) => [
      liveIndex('tasks_due', t.done, t.due, t.createdAt),
      liveIndex('tasks_finished', t.done, t.updatedAt),
    ],
  },
);

export const reminders = recordTable(
  'reminders',
  {
    title: col.text(),
    /** The first occurrence. Repeats are counted from it, so the 31st is never forgotten. */
    date: col.day().notNull(),
    time: col.time().notNull(),
    repeat: col.choice(REPEATS).notNull(),
    /** The latest occurrence that was marked done. */
    doneThrough: col.day(),
    /** The name of the linked record's table. */
    linkType: col.code(),
    linkId: col.ref(),
  },
  {
    date: 'date',
    together: [
      ['date', 'time', 'repeat'],
      ['linkType', 'linkId'],
    ],
    alike: ['title', 'date', 'time'],
    indexes: (t) => [liveIndex('reminders_waiting', t.repeat, t.doneThrough, t.date)],
  },
);
