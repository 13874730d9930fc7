import type { MilkSession } from '@/schema';
import type { Time } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';

import { multiply, subtract } from './decimal';
import { formatNumber, shown } from './money';

/** More than this in one milking is asked about, when there is no figure to compare it with. */
const RARE_LITRES = 25;

export const sessionAt = (time: Time): MilkSession => (time < '12:00' ? 'am' : 'pm');

/** Whether a figure looks like a slip of the point, beside what the animal gave yesterday. */
export function isUnlikelyYield(litres: Decimal, yesterday: Decimal | null) {
  const [now, before] = [Number(litres), Number(yesterday)];
  if (!before) return now > RARE_LITRES;
  return now > 2 * before + 1 || (now > 0 && now < before / 5);
}

export const litresPhrase = (litres: Decimal): Phrase => ({
  key: 'farm.litresShort',
  values: { litres: formatNumber(litres) },
});

/** What a milk bill brings in. */
export const billAmount = (bill: {
  litres: Decimal;
  rate?: Decimal | null;
  total?: Decimal | null;
  deductions: Decimal;
  currency: string;
}) => subtract(bill.total ?? shown(multiply(bill.litres, bill.rate ?? 0), bill.currency), bill.deductions);
