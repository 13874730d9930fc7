import type { Day, Time } from '@/types/calendar';

import { CYCLES, type ElementName } from './cycles';
import { daylight } from './daylight';
import { dayNumber, through } from './days';
import type { Place } from './place';
import { monthHolding, monthNumber, type DateSystem } from './tamilDate';
import { clockInstant, clockTime } from './zone';

/** What held at a birth or a death. */
export interface Signs {
  month: number;
  /** One for each element asked for. */
  numbers: number[];
  /** When they changed, if that was on the same date. */
  until?: Time;
}

/** Past the second within which an end is found. */
const SETTLED_MS = 1000;

/** The signs at a time on a date. With no time, each set that held on that date, for the family to choose from. */
export function signsOn(date: Day, time: Time | null, names: ElementName[], place: Place, system: DateSystem): Signs[] {
  const day = dayNumber(date);
  const cycles = names.map((name) => CYCLES[name]);
  const { rise } = daylight(day, place);
  // The hours before sunrise belong to the Tamil date before.
  const [before, after] = [monthHolding(day - 1, place, system), monthHolding(day, place, system)];
  const signsAt = (instant: number) => ({
    month: monthNumber(instant < rise ? before : after),
    numbers: cycles.map((cycle) => cycle.numberOf(cycle.serialAt(instant))),
  });
  if (time) return [signsAt(clockInstant(day, +time.slice(0, 2) * 60 + +time.slice(3), place.tz))];

  const [start, end] = [clockInstant(day, 0, place.tz), clockInstant(day + 1, 0, place.tz)];
  const changes = cycles
    .flatMap((cycle) => through(cycle.serialAt(start), cycle.serialAt(end) - 1).map((n) => cycle.endOf(n, start)))
    .concat(before === after ? [] : [rise])
    .sort((a, b) => a - b)
    // A star and a rasi may end together.
    .filter((instant, n, all) => n === 0 || instant - all[n - 1]! > SETTLED_MS);
  return [start, ...changes].map((instant, n) => ({
    ...signsAt(instant + SETTLED_MS),
    until: n < changes.length ? clockTime(changes[n]!, place.tz) : undefined,
  }));
}
