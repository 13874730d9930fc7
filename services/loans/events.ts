// What happens to a loan or a pledge after it is made.
import { checkAmount, checkNotFuture } from '@/rules/checks';
import { derivedId } from '@/rules/ids';
import { loanBalance, type Payment } from '@/rules/loan';
import { closures, pledges, repayments, type Row } from '@/schema';
import { remove, save, update } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import { Refusal } from '@/utils/refusal';

import { findDebt, ownerKey, requireDebt, type Debt } from './debts';

interface DebtEvent {
  debtId: string;
  date: Day;
}

const badDate = (why: 'beforeStart' | 'afterClosure' | 'beforeLastRepayment' | 'notAfter', day: Day, field = 'date') =>
  new Refusal(`loans.${why}`, { field, values: { day: { day } } });

function checkWithinLife({ startDate, closedOn }: Debt, date: Day) {
  if (date < startDate) throw badDate('beforeStart', startDate);
  if (closedOn && date > closedOn) throw badDate('afterClosure', closedOn);
}

async function debtOn(tx: Tx, { debtId, date }: DebtEvent) {
  const debt = await requireDebt(tx, debtId);
  checkNotFuture('date', date, tx.today());
  checkWithinLife(debt, date);
  return debt;
}

/** For an event that deals with all that is due, and so must come after every repayment. */
async function dueOn(tx: Tx, event: DebtEvent) {
  const debt = await debtOn(tx, event);
  const last = debt.repayments.at(-1)?.date;
  if (last && event.date < last) throw badDate('beforeLastRepayment', last);
  const due = loanBalance({ ...debt, asOf: event.date });
  if (due.endedOn) throw new Refusal('loans.alreadyEnded');
  return { debt, due };
}

const pay = (tx: Tx, debt: Debt, payment: Payment & { id?: string }) =>
  save(tx, repayments, { ...payment, [ownerKey(debt.kind)]: debt.id });

export const saveRepayment = (book: Book, draft: DebtEvent & Payment & { id?: string }) =>
  book.write(async (tx) => {
    const debt = await debtOn(tx, draft);
    checkAmount('amount', draft.amount, debt.currency);
    return pay(tx, debt, draft);
  });

export async function guardRepayment(tx: Tx, row: Row<typeof repayments>, action: 'delete' | 'bringBack') {
  if (action === 'delete') return;
  const debt = await findDebt(tx, row.loanId ?? row.pledgeId ?? '');
  if (!debt) throw new Refusal('loans.ownerGone');
  checkWithinLife(debt, row.date);
}

const closureId = (debtId: string) => derivedId('closure', debtId);

/** Writes off what is left of a loan, or marks a pledge lapsed. */
export const closeDebt = (book: Book, event: DebtEvent) =>
  book.write(async (tx) => {
    const { id, kind } = (await dueOn(tx, event)).debt;
    const reason = kind === 'loan' ? 'writtenOff' : 'lapsed';
    await save(tx, closures, { id: closureId(id), [ownerKey(kind)]: id, date: event.date, reason });
  });

export const reopenDebt = (book: Book, debtId: string) => book.write((tx) => remove(tx, closures, [closureId(debtId)]));

export const redeemPledge = (book: Book, event: DebtEvent) =>
  book.write(async (tx) => {
    const { debt, due } = await dueOn(tx, event);
    await pay(tx, debt, { date: event.date, amount: due.outstanding, part: 'interest' });
  });

/** Pays the interest up to `date` and moves the due date on. */
export const renewPledge = (book: Book, { dueDate, ...event }: DebtEvent & { dueDate: Day }) =>
  book.write(async (tx) => {
    const { debt, due } = await dueOn(tx, event);
    const earliest = debt.dueDate && debt.dueDate > event.date ? debt.dueDate : event.date;
    if (dueDate <= earliest) throw badDate('notAfter', earliest, 'dueDate');
    if (due.interest !== '0') await pay(tx, debt, { date: event.date, amount: due.interest, part: 'interest' });
    await update(tx, pledges, debt.id, { dueDate });
  });
