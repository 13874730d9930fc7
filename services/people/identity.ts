// People joined by `same` links are one person, read through one root. A merge rewrites no other record.
import { and, eq, or } from 'drizzle-orm';

import { EPOCH, people, personLinks, type Row } from '@/schema';
import { among, live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { compareText, distinct } from '@/utils/collections';

export type Person = Row<typeof people>;
type Ids = readonly (string | null | undefined)[];

/** Enough of a person to tell them from a namesake. `id` is the root of their merged set. */
export interface PersonCard extends Pick<Person, 'id' | 'name' | 'village' | 'kinName' | 'relation'> {
  /** With the initial: க. முருகேசன் */
  fullName: string;
}

export const personCard = ({ id, name, initial, village, kinName, relation }: Person): PersonCard => ({
  id,
  name,
  village,
  kinName,
  relation,
  fullName: initial ? `${initial.replace(/\.$/, '')}. ${name}` : name,
});

/** The details that a root takes from the rest of its set when it has none. Those of one group go together. */
export const DETAILS = [
  ['initial'],
  ['village'],
  ['kinName'],
  ['relation'],
  ['phone'],
  ['notes'],
  ['birthday', 'birthYear'],
  ['birthStar', 'birthRasi', 'birthTamilMonth'],
  ['remembranceTithi', 'remembranceTamilMonth'],
] as const;

export interface MergedSet {
  /** The root, with its gaps filled from the others. */
  person: Person;
  /** The rest of the set, as they are stored. */
  others: Person[];
  ids: string[];
}

/** The live links that touch any of these people. */
export function linksOf({ db }: Reader, ids: readonly string[], kind?: 'same') {
  // Each side says `live` for itself, so that each uses its own index.
  const sides = [personLinks.personId, personLinks.otherId].map((side) => and(among(side, ids), live(personLinks)));
  return db
    .select({
      id: personLinks.id,
      personId: personLinks.personId,
      otherId: personLinks.otherId,
      kind: personLinks.kind,
    })
    .from(personLinks)
    .where(and(or(...sides), kind && eq(personLinks.kind, kind)));
}

async function followMerges(reader: Reader, ids: string[]) {
  const setOf = new Map(ids.map((id) => [id, [id]]));
  const absorbed = new Set<string>();
  for (let next = ids; next.length > 0;) {
    const links = await linksOf(reader, next, 'same');
    next = distinct(links.flatMap((link) => [link.personId, link.otherId])).filter((id) => !setOf.has(id));
    for (const id of next) setOf.set(id, [id]);
    for (const { personId, otherId } of links) {
      absorbed.add(otherId);
      const union = distinct([...setOf.get(personId)!, ...setOf.get(otherId)!]);
      for (const id of union) setOf.set(id, union);
    }
  }
  return { setOf, absorbed };
}

function filledIn(root: Person, others: Person[]) {
  const person = { ...root };
  for (const group of DETAILS) {
    const source = [root, ...others].find((row) => group.some((field) => row[field])) ?? root;
    for (const field of group) Object.assign(person, { [field]: source[field] });
  }
  return person;
}

/** The set of each id that names a person. The root depends on the rows alone, so two phones pick the same. */
export async function mergedSets(reader: Reader, ids: Ids): Promise<Map<string, MergedSet>> {
  const wanted = distinct(ids);
  const { setOf, absorbed } = await followMerges(reader, wanted);
  const rows = await recordsById(reader, people, [...setOf.keys()]);
  const standing = ({ id, deletedAt }: Person) =>
    (deletedAt === EPOCH ? 4 : deletedAt ? 2 : 0) + Number(absorbed.has(id));

  const sets = new Map<string, MergedSet>();
  for (const id of wanted) {
    const members = setOf.get(id)!;
    const [root, ...others] = members
      .flatMap((member) => rows.get(member) ?? [])
      .sort((a, b) => standing(a) - standing(b) || compareText(a.id, b.id));
    if (root) sets.set(id, { person: others.length > 0 ? filledIn(root, others) : root, others, ids: members });
  }
  return sets;
}

export const mergedSet = async (reader: Reader, id: string) => (await mergedSets(reader, [id])).get(id);

/** The sets that these ids belong to, each once. */
export const distinctSets = async (reader: Reader, ids: Ids) => [
  ...new Map([...(await mergedSets(reader, ids)).values()].map((set) => [set.person.id, set])).values(),
];

/** The card to show for each id that a record points at, whether that person is live, deleted or merged. */
export async function peopleById(reader: Reader, ids: Ids): Promise<Map<string, PersonCard>> {
  return new Map([...(await mergedSets(reader, ids))].map(([id, { person }]) => [id, personCard(person)]));
}

/** Every id under which this person's dealings may be recorded. */
export const samePeople = async (reader: Reader, id: string): Promise<string[]> =>
  (await followMerges(reader, [id])).setOf.get(id)!;
