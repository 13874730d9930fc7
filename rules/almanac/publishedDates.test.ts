// Each row of the cases names who published its date. docs/almanac.md gives these counts.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { HOLIDAY_YEARS, HOLIDAYS } from '@/constants/holidays';
import { daysBetween, rangeOf } from '@/rules/dates';
import { groupBy } from '@/utils/collections';

import { CHENNAI, festivalsIn, isMuhurtham, observances, observancesOn } from '.';

const cases = (name) =>
  parse(readFileSync(join(__dirname, '../cases', name), 'utf8'), { header: true, skipEmptyLines: true }).data;

test('festivals and fasts fall on their published dates, with these exceptions', () => {
  const rows = cases('festivals.csv');
  const missed = rows.filter(({ festival, date }) => !observancesOn(date, CHENNAI).includes(festival));
  const counts = [...groupBy(missed, ({ festival }) => festival)].map(([name, { length }]) => [name, length]);
  expect(rows).toHaveLength(618);
  expect(Object.fromEntries(counts)).toEqual({
    aadiKrithigai: 2,
    avaniAvittam: 1,
    ayudhaPooja: 1,
    karadaiyanNombu: 1,
    krishnaJayanthi: 1,
    thaiKrithigai: 1,
    thaiPoosam: 1,
    vijayadasami: 1,
    chathurthi: 1,
    monthlySivarathri: 3,
    theipiraiSashti: 12,
    thiruvonam: 8,
  });
});

test('a festival that is a public holiday is on that date and no other', () => {
  const { first, last } = HOLIDAY_YEARS;
  const found = groupBy(festivalsIn({ from: `${first}-01-01`, to: `${last}-12-31` }, CHENNAI), ({ name }) => name);
  for (const { festival, dates } of HOLIDAYS.filter((holiday) => holiday.festival))
    expect(found.get(festival).map(({ date }) => date.slice(5))).toEqual(dates.split(' '));
});

test('past the holiday table, every festival still comes once a year', () => {
  const found = groupBy(festivalsIn({ from: '2030-01-01', to: '2050-12-31' }, CHENNAI), ({ name }) => name);
  expect(found.size).toBe(38);
  for (const [name, days] of found) {
    const gaps = days.slice(1).map(({ date }, index) => daysBetween(days[index].date, date));
    expect(Math.max(...gaps)).toBeLessThan(390);
    expect(Math.min(...gaps)).toBeGreaterThan(/^(aadi|thai)Amavasai/.test(name) ? 28 : 340);
  }
});

test.each([
  [['2019', '2020', '2021', '2022'], { printed: 242, byRule: 248, both: 223 }],
  [['2023', '2024'], { printed: 123, byRule: 127, both: 117 }],
  [['2026'], { printed: 55, byRule: 60, both: 51 }],
  [['2027'], { printed: 74, byRule: 69, both: 65 }],
])('the muhurtham days of %j', (years, counts) => {
  const printed = cases('muhurtham.csv').filter(({ date }) => years.includes(date.slice(0, 4)));
  const byRule = years
    .flatMap((year) => [...observances(rangeOf(year), CHENNAI).values()].flat())
    .filter((name) => name.endsWith('Muhurtham'));
  const both = printed.filter(({ date }) => isMuhurtham(date, CHENNAI));
  expect({ printed: printed.length, byRule: byRule.length, both: both.length }).toEqual(counts);
});
