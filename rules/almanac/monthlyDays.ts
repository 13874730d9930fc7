// The fasts and other days that come with every moon.
import type { Day, DayRange } from '@/types/calendar';

import { dateOf, dayNumber } from './days';
import { afternoon, first, keptDays, last, star, tithi, type DayRule, type Keeping } from './keptDays';
import type { Place } from './place';

const eachFortnight = (number: number, rule: DayRule) => [tithi(number, rule), tithi(number + 15, rule)];

export const AMAVASAI = tithi(30, afternoon);
export const POURNAMI = tithi(15, afternoon);
export const KRITHIGAI = star(3, last(0.8));

const FAST_RULES = {
  amavasai: [AMAVASAI],
  pournami: [POURNAMI],
  pradosham: eachFortnight(13, last(1)),
  ekadasi: eachFortnight(11, last(0)),
  sashti: [tithi(6, last(0.2))],
  krithigai: [KRITHIGAI],
  sankatahara: [tithi(19, first(1.2))],
  chathurthi: [tithi(4, first(0.5))],
  monthlySivarathri: [tithi(29, last(1.4))],
  thiruvonam: [star(22, last(0.8))],
  theipiraiSashti: [tithi(21, last(0.2))],
};

export const MONTHLY = { ...FAST_RULES, ashtami: eachFortnight(8, afternoon), navami: eachFortnight(9, afternoon) };

export type Fast = keyof typeof FAST_RULES;
export const FASTS = Object.keys(FAST_RULES) as Fast[];

/** The dates of the named fasts in a range. A name that is not a fast's is passed over. */
export const fastsIn = (names: readonly string[], { from, to }: DayRange, place: Place) =>
  FASTS.filter((name) => names.includes(name)).flatMap((name) =>
    FAST_RULES[name]
      .flatMap((keeping) => keptDays(keeping, dayNumber(from), dayNumber(to), place))
      .map((day) => ({ name, date: dateOf(day) })),
  );

/** Whichever of amavasai and pournami comes first from this date on, and in how many days. */
export function nextMoonDay(date: Day, place: Place) {
  const day = dayNumber(date);
  const wait = (keeping: Keeping) => Math.min(...keptDays(keeping, day, day + 16, place)) - day;
  const [dark, full] = [wait(AMAVASAI), wait(POURNAMI)];
  return { name: dark < full ? ('amavasai' as const) : ('pournami' as const), days: Math.min(dark, full) };
}
