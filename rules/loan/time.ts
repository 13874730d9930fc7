// A loan's calendar, in day numbers. No clock or time zone takes part, and a step costs no Date object.
import type { Day } from '@/types/calendar';

import type { LoanTerms } from './types';

const DAY_MS = 86_400_000;
const AVERAGE_MONTH = 365.25 / 12;

export const dayNumber = (day: Day) => Date.parse(day) / DAY_MS;
export const numberedDay = (number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, 10);

export function loanCalendar({ startDate, dayCount, rateUnit }: LoanTerms) {
  const start = dayNumber(startDate);
  const [year, month, date] = [+startDate.slice(0, 4), +startDate.slice(5, 7) - 1, +startDate.slice(8)];
  const anniversary = (n: number) =>
    Math.min(Date.UTC(year, month + n, date), Date.UTC(year, month + n + 1, 0)) / DAY_MS;
  const monthsToRest = rateUnit === 'monthly' ? 1 : 12;

  return {
    start,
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
