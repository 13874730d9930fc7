import type { Day } from '@/types/calendar';

import { daysBetween } from './dates';

/** Longer than a season, and well short of a year typed wrongly. */
const LONGEST_REST_DAYS = 120;

/** Whether today can be taken on trust, given the day of the book's latest write. Travel can set the date back by one. */
export function isBelievable(today: Day, lastWritten: Day) {
  const days = daysBetween(lastWritten, today);
  return days >= -1 && days <= LONGEST_REST_DAYS;
}
