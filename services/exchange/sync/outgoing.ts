import { sql } from 'drizzle-orm';

import { recordTables, shapeOf, type RecordTable, type StoredRow } from '@/schema';
import { quoted } from '@/services/db/rows';
import type { Reader } from '@/services/db/types';

import { BATCH_ROWS } from '../merge/travelling';

/** A batch is cut short once its text reaches this length, so that long notes make small frames too. */
export const BATCH_CHARACTERS = 128_000;

/** The writes that the other phone lacks. */
export interface Unsent {
  after: number;
  upTo: number;
  /** Rows that came from this phone are left out. Empty when everything is exchanged. */
  except: string;
}

const unsentRows = (table: RecordTable, { after, upTo, except }: Unsent) =>
  sql`from ${table} where seq > ${after} and seq <= ${upTo} and origin is not ${except}`;

/** The tables that have something to send, and how many rows that is. */
export async function countUnsent({ db }: Reader, unsent: Unsent) {
  const selects = recordTables.map((table) => sql`(select count(*) ${unsentRows(table, unsent)})`);
  const counts = (await db.values<number[]>(sql`select ${sql.join(selects, sql`, `)}`))[0]!;
  return {
    tables: recordTables.filter((_, index) => counts[index]! > 0),
    rows: counts.reduce((sum, count) => sum + count, 0),
  };
}

/** Reads each batch by itself, so the book stays free while one is on its way. */
export async function forEachUnsentBatch(
  { db }: Reader,
  table: RecordTable,
  unsent: Unsent,
  send: (rows: StoredRow[]) => Promise<void>,
) {
  const columns = sql.raw(quoted(shapeOf(table).columns));
  for (let after: number | undefined = unsent.after; after !== undefined;) {
    const found: [number, ...StoredRow][] = await db.values(
      sql`select seq, ${columns} ${unsentRows(table, { ...unsent, after })} order by seq limit ${BATCH_ROWS}`,
    );
    let rows: StoredRow[] = [];
    let characters = 0;
    for (const [index, [, ...row]] of found.entries()) {
      rows.push(row);
      for (const value of row) if (typeof value === 'string') characters += value.length;
      if (characters < BATCH_CHARACTERS && index < found.length - 1) continue;
      await send(rows);
      rows = [];
      characters = 0;
    }
    after = found[BATCH_ROWS - 1]?.[0];
  }
}
