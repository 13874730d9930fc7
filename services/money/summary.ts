import { and, between, sql } from 'drizzle-orm';

import { rangeOf } from '@/rules/dates';
import { compare, subtract, sum } from '@/rules/decimal';
import { categories, transactions, type MoneyKind } from '@/schema';
import { live, recordsById, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Period } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { groupBy } from '@/utils/collections';

import { categoryLook, type CategoryCard } from './categories';
import { matching, type TransactionFilter } from './transactions';

export interface Totals {
  currency: string;
  income: Decimal;
  expense: Decimal;
  net: Decimal;
}

export interface CurrencySummary extends Totals {
  /** Largest first. */
  categories: (CategoryCard & { amount: Decimal })[];
}

export function totalsOf(currency: string, parts: readonly { kind: MoneyKind; amount: Decimal }[]): Totals {
  const of = (kind: MoneyKind) => sum(parts.filter((part) => part.kind === kind).map((part) => part.amount));
  const [income, expense] = [of('income'), of('expense')];
  return { currency, income, expense, net: subtract(income, expense) };
}

async function monthlySums(reader: Reader, filter: TransactionFilter) {
  const { month, currency, kind, categoryId, date, amountMilli } = transactions;
  const { from, to } = rangeOf(filter.period);
  const period = between(date, from, to);
  const sums = reader.db
    .select({ month, currency, kind, categoryId, milli: sql`sum(${amountMilli})`.as('milli') })
    .from(transactions)
    .where(and(live(transactions), period, await matching(reader, filter)))
    .groupBy(month, currency, kind, categoryId)
    .as('sums');
  return { sums };
}

export async function categoryTotals(reader: Reader, filter: TransactionFilter): Promise<CurrencySummary[]> {
  const { sums } = await monthlySums(reader, filter);
  const rows = await reader.db
    .select({ currency: sums.currency, kind: sums.kind, id: sums.categoryId, amount: total(sums.milli) })
    .from(sums)
    .groupBy(sums.currency, sums.kind, sums.categoryId);
  const categoryOf = await recordsById(
    reader,
    categories,
    rows.map((row) => row.id),
  );
  return [...groupBy(rows, (row) => row.currency)].map(([currency, parts]) => ({
    ...totalsOf(currency, parts),
    categories: parts
      .map(({ id, kind, amount }) => ({ id, kind, amount, ...categoryLook(categoryOf.get(id)) }))
      .sort((a, b) => compare(b.amount, a.amount)),
  }));
}

/** The totals of each month of a year, or of each year of all time, oldest first. */
export async function totalsOverTime(reader: Reader, period: Period): Promise<(Totals & { period: Period })[]> {
  const { sums } = await monthlySums(reader, { period });
  const step = period ? sql<string>`${sums.month}` : sql<string>`substr(${sums.month}, 1, 4)`;
  const rows = await reader.db
    .select({ step, currency: sums.currency, kind: sums.kind, amount: total(sums.milli) })
    .from(sums)
    .groupBy(step, sums.currency, sums.kind)
    .orderBy(step);
  return [...groupBy(rows, (row) => row.step + row.currency).values()].map((parts) => ({
    period: parts[0].step,
    ...totalsOf(parts[0].currency, parts),
  }));
}
