// The two answers for a period: what was earned and spent, and what came in and went out.
import { and, inArray } from 'drizzle-orm';

import { periodsWithin } from '@/rules/periods';
import { compare, subtract } from '@/rules/decimal';
import { categories, MONEY_KINDS, monthlySums, ON_CREDIT, type MoneyKind } from '@/schema';
import { among, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Period } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import { byId, groupBy } from '@/utils/collections';

import { categoryLook } from './categories';
import type { TransactionFilter } from './filter';
import type { Sum } from './monthlySums';
import { sumOf, sumsOf } from './sums';

export interface Totals {
  currency: string;
  income: Decimal;
  expense: Decimal;
  net: Decimal;
}

/** One bar of a chart. */
export interface Share {
  id: string;
  kind: MoneyKind;
  title: Phrase;
  amount: Decimal;
}

export interface CurrencySummary extends Totals {
  /** Largest first. */
  categories: Share[];
}

const isTransaction = (kind: Sum['kind']) => kind === 'income' || kind === 'expense';
const isCash = ({ kind, account }: Sum) => kind !== 'transfer' && account !== ON_CREDIT;
const signed = (sums: readonly Sum[], sign: Sum['sign']) => sumOf(sums.filter((part) => part.sign === sign));

export const byCurrency = (sums: readonly Sum[]) => [...groupBy(sums, ({ currency }) => currency)];

export function totalsOf(currency: string, sums: readonly Pick<Sum, 'kind' | 'amount'>[]): Totals {
  const of = (kind: MoneyKind) => sumOf(sums.filter((part) => part.kind === kind));
  const [income, expense] = [of('income'), of('expense')];
  return { currency, income, expense, net: subtract(income, expense) };
}

export function cashOf(currency: string, sums: readonly Sum[]) {
  const moved = sums.filter(isCash);
  const [cameIn, wentOut] = [signed(moved, '+'), signed(moved, '-')];
  return { currency, cameIn, wentOut, left: subtract(cameIn, wentOut) };
}

/** Reads the categories' names, and gives the shares of any sums. Categories that were deleted for ever make one. */
export async function readShares({ db }: Reader) {
  const { id, name, nameEn, icon } = categories;
  const rows = await db.select({ id, name, nameEn, icon }).from(categories);
  const named = byId(rows.filter((row) => row.name || row.nameEn));
  return (sums: readonly Sum[]) =>
    [...groupBy(sums, ({ sign, categoryId }) => sign + named.get(categoryId)?.id).values()]
      .map((parts): Share => {
        const [{ sign, categoryId }] = parts;
        return {
          id: categoryId,
          kind: sign === '+' ? 'income' : 'expense',
          title: categoryLook(named.get(categoryId)).title,
          amount: sumOf(parts),
        };
      })
      .sort((a, b) => compare(b.amount, a.amount));
}

export const earnedAndSpent = (sums: readonly Sum[]) => sums.filter(({ kind }) => isTransaction(kind));

/** Income and expense. What is to be paid later counts on its date. */
export async function categoryTotals(reader: Reader, filter: TransactionFilter): Promise<CurrencySummary[]> {
  const sharesOf = await readShares(reader);
  return byCurrency(earnedAndSpent(await sumsOf(reader, filter))).map(([currency, sums]) => ({
    ...totalsOf(currency, sums),
    categories: sharesOf(sums),
  }));
}

/** Came in, went out and left, with what the list shows but they leave out. */
export async function cashTotals(reader: Reader, filter: TransactionFilter) {
  return byCurrency(await sumsOf(reader, filter)).map(([currency, sums]) => {
    const transfers = sums.filter(({ kind }) => kind === 'transfer');
    const onCredit = sums.filter(({ account }) => account === ON_CREDIT);
    return {
      ...cashOf(currency, sums),
      onCredit: totalsOf(currency, onCredit),
      /** Zero, except in one account. */
      transferred: subtract(signed(transfers, '+'), signed(transfers, '-')),
    };
  });
}

export type CashTotals = Awaited<ReturnType<typeof cashTotals>>[number];

/** The totals of each month of a year, or of each year of all time, oldest first. */
export async function totalsOverTime({ db }: Reader, whole: Period): Promise<(Totals & { period: Period })[]> {
  const { period, currency, kind, amountMilli } = monthlySums;
  const rows = await db
    .select({ period, currency, kind, amount: total(amountMilli) })
    .from(monthlySums)
    .where(and(among(period, periodsWithin(whole)), inArray(kind, MONEY_KINDS)))
    .groupBy(period, currency, kind)
    .orderBy(period, currency, kind);
  return [...groupBy(rows, (row) => row.period + row.currency).values()].map((parts) => ({
    period: parts[0].period,
    ...totalsOf(parts[0].currency, parts),
  }));
}
