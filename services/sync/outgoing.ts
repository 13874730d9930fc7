import { nameOf, shapeOf, type RecordTable, type StoredRow } from '@/schema';
import { rowsAtATime } from '@/services/db/bytes';
import { damaged, isZeroedRecord } from '@/services/db/damage';
import { quoted, rowFrom } from '@/services/db/rows';
import type { Book } from '@/services/db/types';

import { BATCH_ROWS, MERGE_ORDER } from '@/services/merge/travelling';

/** A batch is cut short once its text reaches this length, so that long notes make small frames too. */
const BATCH_CHARACTERS = 128_000;

/** The writes that the other phone lacks. */
export interface Unsent {
  after: number;
  upTo: number;
  /** Rows that came from this phone are left out. Empty when everything is exchanged. */
  except: string;
}

const unsentRows = (table: RecordTable) => `from "${nameOf(table)}" where seq > ? and seq <= ? and origin is not ?`;

const COUNTS = `select ${MERGE_ORDER.map((table) => `(select count(*) ${unsentRows(table)})`).join()}`;

/** The tables that have something to send, and how many rows that is. */
export async function countUnsent(book: Book, { after, upTo, except }: Unsent) {
  const values = MERGE_ORDER.flatMap(() => [after, upTo, except]);
  const counts = (await book.exclusive(({ query }) => query(COUNTS, values)))[0] as number[];
  return {
    tables: MERGE_ORDER.filter((_, index) => counts[index]! > 0),
    rows: counts.reduce((sum, count) => sum + count, 0),
  };
}

/** Reads each batch by itself, so the book stays free while one is on its way. */
export async function forEachUnsentBatch(
  book: Book,
  table: RecordTable,
  unsent: Unsent,
  send: (rows: StoredRow[]) => Promise<void>,
) {
  const most = rowsAtATime(table, BATCH_ROWS);
  const select = `select seq, ${quoted(shapeOf(table).columns)}, ${isZeroedRecord(table)} ${unsentRows(table)} order by seq limit ${most}`;
  for (let after: number | undefined = unsent.after; after !== undefined;) {
    const values = [after, unsent.upTo, unsent.except];
    const found = (await book.exclusive(async ({ query }) => {
      const batch = await query(select, values);
      if (batch.some((row) => row.at(-1))) throw damaged();
      return batch;
    })) as [number, ...unknown[]][];
    let rows: StoredRow[] = [];
    let characters = 0;
    for (const [index, [, ...row]] of found.entries()) {
      rows.push(rowFrom(table, row));
      for (const value of row) if (typeof value === 'string') characters += value.length;
      if (characters < BATCH_CHARACTERS && index < found.length - 1) continue;
      await send(rows);
      rows = [];
      characters = 0;
    }
    after = found[most - 1]?.[0];
  }
}
