import { col } from '../columns';
import { recordTable } from '../recordTable';

export const notes = recordTable('notes', { title: col.text(), body: col.text(), pinned: col.flag() });

export const tasks = recordTable('tasks', { title: col.text(), due: col.day(), done: col.flag() });

export const reminders = recordTable('reminders', {
  title: col.text(),
  /** The first occurrence. Repeats are counted from it, so the 31st is never forgotten. */
  date: col.day().notNull(),
  time: col.time().notNull(),
  repeat: col.choice(['none', 'daily', 'monthly', 'yearly']).notNull(),
  /** The name of the linked record's table. */
  linkType: col.code(),
  linkId: col.ref(),
});
