import { and, between, inArray, or, sql } from 'drizzle-orm';

import { rangeOf } from '@/rules/dates';
import { add, subtract } from '@/rules/decimal';
import { milkBills, transactions } from '@/schema';
import { live, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { builtInCategoryId, categoryResolver, otherCategoryId } from '@/services/money/categories';
import type { Month } from '@/types/calendar';
import { groupBy } from '@/utils/collections';

const KINDS = { milkSale: 'income', feed: 'expense', vet: 'expense' } as const;
type Part = keyof typeof KINDS;

/** The part that each category counts for. One whose entries were moved is followed, unless they went to "Other". */
async function dairyCategories(reader: Reader) {
  const resolve = await categoryResolver(reader);
  const partOf = new Map<string, Part>();
  for (const part of Object.keys(KINDS) as Part[]) {
    const id = resolve({ kind: KINDS[part], categoryId: builtInCategoryId(part) });
    if (id !== otherCategoryId(KINDS[part]) && !partOf.has(id)) partOf.set(id, part);
  }
  return partOf;
}

/** A month's milk money, less its feed and care, in each currency. */
export async function dairyMonth(reader: Reader, month: Month) {
  const partOf = await dairyCategories(reader);
  const { from, to } = rangeOf(month);
  const { currency, categoryId, date, amountMilli, sourceId, sourceTable } = transactions;
  // A bill counts in the month of its milk, whenever it was paid.
  const billed = reader.db
    .select({ id: milkBills.id })
    .from(milkBills)
    .where(and(live(milkBills), between(milkBills.toDate, from, to)));
  const others = and(
    inArray(categoryId, [...partOf.keys()]),
    between(date, from, to),
    sql`${sourceTable} is not 'milkBills'`,
  );
  const sums = await reader.db
    .select({ currency, categoryId, amount: total(amountMilli) })
    .from(transactions)
    .where(or(and(live(transactions), others), and(live(transactions), inArray(sourceId, billed))))
    .groupBy(currency, categoryId);
  return [...groupBy(sums, (row) => row.currency)].map(([code, rows]) => {
    const of = (part: Part) => rows.find((row) => partOf.get(row.categoryId) === part)?.amount ?? '0';
    const [milkMoney, feed, care] = [of('milkSale'), of('feed'), of('vet')];
    const cost = add(feed, care);
    return { currency: code, milkMoney, feed, care, cost, left: subtract(milkMoney, cost) };
  });
}
