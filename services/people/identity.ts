// People joined by `same` links are one person, read through one root. A merge rewrites no other record.
import { and, eq, or } from 'drizzle-orm';

import { derivedId } from '@/rules/ids';
import { EPOCH, people, personLinks, type Row } from '@/schema';
import { among, live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { compareText, distinct, groupBy } from '@/utils/collections';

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

/** The details that a root takes from the rest of its set when it has none. Those of one group must agree. */
export const DETAILS = [
  ['initial'],
  ['village'],
  ['kinName'],
  ['relation'],
  ['phone'],
  ['notes'],
  ['birthday', 'birthYear'],
  ['birthStar', 'birthRasi', 'birthTamilMonth'],
  ['remembranceTithi', 'remembranceTamilMonth', 'diedOn'],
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
      hidden: personLinks.hidden,
    })
    .from(personLinks)
    .where(and(or(...sides), kind && eq(personLinks.kind, kind)));
}

type MergeLink = Pick<Row<typeof personLinks>, 'otherId' | 'hidden'>;

/** The link that merges a record into a root, without the details that are `hidden`. */
export const sameLink = (rootId: string, otherId: string, hidden: readonly string[]) => ({
  id: derivedId('samePerson', ...[rootId, otherId].sort()),
  kind: 'same' as const,
  personId: rootId,
  otherId,
  hidden: distinct(hidden).sort().join() || null,
});

/** The details that a merged record keeps, but that were cleared on the person whom it is part of. */
export const hiddenDetails = (links: readonly MergeLink[], id: string) =>
  links.flatMap(({ otherId, hidden }) => (otherId === id && hidden ? hidden.split(',') : []));

async function followMerges(reader: Reader, ids: string[]) {
  const setOf = new Map(ids.map((id) => [id, [id]]));
  const merges: MergeLink[] = [];
  for (let next = ids; next.length > 0;) {
    const links = await linksOf(reader, next, 'same');
    next = distinct(links.flatMap((link) => [link.personId, link.otherId])).filter((id) => !setOf.has(id));
    for (const id of next) setOf.set(id, [id]);
    for (const { personId, otherId, hidden } of links) {
      merges.push({ otherId, hidden });
      const union = distinct([...setOf.get(personId)!, ...setOf.get(otherId)!]);
      for (const id of union) setOf.set(id, union);
    }
  }
  return { setOf, absorbed: groupBy(merges, ({ otherId }) => otherId) };
}

function filledIn(known: Person, other: Person, links: MergeLink[]) {
  const person = { ...known };
  const hidden = hiddenDetails(links, other.id);
  for (const group of DETAILS) {
    const offered = group.filter((field) => other[field] && !hidden.includes(field));
    if (offered.every((field) => !known[field] || known[field] === other[field]))
      for (const field of offered) Object.assign(person, { [field]: other[field] });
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
    if (!root) continue;
    const person = others.reduce((known, other) => filledIn(known, other, absorbed.get(other.id) ?? []), root);
    sets.set(id, { person, others, ids: members });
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
