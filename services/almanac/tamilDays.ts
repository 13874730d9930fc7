// Star birthdays and remembrance days.
import { and, between, desc, inArray } from 'drizzle-orm';

import { rasiName, starName, tamilMonthName } from '@/locales/almanacNames';
import { tithiWords } from '@/locales/almanacWords';
import {
  bornOn,
  CHENNAI,
  hasDied,
  placeOf,
  tamilMonthsIn,
  yearlyDay,
  yearlyOf,
  type Yearly,
  type YearlyDay,
} from '@/rules/almanac';
import { addDays, daysBetween, isWithin } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { people, remembranceDays, tamilDays, type Saved } from '@/schema';
import { follow, idsOf } from '@/services/db/follow';
import { save } from '@/services/db/records';
import { among, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { distinctSets, mergedSet, personCard, type Person } from '@/services/people/identity';
import { readSettings, type Settings } from '@/services/settings';
import type { Day, DayRange } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';
import { distinct } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

/** How far a family may move a remembrance day: enough to reach the same tithi a month away. */
const MOST_DAYS_MOVED = 45;
/** The longest wait from one yearly day to the next, moved or not. */
const LONGEST_WAIT = 385 + 2 * MOST_DAYS_MOVED;
/** The star or tithi comes round again within weeks of a birth or a death, but the first yearly day is a year on. */
const HALF_A_YEAR = 183;

/** Someone who has died has a remembrance day in place of a birthday. */
const yearlyFor = (person: Saved<typeof people>) =>
  hasDied(person)
    ? yearlyOf('remembrance', person.remembranceTamilMonth, person.remembranceTithi)
    : yearlyOf('star', person.birthTamilMonth, person.birthStar);

function isTooSoon(date: Day, person: Person) {
  if (hasDied(person)) return !!person.diedOn && daysBetween(person.diedOn, date) < HALF_A_YEAR;
  const birth = bornOn(person);
  return birth ? daysBetween(birth, date) < HALF_A_YEAR : parseInt(date) <= (person.birthYear ?? 0);
}

export const indexTamilDays = follow(people, async (tx, changed) => {
  await tx.local.delete(tamilDays).where(among(tamilDays.personId, idsOf(changed)));
  const rows = changed.flatMap(({ id, after }) => {
    const yearly = after && yearlyFor(after);
    return yearly ? [{ personId: id, ...yearly }] : [];
  });
  if (rows.length > 0) await tx.local.insert(tamilDays).values(rows);
});

export const almanacPlace = ({ device }: Reader, settings: Settings) =>
  placeOf(settings, device.clock.timeZone()) ?? CHENNAI;

/** The almanac of this phone's place and date system. Many people share a day, so each is worked out once. */
function almanacFor(reader: Reader, settings: Settings) {
  const place = almanacPlace(reader, settings);
  const known = new Map<string, YearlyDay>();
  return {
    monthsIn: (range: DayRange) => tamilMonthsIn(range, place, settings.tamilDateSystem),
    dayOf(yearly: Yearly, year: number) {
      const key = `${yearly.kind} ${yearly.month} ${yearly.number} ${year}`;
      if (!known.has(key)) known.set(key, yearlyDay(yearly, year, place, settings.tamilDateSystem));
      return known.get(key)!;
    },
  };
}
type Almanac = ReturnType<typeof almanacFor>;

function itemOf(person: Person, { kind, month, number }: Yearly, worked: YearlyDay, date: Day): AgendaItem {
  const common = {
    id: `${kind} ${person.id}`,
    date,
    title: { key: `almanac.${kind}Of`, values: { name: personCard(person).fullName } },
    link: { screen: 'Person', params: { id: person.id } },
  } as const;
  if (kind === 'star') {
    const detail = [tamilMonthName(month), starName(number), person.birthRasi ? rasiName(person.birthRasi) : null];
    return { ...common, kind: 'birthday', icon: 'star', tone: 'info', detail };
  }
  const remark =
    date === worked.date
      ? worked.other && ({ key: 'almanac.otherDay', values: { date: { day: worked.other } } } as const)
      : ({ key: 'almanac.familyDay' } as const);
  return {
    ...common,
    kind: 'remembrance',
    icon: 'flame',
    tone: 'plain',
    detail: [tamilMonthName(month), tithiWords(number), remark],
  };
}

async function daysOf(reader: Reader, almanac: Almanac, personIds: string[], range: DayRange) {
  const months = almanac.monthsIn(range);
  const sets = await distinctSets(reader, personIds);
  const members = sets.flatMap(({ ids }) => ids);
  const allMoved = await reader.db
    .select()
    .from(remembranceDays)
    .where(and(live(remembranceDays), among(remembranceDays.personId, members)))
    .orderBy(desc(remembranceDays.updatedAt), remembranceDays.id);

  return sets.flatMap(({ person, ids }) => {
    const yearly = yearlyFor(person);
    if (!yearly || person.deletedAt) return [];
    const moved = allMoved.filter(
      ({ personId, tamilMonth, tithi }) =>
        yearly.kind === 'remembrance' &&
        tamilMonth === yearly.month &&
        tithi === yearly.number &&
        ids.includes(personId),
    );
    // A row from another phone is checked for shape only, so its year may be anything.
    const movedIn = moved.filter(({ date, year }) => isWithin(date, range) && Math.abs(year - parseInt(date)) <= 1);
    const years = [...months.filter(({ month }) => month === yearly.month), ...movedIn];
    return distinct(years.map(({ year }) => year)).flatMap((year) => {
      const worked = almanac.dayOf(yearly, year);
      const { date } = moved.find((row) => row.year === year) ?? worked;
      if (!isWithin(date, range) || isTooSoon(worked.date, person)) return [];
      return { ...itemOf(person, yearly, worked, date), year, workedOut: worked.date };
    });
  });
}

export async function tamilDayAgenda(reader: Reader, range: DayRange, settings: Settings): Promise<AgendaItem[]> {
  const almanac = almanacFor(reader, settings);
  const months = almanac.monthsIn(range);
  const inMonths = await reader.db
    .select()
    .from(tamilDays)
    .where(inArray(tamilDays.month, distinct(months.map(({ month }) => month))));
  const inRange = inMonths.filter((yearly) =>
    months.some(({ year, month }) => month === yearly.month && isWithin(almanac.dayOf(yearly, year).date, range)),
  );
  const movedIn = await reader.db
    .select({ personId: remembranceDays.personId })
    .from(remembranceDays)
    .where(and(live(remembranceDays), between(remembranceDays.date, range.from, range.to)));
  const personIds = [...inRange, ...movedIn].map(({ personId }) => personId);
  return personIds.length > 0 ? daysOf(reader, almanac, personIds, range) : [];
}

/**
 * A person's next star birthday or remembrance day. One that was moved to a date now past stays for as long as it could
 * be moved to a coming one, so that a slip can be put right.
 */
export async function nextTamilDay(reader: Reader, personId: string) {
  const today = reader.today();
  const range = { from: addDays(today, -2 * MOST_DAYS_MOVED), to: addDays(today, LONGEST_WAIT) };
  const days = await daysOf(reader, almanacFor(reader, await readSettings(reader)), [personId], range);
  const open = days.filter(
    ({ date, workedOut }) => date >= today || (date !== workedOut && daysBetween(workedOut, today) <= MOST_DAYS_MOVED),
  );
  return open.sort((a, b) => a.year - b.year)[0] ?? null;
}

export const moveRemembranceDay = (
  book: Book,
  { personId, year, date }: { personId: string; year: number; date: Day },
) =>
  book.write(async (tx) => {
    const person = (await mergedSet(tx, personId))?.person;
    const yearly = person && !person.deletedAt ? yearlyFor(person) : null;
    if (!person || yearly?.kind !== 'remembrance') throw new Refusal('errors.gone');
    const worked = almanacFor(tx, await readSettings(tx)).dayOf(yearly, year).date;
    if (Math.abs(daysBetween(worked, date)) > MOST_DAYS_MOVED) {
      throw new Refusal('almanac.tooFar', { field: 'date', values: { date: { day: worked }, days: MOST_DAYS_MOVED } });
    }
    const id = derivedId('remembrance', person.id, year);
    return save(tx, remembranceDays, {
      id,
      personId: person.id,
      year,
      tamilMonth: yearly.month,
      tithi: yearly.number,
      date,
    });
  });
