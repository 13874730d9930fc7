import { and, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { RecordTable, Row } from '@/schema';
import type { DateCursor } from '@/types/paging';

import { newestFirst, olderThan, PAGE_LIMIT } from './paging';
import { live } from './sql';
import type { Reader } from './types';

interface Wanted {
  /** The column that the list is ordered by. */
  date: SQLWrapper;
  cursor: DateCursor | null;
  where?: SQL;
  limit?: number;
}

/** The live rows that follow the cursor, newest first. */
export async function newestRows<Table extends RecordTable>(
  { db }: Reader,
  table: Table,
  { date, cursor, where, limit = PAGE_LIMIT }: Wanted,
) {
  const order = { date, createdAt: table.createdAt, id: table.id };
  const rows = await db
    .select()
    .from(table as RecordTable)
    .where(and(live(table), olderThan(order, cursor), where))
    .orderBy(...newestFirst(order))
    .limit(limit);
  return rows as Row<Table>[];
}
