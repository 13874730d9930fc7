// Inside the almanac an instant is Unix milliseconds, and a date is its count of days from 1970-01-01.
import type { Day } from '@/types/calendar';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** The instant that astronomers count from. */
export const J2000 = Date.UTC(2000, 0, 1, 12);

/** A remainder that is never negative. */
export const mod = (value: number, by: number) => ((value % by) + by) % by;

/** The whole numbers from `first` to `last`. */
export const through = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, n) => first + n);

export const dayNumber = (date: Day) => Date.parse(date) / DAY;
export const dateOf = (day: number): Day => new Date(day * DAY).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOn = (day: number) => mod(day + 4, 7);
