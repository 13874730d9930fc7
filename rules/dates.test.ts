import { addDays, daysBetween, monthlyDates, rangeOf, shiftPeriod } from './dates';

test.each([
  ['2027-01-31', 1, '2027-02-01', '2027-04-30', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['2027-11-30', 3, '2028-01-01', '2028-09-01', ['2028-02-29', '2028-05-30', '2028-08-30']],
  ['2024-02-29', 12, '2027-01-01', '2028-12-31', ['2027-02-28', '2028-02-29']],
  ['2027-06-15', 1, '2027-01-01', '2027-06-14', []],
])('repeats from %s every %i months', (first, months, from, to, expected) =>
  expect(monthlyDates(first, months, { from, to })).toEqual(expected),
);

test('counts and steps across month ends and leap days', () => {
  expect(daysBetween('2024-01-01', '2024-03-01')).toBe(60);
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(rangeOf('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(['2026-12', '2026', ''].map((period) => shiftPeriod(period, 1))).toEqual(['2027-01', '2027', '']);
});
