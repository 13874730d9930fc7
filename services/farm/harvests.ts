import { eq } from 'drizzle-orm';

import { checkNotFuture, checkPositive } from '@/rules/checks';
import { quantityPhrase, unitKey } from '@/rules/farm';
import { crops, harvests, sales, type Draft, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor, pageOf } from '@/services/db/paging';
import { save, update } from '@/services/db/records';
import { findRecord, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Dealing } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { asSale, saleFigure, saleId, saveSale, withSales, type Sale } from './sales';

export async function harvestLines(reader: Reader, rows: Row<typeof harvests>[]): Promise<Dealing[]> {
  const cropOf = await recordsById(
    reader,
    crops,
    rows.map((row) => row.cropId),
  );
  return (await withSales(reader, 'harvestId', rows)).map((row) => ({
    ...dateCursor(row),
    ...saleFigure(row),
    icon: 'mdi:barley',
    tone: 'good',
    title: quantityPhrase(row),
    detail: [cropOf.get(row.cropId)?.crop, row.saleAmount ? null : { key: 'farm.unsold' }],
    link: { screen: 'HarvestForm', params: { id: row.id } },
  }));
}

export async function listHarvests(reader: Reader, { cropId }: { cropId?: string }, cursor: DateCursor | null) {
  const where = cropId ? eq(harvests.cropId, cropId) : undefined;
  const rows = await newestRows(reader, harvests, { date: harvests.date, where, cursor });
  return pageOf(await harvestLines(reader, rows), dateCursor);
}

export const readSale = async (reader: Reader, ownerId: string) =>
  asSale((await findRecord(reader, sales, saleId(ownerId))) ?? undefined);

export type HarvestDraft = Draft<typeof harvests> &
  Partial<Sale> & {
    /** Nothing is left to pick, so the crop stops growing. */
    last?: boolean;
  };

export const saveHarvest = (book: Book, { last, ...draft }: HarvestDraft) =>
  book.write(async (tx) => {
    const { cropId, date, quantity, unit } = draft;
    checkNotFuture('date', date, tx.today());
    checkPositive('quantity', quantity);
    if (!unit) throw new Refusal('errors.required', { field: 'unit' });
    const crop = (await recordsById(tx, crops, [cropId])).get(cropId);
    if (crop && date < crop.sownOn)
      throw new Refusal('farm.harvestBeforeSowing', { field: 'date', values: { date: { day: crop.sownOn } } });
    const soldOn = draft.saleAmount ? (draft.soldOn ?? date) : null;
    if (soldOn && soldOn < date) throw new Refusal('farm.soldBeforeHarvest', { field: 'soldOn' });

    if (last && crop && !crop.deletedAt) await update(tx, crops, cropId, { status: 'harvested' });
    const id = await save(tx, harvests, { ...draft, unit: unitKey(unit) });
    await saveSale(tx, 'harvestId', id, { ...draft, soldOn });
    return id;
  });
