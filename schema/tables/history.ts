import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row: the number of this phone's latest write. */
export const writeCounter = sqliteTable('writeCounter', { seq: integer().notNull() });

/** The replaced content of rows: what undo goes back to, and the edits that lost a merge. */
export const rowVersions = sqliteTable(
  'rowVersions',
  {
    /** The number of the write that replaced it. */
    seq: integer().primaryKey(),
    tableName: text().notNull(),
    rowId: text().notNull(),
    /** JSON, by column name, so that it still reads after a migration. */
    content: text().notNull(),
    reason: text({ enum: ['edit', 'conflict'] }).notNull(),
    replacedAt: text().notNull(),
  },
  (t) => [index('rowVersions_row').on(t.rowId), index('rowVersions_age').on(t.reason, t.replacedAt)],
);
