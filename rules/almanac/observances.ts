import type { Day, DayRange } from '@/types/calendar';

import { elongation } from './cycles';
import { daylight, partOfDay } from './daylight';
import { dateOf, dayNumber, mod, through, weekdayOn } from './days';
import {
  afternoon,
  firstAt,
  keptDays,
  keptInMonth,
  lastAt,
  monthsReaching,
  star,
  tithi,
  type DayRule,
  type Keeping,
} from './keptDays';
import type { Place } from './place';
import { entryDay, firstDayOf, monthNumber } from './tamilDate';

const last = (share: number) => lastAt(partOfDay(share));
const first = (share: number) => firstAt(partOfDay(share));
const eachFortnight = (number: number, rule: DayRule) => [tithi(number, rule), tithi(number + 15, rule)];

const AMAVASAI = tithi(30, afternoon);
const POURNAMI = tithi(15, afternoon);

const MONTHLY = {
  amavasai: [AMAVASAI],
  pournami: [POURNAMI],
  pradosham: eachFortnight(13, last(1)),
  ekadasi: eachFortnight(11, last(0)),
  sashti: [tithi(6, last(0.2))],
  sankatahara: [tithi(19, first(1.2))],
  krithigai: [star(3, last(0.8))],
  ashtami: eachFortnight(8, afternoon),
  navami: eachFortnight(9, afternoon),
};

/** Its days in a Vakyam month. Festivals are public, so they do not follow the setting for the Tamil date. */
type InMonth = (serial: number, place: Place) => number[];

const kept =
  (keeping: Keeping, choose = (days: number[]) => days): InMonth =>
  (serial, place) =>
    choose(keptInMonth(keeping, serial, place, 'vakyam'));

const earlier = (days: number[]) => days.slice(0, 1);
const later = (days: number[]) => days.slice(-1);

/** Of two, the one nearer the full moon, unless the sun enters the month on that day. */
const karthigaiDeepam: InMonth = (serial, place) => {
  const fromFull = (day: number) => Math.abs(mod(elongation(daylight(day, place).set), 360) - 180);
  const entry = entryDay(serial, place, 'vakyam');
  const days = kept(star(3, last(0.9)))(serial, place).filter((day) => day !== entry);
  return earlier(days.sort((a, b) => fromFull(a) - fromFull(b)));
};

const FESTIVALS = {
  aadiPerukku: { month: 4, days: (serial, place) => [firstDayOf(serial, place, 'vakyam') + 17] },
  aadiAmavasai: { month: 4, days: kept(AMAVASAI) },
  mahalayaAmavasai: { month: 6, days: kept(AMAVASAI, earlier) },
  karthigaiDeepam: { month: 8, days: karthigaiDeepam },
  vaikuntaEkadasi: { month: 9, days: kept(tithi(11, last(0)), later) },
  thaiAmavasai: { month: 10, days: kept(AMAVASAI) },
  sivarathri: { month: 11, days: kept(tithi(29, first(1.5)), later) },
  panguniUthiram: { month: 12, days: kept(star(12, last(0.3)), later) },
} satisfies Record<string, { month: number; days: InMonth }>;

/** The dates of each month, from Chithirai. */
// prettier-ignore
const KARINAAL = [
  [6, 15], [7, 16, 17], [1, 6], [2, 10, 20], [2, 9, 28], [16, 29],
  [6, 20], [1, 10, 17], [6, 9, 11], [1, 2, 3, 11, 17], [15, 16, 17], [6, 15, 19],
];
const KARTHIGAI = 8;

const karinaal: InMonth = (serial, place) => {
  const opening = firstDayOf(serial, place, 'vakyam');
  const days = KARINAAL[monthNumber(serial) - 1]!.map((date) => opening + date - 1);
  const firstMonday = opening + mod(1 - weekdayOn(opening), 7);
  return monthNumber(serial) === KARTHIGAI && firstMonday !== opening ? [...days, firstMonday] : days;
};

export type Festival = keyof typeof FESTIVALS;
export type Observance = Festival | keyof typeof MONTHLY | 'karinaal';

export const isFestival = (name: Observance): name is Festival => name in FESTIVALS;

/** What each date of a range is kept as, festivals first. */
export function observances({ from, to }: DayRange, place: Place) {
  const [start, end] = [dayNumber(from), dayNumber(to)];
  const byDate = new Map<Day, Observance[]>(through(start, end).map((day) => [dateOf(day), []]));
  const add = (name: string, days: number[]) =>
    days.forEach((day) => byDate.get(dateOf(day))?.push(name as Observance));
  const months = monthsReaching(start, end, place, 'vakyam');

  for (const [name, { month, days }] of Object.entries(FESTIVALS)) {
    for (const serial of months) if (monthNumber(serial) === month) add(name, days(serial, place));
  }
  for (const [name, keepings] of Object.entries(MONTHLY)) {
    for (const keeping of keepings) add(name, keptDays(keeping, start, end, place));
  }
  for (const serial of months) add('karinaal', karinaal(serial, place));
  return byDate;
}

export const observancesOn = (date: Day, place: Place) => observances({ from: date, to: date }, place).get(date)!;

/** Whichever of amavasai and pournami comes first from this date on, and in how many days. */
export function nextMoonDay(date: Day, place: Place) {
  const day = dayNumber(date);
  const wait = (keeping: Keeping) => Math.min(...keptDays(keeping, day, day + 16, place)) - day;
  const [dark, full] = [wait(AMAVASAI), wait(POURNAMI)];
  return { name: dark < full ? ('amavasai' as const) : ('pournami' as const), days: Math.min(dark, full) };
}
