import { tidyLine } from '@/rules/text';
import { people, type Draft } from '@/schema';
import { save, update } from '@/services/db/records';
import type { Book, Reader, Tx } from '@/services/db/types';
import { Refusal } from '@/utils/refusal';

import { DETAILS, mergedSet, peopleById, personCard } from './identity';

export type PersonDraft = Draft<typeof people>;

const LINES = ['name', 'initial', 'village', 'kinName', 'relation', 'phone'] as const;

export const readPersonCard = async (reader: Reader, id: string) => (await peopleById(reader, [id])).get(id) ?? null;

/** A person, deleted or not, with the records that were merged into them. */
export async function readPerson(reader: Reader, id: string) {
  const set = await mergedSet(reader, id);
  if (!set) return null;
  const merged = set.others.filter((row) => !row.deletedAt).map((row) => ({ ...row, ...personCard(row) }));
  return { ...set.person, ...personCard(set.person), merged };
}

export type PersonDetails = NonNullable<Awaited<ReturnType<typeof readPerson>>>;

/** The set of a person who is not deleted. */
export async function liveSet(reader: Reader, id: string) {
  const set = await mergedSet(reader, id);
  if (!set || set.person.deletedAt) throw new Refusal('errors.gone');
  return set;
}

export async function writePerson(tx: Tx, typed: PersonDraft) {
  const draft = { ...typed };
  for (const field of LINES) draft[field] &&= tidyLine(draft[field]);
  const set = draft.id ? await mergedSet(tx, draft.id) : undefined;
  if (!(draft.name ?? set?.person.name)) throw new Refusal('errors.required', { field: 'name' });
  if (!set) return save(tx, people, draft);

  // A detail that is cleared would otherwise show through again from the rest of the set.
  const cleared = DETAILS.flat().filter((field) => set.person[field] && draft[field] !== undefined && !draft[field]);
  const blanks = Object.fromEntries(cleared.map((field) => [field, draft[field]]));
  for (const other of set.others) if (!other.deletedAt) await update(tx, people, other.id, blanks);
  return save(tx, people, { ...draft, id: set.person.id });
}

export const savePerson = (book: Book, draft: PersonDraft) => book.write((tx) => writePerson(tx, draft));
