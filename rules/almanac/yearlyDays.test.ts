import fc from 'fast-check';
import { z } from 'zod';

import { faultsByField } from '@/rules/typed';

import { CHENNAI, signsOn, tamilDateRules, tamilDateValues, tamilMonthsIn, yearlyDay } from '.';

test.each([
  ['a star that comes twice takes the second', 'star', 1, 24, { date: '2026-05-11', other: '2026-04-14' }],
  ['Thai falls in the next calendar year', 'star', 10, 4, { date: '2027-01-19' }],
  ['a tithi that comes twice takes the second', 'remembrance', 1, 27, { date: '2026-05-13', other: '2026-04-14' }],
  ['unless the sun enters a month that day', 'remembrance', 4, 5, { date: '2026-07-18', other: '2026-08-17' }],
  ['a tithi that its month misses is kept in the month before', 'remembrance', 8, 7, { date: '2026-11-16' }],
])('%s', (_, kind, month, number, expected) => {
  expect(yearlyDay({ kind, month, number }, 2026, CHENNAI, 'vakyam')).toEqual(expected);
});

test('every yearly day is found from its own date', () => {
  const between = (min, max) => fc.integer({ min, max });
  const yearlies = fc.oneof(
    fc.record({ kind: fc.constant('star'), month: between(1, 12), number: between(1, 27) }),
    fc.record({ kind: fc.constant('remembrance'), month: between(1, 12), number: between(1, 30) }),
  );
  fc.assert(
    fc.property(yearlies, between(1900, 2099), fc.constantFrom('vakyam', 'thirukanitham'), (yearly, year, system) => {
      const { date } = yearlyDay(yearly, year, CHENNAI, system);
      expect(tamilMonthsIn({ from: date, to: date }, CHENNAI, system)).toContainEqual({ year, month: yearly.month });
    }),
    { seed: 5, numRuns: 200 },
  );
});

describe('the signs of a birth', () => {
  const signs = (date, time) => signsOn(date, time, ['nakshatra', 'moonRasi'], CHENNAI, 'vakyam');

  test('follow its time', () => {
    expect(signs('2027-01-20', '16:10')).toEqual([{ month: 10, numbers: [5, 3] }]);
    expect(signs('2027-01-20', '16:20')).toEqual([{ month: 10, numbers: [6, 3] }]);
  });

  test('before sunrise belong to the Tamil date before', () => {
    expect(['05:00', '07:00'].map((time) => signs('2027-01-15', time)[0].month)).toEqual([9, 10]);
    expect(signs('2027-01-15', null)[0]).toMatchObject({ month: 9, until: expect.stringMatching(/^06:3/) });
  });

  test('with no time are all those of the date', () => {
    expect(signs('2027-01-20', null).map(({ numbers }) => numbers.join())).toEqual(['5,2', '5,3', '6,3']);
  });

  test('change once where a star and a rasi end together', () => {
    expect(signs('2027-01-24', null).map(({ numbers }) => numbers.join())).toEqual(['9,4', '10,5']);
  });
});

test('a form needs both halves of a Tamil date, and takes the rasi from the star', () => {
  function check(changes) {
    const values = { ...tamilDateValues(), ...changes };
    return z.object(tamilDateRules(values)).safeParse(values);
  }
  const rasi = (birthStar, birthRasi) => check({ birthTamilMonth: '1', birthStar, birthRasi }).data.birthRasi;
  expect(Object.values(check({}).data)).toEqual(Array(6).fill(null));
  expect(Object.keys(faultsByField(check({ birthStar: '4', remembranceTamilMonth: '2' }).error))).toEqual([
    'birthTamilMonth',
    'remembranceTithi',
  ]);
  expect([rasi('4', '9'), rasi('3', '2'), rasi('3', '9'), rasi('27', '')]).toEqual([2, 2, null, 12]);
});
