// The ids that a debt's rows take from its own, so that two phones make one row.
import { derivedId, isDerivedId } from '@/rules/ids';
import { MOST_INSTALMENTS } from '@/rules/loan';
import { nthPaymentId } from '@/services/db/paymentId';
import { remembered } from '@/utils/remembered';

import { ownerOf, type EventRow } from './debts';

/** The turns that are not a plan's: all that is left on the due date, a settlement and a renewal. */
export const [AT_THE_END, SETTLEMENT, RENEWAL] = ['end', 'settle', 'renewal'];
const MOST_RENEWALS = 100;

export const closureId = (debtId: string) => derivedId('closure', debtId);
export const upFrontId = (debtId: string) => derivedId('upFront', debtId);
export const assumedId = (debtId: string, number: number) => derivedId('assumed', debtId, number);

const numbersTo = (length: number) => Array.from({ length }, (_, index) => index + 1);

const eventIds = remembered(
  (id: string) => [
    closureId(id),
    upFrontId(id),
    ...[AT_THE_END, SETTLEMENT, ...numbersTo(MOST_INSTALMENTS).map(String)].map((turn) => nthPaymentId({ id, turn })),
    ...numbersTo(MOST_INSTALMENTS).map((number) => assumedId(id, number)),
    ...numbersTo(MOST_RENEWALS).map((number) => nthPaymentId({ id, turn: RENEWAL }, number)),
  ],
  20,
);

/** The id of an event that moves to its debt's twin. A row does not say which turn it paid, so its old id must. */
export function movedEventId(row: EventRow, old: EventRow) {
  if (ownerOf(row) === ownerOf(old) || !isDerivedId(row.id)) return row.id;
  return eventIds(ownerOf(row))[eventIds(ownerOf(old)).indexOf(row.id)] ?? row.id;
}
