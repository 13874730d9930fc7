import fc from 'fast-check';

import { parseAmount, parseNumber } from './amount';
import cases from './cases/amounts.json';
import { fromThousandths } from './decimal';
import { formatMoney, shown } from './money';

test.each([
  ...cases,
  ['1.23456 lakh', '123456'],
  ['0,500', null],
  ['.', null],
  ['1,00,000.', '100000'],
  ['1'.repeat(5000), null],
])('reads %j as %j', (typed, expected) => expect(parseAmount(typed)).toBe(expected));

test('reads back whatever the app shows', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 15n - 10n), (milli) => {
      const amount = shown(fromThousandths(String(milli)), 'INR');
      expect(parseAmount(formatMoney({ amount, currency: 'INR' }))).toBe(amount);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['4,5', '4.5'],
  ['௪.௫', '4.5'],
  ['4 L', null],
  ['-1', null],
  ['0.0001', null],
])('reads the bare number %j as %j', (typed, expected) => expect(parseNumber(typed)).toBe(expected));
