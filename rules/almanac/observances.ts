import type { Day, DayRange } from '@/types/calendar';

import { dateOf, dayNumber, through } from './days';
import { festivalsIn, type Festival } from './festivals';
import { isKarinaal } from './karinaal';
import { keptDays } from './keptDays';
import { FASTS, fastsIn, MONTHLY, type Fast } from './monthlyDays';
import { isWaxing, muhurthamMoon } from './muhurtham';
import type { Place } from './place';
import { monthHolding } from './tamilDate';

type DayKind = 'waxingMuhurtham' | 'waningMuhurtham' | 'karinaal';
export type Observance = Festival | keyof typeof MONTHLY | DayKind;

export const isFast = (name: Observance): name is Fast => FASTS.includes(name as Fast);

function kindOf(day: number, place: Place): DayKind | null {
  const month = monthHolding(day, place, 'vakyam');
  const moon = muhurthamMoon(day, place, month);
  if (moon) return isWaxing(moon) ? 'waxingMuhurtham' : 'waningMuhurtham';
  return isKarinaal(day, month, place) ? 'karinaal' : null;
}

/** What each date of a range is kept as, festivals first. */
export function observances(range: DayRange, place: Place): Map<Day, Observance[]> {
  const [from, to] = [dayNumber(range.from), dayNumber(range.to)];
  const kept = through(from, to).map((): Observance[] => []);
  const add = (name: Observance, day: number) => kept[day - from]!.push(name);

  for (const { name, date } of festivalsIn(range, place)) add(name, dayNumber(date));
  for (const [name, keepings] of Object.entries(MONTHLY)) {
    for (const keeping of keepings) for (const day of keptDays(keeping, from, to, place)) add(name as Observance, day);
  }
  for (let day = from; day <= to; day++) {
    const kind = kindOf(day, place);
    if (kind) add(kind, day);
  }
  return new Map(kept.map((names, index) => [dateOf(from + index), names]));
}

export const observancesOn = (date: Day, place: Place) => observances({ from: date, to: date }, place).get(date)!;

/** The dates of one observance in a range, in order, without working out the others. */
export function datesKeptAs(name: Fast | DayKind, range: DayRange, place: Place): Day[] {
  if (isFast(name))
    return fastsIn([name], range, place)
      .map(({ date }) => date)
      .sort();
  return through(dayNumber(range.from), dayNumber(range.to))
    .filter((day) => kindOf(day, place) === name)
    .map(dateOf);
}
