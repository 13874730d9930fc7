import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A jump of the clock that the user said was right, and the last write before it. */
export interface ClockJump {
  from: string;
  to: string;
  seq: number;
}

/** One row, about this phone's writes. */
export const writeCounter = sqliteTable('writeCounter', {
  /** The number of the latest. */
  seq: integer().notNull(),
  /** The name under which it edits rows. A book that goes back to an earlier state must take a new one. */
  writer: text(),
  /** The latest time at which a record was written, or the date was confirmed. */
  writtenAt: text(),
  clockJump: text({ mode: 'json' }).$type<ClockJump>(),
  /** The time and the write numbers of the latest restore. */
  restore: text({ mode: 'json' }).$type<{ at: string; after: number; upTo: number }>(),
});

/** The replaced content of rows, which is what undo goes back to. */
export const rowVersions = sqliteTable(
  'rowVersions',
  {
    /** The number of the write that replaced it. */
    seq: integer().primaryKey(),
    tableName: text().notNull(),
    rowId: text().notNull(),
    /** JSON, by column name, so that it still reads after a migration. */
    content: text().notNull(),
    replacedAt: text().notNull(),
  },
  (t) => [index('rowVersions_row').on(t.rowId), index('rowVersions_age').on(t.replacedAt)],
);
