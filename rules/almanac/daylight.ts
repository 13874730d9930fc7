import { remembered } from '@/utils/remembered';

import { DAY, J2000 } from './days';
import type { Place } from './place';
import { ayanamsa, sun } from './sky';
import { civilDay, clockInstant } from './zone';

const RADIAN = Math.PI / 180;
/** The sine of the height of the sun's centre when its upper edge shows on a level horizon. */
const HORIZON = Math.sin(-0.8309 * RADIAN);
/** Only beyond this longitude do some zones keep the date of the other side of the date line. */
const PACIFIC = 140;

export function meanNoon(day: number, { lon, tz }: Place) {
  const noon = (day + 0.5 - lon / 360) * DAY;
  return Math.abs(lon) < PACIFIC ? noon : noon + (day - civilDay(noon, tz)) * DAY;
}

/** When the sun meets the horizon before (-1) or after (1) noon, or `NaN` if it does not. */
function crossing(noon: number, side: -1 | 1, { lat, lon }: Place) {
  const noonDays = (noon - J2000) / DAY;
  const centuries = noonDays / 36525;
  const tilt = (23.43929 - 0.0130042 * centuries) * RADIAN;
  const precession = ayanamsa(centuries);
  const siderealNoon = 280.46061837 + 360.98564736629 * noonDays + lon;
  let fromNoon = side / 4;
  for (let pass = 0; pass < 3 && !Number.isNaN(fromNoon); pass++) {
    const longitude = (sun(noon + fromNoon * DAY) + precession) * RADIAN;
    const ascension = Math.atan2(Math.cos(tilt) * Math.sin(longitude), Math.cos(longitude)) / RADIAN;
    const declination = Math.asin(Math.sin(tilt) * Math.sin(longitude));
    const halfArc = Math.acos(
      (HORIZON - Math.sin(lat * RADIAN) * Math.sin(declination)) / (Math.cos(lat * RADIAN) * Math.cos(declination)),
    );
    const turns = (siderealNoon - ascension) / 360;
    fromNoon = ((side * halfArc) / RADIAN - 360 * (turns - Math.round(turns))) / 360.98564736629;
  }
  return Math.round(noon + fromNoon * DAY);
}

function riseAndSet(day: number, place: Place) {
  const noon = meanNoon(day, place);
  const rise = crossing(noon, -1, place);
  const set = crossing(noon, 1, place);
  return Number.isNaN(rise + set)
    ? { rise: clockInstant(day, 6 * 60, place.tz), set: clockInstant(day, 18 * 60, place.tz), approximate: true }
    : { rise, set, approximate: false };
}

const DAYS_KEPT = 1024;
const PLACES_KEPT = 4;
const daylightAt = remembered(
  (place: Place) => remembered((day: number) => riseAndSet(day, place), DAYS_KEPT),
  PLACES_KEPT,
);

/** Sunrise and sunset. Where the sun does not both rise and set, 06:00 and 18:00 stand in for them. */
export const daylight = (day: number, place: Place) => daylightAt(place)(day);

/** A moment that comes once a day. */
export type Moment = (day: number, place: Place) => number;

/** 0 is sunrise and 1 is sunset. More than 1 reaches into the night. */
export const partOfDay =
  (share: number): Moment =>
  (day, place) => {
    const { rise, set } = daylight(day, place);
    return rise + share * (set - rise);
  };

/** The first day whose `moment` is not before the instant. */
export function firstDayFrom(instant: number, moment: Moment, place: Place) {
  let day = Math.floor(instant / DAY);
  while (moment(day, place) >= instant) day--;
  do day++;
  while (moment(day, place) < instant);
  return day;
}
