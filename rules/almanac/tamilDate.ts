// A month's serial is 12 × the year in which its Tamil year opens, plus its place from Chithirai (0) to Panguni (11).
import type { Day } from '@/types/calendar';

import { SUN_RASI } from './cycles';
import { firstDayFrom, partOfDay } from './daylight';
import { DAY, dayNumber, HOUR, MINUTE, mod } from './days';
import type { Place } from './place';
import { civilDay } from './zone';

export type DateSystem = 'vakyam' | 'thirukanitham';

export interface TamilDate {
  /** 1 is Chithirai. */
  month: number;
  day: number;
  /** Its place in the cycle of sixty names: 1 is Prabhava. */
  year: number;
}

const PRABHAVA = 1987;
const IST = 5.5 * HOUR;
const VAKYAM_NEW_YEAR_2025 = 1_744_577_940;
const VAKYAM_YEAR_SECONDS = 31_558_350;
/** When each month is entered, and the time in India from which an entry counts for the next day. */
const VAKYAM_MONTHS: [secondsIntoYear: number, hour: number, minute: number][] = [
  [0, 18, 21],
  [2_671_968, 18, 37],
  [5_385_216, 18, 45],
  [8_116_368, 18, 41],
  [10_835_376, 18, 27],
  [13_516_896, 18, 10],
  [16_148_304, 17, 52],
  [18_731_832, 17, 38],
  [21_281_208, 17, 30],
  [23_816_880, 17, 33],
  [26_361_744, 17, 46],
  [28_937_040, 18, 3],
];

export const monthNumber = (serial: number) => mod(serial, 12) + 1;
export const openingYear = (serial: number) => Math.floor(serial / 12);

function vakyamMonth(serial: number) {
  const [secondsIntoYear, hour, minute] = VAKYAM_MONTHS[mod(serial, 12)]!;
  const entry = (VAKYAM_NEW_YEAR_2025 + (openingYear(serial) - 2025) * VAKYAM_YEAR_SECONDS + secondsIntoYear) * 1000;
  const entered = Math.floor((entry + IST) / DAY);
  return { entry, entered, first: mod(entry + IST, DAY) < hour * HOUR + minute * MINUTE ? entered : entered + 1 };
}

/** When the Lahiri sun enters a month. Its rasis are counted from Chithirai of 1999. */
export const lahiriEntry = (serial: number) => SUN_RASI.endOf(serial - 1999 * 12 - 1, vakyamMonth(serial).entry);

/** The day on which the sun enters the month: its first day, or the one before. */
export const entryDay = (serial: number, place: Place, system: DateSystem) =>
  system === 'vakyam' ? vakyamMonth(serial).entered : civilDay(lahiriEntry(serial), place.tz);

export const firstDayOf = (serial: number, place: Place, system: DateSystem) =>
  system === 'vakyam' ? vakyamMonth(serial).first : firstDayFrom(lahiriEntry(serial), partOfDay(1), place);

/** The serial of the month that holds a day. */
export function monthHolding(day: number, place: Place, system: DateSystem) {
  // One Tamil month opens in the middle of each Gregorian one, Chithirai in April.
  const date = new Date(day * DAY);
  const opening = date.getUTCFullYear() * 12 + date.getUTCMonth() - 3;
  return day >= firstDayOf(opening, place, system) ? opening : opening - 1;
}

export function tamilDate(date: Day, place: Place, system: DateSystem): TamilDate {
  const day = dayNumber(date);
  const serial = monthHolding(day, place, system);
  return {
    month: monthNumber(serial),
    day: day - firstDayOf(serial, place, system) + 1,
    year: mod(openingYear(serial) - PRABHAVA, 60) + 1,
  };
}
