// Spending and seer that were put on a function, against the moi that it brought.
import { and, eq } from 'drizzle-orm';

import { add, subtract } from '@/rules/decimal';
import { homeFirst } from '@/rules/money';
import { transactions } from '@/schema';
import { live, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { readSettings } from '@/services/settings';
import type { Money } from '@/types/money';
import { distinct } from '@/utils/collections';

import { readMoiEvent } from './events';

/** What came in and what it cost, in each currency, the household's first. None until something is put on it. */
export async function eventResults(reader: Reader, eventId: string) {
  const sums = await reader.db
    .select({ kind: transactions.kind, currency: transactions.currency, amount: total(transactions.amountMilli) })
    .from(transactions)
    .where(and(live(transactions), eq(transactions.eventId, eventId)))
    .groupBy(transactions.kind, transactions.currency);
  const tally = sums.length > 0 && (await readMoiEvent(reader, eventId))?.tally;
  if (!tally) return [];

  const all = homeFirst(
    [...sums, ...tally.received.money, ...tally.given.money],
    (await readSettings(reader)).currency,
  );
  return distinct(all.map(({ currency }) => currency)).map((currency) => {
    const amountIn = (amounts: Money[]) => amounts.find((money) => money.currency === currency)?.amount ?? '0';
    const received = amountIn(tally.received.money);
    const given = amountIn(tally.given.money);
    const otherIncome = amountIn(sums.filter(({ kind }) => kind === 'income'));
    const spending = amountIn(sums.filter(({ kind }) => kind === 'expense'));
    const [cameIn, cost] = [add(received, otherIncome), add(given, spending)];
    return { currency, received, otherIncome, cameIn, given, spending, cost, left: subtract(cameIn, cost) };
  });
}

export type EventResult = Awaited<ReturnType<typeof eventResults>>[number];
