import { and, eq } from 'drizzle-orm';

import { checkAmount } from '@/rules/checks';
import { monthOf } from '@/rules/dates';
import { abs, signOf, subtract, sum } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { categories, spendingLimits, transactions, type Draft, type RecordRef, type Row } from '@/schema';
import { save } from '@/services/db/records';
import { live, ownersLive, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { categoryLook, type CategoryLook } from '@/services/money/categories';
import { categoryTotals } from '@/services/money/summary';
import type { Month } from '@/types/calendar';
import type { Line } from '@/types/line';
import type { Money } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

type Limit = Row<typeof spendingLimits>;

const ALL_SPENDING: CategoryLook = { title: { key: 'bills.allSpending' }, icon: 'wallet' };

const liveLimits = ({ db }: Reader) =>
  db
    .select()
    .from(spendingLimits)
    .where(and(live(spendingLimits), ownersLive(spendingLimits)))
    .orderBy(spendingLimits.createdAt, spendingLimits.id);

export async function limitLines(reader: Reader, rows: Limit[]): Promise<(Line & { money: Money })[]> {
  const categoryOf = await recordsById(
    reader,
    categories,
    rows.map((row) => row.categoryId),
  );
  return rows.map(({ id, categoryId, amount, currency }) => ({
    id,
    ...(categoryId ? categoryLook(categoryOf.get(categoryId)) : ALL_SPENDING),
    tone: 'info',
    detail: { key: 'bills.limit' },
    money: { amount, currency },
    link: { screen: 'SpendingLimitForm', params: { id } },
  }));
}

/** Each limit with the month's spending in its currency, the overall one first. `left` may be below zero. */
export async function limitsInMonth(reader: Reader, month: Month) {
  const limits = (await liveLimits(reader)).sort((a, b) => Number(!!a.categoryId) - Number(!!b.categoryId));
  if (limits.length === 0) return [];
  const lines = await limitLines(reader, limits);
  const totals = await categoryTotals(reader, { period: month });
  return limits.map(({ categoryId, amount, currency }, index) => {
    const counted = (totals.find((each) => each.currency === currency)?.categories ?? []).filter(
      ({ id, kind }) => kind === 'expense' && (!categoryId || id === categoryId),
    );
    const spent = sum(counted.map((category) => category.amount));
    return { ...lines[index]!, categoryId, spent, left: subtract(amount, spent) };
  });
}

export type LimitInMonth = Awaited<ReturnType<typeof limitsInMonth>>[number];

/** A word on each passed limit that this record's expense counts towards. The record may be the expense's source. */
export async function limitsPassedBy(reader: Reader, { table, id }: RecordRef): Promise<Phrase[]> {
  const own = eq(table === 'transactions' ? transactions.id : transactions.sourceId, id);
  const entries = await reader.db
    .select()
    .from(transactions)
    .where(and(live(transactions), own));
  const expense = entries.find(({ kind }) => kind === 'expense');
  if (!expense) return [];
  const { currency } = expense;
  return (await limitsInMonth(reader, monthOf(expense.date)))
    .filter(
      ({ categoryId, money }) => money.currency === currency && (!categoryId || categoryId === expense.categoryId),
    )
    .filter(({ left }) => signOf(left) < 0)
    .map(({ title, left }) => ({
      key: 'bills.passed',
      values: { name: title, amount: { amount: abs(left), currency } },
    }));
}

export const limitId = ({ categoryId, currency }: Pick<Limit, 'categoryId' | 'currency'>) =>
  derivedId('spendingLimit', categoryId ?? '', currency);

export const saveLimit = (book: Book, { id, categoryId = null, amount, currency }: Draft<typeof spendingLimits>) =>
  book.write(async (tx) => {
    checkAmount('amount', amount, currency);
    const taken = (await liveLimits(tx)).some(
      (other) => other.categoryId === categoryId && other.currency === currency,
    );
    if (taken && !id) throw new Refusal('bills.limitExists', { field: 'categoryId' });
    return save(tx, spendingLimits, {
      id: id ?? limitId({ categoryId, currency }),
      categoryId,
      amount,
      currency,
    });
  });
