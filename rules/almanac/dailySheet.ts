// What a tear-off sheet reads from tables, by weekday and star.
import { slice, type AlmanacDay, type Span } from './almanacDay';
import { rasiAffected } from './chandrashtamam';
import { numberAfter, type ElementName } from './cycles';
import { through } from './days';

/** Uthiyogam, Amirtham, Labham, Dhanam, Sugam; Rogam, Soram, Visham. */
export type Gowri = 'U' | 'A' | 'L' | 'D' | 'S' | 'R' | 'C' | 'V';
/** Amirtha, Siddha, Marana. */
export type DayYogam = 'A' | 'S' | 'M';
export type Planet = (typeof HORAI_ORDER)[number];

// Each list starts on Sunday.
const GOWRI_BY_DAY = ['UARLDSCV', 'AVRLDSCU', 'RLDSCUVA', 'LDSCVUAR', 'DSCUAVRL', 'SCUVARLD', 'CUVARLDS'];
const GOWRI_BY_NIGHT = ['DSCVUARL', 'SCUAVRLD', 'CUVARLDS', 'UARLDSCV', 'AVRLDSCU', 'RLDSCUVA', 'LDSCUVAR'];
const SOOLAM = ['west', 'east', 'north', 'north', 'south', 'west', 'east'] as const;
/** A letter for each star. */
const DAY_YOGAMS = [
  'SSSASSSSSMSAASSMMMASAAMSSAA',
  'SSMAASASSMSSSSAMSSASMASSMSS',
  'SSSASMSSSSSASSSMSSASSSSMMAS',
  'MSASSSSSSSAAMSSSSSMAASMSASM',
  'ASMMMMAASASMSSASSSSSSSSMSSS',
  'ASSMSSSMMMSSASSSSMASSMSSSSA',
  'SSAASSSSMASMMMASSSSSSSSAMSM',
];

const BAD_GOWRI: Gowri[] = ['R', 'C', 'V'];
const HORAI_ORDER = ['sun', 'venus', 'mercury', 'moon', 'saturn', 'jupiter', 'mars'] as const;
const GOOD_HORAI: Planet[] = ['moon', 'mercury', 'jupiter', 'venus'];
const UPWARD_STARS = [4, 6, 8, 12, 21, 22, 23, 24, 26];
const DOWNWARD_STARS = [2, 3, 9, 10, 11, 16, 19, 20, 25];

export interface Slot<Name> extends Span {
  name: Name;
  good: boolean;
}

/** What holds for part of a day. An end that belongs on a later day's sheet is left out. */
export interface Stretch<Value> {
  value: Value;
  endsAt?: Date;
}

const dayAndNight = ({ sunrise, sunset, nextSunrise }: AlmanacDay, count: number) => [
  ...through(0, count - 1).map((n) => slice(+sunrise, +sunset, count, n)),
  ...through(0, count - 1).map((n) => slice(+sunset, +nextSunrise, count, n)),
];

/** Eight by day, then eight by night. A good name does not make yamagandam good. */
export function gowriTimes(day: AlmanacDay): Slot<Gowri>[] {
  const names = GOWRI_BY_DAY[day.weekday]! + GOWRI_BY_NIGHT[day.weekday]!;
  return dayAndNight(day, 8).map((span, n) => {
    const name = names[n] as Gowri;
    return { ...span, name, good: !BAD_GOWRI.includes(name) && +span.start !== +day.yamagandam.start };
  });
}

/** Twelve by day, then twelve by night. The planets follow one another unbroken from Sunday's sunrise. */
export const horaiTimes = (day: AlmanacDay): Slot<Planet>[] =>
  dayAndNight(day, 12).map((span, n) => {
    const name = HORAI_ORDER[(day.weekday * 24 + n) % 7]!;
    return { ...span, name, good: GOOD_HORAI.includes(name) };
  });

/** The element at sunrise, any that fall wholly before the next sunrise, and the one that follows them. */
export function stretchesOf(day: AlmanacDay, name: ElementName): Stretch<number>[] {
  const ending = [day[name], ...day[name].between].map(({ number, endsAt }) => ({ value: number, endsAt }));
  return [...ending, { value: numberAfter(name, ending.at(-1)!.value) }];
}

const beforeNextSunrise = (day: AlmanacDay, name: ElementName) =>
  stretchesOf(day, name).slice(0, day[name].endsAt < day.nextSunrise ? undefined : 1);

export const dayYogamOf = (weekday: number, star: number) => DAY_YOGAMS[weekday]![star - 1] as DayYogam;

/** It changes with the star, and at sunrise with the weekday, so the last has no end of its own. */
export const dayYogams = (day: AlmanacDay): Stretch<DayYogam>[] =>
  beforeNextSunrise(day, 'nakshatra')
    .map(({ value, endsAt }, n, all) => ({
      value: dayYogamOf(day.weekday, value),
      endsAt: all[n + 1] && endsAt,
    }))
    .filter(({ value }, n, all) => value !== all[n + 1]?.value);

/** The one or two birth rasis that have it on this day. */
export const chandrashtamam = (day: AlmanacDay): Stretch<number>[] =>
  beforeNextSunrise(day, 'moonRasi').map(({ value, endsAt }) => ({ value: rasiAffected(value), endsAt }));

export const soolam = (day: AlmanacDay) => SOOLAM[day.weekday]!;

export const nokku = ({ nakshatra: { number } }: AlmanacDay): 'up' | 'down' | 'level' =>
  UPWARD_STARS.includes(number) ? 'up' : DOWNWARD_STARS.includes(number) ? 'down' : 'level';
