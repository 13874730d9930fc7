import type { chits, Row } from '@/schema';
import type { Day, Month } from '@/types/calendar';
import type { Decimal } from '@/types/money';

import { addMonths, monthsBetween, shiftMonth } from './dates';
import { add, divide, multiply, signOf, subtract, sum } from './decimal';
import { placesOf } from './money';

export const MAX_CHIT_MONTHS = 240;
export const MAX_CHIT_MEMBERS = 1000;
const COMMISSION = '0.05';

export type ChitKind = Row<typeof chits>['kind'];

/** A deposit and a gold scheme have texts of their own, named as the chit's with this ending. */
export const KIND_SUFFIX = { auction: '', deposit: '_deposit', gold: '_gold' } as const;

/** Names the payout where a number names an instalment: in a due, or in a link. */
export const PAYOUT = 'payout';

export interface ChitTerms {
  kind: ChitKind;
  monthlyAmount: Decimal;
  currency: string;
  members: number;
  months: number;
  startMonth: Month;
  dueDay: number | null;
  takenMonth: Month | null;
  payout: Decimal | null;
}

export interface Instalment {
  /** From 1. */
  number: number;
  paid: boolean;
  amount: Decimal;
  paidOn?: Day | null;
  /** Taken as paid when a running chit was copied in. */
  assumed?: boolean;
  grams?: Decimal | null;
  accountId?: string | null;
}

export const chitValue = (chit: Pick<ChitTerms, 'monthlyAmount' | 'members'>) =>
  multiply(chit.monthlyAmount, chit.members);

export const chitLength = (chit: Pick<ChitTerms, 'months'>) => Math.min(chit.months, MAX_CHIT_MONTHS);

export const isChitMonth = (chit: Pick<ChitTerms, 'months'>, number: number) =>
  Number.isInteger(number) && number >= 1 && number <= chitLength(chit);

export const chitMonth = (chit: Pick<ChitTerms, 'startMonth'>, number: number) =>
  shiftMonth(chit.startMonth, number - 1);

export const chitMonthNumber = (chit: Pick<ChitTerms, 'startMonth'>, month: Month) =>
  monthsBetween(chit.startMonth, month) + 1;

/** How many of its months were over before `day`'s. */
export const chitMonthsBefore = (chit: Pick<ChitTerms, 'startMonth' | 'months'>, day: Day) =>
  Math.max(0, Math.min(monthsBetween(chit.startMonth, day), chitLength(chit)));

/** Without a day of its own, an instalment is due by the end of its month. */
export const instalmentDue = (chit: Pick<ChitTerms, 'startMonth' | 'dueDay'>, number: number) =>
  addMonths(chit.startMonth, number - 1, chit.dueDay ?? 31);

/** Without a date, a payment is put in its month: on the day it was entered, or its due day if that is earlier. */
export function paymentDay(
  chit: Pick<ChitTerms, 'startMonth' | 'dueDay'>,
  { paidOn, number, createdAt }: { paidOn: Day | null; number: number; createdAt: string },
) {
  return paidOn ?? [`${chitMonth(chit, number)}-01`, createdAt.slice(0, 10), instalmentDue(chit, number)].sort()[1]!;
}

/** What an auction's discount suggests. Organisers differ, so only the amounts that were entered count. */
export function auction(chit: ChitTerms, discount: Decimal) {
  const value = chitValue(chit);
  const shared = subtract(discount, multiply(value, COMMISSION));
  const dividend = signOf(shared) > 0 && chit.members > 0 ? divide(shared, chit.members, placesOf(chit.currency)) : '0';
  return { payout: subtract(value, discount), dividend, instalment: subtract(chit.monthlyAmount, dividend) };
}

/** Every month of the chit in order, and after them any paid instalment that a merge left outside it. */
export function chitSchedule(chit: ChitTerms, entered: readonly Instalment[]): Instalment[] {
  const byNumber = new Map(entered.map((instalment) => [instalment.number, instalment]));
  const months = Array.from(
    { length: chitLength(chit) },
    (_, index) => byNumber.get(index + 1) ?? { number: index + 1, paid: false, amount: chit.monthlyAmount },
  );
  return [...months, ...entered.filter(({ number, paid }) => paid && !isChitMonth(chit, number))];
}

export function chitPosition(chit: ChitTerms, schedule: readonly Instalment[]) {
  // A deposit or a gold scheme ends when it pays out, even early.
  const closed = !!chit.takenMonth && chit.kind !== 'auction';
  const paidMonths = schedule.filter((month) => month.paid);
  const unpaidMonths = closed ? [] : schedule.filter((month) => !month.paid);
  const totalOf = (months: Instalment[]) => sum(months.map((month) => month.amount));
  const [paid, toPay] = [totalOf(paidMonths), totalOf(unpaidMonths)];
  return {
    paid,
    toPay,
    monthsPaid: paidMonths.length,
    monthsLeft: unpaidMonths.length,
    grams: sum(paidMonths.flatMap((month) => month.grams ?? [])),
    savings: chit.takenMonth ? '0' : paid,
    owed: chit.takenMonth ? toPay : '0',
    /** A gain, or below zero a loss: an estimate while months are left, and `null` until money is paid out. */
    net: chit.takenMonth && chit.kind !== 'gold' ? subtract(chit.payout ?? '0', add(paid, toPay)) : null,
    finished: !!chit.takenMonth && unpaidMonths.length === 0,
  };
}
