import { weekdayOn } from './days';
import type { Place } from './place';
import { firstDayOf, monthNumber } from './tamilDate';

/** The dates of each month, from Chithirai. */
// prettier-ignore
const KARINAAL = [
  [6, 15], [7, 16, 17], [1, 6], [2, 10, 20], [2, 9, 28], [16, 29],
  [6, 20], [1, 10, 17], [6, 9, 11], [1, 2, 3, 11, 17], [15, 16, 17], [6, 15, 19],
];
const KARTHIGAI = 8;
const MONDAY = 1;

/** `serial` is the Vakyam month that holds the day. */
export function isKarinaal(day: number, serial: number, place: Place) {
  const month = monthNumber(serial);
  const date = day - firstDayOf(serial, place, 'vakyam') + 1;
  return KARINAAL[month - 1]!.includes(date) || (month === KARTHIGAI && date <= 7 && weekdayOn(day) === MONDAY);
}
