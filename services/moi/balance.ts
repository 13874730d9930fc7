import { and, eq } from 'drizzle-orm';

import { countOf, tally } from '@/rules/moi';
import { moiEntries, moiEvents } from '@/schema';
import { among } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { familyOf } from '@/services/people/family';
import { distinctSets, peopleById, samePeople } from '@/services/people/identity';

import { COUNTED, newestEntries } from './entries';
import { eventTitle } from './events';
import { PER_SUBTOTAL, SUBTOTAL } from './totals';

/** Earlier gifts are on each person's own page. */
const LATEST_GIFTS = 5;

const tallyOf = async ({ db }: Reader, personIds: string[]) =>
  tally(
    await db
      .select(SUBTOTAL)
      .from(moiEntries)
      .crossJoin(moiEvents)
      .where(and(COUNTED, among(moiEntries.personId, personIds)))
      .groupBy(...PER_SUBTOTAL),
  );

/** All the moi between us and one person. */
export const personTally = async (reader: Reader, personId: string) =>
  tallyOf(reader, await samePeople(reader, personId));

/** What to know before giving: what a person and their linked family gave us, and how things stand with each. */
export async function moiHistory(reader: Reader, personId: string) {
  const ownIds = await samePeople(reader, personId);
  const relatives = await familyOf(reader, personId);
  const familyIds = (
    await distinctSets(
      reader,
      relatives.map(({ id }) => id),
    )
  ).flatMap(({ ids }) => ids);
  const everyone = [...ownIds, ...familyIds];

  const latest = (ids: string[]) => newestEntries(reader, ids, eq(moiEntries.direction, 'received'), LATEST_GIFTS);
  const cards = await peopleById(reader, everyone);
  const gifts = [...(await latest(ownIds)), ...(await latest(familyIds))].map((gift) => {
    const from = cards.get(gift.personId);
    return { ...gift, title: eventTitle(gift), from, kinship: relatives.find(({ id }) => id === from?.id)?.kinship };
  });
  const own = await tallyOf(reader, ownIds);
  const family = await tallyOf(reader, everyone);
  return { gifts, own, withFamily: countOf(family) > countOf(own) ? family : null };
}
