import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { derived, liveIndex, recordTable, sparseIndex } from '../recordTable';

export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;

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
    /** Occurrences before this day had passed when the reminder was set, and were never due. */
    dueFrom: col.day(),
    /** The name of the linked record's table. */
    linkType: col.code(),
    linkId: col.ref(),
  },
  {
    date: 'date',
    together: [
      ['date', 'time', 'repeat', 'dueFrom'],
      ['linkType', 'linkId'],
    ],
    alike: ['title', 'date', 'time'],
    indexes: (t) => [liveIndex('reminders_waiting', t.repeat, t.date), sparseIndex('reminders_link', t.linkId)],
  },
);

/** One occurrence that was marked done. */
export const finishedReminders = recordTable(
  'finishedReminders',
  { reminderId: col.owner(reminders).notNull(), date: col.day().notNull() },
  { date: 'date', indexes: (t) => [liveIndex('finishedReminders_reminder', t.reminderId, t.date)] },
);

/** The reminders that can still ring, so that finding them never reads the years of those that are done. */
export const activeReminders = derived(sqliteTable('activeReminders', { id: text().primaryKey() }));
