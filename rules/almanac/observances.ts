import type { Day, DayRange } from '@/types/calendar';

import { dateOf, dayNumber, through } from './days';
import { festivalsIn, type Festival } from './festivals';
import { isKarinaal } from './karinaal';
import { keptDays } from './keptDays';
import { MONTHLY } from './monthlyDays';
import { isWaxing, muhurthamMoon } from './muhurtham';
import type { Place } from './place';
import { monthHolding } from './tamilDate';

export type Observance = Festival | keyof typeof MONTHLY | 'waxingMuhurtham' | 'waningMuhurtham' | 'karinaal';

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
    const month = monthHolding(day, place, 'vakyam');
    const moon = muhurthamMoon(day, place, month);
    if (moon) add(isWaxing(moon) ? 'waxingMuhurtham' : 'waningMuhurtham', day);
    else if (isKarinaal(day, month, place)) add('karinaal', day);
  }
  return new Map(kept.map((names, index) => [dateOf(from + index), names]));
}

export const observancesOn = (date: Day, place: Place) => observances({ from: date, to: date }, place).get(date)!;
