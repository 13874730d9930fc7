import { addDays, weekdayOf } from '@/rules/dates';
import { formatMoney } from '@/rules/money';
import type { Day, Month, Period, Time } from '@/types/calendar';
import type { Language, Phrase, PhraseValues } from '@/types/phrase';
import { remembered } from '@/utils/remembered';

import type { TextKey } from '.';
import { DAY_PARTS, MONTHS, SHORT_MONTHS, WEEKDAYS } from './calendarWords';
import { translate } from './i18n';

const NEAR = ['yesterday', 'today', 'tomorrow'] as const;
const daysNear = remembered((today: Day) => NEAR.map((_, index) => addDays(today, index - 1)), 1);

function createWords(lang: Language) {
  const monthIndex = (date: Day | Month) => +date.slice(5, 7) - 1;
  const shortMonth = (date: Day | Month) => SHORT_MONTHS[lang][monthIndex(date)]!;
  const month = (date: Day | Month) => `${MONTHS[lang][monthIndex(date)]} ${date.slice(0, 4)}`;
  const weekday = (date: Day) => WEEKDAYS[lang][weekdayOf(date)]!;
  const day = (date: Day) => `${+date.slice(8)} ${shortMonth(date)} ${date.slice(0, 4)}`;
  const dayAndMonth = (date: Day) =>
    lang === 'ta' ? `${shortMonth(date)} ${+date.slice(8)}` : `${+date.slice(8)} ${shortMonth(date)}`;

  function time(value: Time) {
    const hour = +value.slice(0, 2);
    const clock = `${hour % 12 || 12}${value.slice(2)}`;
    return lang === 'ta'
      ? `${DAY_PARTS.find(([until]) => hour < until)![1]} ${clock}`
      : `${clock} ${hour < 12 ? 'am' : 'pm'}`;
  }

  const plainText = remembered((key: TextKey) => translate(lang, key));

  function t(key: TextKey, values?: PhraseValues): string {
    if (!values) return plainText(key);
    const replace = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, typeof value === 'number' ? value : say(value)]),
    );
    return translate(lang, key, { replace, count: typeof values.count === 'number' ? values.count : undefined });
  }

  function say(phrase: Phrase | null | undefined): string {
    if (!phrase || typeof phrase === 'string') return phrase ?? '';
    if (Array.isArray(phrase)) return phrase.map(say).filter(Boolean).join(' · ');
    if ('key' in phrase) return t(phrase.key, phrase.values);
    if ('ta' in phrase) return phrase[lang];
    if ('currency' in phrase) return formatMoney(phrase);
    if ('day' in phrase) return day(phrase.day);
    return 'month' in phrase ? month(phrase.month) : time(phrase.time);
  }

  function nearDay(date: Day, today: Day) {
    const near = NEAR[daysNear(today).indexOf(date)];
    const thisYear = date.slice(0, 4) === today.slice(0, 4);
    return `${near ? t(`common.${near}`) : weekday(date)}, ${thisYear ? dayAndMonth(date) : day(date)}`;
  }

  return {
    lang,
    t,
    say,
    /** 7 Sep 2026 */
    day,
    /** 20 January 2027 */
    longDay: (date: Day) => `${+date.slice(8)} ${month(date)}`,
    /** 20 Jan */
    dayAndMonth,
    /** "Today, 20 Jan", or the weekday; with the year unless it is this one. */
    nearDay,
    weekday,
    /** January 2027 */
    month,
    shortMonth,
    period: (value: Period) => (value.length > 4 ? month(value) : value || t('money.span_all')),
    /** காலை 9:30, or 9:30 am */
    time,
  };
}

export type Words = ReturnType<typeof createWords>;

/** Texts, dates and phrases in one language. Screens get the current one from `useWords`. */
export const wordsIn: Record<Language, Words> = { ta: createWords('ta'), en: createWords('en') };
