import { and, between, inArray } from 'drizzle-orm';

import { rangeOf } from '@/rules/dates';
import { add, subtract } from '@/rules/decimal';
import { transactions } from '@/schema';
import { live, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import type { Month } from '@/types/calendar';
import { groupBy } from '@/utils/collections';

const CATEGORIES = ['milkSale', 'feed', 'vet'] as const;

/** A month's milk money, less its feed and care, in each currency. */
export async function dairyMonth({ db }: Reader, month: Month) {
  const { from, to } = rangeOf(month);
  const { currency, categoryId, date, amountMilli } = transactions;
  const sums = await db
    .select({ currency, categoryId, amount: total(amountMilli) })
    .from(transactions)
    .where(and(live(transactions), inArray(categoryId, CATEGORIES.map(builtInCategoryId)), between(date, from, to)))
    .groupBy(currency, categoryId);
  return [...groupBy(sums, (row) => row.currency)].map(([code, rows]) => {
    const of = (key: (typeof CATEGORIES)[number]) =>
      rows.find((row) => row.categoryId === builtInCategoryId(key))?.amount ?? '0';
    const [milkMoney, feed, care] = [of('milkSale'), of('feed'), of('vet')];
    const cost = add(feed, care);
    return { currency: code, milkMoney, feed, care, cost, left: subtract(milkMoney, cost) };
  });
}
