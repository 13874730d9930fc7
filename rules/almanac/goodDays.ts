// The muhurtham days that suit particular people.
import type { Day, DayRange } from '@/types/calendar';

import { almanacDay, type Span } from './almanacDay';
import { rasiAffected } from './chandrashtamam';
import { dayYogamOf, gowriTimes, type DayYogam } from './dailySheet';
import { dateOf, dayNumber, MINUTE, mod, through, weekdayOn } from './days';
import {
  flawsOfDate,
  flawsOfMoon,
  isWaxing,
  moonAt,
  morningMoon,
  muhurthamMoon,
  type Flaw,
  type Moon,
} from './muhurtham';
import { possibleRasis } from './personDates';
import type { Place } from './place';
import { monthHolding } from './tamilDate';

export interface Wishes {
  people: { name: string; birthStar: number; birthRasi: number | null }[];
  weekendsOnly?: boolean;
  waxingOnly?: boolean;
}

/** Why a day is left out. */
export type Objection =
  | Flaw
  | { cause: 'notWeekend' | 'waning' }
  | { cause: 'tharai'; name: string; number: number }
  | { cause: 'chandrashtamam'; name: string };

export interface GoodDay extends Moon {
  date: Day;
  waxing: boolean;
  yogam: DayYogam;
  tharais: { name: string; number: number }[];
  hours: Span[];
}

/** Sampath, Kshema, Sadhana, Mithra and Parama Mithra. */
const GOOD_THARAIS = [2, 4, 6, 8, 9];
const WEEKEND = [6, 0];
const SHORTEST_SPAN = 30 * MINUTE;

/** The birth star is 1, and the count starts again after each 9. */
const tharaiOf = (birthStar: number, star: number) => mod(star - birthStar, 9) + 1;

function personalObjections(moon: Moon, { people }: Wishes) {
  const found: Objection[] = [];
  for (const person of people) {
    const { name } = person;
    const number = tharaiOf(person.birthStar, moon.star);
    if (!GOOD_THARAIS.includes(number)) found.push({ cause: 'tharai', name, number });
    if (possibleRasis(person).includes(rasiAffected(moon.rasi))) found.push({ cause: 'chandrashtamam', name });
  }
  return found;
}

function unmetWishes(day: number, moon: Moon, wishes: Wishes) {
  const found = personalObjections(moon, wishes);
  if (wishes.weekendsOnly && !WEEKEND.includes(weekdayOn(day))) found.push({ cause: 'notWeekend' });
  if (wishes.waxingOnly && !isWaxing(moon)) found.push({ cause: 'waning' });
  return found;
}

/** Everything against a date. A good day has nothing. */
export function objectionsTo(date: Day, wishes: Wishes, place: Place): Objection[] {
  const day = dayNumber(date);
  const moon = morningMoon(day, place);
  return [
    ...flawsOfDate(day, monthHolding(day, place, 'vakyam'), place),
    ...flawsOfMoon(moon, weekdayOn(day)),
    ...unmetWishes(day, moon, wishes),
  ];
}

/** The daylight's good Gowri times outside rahu kalam and yamagandam, for as long as the moon passes the day's tests. */
function goodHours(date: Day, wishes: Wishes, place: Place) {
  const day = almanacDay(date, place);
  const changes = [day.tithi, day.nakshatra, day.moonRasi].map(({ endsAt }) => endsAt).sort((a, b) => +a - +b);
  const hours: Span[] = [];
  for (const slot of gowriTimes(day)) {
    if (!slot.good || slot.start >= day.sunset || +slot.start === +day.rahuKalam.start) continue;
    let { start } = slot;
    for (const end of [...changes.filter((change) => change > slot.start && change < slot.end), slot.end]) {
      const moon = moonAt((+start + +end) / 2);
      if (flawsOfMoon(moon, day.weekday).length + personalObjections(moon, wishes).length === 0) {
        const previous = hours.at(-1);
        if (previous && +previous.end === +start) previous.end = end;
        else hours.push({ start, end });
      }
      start = end;
    }
  }
  return hours.filter(({ start, end }) => +end - +start >= SHORTEST_SPAN);
}

const merit = ({ hours, waxing, yogam }: GoodDay) =>
  (hours.length > 0 ? 4 : 0) + (waxing ? 2 : 0) + (yogam === 'A' ? 1 : 0);

/** Best first: the waxing moon before the waning, then Amirtha yogam before Siddha, then by date. */
export function goodDays({ from, to }: DayRange, wishes: Wishes, place: Place): GoodDay[] {
  return through(dayNumber(from), dayNumber(to))
    .flatMap((day) => {
      const moon = muhurthamMoon(day, place);
      if (!moon || unmetWishes(day, moon, wishes).length > 0) return [];
      const date = dateOf(day);
      return {
        ...moon,
        date,
        waxing: isWaxing(moon),
        yogam: dayYogamOf(weekdayOn(day), moon.star),
        tharais: wishes.people.map(({ name, birthStar }) => ({ name, number: tharaiOf(birthStar, moon.star) })),
        hours: goodHours(date, wishes, place),
      };
    })
    .sort((a, b) => merit(b) - merit(a));
}
