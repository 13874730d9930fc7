import type { Day } from '@/types/calendar';

import { CYCLES, elongation, type Cycle, type ElementName } from './cycles';
import { daylight } from './daylight';
import { dayNumber, mod, weekdayOn } from './days';
import type { Place } from './place';

export interface Turn {
  number: number;
  endsAt: Date;
}

/** What is in force at sunrise. */
export interface Element extends Turn {
  /** Those that follow it and are over before the next sunrise. */
  between: Turn[];
}

export interface Span {
  start: Date;
  end: Date;
}

export interface AlmanacDay extends Record<ElementName, Element> {
  date: Day;
  /** 0 is Sunday. */
  weekday: number;
  sunrise: Date;
  sunset: Date;
  nextSunrise: Date;
  /** The sun does not rise or set, so 06:00 and 18:00 are used. */
  approximate: boolean;
  /** At midday: 0 is the new moon, and 0.5 the full moon. */
  moonPhase: number;
  nallaNeram: Span[];
  rahuKalam: Span;
  yamagandam: Span;
  kuligai: Span;
}

// From Sunday: which eighth of the daylight.
const RAHU_KALAM = [8, 2, 7, 5, 6, 4, 3];
const YAMAGANDAM = [5, 4, 3, 2, 1, 7, 6];
const KULIGAI = [7, 6, 5, 4, 3, 2, 1];
// From Sunday: the printed starts, as hours of a day that runs from 6 to 18.
const FIRST_NALLA_NERAM = [7.5, 6.5, 7.5, 9.5, 10.5, 9.5, 7.5];
const SECOND_NALLA_NERAM = [15.5, 16.5, 16.5, 16.5, 12.5, 16.5, 16.5];

/** One of `count` equal parts of a stretch of time, after `skipped` of them. */
export const slice = (from: number, to: number, count: number, skipped: number): Span => ({
  start: new Date(from + ((to - from) * skipped) / count),
  end: new Date(from + ((to - from) * (skipped + 1)) / count),
});

function elementAt(cycle: Cycle, sunrise: number, nextSunrise: number): Element {
  const turn = (serial: number) => ({ number: cycle.numberOf(serial), endsAt: new Date(cycle.endOf(serial, sunrise)) });
  const first = cycle.serialAt(sunrise);
  const tomorrows = cycle.serialAt(nextSunrise);
  const between: Turn[] = [];
  for (let serial = first + 1; serial < tomorrows; serial++) between.push(turn(serial));
  return { ...turn(first), between };
}

/** The day that runs from this date's sunrise to the next. */
export function almanacDay(date: Day, place: Place): AlmanacDay {
  const day = dayNumber(date);
  const weekday = weekdayOn(day);
  const { rise, set, approximate } = daylight(day, place);
  const nextRise = daylight(day + 1, place).rise;
  const eighth = (table: number[]) => slice(rise, set, 8, table[weekday]! - 1);
  return {
    date,
    weekday,
    sunrise: new Date(rise),
    sunset: new Date(set),
    nextSunrise: new Date(nextRise),
    approximate,
    tithi: elementAt(CYCLES.tithi, rise, nextRise),
    nakshatra: elementAt(CYCLES.nakshatra, rise, nextRise),
    yogam: elementAt(CYCLES.yogam, rise, nextRise),
    karanam: elementAt(CYCLES.karanam, rise, nextRise),
    moonRasi: elementAt(CYCLES.moonRasi, rise, nextRise),
    moonPhase: mod(elongation((rise + set) / 2), 360) / 360,
    nallaNeram: [FIRST_NALLA_NERAM, SECOND_NALLA_NERAM].map((starts) => slice(rise, set, 12, starts[weekday]! - 6)),
    rahuKalam: eighth(RAHU_KALAM),
    yamagandam: eighth(YAMAGANDAM),
    kuligai: eighth(KULIGAI),
  };
}
