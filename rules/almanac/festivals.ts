// Festivals are public dates, so their months are Vakyam whatever the setting for the Tamil date.
import { HOLIDAY_YEARS, HOLIDAYS } from '@/constants/holidays';
import type { Day, DayRange } from '@/types/calendar';
import { compareText } from '@/utils/collections';

import { CYCLES, elongation } from './cycles';
import { daylight } from './daylight';
import { dateOf, dayNumber, mod, weekdayOn } from './days';
import { afternoon, first, keptDay, keptInMonth, last, spansNear, star, tithi, type Keeping } from './keptDays';
import { AMAVASAI, KRITHIGAI, POURNAMI } from './monthlyDays';
import type { Place } from './place';
import { entryDay, firstDayOf, lahiriEntry, monthHolding, monthNumber } from './tamilDate';
import { usualFirst } from './yearlyDays';

interface FestivalRule {
  /** 1 is Chithirai. */
  month: number;
  days(serial: number, place: Place): number[];
  /** The tithi or star that it follows. */
  keeping?: Keeping;
  /** By how many days that tithi can fall after the month. */
  lag?: number;
  /** By how many days the festival can come before that tithi. */
  lead?: number;
}

/** Picks among the one or two days that a month has. */
type Choice = (days: number[], serial: number, place: Place) => number[];

const each: Choice = (days) => days;
const earlier: Choice = (days) => days.slice(0, 1);
const later: Choice = (days) => days.slice(-1);
const usual: Choice = (days, serial, place) => usualFirst(days, serial, place, 'vakyam').slice(0, 1);

/** It is never the day on which the sun enters the month. */
const nearerFullMoon: Choice = (days, serial, place) => {
  const fromFull = (day: number) => Math.abs(mod(elongation(daylight(day, place).set), 360) - 180);
  return days
    .filter((day) => day !== entryDay(serial, place, 'vakyam'))
    .sort((a, b) => fromFull(a) - fromFull(b))
    .slice(0, 1);
};

const onDate = (month: number, date: number): FestivalRule => ({
  month,
  days: (serial, place) => [firstDayOf(serial, place, 'vakyam') + date - 1],
});

const inMonth = (month: number, keeping: Keeping, choose = usual): FestivalRule => ({
  month,
  keeping,
  days: (serial, place) => choose(keptInMonth(keeping, serial, place, 'vakyam'), serial, place),
});

/** A tithi of the lunar month that starts at the last new moon before the Lahiri sun leaves the Tamil month. */
const inMoon = (month: number, keeping: Keeping): FestivalRule => ({
  month,
  keeping,
  lag: keeping.number - 1,
  days(serial, place) {
    const atExit = CYCLES.tithi.serialAt(lahiriEntry(serial + 1));
    return [keptDay(keeping, atExit - mod(atExit, 30) + keeping.number - 1, place)];
  },
});

const LONGEST_LEAD = 7;
const LONGEST_LAG = 30;
/** A festival can fall just outside its month, and its holiday beside the computed date. */
const SLACK = 3;

const before = (rule: FestivalRule, daysBefore: (day: number) => number): FestivalRule => ({
  ...rule,
  lead: LONGEST_LEAD,
  days: (serial, place) => rule.days(serial, place).map((day) => day - daysBefore(day)),
});

const sinceLastFriday = (day: number) => mod(weekdayOn(day) + 1, 7) + 1;

const avaniAvittam = inMoon(4, POURNAMI);
const soorasamharam = inMoon(7, tithi(6, afternoon));

const FESTIVALS = {
  tamilNewYear: onDate(1, 1),
  chithraPournami: inMonth(1, POURNAMI),
  akshayaThrithiyai: inMoon(1, tithi(3, first(0))),
  vaikasiVisakam: inMonth(2, star(16, last(0.3))),
  aaniUthiram: inMonth(3, star(12, last(0))),
  aadiPerukku: onDate(4, 18),
  aadiAmavasai: inMonth(4, AMAVASAI, each),
  aadiPooram: inMonth(4, star(11, first(0))),
  aadiKrithigai: inMonth(4, KRITHIGAI),
  varalakshmi: before(avaniAvittam, sinceLastFriday),
  avaniAvittam,
  krishnaJayanthi: inMoon(4, tithi(23, last(1))),
  vinayakarChathurthi: inMoon(5, tithi(4, first(0.6))),
  mahalayaAmavasai: inMonth(6, AMAVASAI, earlier),
  navaratriStart: inMoon(6, tithi(1, last(0))),
  ayudhaPooja: inMoon(6, tithi(9, last(0.5))),
  vijayadasami: inMoon(6, tithi(10, last(0.5))),
  deepavali: inMoon(6, tithi(29, last(0))),
  skandaSashtiStart: before(soorasamharam, () => 5),
  soorasamharam,
  karthigaiDeepam: inMonth(8, star(3, last(1)), nearerFullMoon),
  vaikuntaEkadasi: inMonth(9, tithi(11, last(0)), later),
  arudraDarisanam: inMonth(9, star(6, last(0))),
  hanumathJayanthi: inMonth(9, AMAVASAI),
  bhogi: onDate(10, 0),
  pongal: onDate(10, 1),
  mattuPongal: onDate(10, 2),
  kaanumPongal: onDate(10, 3),
  thaiAmavasai: inMonth(10, AMAVASAI, each),
  thaiKrithigai: inMonth(10, KRITHIGAI),
  thaiPoosam: inMonth(10, star(8, last(0.4))),
  rathaSapthami: inMoon(10, tithi(7, last(-0.1))),
  masiMagam: inMonth(11, star(10, last(0.3))),
  sivarathri: inMonth(11, tithi(29, first(1.5)), later),
  karadaiyanNombu: { month: 12, days: (serial, place) => [entryDay(serial, place, 'vakyam')] },
  panguniUthiram: inMonth(12, star(12, last(0.3)), later),
  ugadi: inMoon(12, tithi(1, last(0))),
  ramaNavami: inMoon(12, tithi(9, last(0.3))),
} satisfies Record<string, FestivalRule>;

export type Festival = keyof typeof FESTIVALS;

const RULES = Object.entries(FESTIVALS) as [Festival, FestivalRule][];

export const isFestival = (name: string): name is Festival => name in FESTIVALS;

/** Its public holiday in that year, if one is listed. That date wins over the rule's. */
function holidayFor(name: Festival, year: number) {
  const monthDay = HOLIDAYS.find(({ festival }) => festival === name)?.dates.split(' ')[year - HOLIDAY_YEARS.first];
  return monthDay && `${year}-${monthDay}`;
}

/** The festivals of a range, in order. Only those whose tithi or star comes near the range are worked out. */
export function festivalsIn(range: DayRange, place: Place) {
  const [from, to] = [dayNumber(range.from), dayNumber(range.to)];
  const found: { name: Festival; date: Day }[] = [];
  const lastMonth = monthHolding(to + LONGEST_LEAD + SLACK, place, 'vakyam');
  for (let serial = monthHolding(from - LONGEST_LAG - SLACK, place, 'vakyam'); serial <= lastMonth; serial++) {
    const number = monthNumber(serial);
    for (const [name, { days, keeping, lag = 0, lead = 0 }] of RULES.filter(([, rule]) => rule.month === number)) {
      const earliest = Math.max(from, firstDayOf(serial, place, 'vakyam') + lag - SLACK);
      const latest = Math.min(to + lead, firstDayOf(serial + 1, place, 'vakyam') + lag + SLACK);
      if (earliest > latest || (keeping && spansNear(keeping, earliest, latest, place).length === 0)) continue;
      for (const computed of days(serial, place).map(dateOf)) {
        const date = holidayFor(name, parseInt(computed)) ?? computed;
        if (date >= range.from && date <= range.to) found.push({ name, date });
      }
    }
  }
  return found.sort((a, b) => compareText(a.date, b.date));
}
