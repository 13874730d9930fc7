import { FIRST_DAY, LAST_DAY } from '@/constants/limits';
import type { Month, Period } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import { spanOf } from './dates';

const numbered = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => String(first + index).padStart(2, '0'));

/** The months of a year, or the years of all time. */
export const periodsWithin = (period: Period): Period[] =>
  period ? numbered(1, 12).map((month) => `${period}-${month}`) : numbered(parseInt(FIRST_DAY), parseInt(LAST_DAY));

/** All the time after a month, as the rest of its year's months and then whole years. */
export const periodsAfter = (month: Month) =>
  [...periodsWithin(month.slice(0, 4)), ...periodsWithin('')].filter((period) => period > month);

export const periodPhrase = (period: Period): Phrase =>
  spanOf(period) === 'month' ? { month: period } : period || { key: 'money.span_all' };
