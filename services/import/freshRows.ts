import { sql } from 'drizzle-orm';

import { derivedId } from '@/rules/ids';
import { nameOf, type RecordTable } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { groupBy } from '@/utils/collections';
import { pool } from '@/utils/pool';

/** Counts how often each key has been given before. */
export function counter() {
  const counts = new Map<string, number>();
  return (key: string) => {
    const before = counts.get(key) ?? 0;
    counts.set(key, before + 1);
    return before;
  };
}

/** The id of a person, event or category that an import makes: the same on both phones, and never a taken one. */
export function freeId(taken: Set<string>, ...key: string[]) {
  for (let attempt = 0; ; attempt++) {
    const id = derivedId('import', ...key, attempt);
    if (taken.has(id)) continue;
    taken.add(id);
    return id;
  }
}

/** An imported row's id is derived from what it says, which makes it a UUID of version 5. A typed row's is random. */
export const wasImported = (id: string) => id[14] === '5';

interface Comparison<Item, Held> {
  /** What the file says, and where it goes. */
  written(record: Item): string;
  /** Each form in which the book may hold the record. */
  forms(record: Item): string[];
  /** The book's live rows that a record could be, without these, which need not be read. */
  held(importedIds: string[]): Held[] | PromiseLike<Held[]>;
  formOf(row: Held): string;
}

export interface Fresh<Item> {
  id: string;
  record: Item;
}

/**
 * The records that the book lacks, and the book's rows that no record accounts for. It has a record whose id is live in
 * one of the tables, however it was edited since, and one that matches a row typed by hand, as an export's do. Each row
 * answers for one record only, so real repeats all count.
 */
export async function freshRows<Item, Held extends { id: string }>(
  { db }: Reader,
  tables: [RecordTable, ...RecordTable[]],
  records: readonly Item[],
  { written, forms, held, formOf }: Comparison<Item, Held>,
) {
  const repeatOf = counter();
  const rows = records.map((record): Fresh<Item> => {
    const content = written(record);
    const first = derivedId(nameOf(tables[0]), content, 0);
    const repeat = repeatOf(first);
    return { id: repeat > 0 ? derivedId(nameOf(tables[0]), content, repeat) : first, record };
  });
  const imported = new Set<string>();
  const ids = JSON.stringify(idsOf(rows));
  for (const table of tables) {
    const found = sql`select ${table.id} from json_each(${ids}) wanted
      cross join ${table} on ${table.id} = wanted.value where ${live(table)}`;
    for (const [id] of await db.values<[string]>(found)) imported.add(id);
  }

  const spare = (await held([...imported])).filter(({ id }) => !imported.has(id));
  const claimed = new Set<Held>();
  const claim = pool(spare, formOf, claimed);
  const fresh = rows.filter(({ id, record }) => !imported.has(id) && !(spare.length > 0 && claim(forms(record))));
  return { fresh, unclaimed: spare.filter((row) => !claimed.has(row)) };
}

/** The function or account that already has more than half of these rows, if one does. */
export function holderOfMost<Item, Held>(
  fresh: readonly Fresh<Item>[],
  formsOf: (record: Item) => string[],
  held: readonly Held[],
  describe: (row: Held) => [form: string, holder: string],
) {
  if (held.length * 2 <= fresh.length) return undefined;
  const forms = new Set(fresh.flatMap(({ record }) => formsOf(record)));
  const holders = held.map(describe).flatMap(([form, holder]) => (forms.has(form) ? holder : []));
  const [most] = [...groupBy(holders, (id) => id).values()].sort((a, b) => b.length - a.length);
  return most && most.length * 2 > fresh.length
    ? { id: most[0], rows: Math.min(most.length, fresh.length) }
    : undefined;
}
