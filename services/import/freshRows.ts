import { and } from 'drizzle-orm';

import { derivedId } from '@/rules/ids';
import { nameOf, type RecordTable } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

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

interface Comparison<Item> {
  /** What the file says, and nothing that depends on this book. */
  written(record: Item): string;
  /** Each form in which the book may hold the record. */
  forms(record: Item): string[];
  /** The book's live rows that a record could be. */
  held: { id: string; form: string }[];
}

export interface Fresh<Item> {
  id: string;
  record: Item;
}

/**
 * The records that the book lacks. It has one whose id is live, however it was edited since, and one that matches a
 * row typed by hand, as an export's do. Each row answers for one record only, so real repeats all count.
 */
export async function freshRows<Item>(
  { db }: Reader,
  table: RecordTable,
  records: readonly Item[],
  { written, forms, held }: Comparison<Item>,
): Promise<Fresh<Item>[]> {
  const repeatOf = counter();
  const rows = records.map((record) => {
    const content = written(record);
    return { id: derivedId(nameOf(table), content, repeatOf(content)), record };
  });
  const ids = rows.map(({ id }) => id);
  const found = await db
    .select({ id: table.id })
    .from(table)
    .where(and(among(table.id, ids), live(table)));
  const imported = new Set(found.map(({ id }) => id));

  const spare = new Map<string, number>();
  for (const { id, form } of held) if (!imported.has(id)) spare.set(form, (spare.get(form) ?? 0) + 1);
  return rows.filter(({ id, record }) => {
    if (imported.has(id)) return false;
    const form = spare.size > 0 && forms(record).find((candidate) => spare.get(candidate));
    if (form) spare.set(form, spare.get(form)! - 1);
    return !form;
  });
}
