import { tidyLine } from '@/rules/text';
import { people, personLinks, type Draft } from '@/schema';
import { bringBack, save } from '@/services/db/records';
import type { Book, Reader, Tx } from '@/services/db/types';
import { Refusal } from '@/utils/refusal';

import {
  DETAILS,
  hiddenDetails,
  linksOf,
  mergedSet,
  peopleById,
  personCard,
  sameLink,
  type MergedSet,
  type Person,
} from './identity';

export type PersonDraft = Draft<typeof people>;

const LINES = ['name', 'initial', 'village', 'kinName', 'relation', 'phone'] as const;

export const readPersonCard = async (reader: Reader, id: string) => (await peopleById(reader, [id])).get(id) ?? null;

/** A person, deleted or not, with the records that were merged into them. */
export async function readPerson(reader: Reader, id: string) {
  const set = await mergedSet(reader, id);
  if (!set) return null;
  const links = set.others.length > 0 ? await linksOf(reader, set.ids, 'same') : [];
  const merged = set.others
    .filter((row) => !row.deletedAt)
    .map((row) => {
      const shown = (field: 'phone' | 'notes') => (hiddenDetails(links, row.id).includes(field) ? '' : row[field]);
      return { ...personCard(row), phone: shown('phone'), notes: shown('notes') };
    });
  return { ...set.person, ...personCard(set.person), merged };
}

export type PersonDetails = NonNullable<Awaited<ReturnType<typeof readPerson>>>;

/** The set of a person who is not deleted. */
export async function liveSet(reader: Reader, id: string) {
  const set = await mergedSet(reader, id);
  if (!set || set.person.deletedAt) throw new Refusal('errors.gone');
  return set;
}

/** Writes only what was changed, and only on the root, so that each record of a merged person keeps its own. */
async function editMerged(tx: Tx, { person, others, ids }: MergedSet, draft: PersonDraft) {
  // A form outlives its person's being deleted on the other phone.
  if (person.deletedAt) await bringBack(tx, people, ids);
  const changes = { ...draft, id: person.id };
  const cleared: (keyof Person)[] = [];
  for (const group of DETAILS) {
    const changed = group.some((field) => draft[field] !== undefined && draft[field] !== person[field]);
    for (const field of group) {
      const value = draft[field] === undefined ? person[field] : draft[field];
      Object.assign(changes, { [field]: changed ? value : undefined });
      if (changed && !value) cleared.push(field);
    }
  }
  // A detail that is cleared would otherwise show through again from the rest of the set.
  const links = await linksOf(tx, ids, 'same');
  for (const other of others) {
    const held = cleared.filter((field) => other[field]);
    if (held.length > 0)
      await save(tx, personLinks, sameLink(person.id, other.id, [...hiddenDetails(links, other.id), ...held]));
  }
  return save(tx, people, changes);
}

export async function writePerson(tx: Tx, typed: PersonDraft) {
  const draft = { ...typed };
  for (const field of LINES) draft[field] &&= tidyLine(draft[field]);
  const set = draft.id ? await mergedSet(tx, draft.id) : undefined;
  if (!(draft.name ?? set?.person.name)) throw new Refusal('errors.required', { field: 'name' });
  return set?.others.length ? editMerged(tx, set, draft) : save(tx, people, draft);
}

export const savePerson = (book: Book, draft: PersonDraft) => book.write((tx) => writePerson(tx, draft));
