import { and, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { RecordTable, Row } from '@/schema';
import { PAGE_LIMIT } from '@/services/db/paging';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

import { indexed, ROWID_OF_KEY, rowsUnder } from './indexed';
import type { Question } from './question';
import { keysMatching } from './terms';

/** Subqueries of the keys of rows that point at a named person, and match every other part too. */
function keysThroughPeople(table: RecordTable, { named }: Question) {
  const { persons, key } = indexed(table);
  return persons.flatMap(({ column }) =>
    named.map(({ ids, rest }) => {
      const theirs = sql`from ${table} where ${live(table)} and ${among(column, ids)}`;
      return rest.length === 0
        ? sql`select ${key} as key ${theirs}`
        : sql`${keysMatching(table, rest)} and ${ROWID_OF_KEY} in (select rowid ${theirs})`;
    }),
  );
}

async function newestKeys({ db }: Reader, sources: SQL[], before?: number | null) {
  // iOS binds every number as a double, and the index skips ahead only to an integer.
  const older = before ? sql`and key < cast(${before} as integer)` : sql``;
  const newest = sources.map(
    (source) => sql`select key from (${source} ${older} order by key desc limit ${PAGE_LIMIT})`,
  );
  const rows = await db.values<[number]>(sql`${sql.join(newest, sql` union `)} order by key desc limit ${PAGE_LIMIT}`);
  return rows.map(([key]) => key);
}

/** The rows under these keys, less those whose owner is deleted. */
function rowsAt({ db }: Reader, table: RecordTable, keys: number[], limit: number) {
  const { key, owners } = indexed(table);
  const owned = owners.map(({ column, target }) =>
    or(isNull(column), sql`exists (select 1 from ${target} where ${target.id} = ${column} and ${live(target)})`),
  );
  return db
    .select({ key: sql`${key}`.mapWith(Number), row: getTableColumns(table) })
    .from(table)
    .where(and(rowsUnder(table, keys), ...owned))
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
  const sources = [keysMatching(table, question.parts), ...keysThroughPeople(table, question)];
  const found: { key: number; row: Row<RecordTable> }[] = [];
  let next = before;
  do {
    const keys: number[] = await newestKeys(reader, sources, next);
    if (keys.length > 0) found.push(...(await rowsAt(reader, table, keys, limit - found.length)));
    next = keys[PAGE_LIMIT - 1];
  } while (next && found.length < limit);
  return found;
}
