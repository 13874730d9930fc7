import type { Day, DayRange } from '@/types/calendar';

import { addMonths, monthlyDates, monthsBetween } from './dates';

export const FREQUENCIES = ['monthly', 'quarterly', 'halfYearly', 'yearly'] as const;
export const MONTHS_APART = { monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };

export interface PremiumPlan {
  frequency: (typeof FREQUENCIES)[number];
  firstDue: Day;
  dueDay: number | null;
  endsOn: Day | null;
  /** The months whose premiums are paid, counted from that of `firstDue`, which is 0. */
  paidMonths: readonly number[];
}

export const premiumDay = (plan: Pick<PremiumPlan, 'firstDue' | 'dueDay'>) => plan.dueDay ?? +plan.firstDue.slice(8);

const dueAfter = (plan: PremiumPlan, months: number) => addMonths(plan.firstDue, months, premiumDay(plan));

/** The earliest premium that is not paid, whether or not the policy ends before it. Paying late moves nothing. */
export function firstUnpaid(plan: PremiumPlan): Day {
  const paid = new Set(plan.paidMonths);
  let months = 0;
  while (paid.has(months)) months += MONTHS_APART[plan.frequency];
  return dueAfter(plan, months);
}

export function unpaidDues(plan: PremiumPlan, { from, to }: DayRange): Day[] {
  const range = { from, to: plan.endsOn && plan.endsOn < to ? plan.endsOn : to };
  const paid = new Set(plan.paidMonths);
  return monthlyDates(plan.firstDue, MONTHS_APART[plan.frequency], range, premiumDay(plan)).filter(
    (due) => !paid.has(monthsBetween(plan.firstDue, due)),
  );
}

/** The first due date on or after `day`, paid or not. */
export function dueFrom(plan: Omit<PremiumPlan, 'endsOn' | 'paidMonths'>, day: Day): Day {
  const [coming] = unpaidDues({ ...plan, endsOn: null, paidMonths: [] }, { from: day, to: addMonths(day, 13) });
  return coming ?? plan.firstDue;
}
