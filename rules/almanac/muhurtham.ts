import type { Day } from '@/types/calendar';

import { CYCLES } from './cycles';
import { dayYogamOf } from './dailySheet';
import { partOfDay } from './daylight';
import { dayNumber, weekdayOn } from './days';
import { isKarinaal } from './karinaal';
import type { Place } from './place';
import { monthHolding, monthNumber } from './tamilDate';

/** Aadi, Purattasi and Margazhi. */
const AVOIDED_MONTHS = [4, 6, 9];
/** Tuesday and Saturday. */
const AVOIDED_WEEKDAYS = [2, 6];
const AVOIDED_TITHIS = [1, 8, 9, 15, 16, 23, 24, 29, 30];
const GOOD_STARS = [4, 5, 7, 8, 10, 12, 13, 14, 15, 17, 19, 21, 22, 23, 24, 26, 27];

/** Why a day is no muhurtham day. */
export type Flaw = { cause: 'month' | 'tithi' | 'star'; number: number } | { cause: 'weekday' | 'karinaal' | 'marana' };

export function moonAt(instant: number) {
  const { tithi, nakshatra, moonRasi } = CYCLES;
  return {
    tithi: tithi.numberOf(tithi.serialAt(instant)),
    star: nakshatra.numberOf(nakshatra.serialAt(instant)),
    rasi: moonRasi.numberOf(moonRasi.serialAt(instant)),
  };
}
export type Moon = ReturnType<typeof moonAt>;

const morning = partOfDay(0.2);

/** A day is judged by the moon of about 8:30, when most weddings are held. */
export const morningMoon = (day: number, place: Place) => moonAt(morning(day, place));

export const isWaxing = ({ tithi }: Moon) => tithi <= 15;

/** `serial` is the Vakyam month that holds the day. */
export function flawsOfDate(day: number, serial: number, place: Place) {
  const flaws: Flaw[] = [];
  if (AVOIDED_MONTHS.includes(monthNumber(serial))) flaws.push({ cause: 'month', number: monthNumber(serial) });
  if (AVOIDED_WEEKDAYS.includes(weekdayOn(day))) flaws.push({ cause: 'weekday' });
  if (isKarinaal(day, serial, place)) flaws.push({ cause: 'karinaal' });
  return flaws;
}

export function flawsOfMoon({ tithi, star }: Moon, weekday: number) {
  const flaws: Flaw[] = [];
  if (AVOIDED_TITHIS.includes(tithi)) flaws.push({ cause: 'tithi', number: tithi });
  if (!GOOD_STARS.includes(star)) flaws.push({ cause: 'star', number: star });
  if (dayYogamOf(weekday, star) === 'M') flaws.push({ cause: 'marana' });
  return flaws;
}

/** The morning's moon, if this is a muhurtham day. The tests that need no astronomy come first. */
export function muhurthamMoon(day: number, place: Place, serial = monthHolding(day, place, 'vakyam')) {
  if (flawsOfDate(day, serial, place).length > 0) return null;
  const moon = morningMoon(day, place);
  return flawsOfMoon(moon, weekdayOn(day)).length > 0 ? null : moon;
}

export const isMuhurtham = (date: Day, place: Place) => muhurthamMoon(dayNumber(date), place) !== null;
