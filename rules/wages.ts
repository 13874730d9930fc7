import { MAX_HEADS } from '@/constants/farm';
import type { Day } from '@/types/calendar';
import type { Decimal, Money } from '@/types/money';
import type { Phrase } from '@/types/phrase';
import type { WorkingLine } from '@/types/working';
import { compareText, groupBy } from '@/utils/collections';

import { compare, multiply, signOf, subtract, sum } from './decimal';
import { shown } from './money';

export const FULL_DAY = '1';
export const HALF_DAY = '0.5';

/** Half a day, a day, or a head count, in which a half is one who worked half the day. */
export const isUnits = (units: Decimal) => Number.isInteger(+units * 2) && +units > 0 && +units <= MAX_HEADS;

export const unitsPhrase = (units: Decimal): Phrase =>
  units === FULL_DAY || units === HALF_DAY
    ? { key: units === FULL_DAY ? 'wages.fullDay' : 'wages.halfDay' }
    : { key: 'wages.heads', values: { count: Number(units) } };

export const usualWage = (terms: { defaultDailyWage: Decimal; currency: string }): Money => ({
  amount: terms.defaultDailyWage,
  currency: terms.currency,
});

/** What `count` such days earn. Each day is rounded by itself, so that a total is the sum of the figures shown. */
export const payFor = (day: { wage: Decimal; units: Decimal; currency: string }, count = 1): Money => ({
  amount: multiply(shown(multiply(day.wage, day.units), day.currency), count),
  currency: day.currency,
});

/**
 * The least that an advance, which is `open` today, has stood at from a date on. So much can come off wages on that
 * date, and every later payment still has the advance that it took off.
 */
export function leastOpenSince(date: Day, open: Decimal, movements: readonly { date: Day; amount: Decimal }[]) {
  const later = groupBy(
    movements.filter((movement) => movement.date > date).sort((a, b) => compareText(b.date, a.date)),
    (movement) => movement.date,
  );
  let [balance, least] = [open, open];
  for (const sameDay of later.values()) {
    balance = subtract(balance, sum(sameDay.map(({ amount }) => amount)));
    if (compare(balance, least) < 0) least = balance;
  }
  return least;
}

/** The open advance comes off the wages, as far as they go. */
export function paymentFor(days: readonly Money[], openAdvance: Decimal) {
  const gross = sum(days.map((day) => day.amount));
  const advanceRecovered = signOf(openAdvance) <= 0 ? '0' : compare(openAdvance, gross) < 0 ? openAdvance : gross;
  return { gross, advanceRecovered, cash: subtract(gross, advanceRecovered) };
}

/** A payment as a sum: wages, less the advance, leaves the cash. */
export const paymentWorking = ({
  gross,
  advanceRecovered,
  cash,
  currency,
}: ReturnType<typeof paymentFor> & { currency: string }): WorkingLine[] => [
  { id: 'gross', title: { key: 'wages.wage' }, money: { amount: gross, currency } },
  { id: 'advance', title: { key: 'wages.advance' }, money: { amount: advanceRecovered, currency }, sign: '-' },
  { id: 'cash', title: { key: 'wages.cash' }, money: { amount: cash, currency }, sum: 'total' },
];
