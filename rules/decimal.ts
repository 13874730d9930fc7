import Big from 'big.js';

import type { Decimal } from '@/types/money';

export const add = (a: Decimal, b: Decimal): Decimal => Big(a).plus(b).toFixed();
export const subtract = (a: Decimal, b: Decimal): Decimal => Big(a).minus(b).toFixed();
export const multiply = (a: Decimal, b: Decimal | number): Decimal => Big(a).times(b).toFixed();
/** Rounded half up to `places`. */
export const divide = (a: Decimal, b: Decimal | number, places: number): Decimal =>
  Big(a).div(b).round(places).toFixed();
export const sum = (values: readonly Decimal[]): Decimal =>
  values.reduce((total, value) => total.plus(value), Big(0)).toFixed();
/** Half up. */
export const round = (value: Decimal, places: number): Decimal => Big(value).round(places).toFixed();
export const abs = (value: Decimal): Decimal => Big(value).abs().toFixed();
export const compare = (a: Decimal, b: Decimal) => Big(a).cmp(b);
export const signOf = (value: Decimal) => compare(value, '0');
export const placesIn = (value: Decimal) => (value.includes('.') ? value.length - value.indexOf('.') - 1 : 0);
export const fromThousandths = (thousandths: string): Decimal => multiply(thousandths, '0.001');
