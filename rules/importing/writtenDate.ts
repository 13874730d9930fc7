import { FIRST_DAY, LAST_DAY } from '@/constants/limits';
import { MONTHS, SHORT_MONTHS, WEEKDAYS } from '@/locales/calendarWords';
import type { Day } from '@/types/calendar';
import type { DateOrder } from '@/types/importing';

import { addDays, dayOf, instantOf } from '../dates';
import { tidyLine, westernDigits } from '../text';
import type { Household } from './cells';
import { bare } from './vocabulary';

const MONTH_NUMBERS = new Map([
  ...[MONTHS, SHORT_MONTHS]
    .flatMap((names) => Object.values(names))
    .flatMap((names) => names.map((name, index) => [bare(name), index + 1] as const)),
  ...Object.entries({ sept: 9, பெப்ரவரி: 2, மார்: 3, ஆகஸ்டு: 8 }),
]);
const WEEKDAY = new RegExp(`^(?:sun|mon|tue|wed|thu|fri|sat|${WEEKDAYS.ta.join('|')})`);
const DAY_AND_MONTH = new RegExp(
  `(?:${WEEKDAY.source}\\S*|^)[^\\p{L}\\d]*(\\d\\d?)[^\\p{L}\\d]+(\\d\\d?)(?!\\d)`,
  'iu',
);
const FIGURES = /^(\d+)[-/.](\d+)[-/.](\d+)$/;
const TIME = /(?:t|,? )\d{1,2}:\d\d.*$/;
const UTC_STAMP = /^\d{4}-\d\d-\d\d[T ](\d\d:\d\d)[\d:.]* ?(?:Z|UTC|GMT|\+00(?::?00)?)$/i;
/** Seconds or milliseconds since 1970. */
const EPOCH_STAMP = /^1\d{9}(?:\d{3})?$/;
/** How phone books write a birthday with no year. Apple's gives it the year 1604. */
export const YEARLESS = /^(?:--|(?:0000|1604)-?)(\d\d)-?(\d\d)$/;
/** Spreadsheets count days from here. */
const SERIAL_ZERO = '1899-12-30';

const partsOf = (text: string) =>
  FIGURES.exec(text)?.slice(1) ??
  (
    westernDigits(tidyLine(text))
      .toLowerCase()
      .replace(TIME, '')
      .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .match(/\d+|[\p{L}\p{M}]+/gu) ?? []
  ).filter((part) => !WEEKDAY.test(part));

function dayFrom(year: string, month: string, date: string, today: Day): Day | null {
  const century = +today.slice(0, 2) - (year > today.slice(2, 4) ? 1 : 0);
  const monthNumber = String(MONTH_NUMBERS.get(month) ?? month);
  const day = `${year.length === 2 ? century : ''}${year}-${monthNumber.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return day >= FIRST_DAY && day <= LAST_DAY && dayOf(instantOf(day)) === day ? day : null;
}

/** A date as people and spreadsheets write it. `order` counts only where both day and month are numbers. */
export function readDate(text: string, order: DateOrder, { today, dayAt = dayOf }: Household): Day | null {
  if (EPOCH_STAMP.test(text)) return dayAt(new Date(+text.padEnd(13, '0')));
  if (/^\s*\d{5}(\.\d+)?\s*$/.test(text)) {
    const day = addDays(SERIAL_ZERO, Math.floor(+text));
    return day <= LAST_DAY ? day : null;
  }
  const [first, second, third, ...rest] = partsOf(text);
  if (!first || !second || !third || rest.length > 0) return null;
  if (/^\d{4}$/.test(first)) {
    const day = dayFrom(first, second, third, today);
    const time = UTC_STAMP.exec(text)?.[1];
    // Midnight in UTC is how programs write a date that has no time.
    const instant = day && time && time !== '00:00' ? Date.parse(`${day}T${time}:00Z`) : NaN;
    return Number.isNaN(instant) ? day : dayAt(new Date(instant));
  }
  const monthLeads = MONTH_NUMBERS.has(first) || (order === 'monthFirst' && !MONTH_NUMBERS.has(second));
  return monthLeads ? dayFrom(third, first, second, today) : dayFrom(third, second, first, today);
}

/**
 * Day first, unless more of the dates can only be read month first than only day first.
 * `doubtful` is a date that the other order would read as another day.
 */
export function dateOrderOf(texts: Iterable<string>): { order: DateOrder; doubtful?: string } {
  let lead = 0;
  let doubtful: string | undefined;
  for (const text of texts) {
    const [, first, second] = DAY_AND_MONTH.exec(westernDigits(text)) ?? [];
    if (!first || !second || +first === +second || YEARLESS.test(text.trim())) continue;
    if (+first <= 12 && +second <= 12) doubtful ??= text;
    lead += Number(+first > 12) - Number(+second > 12);
  }
  return { order: lead < 0 ? 'monthFirst' : 'dayFirst', doubtful };
}
