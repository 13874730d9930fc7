import { and, eq, exists } from 'drizzle-orm';

import { hasDied } from '@/rules/almanac';
import { tally } from '@/rules/moi';
import { villageKeys } from '@/rules/names/villages';
import { moiEntries, moiEvents, personRoots } from '@/schema';
import { offsetPage, PAGE_LIMIT } from '@/services/db/paging';
import { among } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { mergedSets, personCard } from '@/services/people/identity';
import { compareText, groupBy } from '@/utils/collections';

import { COUNTED, entriesOfRoot } from './entries';
import { PER_SUBTOTAL, SUBTOTAL } from './totals';

/** Everyone we have exchanged moi with, village by village, and those without one last. */
async function inviteesInOrder(reader: Reader) {
  const rows = await reader.db
    .select({ id: personRoots.id, village: personRoots.village, sound: personRoots.villageSound })
    .from(personRoots)
    .where(and(eq(personRoots.listed, true), exists(entriesOfRoot(reader, personRoots.id))))
    .orderBy(personRoots.sortName, personRoots.id);
  const keys = villageKeys(rows.map(({ village }) => village));
  return [...groupBy(rows, ({ village }) => keys.get(village)).values()]
    .sort(([a], [b]) => Number(!a.village) - Number(!b.village) || compareText(a.sound, b.sound))
    .flatMap((own) => {
      // A Tamil spelling sorts last, and names its village.
      const under = own.reduce((name, { village }) => (village > name ? village : name), '');
      return own.map(({ id }) => ({ id, under, neighbours: own.length }));
    });
}

async function withDetails(reader: Reader, listed: Awaited<ReturnType<typeof inviteesInOrder>>) {
  const ids = listed.map(({ id }) => id);
  const sets = await mergedSets(reader, ids);
  const subtotals = await reader.db
    .select({ rootId: personRoots.rootId, ...SUBTOTAL })
    .from(personRoots)
    .crossJoin(moiEntries)
    .crossJoin(moiEvents)
    .where(and(among(personRoots.rootId, ids), eq(moiEntries.personId, personRoots.id), COUNTED))
    .groupBy(personRoots.rootId, ...PER_SUBTOTAL);
  const subtotalsOf = groupBy(subtotals, ({ rootId }) => rootId);
  return listed.map((place) => {
    const { person } = sets.get(place.id)!;
    return {
      ...personCard(person),
      ...place,
      phone: person.phone,
      // The invitation then goes to their family.
      hasDied: hasDied(person),
      tally: tally(subtotalsOf.get(place.id) ?? []),
    };
  });
}

export const allInvitees = async (reader: Reader) => withDetails(reader, await inviteesInOrder(reader));

export async function listInvitees(reader: Reader, _: void, offset: number | null) {
  const listed = (await inviteesInOrder(reader)).slice(offset ?? 0, (offset ?? 0) + PAGE_LIMIT);
  return offsetPage(await withDetails(reader, listed), offset);
}
