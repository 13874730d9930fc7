import { and, between, sql } from 'drizzle-orm';

import { EPOCH, type RecordTable, type Row } from '@/schema';
import type { Day } from '@/types/calendar';

import type { Reader } from './types';

/** A date's deleted rows, in a table whose ids come from `datedId`. Only their ids index them by date. */
export async function deletedOn<Table extends RecordTable>({ db }: Reader, table: Table, date: Day) {
  const prefix = date.replaceAll('-', '');
  const rows = await db
    .select()
    .from(table as RecordTable)
    .where(and(between(table.id, prefix, `${prefix}~`), sql`+${table.deletedAt} > ${EPOCH}`));
  return rows as Row<Table>[];
}
