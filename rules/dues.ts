import { FIRST_DAY } from '@/constants/limits';
import type { Day, DayRange } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import { addDays, daysBetween } from './dates';

/** A due is listed with its answer from so many days before its date. */
export const DAYS_AHEAD = 7;

/** What fell due in this range is overdue on `day`. */
export const beforeDay = (day: Day): DayRange => ({ from: FIRST_DAY, to: addDays(day, -1) });

/** 46 days left, today, or 3 days late. */
export function countdown(due: Day, today: Day): Phrase {
  const days = daysBetween(today, due);
  if (days === 0) return { key: 'common.today' };
  return { key: days > 0 ? 'loans.daysLeft' : 'loans.daysLate', values: { count: Math.abs(days) } };
}
