// A tithi or a star may cover two sunrises or none. These rules give each one exactly one day on which it is kept.
import { CYCLES, type Cycle } from './cycles';
import { daylight, firstDayFrom, partOfDay, type Moment } from './daylight';
import { DAY, mod, through } from './days';
import type { Place } from './place';
import { firstDayOf, monthHolding, type DateSystem } from './tamilDate';

export type DayRule = (start: number, end: number, place: Place) => number;

/** The last day whose `moment` comes before it ends. */
export const lastAt =
  (moment: Moment): DayRule =>
  (_, end, place) =>
    firstDayFrom(end, moment, place) - 1;

/** The first day whose `moment` comes after it starts. */
export const firstAt =
  (moment: Moment): DayRule =>
  (start, _, place) =>
    firstDayFrom(start, moment, place);

/** The day whose afternoon, the fourth fifth of the daylight, it covers most or misses least. */
export const afternoon: DayRule = (start, end, place) => {
  function cover(day: number) {
    const { rise, set } = daylight(day, place);
    return Math.min((end - rise) / (set - rise), 0.8) - Math.max((start - rise) / (set - rise), 0.6);
  }
  const middle = firstDayFrom(start, partOfDay(0.8), place);
  return [middle - 1, middle, middle + 1].reduce((best, day) => (cover(day) > cover(best) ? day : best));
};

export interface Keeping {
  cycle: Cycle;
  number: number;
  rule: DayRule;
}

export const tithi = (number: number, rule: DayRule): Keeping => ({ cycle: CYCLES.tithi, number, rule });
export const star = (number: number, rule: DayRule): Keeping => ({ cycle: CYCLES.nakshatra, number, rule });

/** The days from `first` to `last` on which it is kept. */
export function keptDays({ cycle, number, rule }: Keeping, first: number, last: number, place: Place) {
  // Wide enough for any longitude.
  const from = (first - 2) * DAY;
  const earliest = cycle.serialAt(from);
  const latest = cycle.serialAt((last + 3) * DAY);
  const days: number[] = [];
  for (let serial = earliest + mod(number - 1 - earliest, cycle.parts); serial <= latest; serial += cycle.parts) {
    const start = cycle.endOf(serial - 1, from + (serial - earliest) * DAY);
    days.push(rule(start, cycle.endOf(serial, start), place));
  }
  return days.filter((day) => day >= first && day <= last);
}

/** Its one or two days in a Tamil month. A short month can miss a tithi, which is then kept just before it opens. */
export function keptInMonth(keeping: Keeping, serial: number, place: Place, system: DateSystem): number[] {
  const days = keptDays(keeping, firstDayOf(serial, place, system), firstDayOf(serial + 1, place, system) - 1, place);
  return days.length > 0 ? days : keptInMonth(keeping, serial - 1, place, system).slice(-1);
}

/** The months whose days can fall from `first` to `last`. */
export const monthsReaching = (first: number, last: number, place: Place, system: DateSystem) =>
  through(monthHolding(first, place, system), monthHolding(last + 2, place, system));
