import { and, eq, not, sql } from 'drizzle-orm';

import { SPECIES_ICONS } from '@/constants/farm';
import { checkNotFuture } from '@/rules/checks';
import { animalAge } from '@/rules/farm';
import { livestock, sales, type Draft, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { findRecord, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Line } from '@/types/line';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { saleFigure, saveSale, withSales, type Sale } from './sales';

export const withStatuses = async (reader: Reader, rows: Row<typeof livestock>[]) =>
  (await withSales(reader, 'livestockId', rows)).map((row) => ({
    ...row,
    status: row.soldOn ? ('sold' as const) : row.status,
  }));

export type Animal = Awaited<ReturnType<typeof withStatuses>>[number];

const sold = sql`exists (select 1 from ${sales} where ${live(sales)} and ${sales.livestockId} = ${livestock.id})`;

export const hasStatus = (status: Animal['status']) =>
  status === 'sold' ? sold : and(eq(livestock.status, status), not(sold));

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
  const where = hasStatus(status);
  const rows = await newestRows(reader, livestock, { date: livestock.createdAt, where, cursor });
  const page = pageOf(rows, ({ createdAt, id }) => ({ date: createdAt, createdAt, id }));
  return { ...page, items: (await withStatuses(reader, page.items)).map((row) => animalLine(reader, row)) };
}

export async function readAnimal(reader: Reader, id: string) {
  const row = await findRecord(reader, livestock, id);
  const animal = row && (await withStatuses(reader, [row]))[0]!;
  return animal && { animal, line: animalLine(reader, animal) };
}

type AnimalDraft = Omit<Draft<typeof livestock>, 'status'> & Pick<Animal, 'status'> & Partial<Sale>;

export const saveAnimal = (book: Book, draft: AnimalDraft) =>
  book.write(async (tx) => {
    const { bornOn } = draft;
    if (bornOn) checkNotFuture('bornOn', bornOn, tx.today());
    const soldOn = draft.status === 'sold' ? (draft.soldOn ?? tx.today()) : null;
    if (bornOn && soldOn && soldOn < bornOn) throw new Refusal('farm.soldBeforeBirth', { field: 'soldOn' });
    const status = draft.status === 'dead' ? 'dead' : 'active';
    const id = await save(tx, livestock, { ...draft, status, inMilk: draft.species !== 'hen' && draft.inMilk });
    await saveSale(tx, 'livestockId', id, { ...draft, soldOn });
    return id;
  });
