import type { Day } from '@/types/calendar';

import { loanBalance, loanWorking } from './engine';
import type { LoanTerms, Payment, Split } from './types';

type Entered = Payment & { id: string; createdAt: string };

/** What is due just before a repayment on `date`, and how one would be split. With `id`, it replaces that one. */
export function previewRepayment(loan: LoanTerms & { repayments: readonly Entered[] }, date: Day, id?: string) {
  const edited = loan.repayments.find((other) => other.id === id);
  const enteredEarlier = (other: Entered) => !edited || other.createdAt + other.id < edited.createdAt + edited.id;
  const repayments = loan.repayments.filter(
    (other) => other !== edited && (other.date < date || (other.date === date && enteredEarlier(other))),
  );
  const before = { ...loan, asOf: date, closedOn: null, repayments };
  return {
    due: loanBalance(before),
    split: (payment: Omit<Payment, 'date'>) =>
      loanWorking({ ...before, repayments: [...repayments, { ...payment, date }] }).working.at(-1) as Split,
  };
}
