import fc from 'fast-check';

import { rangeOf } from '@/rules/dates';

import {
  almanacDay,
  chandrashtamam,
  CHENNAI,
  goodDays,
  nextChandrashtamams,
  objectionsTo,
  observances,
  rasisOfStar,
  starsOfRasi,
} from '.';
import { clockTime } from './zone';

const KAVITHA = { name: 'Kavitha', birthStar: 10, birthRasi: 5 };
const against = (date, wishes) => objectionsTo(date, { people: [], ...wishes }, CHENNAI);

test.each([
  ['2027-01-04', { cause: 'month', number: 9 }],
  ['2027-01-19', { cause: 'weekday' }],
  ['2027-01-25', { cause: 'karinaal' }],
  ['2027-01-22', { cause: 'tithi', number: 15 }],
  ['2027-01-21', { cause: 'star', number: 6 }],
  ['2027-01-21', { cause: 'marana' }],
])('%s is left out for %j', (date, flaw) => expect(against(date)).toContainEqual(flaw));

test('Mirugaseerisham with the moon in Mithunam is Prathyak from Magam, and chandrashtamam for Viruchigam', () => {
  const arun = { name: 'Arun', birthStar: 18, birthRasi: 8 };
  expect(against('2027-01-20', { people: [KAVITHA, arun], weekendsOnly: true, waxingOnly: true })).toEqual([
    { cause: 'tharai', name: 'Kavitha', number: 5 },
    { cause: 'chandrashtamam', name: 'Arun' },
    { cause: 'notWeekend' },
  ]);
});

test('a star that straddles two rasis avoids the days of both until its rasi is known', () => {
  const visakam = (birthRasi) => against('2027-01-20', { people: [{ name: '', birthStar: 16, birthRasi }] }).length;
  expect([visakam(null), visakam(8), visakam(7)]).toEqual([1, 1, 0]);
});

test('good hours skip yamagandam, Soram and rahu kalam, and end with the star', () => {
  const [day] = goodDays(rangeOf('2027-01'), { people: [{ name: 'Meena', birthStar: 4, birthRasi: 2 }] }, CHENNAI);
  expect(day).toMatchObject({ date: '2027-01-20', waxing: true, tharais: [{ name: 'Meena', number: 2 }] });
  const times = day.hours.flatMap(({ start, end }) => [start, end].map((at) => clockTime(+at + 30_000, CHENNAI.tz)));
  expect(times).toEqual(['06:36', '08:02', '09:28', '10:54', '13:46', '16:17']);
});

test('every day is either listed, the waxing ones first, or has a reason against it', () => {
  const person = fc
    .integer({ min: 1, max: 27 })
    .map((birthStar) => ({ name: '', birthStar, birthRasi: rasisOfStar(birthStar)[0] }));
  const wishing = fc.record({ people: fc.array(person, { maxLength: 2 }), weekendsOnly: fc.boolean() });
  const year = rangeOf('2027');
  const dates = [...observances(year, CHENNAI).keys()];
  fc.assert(
    fc.property(wishing, (wishes) => {
      const days = goodDays(year, wishes, CHENNAI);
      expect(days.map(({ date }) => date).sort()).toEqual(dates.filter((date) => against(date, wishes).length === 0));
      const fortnights = days.filter(({ hours }) => hours.length > 0).map(({ waxing }) => waxing);
      expect(fortnights).toEqual(fortnights.toSorted().reverse());
      for (const { date, hours } of days) {
        const { rahuKalam, yamagandam } = almanacDay(date, CHENNAI);
        const clashes = ({ start, end }) => [rahuKalam, yamagandam].some((bad) => start < bad.end && end > bad.start);
        expect(hours.filter(clashes)).toEqual([]);
      }
    }),
    { seed: 5, numRuns: 20 },
  );
});

test('a rasi’s next spells of chandrashtamam are those of the daily sheets', () => {
  const spells = nextChandrashtamams(5, Date.parse('2027-01-20T04:00Z'), 3);
  expect(spells.map(({ end }) => end.toISOString().slice(0, 7))).toEqual(['2027-02', '2027-03', '2027-04']);
  for (const { start, end } of spells) {
    const middle = new Date((+start + +end) / 2).toISOString().slice(0, 10);
    const [{ value, endsAt }] = chandrashtamam(almanacDay(middle, CHENNAI));
    expect(value).toBe(5);
    expect(Math.abs(endsAt - end)).toBeLessThan(1000);
  }
  expect([1, 2, 5, 12].map((rasi) => starsOfRasi(rasi).join())).toEqual(['1,2,3', '3,4,5', '10,11,12', '25,26,27']);
});
