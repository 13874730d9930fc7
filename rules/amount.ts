import type { Decimal } from '@/types/money';

import { compare, multiply, placesIn, sum } from './decimal';
import { tidyLine, westernDigits } from './text';

const MULTIPLIERS: [words: string, factor: number][] = [
  ['k|thousand|ஆயிரம்', 1e3],
  ['l|lakhs?|lacs?|இ?லட்சம்', 1e5],
  ['cr|crores?|கோடி', 1e7],
];
const RUPEES = '(?:₹|rs\\.?|inr|rupees?|ரூபாய்|ரூ\\.?)';
const MULTIPLIER = `(?:${MULTIPLIERS.map(([words]) => `(${words})`).join('|')})`;
const TYPED_AMOUNT = new RegExp(
  `^${RUPEES}? ?([\\d.,][\\d., ]*?) ?${MULTIPLIER}? ?(?:${RUPEES} ?(?:/[-=])?|/[-=] ?${RUPEES}?)?$`,
);

/** Plain digits, or digits grouped by `mark` in threes or the Indian way. */
const whole = (mark: string) => `\\d*|[1-9]\\d{0,2}(?:${mark}\\d{3})+|[1-9]\\d?(?:${mark}\\d\\d)+${mark}\\d{3}`;
const WITH_POINT = new RegExp(`^(${whole(',')}|${whole(' ')})(?:\\.(\\d*))?$`);
const WITH_COMMA = new RegExp(`^(${whole('\\.')}|${whole(' ')}),(\\d\\d?)$`);

const LONGEST = 80;
const TOO_LARGE = '1000000000000';

function readNumber(digits: string, factor: number, places: number): Decimal | null {
  const [, units = '', fraction = ''] = WITH_POINT.exec(digits) ?? WITH_COMMA.exec(digits) ?? [];
  if (!units && !fraction) return null;
  const value = multiply(`0${units.replace(/\D/g, '')}.${fraction}0`, factor);
  return placesIn(value) <= places && compare(value, TOO_LARGE) < 0 ? value : null;
}

function plain(text: string) {
  const line = tidyLine(text);
  return line.length > LONGEST ? '' : westernDigits(line).toLowerCase();
}

/** Reads money as people write it ("Rs. 1,001/-", "1.5 lakh", "12,50"). Anything doubtful is `null`. */
export function parseAmount(text: string): Decimal | null {
  const [, digits, ...words] = TYPED_AMOUNT.exec(plain(text)) ?? [];
  return digits ? readNumber(digits, MULTIPLIERS[words.findIndex(Boolean)]?.[1] ?? 1, 3) : null;
}

/** Reads an amount field, which also takes amounts joined by plus signs: "120+45". One may be left at the end. */
export function parseSum(text: string): Decimal | null {
  const amounts = text.trim().replace(/\+$/, '').split('+').map(parseAmount);
  if (!amounts.every((amount) => amount !== null)) return null;
  const total = sum(amounts);
  return compare(total, TOO_LARGE) < 0 ? total : null;
}

/** Reads a bare number, such as litres or a rate. It takes no words, so that "4 L" of milk is never four lakh. */
export const parseNumber = (text: string, places = 3) => readNumber(plain(text), 1, places);
