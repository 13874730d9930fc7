import { dueUnder, firstOpenDue, openDues } from './schedule';

const schedule = (every, period, firstDue, answered = [firstDue], endsOn = null) => ({
  terms: { amount: '500', currency: 'INR', every, period, firstDue, dueDay: null, endsOn },
  past: [],
  answered,
});
const dates = (plan, to, from = '1900-01-01') => openDues(plan, { from, to }).map(({ date }) => date);

test.each([
  [1, 'week', '2026-12-25', ['2027-01-01', '2027-01-08']],
  [1, 'month', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  [3, 'month', '2027-11-30', ['2028-02-29', '2028-05-30', '2028-08-30']],
  [6, 'month', '1996-08-31', ['1997-02-28', '1997-08-31']],
  [12, 'month', '2024-02-29', ['2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
])('every %i %s from %s', (every, period, first, dues) => {
  expect(dates(schedule(every, period, first), dues.at(-1))).toEqual(dues);
});

test('a gap among the paid dues is the next, and none falls after the end', () => {
  const gapped = schedule(3, 'month', '2026-01-10', ['2026-01-10', '2026-07-10'], '2027-01-09');
  expect(firstOpenDue(gapped).date).toBe('2026-04-10');
  expect(dates(gapped, '2030-01-01', '2026-02-01')).toEqual(['2026-04-10', '2026-10-10']);
});

test('a payment whose due has moved counts for that month or week', () => {
  expect(dates(schedule(1, 'month', '2027-01-07', ['2027-01-05']), '2027-02-28')).toEqual(['2027-02-07']);
  expect(dates(schedule(1, 'week', '2027-01-07', ['2027-01-05']), '2027-01-20')).toEqual(['2027-01-14']);
});

test('another repeat counts from the due before, and can be kept out of the past', () => {
  const yearly = schedule(12, 'month', '2026-08-31');
  const quarterly = { every: 3, period: 'month' };
  expect(dueUnder(yearly, '2027-08-31', quarterly)).toBe('2026-11-30');
  expect(dueUnder(yearly, '2027-08-31', quarterly, '2027-01-20')).toBe('2027-02-28');
  expect(dueUnder(yearly, '2026-08-31', quarterly)).toBe('2026-08-31');
});
