import type { Span, TamilDate } from '@/rules/almanac';
import { dayOf, daysBetween, timeOf } from '@/rules/dates';
import type { Day } from '@/types/calendar';
import type { Bilingual, Phrase } from '@/types/phrase';

import { almanac } from './almanac';
import { ELEMENT_NAMES, tamilMonthName } from './almanacNames';
import { wordsIn } from './words';

const spaced = (first: Bilingual, second: Bilingual) => ({
  ta: `${first.ta} ${second.ta}`,
  en: `${first.en} ${second.en}`,
});

/** தை 6 */
export const tamilDayWords = ({ month, day }: TamilDate) =>
  spaced(tamilMonthName(month), { ta: `${day}`, en: `${day}` });

/** வளர்பிறை திரயோதசி. Pournami and amavasai need no fortnight. */
export function tithiWords(number: number) {
  const name = ELEMENT_NAMES.tithi(number);
  return number % 15 === 0 ? name : spaced(number < 15 ? almanac.waxing : almanac.waning, name);
}

const nearestMinute = (instant: Date) => new Date(+instant + 30_000);

export const clockWords = (instant: Date) => ({ time: timeOf(nearestMinute(instant)) });

/** காலை 9:30 – 10:30, or 9:30 – 10:30 am */
export function spanWords({ start, end }: Span, dash = ' – '): Bilingual {
  const [from, to] = [clockWords(start), clockWords(end)];
  const ending = wordsIn.en.say(to);
  return {
    ta: wordsIn.ta.say(from) + dash + wordsIn.ta.say(to).split(' ')[1],
    en: wordsIn.en.say(from).replace(ending.slice(-3), '') + dash + ending,
  };
}

/** An instant's date, and its time as it reads after a date. */
export function datedClockWords(instant: Date) {
  const clock = clockWords(instant);
  // After the name of a day, "midnight" would be read as that day's end. Wall calendars say "early morning".
  const time = { ta: wordsIn.ta.say(clock).replace('நள்ளிரவு', 'அதிகாலை'), en: wordsIn.en.say(clock) };
  return { day: dayOf(nearestMinute(instant)), time };
}

/** When something on a date's page ends. An end after midnight says so. */
export function untilWords(end: Date, date: Day): Phrase {
  const { day, time } = datedClockWords(end);
  const key = (['until', 'untilNextDay'] as const)[daysBetween(date, day)] ?? 'untilDate';
  return { key: `almanac.${key}`, values: { time, date: { day } } };
}
