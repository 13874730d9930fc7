import { compareText } from '@/utils/collections';

import { placesOf } from '../money';
import { dayNumber, loanCalendar, numberedDay } from './time';
import type { LoanBalance, LoanInput, Payment, Step } from './types';
import { dailyRate, fromUnits, toUnits } from './units';

/**
 * The fraction stops growing here, as Hermes refuses a BigInt of over 65,536 bits. The highest rate over the longest
 * time multiplies what is dropped by less than 2 ** 8,500, so it never nears a paisa.
 */
const FINEST_SCALE = 1n << 10_000n;

/** No dates or rate that a form accepts come this far. A merged row may, and compounding it on would hang the app. */
const MOST_RESTS = 2500;
const MOST_INTEREST = 1n << 10_000n;

/**
 * Walks a loan or a pledge from its start to `asOf`, by the rules of docs/money.md. Given `working`, it adds each
 * step to it.
 */
export function loanBalance<Paid extends Payment>(input: LoanInput<Paid>, working?: Step<Paid>[]): LoanBalance {
  const places = placesOf(input.currency);
  const { start, countedDays, rest } = loanCalendar(input);
  const { top, bottom } = dailyRate(input);
  const closedOn = input.closedOn && input.closedOn <= input.asOf ? input.closedOn : null;
  const end = closedOn ?? input.asOf;

  let principal = toUnits(input.principal, places);
  let overpaid = 0n;
  let interestPaid = 0n;
  // Unpaid interest is exactly interest / scale. The part that bears interest is compounded / compoundedScale.
  // Since scale = compoundedScale × bottom, accruing needs no division, and the numbers grow only on compounding.
  let interest = 0n;
  let scale = bottom;
  let compounded = 0n;
  let compoundedScale = 1n;
  let shownInterest = 0n;

  let reached = start;
  let reachedDate = input.startDate;
  let counted = 0;
  let rests = 1;
  let nextRest = input.interestType === 'compound' && top > 0n ? rest(1) : Infinity;
  let clearedOn = principal === 0n ? input.startDate : null;

  function accrue(day: number, date?: string) {
    if (day <= reached) return;
    const days = countedDays(day) - counted;
    const bearing = principal * compoundedScale + compounded;
    const before = shownInterest;
    interest += bearing * (top * BigInt(days));
    shownInterest = (interest + (scale >> 1n)) / scale;
    if (working) {
      const from = reachedDate;
      reachedDate = date ?? numberedDay(day);
      if (bearing > 0n && top > 0n) {
        working.push({
          kind: 'accrual',
          from,
          to: reachedDate,
          days: day - reached,
          countedDays: days,
          balance: fromUnits((bearing + (compoundedScale >> 1n)) / compoundedScale, places),
          interest: fromUnits(shownInterest - before, places),
        });
      }
    }
    reached = day;
    counted += days;
  }

  function compoundAll() {
    if (scale > FINEST_SCALE) [interest, scale] = [interest / bottom, compoundedScale];
    compounded = interest;
    compoundedScale = interest === 0n ? 1n : scale;
    interest *= bottom;
    scale = compoundedScale * bottom;
  }

  function advance(date: string) {
    if (clearedOn) return;
    const day = dayNumber(date);
    for (; nextRest <= day && rests <= MOST_RESTS && shownInterest < MOST_INTEREST; nextRest = rest(++rests)) {
      accrue(nextRest);
      compoundAll();
    }
    accrue(day, date);
  }

  function repay(repayment: Paid) {
    const amount = toUnits(repayment.amount, places);
    const forInterest = repayment.part !== 'principal' ? amount : amount > principal ? amount - principal : 0n;
    const toInterest = forInterest < shownInterest ? forInterest : shownInterest;
    const left = amount - toInterest;
    const toPrincipal = left < principal ? left : principal;

    principal -= toPrincipal;
    overpaid += left - toPrincipal;
    interestPaid += toInterest;
    shownInterest -= toInterest;
    // Money meets interest at its shown figure, so paying that leaves no fraction of a paisa to grow.
    interest = shownInterest === 0n ? 0n : interest - toInterest * scale;
    if (compounded > 0n && compounded * bottom > interest) compoundAll();
    if (principal === 0n && interest === 0n) clearedOn ??= repayment.date;

    working?.push({
      kind: 'repayment',
      repayment,
      toInterest: fromUnits(toInterest, places),
      toPrincipal: fromUnits(toPrincipal, places),
      overpaid: fromUnits(left - toPrincipal, places),
      principalLeft: fromUnits(principal, places),
      interestLeft: fromUnits(shownInterest, places),
      outstanding: fromUnits(principal + shownInterest, places),
    });
  }

  const inOrder = input.repayments.filter(({ date }) => date <= end).sort((a, b) => compareText(a.date, b.date));
  for (const repayment of inOrder) {
    advance(repayment.date);
    repay(repayment);
  }
  advance(end);

  const unlessClosed = (units: bigint) => (closedOn ? '0' : fromUnits(units, places));
  return {
    principal: unlessClosed(principal),
    interest: unlessClosed(shownInterest),
    outstanding: unlessClosed(principal + shownInterest),
    overpaid: fromUnits(overpaid, places),
    writtenOff: closedOn ? fromUnits(principal + shownInterest, places) : '0',
    interestPaid: fromUnits(interestPaid, places),
    endedOn: clearedOn ?? closedOn,
  };
}

/** A loan's balance, and the steps that led to it. */
export function loanWorking<Paid extends Payment>(input: LoanInput<Paid>) {
  const working: Step<Paid>[] = [];
  return { ...loanBalance(input, working), working };
}
