// A person's five almanac columns, as a form holds them.
import { because, typed } from '@/rules/typed';

import { through } from './days';

const COLUMNS = ['birthTamilMonth', 'birthStar', 'birthRasi', 'remembranceTamilMonth', 'remembranceTithi'] as const;
export type TamilDateColumn = (typeof COLUMNS)[number];
export type TamilDateValues = Record<TamilDateColumn, string>;

/** The rasi that a star lies in, or the two that it straddles. A star has four quarters, and a rasi nine. */
export const rasisOfStar = (star: number) =>
  star ? through(Math.ceil((star * 4 - 3) / 9), Math.ceil((star * 4) / 9)) : [];

export const tamilDateValues = (person?: Record<TamilDateColumn, number | null>) =>
  Object.fromEntries(COLUMNS.map((column) => [column, String(person?.[column] || '')])) as TamilDateValues;

const pairedWith = (partner: string, most: number) =>
  typed.optional(typed.whole(1, most)).refine((number) => number !== null || !partner, because('errors.choose'));

/** A month needs its star or tithi, and the other way round. The rasi follows the star wherever it can. */
export function tamilDateRules(values: TamilDateValues) {
  const rasis = rasisOfStar(+values.birthStar);
  return {
    birthTamilMonth: pairedWith(values.birthStar, 12),
    birthStar: pairedWith(values.birthTamilMonth, 27),
    birthRasi: typed.line().transform((picked) => rasis.find((rasi) => rasis.length === 1 || rasi === +picked) ?? null),
    remembranceTamilMonth: pairedWith(values.remembranceTithi, 12),
    remembranceTithi: pairedWith(values.remembranceTamilMonth, 30),
  };
}
