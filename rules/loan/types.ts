import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';

export const RATE_UNITS = ['monthly', 'yearly'] as const;
export const DAY_COUNTS = ['days30', 'calendar', 'days365'] as const;
export const INTEREST_TYPES = ['simple', 'compound'] as const;
export const REPAYMENT_PARTS = ['interest', 'principal', 'interestOnly'] as const;
export const INSTALMENT_PERIODS = ['day', 'week', 'month'] as const;

export interface Rate {
  ratePct: Decimal;
  rateUnit: (typeof RATE_UNITS)[number];
}

export interface Instalments {
  kind: 'instalments';
  amount: Decimal;
  count: number;
  every: (typeof INSTALMENT_PERIODS)[number];
  firstDate: Day;
  /** Earlier repayments do not count as instalments. */
  from?: Day | null;
}

export type Plan = { kind: 'monthlyInterest' } | Instalments;

export interface LoanTerms extends Rate {
  principal: Decimal;
  currency: string;
  interestType: (typeof INTEREST_TYPES)[number];
  dayCount: (typeof DAY_COUNTS)[number];
  startDate: Day;
  /** A fixed sum of interest, owed from the start. */
  charge?: Decimal | null;
  /** Without one, all is repaid at the end. */
  plan?: Plan | null;
}

export interface Payment {
  date: Day;
  amount: Decimal;
  /** What the money meets first. `interestOnly` never meets the principal. */
  part: (typeof REPAYMENT_PARTS)[number];
  /** The interest that both sides say is due that day. It replaces ours. */
  agreedInterest?: Decimal | null;
  /** The principal that it leaves is written off. */
  settles?: boolean;
  /** What money beyond the debt is, once the user has said. */
  excess?: 'owedBack' | 'interest' | null;
}

/** More money handed over, or a new rate for the time after its date. */
export interface Change {
  date: Day;
  extra?: Decimal | null;
  ratePct?: Decimal | null;
}

/** Events may be in any order of dates. Those of one date count in the order given. */
export interface Loan<Paid extends Payment = Payment, Changed extends Change = Change> extends LoanTerms {
  /** The day it was closed by hand. */
  closedOn?: Day | null;
  repayments: readonly Paid[];
  changes?: readonly Changed[];
}

export type LoanInput<Paid extends Payment = Payment, Changed extends Change = Change> = Loan<Paid, Changed> & {
  asOf: Day;
};

export interface LoanBalance {
  principal: Decimal;
  interest: Decimal;
  outstanding: Decimal;
  overpaid: Decimal;
  /** The part of `overpaid` that the user has said is to be returned. */
  owedBack: Decimal;
  writtenOff: Decimal;
  /** Interest that is paid but has not yet accrued. */
  paidAhead: Decimal;
  /** The part of all repayments so far that went to interest. */
  interestPaid: Decimal;
  /** What the plan has asked for so far, and is unpaid. */
  due: Decimal;
  /** The rate from now on. */
  ratePct: Decimal;
  /** The day that repayments cleared it or it was closed by hand; `null` while it is open. */
  endedOn: Day | null;
}

export interface Accrual {
  kind: 'accrual';
  from: Day;
  to: Day;
  /** The days that are charged for. Under `calendar`, every whole month counts as 30. */
  countedDays: number;
  /** What bore interest: the principal, and any compounded interest. */
  balance: Decimal;
  ratePct: Decimal;
  /** The rise in the shown interest, so that the lines add up to the paisa. */
  interest: Decimal;
}

export interface Split<Paid extends Payment = Payment> {
  kind: 'repayment';
  repayment: Paid;
  /** The agreed interest less ours. It may be negative. */
  agreedDifference: Decimal;
  toInterest: Decimal;
  toPrincipal: Decimal;
  overpaid: Decimal;
  /** What the lender keeps as interest although it never accrued. */
  kept: Decimal;
  writtenOff: Decimal;
  principalLeft: Decimal;
  interestLeft: Decimal;
  outstanding: Decimal;
}

export type Step<Paid extends Payment = Payment, Changed extends Change = Change> =
  | Accrual
  | Split<Paid>
  | { kind: 'change'; change: Changed; /** All of it hands an overpayment back. */ isReturn: boolean };
