// The engine counts in BigInt paise, or whatever a currency's smallest unit is.
import type { Decimal } from '@/types/money';
import { remembered } from '@/utils/remembered';

import { placesIn, round } from '../decimal';
import type { Loan } from './types';

export function toUnits(amount: Decimal, places: number): bigint {
  const point = amount.indexOf('.');
  if (point < 0) return BigInt(amount + '0'.repeat(places));
  if (amount.length - point - 1 > places) return toUnits(round(amount, places), places);
  return BigInt(amount.slice(0, point) + amount.slice(point + 1).padEnd(places, '0'));
}

export function fromUnits(units: bigint, places: number): Decimal {
  if (units === 0n) return '0';
  if (units < 0n) return `-${fromUnits(-units, places)}`;
  const digits = units.toString().padStart(places + 1, '0');
  const point = digits.length - places;
  let end = digits.length;
  while (end > point && digits[end - 1] === '0') end--;
  return end > point ? `${digits.slice(0, point)}.${digits.slice(point, end)}` : digits.slice(0, point);
}

export const least = (a: bigint, b: bigint) => (a < b ? a : b);
export const atLeastZero = (units: bigint) => (units < 0n ? 0n : units);

const gcd = (a: bigint, b: bigint): bigint => (b === 0n ? a : gcd(b, a % b));

const ratesOf = remembered((key: string) => {
  const [rateUnit, dayCount, ...rates] = key.split(' ');
  const places = Math.max(...rates.map(placesIn));
  const yearly = rates.map((rate) => toUnits(rate, places) * (rateUnit === 'monthly' ? 12n : 1n));
  const bottom = toUnits('100', places) * (dayCount === 'days365' ? 365n : 360n);
  const common = yearly.reduce(gcd, bottom);
  return { tops: Object.fromEntries(rates.map((rate, n) => [rate, yearly[n]! / common])), bottom: bottom / common };
}, 1000);

/** The interest on one unit for one counted day is `tops[rate] / bottom`. All of a loan's rates share the bottom. */
export function dailyRates({ ratePct, rateUnit, dayCount, changes = [] }: Loan) {
  let key = `${rateUnit} ${dayCount} ${ratePct}`;
  for (const change of changes) if (change.ratePct) key += ` ${change.ratePct}`;
  return ratesOf(key);
}
