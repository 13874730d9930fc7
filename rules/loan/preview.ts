import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';

import { addMonths } from '../dates';
import { compare, signOf, subtract } from '../decimal';
import { balanceOn, loanWorking } from './engine';
import type { Change, Loan, Payment, Split } from './types';

type Entered = { createdAt?: string };

/** What is due just before a repayment on `date`, and how one would be split. With `id`, it replaces that one. */
export function previewRepayment(
  loan: Loan<Payment & Entered & { id: string }, Change & Entered>,
  date: Day,
  id?: string,
) {
  const place = loan.repayments.findIndex((other) => other.id === id && other.date === date);
  const repayments: Payment[] = loan.repayments.filter(
    (other, index) => other.id !== id && other.date <= date && (place < 0 || index < place),
  );
  // A day's top-ups count before its repayments, but one made after a settlement is no part of it.
  const settledAt = loan.repayments.find((other) => other.id === id && other.agreedInterest)?.createdAt;
  const isLater = (change: Change & Entered) =>
    !!(change.extra && change.date === date && settledAt && change.createdAt! > settledAt);
  const { changes = [] } = loan;
  const before = { ...loan, closedOn: null, repayments, changes: changes.filter((change) => !isLater(change)) };
  const due = balanceOn(before, date);
  return {
    before,
    due,
    isLentAgain: changes.some(isLater),
    split: (payment: Omit<Payment, 'date'>) =>
      loanWorking({ ...before, asOf: date, repayments: [...repayments, { ...payment, date }] }).working.at(-1) as Split,

    /** An amount that ends the loan: what it has above the principal is the interest, and what it lacks is written off. */
    settlement(amount: Decimal) {
      const above = subtract(amount, due.principal);
      const settles = signOf(above) < 0;
      return { amount, part: 'interest', agreedInterest: settles ? '0' : above, settles } as const;
    },

    /** Under monthly interest, money that the interest of the coming month would use up leaves the principal whole. */
    usualPart: (amount: Decimal): Payment['part'] =>
      loan.plan?.kind === 'monthlyInterest' &&
      compare(amount, due.outstanding) < 0 &&
      compare(amount, balanceOn(before, addMonths(date, 1)).interest) <= 0
        ? 'interestOnly'
        : 'interest',
  };
}
