import { FORMATS } from '@/schema/migrations';
import type { SqlQuery } from '@/types/device/storage';

import type { OnProgress } from './types';

/** The format of the database and of backups. */
export const FORMAT = FORMATS.length;

const numberFrom = async (query: SqlQuery, sql: string) => Number((await query(sql))[0]![0]);

export const formatOf = (query: SqlQuery) => numberFrom(query, 'PRAGMA user_version');

/** A format gains migrations until it is released, so a book notes how many of its own it has had. Format 1 has one. */
export async function pendingSteps(query: SqlQuery, format: number, to = FORMAT) {
  const ofItsOwn =
    format > 1 ? FORMATS[format - 1]!().slice(await numberFrom(query, 'select run from migrations')) : [];
  return [...ofItsOwn, ...FORMATS.slice(format, to).flatMap((migrations) => migrations())].flatMap(
    ({ steps }) => steps,
  );
}

/** Brings the tables up to a format. The caller holds the transaction. */
export async function migrate(query: SqlQuery, to = FORMAT, onProgress?: OnProgress) {
  const steps = await pendingSteps(query, await formatOf(query), to);
  for (const [done, step] of steps.entries()) {
    await onProgress?.(done / steps.length);
    await (typeof step === 'string' ? query(step) : step(query));
  }
  await query(`PRAGMA user_version = ${to}`);
  if (to === 1) return;
  await query('create table if not exists migrations (run integer not null)');
  await query('replace into migrations (rowid, run) values (1, ?)', [FORMATS[to - 1]!().length]);
}
