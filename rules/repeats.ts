import { LAST_DAY } from '@/constants/limits';
import type { reminders, Row } from '@/schema';
import type { Day, DayRange } from '@/types/calendar';

import { addDays, addMonths, dayOf, daysBetween, instantOf, isWithin, monthlyDates } from './dates';

export interface Schedule extends Pick<Row<typeof reminders>, 'date' | 'time' | 'repeat' | 'dueFrom'> {
  /** The occurrences that were marked done. */
  finished: readonly Day[];
}

const DAYS = { daily: 1, weekly: 7 };
const MONTHS = { monthly: 1, yearly: 12 };

/** For how many days after its date an occurrence of a repeat still asks to be marked done. */
const WAITS = { daily: 0, weekly: 6, monthly: 7, yearly: 7 };
export const LONGEST_WAIT = Math.max(...Object.values(WAITS));

const latest = (...days: Day[]) => days.sort().at(-1)!;

const firstOpenDay = ({ date, dueFrom }: Schedule, from: Day) => latest(from, date, dueFrom ?? date);

function turnsWithin({ date, repeat }: Schedule, range: DayRange): Day[] {
  if (range.from > range.to) return [];
  if (repeat === 'none') return isWithin(date, range) ? [date] : [];
  if (repeat === 'monthly' || repeat === 'yearly') return monthlyDates(date, MONTHS[repeat], range);
  const step = DAYS[repeat];
  const [first, last] = [
    Math.ceil(daysBetween(date, range.from) / step),
    Math.floor(daysBetween(date, range.to) / step),
  ];
  return Array.from({ length: last - first + 1 }, (_, turn) => addDays(date, (first + turn) * step));
}

/** The days in a range on which a reminder falls, less those marked done. */
export const occurrences = (schedule: Schedule, { from, to }: DayRange) =>
  turnsWithin(schedule, { from: firstOpenDay(schedule, from), to }).filter((day) => !schedule.finished.includes(day));

/** The first day on which this time of day comes after the instant. */
export function nextDayAt(time: string, instant: Date) {
  const day = dayOf(instant);
  return instantOf(day, time) > instant ? day : addDays(day, 1);
}

/** The days of the next `count` occurrences after an instant. */
export function nextOccurrences(schedule: Schedule, after: Date, count: number) {
  const { repeat, time } = schedule;
  const from = firstOpenDay(schedule, nextDayAt(time, after));
  const turns = count + schedule.finished.length;
  const to =
    repeat === 'none'
      ? LAST_DAY
      : repeat === 'daily' || repeat === 'weekly'
        ? addDays(from, turns * DAYS[repeat])
        : addMonths(from, turns * MONTHS[repeat] + 1);
  return occurrences(schedule, { from, to }).slice(0, count);
}

/** A one-off waits for ever. */
const waitingFrom = ({ date, repeat }: Schedule, today: Day) =>
  repeat === 'none' ? date : addDays(today, -WAITS[repeat]);

/** The occurrence, today or earlier, that waits to be marked done. */
export const waitingOccurrence = (schedule: Schedule, today: Day) =>
  occurrences(schedule, { from: waitingFrom(schedule, today), to: today }).at(-1);

/** The latest finished occurrence that would otherwise be waiting, or still to come. */
export function lastFinished(schedule: Schedule, today: Day) {
  const from = firstOpenDay(schedule, waitingFrom(schedule, today));
  return schedule.finished
    .filter((day) => day >= from && turnsWithin(schedule, { from: day, to: day }).length > 0)
    .sort()
    .at(-1);
}

/** Whether some occurrences fall in a month too short for the first date's day. */
export const meetsShortMonths = ({ date, repeat }: Pick<Schedule, 'date' | 'repeat'>) =>
  repeat === 'monthly' ? date.slice(8) > '28' : repeat === 'yearly' && date.endsWith('02-29');
