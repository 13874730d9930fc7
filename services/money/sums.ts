import { and, eq, sql } from 'drizzle-orm';

import { fromThousandths, sum } from '@/rules/decimal';
import { monthlySums, movements, transactions } from '@/schema';
import { live, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

import { ifGiven, matchingMovements, matchingTransactions, type TransactionFilter } from './filter';
import { movementSum, transactionSum, type Sum } from './monthlySums';

export const sumOf = (parts: readonly Pick<Sum, 'amount'>[]) => sum(parts.map(({ amount }) => amount));

function storedSums({ db }: Reader, filter: TransactionFilter) {
  const { period, currency, kind, sign, categoryId, account, amountMilli } = monthlySums;
  const amount = sql`cast(${amountMilli} as text)`.mapWith(fromThousandths);
  const narrowed = (['currency', 'kind', 'categoryId', 'account'] as const).map((name) =>
    ifGiven(monthlySums[name], filter[name]),
  );
  return db
    .select({ currency, kind, sign, categoryId, account, amount })
    .from(monthlySums)
    .where(and(eq(period, filter.period), ...narrowed));
}

async function summedTransactions(reader: Reader, filter: TransactionFilter) {
  const { currency, kind, categoryId, accountId, payLater, amountMilli } = transactions;
  const key = { currency, kind, categoryId, accountId, payLater };
  const rows = await reader.db
    .select({ ...key, amount: total(amountMilli) })
    .from(transactions)
    .where(and(live(transactions), await matchingTransactions(reader, filter)))
    .groupBy(...Object.values(key));
  return rows.map(transactionSum);
}

async function summedMovements(reader: Reader, filter: TransactionFilter) {
  const where = await matchingMovements(reader, filter);
  if (!where) return [];
  const { currency, kind, sign, accountId, amountMilli } = movements;
  const key = { currency, kind, sign, accountId };
  const rows = await reader.db
    .select({ ...key, amount: total(amountMilli) })
    .from(movements)
    .where(where)
    .groupBy(...Object.values(key));
  return rows.map(movementSum);
}

/** What every total is made from. Sums are not stored by person, crop or function, whose rows are few. */
export const sumsOf = async (reader: Reader, filter: TransactionFilter): Promise<Sum[]> =>
  filter.personId || filter.cropId || filter.eventId
    ? [...(await summedTransactions(reader, filter)), ...(await summedMovements(reader, filter))]
    : storedSums(reader, filter);

export async function currenciesUsed({ db }: Reader) {
  const rows = await db
    .selectDistinct({ currency: monthlySums.currency })
    .from(monthlySums)
    .where(eq(monthlySums.period, ''));
  return rows.map(({ currency }) => currency);
}
