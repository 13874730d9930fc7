import type { Decimal } from '@/types/money';

import { multiply, subtract, sum } from './decimal';
import { shown } from './money';

/** Income and expense of several currencies in one. `null` unless every other currency has a rate. */
export function convertTotals(
  all: readonly { currency: string; income: Decimal; expense: Decimal }[],
  currency: string,
  rates: readonly { fromCurrency: string; rate: Decimal }[],
) {
  const rateOf = new Map(rates.map(({ fromCurrency, rate }) => [fromCurrency, rate])).set(currency, '1');
  if (all.some((totals) => !rateOf.has(totals.currency))) return null;
  const converted = (kind: 'income' | 'expense') =>
    sum(all.map((totals) => shown(multiply(totals[kind], rateOf.get(totals.currency)!), currency)));
  const [income, expense] = [converted('income'), converted('expense')];
  return { currency, income, expense, net: subtract(income, expense) };
}
