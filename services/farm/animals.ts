import { and, desc, eq, lte, not, sql } from 'drizzle-orm';

import { SPECIES_ICONS } from '@/constants/farm';
import { LAST_DAY } from '@/constants/limits';
import { checkNotFuture } from '@/rules/checks';
import { animalAge } from '@/rules/farm';
import { animalEvents, livestock, sales, type Draft, type Row } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { newestRows } from '@/services/db/newestRows';
import { pageOf } from '@/services/db/paging';
import { remove, save } from '@/services/db/records';
import { among, findRecord, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { DateCursor } from '@/types/paging';
import { byId } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { saleFigure, saleId } from './sales';

/**
 * Animals with what their other records say of them. `status` is read from the sale. `inMilk` is read from the latest
 * calving or drying off up to a date, and is the animal's own mark until she has one.
 */
export async function withStates({ db }: Reader, rows: readonly Row<typeof livestock>[], on: Day = LAST_DAY) {
  if (rows.length === 0) return [];
  const { livestockId, kind, date, createdAt } = animalEvents;
  const latest = db
    .select({ kind })
    .from(animalEvents)
    .where(
      and(live(animalEvents), eq(livestockId, livestock.id), lte(date, on), sql`+${kind} in ('calved', 'driedOff')`),
    )
    .orderBy(desc(date), desc(createdAt))
    .limit(1);
  const stateOf = byId(
    await db
      .select({ id: livestock.id, sale: sales, milkEvent: sql<'calved' | 'driedOff' | null>`${latest}` })
      .from(livestock)
      .leftJoin(sales, and(live(sales), eq(sales.livestockId, livestock.id)))
      .where(among(livestock.id, idsOf(rows))),
  );
  return rows.map((row) => {
    const { sale = null, milkEvent = null } = stateOf.get(row.id) ?? {};
    const inMilk = row.species !== 'hen' && (milkEvent ? milkEvent === 'calved' : row.inMilk);
    return { ...row, sale, milkEvent, inMilk, status: sale ? ('sold' as const) : row.status };
  });
}

export type Animal = Awaited<ReturnType<typeof withStates>>[number];

export const soldBy = (day: Day) =>
  sql`exists (select 1 from ${sales} where ${and(live(sales), eq(sales.livestockId, livestock.id), lte(sales.date, day))})`;

export const hasStatus = (status: Animal['status']) =>
  status === 'sold' ? soldBy(LAST_DAY) : and(eq(livestock.status, status), not(soldBy(LAST_DAY)));

export function animalLine(reader: Reader, animal: Animal): Line {
  const { id, tag, species, bornOn, status, inMilk, sale } = animal;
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
    date: sale?.date,
    ...(sale && saleFigure(sale)),
    link: { screen: 'Animal', params: { id } },
  };
}

export const animalLines = async (reader: Reader, rows: readonly Row<typeof livestock>[]) =>
  (await withStates(reader, rows)).map((animal) => animalLine(reader, animal));

/** The latest added first. */
export async function listAnimals(reader: Reader, status: Animal['status'], cursor: DateCursor | null) {
  const where = hasStatus(status);
  const rows = await newestRows(reader, livestock, { date: livestock.createdAt, where, cursor });
  const page = pageOf(rows, ({ createdAt, id }) => ({ date: createdAt, createdAt, id }));
  return { ...page, items: await animalLines(reader, page.items) };
}

export async function readAnimal(reader: Reader, id: string) {
  const row = await findRecord(reader, livestock, id);
  return row && (await withStates(reader, [row]))[0]!;
}

export type AnimalDraft = Draft<typeof livestock> & {
  /** It was not sold after all. */
  cancelSale?: boolean;
};

export const saveAnimal = (book: Book, { cancelSale, ...draft }: AnimalDraft) =>
  book.write(async (tx) => {
    const { bornOn } = draft;
    if (bornOn) checkNotFuture('bornOn', bornOn, tx.today());
    const id = await save(tx, livestock, { ...draft, inMilk: draft.species !== 'hen' && draft.inMilk });
    if (cancelSale) await remove(tx, sales, [saleId(id)]);
    const sale = await findRecord(tx, sales, saleId(id));
    if (bornOn && sale && sale.date < bornOn)
      throw new Refusal('farm.afterSale', { field: 'bornOn', values: { date: { day: sale.date } } });
    return id;
  });
