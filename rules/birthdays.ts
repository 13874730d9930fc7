import type { Day, DayRange } from '@/types/calendar';

import { addMonths, dayOf, instantOf, isWithin } from './dates';

const LEAP_YEAR = 2000;

/** A `mm-dd` birthday as a date in a year that has every day. */
const inLeapYear = (birthday: string): Day => `${LEAP_YEAR}-${birthday}`;

/** Whether the calendar has this birthday in that year, or without one in any year. */
export const isRealBirthday = (birthday: string, year: number | null) => {
  const day = `${year ?? LEAP_YEAR}-${birthday}`;
  return dayOf(instantOf(day)) === day;
};

/** 29 February is kept on the 28th in other years. */
export const birthdayIn = (birthday: string, year: number) => addMonths(inLeapYear(birthday), (year - LEAP_YEAR) * 12);

export const yearOf = (day: Day) => Number(day.slice(0, 4));

export const birthdaysWithin = (birthday: string, birthYear: number | null, range: DayRange): Day[] =>
  Array.from({ length: yearOf(range.to) - yearOf(range.from) + 1 }, (_, index) => yearOf(range.from) + index)
    .filter((year) => year >= (birthYear ?? 0))
    .map((year) => birthdayIn(birthday, year))
    .filter((day) => isWithin(day, range));

/** Completed years. With only a year of birth, the age reached in that day's year. */
export function ageOn(day: Day, birthday: string | null, birthYear: number | null) {
  if (!birthYear) return null;
  const age = yearOf(day) - birthYear - Number(!!birthday && day < birthdayIn(birthday, yearOf(day)));
  return age < 0 ? null : age;
}
