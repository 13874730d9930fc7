import { and, inArray } from 'drizzle-orm';

import { livingRasi, starsOfRasi } from '@/rules/almanac';
import { people } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { distinctSets, personCard } from '@/services/people/identity';
import { compareText } from '@/utils/collections';

/** The living people who were born under these rasis, by name. */
export async function peopleOfRasis(reader: Reader, rasis: number[]) {
  const whose = (sign: 'birthRasi' | 'birthStar', numbers: number[]) =>
    reader.db
      .select({ id: people.id })
      .from(people)
      .where(and(live(people), inArray(people[sign], numbers)));
  const rows = await whose('birthRasi', rasis).unionAll(whose('birthStar', rasis.flatMap(starsOfRasi)));
  return (await distinctSets(reader, idsOf(rows)))
    .flatMap(({ person }) => {
      const rasi = livingRasi(person);
      return rasi && rasis.includes(rasi) ? { ...personCard(person), rasi } : [];
    })
    .sort((a, b) => compareText(a.name, b.name));
}
