import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** The module and arguments of each virtual table, by name. */
export const virtualTables = new Map<string, string>();

/** Drizzle knows no virtual tables, so `npm run db:generate` writes the statement that creates this one. */
export function virtual<Table extends SQLiteTable>(table: Table, using: string) {
  virtualTables.set(getTableName(table), using);
  return table;
}
