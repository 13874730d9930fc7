// What services ask of a value before they store it, whichever form or file it came from.
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { placesIn, signOf } from './decimal';
import { placesOf } from './money';

export function checkPositive(field: string, value: Decimal) {
  if (signOf(value) <= 0) throw new Refusal('errors.zero', { field });
}

export function checkAmount(field: string, amount: Decimal, currency: string) {
  checkPositive(field, amount);
  const places = placesOf(currency);
  if (placesIn(amount) > places) throw new Refusal('errors.places', { field, values: { places } });
}

/** A record's currency is also that of its payments, which must not be rounded by a change of it. */
export function checkPaymentsFit(field: string, payments: readonly { amount: Decimal }[], currency: string) {
  if (payments.some(({ amount }) => placesIn(amount) > placesOf(currency)))
    throw new Refusal('loans.paymentsDoNotFit', { field, values: { currency } });
}

export function checkNotFuture(field: string, day: Day, today: Day) {
  if (day > today) throw new Refusal('errors.future', { field });
}

export function checkBetween(field: string, value: number, least: number, most: number) {
  if (!(value >= least && value <= most)) throw new Refusal('errors.between', { field, values: { least, most } });
}
