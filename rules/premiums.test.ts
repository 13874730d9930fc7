import { firstUnpaid, unpaidDues } from './premiums';

const plan = (frequency, firstDue, more) => ({
  frequency,
  firstDue,
  dueDay: null,
  endsOn: null,
  paidMonths: [0],
  ...more,
});

test.each([
  ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['quarterly', '2027-11-30', ['2028-02-29', '2028-05-30', '2028-08-30']],
  ['halfYearly', '1996-08-31', ['1997-02-28', '1997-08-31']],
  ['yearly', '2024-02-29', ['2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
])('%s from %s', (frequency, first, dues) => {
  expect(unpaidDues(plan(frequency, first), { from: '1900-01-01', to: dues.at(-1) })).toEqual(dues);
});

test('a gap among the paid premiums is the next due, and none falls after the end', () => {
  const gapped = plan('quarterly', '2026-01-10', { paidMonths: [0, 6], endsOn: '2027-01-09' });
  expect(firstUnpaid(gapped)).toBe('2026-04-10');
  expect(unpaidDues(gapped, { from: '2026-02-01', to: '2030-01-01' })).toEqual(['2026-04-10', '2026-10-10']);
});
