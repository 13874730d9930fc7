import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { FIRST_DAY, LAST_DAY } from '@/constants/limits';
import type { Day, DayRange, Month, Period, Time } from '@/types/calendar';

const two = (value: number) => String(value).padStart(2, '0');

/** The date on the phone's calendar at this instant. */
export const dayOf = (instant: Date): Day =>
  `${instant.getFullYear()}-${two(instant.getMonth() + 1)}-${two(instant.getDate())}`;

export const timeOf = (instant: Date): Time => `${two(instant.getHours())}:${two(instant.getMinutes())}`;

/** A stamp as a phrase: its date and time on the phone's clock. */
export const momentOf = (stamp: string) => [{ day: dayOf(new Date(stamp)) }, { time: timeOf(new Date(stamp)) }];

/** That time on the phone's clock. Noon is the default because no change of clocks ever skips it. */
export const instantOf = (day: Day, time: Time = '12:00') =>
  new Date(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8), +time.slice(0, 2), +time.slice(3));

export const addDays = (day: Day, days: number) => dayOf(addDaysToDate(instantOf(day), days));

/** That day of a month, or its last day if it is too short, as midnight in UTC. `month` counts from 0 and may overflow. */
export const clampedDate = (year: number, month: number, date: number) =>
  Math.min(Date.UTC(year, month, Math.max(date, 1)), Date.UTC(year, month + 1, 0));

/** The same day of the month, or `date`, so many months on. Count every repeat from the first, or the 31st is lost. */
export function addMonths(first: Day | Month, months: number, date = +first.slice(8)): Day {
  const utc = new Date(clampedDate(+first.slice(0, 4), +first.slice(5, 7) - 1 + months, date));
  return `${utc.getUTCFullYear()}-${two(utc.getUTCMonth() + 1)}-${two(utc.getUTCDate())}`;
}

/** The first day is not counted and the last is. */
export const daysBetween = (from: Day, to: Day) => differenceInCalendarDays(instantOf(to), instantOf(from));

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => instantOf(day).getDay();

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const shiftMonth = (month: Month, months: number) => monthOf(addMonths(`${month}-01`, months));

/** Calendar months from one month or day to another, whatever the days. */
export const monthsBetween = (from: Month | Day, to: Month | Day) =>
  (+to.slice(0, 4) - +from.slice(0, 4)) * 12 + +to.slice(5, 7) - +from.slice(5, 7);

export const spanOf = (period: Period): 'month' | 'year' | 'all' =>
  period.length === 7 ? 'month' : period ? 'year' : 'all';

export function rangeOf(period: Period): DayRange {
  if (spanOf(period) === 'month') return { from: `${period}-01`, to: dayOf(lastDayOfMonth(instantOf(`${period}-01`))) };
  return period ? { from: `${period}-01-01`, to: `${period}-12-31` } : { from: FIRST_DAY, to: LAST_DAY };
}

export const shiftPeriod = (period: Period, steps: number): Period =>
  spanOf(period) === 'month' ? shiftMonth(period, steps) : period && String(+period + steps);

export const isWithin = (day: Day, { from, to }: DayRange) => day >= from && day <= to;

/** The dates in a range that fall every `months` months from `first`, on a short month's last day where need be. */
export function monthlyDates(first: Day, months: number, range: DayRange, dayOfMonth?: number): Day[] {
  const dates: Day[] = [];
  const last = monthsBetween(first, range.to) / months;
  for (let n = Math.max(0, Math.floor(monthsBetween(first, range.from) / months)); n <= last; n++) {
    dates.push(addMonths(first, n * months, dayOfMonth));
  }
  return dates.filter((date) => isWithin(date, range));
}
