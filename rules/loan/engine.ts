import type { Day } from '@/types/calendar';

import type { Change, Loan, LoanBalance, LoanInput, Payment, Step } from './types';
import { Walk } from './walk';

/** Where a loan or a pledge stands at the end of a day. */
export function balanceOn(loan: Loan, day: Day): LoanBalance {
  const walk = new Walk(loan);
  walk.to(day);
  return walk.balance();
}

export const loanBalance = (input: LoanInput) => balanceOn(input, input.asOf);

/** A loan's balance, and the steps that led to it. */
export function loanWorking<Paid extends Payment, Changed extends Change>(input: LoanInput<Paid, Changed>) {
  const working: Step<Paid, Changed>[] = [];
  const walk = new Walk(input, working);
  walk.to(input.asOf);
  return { ...walk.balance(), working };
}
