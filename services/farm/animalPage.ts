import { and, eq, or } from 'drizzle-orm';

import { addDays } from '@/rules/dates';
import { livestock } from '@/schema';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { AgendaItem } from '@/types/feeds';
import { compareText } from '@/utils/collections';

import { dueLine, duesOfAnimal } from './animalDues';
import { animalLine, animalLines, readAnimal } from './animals';
import { lactationsOf } from './lactations';
import { saleLines } from './sales';

/** A due that is further off than this is listed without its button. */
const ANSWER_DAYS_AHEAD = 14;

/** All that an animal's page shows above her timeline. */
export async function animalPage(reader: Reader, id: string) {
  const animal = await readAnimal(reader, id);
  if (!animal) return null;
  const mother = and(live(livestock), eq(livestock.id, animal.motherId ?? ''));
  const young = and(live(livestock), eq(livestock.motherId, id));
  const family = await reader.db.select().from(livestock).where(or(mother, young));
  family.sort((a, b) => compareText(b.bornOn ?? '', a.bornOn ?? '') || compareText(a.tag, b.tag));
  const lines = await animalLines(reader, family);
  const soon = addDays(reader.today(), ANSWER_DAYS_AHEAD);
  return {
    animal,
    line: animalLine(reader, animal),
    sale: animal.sale && (await saleLines(reader, [animal.sale]))[0]!,
    mother: lines.find((line) => line.id === animal.motherId),
    young: lines.filter((line) => line.id !== animal.motherId),
    dues: (await duesOfAnimal(reader, animal)).map((due): AgendaItem => {
      const { answer, ...line } = dueLine(due);
      return due.date <= soon ? { ...line, answer } : line;
    }),
    lactations: await lactationsOf(reader, animal),
  };
}

export type AnimalPage = NonNullable<Awaited<ReturnType<typeof animalPage>>>;
