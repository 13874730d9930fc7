// Putting a book's tables back as they were is far quicker than making a database.
import { tableNames } from '@/schema';
import { areas } from '@/services/areas';
import { insertRows, quoted } from '@/services/db/rows';
import type { Book } from '@/services/db/types';

/** Search follows every table, and has proofs of its own. */
export const AREAS_BUT_SEARCH = areas.slice(0, -1);
const TABLES = tableNames.filter((name) => !name.startsWith('search'));
const FILLED = TABLES.map((name) => `select '${name}' where exists (select 1 from "${name}")`).join(' union all ');

export const stateOf = (book: Book) =>
  book.exclusive(async ({ query }) => {
    const tables = [];
    for (const name of (await query(FILLED)).map(String)) {
      const columns = (await query('select name from pragma_table_info(?)', [name])).map(String);
      tables.push({ name, columns, rows: await query(`select ${quoted(columns)} from "${name}"`) });
    }
    return tables;
  });

export type BookState = Awaited<ReturnType<typeof stateOf>>;

export const loadState = (book: Book, state: BookState) =>
  book.exclusive(async ({ query }) => {
    for (const [name] of await query(FILLED)) await query(`delete from "${name}"`);
    for (const { name, columns, rows } of state) await insertRows({ query }, name, columns, rows);
  });
