import Big from 'big.js';

import type { Decimal } from '@/types/money';

import { placesOf } from '../money';
import { loanBalance } from './engine';
import type { LoanInput, Payment, Step } from './types';

/** A loan's balance, and the steps that led to it. */
export function loanWorking<Paid extends Payment>(input: LoanInput<Paid>) {
  const working: Step<Paid>[] = [];
  return { ...loanBalance(input, working), working };
}

/** The five figures written to all of the currency's places, as the reference cases give them, and the working. */
export function loanPosition(input: LoanInput) {
  const { principal, interest, outstanding, overpaid, writtenOff, working } = loanWorking(input);
  const fixed = (amount: Decimal) => Big(amount).toFixed(placesOf(input.currency));
  return {
    principal: fixed(principal),
    interest: fixed(interest),
    outstanding: fixed(outstanding),
    overpaid: fixed(overpaid),
    writtenOff: fixed(writtenOff),
    working,
  };
}
