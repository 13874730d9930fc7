/** An exact number as plain text, such as `12.5`: no grouping, no exponent, no needless zeros. */
export type Decimal = string;

export interface Money {
  amount: Decimal;
  currency: string;
}
