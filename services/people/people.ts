import { and } from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import { people, type Draft } from '@/schema';
import { save } from '@/services/db/records';
import { contains, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';

import { peopleById, personCard } from './identity';

export const findPeople = async ({ db }: Reader, text: string) =>
  (
    await db
      .select()
      .from(people)
      .where(and(live(people), contains(people.name, text)))
      .orderBy(people.name)
      .limit(PAGE_SIZE)
  ).map(personCard);

export const readPersonCard = async (reader: Reader, id: string) => (await peopleById(reader, [id])).get(id) ?? null;

export const savePerson = (book: Book, draft: Draft<typeof people>) => book.write((tx) => save(tx, people, draft));
