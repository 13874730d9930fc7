import { and } from 'drizzle-orm';

import { checkAmount, checkNotFuture } from '@/rules/checks';
import { derivedId } from '@/rules/ids';
import { harvests, livestock, sales, type Row } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { remove, save } from '@/services/db/records';
import { among, live } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import { sourcedTransactions } from '@/services/money/sourced';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { Decimal } from '@/types/money';

/** A sale as the form of its harvest or animal holds it. */
export interface Sale {
  saleAmount: Decimal | null;
  currency: string;
  soldOn: Day | null;
  buyerId: string | null;
}

type Owner = 'harvestId' | 'livestockId';

export const saleId = (ownerId: string) => derivedId('sale', ownerId);

export const asSale = (row?: Row<typeof sales>): Sale => ({
  saleAmount: row?.amount ?? null,
  currency: row?.currency ?? '',
  soldOn: row?.date ?? null,
  buyerId: row?.buyerId ?? null,
});

export async function withSales<Sold extends { id: string }>({ db }: Reader, owner: Owner, rows: Sold[]) {
  const found = await db
    .select()
    .from(sales)
    .where(and(live(sales), among(sales[owner], idsOf(rows))));
  const saleOf = new Map(found.map((sale) => [sale[owner], sale]));
  return rows.map((row) => ({ ...row, ...asSale(saleOf.get(row.id)) }));
}

/** Without a date, it removes the sale. */
export async function saveSale(
  tx: Tx,
  owner: Owner,
  ownerId: string,
  { saleAmount, currency = '', soldOn, buyerId }: Partial<Sale>,
) {
  const id = saleId(ownerId);
  if (!soldOn) return remove(tx, sales, [id]);
  if (saleAmount) checkAmount('saleAmount', saleAmount, currency);
  checkNotFuture('soldOn', soldOn, tx.today());
  await save(tx, sales, { id, [owner]: ownerId, date: soldOn, amount: saleAmount, currency, buyerId });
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

export const saleFigure = ({ saleAmount, currency }: Sale): Pick<Line, 'money' | 'sign'> =>
  saleAmount ? { money: { amount: saleAmount, currency }, sign: '+' } : {};
