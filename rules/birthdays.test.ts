import { ageOn, birthdayIn, birthdaysWithin, isRealBirthday } from './birthdays';

test('29 February falls on the 28th in other years', () => {
  expect([2027, 2028, 2100].map((year) => birthdayIn('02-29', year))).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2100-02-28',
  ]);
});

test('a birthday must be in the calendar of its year', () => {
  expect([isRealBirthday('02-29', null), isRealBirthday('02-29', 1996)]).toEqual([true, true]);
  expect([isRealBirthday('02-29', 1997), isRealBirthday('04-31', null)]).toEqual([false, false]);
});

test('nobody has a birthday before they are born', () => {
  expect(birthdaysWithin('06-12', 2026, { from: '2025-01-01', to: '2027-06-12' })).toEqual([
    '2026-06-12',
    '2027-06-12',
  ]);
});

test('age turns on the birthday, and is unknown without a year', () => {
  expect([ageOn('2027-02-27', '02-29', 2000), ageOn('2027-02-28', '02-29', 2000)]).toEqual([26, 27]);
  expect(ageOn('2027-02-28', '02-29', null)).toBeNull();
});
