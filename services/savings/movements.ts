import { paymentDay } from '@/rules/chit';
import { chitInstalments, chitPayouts, chits, maturities, type Saved } from '@/schema';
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

export const savingsMovements = [
  ...movementsOf(chitInstalments, { chit: chits }, (row, { chit }) =>
    chit && row.paid ? moved(row, chit, '-') : null,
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
