import { and } from 'drizzle-orm';

import { hasDied } from '@/rules/almanac';
import { ageOn, birthdaysWithin } from '@/rules/birthdays';
import { addDays, daysBetween } from '@/rules/dates';
import { people } from '@/schema';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

import { distinctSets, personCard } from './identity';

const DAYS_IN_YEAR = 366;

export async function birthdayAgenda(reader: Reader, range: DayRange): Promise<AgendaItem[]> {
  const length = Math.min(daysBetween(range.from, range.to) + 1, DAYS_IN_YEAR);
  const days = Array.from({ length }, (_, index) => addDays(range.from, index).slice(5));
  const rows = await reader.db
    .select({ id: people.id })
    .from(people)
    .where(and(live(people), among(people.birthday, [...days, '02-29'])));

  const sets = await distinctSets(
    reader,
    rows.map(({ id }) => id),
  );
  return sets.flatMap(({ person }) => {
    const { id, birthday, birthYear, relation, village } = person;
    // Someone who has died is remembered on their tithi instead.
    if (!birthday || hasDied(person)) return [];
    return birthdaysWithin(birthday, birthYear, range).map((date): AgendaItem => {
      const age = ageOn(date, birthday, birthYear);
      return {
        id,
        date,
        kind: 'birthday',
        icon: 'mdi:cake-variant',
        tone: 'info',
        title: { key: 'people.birthdayOf', values: { name: personCard(person).fullName } },
        detail: [relation || village, age ? { key: 'people.age', values: { age } } : null],
        link: { screen: 'Person', params: { id } },
      };
    });
  });
}
