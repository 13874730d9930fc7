import type { Phrase } from '@/types/phrase';

import { compare, signOf } from '../decimal';
import { symbolOf } from '../money';
import type { LoanTerms, Rate } from './types';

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

/** ₹2 per ₹100 a month */
export function spokenRate(rate: Rate, currency: string): Phrase {
  if (isInterestFree(rate)) return { key: 'loans.noInterest' };
  const symbol = symbolOf(currency);
  const values = { interest: symbol + rate.ratePct.replace(/\.\d$/, '$&0'), hundred: `${symbol}100` };
  return { key: `loans.spoken_${rate.rateUnit}`, values };
}
