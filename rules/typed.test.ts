import { z } from 'zod';

import { faultsByField, typed } from './typed';

function outcome(rule, value) {
  const { data, error } = z.object({ value: rule }).safeParse({ value });
  return error ? faultsByField(error).value.key : data.value;
}

test.each([
  ['12,50', '12.5', typed.amount('INR')],
  ['1.255', 'errors.places', typed.amount('INR')],
  ['1.255', '1.255', typed.amount('KWD')],
  ['0', 'errors.zero', typed.amount('INR')],
  ['0', '0', typed.amount('INR', { zero: true })],
  [' ', 'errors.required', typed.amount('INR')],
  ['-5', 'errors.amount', typed.amount('INR')],
  ['', null, typed.optional(typed.amount('INR'))],
  ['x', 'errors.amount', typed.optional(typed.amount('INR'))],
  ['1.5', '12', typed.gold('pavun')],
  ['2.5', 'errors.whole', typed.whole(1, 9)],
  ['10', 'errors.between', typed.whole(1, 9)],
  ['\u200b ', 'errors.required', typed.name()],
  [' க\u0bc6\u0bbeடி\u200c  ராஜ் ', 'க\u0bcaடி ராஜ்', typed.name()],
  ['2027-01-21', 'errors.future', typed.day('2027-01-20')],
  ['1899-12-31', 'errors.dateRange', typed.day()],
  ['', 'errors.chooseDate', typed.day()],
])('%j gives %j', (value, expected, rule) => expect(outcome(rule, value)).toBe(expected));
