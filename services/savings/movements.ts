import { paymentDay } from '@/rules/chit';
import { dayOf } from '@/rules/dates';
import { readEdits } from '@/rules/edits';
import { chitInstalments, chitPayouts, chits, maturities, shapeOf, type Saved } from '@/schema';
import { asStored } from '@/services/db/rows';
import { movementsOf } from '@/services/money/movements';
import type { Movement } from '@/types/feeds';

type Payment = Saved<typeof chitInstalments | typeof chitPayouts>;

const moved = (payment: Payment, chit: Saved<typeof chits>, sign: Movement['sign']): Movement => ({
  kind: sign === '+' && chit.kind !== 'auction' ? 'maturity' : 'chit',
  date: paymentDay(chit, payment),
  sign,
  amount: payment.amount,
  currency: chit.currency,
  accountId: payment.accountId,
});

/** A month may have had a row, for its amount, before it was paid. A count on that day needs the time of paying. */
function enteredAt(row: Saved<typeof chitInstalments>) {
  if (!row.paidOn || row.paidOn < dayOf(new Date(row.createdAt))) return row.createdAt;
  const edits = readEdits(shapeOf(chitInstalments), asStored(chitInstalments, row)).groups.flat();
  const paidAt = edits.find(({ values }) => 'paidOn' in values)!.at;
  return new Date(Math.max(paidAt, Date.parse(row.createdAt))).toISOString();
}

export const savingsMovements = [
  ...movementsOf(chitInstalments, { chit: chits }, (row, { chit }) =>
    chit && row.paid ? { ...moved(row, chit, '-'), createdAt: enteredAt(row) } : null,
  ),
  ...movementsOf(chitPayouts, { chit: chits }, (row, { chit }) => (chit ? moved(row, chit, '+') : null)),
  ...movementsOf(maturities, {}, ({ date, amount, currency, accountId }) => ({
    kind: 'maturity',
    date,
    sign: '+',
    amount,
    currency,
    accountId,
  })),
];
