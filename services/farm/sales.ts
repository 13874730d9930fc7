// What a harvest and an animal share: each can be sold once, and the sale is its one income.
import { checkAmount, checkNotFuture } from '@/rules/checks';
import type { harvests, Row } from '@/schema';
import type { Reader } from '@/services/db/types';
import type { SourcedEntry } from '@/services/money/sourced';
import type { Day } from '@/types/calendar';
import type { Line } from '@/types/line';

export type Sale = Pick<Row<typeof harvests>, 'saleAmount' | 'currency' | 'soldOn' | 'buyerId'>;

export const UNSOLD = { saleAmount: null, soldOn: null, buyerId: null };

/** The date of a sale, once it is checked. */
export function saleDate(reader: Reader, sale: Partial<Sale> & { currency: string }, otherwise: Day) {
  if (sale.saleAmount) checkAmount('saleAmount', sale.saleAmount, sale.currency);
  if (sale.soldOn) checkNotFuture('soldOn', sale.soldOn, reader.today());
  return sale.soldOn ?? otherwise;
}

export const saleIncome = (
  { saleAmount, currency, soldOn, buyerId }: Sale,
  entry: Pick<SourcedEntry, 'categoryId' | 'cropId' | 'note'>,
): SourcedEntry | null =>
  saleAmount && soldOn
    ? { kind: 'income', date: soldOn, amount: saleAmount, currency, personId: buyerId, ...entry }
    : null;

export const saleFigure = ({ saleAmount, currency }: Sale): Pick<Line, 'money' | 'sign'> =>
  saleAmount ? { money: { amount: saleAmount, currency }, sign: '+' } : {};
