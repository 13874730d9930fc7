import type { MilkSession } from '@/schema';
import type { Day, Time } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import type { Phrase } from '@/types/phrase';

import { multiply, signOf, subtract, sum } from './decimal';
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

/** The milkings that a bill covers: whole days, unless it begins with an evening or ends with a morning. */
export interface BillPeriod {
  fromDate: Day;
  toDate: Day;
  fromEvening?: boolean;
  toMorning?: boolean;
}

const firstMilking = ({ fromDate, fromEvening }: BillPeriod) => fromDate + (fromEvening ? 'pm' : 'am');
const lastMilking = ({ toDate, toMorning }: BillPeriod) => toDate + (toMorning ? 'am' : 'pm');

export const isBackwards = (period: BillPeriod) => lastMilking(period) < firstMilking(period);

export const periodsOverlap = (a: BillPeriod, b: BillPeriod) =>
  firstMilking(a) <= lastMilking(b) && firstMilking(b) <= lastMilking(a);

export interface BillTerms {
  litres: Decimal;
  rate?: Decimal | null;
  total?: Decimal | null;
  deductions: Decimal;
  expenseDeducted?: Decimal | null;
  creditDeducted?: Decimal | null;
  currency: string;
}

const excess = (a: Decimal, b: Decimal) => (signOf(subtract(a, b)) > 0 ? subtract(a, b) : '0');

export function billFigures(bill: BillTerms) {
  const gross = bill.total ?? shown(multiply(bill.litres, bill.rate ?? 0), bill.currency);
  const deducted = sum([bill.deductions, bill.expenseDeducted ?? '0', bill.creditDeducted ?? '0']);
  return {
    gross,
    income: excess(gross, bill.deductions),
    /** Plain deductions beyond what the milk came to, which are an expense. */
    uncovered: excess(bill.deductions, gross),
    received: excess(gross, deducted),
    /** What is left owing to the buyer. */
    carried: excess(deducted, gross),
  };
}
