import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { searchBacklog, type RecordTable } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

import { layoutOf, ROWID_OF_KEY } from './layout';
import type { Question } from './question';
import { everyKey, keysMatching } from './terms';

/** Looking up each person's rows decrypts about a page a person, so for this many the newest rows are tried first. */
const MANY_PEOPLE = 50;
const TRIED_PER_PERSON = 2;
/** Unless a table has this many rows for each one tried, its whole index of people is the smaller read. */
const ROWS_PER_TRIED = 10;

interface Wanted {
  count: number | SQL;
  before?: number | null;
}

function newest(source: SQL, { count, before }: Wanted) {
  // iOS binds every number as a double, and the index skips ahead only to an integer.
  const older = before ? sql`and key < cast(${before} as integer)` : sql``;
  return sql`select key from (${source} ${older} order by key desc limit ${count})`;
}

/** Gives the same keys as `newest(theirs, wanted)`. SQLite reads nothing for a subquery whose limit is 0. */
function newestOfMany(table: RecordTable, column: SQLWrapper, ids: string[], theirs: SQL, { count, before }: Wanted) {
  const tried = ids.length * TRIED_PER_PERSON;
  const large = sql`(select max(rowid) from ${table}) >= ${tried * ROWS_PER_TRIED}`;
  const toTry = sql`iif(${large} and not exists (select 1 from ${searchBacklog}), ${tried}, 0)`;
  const toLookUp = sql`iif((select count(*) from recent) < ${count}, ${count}, 0)`;
  return sql`select key from (
    with recent as materialized (
      select key from (${newest(everyKey(table), { count: toTry, before })})
      cross join ${table} on ${table}.rowid = ${ROWID_OF_KEY}
      where ${among(sql`+${column}`, ids)} order by key desc limit ${count}
    )
    select key from recent union ${newest(theirs, { count: toLookUp, before })}
  )`;
}

/** Subqueries of the keys of rows that point at a named person, and match every other part too. */
function keysThroughPeople(table: RecordTable, { named }: Question, wanted: Wanted) {
  const { persons, key } = layoutOf(table);
  return persons.flatMap(({ column }) =>
    named.map(({ ids, rest }) => {
      const rows = sql`from ${table} where ${live(table)} and ${among(column, ids)}`;
      if (rest.length > 0)
        return newest(sql`${keysMatching(table, rest)} and ${ROWID_OF_KEY} in (select rowid ${rows})`, wanted);
      const theirs = sql`select ${sql.raw(key)} as key ${rows}`;
      return ids.length < MANY_PEOPLE ? newest(theirs, wanted) : newestOfMany(table, column, ids, theirs, wanted);
    }),
  );
}

/** The keys of the newest rows of a table that answer a question. */
export async function newestKeys({ db }: Reader, table: RecordTable, question: Question, wanted: Wanted) {
  const sources = [newest(keysMatching(table, question.parts), wanted), ...keysThroughPeople(table, question, wanted)];
  const rows = await db.values<[number]>(
    sql`${sql.join(sources, sql` union `)} order by key desc limit ${wanted.count}`,
  );
  return rows.map(([key]) => key);
}
