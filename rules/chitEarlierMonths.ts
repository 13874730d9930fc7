// The months that were already over when a running chit was copied in, and that the app takes as paid.
import type { chitInstalments, chits, Row } from '@/schema';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';

import { chitMonthsBefore, type ChitTerms, type Instalment } from './chit';
import { dayOf } from './dates';
import { compare, divide, multiply, subtract, sum } from './decimal';

type ChitRow = Row<typeof chits>;
type InstalmentRow = Row<typeof chitInstalments>;
type Span = Pick<ChitTerms, 'startMonth' | 'months'>;

/** Format 1 had no flag: there, such a month was written together with its chit and never edited. */
export const isAssumed = (chit: ChitRow, { paid, assumed, paidOn, createdAt, updatedAt }: InstalmentRow) =>
  paid && (assumed || (!paidOn && createdAt === chit.createdAt && updatedAt === createdAt));

/** What the form was told about them: whether they are paid, and their total if that was less than in full. */
export function earlierAnswers(chit: ChitRow, rows: readonly InstalmentRow[]) {
  const enteredOn = dayOf(new Date(chit.createdAt));
  const months = rows.filter((row) => isAssumed(chit, row));
  const total = sum(months.map(({ amount }) => amount));
  // Format 1 took no total, so equal months there were in full, at a monthly amount that may since have changed.
  const inFull =
    months.every(({ assumed, amount }) => !assumed && amount === months[0]!.amount) ||
    compare(total, multiply(chit.monthlyAmount, months.length)) >= 0;
  return {
    enteredOn,
    paid: months.length > 0 || chitMonthsBefore(chit, enteredOn) === 0,
    total: inFull ? null : total,
  };
}

/** Their numbers under these terms, less those that the user has since marked paid or unpaid. */
export function earlierMonths(terms: Span, enteredOn: Day, old?: (Span & { schedule: readonly Instalment[] }) | null) {
  const assumedUpTo = old?.schedule.some(({ assumed }) => assumed) ? chitMonthsBefore(old, enteredOn) : 0;
  return Array.from({ length: chitMonthsBefore(terms, enteredOn) }, (_, index) => index + 1).filter((number) => {
    const month = old?.schedule.find((each) => each.number === number);
    return month?.paid ? month.assumed : number > assumedUpTo;
  });
}

/** Nearly equal whole shares that add up exactly. The last takes any paise. */
export function spread(total: Decimal, count: number): Decimal[] {
  let left = total;
  return Array.from({ length: count }, (_, index) => {
    const share = index === count - 1 ? left : divide(left, count - index, 0);
    left = subtract(left, share);
    return share;
  });
}
