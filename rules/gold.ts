import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';

import { divide, multiply } from './decimal';

const GRAMS_PER_PAVUN = 8;
/** Enough to give milligrams exactly in pavun. */
export const GOLD_PLACES = 6;

export type GoldUnit = 'grams' | 'pavun';

export const toGrams = (weight: Decimal, unit: GoldUnit) =>
  unit === 'pavun' ? multiply(weight, GRAMS_PER_PAVUN) : weight;
export const fromGrams = (grams: Decimal, unit: GoldUnit) =>
  unit === 'pavun' ? divide(grams, GRAMS_PER_PAVUN, GOLD_PLACES) : grams;
const toPavun = (grams: Decimal) => divide(grams, GRAMS_PER_PAVUN, 3);

/** A saved weight as its form starts: in the unit that it was typed in, if that still gives it exactly. */
export function goldAsTyped<Name extends string>(name: Name, row?: Record<NoInfer<Name> | 'goldUnit', string | null>) {
  const grams: string = row?.[name] ?? '';
  const inPavun = grams && row?.goldUnit === 'pavun' && toGrams(fromGrams(grams, 'pavun'), 'pavun') === grams;
  const goldUnit: GoldUnit = inPavun ? 'pavun' : 'grams';
  return { ...({ [name]: fromGrams(grams, goldUnit) } as Record<Name, string>), goldUnit };
}

/** 12 g (1.5 pavun) */
export const goldPhrase = (grams: Decimal): Phrase => ({
  key: 'common.goldWeight',
  values: { grams, pavun: toPavun(grams) },
});
