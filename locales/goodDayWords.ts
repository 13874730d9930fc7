import { possibleRasis, type GoodDay, type Objection, type TamilDate, type Wishes } from '@/rules/almanac';
import type { Day } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import { ELEMENT_NAMES, rasiName, starName, tamilMonthName, tharaiName } from './almanacNames';
import { spanWords, tamilDayWords, tithiWords } from './almanacWords';
import type { Words } from './words';

/** Magam · Simmam */
export const birthSignWords = (person: Wishes['people'][number]): Phrase => [
  starName(person.birthStar),
  ...possibleRasis(person).map(rasiName),
];

/** Waxing Thrayodasi · Rohini · Siddha yogam */
export const moonWords = ({ tithi, star, yogam }: GoodDay): Phrase => [
  tithiWords(tithi),
  starName(star),
  { key: `almanac.dayYogam_${yogam}` },
];

export const tharaiWords = ({ name, number }: GoodDay['tharais'][number]): Phrase => ({
  key: 'goodDays.tharaiOf',
  values: { name, tharai: tharaiName(number) },
});

export function objectionWords({ t, say, weekday }: Words, objection: Objection, date: Day): string {
  switch (objection.cause) {
    case 'month':
      return t('goodDays.against_month', { name: tamilMonthName(objection.number) });
    case 'weekday':
      return weekday(date);
    case 'karinaal':
      return t('almanac.karinaal');
    case 'tithi':
      return t('goodDays.against_tithi', { name: ELEMENT_NAMES.tithi(objection.number) });
    case 'star':
      return t('almanac.starNamed', { name: starName(objection.number) });
    case 'marana':
      return t('almanac.dayYogam_M');
    case 'tharai':
      return say(tharaiWords(objection));
    case 'chandrashtamam':
      return t('goodDays.against_chandrashtamam', { name: objection.name });
    case 'notWeekend':
      return t('goodDays.against_notWeekend');
    case 'waning':
      return t('almanac.waningMoon');
  }
}

/** The list as a message for the priest. */
export function goodDaysMessage(words: Words, { people }: Wishes, days: GoodDay[], tamilOf: (date: Day) => TamilDate) {
  const { t, say, weekday } = words;
  const paragraphs: Phrase[][] = [
    [t('goodDays.found', { count: days.length }), ...people.map((person) => [person.name, birthSignWords(person)])],
    ...days.map((day) => [
      [{ day: day.date }, weekday(day.date), tamilDayWords(tamilOf(day.date))],
      moonWords(day),
      ...day.tharais.map(tharaiWords),
      ...day.hours.map((span) => spanWords(span)),
    ]),
    [t('goodDays.limits')],
  ];
  return paragraphs.map((lines) => lines.map(say).join('\n')).join('\n\n');
}
