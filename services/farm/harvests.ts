import { and, count, eq, gt, gte, ne } from 'drizzle-orm';

import { checkNotFuture, checkPositive } from '@/rules/checks';
import { addDays } from '@/rules/dates';
import { quantityPhrase, stockOf, unitKey } from '@/rules/farm';
import { derivedId } from '@/rules/ids';
import { totalsByCurrency } from '@/rules/money';
import { crops, harvests, sales, type Draft, type Row } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { newestRows } from '@/services/db/newestRows';
import { compareNewestFirst, dateCursor, pageOf } from '@/services/db/paging';
import { save, update } from '@/services/db/records';
import { findRecord, live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Dealing, ReviewItem } from '@/types/feeds';
import type { Decimal } from '@/types/money';
import type { DateCursor } from '@/types/paging';
import type { Phrase } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

import { lotsByHarvest, saleFigure, saleId, saleLines, writeSale, type Sale } from './sales';

type Harvest = Row<typeof harvests>;

export async function withStock(reader: Reader, rows: readonly Harvest[]) {
  const lotsOf = await lotsByHarvest(reader, idsOf(rows));
  return rows.map((row) => {
    const lots: Sale[] = lotsOf.get(row.id) ?? [];
    return { ...row, lots: lots.sort(compareNewestFirst), ...stockOf(row.quantity, lots) };
  });
}

export async function harvestLines(reader: Reader, rows: Harvest[]): Promise<Dealing[]> {
  const cropOf = await recordsById(
    reader,
    crops,
    rows.map((row) => row.cropId),
  );
  return (await withStock(reader, rows)).map(({ lots, inStore, ...row }) => {
    const [takings, ...foreign] = totalsByCurrency(lots.flatMap((lot) => saleFigure(lot).money ?? []));
    const left: Phrase = { key: 'farm.inStoreOf', values: { quantity: quantityPhrase({ ...row, quantity: inStore }) } };
    const stock: Phrase | null = lots.length === 0 ? { key: 'farm.unsold' } : inStore === '0' ? null : left;
    return {
      ...dateCursor(row),
      money: takings,
      sign: takings && '+',
      icon: 'mdi:barley',
      tone: 'good',
      title: quantityPhrase(row),
      detail: [cropOf.get(row.cropId)?.crop, stock, foreign],
      link: { screen: 'Harvest', params: { id: row.id } },
    };
  });
}

export async function listHarvests(reader: Reader, { cropId }: { cropId?: string }, cursor: DateCursor | null) {
  const where = cropId ? eq(harvests.cropId, cropId) : undefined;
  const rows = await newestRows(reader, harvests, { date: harvests.date, where, cursor });
  return pageOf(await harvestLines(reader, rows), dateCursor);
}

export async function readHarvest(reader: Reader, id: string) {
  const row = await findRecord(reader, harvests, id);
  if (!row) return null;
  const harvest = (await withStock(reader, [row]))[0]!;
  const crop = (await recordsById(reader, crops, [row.cropId])).get(row.cropId);
  return { ...harvest, crop: crop?.crop ?? '', lots: await saleLines(reader, harvest.lots, 'harvest') };
}

const otherHarvests = ({ db }: Reader, { id, cropId }: Pick<Harvest, 'id' | 'cropId'>) =>
  db
    .select({ last: harvests.last })
    .from(harvests)
    .where(and(live(harvests), eq(harvests.cropId, cropId), ne(harvests.id, id)));

async function endCrop(tx: Tx, cropId: string) {
  if (await findRecord(tx, crops, cropId)) await update(tx, crops, cropId, { status: 'harvested' });
}

/** A crop grows again without the harvest that ended it, or without any. Gives whether it does. */
async function reopenCrop(tx: Tx, without: Harvest) {
  const others = await otherHarvests(tx, without);
  const endedIt = without.last ? !others.some(({ last }) => last) : others.length === 0;
  if (!endedIt || (await findRecord(tx, crops, without.cropId))?.status !== 'harvested') return false;
  await update(tx, crops, without.cropId, { status: 'growing' });
  return true;
}

export async function reopenCropOnDelete(tx: Tx, harvest: Harvest, action: 'delete' | 'bringBack') {
  if (action === 'delete' && (await reopenCrop(tx, harvest))) await update(tx, harvests, harvest.id, { last: true });
}

/** A last harvest ends its crop when it comes back, or lives on in its twin. */
export async function endCropIfReaped(tx: Tx, { cropId, last }: Harvest) {
  if (last && (await otherHarvests(tx, { id: '', cropId })).some((harvest) => harvest.last)) await endCrop(tx, cropId);
}

/** With a `saleAmount`, all of it is sold on the spot. */
export type HarvestDraft = Draft<typeof harvests> &
  Partial<Pick<Sale, 'currency' | 'buyerId' | 'payLater' | 'accountId'>> & {
    saleAmount?: Decimal | null;
    soldOn?: Day;
  };

export const saveHarvest = (book: Book, draft: HarvestDraft) =>
  book.write(async (tx) => {
    const { cropId, date, quantity, unit, saleAmount, soldOn = date, currency = '' } = draft;
    checkNotFuture('date', date, tx.today());
    checkPositive('quantity', quantity);
    if (!unit) throw new Refusal('errors.required', { field: 'unit' });
    const crop = (await recordsById(tx, crops, [cropId])).get(cropId);
    if (crop && date < crop.sownOn)
      throw new Refusal('farm.harvestBeforeSowing', { field: 'date', values: { date: { day: crop.sownOn } } });

    const old = draft.id ? await findRecord(tx, harvests, draft.id) : null;
    const last = draft.last ?? !!old?.last;
    if (old && (old.cropId !== cropId || (old.last && !last))) await reopenCrop(tx, old);
    if (last && (old?.cropId !== cropId || !old.last)) await endCrop(tx, cropId);
    const id = await save(tx, harvests, { ...draft, unit: unitKey(unit) });
    if (saleAmount) {
      const { buyerId, payLater, accountId } = draft;
      const terms = { date: soldOn, amount: saleAmount, currency, buyerId, payLater, accountId };
      await writeSale(tx, { ...terms, id: saleId(id), harvestId: id });
    }
    if (old) await checkLots(tx, { ...old, date, quantity, unit });
    return id;
  });

async function checkLots(tx: Tx, harvest: Harvest) {
  const { lots, oversold, measured, unit, date } = (await withStock(tx, [harvest]))[0]!;
  if (oversold) {
    const values = { quantity: quantityPhrase({ quantity: measured, unit }) };
    throw new Refusal('farm.lessThanSold', { field: 'quantity', values });
  }
  const first = lots.at(-1);
  if (first && first.date < date)
    throw new Refusal('farm.afterSale', { field: 'date', values: { date: { day: first.date } } });
}

/** The past year's harvests of which two phones together sold more than there was. */
export async function harvestReviewItems(reader: Reader): Promise<ReviewItem[]> {
  const lotCount = reader.db
    .select({ lots: count() })
    .from(sales)
    .where(and(live(sales), eq(sales.harvestId, harvests.id)));
  const inLots = await reader.db
    .select()
    .from(harvests)
    .where(and(live(harvests), gte(harvests.date, addDays(reader.today(), -365)), gt(lotCount, 1)));
  const items: ReviewItem[] = [];
  for (const { lots, oversold, ...harvest } of await withStock(reader, inLots))
    if (oversold || lots.some(({ quantity }) => quantity === null))
      items.push({
        id: derivedId('doubt', 'oversold', ...idsOf(lots).sort()),
        question: { key: 'farm.review_oversold', values: { quantity: quantityPhrase(harvest) } },
        records: await saleLines(reader, lots),
      });
  return items;
}
