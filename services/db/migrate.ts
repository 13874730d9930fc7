import migrations from '@/schema/migrations/statements.json';
import type { SqlQuery } from '@/types/device/storage';

/** The format of the database and of backups: the number of migrations. */
export const FORMAT = migrations.length;

export const formatOf = async (query: SqlQuery) => Number((await query('PRAGMA user_version'))[0]![0]);

/** Brings the tables from format `from` to a later one. The caller holds the transaction. */
export async function migrate(query: SqlQuery, from: number, to = FORMAT) {
  for (const statement of migrations.slice(from, to).flat()) await query(statement);
  await query(`PRAGMA user_version = ${to}`);
}
