import { eq } from 'drizzle-orm';

import { SPECIES_ICONS } from '@/constants/farm';
import { checkNotFuture } from '@/rules/checks';
import { animalAge } from '@/rules/farm';
import { livestock, type Draft, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { findRecord } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Line } from '@/types/line';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { saleDate, saleFigure, UNSOLD } from './sales';

export type Animal = Row<typeof livestock>;

export function animalLine(reader: Reader, animal: Animal): Line {
  const { id, tag, species, bornOn, status, inMilk, soldOn } = animal;
  const here = status === 'active';
  return {
    id,
    icon: SPECIES_ICONS[species],
    tone: status === 'dead' ? 'plain' : 'good',
    title: tag,
    detail: [
      { key: `farm.${species}` },
      here && bornOn ? animalAge(bornOn, reader.today()) : null,
      here ? (inMilk ? { key: 'farm.inMilk' } : null) : { key: `farm.${status}` },
    ],
    date: soldOn ?? undefined,
    ...saleFigure(animal),
    link: { screen: 'Animal', params: { id } },
  };
}

/** The latest added first. */
export async function listAnimals(reader: Reader, status: Animal['status'], cursor: DateCursor | null) {
  const where = eq(livestock.status, status);
  const rows = await newestRows(reader, livestock, { date: livestock.createdAt, where, cursor });
  const page = pageOf(rows, ({ createdAt, id }) => ({ date: createdAt, createdAt, id }));
  return { ...page, items: page.items.map((row) => animalLine(reader, row)) };
}

export async function readAnimal(reader: Reader, id: string) {
  const animal = await findRecord(reader, livestock, id);
  return animal && { animal, line: animalLine(reader, animal) };
}

export const saveAnimal = (book: Book, draft: Draft<typeof livestock>) =>
  book.write(async (tx) => {
    const { bornOn, status } = draft;
    if (bornOn) checkNotFuture('bornOn', bornOn, tx.today());
    const sale = status === 'sold' ? { soldOn: saleDate(tx, draft, tx.today()) } : UNSOLD;
    if (bornOn && sale.soldOn && sale.soldOn < bornOn) throw new Refusal('farm.soldBeforeBirth', { field: 'soldOn' });
    return save(tx, livestock, { ...draft, ...sale, inMilk: draft.species !== 'hen' && draft.inMilk });
  });
