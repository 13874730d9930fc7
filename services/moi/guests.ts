import { and, eq, or, type SQL } from 'drizzle-orm';

import { namesInFull } from '@/rules/names/villages';
import { moiEntries, moiEvents, personRoots } from '@/schema';
import { newestFirst } from '@/services/db/paging';
import { among } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { familyTiesOf } from '@/services/people/family';
import { peopleById, type PersonCard } from '@/services/people/identity';
import { readPersonCard } from '@/services/people/people';
import { searchPeople } from '@/services/people/search';

import { COUNTED, DATED_ENTRY, type MoiEntry } from './entries';

const SUGGESTIONS = 5;

/** For each of these roots, their entries and those of their linked family, the newest first. */
export async function familyEntries(reader: Reader, rootIds: string[], where: SQL | undefined) {
  const ties = await familyTiesOf(reader, rootIds);
  const relativeIds = ties.map(({ relativeId }) => relativeId);
  const entries = await reader.db
    .select({ ...DATED_ENTRY, rootId: personRoots.rootId })
    .from(personRoots)
    .crossJoin(moiEntries)
    .crossJoin(moiEvents)
    .where(
      and(
        among(personRoots.rootId, [...rootIds, ...relativeIds]),
        eq(moiEntries.personId, personRoots.id),
        COUNTED,
        where,
      ),
    )
    .orderBy(...newestFirst(DATED_ENTRY));
  const cards = await peopleById(reader, relativeIds);
  return (rootId: string) => ({
    own: entries.filter((entry) => entry.rootId === rootId),
    family: entries.flatMap((entry) => {
      const tie = ties.find((each) => each.rootId === rootId && each.relativeId === entry.rootId);
      const name = cards.get(entry.rootId)?.fullName;
      return tie && name ? { ...entry, name, ofSpouse: tie.kind === 'spouse' } : [];
    }),
  });
}

const isGiven = ({ direction }: Pick<MoiEntry, 'direction'>) => direction === 'given';

/** Adds what we last gave each person and their family, and what they have already given at this event. */
export async function withLastGiven<Card extends PersonCard>(reader: Reader, cards: Card[], eventId: string) {
  const entriesOf = await familyEntries(
    reader,
    cards.map(({ id }) => id),
    or(eq(moiEntries.direction, 'given'), eq(moiEntries.eventId, eventId)),
  );
  return cards.map((card) => {
    const { own, family } = entriesOf(card.id);
    return {
      ...card,
      lastGiven: own.find(isGiven),
      gaveHere: own.filter((entry) => !isGiven(entry)),
      lastGivenToFamily: family.find((entry) => isGiven(entry) && entry.ofSpouse) ?? family.find(isGiven),
      familyGaveHere: family.filter((entry) => !isGiven(entry)),
    };
  });
}

export type Guest = Awaited<ReturnType<typeof withLastGiven<PersonCard>>>[number];

/** The counter's suggestions, and whether more people match than are shown. One that is `sure` can be nobody else. */
export async function findGuests(reader: Reader, { eventId, text }: { eventId: string; text: string }) {
  const found = await searchPeople(reader, text, SUGGESTIONS + 1);
  const cards = found.slice(0, SUGGESTIONS).map((card) => ({
    ...card,
    sure: found.length === 1 && namesInFull(text, card),
  }));
  return { guests: await withLastGiven(reader, cards, eventId), more: found.length > SUGGESTIONS };
}

export async function readGuest(reader: Reader, { eventId, personId }: { eventId: string; personId: string }) {
  const card = await readPersonCard(reader, personId);
  return card && (await withLastGiven(reader, [card], eventId))[0]!;
}
