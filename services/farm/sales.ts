import { and } from 'drizzle-orm';

import { SPECIES_ICONS } from '@/constants/farm';
import { checkAmount, checkNotFuture, checkPositive } from '@/rules/checks';
import { compare } from '@/rules/decimal';
import { quantityPhrase, stockOf } from '@/rules/farm';
import { derivedId } from '@/rules/ids';
import { crops, harvests, livestock, sales, type Draft, type Row } from '@/schema';
import { dateCursor } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { among, findRecord, live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import { sourcedTransactions } from '@/services/money/sourced';
import { peopleById } from '@/services/people/identity';
import type { Dealing } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { Decimal } from '@/types/money';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

export type Sale = Row<typeof sales>;
type SaleDraft = Draft<typeof sales>;

/** An animal, or a harvest that goes whole, is sold once, so two phones make one row. */
export const saleId = (ownerId: string) => derivedId('sale', ownerId);

/** It has no sign while no money has come in. */
export const saleFigure = ({ amount, currency, payLater }: Sale): Pick<Line, 'money' | 'sign'> =>
  amount ? { money: { amount, currency }, sign: payLater ? undefined : '+' } : {};

export async function lotsByHarvest({ db }: Reader, harvestIds: readonly string[]) {
  const theirs = and(live(sales), among(sales.harvestId, harvestIds));
  return groupBy(harvestIds.length > 0 ? await db.select().from(sales).where(theirs) : [], (lot) => lot.harvestId);
}

/** A line leaves out the buyer or the crop whose page it is on. */
export async function saleLines(reader: Reader, rows: readonly Sale[], page?: 'buyer' | 'harvest'): Promise<Dealing[]> {
  const ids = (column: 'harvestId' | 'livestockId' | 'buyerId') => rows.map((row) => row[column]);
  const animalOf = await recordsById(reader, livestock, ids('livestockId'));
  const harvestOf = await recordsById(reader, harvests, ids('harvestId'));
  const cropIds = [...harvestOf.values()].map(({ cropId }) => cropId);
  const cropOf = await recordsById(reader, crops, page === 'harvest' ? [] : cropIds);
  const lotsOf = await lotsByHarvest(reader, [...harvestOf.keys()]);
  const buyerOf = await peopleById(reader, page === 'buyer' ? [] : ids('buyerId'));

  return rows.map((sale) => {
    const [animal, harvest] = [animalOf.get(sale.livestockId ?? ''), harvestOf.get(sale.harvestId ?? '')];
    const quantity = harvest && (sale.quantity ?? stockOf(harvest.quantity, lotsOf.get(harvest.id) ?? []).rest);
    return {
      ...dateCursor(sale),
      ...saleFigure(sale),
      icon: animal ? SPECIES_ICONS[animal.species] : 'mdi:sack',
      tone: 'good',
      title: [
        harvest && !sale.amount ? { key: 'farm.kept' } : page === 'harvest' ? null : { key: 'farm.sold' },
        quantity ? quantityPhrase({ quantity, unit: harvest.unit }) : animal?.tag,
      ],
      detail: [
        cropOf.get(harvest?.cropId ?? '')?.crop,
        buyerOf.get(sale.buyerId ?? '')?.fullName,
        sale.payLater ? { key: 'common.payLater' } : null,
      ],
      link: { screen: 'SaleForm', params: { id: sale.id } },
    };
  });
}

/** What a sale is of, by its own id or, for a new one, by its harvest's or its animal's. */
export async function goodsOnSale(reader: Reader, of: Pick<SaleDraft, 'id' | 'harvestId' | 'livestockId'>) {
  const sale = (await recordsById(reader, sales, [of.id])).get(of.id ?? '');
  const { harvestId, livestockId } = of.harvestId || of.livestockId ? of : (sale ?? of);
  if (!harvestId) {
    const animal = await findRecord(reader, livestock, livestockId ?? '');
    return animal && { name: animal.tag, animal, harvest: null };
  }
  const harvest = await findRecord(reader, harvests, harvestId);
  if (!harvest) return null;
  const others = ((await lotsByHarvest(reader, [harvestId])).get(harvestId) ?? []).filter(({ id }) => id !== of.id);
  const crop = (await recordsById(reader, crops, [harvest.cropId])).get(harvest.cropId);
  const { rest, inStore } = stockOf(harvest.quantity, others);
  return { name: crop?.crop ?? '', animal: null, harvest: { ...harvest, available: sale ? rest : inStore } };
}

export type Goods = NonNullable<Awaited<ReturnType<typeof goodsOnSale>>>;

type Stock = NonNullable<Goods['harvest']>;

function checkInStore({ available, unit }: Stock, quantity: Decimal) {
  if (available !== '0' && compare(quantity, available) <= 0) return;
  const values = { quantity: quantityPhrase({ quantity: available, unit }) };
  throw new Refusal('farm.moreThanInStore', { field: 'quantity', values });
}

function lotOf(harvest: Stock, { id, date, quantity }: SaleDraft) {
  const { available } = harvest;
  if (date < harvest.date) throw new Refusal('farm.soldBeforeHarvest', { field: 'soldOn' });
  if (quantity) checkPositive('quantity', quantity);
  checkInStore(harvest, quantity ?? available);
  const whole = compare(quantity ?? available, harvest.quantity) === 0;
  // A whole harvest stays sold when its quantity is corrected.
  return whole ? { id: id ?? saleId(harvest.id), quantity: null } : { quantity: quantity ?? available };
}

/** Refusals name the fields that the forms of a sale and of a harvest share. */
export async function writeSale(tx: Tx, sale: SaleDraft) {
  const goods = await goodsOnSale(tx, sale);
  if (!goods) throw new Refusal('errors.gone');
  checkNotFuture('soldOn', sale.date, tx.today());
  const amount = sale.amount && sale.amount !== '0' ? sale.amount : null;
  if (amount) checkAmount('saleAmount', amount, sale.currency);
  if (sale.date < (goods.animal?.bornOn ?? '')) throw new Refusal('farm.beforeBirth', { field: 'soldOn' });
  const payLater = !!(sale.payLater && sale.buyerId && amount);
  return save(tx, sales, {
    ...sale,
    ...(goods.harvest ? lotOf(goods.harvest, sale) : { id: saleId(goods.animal.id) }),
    amount,
    payLater,
    // It keeps the account that it had, in case Pay later is taken off again.
    accountId: payLater ? undefined : sale.accountId,
  });
}

export const saveSale = (book: Book, sale: SaleDraft) => book.write((tx) => writeSale(tx, sale));

/** A deleted lot comes back only while the store still has it. */
export async function refuseIfSoldSince(tx: Tx, { harvestId, ...lot }: Sale) {
  const harvest = harvestId && (await goodsOnSale(tx, { harvestId }))?.harvest;
  if (harvest) checkInStore(harvest, lot.quantity ?? harvest.quantity);
}

export const saleFollowers = sourcedTransactions(sales, { harvest: harvests, livestock }, (sale, parents) => ({
  kind: 'income',
  categoryId: builtInCategoryId(sale.harvestId ? 'cropSale' : 'animalSale'),
  date: sale.date,
  amount: sale.amount ?? '0',
  currency: sale.currency,
  personId: sale.buyerId,
  payLater: sale.payLater,
  accountId: sale.accountId,
  cropId: parents.harvest?.cropId,
  note: parents.livestock?.tag,
}));
