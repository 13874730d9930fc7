import { and, eq, exists, sql } from 'drizzle-orm';

import { hasDied } from '@/rules/almanac';
import { tally } from '@/rules/moi';
import { villageKeys } from '@/rules/names/villages';
import { moiEntries, moiEvents, personRoots } from '@/schema';
import { PAGE_LIMIT, pageOf } from '@/services/db/paging';
import { among } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { mergedSets, personCard } from '@/services/people/identity';
import { compareText, groupBy } from '@/utils/collections';

import { COUNTED, entriesOfRoot } from './entries';
import { PER_SUBTOTAL, SUBTOTAL } from './totals';

interface Village {
  name: string;
  /** All who live there, invitees or not. */
  ids: string[];
}

/** A village's place in the list, and how many of its invitees have been read. */
interface InviteeCursor {
  village: number;
  read: number;
}

/** The villages of those we have exchanged moi with, and last the people without one. */
async function villagesInOrder(reader: Reader): Promise<Village[]> {
  const spellings = reader.db
    .select({
      village: personRoots.village,
      sound: personRoots.villageSound,
      ids: sql<string>`json_group_array(${personRoots.id})`.as('ids'),
    })
    .from(personRoots)
    .where(eq(personRoots.listed, true))
    .groupBy(personRoots.village)
    .as('spellings');
  const isInvitee = exists(entriesOfRoot(reader, sql`json_each.value`));
  const rows = await reader.db
    .select()
    .from(spellings)
    .where(sql`exists (select 1 from json_each(${spellings.ids}) where ${isInvitee})`);
  const keys = villageKeys(rows.map(({ village }) => village));
  return [...groupBy(rows, ({ village }) => keys.get(village)).values()]
    .map((own) => {
      // A Tamil spelling sorts last, and names its village.
      const { village: name, sound } = own.reduce((last, row) => (row.village > last.village ? row : last));
      return { name, sound, ids: own.flatMap(({ ids }): string[] => JSON.parse(ids)) };
    })
    .sort((a, b) => Number(!a.name) - Number(!b.name) || compareText(a.sound, b.sound) || compareText(a.name, b.name));
}

async function inviteesIn(reader: Reader, { name, ids }: Village) {
  const own = await reader.db
    .select({ id: personRoots.id })
    .from(personRoots)
    .where(and(among(personRoots.id, ids), exists(entriesOfRoot(reader, personRoots.id))))
    .orderBy(personRoots.sortName, personRoots.id);
  return own.map(({ id }) => ({ id, under: name, neighbours: own.length }));
}

async function withDetails(reader: Reader, listed: Awaited<ReturnType<typeof inviteesIn>>) {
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

export async function allInvitees(reader: Reader) {
  const villages = await villagesInOrder(reader);
  return withDetails(reader, (await Promise.all(villages.map((village) => inviteesIn(reader, village)))).flat());
}

/** Only the villages that a page reaches are looked through. */
export async function listInvitees(reader: Reader, _: void, cursor: InviteeCursor | null) {
  const villages = await villagesInOrder(reader);
  const { village: first, read } = cursor ?? { village: 0, read: 0 };
  const found = [];
  for (let village = first; village < villages.length && found.length < read + PAGE_LIMIT; village++) {
    for (const [index, invitee] of (await inviteesIn(reader, villages[village]!)).entries())
      found.push({ invitee, after: { village, read: index + 1 } });
  }
  const { items, next } = pageOf(found.slice(read), ({ after }) => after);
  const listed = items.map(({ invitee }) => invitee);
  return { items: await withDetails(reader, listed), next };
}
