import { HARVEST_UNITS } from '@/constants/farm';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Bilingual, Phrase } from '@/types/phrase';
import { groupBy } from '@/utils/collections';

import { addMonths, monthsBetween } from './dates';
import { abs, compare, divide, multiply, signOf, subtract, sum } from './decimal';
import { formatNumber } from './money';

export const AREA_UNITS = ['acres', 'cents'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const toAcres = (area: Decimal, unit: AreaUnit) => (unit === 'cents' ? multiply(area, '0.01') : area);
export const fromAcres = (acres: Decimal, unit: AreaUnit) => (unit === 'cents' ? multiply(acres, 100) : acres);

/** Land under an acre is spoken of in cents. */
export const spokenArea = (acres: Decimal): { area: Decimal; unit: AreaUnit } =>
  compare(acres, '1') < 0 ? { area: fromAcres(acres, 'cents'), unit: 'cents' } : { area: acres, unit: 'acres' };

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

/** Units are never added together. */
export const totalsByUnit = (parts: readonly Quantity[]): Quantity[] =>
  [...groupBy(parts, ({ unit }) => unit)].map(([unit, group]) => ({
    unit,
    quantity: sum(group.map(({ quantity }) => quantity)),
  }));

export const perAcre = (figure: Decimal, acres: Decimal, places: number) =>
  signOf(acres) > 0 ? divide(figure, acres, places) : null;

export const yieldsOf = (harvests: readonly Quantity[], acres: Decimal) =>
  totalsByUnit(harvests).map((total) => ({ ...total, perAcre: perAcre(total.quantity, acres, 2) }));

/** How a harvest stands. A lot without a quantity takes the `rest`, which is all that the other lots leave. */
export function stockOf(harvested: Decimal, lots: readonly { quantity: Decimal | null }[]) {
  const measured = sum(lots.map(({ quantity }) => quantity ?? '0'));
  const rest = compare(harvested, measured) > 0 ? subtract(harvested, measured) : '0';
  const soldOut = lots.some(({ quantity }) => quantity === null);
  return { measured, rest, inStore: soldOut ? '0' : rest, oversold: compare(measured, harvested) > 0 };
}

/** What a crop came to. While it is growing or has produce in store, a shortfall is not yet a loss. */
export function outcomeOf(
  crop: { status: string; inStore: readonly Quantity[] },
  { cost, profit, currency }: { cost: Decimal; profit: Decimal; currency: string },
) {
  const money = { amount: abs(profit), currency };
  if (signOf(profit) >= 0) return { kind: 'profit', money } as const;
  if (crop.status !== 'growing' && crop.inStore.length === 0) return { kind: 'loss', money } as const;
  return { kind: money.amount === cost ? 'costSoFar' : 'costToCover', money } as const;
}

export function animalAge(bornOn: Day, today: Day): Phrase {
  const begun = monthsBetween(bornOn, today);
  const months = addMonths(bornOn, begun) > today ? begun - 1 : begun;
  if (months < 1) return { key: 'farm.newborn' };
  return months < 24
    ? { key: 'farm.months', values: { count: months } }
    : { key: 'farm.years', values: { count: Math.floor(months / 12) } };
}
