import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';

export const RATE_UNITS = ['monthly', 'yearly'] as const;
export const DAY_COUNTS = ['days30', 'calendar', 'days365'] as const;
export const INTEREST_TYPES = ['simple', 'compound'] as const;
export const REPAYMENT_PARTS = ['interest', 'principal'] as const;

export interface Rate {
  ratePct: Decimal;
  rateUnit: (typeof RATE_UNITS)[number];
}

export interface LoanTerms extends Rate {
  principal: Decimal;
  currency: string;
  interestType: (typeof INTEREST_TYPES)[number];
  dayCount: (typeof DAY_COUNTS)[number];
  startDate: Day;
}

export interface Payment {
  date: Day;
  amount: Decimal;
  /** What the money meets first. */
  part: (typeof REPAYMENT_PARTS)[number] | 'interestOnly';
}

export interface LoanInput<Paid extends Payment = Payment> extends LoanTerms {
  asOf: Day;
  /** The day it was closed by hand. */
  closedOn?: Day | null;
  /** In any order of dates. Those of one date count in the order given. */
  repayments: readonly Paid[];
}

export interface LoanBalance {
  principal: Decimal;
  interest: Decimal;
  outstanding: Decimal;
  overpaid: Decimal;
  writtenOff: Decimal;
  /** The part of all repayments so far that went to interest. */
  interestPaid: Decimal;
  /** The day that repayments cleared it or it was closed by hand; `null` while it is open. */
  endedOn: Day | null;
}

export interface Accrual {
  kind: 'accrual';
  from: Day;
  to: Day;
  days: number;
  /** The days that are charged for. They differ from `days` where every calendar month counts as 30. */
  countedDays: number;
  /** What bore interest: the principal, and any compounded interest. */
  balance: Decimal;
  /** The rise in the shown interest, so that the lines add up to the paisa. */
  interest: Decimal;
}

export interface Split<Paid extends Payment = Payment> {
  kind: 'repayment';
  repayment: Paid;
  toInterest: Decimal;
  toPrincipal: Decimal;
  overpaid: Decimal;
  principalLeft: Decimal;
  interestLeft: Decimal;
  outstanding: Decimal;
}

export type Step<Paid extends Payment = Payment> = Accrual | Split<Paid>;
