import { convertTotals } from './conversion';
import { subtract } from './decimal';
import { formatMoney } from './money';

test.each([
  ['125000', 'INR', undefined, '₹1,25,000'],
  ['123456789012.5', 'INR', '+', '+₹1,23,45,67,89,012.50'],
  ['999', 'INR', '-', '−₹999'],
  ['-1000', 'INR', undefined, '−₹1,000'],
  ['0.005', 'INR', undefined, '₹0.01'],
  ['-0.004', 'INR', '-', '₹0'],
  [subtract(subtract('0.3', '0.1'), '0.2'), 'INR', '+', '₹0'],
  ['1.25', 'KWD', undefined, 'KWD\u00a01.250'],
  ['1234567.891', 'USD', undefined, 'USD\u00a01,234,567.89'],
])('shows %s %s %s as %s', (amount, currency, sign, expected) =>
  expect(formatMoney({ amount, currency }, sign)).toBe(expected),
);

test('converts only when every currency has a rate', () => {
  const all = [
    { currency: 'INR', income: '10', expense: '0' },
    { currency: 'SGD', income: '0', expense: '1.01' },
    { currency: 'USD', income: '1', expense: '0' },
  ];
  const rates = [{ fromCurrency: 'SGD', rate: '62.5' }];
  expect(convertTotals(all, 'INR', rates)).toBeNull();
  expect(convertTotals(all.slice(0, 2), 'INR', rates)).toEqual({
    currency: 'INR',
    income: '10',
    expense: '63.13',
    net: '-53.13',
  });
});
