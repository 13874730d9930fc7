import { codes } from 'currency-codes';

import { COMMON_CURRENCIES } from '@/constants/currencies';
import type { Decimal } from '@/types/money';

import { parseAmount } from '../amount';
import { multiply, placesIn } from '../decimal';

export interface WrittenMoney {
  amount: Decimal;
  sign?: '+' | '-';
  /** A bank's "Dr" or "Cr". */
  side?: 'income' | 'expense';
  currency?: string;
  /** As written. In 1.250 there are three, since elsewhere that is a thousand and more. */
  places: number;
}

const CODES = new Set(codes());
/** Most cells are like this, and need no reading. */
const AS_STORED = /^[1-9]\d{0,11}(?:\.\d?[1-9])?$/;
const SYMBOL = /S?\$|£|€|\bRM(?![A-Z])/;
/** A sign stands for the household's own currency if it can, and otherwise for the first. A bare $ has no first. */
const SIGNS: [sign: RegExp, ...currencies: (string | undefined)[]][] = [
  [/₹/, 'INR'],
  [/\brs(?![a-z])|rupee|ரூ/i, 'INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR'],
  [/£/, 'GBP'],
  [/€/, 'EUR'],
  [/\bRM(?![A-Z])/, 'MYR'],
  [/\bS\$/, 'SGD'],
  [/\$/, undefined, 'AUD', 'CAD', 'NZD', 'SGD', 'USD'],
];

/** The currency that a cell or a heading names. */
export function currencyIn(text: string, home: string) {
  const code =
    text.match(/[A-Za-z]+/g)?.find((word) => CODES.has(word)) ??
    Object.keys(COMMON_CURRENCIES).find((other) => COMMON_CURRENCIES[other] === text);
  const [, ...currencies] = SIGNS.find(([sign]) => sign.test(text)) ?? [null, undefined];
  return code ?? currencies.find((currency) => currency === home) ?? currencies[0];
}

/** As programs print numbers: 2.1399999999999997, or 2.5005E+03. Not 1.25E+05, which may have been 125,001. */
function asTyped(text: string) {
  if (/^\d+\.\d{9,}$/.test(text)) return String(Number(Number(text).toPrecision(15)));
  const [, digits = '', power] = /^\d\.(\d+)E\+(0\d)$/.exec(text) ?? [];
  return power && digits.length >= +power ? multiply(text, 1) : text;
}

/** An amount with what a file may put around it: a sign, an accountant's brackets, Dr or Cr, a currency's code. */
export function readMoney(text: string, home: string): WrittenMoney | null {
  if (AS_STORED.test(text)) return { amount: text, places: placesIn(text) };
  const upper = text.toUpperCase();
  const currency = /[^\d.,]/.test(text) ? currencyIn(upper, home) : undefined;
  const figure = currency ? upper.replace(currency, '').replace(SYMBOL, '').trim() : upper;
  // In a column of figures "500 Cr" is a bank's credit, never five hundred crore.
  const [, signed = figure, side] =
    /^(.*\d) ?\(?([DC])R?\.?\)?$/.exec(figure.replace(/^([DC]R)\.? ?(.+)/, '$2$1')) ?? [];
  const negative = /^(\D*)\((.+)\)$|^(\D*)[-−–](.+)$|^(.*\d) ?[-−–]$/.exec(signed);
  const unsigned = asTyped(negative ? negative.slice(1).join('') : signed.replace(/^\+/, ''));
  const amount = parseAmount(unsigned);
  if (amount === null) return null;
  const sign = negative ? '-' : signed.startsWith('+') ? '+' : undefined;
  const places = /^\D*[1-9]\d{0,2}\.\d{3}[^\p{L}\d]*$/u.test(unsigned) ? 3 : placesIn(amount);
  return { amount, currency, places, sign, side: side ? (side === 'C' ? 'income' : 'expense') : undefined };
}

/** With its sign, as a whole number: for comparing a figure with a running sum. */
export const thousandthsOf = (money: WrittenMoney | null) =>
  money ? Math.round(Number(money.amount) * (money.sign === '-' ? -1000 : 1000)) : undefined;
