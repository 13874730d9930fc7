import { and, getTableColumns, sql } from 'drizzle-orm';

import type { RecordTable, Row } from '@/schema';
import { PAGE_LIMIT } from '@/services/db/paging';
import { ownersLive } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

import { layoutOf, ROWIDS } from './layout';
import { newestKeys } from './newest';
import type { Question } from './question';

/** The rows under these keys, less those whose owner is deleted. */
function rowsAt({ db }: Reader, table: RecordTable, keys: number[], limit: number) {
  const { key } = layoutOf(table);
  const rowids = JSON.stringify(keys.map((each) => each % ROWIDS));
  return db
    .select({ key: sql.raw(key).mapWith(Number), row: getTableColumns(table) })
    .from(table)
    .where(and(sql`${table}.rowid in (select value from json_each(${rowids}))`, ownersLive(table)))
    .orderBy(sql`1 desc`)
    .limit(limit);
}

/** The newest rows of a table that answer a question, from below the key `before`. */
export async function findRows(
  reader: Reader,
  table: RecordTable,
  question: Question,
  limit: number,
  before?: number | null,
) {
  const found: { key: number; row: Row<RecordTable> }[] = [];
  let next = before;
  let count = limit;
  do {
    const keys: number[] = await newestKeys(reader, table, question, { count, before: next });
    if (keys.length > 0) found.push(...(await rowsAt(reader, table, keys, limit - found.length)));
    next = keys[count - 1];
    // A deleted owner hid some, and may hide hundreds more.
    count = PAGE_LIMIT;
  } while (next && found.length < limit);
  return found;
}
