import type { Time } from '@/types/calendar';
import { remembered } from '@/utils/remembered';

import { DAY, HOUR, MINUTE } from './days';

const ZONES_KEPT = 8;

const clockOf = remembered(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    }),
  ZONES_KEPT,
);

/** What the zone's calendar and clock read, to the minute, counted like an instant. */
function reading(instant: number, tz: string) {
  // Only the digits are used, because phones differ in what they put between them.
  const [date, hour, minute] = clockOf(tz).format(instant).match(/\d+/g)!.map(Number);
  const utcDay = Math.floor(instant / DAY);
  const day = [utcDay - 1, utcDay + 1].find((near) => new Date(near * DAY).getUTCDate() === date) ?? utcDay;
  return day * DAY + hour! * HOUR + minute! * MINUTE;
}

export const civilDay = (instant: number, tz: string) => Math.floor(reading(instant, tz) / DAY);

/** The instant when the zone's clock reads so many minutes past that day's midnight. */
export function clockInstant(day: number, minutes: number, tz: string) {
  const wanted = day * DAY + minutes * MINUTE;
  const guess = 2 * wanted - reading(wanted, tz);
  // The clocks may change between the first look and the guess.
  return guess + wanted - reading(guess, tz);
}

export const clockTime = (instant: number, tz: string): Time =>
  new Date(reading(instant, tz)).toISOString().slice(11, 16);
