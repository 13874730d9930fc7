import type { Phrase } from '@/types/phrase';

import { compare, signOf } from '../decimal';
import { symbolOf } from '../money';
import type { NextDue } from './schedule';
import type { LoanTerms, Plan, Rate } from './types';

export const MAX_RATE_PCT = 1000;

/** A yearly rate counts 365 days, so that 12% on 1,00,000 for a year is 12,000. */
export const usualDayCount = (unit: Rate['rateUnit']): LoanTerms['dayCount'] =>
  unit === 'monthly' ? 'days30' : 'days365';

/** More likely a yearly rate with the wrong unit. */
export const looksYearly = ({ ratePct, rateUnit }: Rate) => rateUnit === 'monthly' && compare(ratePct, '10') > 0;

export const isInterestFree = ({ ratePct }: Rate) => signOf(ratePct) === 0;

/** 2% a month */
export const ratePhrase = (rate: Rate): Phrase =>
  isInterestFree(rate)
    ? { key: 'loans.noInterest' }
    : { key: `loans.rate_${rate.rateUnit}`, values: { rate: rate.ratePct } };

/** ₹1,000 × 10 weeks */
export const planPhrase = (plan: Plan, currency: string): Phrase =>
  plan.kind === 'instalments'
    ? { key: `loans.times_${plan.every}`, values: { amount: { amount: plan.amount, currency }, times: plan.count } }
    : { key: 'loans.is_monthlyInterest' };

/** 2 months behind */
export function behindPhrase({ plan }: LoanTerms, count: number): Phrase {
  return { key: `loans.behind_${plan?.kind === 'instalments' ? plan.every : 'month'}`, values: { count } };
}

/** 2 months behind, ₹800; `null` unless it is behind. */
export function arrearsPhrase(loan: LoanTerms, due: NextDue | null): Phrase | null {
  if (!due?.behind) return null;
  const amount = { amount: due.amount, currency: loan.currency };
  return { key: 'loans.arrears', values: { behind: behindPhrase(loan, due.behind), amount } };
}

/** Instalment 3 of 10, or Monthly interest */
export const turnPhrase = (plan: Plan, number: number): Phrase =>
  plan.kind === 'instalments'
    ? { key: 'loans.instalmentOf', values: { number, all: plan.count } }
    : { key: 'loans.is_monthlyInterest' };

/** What a loan costs, in brief: its rate, or its instalments where they hold all the interest. */
export const costPhrase = ({ charge, currency, rateUnit }: LoanTerms, ratePct: Rate['ratePct'], plan: Plan | null) =>
  charge && plan && signOf(ratePct) === 0 ? planPhrase(plan, currency) : ratePhrase({ ratePct, rateUnit });

/** ₹2 per ₹100 a month */
export function spokenRate(rate: Rate, currency: string): Phrase {
  if (isInterestFree(rate)) return { key: 'loans.noInterest' };
  const symbol = symbolOf(currency);
  const values = { interest: symbol + rate.ratePct.replace(/\.\d$/, '$&0'), hundred: `${symbol}100` };
  return { key: `loans.spoken_${rate.rateUnit}`, values };
}
