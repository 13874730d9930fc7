import { FIRST_DAY } from '@/constants/limits';
import type { Day, DayRange, Month } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import { addDays, addMonths, daysBetween, monthsBetween } from './dates';

/** That day of the month, so many months on from `first`; in a month too short for it, the last day. */
export const dueDateAfter = (first: Month | Day, months: number, dayOfMonth: number): Day =>
  addMonths(
    `2000-01-${String(Math.min(Math.max(dayOfMonth, 1), 31)).padStart(2, '0')}`,
    monthsBetween('2000-01', first) + months,
  );

/** What fell due in this range is overdue on `day`. */
export const beforeDay = (day: Day): DayRange => ({ from: FIRST_DAY, to: addDays(day, -1) });

/** 46 days left, today, or 3 days late. */
export function countdown(due: Day, today: Day): Phrase {
  const days = daysBetween(today, due);
  if (days === 0) return { key: 'common.today' };
  return { key: days > 0 ? 'loans.daysLeft' : 'loans.daysLate', values: { count: Math.abs(days) } };
}
