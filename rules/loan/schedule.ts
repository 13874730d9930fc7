// A plan's turns: the dates on which a month's interest or an instalment falls due.
import { LAST_DAY } from '@/constants/limits';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';

import { placesOf } from '../money';
import { dayNumber, instalmentsFallen, numberedDay, periodsAfter } from './time';
import type { Loan, Payment, Plan } from './types';
import { atLeastZero, fromUnits, least, toUnits } from './units';
import { Walk, type Demand } from './walk';

export interface Turn {
  number: number;
  date: Day;
  amount: Decimal;
  /** What is still unpaid of it. */
  left: Decimal;
}

interface CountedTurn {
  number: number;
  day: number;
  met: bigint;
  left: bigint;
}

/** How a payment of a plan's turn is marked. */
export const planPart = (plan: Plan): Payment['part'] => (plan.kind === 'instalments' ? 'interest' : 'interestOnly');

function followPlan(loan: Loan, plan: Plan) {
  const places = placesOf(loan.currency);
  const walk = new Walk(loan);
  const instalments = plan.kind === 'instalments' ? plan : null;
  const instalment = toUnits(instalments?.amount ?? '0', places);
  const after = periodsAfter(instalments?.firstDate ?? loan.startDate, instalments?.every ?? 'month');
  const dayOf = (number: number) => after(instalments ? number - 1 : number);
  const text = (units: bigint) => fromUnits(units, places);
  const instalmentDemand = (number: number): Demand => ({
    number,
    day: dayOf(number),
    total: BigInt(number) * instalment,
  });

  function pay(date: Day, units: bigint) {
    const payment = { date, amount: text(units), part: planPart(plan) };
    if (units > 0n) walk.repay(payment);
    return payment;
  }

  /** Walks to each turn after one day and up to another. `before` is all that the earlier turns asked for. */
  function* turnsAfter(day: number, until: Day) {
    const end = dayNumber(until);
    let number = 1;
    while (dayOf(number) <= day && number <= (instalments?.count ?? Infinity)) number++;
    for (; number <= (instalments?.count ?? Infinity) && dayOf(number) <= end; number++) {
      const date = numberedDay(dayOf(number));
      walk.to(date);
      if (walk.isPlanOver()) return;
      const asked = instalments ? [number - 1, number].map(instalmentDemand) : walk.interestDemands();
      const before = asked.at(-2)?.total ?? 0n;
      yield { number, date, before, own: (asked.at(-1)?.total ?? 0n) - before };
    }
  }

  /** Walks to a day, and gives the turns up to it. Money pays the oldest first. */
  function fallen(asOf: Day): CountedTurn[] {
    walk.to(asOf);
    const paid = walk.paidToPlan();
    let due = walk.due();
    const demands = instalments
      ? Array.from({ length: instalmentsFallen(instalments, dayNumber(asOf)) }, (_, n) => instalmentDemand(n + 1))
      : walk.interestDemands();
    return demands.map(({ number, day, total }, index) => {
      const before = demands[index - 1]?.total ?? 0n;
      const met = atLeastZero(least(paid, total) - before);
      const left = index === demands.length - 1 ? due : least(atLeastZero(total - before - met), due);
      due -= left;
      return { number, day, met, left };
    });
  }

  /** The turns after the day that the walk has reached, as they will be if all that is due is paid on time. */
  function* coming(asOf: Day, until: Day): Generator<CountedTurn> {
    const paid = walk.paidToPlan();
    pay(asOf, walk.due());
    for (const { number, date, before, own } of turnsAfter(dayNumber(asOf), until)) {
      const met = least(atLeastZero(paid - before), own);
      const left = walk.due();
      pay(date, left);
      yield { number, day: dayOf(number), met, left };
    }
  }

  return { walk, dayOf, text, pay, turnsAfter, fallen, coming };
}

/** The turns that have fallen by `asOf`, and those to come up to `until`. */
export function loanSchedule(loan: Loan, asOf: Day, until: Day = LAST_DAY): Turn[] {
  if (!loan.plan) return [];
  const { text, fallen, coming } = followPlan(loan, loan.plan);
  return [...fallen(asOf), ...coming(asOf, until)]
    .filter(({ met, left }) => met + left > 0n)
    .map(({ number, day, met, left }) => ({
      number,
      date: numberedDay(day),
      amount: text(met + left),
      left: text(left),
    }));
}

export interface NextDue {
  /** Of the oldest turn in it. */
  date: Day;
  /** Of the latest turn in it. */
  number: number;
  amount: Decimal;
  /** What is left of the oldest turn. */
  oldest: Decimal;
  /** How many turns it is for, if the oldest is past its date. */
  behind: number;
}

/** What the plan asks for next: all that has fallen due and is unpaid, or else the first turn to come that is unpaid. */
export function nextDue(loan: Loan, asOf: Day): NextDue | null {
  if (!loan.plan) return null;
  const { text, fallen, coming } = followPlan(loan, loan.plan);
  const dueOf = (oldest: CountedTurn, turns = [oldest]): NextDue => ({
    date: numberedDay(oldest.day),
    number: turns.at(-1)!.number,
    amount: text(turns.reduce((total, { left }) => total + left, 0n)),
    oldest: text(oldest.left),
    behind: oldest.day < dayNumber(asOf) ? turns.length : 0,
  });
  const unpaid = fallen(asOf).filter(({ left }) => left > 0n);
  if (unpaid[0]) return dueOf(unpaid[0], unpaid);
  for (const turn of coming(asOf, LAST_DAY)) if (turn.left > 0n) return dueOf(turn);
  return null;
}

/** A payment of nothing for each turn up to a day, whether or not the loan runs so long. */
export function turnsUpTo(loan: Loan, until: Day) {
  const { plan } = loan;
  const turns: (Payment & { number: number })[] = [];
  if (!plan) return turns;
  const { dayOf } = followPlan(loan, plan);
  const count = plan.kind === 'instalments' ? plan.count : Infinity;
  for (let number = 1; number <= count && dayOf(number) <= dayNumber(until); number++)
    turns.push({ number, date: numberedDay(dayOf(number)), amount: '0', part: planPart(plan) });
  return turns;
}

/**
 * The payments that "paid up to" a day stands for: each turn on its date, but for those to be left out. `later` are
 * further repayments, each made after the turn of its day.
 */
export function paymentsUpTo(
  loan: Loan,
  paidUpTo: Day,
  isLeftOut: (number: number) => boolean = () => false,
  later: readonly Payment[] = [],
) {
  const { plan } = loan;
  const payments: (Payment & { number: number })[] = [];
  if (!plan) return payments;
  const { walk, pay, turnsAfter } = followPlan(loan, plan);
  let leftOut = 0n;
  for (const { number, date, own } of turnsAfter(-Infinity, paidUpTo)) {
    const isLast = plan.kind === 'instalments' && number === plan.count;
    const units = isLast && leftOut === 0n ? walk.due() : least(own, walk.due());
    if (isLeftOut(number)) leftOut += units;
    else if (units > 0n) payments.push({ ...pay(date, units), number });
    for (const repayment of later) if (repayment.date === date) walk.repay(repayment);
  }
  return payments;
}
