import fc from 'fast-check';

import { addDays, instantOf } from './dates';
import { nextOccurrences, occurrences, waitingOccurrence } from './repeats';

const every = (repeat, date, ...finished) => ({ repeat, date, time: '09:00', dueFrom: null, finished });

test('monthly from the 31st takes a short month’s last day and returns to the 31st', () => {
  expect(nextOccurrences(every('monthly', '2027-01-31'), instantOf('2027-01-31', '09:00'), 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('yearly from 29 February returns to it in a leap year', () => {
  expect(occurrences(every('yearly', '2024-02-29'), { from: '2026-01-01', to: '2028-12-31' })).toEqual([
    '2026-02-28',
    '2027-02-28',
    '2028-02-29',
  ]);
});

test('a one-off waits until it is done, a monthly one for a week, and a daily one only on its day', () => {
  expect(waitingOccurrence(every('none', '2020-05-01'), '2027-01-20')).toBe('2020-05-01');
  expect(waitingOccurrence(every('none', '2020-05-01', '2020-05-01'), '2027-01-20')).toBeUndefined();
  expect(waitingOccurrence(every('monthly', '2026-05-13'), '2027-01-20')).toBe('2027-01-13');
  expect(waitingOccurrence(every('monthly', '2026-05-12'), '2027-01-20')).toBeUndefined();
  expect(waitingOccurrence(every('daily', '2026-05-12'), '2027-01-20')).toBe('2027-01-20');
  expect(waitingOccurrence(every('daily', '2027-01-21'), '2027-01-20')).toBeUndefined();
});

test('the next occurrences are the first ones of the calendar that have not passed', () => {
  const day = fc.nat(1500).map((days) => addDays('2024-01-01', days));
  const repeat = fc.constantFrom('daily', 'weekly', 'monthly', 'yearly');
  fc.assert(
    fc.property(repeat, day, day, fc.constantFrom('08:59', '09:00'), (how, first, today, time) => {
      const [schedule, now] = [every(how, first), instantOf(today, time)];
      const all = occurrences(schedule, {
        from: today,
        to: how === 'daily' || how === 'weekly' ? '2028-04-01' : '2040-01-01',
      });
      expect(nextOccurrences(schedule, now, 4)).toEqual(
        all.filter((date) => instantOf(date, '09:00') > now).slice(0, 4),
      );
    }),
    { seed: 5 },
  );
});
