import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';

import { placesOf } from '../money';
import { UnpaidInterest } from './interest';
import { dayNumber, instalmentsFallen, isBeforePlan, loanCalendar, numberedDay } from './time';
import type { Change, Loan, LoanBalance, Payment, Step } from './types';
import { atLeastZero, dailyRates, fromUnits, least, toUnits } from './units';

/** No dates or rate that a form accepts come this far. A merged row may, and walking it on would hang the app. */
const MOST_MONTHS = 2500;
const MOST_INTEREST = 1n << 10_000n;

const byDate = (a: { date: Day }, b: { date: Day }) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0);

/** An instalment of the first day would otherwise meet the interest that was taken up front. */
function upFrontFirst<Paid extends Payment>({ plan, startDate, repayments }: Loan<Paid>) {
  if (plan?.kind !== 'instalments' || plan.from !== startDate) return repayments;
  const isUpFront = (paid: Paid) => isBeforePlan(paid, startDate, plan.from);
  return [...repayments.filter(isUpFront), ...repayments.filter((paid) => !isUpFront(paid))];
}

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
export class Walk<Paid extends Payment = Payment, Changed extends Change = Change> {
  private readonly loan;
  private readonly working;
  private readonly places;
  private readonly calendar;
  private readonly rates;
  private readonly events;

  private principal;
  private readonly interest;
  private ratePct;
  private rateTop;
  private overpaid = 0n;
  private owedBack = 0n;
  private writtenOff = 0n;
  private interestPaid = 0n;
  private instalmentsPaid = 0n;
  private readonly demands: Demand[] = [];

  private eventsDone = 0;
  private reached;
  private reachedDate;
  private counted = 0;
  private rests = 1;
  private nextRest;
  private months = 0;
  private nextMonth;
  private principalBackOn;
  private clearedOn: Day | null;
  private closedOn: Day | null = null;

  constructor(loan: Loan<Paid, Changed>, working?: Step<Paid, Changed>[]) {
    this.loan = loan;
    this.working = working;
    this.places = placesOf(loan.currency);
    this.calendar = loanCalendar(loan);
    this.rates = dailyRates(loan);
    this.events = [...(loan.changes ?? []), ...upFrontFirst(loan)].sort(byDate);

    this.principal = toUnits(loan.principal, this.places);
    this.interest = new UnpaidInterest(this.rates.bottom);
    this.ratePct = loan.ratePct;
    this.rateTop = this.rates.tops[loan.ratePct]!;
    this.reached = this.principalBackOn = this.calendar.start;
    this.reachedDate = loan.startDate;
    this.nextRest = loan.interestType === 'compound' ? this.calendar.rest(1) : Infinity;
    this.nextMonth = loan.plan?.kind === 'monthlyInterest' ? this.calendar.anniversary(1) : Infinity;
    if (loan.charge) this.agree(loan.charge);
    this.clearedOn = this.outstanding() === 0n ? loan.startDate : null;
  }

  /** Goes on to the end of a day, or of the day on which the loan was closed. */
  to(date: Day) {
    const { events, loan } = this;
    this.closedOn = loan.closedOn && loan.closedOn <= date ? loan.closedOn : null;
    const end = this.closedOn ?? date;
    for (let event = events[this.eventsDone]; event && event.date <= end; event = events[++this.eventsDone]) {
      this.advance(event.date);
      if ('amount' in event) this.repay(event);
      else this.apply(event);
    }
    if (!this.clearedOn) this.advance(end);
  }

  /** Takes a repayment on the day reached. It need not be among the loan's own. */
  repay(repayment: Paid) {
    const { principal, interest } = this;
    const { plan, startDate } = this.loan;
    const { part, excess } = repayment;
    const amount = toUnits(repayment.amount, this.places);
    const ours = interest.shown;
    if (repayment.agreedInterest) this.agree(repayment.agreedInterest);
    const unpaid = interest.shown;

    const forInterest = part === 'principal' ? atLeastZero(amount - principal) : amount;
    const toInterest = part === 'interestOnly' || forInterest < unpaid ? forInterest : unpaid < 0n ? 0n : unpaid;
    const left = amount - toInterest;
    const toPrincipal = left < principal ? left : principal;
    const beyond = left - toPrincipal;
    const beyondAsInterest = excess === 'interest' ? beyond : 0n;
    const forgiven = repayment.settles ? principal - toPrincipal : 0n;

    interest.pay(toInterest);
    this.interestPaid += toInterest;
    if (principal) this.principalBackOn = this.reached;
    this.principal = forgiven ? 0n : principal - toPrincipal;
    if (forgiven) this.writtenOff += forgiven;
    if (beyond) {
      this.interestPaid += beyondAsInterest;
      this.overpaid += beyond - beyondAsInterest;
      if (excess === 'owedBack') this.owedBack += beyond;
    }
    if (plan?.kind === 'instalments' && part !== 'principal' && !isBeforePlan(repayment, startDate, plan.from))
      this.instalmentsPaid += amount;

    // Interest paid ahead stays with the lender once the principal is back.
    const cleared = !this.principal && interest.shown <= 0n;
    const ahead = cleared ? -interest.shown : 0n;
    if (cleared) interest.set(0n);
    this.clearedOn = cleared ? (this.clearedOn ?? repayment.date) : null;

    this.working?.push({
      kind: 'repayment',
      repayment,
      agreedDifference: this.text(unpaid - ours),
      toInterest: this.text(toInterest + beyondAsInterest),
      toPrincipal: this.text(toPrincipal),
      overpaid: this.text(beyond - beyondAsInterest),
      kept: this.text(ahead + beyondAsInterest),
      writtenOff: this.text(forgiven),
      principalLeft: this.text(this.principal),
      interestLeft: this.text(atLeastZero(interest.shown)),
      outstanding: this.text(this.outstanding()),
    });
  }

  /** What the plan has asked for up to the day reached, and is unpaid. */
  due() {
    const { plan } = this.loan;
    if (!plan || this.closedOn) return 0n;
    if (plan.kind === 'monthlyInterest')
      return atLeastZero((this.interestDemands().at(-1)?.total ?? 0n) - this.interestPaid);
    const fallen = instalmentsFallen(plan, this.reached);
    if (fallen === plan.count) return this.outstanding();
    const asked = BigInt(fallen) * toUnits(plan.amount, this.places);
    return least(atLeastZero(asked - this.instalmentsPaid), this.outstanding());
  }

  /** Whether the plan has no more turns to come. */
  isPlanOver() {
    return !!(this.closedOn ?? this.clearedOn) || (this.loan.plan?.kind === 'monthlyInterest' && !this.principal);
  }

  /** All the money that counts towards the plan. */
  paidToPlan() {
    return this.loan.plan?.kind === 'instalments' ? this.instalmentsPaid : this.interestPaid;
  }

  /** What monthly interest has asked for so far. Once the principal is back, that is all the interest. */
  interestDemands() {
    return this.principal ? this.demands : [...this.demands, this.demandAll(this.principalBackOn)];
  }

  balance(): LoanBalance {
    const { closedOn, interest } = this;
    return {
      principal: this.unlessClosed(this.principal),
      interest: this.unlessClosed(atLeastZero(interest.shown)),
      outstanding: this.unlessClosed(this.outstanding()),
      overpaid: this.text(this.overpaid),
      owedBack: this.text(this.owedBack),
      writtenOff: this.text(closedOn ? this.writtenOff + this.outstanding() : this.writtenOff),
      paidAhead: this.unlessClosed(interest.paidAhead()),
      interestPaid: this.text(this.interestPaid),
      due: this.text(this.due()),
      ratePct: this.ratePct,
      endedOn: this.clearedOn ?? closedOn,
    };
  }

  private text(units: bigint) {
    return units ? fromUnits(units, this.places) : '0';
  }

  private unlessClosed(units: bigint) {
    return this.closedOn ? '0' : this.text(units);
  }

  private outstanding() {
    return this.principal + atLeastZero(this.interest.shown);
  }

  private demandAll(day: number): Demand {
    return { number: this.months, day, total: this.interestPaid + this.interest.shown };
  }

  private agree(interest: Decimal) {
    this.interest.set(toUnits(interest, this.places));
    const agreed = this.demandAll(this.reached);
    for (const earlier of this.demands) earlier.total = least(earlier.total, agreed.total);
    this.demands.push(agreed);
  }

  private apply(change: Changed) {
    this.ratePct = change.ratePct ?? this.ratePct;
    this.rateTop = this.rates.tops[this.ratePct]!;
    const extra = toUnits(change.extra ?? '0', this.places);
    const returned = least(extra, this.overpaid);
    this.overpaid -= returned;
    this.owedBack = atLeastZero(this.owedBack - returned);
    this.principal += extra - returned;
    if (this.principal) this.clearedOn = null;
    this.working?.push({ kind: 'change', change, isReturn: returned > 0n && returned === extra });
  }

  private advance(date: Day) {
    const day = dayNumber(date);
    while (this.nextRest <= day && this.rests <= MOST_MONTHS && this.interest.shown < MOST_INTEREST) {
      this.cross(this.nextRest);
      this.interest.compound();
      this.nextRest = this.calendar.rest(++this.rests);
    }
    this.cross(day, date);
  }

  /** Crosses a stretch of time in which neither the balance nor the rate changes. */
  private cross(day: number, date?: Day) {
    if (day <= this.reached) return;
    const { counted, interest } = this;
    const shownBefore = interest.shown;
    while (this.nextMonth <= day && this.months < MOST_MONTHS) {
      this.accrue(this.nextMonth);
      this.months++;
      if (this.principal) this.demands.push(this.demandAll(this.nextMonth));
      this.nextMonth = this.calendar.anniversary(this.months + 1);
    }
    this.accrue(day);
    this.reached = day;
    if (!this.working) return;

    const from = this.reachedDate;
    this.reachedDate = date ?? numberedDay(day);
    const bearing = interest.bearing(this.principal);
    if (!bearing || !this.rateTop || this.counted === counted) return;
    this.working.push({
      kind: 'accrual',
      from,
      to: this.reachedDate,
      countedDays: this.counted - counted,
      balance: this.text(bearing),
      ratePct: this.ratePct,
      interest: this.text(interest.shown - shownBefore),
    });
  }

  private accrue(day: number) {
    const days = this.calendar.countedDays(day) - this.counted;
    this.interest.accrue(this.principal, this.rateTop * BigInt(days));
    this.counted += days;
  }
}
