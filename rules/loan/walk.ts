import type { Day } from '@/types/calendar';

import { placesOf } from '../money';
import { UnpaidInterest } from './interest';
import { dayNumber, instalmentsFallen, loanCalendar, numberedDay } from './time';
import type { Change, Loan, LoanBalance, Payment, Step } from './types';
import { atLeastZero, dailyRates, fromUnits, least, toUnits } from './units';

/** No dates or rate that a form accepts come this far. A merged row may, and walking it on would hang the app. */
const MOST_MONTHS = 2500;
const MOST_INTEREST = 1n << 10_000n;

/** A day on which a plan asks for money, with all that it has asked for up to then. */
export interface Demand {
  /** Of its month or instalment. */
  number: number;
  day: number;
  total: bigint;
}

/**
 * Stands at the start of a loan or a pledge, and goes forward through its events by the rules of docs/money.md.
 * Given `working`, it adds each step to it.
 */
export function startWalk<Paid extends Payment, Changed extends Change>(
  loan: Loan<Paid, Changed>,
  working?: Step<Paid, Changed>[],
) {
  const { plan } = loan;
  const places = placesOf(loan.currency);
  const { start, anniversary, countedDays, rest } = loanCalendar(loan);
  const { topOf, bottom } = dailyRates(loan);
  const text = (units: bigint) => fromUnits(units, places);
  const events = [...(loan.changes ?? []), ...loan.repayments].sort((a, b) =>
    a.date < b.date ? -1 : a.date > b.date ? 1 : 0,
  );

  let principal = toUnits(loan.principal, places);
  const interest = new UnpaidInterest(bottom);
  let ratePct = loan.ratePct;
  let top = topOf(ratePct);
  let overpaid = 0n;
  let owedBack = 0n;
  let writtenOff = 0n;
  let interestPaid = 0n;
  let instalmentsPaid = 0n;

  let done = 0;
  let reached = start;
  let reachedDate = loan.startDate;
  let counted = 0;
  let rests = 1;
  let nextRest = loan.interestType === 'compound' ? rest(1) : Infinity;
  let months = 0;
  let nextMonth = plan?.kind === 'monthlyInterest' ? anniversary(1) : Infinity;
  let principalBackOn = start;
  const demands: Demand[] = [];

  const demandAll = (day: number): Demand => ({ number: months, day, total: interestPaid + interest.shown });

  function agree(units: bigint) {
    interest.set(units);
    const agreed = demandAll(reached);
    for (const earlier of demands) earlier.total = least(earlier.total, agreed.total);
    demands.push(agreed);
  }

  if (loan.charge) agree(toUnits(loan.charge, places));
  let clearedOn = principal + interest.shown === 0n ? loan.startDate : null;

  function accrue(day: number) {
    const days = countedDays(day) - counted;
    interest.accrue(principal, top * BigInt(days));
    counted += days;
  }

  /** Crosses a stretch of time in which neither the balance nor the rate changes. */
  function cross(day: number, date?: Day) {
    if (day <= reached) return;
    const countedBefore = counted;
    const shownBefore = interest.shown;
    for (; nextMonth <= day && months < MOST_MONTHS; nextMonth = anniversary(months + 1)) {
      accrue(nextMonth);
      months++;
      if (principal > 0n) demands.push(demandAll(nextMonth));
    }
    accrue(day);
    reached = day;
    if (!working) return;

    const from = reachedDate;
    reachedDate = date ?? numberedDay(day);
    const bearing = interest.bearing(principal);
    if (bearing === 0n || top === 0n || counted === countedBefore) return;
    working.push({
      kind: 'accrual',
      from,
      to: reachedDate,
      countedDays: counted - countedBefore,
      balance: text(bearing),
      ratePct,
      interest: text(interest.shown - shownBefore),
    });
  }

  function advance(date: Day) {
    const day = dayNumber(date);
    for (; nextRest <= day && rests <= MOST_MONTHS && interest.shown < MOST_INTEREST; nextRest = rest(++rests)) {
      cross(nextRest);
      interest.compound();
    }
    cross(day, date);
  }

  function apply(change: Changed) {
    if (change.ratePct) top = topOf((ratePct = change.ratePct));
    const extra = toUnits(change.extra ?? '0', places);
    const returned = least(extra, overpaid);
    overpaid -= returned;
    owedBack = atLeastZero(owedBack - returned);
    principal += extra - returned;
    if (principal > 0n) clearedOn = null;
    working?.push({ kind: 'change', change, isReturn: returned > 0n && returned === extra });
  }

  function repay(repayment: Paid) {
    const { part, excess } = repayment;
    const amount = toUnits(repayment.amount, places);
    const ours = interest.shown;
    if (repayment.agreedInterest) agree(toUnits(repayment.agreedInterest, places));
    const unpaid = interest.shown;

    const forInterest = part === 'principal' ? atLeastZero(amount - principal) : amount;
    const toInterest = part === 'interestOnly' || forInterest < unpaid ? forInterest : unpaid < 0n ? 0n : unpaid;
    const left = amount - toInterest;
    const toPrincipal = left < principal ? left : principal;
    const beyond = left - toPrincipal;
    const beyondAsInterest = excess === 'interest' ? beyond : 0n;
    const forgiven = repayment.settles ? principal - toPrincipal : 0n;

    interest.pay(toInterest);
    interestPaid += toInterest;
    if (principal > 0n) principalBackOn = reached;
    principal -= toPrincipal;
    if (forgiven) [principal, writtenOff] = [0n, writtenOff + forgiven];
    if (beyond) {
      interestPaid += beyondAsInterest;
      overpaid += beyond - beyondAsInterest;
      if (excess === 'owedBack') owedBack += beyond;
    }
    if (plan?.kind === 'instalments' && part !== 'principal' && repayment.date >= (plan.from ?? ''))
      instalmentsPaid += amount;

    // Interest paid ahead stays with the lender once the principal is back.
    const cleared = principal === 0n && interest.shown <= 0n;
    const ahead = cleared ? -interest.shown : 0n;
    if (cleared) interest.set(0n);
    clearedOn = cleared ? (clearedOn ?? repayment.date) : null;

    working?.push({
      kind: 'repayment',
      repayment,
      agreedDifference: text(unpaid - ours),
      toInterest: text(toInterest + beyondAsInterest),
      toPrincipal: text(toPrincipal),
      overpaid: text(beyond - beyondAsInterest),
      kept: text(ahead + beyondAsInterest),
      writtenOff: text(forgiven),
      principalLeft: text(principal),
      interestLeft: text(atLeastZero(interest.shown)),
      outstanding: text(outstanding()),
    });
  }

  const outstanding = () => principal + atLeastZero(interest.shown);

  /** What the plan has asked for up to the day reached, and is unpaid. */
  function due() {
    if (!plan) return 0n;
    if (plan.kind === 'monthlyInterest')
      return atLeastZero(principal === 0n ? interest.shown : (demands.at(-1)?.total ?? 0n) - interestPaid);
    const fallen = instalmentsFallen(plan, reached);
    if (fallen === plan.count) return outstanding();
    return least(atLeastZero(BigInt(fallen) * toUnits(plan.amount, places) - instalmentsPaid), outstanding());
  }

  let closedOn: Day | null = null;

  return {
    /** Goes on to the end of a day, or of the day on which the loan was closed. */
    to(date: Day) {
      closedOn = loan.closedOn && loan.closedOn <= date ? loan.closedOn : null;
      const end = closedOn ?? date;
      for (let event = events[done]; event && event.date <= end; event = events[++done]) {
        advance(event.date);
        if ('amount' in event) repay(event);
        else apply(event);
      }
      if (!clearedOn) advance(end);
    },
    /** Takes a repayment, on the day reached, that is not among the loan's own. */
    repay,
    due,
    /** Whether the plan has no more turns to come. */
    isPlanOver: () => !!(closedOn ?? clearedOn) || (plan?.kind === 'monthlyInterest' && principal === 0n),
    /** All the money that counts towards the plan. */
    paidToPlan: () => (plan?.kind === 'instalments' ? instalmentsPaid : interestPaid),
    /** What monthly interest has asked for so far. */
    interestDemands: () => (principal === 0n ? [...demands, demandAll(principalBackOn)] : demands),

    balance(): LoanBalance {
      const unlessClosed = (units: bigint) => (closedOn ? '0' : text(units));
      return {
        principal: unlessClosed(principal),
        interest: unlessClosed(atLeastZero(interest.shown)),
        outstanding: unlessClosed(outstanding()),
        overpaid: text(overpaid),
        owedBack: text(owedBack),
        writtenOff: text(closedOn ? writtenOff + outstanding() : writtenOff),
        paidAhead: unlessClosed(interest.paidAhead()),
        interestPaid: text(interestPaid),
        due: unlessClosed(due()),
        ratePct,
        endedOn: clearedOn ?? closedOn,
      };
    },
  };
}
