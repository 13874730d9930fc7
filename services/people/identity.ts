import { people, type Row } from '@/schema';
import { recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

/** Enough of a person to tell them from a namesake. `id` is the root of their merged set. */
export interface PersonCard extends Pick<Row<typeof people>, 'id' | 'name' | 'village' | 'kinName' | 'relation'> {
  /** With the initial: க. முருகேசன் */
  fullName: string;
}

export const personCard = ({ id, name, initial, village, kinName, relation }: Row<typeof people>): PersonCard => ({
  id,
  name,
  village,
  kinName,
  relation,
  fullName: initial ? `${initial}. ${name}` : name,
});

/** The card to show for each id that a record points at, whether that person is live, deleted or merged. */
export async function peopleById(
  reader: Reader,
  ids: readonly (string | null | undefined)[],
): Promise<Map<string, PersonCard>> {
  const rows = await recordsById(reader, people, ids);
  return new Map([...rows].map(([id, row]) => [id, personCard(row)]));
}

/** Every id under which this person's dealings may be recorded. */
export const samePeople = async (_reader: Reader, id: string): Promise<string[]> => [id];
