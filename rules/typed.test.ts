import { z } from 'zod';

import { parseAmount } from './amount';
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
  ['120+45', '165', typed.amount('INR')],
  ['0.1 + 0.2 + 1,000 + 1.5k', '2500.3', typed.amount('INR')],
  ['120+ ', '120', typed.amount('INR')],
  ['+120', 'errors.amount', typed.amount('INR')],
  ['120++45', 'errors.amount', typed.amount('INR')],
  ['120-45', 'errors.amount', typed.amount('INR')],
  ['999999999999+1', 'errors.amount', typed.amount('INR')],
  ['1.265375', '10.123', typed.gold('pavun')],
  ['1.5', '12', typed.gold('pavun')],
  ['2.5', 'errors.whole', typed.whole(1, 9)],
  ['10', 'errors.between', typed.whole(1, 9)],
  ['\u200b ', 'errors.required', typed.name()],
  [' க\u0bc6\u0bbeடி\u200c  ராஜ் ', 'க\u0bcaடி ராஜ்', typed.name()],
  ['2027-01-21', 'errors.future', typed.day('2027-01-20')],
  ['1899-12-31', 'errors.dateRange', typed.day()],
  ['', 'errors.chooseDate', typed.day()],
])('%j gives %j', (value, expected, rule) => expect(outcome(rule, value)).toBe(expected));

test('outside a form, a sum is no amount', () => expect(parseAmount('120+45')).toBeNull());
