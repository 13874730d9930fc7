import { and, eq, sql } from 'drizzle-orm';

import { people, personRoots } from '@/schema';
import type { Reader } from '@/services/db/types';
import { distinctSets } from '@/services/people/identity';
import { idsMatching, searchPeople } from '@/services/people/search';

import { holds } from './terms';

/** Those whom the name search finds, best first; then those with the text inside a word or in another detail. */
export async function findPersons(reader: Reader, text: string, limit: number, offset: number) {
  const end = offset + limit;
  const found: { id: string }[] = await searchPeople(reader, text, end);
  if (found.length < end) {
    const others = await reader.db
      .selectDistinct({ id: personRoots.rootId })
      .from(people)
      .crossJoin(personRoots)
      .where(and(holds(people, text), eq(personRoots.id, people.id), sql`${people.id} not in ${idsMatching(text)}`))
      .orderBy(personRoots.sortName, personRoots.rootId)
      .limit(end - found.length);
    found.push(...others);
  }
  const sets = await distinctSets(
    reader,
    found.slice(offset).map(({ id }) => id),
  );
  return sets.map(({ person }, index) => ({ key: offset + index + 1, row: person }));
}
