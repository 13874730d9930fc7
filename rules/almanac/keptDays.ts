// A tithi or a star may cover two sunrises or none. These rules give each one exactly one day on which it is kept.
import { CYCLES, type Cycle } from './cycles';
import { daylight, firstDayFrom, meanNoon, partOfDay, type Moment } from './daylight';
import { DAY, J2000, mod, through } from './days';
import type { Place } from './place';
import { MEAN_ELONGATION, MEAN_MOON, type MeanMotion } from './sky';
import { firstDayOf, monthHolding, type DateSystem } from './tamilDate';

export type DayRule = (start: number, end: number, place: Place) => number;

/** The last day whose `moment` comes before it ends. */
export const lastAt =
  (moment: Moment): DayRule =>
  (_, end, place) =>
    firstDayFrom(end, moment, place) - 1;

/** The last day that reaches this share of its daylight before it ends. */
export const last = (share: number) => lastAt(partOfDay(share));

/** The first day that reaches this share of its daylight after it starts. */
export const first =
  (share: number): DayRule =>
  (start, _, place) =>
    firstDayFrom(start, partOfDay(share), place);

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
  mean: MeanMotion;
  number: number;
  rule: DayRule;
}

const keepingOf =
  (cycle: Cycle, mean: MeanMotion) =>
  (number: number, rule: DayRule): Keeping => ({ cycle, mean, number, rule });

export const tithi = keepingOf(CYCLES.tithi, MEAN_ELONGATION);
export const star = keepingOf(CYCLES.nakshatra, MEAN_MOON);

/** A span comes within 30 hours of the noon of its day, and mean motion misplaces it by less than a day. */
const REACH = 2.25 * DAY;

/** The serials of the spans that may be kept on these days. It is arithmetic, and asks for no position of the moon. */
export function spansNear({ cycle, mean, number }: Keeping, from: number, to: number, place: Place) {
  const serialAt = (instant: number) =>
    Math.floor(((mean.start + (mean.pace * (instant - J2000)) / DAY) * cycle.parts) / 360);
  const earliest = serialAt(meanNoon(from, place) - REACH);
  const latest = serialAt(meanNoon(to, place) + REACH);
  const serials: number[] = [];
  for (let serial = earliest + mod(number - 1 - earliest, cycle.parts); serial <= latest; serial += cycle.parts)
    serials.push(serial);
  return serials;
}

/** The day on which one span is kept. */
export function keptDay({ cycle, mean, rule }: Keeping, serial: number, place: Place) {
  const meanStart = J2000 + (((serial * 360) / cycle.parts - mean.start) / mean.pace) * DAY;
  const start = cycle.endOf(serial - 1, meanStart);
  return rule(start, cycle.endOf(serial, start), place);
}

/** The days of a range on which it is kept. */
export const keptDays = (keeping: Keeping, from: number, to: number, place: Place) =>
  spansNear(keeping, from, to, place)
    .map((serial) => keptDay(keeping, serial, place))
    .filter((day) => day >= from && day <= to);

/** Its one or two days in a Tamil month. A short month can miss a tithi, which is then kept just before it opens. */
export function keptInMonth(keeping: Keeping, serial: number, place: Place, system: DateSystem): number[] {
  const days = keptDays(keeping, firstDayOf(serial, place, system), firstDayOf(serial + 1, place, system) - 1, place);
  return days.length > 0 ? days : keptInMonth(keeping, serial - 1, place, system).slice(-1);
}

/** The months whose days can fall in a range. */
export const monthsReaching = (from: number, to: number, place: Place, system: DateSystem) =>
  through(monthHolding(from, place, system), monthHolding(to + 2, place, system));
