// What happens to a loan or a pledge after it is made.
import { checkAmount, checkBetween, checkNotFuture } from '@/rules/checks';
import { balanceOn, MAX_RATE_PCT, paidUpToOf, previewRepayment, type Payment } from '@/rules/loan';
import { closures, loanChanges, renewals, repayments, type Draft, type Row } from '@/schema';
import { paymentId } from '@/services/db/paymentId';
import { remove, save } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { writeAssumed } from './assumed';
import { findDebt, ownerKey, ownerOf, paymentDates, requireDebt, type Debt, type EventRow } from './debts';
import { addRedeemedGold, removeLapsedGold, type LapsedGold } from './gold';
import { closureId, RENEWAL, SETTLEMENT } from './ids';
import { keepSettled } from './settlements';

interface DebtEvent {
  /** The event being edited. */
  id?: string;
  debtId: string;
  date: Day;
  accountId?: string | null;
}

type DateFault = 'beforeStart' | 'afterClosure' | 'beforeLastRepayment' | 'notAfter' | 'startTooLate' | 'tooLarge';

export const badDate = (why: DateFault, day: Day, field = 'date') =>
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

/** For an event that deals with all that is due, and so must come after every payment. */
async function openDebtOn(tx: Tx, event: DebtEvent) {
  const debt = await debtOn(tx, event);
  const last = paymentDates(debt).at(-1);
  if (last && event.date < last) throw badDate('beforeLastRepayment', last);
  if (balanceOn(debt, event.date).endedOn) throw new Refusal('loans.alreadyEnded');
  return debt;
}

export async function saveEvent<Table extends typeof repayments | typeof loanChanges | typeof renewals>(
  tx: Tx,
  debt: Debt,
  table: Table,
  draft: Draft<Table>,
) {
  const id = await save(tx, table, { ...draft, [ownerKey(debt.kind)]: debt.id });
  if (paidUpToOf(debt)) await writeAssumed(tx, debt.id);
  await keepSettled(tx, debt);
  if (debt.kind === 'pledge') await addRedeemedGold(tx, await requireDebt(tx, debt.id));
  return id;
}

export interface RepaymentDraft extends DebtEvent, Partial<Pick<Payment, 'part' | 'excess'>> {
  amount: Decimal;
  note?: string;
  /** It ends the loan, whatever our own figure is. */
  inFull?: boolean;
  /** The due that it answers. */
  turn?: string;
}

export const saveRepayment = (book: Book, { inFull, turn, ...draft }: RepaymentDraft) =>
  book.write(async (tx) => {
    const debt = await debtOn(tx, draft);
    const { amount, date } = draft;
    checkAmount('amount', amount, debt.currency);
    const { settlement, usualPart, isLentAgain } = previewRepayment(debt, date, draft.id);
    if (inFull && isLentAgain && settlement(amount).settles)
      throw new Refusal('loans.lentAgainThatDay', { field: 'amount' });
    return saveEvent(tx, debt, repayments, {
      ...(!draft.id && { excess: 'owedBack' }),
      ...draft,
      ...(inFull
        ? settlement(amount)
        : { part: draft.part ?? usualPart(amount), agreedInterest: null, settles: false }),
      id: draft.id ?? (turn && (await paymentId(tx, repayments, { id: debt.id, turn }))),
      assumed: false,
    });
  });

/** Settles a loan or redeems a pledge, for the amount really paid or else for our own figure. */
export const settleDebt = (book: Book, event: DebtEvent & { amount?: Decimal }) =>
  book.write(async (tx) => {
    const debt = await openDebtOn(tx, event);
    const { due, settlement } = previewRepayment(debt, event.date);
    const { amount = due.outstanding } = event;
    checkAmount('amount', amount, debt.currency);
    const id = await paymentId(tx, repayments, { id: debt.id, turn: SETTLEMENT });
    return saveEvent(tx, debt, repayments, { ...event, ...settlement(amount), id, excess: 'owedBack' });
  });

export const saveTopUp = (book: Book, draft: DebtEvent & { extra: Decimal; note?: string }) =>
  book.write(async (tx) => {
    const debt = await debtOn(tx, draft);
    checkAmount('extra', draft.extra, debt.currency);
    // A day's top-ups come before its repayments and its closing, which would write this one off.
    const writtenOffOn = debt.closedOn ?? debt.repayments.findLast(({ settles }) => settles)?.date;
    const old = debt.changes.find(({ id }) => id === draft.id);
    if (writtenOffOn === draft.date && old?.date !== draft.date)
      throw new Refusal('loans.writtenOffThatDay', { field: 'date' });
    return saveEvent(tx, debt, loanChanges, draft);
  });

/** Its date may be to come, as when a bank announces one. */
export const saveNewRate = (book: Book, draft: DebtEvent & { ratePct: Decimal }) =>
  book.write(async (tx) => {
    const debt = await requireDebt(tx, draft.debtId);
    checkWithinLife(debt, draft.date);
    checkBetween('ratePct', Number(draft.ratePct), 0, MAX_RATE_PCT);
    return saveEvent(tx, debt, loanChanges, draft);
  });

/** Takes the amount, or else our own figure, as all the interest up to `date`, and moves the due date on. */
export const renewPledge = (
  book: Book,
  draft: DebtEvent & { dueDate: Day; amount?: Decimal; ratePct?: Decimal | null },
) =>
  book.write(async (tx) => {
    const debt = await (draft.id ? debtOn : openDebtOn)(tx, draft);
    const earliest = !draft.id && debt.dueDate && debt.dueDate > draft.date ? debt.dueDate : draft.date;
    if (draft.dueDate <= earliest) throw badDate('notAfter', earliest, 'dueDate');
    const { amount = balanceOn(debt, draft.date).interest } = draft;
    if (amount !== '0') checkAmount('amount', amount, debt.currency);
    checkBetween('ratePct', Number(draft.ratePct ?? 0), 0, MAX_RATE_PCT);
    const id = draft.id ?? (await paymentId(tx, renewals, { id: debt.id, turn: RENEWAL }));
    return saveEvent(tx, debt, renewals, { ...draft, id, pledgeId: debt.id, amount });
  });

export async function guardEvent(tx: Tx, row: EventRow, action: 'delete' | 'bringBack') {
  if (action === 'bringBack') checkWithinLife(await requireDebt(tx, ownerOf(row)), row.date);
}

/** Once a repayment or a change has been deleted or brought back. `row` is as it was before. */
export async function followEvent(tx: Tx, row: Row<typeof repayments> | Row<typeof loanChanges>) {
  const debt = await findDebt(tx, ownerOf(row));
  if (!debt) return;
  const toggled = <Event extends { id: string }>(events: Event[], event: Event) =>
    row.deletedAt ? events.filter(({ id }) => id !== row.id) : [event, ...events];
  const before =
    'amount' in row ? { repayments: toggled(debt.repayments, row) } : { changes: toggled(debt.changes, row) };
  if (!('assumed' in row && row.assumed)) await writeAssumed(tx, debt.id);
  await keepSettled(tx, { ...debt, ...before });
}

export async function guardClosure(tx: Tx, row: EventRow, action: 'delete' | 'bringBack') {
  if (action === 'bringBack') await openDebtOn(tx, { debtId: ownerOf(row), date: row.date });
}

/** Writes off what is left of a loan, or marks a pledge lapsed. */
export const closeDebt = (book: Book, event: DebtEvent & LapsedGold) =>
  book.write(async (tx) => {
    const debt = await openDebtOn(tx, event);
    const { id, kind } = debt;
    await removeLapsedGold(tx, debt, event);
    const reason = kind === 'loan' ? 'writtenOff' : 'lapsed';
    await save(tx, closures, { id: closureId(id), [ownerKey(kind)]: id, date: event.date, reason });
  });

export const reopenDebt = (book: Book, debtId: string) => book.write((tx) => remove(tx, closures, [closureId(debtId)]));
