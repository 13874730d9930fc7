import { LAST_DAY } from '@/constants/limits';
import type { reminders, Row } from '@/schema';
import type { Day, DayRange } from '@/types/calendar';

import { addDays, addMonths, dayOf, daysBetween, instantOf, isWithin, monthlyDates } from './dates';

export type Schedule = Pick<Row<typeof reminders>, 'date' | 'time' | 'repeat' | 'doneThrough'>;

const MONTHS = { monthly: 1, yearly: 12 };

/** For how many days after its date an occurrence of a repeat still asks to be marked done. */
const WAITS = { daily: 0, monthly: 7, yearly: 7 };

const latest = (...days: Day[]) => days.sort().at(-1)!;

const firstOpenDay = ({ date, doneThrough }: Schedule, from: Day) =>
  latest(from, date, doneThrough ? addDays(doneThrough, 1) : date);

/** The days in a range on which a reminder falls, less those marked done. */
export function occurrences(schedule: Schedule, { from, to }: DayRange): Day[] {
  const { date, repeat } = schedule;
  const range = { from: firstOpenDay(schedule, from), to };
  if (range.from > to) return [];
  if (repeat === 'none') return isWithin(date, range) ? [date] : [];
  if (repeat !== 'daily') return monthlyDates(date, MONTHS[repeat], range);
  return Array.from({ length: daysBetween(range.from, to) + 1 }, (_, days) => addDays(range.from, days));
}

/** The first day on which this time of day comes after the instant. */
export function nextDayAt(time: string, instant: Date) {
  const day = dayOf(instant);
  return instantOf(day, time) > instant ? day : addDays(day, 1);
}

/** The days of the next `count` occurrences after an instant. */
export function nextOccurrences(schedule: Schedule, after: Date, count: number) {
  const { repeat, time } = schedule;
  const from = firstOpenDay(schedule, nextDayAt(time, after));
  const to =
    repeat === 'none'
      ? LAST_DAY
      : repeat === 'daily'
        ? addDays(from, count)
        : addMonths(from, count * MONTHS[repeat] + 1);
  return occurrences(schedule, { from, to }).slice(0, count);
}

/** The occurrence, today or earlier, that waits to be marked done. A one-off waits for ever. */
export const waitingOccurrence = (schedule: Schedule, today: Day) =>
  occurrences(schedule, {
    from: schedule.repeat === 'none' ? schedule.date : addDays(today, -WAITS[schedule.repeat]),
    to: today,
  }).at(-1);

/** Whether some occurrences fall in a month too short for the first date's day. */
export const meetsShortMonths = ({ date, repeat }: Pick<Schedule, 'date' | 'repeat'>) =>
  repeat === 'monthly' ? date.slice(8) > '28' : repeat === 'yearly' && date.endsWith('02-29');
