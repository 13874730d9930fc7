// The dates of the festivals, karinaal and amavasais are published ones. docs/almanac.md names the sources.
import { addDays } from '@/rules/dates';

import { CHENNAI, datesKeptAs, FASTS, nextMoonDay, observances, observancesOn } from '.';

const list = (dates) => dates.split(/\s+/);
const datesOf = (name, from, to) =>
  [...observances({ from, to }, CHENNAI)].flatMap(([date, names]) => (names.includes(name) ? [date] : []));
const daysIn = (year, name) => datesOf(name, `${year}-01-01`, `${year}-12-31`).map((date) => date.slice(5));

test.each([
  ['aadiPerukku', '2019-08-03 2020-08-02 2021-08-03 2022-08-03 2023-08-03 2024-08-03 2026-08-03'],
  ['aadiAmavasai', '2017-07-23 2019-07-31 2021-08-08 2022-07-28 2024-08-04 2025-07-24'],
  ['mahalayaAmavasai', '2019-09-28 2020-09-17 2021-10-06 2022-09-25 2023-10-14 2024-10-02 2026-10-10'],
  ['karthigaiDeepam', '2011-12-08 2012-11-27 2013-11-17 2017-12-02 2019-12-10'],
  ['karthigaiDeepam', '2020-11-29 2021-11-19 2022-12-06 2023-11-26 2024-12-13 2025-12-03 2026-11-24'],
  ['karthigaiDeepam', '2027-12-11'],
  ['vaikuntaEkadasi', '2020-01-06 2020-12-25 2022-01-13 2023-01-02 2023-12-23 2025-12-30 2026-12-20'],
  ['thaiAmavasai', '2019-02-04 2020-01-24 2021-02-11 2022-01-31 2023-01-21 2024-02-09 2026-01-18'],
  ['sivarathri', '2019-03-04 2020-02-21 2021-03-11 2022-03-01 2023-02-18 2024-03-08 2026-02-15'],
  ['panguniUthiram', '2019-03-21 2020-04-06 2021-03-28 2022-03-18 2023-04-05 2024-03-25 2026-04-01'],
])('%s falls on its published dates, and on no other near them', (name, dates) => {
  const found = list(dates).flatMap((date) => datesOf(name, addDays(date, -32), addDays(date, 32)));
  expect([...new Set(found)]).toEqual(list(dates));
});

test.each([
  [
    2019,
    `01-15 01-16 01-17 01-25 01-31 02-27 02-28 03-01 03-20 03-29 04-02 04-19 04-28 05-21 05-30 05-31 06-16 06-21
    07-18 07-26 08-05 08-19 08-26 09-14 10-03 10-16 10-23 11-06 11-17 11-18 11-26 12-03 12-22 12-25 12-27`,
  ],
  [
    2020,
    `01-15 01-16 01-17 01-25 01-31 02-27 02-28 02-29 03-19 03-28 04-01 04-19 04-28 05-20 05-29 05-30 06-15 06-20
    07-17 07-25 08-04 08-18 08-25 09-13 10-02 10-15 10-22 11-05 11-16 11-25 12-02 12-21 12-24 12-26`,
  ],
  [
    2021,
    `01-14 01-15 01-16 01-24 01-30 02-27 02-28 03-01 03-19 03-28 04-01 04-19 04-28 05-21 05-30 05-31 06-15 06-20
    07-18 07-26 08-05 08-18 08-25 09-13 10-02 10-15 10-23 11-06 11-17 11-22 11-26 12-03 12-21 12-24 12-26`,
  ],
  [
    2022,
    `01-14 01-15 01-16 01-24 01-30 02-27 02-28 03-01 03-20 03-29 04-02 04-19 04-28 05-21 05-30 05-31 06-15 06-20
    07-18 07-26 08-05 08-18 08-25 09-13 10-03 10-16 10-23 11-06 11-17 11-21 11-26 12-03 12-21 12-24 12-26`,
  ],
  [
    2023,
    `01-15 01-16 01-17 01-25 01-31 02-27 02-28 03-01 03-20 03-29 04-02 04-19 04-28 05-21 05-30 05-31 06-16 06-21
    07-18 07-26 08-05 08-19 08-26 09-14 10-03 10-16 10-23 11-06 11-17 11-20 11-26 12-03 12-22 12-25 12-27`,
  ],
  [
    2026,
    `01-15 01-16 01-17 01-25 01-31 02-27 02-28 03-01 03-20 03-29 04-02 04-19 04-28 05-21 05-30 05-31 06-15 06-20
    07-18 07-26 08-05 08-19 08-26 09-14 10-03 10-16 10-23 11-06 11-17 11-23 11-26 12-03 12-21 12-24 12-26`,
  ],
])('karinaal in %i', (year, dates) => {
  expect(daysIn(year, 'karinaal')).toEqual(list(dates));
});

test.each([
  [2019, '01-05 02-04 03-06 04-04 05-04 06-03 07-02 07-31 08-30 09-28 10-27 11-26 12-25'],
  [2026, '01-18 02-17 03-18 04-17 05-16 06-14 07-14 08-12 09-10 10-10 11-08 12-08'],
])('the amavasais of %i', (year, dates) => {
  expect(daysIn(year, 'amavasai')).toEqual(list(dates));
});

test.each([
  ['pournami', '01-03'],
  ['pradosham', '01-01'],
  ['ekadasi', '01-14'],
  ['sashti', '01-24'],
  ['sankatahara', '01-06'],
  ['krithigai', '01-27'],
])('the first %s of 2026 is on %s', (name, date) => {
  expect(datesOf(name, '2026-01-01', '2026-01-31')[0]).toBe(`2026-${date}`);
});

test.each([
  CHENNAI,
  { lat: 21.3, lon: -157.9, tz: 'Pacific/Honolulu' },
  { lat: 1.9, lon: -157.4, tz: 'Pacific/Kiritimati' },
  { lat: 69.6, lon: 19, tz: 'Europe/Oslo' },
])('a day by itself is kept as it is in its month, in $tz', (place) => {
  const together = observances({ from: '2026-01-01', to: '2027-12-31' }, place);
  expect([...together.keys()].map((date) => observancesOn(date, place))).toEqual([...together.values()]);
});

test('a Margazhi too short for its ekadasi does not lose the festival', () => {
  expect(datesOf('vaikuntaEkadasi', '2048-12-01', '2049-01-31')).toHaveLength(1);
});

test('counts the days to the next moon day', () => {
  expect(['2026-01-02', '2026-01-03', '2026-01-04'].map((date) => nextMoonDay(date, CHENNAI))).toEqual([
    { name: 'pournami', days: 1 },
    { name: 'pournami', days: 0 },
    { name: 'amavasai', days: 14 },
  ]);
});

test('an observance has the same dates alone as among the others', () => {
  const [from, to] = ['2027-01-01', '2027-12-31'];
  for (const name of [...FASTS, 'waxingMuhurtham', 'waningMuhurtham', 'karinaal'])
    expect(datesKeptAs(name, { from, to }, CHENNAI)).toEqual(datesOf(name, from, to));
});
