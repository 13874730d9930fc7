// What a loan's form does to the loan: the same for the figures that it shows and for those that are saved.
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';

import { addDays } from '../dates';
import { signOf } from '../decimal';
import { instalmentCost, periodAfter } from './instalments';
import { turnsUpTo } from './schedule';
import type { Instalments, Loan, LoanTerms, Payment } from './types';

type Saved = Payment & { id: string; assumed?: boolean };

export interface LoanEdit extends LoanTerms {
  /** Interest taken on the first day. */
  upFront: Decimal | null;
  /** Every turn of the plan up to this day is taken as paid. */
  paidUpTo: Day | null;
}

export const upFrontOf = ({ repayments, startDate }: Loan<Saved>) =>
  repayments.find(({ date, part }) => date === startDate && part === 'interestOnly');

export const paidUpToOf = ({ repayments }: Loan<Saved>) => repayments.findLast(({ assumed }) => assumed)?.date ?? null;

/** "Paid up to" follows its last turn when a corrected date puts that less than a period later. */
export function movedPaidUpTo(old: Loan<Saved>, loan: Loan, today: Day) {
  const day = paidUpToOf(old);
  if (!day) return null;
  const moved = turnsUpTo(loan, today)[turnsUpTo(old, day).length - 1]?.date ?? day;
  const every = old.plan?.kind === 'instalments' ? old.plan.every : 'month';
  return moved > day && moved < periodAfter(day, every) ? moved : day;
}

/** The repayments that were entered one by one, and not on the loan's form. */
export function typedRepayments(loan: Loan<Saved>) {
  const upFront = upFrontOf(loan);
  return loan.repayments.filter((repayment) => !repayment.assumed && repayment !== upFront);
}

/** A plan that is dropped, or that now begins after what was paid, is a new agreement. What was paid then stays paid. */
export function replacesPlan(old: Loan<Saved>, { plan, startDate, paidUpTo }: LoanEdit) {
  if (!paidUpTo || paidUpTo !== paidUpToOf(old) || startDate !== old.startDate) return false;
  return !plan || (plan.kind === 'instalments' && plan.firstDate > paidUpTo);
}

/**
 * The day after the last event that came before the plan, and so is none of its instalments. That is every event so
 * far if the first instalment is still to come, and otherwise those that are a period or more before it.
 */
function planStart(loan: Loan, { every, firstDate }: Instalments, today: Day) {
  const cutOff = firstDate >= today ? today : periodAfter(firstDate, every, -1);
  const dates = [...loan.repayments, ...(loan.changes ?? [])].map(({ date }) => date);
  const last = dates.sort().findLast((date) => date <= cutOff && date < firstDate);
  return last ? addDays(last, 1) : null;
}

/** The loan as an edit leaves it, with its plan's start and charge, but without the payments of "paid up to". */
export function editedLoan(old: Loan<Saved> | null, edit: LoanEdit, today: Day): Loan {
  const { plan, upFront, startDate } = edit;
  const kept: readonly Payment[] = !old ? [] : replacesPlan(old, edit) ? old.repayments : typedRepayments(old);
  const paid = kept.filter((repayment) => repayment !== (old && upFrontOf(old)));
  const repayments: Payment[] = upFront ? [{ date: startDate, amount: upFront, part: 'interestOnly' }, ...paid] : paid;
  const loan = { ...edit, charge: null, repayments, changes: old?.changes };
  // Once repaying has begun, fixed interest outlasts its instalments, unless a rate takes its place.
  if (plan?.kind !== 'instalments')
    return old?.charge && paid.length > 0 && signOf(edit.ratePct) === 0 ? { ...loan, charge: old.charge } : loan;

  const before = old?.plan?.kind === 'instalments' && old.plan.firstDate === plan.firstDate ? old.plan : null;
  const start = before ? before.from : planStart({ ...loan, repayments: paid }, plan, today);
  const started = { ...plan, from: upFront && (start ?? '') < startDate ? startDate : (start ?? null) };
  const charge = instalmentCost(loan, started)?.charge ?? '0';
  return { ...loan, plan: started, charge: signOf(charge) > 0 ? charge : null };
}
