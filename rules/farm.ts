import { HARVEST_UNITS } from '@/constants/farm';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Bilingual, Phrase } from '@/types/phrase';
import { groupBy } from '@/utils/collections';

import { addMonths, monthsBetween } from './dates';
import { compare, divide, multiply, signOf, sum } from './decimal';
import { formatNumber } from './money';

export const AREA_UNITS = ['acres', 'cents'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const toAcres = (area: Decimal, unit: AreaUnit) => (unit === 'cents' ? multiply(area, '0.01') : area);

/** Land under an acre is spoken of in cents. */
export const spokenArea = (acres: Decimal): { area: Decimal; unit: AreaUnit } =>
  compare(acres, '1') < 0 ? { area: multiply(acres, 100), unit: 'cents' } : { area: acres, unit: 'acres' };

export function areaPhrase(acres: Decimal): Phrase {
  const { area, unit } = spokenArea(acres);
  return { key: `farm.${unit}`, values: { count: Number(area) } };
}

const knownUnit = (word: string) =>
  HARVEST_UNITS.find(({ key, ta, many }) => [key, `${key}s`, ta, many].includes(word.toLowerCase()));

/** A unit as it is stored: மூட்டை, "Bags" and "bag" are one unit. */
export const unitKey = (word: string) => knownUnit(word)?.key ?? word.toLowerCase();

export function unitName(unit: string, quantity?: Decimal): Bilingual {
  const known = knownUnit(unit);
  return known ? { ta: known.ta, en: quantity === '1' ? known.key : known.many } : { ta: unit, en: unit };
}

export interface Quantity {
  quantity: Decimal;
  unit: string;
}

export const quantityPhrase = ({ quantity, unit }: Quantity): Phrase => ({
  key: 'farm.quantityOf',
  values: { quantity: formatNumber(quantity), unit: unitName(unit, quantity) },
});

/** One total for each unit. Units are never added together. */
export const yieldsOf = (harvests: readonly Quantity[], acres: Decimal) =>
  [...groupBy(harvests, ({ unit }) => unit)].map(([unit, group]) => {
    const quantity = sum(group.map((harvest) => harvest.quantity));
    return { unit, quantity, perAcre: signOf(acres) > 0 ? divide(quantity, acres, 2) : null };
  });

export function animalAge(bornOn: Day, today: Day): Phrase {
  const begun = monthsBetween(bornOn, today);
  const months = addMonths(bornOn, begun) > today ? begun - 1 : begun;
  if (months < 1) return { key: 'farm.newborn' };
  return months < 24
    ? { key: 'farm.months', values: { count: months } }
    : { key: 'farm.years', values: { count: Math.floor(months / 12) } };
}
