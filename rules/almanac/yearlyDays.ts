// Star birthdays and remembrance days.
import type { Day, DayRange } from '@/types/calendar';

import { daylight } from './daylight';
import { dateOf, dayNumber, MINUTE } from './days';
import { afternoon, keptInMonth, lastAt, monthsReaching, star, tithi } from './keptDays';
import type { Place } from './place';
import { entryDay, monthNumber, openingYear, type DateSystem } from './tamilDate';

export interface Yearly {
  kind: 'star' | 'remembrance';
  /** 1 is Chithirai. */
  month: number;
  /** The star, or the tithi. */
  number: number;
}

export interface YearlyDay {
  date: Day;
  /** When it comes twice in the month, the day that some families keep instead. */
  other?: Day;
}

const TWELVE_NAZHIGAI = 12 * 24 * MINUTE;
const forenoon = lastAt((day, place) => daylight(day, place).rise + TWELVE_NAZHIGAI);

/** A stored month and number as a `Yearly`, unless one is missing or out of range. */
export const yearlyOf = (kind: Yearly['kind'], month: number | null, number: number | null): Yearly | null =>
  month && month <= 12 && number && number <= (kind === 'star' ? 27 : 30) ? { kind, month, number } : null;

/** Of a month's two days the second is usual, unless the sun enters a month on it and not on the first. */
export function usualFirst(days: number[], serial: number, place: Place, system: DateSystem) {
  if (days.length < 2) return days;
  const [first, second] = days as [number, number];
  const secondIsSpoilt = second === entryDay(serial + 1, place, system) && first !== entryDay(serial, place, system);
  return secondIsSpoilt ? days : [second, first];
}

/** Its day in the Tamil year that opens in April of `year`. */
export function yearlyDay({ kind, month, number }: Yearly, year: number, place: Place, system: DateSystem): YearlyDay {
  const keeping = kind === 'star' ? star(number, forenoon) : tithi(number, afternoon);
  const serial = year * 12 + month - 1;
  const [date, other] = usualFirst(keptInMonth(keeping, serial, place, system), serial, place, system).map(dateOf);
  return other ? { date: date!, other } : { date: date! };
}

/** The Tamil months whose yearly days can fall in a range. */
export const tamilMonthsIn = ({ from, to }: DayRange, place: Place, system: DateSystem) =>
  monthsReaching(dayNumber(from), dayNumber(to), place, system).map((serial) => ({
    year: openingYear(serial),
    month: monthNumber(serial),
  }));
