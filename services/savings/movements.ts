import { chitMonth, instalmentDue } from '@/rules/chit';
import { chitInstalments, chitPayouts, chits, type Saved } from '@/schema';
import { movementsOf } from '@/services/money/movements';
import type { Movement } from '@/types/feeds';

type Payment = Saved<typeof chitInstalments | typeof chitPayouts>;

/** Without a date of its own, a payment is put in its month: on the day it was entered, or its due day if that is earlier. */
function dateOf({ paidOn, number, createdAt }: Payment, chit: Saved<typeof chits>) {
  const [, between] = [`${chitMonth(chit, number)}-01`, createdAt.slice(0, 10), instalmentDue(chit, number)].sort();
  return paidOn ?? between!;
}

const moved = (payment: Payment, chit: Saved<typeof chits>, sign: Movement['sign']): Movement => ({
  kind: 'chit',
  date: dateOf(payment, chit),
  sign,
  amount: payment.amount,
  currency: chit.currency,
  accountId: payment.accountId,
});

export const chitMovements = [
  ...movementsOf(chitInstalments, { chit: chits }, (row, { chit }) =>
    chit && row.paid ? moved(row, chit, '-') : null,
  ),
  ...movementsOf(chitPayouts, { chit: chits }, (row, { chit }) => (chit ? moved(row, chit, '+') : null)),
];
