import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const holidayCache = sqliteTable(
  'holidayCache',
  { date: text().notNull(), name: text().notNull(), source: text().notNull() },
  (t) => [primaryKey({ columns: [t.date, t.name] })],
);
