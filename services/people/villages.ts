import { and, count, eq, ne } from 'drizzle-orm';

import { villageKeys } from '@/rules/names/villages';
import { tidyLine } from '@/rules/text';
import { people, personRoots } from '@/schema';
import { reviseRows } from '@/services/db/records';
import { contentOf } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

/** Each spelling of a village in the book, with the others that it is counted with. Those that sound alike are neighbours. */
export async function listVillages({ db }: Reader) {
  const rows = await db
    .select({ village: personRoots.village, people: count() })
    .from(personRoots)
    .where(and(eq(personRoots.listed, true), ne(personRoots.village, '')))
    .groupBy(personRoots.village)
    .orderBy(personRoots.villageSound, personRoots.village);
  const spellings = rows.map(({ village }) => village);
  const keys = villageKeys(spellings);
  const joined = groupBy(spellings, (village) => keys.get(village));
  return rows.map((row) => ({
    ...row,
    id: row.village,
    countedWith: joined.get(keys.get(row.village))!.filter((other) => other !== row.village),
  }));
}

/** Gives everyone of these spellings the one village. Deleted people too, since their gifts still count under it. */
export const renameVillage = (book: Book, { spellings, to }: { spellings: string[]; to: string }) =>
  book.write(async (tx) => {
    const village = tidyLine(to);
    if (!village) throw new Refusal('errors.required', { field: 'village' });
    const rows = await tx.db
      .select({ id: people.id })
      .from(people)
      .where(among(people.village, spellings.filter(Boolean)));
    await reviseRows(tx, people, rows, (_, old) => ({
      deletedAt: old!.deletedAt,
      content: contentOf(people, { village }, old),
    }));
  });
