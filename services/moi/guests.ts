import { and, eq, or } from 'drizzle-orm';

import { onlySoundsLike } from '@/rules/names';
import { moiEntries, moiEvents, personRoots } from '@/schema';
import { newestFirst } from '@/services/db/paging';
import { among } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { PersonCard } from '@/services/people/identity';
import { readPersonCard } from '@/services/people/people';
import { searchPeople } from '@/services/people/search';

import { COUNTED, DATED_ENTRY } from './entries';

const SUGGESTIONS = 5;

/** Adds what we last gave each person, and what they have already given at this event. */
export async function withLastGiven<Card extends PersonCard>({ db }: Reader, cards: Card[], eventId: string) {
  const entries = await db
    .select({ ...DATED_ENTRY, rootId: personRoots.rootId })
    .from(personRoots)
    .crossJoin(moiEntries)
    .crossJoin(moiEvents)
    .where(
      and(
        among(
          personRoots.rootId,
          cards.map(({ id }) => id),
        ),
        eq(moiEntries.personId, personRoots.id),
        COUNTED,
        or(eq(moiEntries.direction, 'given'), eq(moiEntries.eventId, eventId)),
      ),
    )
    .orderBy(...newestFirst(DATED_ENTRY));
  return cards.map((card) => {
    const own = entries.filter(({ rootId }) => rootId === card.id);
    return {
      ...card,
      lastGiven: own.find(({ direction }) => direction === 'given'),
      gaveHere: own.filter(({ direction }) => direction === 'received'),
    };
  });
}

export type Guest = Awaited<ReturnType<typeof withLastGiven<PersonCard>>>[number];

/** The counter's suggestions, and whether more people match than are shown. */
export async function findGuests(reader: Reader, { eventId, text }: { eventId: string; text: string }) {
  const found = await searchPeople(reader, text, SUGGESTIONS + 1);
  const cards = found.slice(0, SUGGESTIONS).map((card) => ({
    ...card,
    sure: card.sure && !onlySoundsLike(text, `${card.fullName} ${card.village} ${card.kinName}`),
  }));
  return { guests: await withLastGiven(reader, cards, eventId), more: found.length > SUGGESTIONS };
}

export async function readGuest(reader: Reader, { eventId, personId }: { eventId: string; personId: string }) {
  const card = await readPersonCard(reader, personId);
  return card && (await withLastGiven(reader, [card], eventId))[0]!;
}
