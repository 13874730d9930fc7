import { FIRST_DAY } from '@/constants/limits';
import type { Day, DayRange, Month } from '@/types/calendar';

import { addDays, addMonths, monthsBetween } from './dates';

/** That day of the month, so many months on from `first`; in a month too short for it, the last day. */
export const dueDateAfter = (first: Month | Day, months: number, dayOfMonth: number): Day =>
  addMonths(
    `2000-01-${String(Math.min(Math.max(dayOfMonth, 1), 31)).padStart(2, '0')}`,
    monthsBetween('2000-01', first) + months,
  );

/** What fell due in this range is overdue on `day`. */
export const beforeDay = (day: Day): DayRange => ({ from: FIRST_DAY, to: addDays(day, -1) });
