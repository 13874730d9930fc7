// A loan's calendar, in day numbers. No clock or time zone takes part, and a step costs no Date object.
import type { Day } from '@/types/calendar';
import { remembered } from '@/utils/remembered';

import { clampedDate } from '../dates';
import type { Instalments, LoanTerms } from './types';

const DAY_MS = 86_400_000;
/** Loans share their dates, so each is worked out once. */
const DAYS_KEPT = 20_000;
const AVERAGE_MONTH = 365.25 / 12;

export const dayNumber = remembered((day: Day) => Date.parse(day) / DAY_MS, DAYS_KEPT);
export const numberedDay = remembered(
  (number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, 10),
  DAYS_KEPT,
);

/** By the months since year 0 × 32 + the day of the month. */
const dayOfMonth = remembered((key: number) => {
  const months = Math.floor(key / 32);
  return clampedDate(Math.floor(months / 12), months % 12, key % 32) / DAY_MS;
}, DAYS_KEPT);

/** Gives the day that is `n` days, weeks or months after `first`. */
export function periodsAfter(first: Day, every: Instalments['every']): (n: number) => number {
  if (every !== 'month') {
    const day = dayNumber(first);
    return (n) => day + n * (every === 'week' ? 7 : 1);
  }
  const key = (+first.slice(0, 4) * 12 + +first.slice(5, 7) - 1) * 32 + +first.slice(8);
  return (n) => dayOfMonth(key + n * 32);
}

/** How many instalments have fallen due up to and including a day. */
export function instalmentsFallen({ firstDate, every, count }: Instalments, day: number) {
  const after = periodsAfter(firstDate, every);
  const nearest = Math.round((day - after(0)) / (every === 'month' ? AVERAGE_MONTH : after(1) - after(0)));
  return Math.max(0, Math.min(count, after(nearest) <= day ? nearest + 1 : nearest));
}

/** Whether an event came before the day that a plan began. Interest taken up front always did. */
export const isBeforePlan = ({ date, part }: { date: Day; part?: string }, startDate: Day, from?: Day | null) =>
  !!from && (date < from || (date === startDate && part === 'interestOnly'));

export function loanCalendar({ startDate, dayCount, rateUnit }: LoanTerms) {
  const start = dayNumber(startDate);
  const anniversary = periodsAfter(startDate, 'month');
  const monthsToRest = rateUnit === 'monthly' ? 1 : 12;

  return {
    start,
    anniversary,
    /** The days charged for from the start to this day. */
    countedDays(day: number) {
      if (dayCount !== 'calendar') return day - start;
      const nearest = Math.round((day - start) / AVERAGE_MONTH);
      const since = day - anniversary(nearest);
      return since >= 0 ? nearest * 30 + since : (nearest - 1) * 30 + day - anniversary(nearest - 1);
    },
    /** The day on which interest compounds for the nth time. */
    rest: (n: number) => (dayCount === 'days30' ? start + n * monthsToRest * 30 : anniversary(n * monthsToRest)),
  };
}
