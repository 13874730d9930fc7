// What the forms work out when a loan is given instalments.
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';

import { addDays } from '../dates';
import { multiply, round, subtract, sum } from '../decimal';
import { placesOf } from '../money';
import { balanceOn } from './engine';
import { isBeforePlan, numberedDay, periodsAfter } from './time';
import type { Instalments, Loan } from './types';
import { fromUnits, toUnits } from './units';

export const MOST_INSTALMENTS = 1200;

const PERIODS_A_YEAR = { day: 365, week: 52, month: 12 };

type Timing = Pick<Instalments, 'every' | 'firstDate' | 'from'>;

export const periodAfter = (day: Day, every: Instalments['every'], periods = 1) =>
  numberedDay(periodsAfter(day, every)(periods));

/** What the instalments are to repay, and at what rate: the balance one period before the first. */
function toBeRepaid(loan: Loan, { every, firstDate, from }: Timing) {
  const isEarlier = (event: { date: Day }) => isBeforePlan(event, loan.startDate, from);
  const [repayments, changes] = [loan.repayments.filter(isEarlier), loan.changes?.filter(isEarlier) ?? []];
  const day = [periodAfter(firstDate, every, -1), addDays(from ?? loan.startDate, -1), loan.startDate].sort()[2]!;
  const balance = balanceOn({ ...loan, plan: null, charge: null, closedOn: null, repayments, changes }, day);
  return {
    amount: subtract(balance.outstanding, sum([balance.overpaid, balance.paidAhead])),
    ratePct: balance.ratePct,
  };
}

/** P·r / (1 − (1 + r)⁻ⁿ). With no rate it is rounded down, so that the instalments add no interest. */
export function suggestedInstalment(loan: Loan, plan: Timing & { count: number }): Decimal | null {
  const { amount, ratePct } = toBeRepaid(loan, plan);
  const places = placesOf(loan.currency);
  if (!(Number(amount) > 0 && Number(amount) < 1e12)) return null;
  const rate = (Number(ratePct) * (loan.rateUnit === 'monthly' ? 12 : 1)) / 100 / PERIODS_A_YEAR[plan.every];
  if (rate === 0) return fromUnits(toUnits(amount, places) / BigInt(plan.count), places);
  return round(String((Number(amount) * rate) / (1 - (1 + rate) ** -plan.count)), places);
}

/** The rate per period that makes the instalments worth the amount, times the periods in a year. A rounded guide. */
function yearlyPct(repaid: number, { amount, count, every }: Instalments) {
  let [low, high] = [0, Number(amount) / repaid];
  for (let step = 0; step < 60; step++) {
    const rate = (low + high) / 2;
    if ((Number(amount) * (1 - (1 + rate) ** -count)) / rate > repaid) low = rate;
    else high = rate;
  }
  return Math.round(low * PERIODS_A_YEAR[every] * 100);
}

/** What instalments with no rate add to the amount; below zero if they fall short of it. `null` where there is a rate. */
export function instalmentCost(loan: Loan, plan: Instalments) {
  const { amount, ratePct } = toBeRepaid(loan, plan);
  if (Number(ratePct) > 0) return null;
  const total = multiply(plan.amount, plan.count);
  const charge = subtract(total, amount);
  return { total, charge, yearlyPct: Number(charge) > 0 && Number(amount) > 0 ? yearlyPct(Number(amount), plan) : 0 };
}
