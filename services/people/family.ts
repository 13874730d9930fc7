import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { derivedId } from '@/rules/ids';
import { personLinks, personRoots, type Row } from '@/schema';
import { remove, save } from '@/services/db/records';
import { among, live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Line } from '@/types/line';
import { KINSHIPS, type Kinship } from '@/types/people';
import { byId, compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { linksOf, mergedSets, peopleById, personCard, samePeople, type PersonCard } from './identity';
import { liveSet } from './people';

export interface Relative extends PersonCard {
  /** What they are to the person asked about. */
  kinship: Kinship;
}

interface Pair {
  personId: string;
  otherId: string;
}

/** A person's family links, each as seen from their side. */
async function tiesOf(reader: Reader, personId: string) {
  const own = await samePeople(reader, personId);
  return (await linksOf(reader, own)).flatMap(({ id, kind, ...link }) => {
    const outward = own.includes(link.personId);
    const otherId = outward ? link.otherId : link.personId;
    if (kind === 'same' || own.includes(otherId)) return [];
    const kinship: Kinship = kind === 'parent' && !outward ? 'child' : kind;
    return { id, otherId, kinship };
  });
}

/** Linked family who are not deleted, each once. */
export async function familyOf(reader: Reader, personId: string): Promise<Relative[]> {
  const ties = await tiesOf(reader, personId);
  const sets = await mergedSets(
    reader,
    ties.map((tie) => tie.otherId),
  );
  const relatives = ties.flatMap(({ otherId, kinship }) => {
    const person = sets.get(otherId)?.person;
    return person && !person.deletedAt ? { ...personCard(person), kinship } : [];
  });
  return [...byId(relatives).values()].sort(
    (a, b) => KINSHIPS.indexOf(a.kinship) - KINSHIPS.indexOf(b.kinship) || compareText(a.name, b.name),
  );
}

const OWN = alias(personRoots, 'own');
const KIN = alias(personRoots, 'kin');

/** A family link seen from either side, between the roots of merged people. */
export const TIE = { rootId: OWN.rootId, relativeId: KIN.rootId, kind: personLinks.kind };

/** The query for ties. `where` must name their `rootId`. */
export function familyTies({ db }: Reader, where: SQL | undefined) {
  const { personId, otherId } = personLinks;
  return db
    .select(TIE)
    .from(OWN)
    .crossJoin(personLinks)
    .crossJoin(KIN)
    .where(
      and(
        or(...[personId, otherId].map((side) => and(eq(side, OWN.id), live(personLinks)))),
        eq(KIN.id, sql`iif(${personId} = ${OWN.id}, ${otherId}, ${personId})`),
        ne(KIN.rootId, OWN.rootId),
        where,
      ),
    );
}

export const familyTiesOf = (reader: Reader, rootIds: string[]) => familyTies(reader, among(TIE.rootId, rootIds));

async function untie(tx: Tx, { personId, otherId }: Pair, except?: string) {
  const theirs = await samePeople(tx, otherId);
  const ties = (await tiesOf(tx, personId)).filter((tie) => theirs.includes(tie.otherId) && tie.id !== except);
  await remove(
    tx,
    personLinks,
    ties.map(({ id }) => id),
  );
}

/** Two people have one family link, so a new one replaces the old. */
export const linkFamily = (book: Book, { kinship, ...pair }: Pair & { kinship: Kinship }) =>
  book.write(async (tx) => {
    const own = (await liveSet(tx, pair.personId)).person.id;
    const other = (await liveSet(tx, pair.otherId)).person.id;
    if (own === other) throw new Refusal('people.samePerson', { field: 'otherId' });
    const id = derivedId('family', ...[own, other].sort());
    await untie(tx, pair, id);
    return save(
      tx,
      personLinks,
      kinship === 'child'
        ? { id, kind: 'parent', personId: other, otherId: own }
        : { id, kind: kinship, personId: own, otherId: other },
    );
  });

export const unlinkFamily = (book: Book, pair: Pair) => book.write((tx) => untie(tx, pair));

export async function linkLines(reader: Reader, rows: Row<typeof personLinks>[]): Promise<Line[]> {
  const cards = await peopleById(
    reader,
    rows.flatMap((row) => [row.personId, row.otherId]),
  );
  return rows.map(({ id, personId, otherId, kind }) => ({
    id,
    icon: 'link',
    tone: 'info',
    title: [cards.get(personId)?.fullName, cards.get(otherId)?.fullName],
    detail: { key: `people.kin_${kind}` },
    link: { screen: 'Person', params: { id: personId } },
  }));
}
