import type { Decimal, Money } from '@/types/money';
import { compareText, groupBy } from '@/utils/collections';

import { round, sum } from './decimal';

const THREE_PLACES = ['KWD', 'BHD', 'OMR'];

export const placesOf = (currency: string) => (THREE_PLACES.includes(currency) ? 3 : 2);

/** Rounds half up to the currency's places. A total is the sum of shown figures. */
export const shown = (amount: Decimal, currency: string) => round(amount, placesOf(currency));

/** One total for each currency, in order of code. Currencies are never added together. */
export const totalsByCurrency = (amounts: readonly Money[]): Money[] =>
  [...groupBy(amounts, (money) => money.currency)]
    .map(([currency, group]) => ({ currency, amount: sum(group.map((money) => money.amount)) }))
    .sort((a, b) => compareText(a.currency, b.currency));

/** Puts the household's own currency first. */
export const homeFirst = <Item extends { currency: string }>(items: readonly Item[], home: string) =>
  [...items].sort((a, b) => Number(b.currency === home) - Number(a.currency === home));

export const symbolOf = (currency: string) => (currency === 'INR' ? '₹' : `${currency}\u00a0`);

const LAKHS = /\B(?=(\d\d)*\d{3}$)/g;
const THOUSANDS = /\B(?=(\d{3})+$)/g;

function written(value: Decimal, grouping: RegExp, symbol = '', places = 0) {
  const [whole = '', fraction] = value.replace('-', '').split('.');
  const decimals = fraction ? `.${fraction.padEnd(places, '0')}` : '';
  return `${value.startsWith('-') ? '−' : ''}${symbol}${whole.replace(grouping, ',')}${decimals}`;
}

/** A count or a quantity with lakh grouping: 1,25,000.5 */
export const formatNumber = (value: Decimal | number) => written(String(value), LAKHS);

/** ₹1,25,000 or USD 125,000.50: places only when there is a fraction. Zero never takes a sign. */
export function formatMoney({ amount, currency }: Money, sign?: '+' | '-') {
  const value = shown(amount, currency);
  const text = written(value, currency === 'INR' ? LAKHS : THOUSANDS, symbolOf(currency), placesOf(currency));
  return !sign || value === '0' || value.startsWith('-') ? text : `${sign === '+' ? '+' : '−'}${text}`;
}
