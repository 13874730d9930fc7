// Makes and edits loans and pledges.
import { checkAmount, checkBetween, checkNotFuture, checkPaymentsFit, checkPositive } from '@/rules/checks';
import { compare } from '@/rules/decimal';
import {
  balanceOn,
  editedLoan,
  isInterestFree,
  MAX_RATE_PCT,
  MOST_INSTALMENTS,
  paidUpToOf,
  replacesPlan,
  typedRepayments,
  upFrontOf,
  type LoanEdit,
} from '@/rules/loan';
import { loans, pledges, repayments, type Draft } from '@/schema';
import { remove, save, update } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import { Refusal } from '@/utils/refusal';

import { writeAssumed } from './assumed';
import { findDebt, ownerKey, paymentDates, requireDebt, type Debt } from './debts';
import { badDate } from './events';
import { upFrontId } from './ids';
import { keepSettled } from './settlements';

/** Only a slip of the year or the rate comes to this much. */
const ABSURD_BALANCE = '1000000000000000';

/** What is left out stays as it was. */
type Extras = Partial<Pick<LoanEdit, 'upFront' | 'paidUpTo'>>;
type DebtDraft = (Draft<typeof loans> | Draft<typeof pledges>) & Extras;

function checkTerms(tx: Tx, draft: DebtDraft, old: Debt | null) {
  const [amountField, amount, startField, start] =
    'pledgeDate' in draft
      ? ['amount', draft.amount, 'pledgeDate', draft.pledgeDate]
      : ['principal', draft.principal, 'startDate', draft.startDate];
  const { currency } = draft;
  checkAmount(amountField, amount, currency);
  checkBetween('ratePct', Number(draft.ratePct), 0, MAX_RATE_PCT);
  for (const field of ['dueDate', 'firstInstalmentOn', 'paidUpTo'] as const)
    if (draft[field] && draft[field] < start) throw badDate('beforeStart', start, field);
  if (draft.paidUpTo) checkNotFuture('paidUpTo', draft.paidUpTo, tx.today());
  if (draft.upFront) {
    checkAmount('upFront', draft.upFront, currency);
    if (compare(draft.upFront, amount) >= 0) throw new Refusal('loans.upFrontTooLarge', { field: 'upFront' });
  }
  if (draft.planKind === 'instalments') {
    checkAmount('instalment', draft.instalment ?? '0', currency);
    checkBetween('instalmentCount', draft.instalmentCount ?? 0, 1, MOST_INSTALMENTS);
  }
  if (draft.planKind === 'monthlyInterest' && isInterestFree(draft) && !old?.changes.some(({ ratePct }) => ratePct))
    throw new Refusal('loans.needsRate', { field: 'ratePct' });

  if (old && old.currency !== currency) {
    const extras = old.changes.map(({ extra }) => ({ amount: extra ?? '0' }));
    checkPaymentsFit(amountField, [...typedRepayments(old), ...extras], currency);
  }
  if (old?.startDate === start) return;
  checkNotFuture(startField, start, tx.today());
  const firstEvent = old && (paymentDates({ ...old, repayments: typedRepayments(old) })[0] ?? old.closedOn);
  if (firstEvent && firstEvent < start) throw badDate('startTooLate', firstEvent, startField);
}

async function saveDebt(tx: Tx, table: typeof loans | typeof pledges, draft: DebtDraft) {
  const old = draft.id ? await findDebt(tx, draft.id) : null;
  checkTerms(tx, draft, old);
  const id = await save(tx, table, draft);
  const debt = await requireDebt(tx, id);
  if (compare(balanceOn(debt, tx.today()).outstanding, ABSURD_BALANCE) >= 0)
    throw badDate('tooLarge', debt.startDate, 'ratePct');

  const taken = old && upFrontOf(old);
  const { upFront = taken?.amount ?? null, paidUpTo = old && paidUpToOf(old) } = draft;
  const edit = { ...debt, upFront, paidUpTo };
  const { plan, charge } = editedLoan(old, edit, tx.today());
  await update(tx, table, id, { charge, planFrom: plan?.kind === 'instalments' ? plan.from : null });

  if (upFront) {
    const payment = { date: debt.startDate, amount: upFront, part: 'interestOnly', accountId: debt.accountId } as const;
    await save(tx, repayments, { ...payment, id: taken?.id ?? upFrontId(id), [ownerKey(debt.kind)]: id });
  } else if (taken) await remove(tx, repayments, [taken.id]);

  if (old && replacesPlan(old, edit))
    for (const paid of old.repayments.filter(({ assumed }) => assumed))
      await (paid.amount === '0'
        ? remove(tx, repayments, [paid.id])
        : update(tx, repayments, paid.id, { assumed: false }));
  else await writeAssumed(tx, id, paidUpTo);
  if (old) await keepSettled(tx, old);
  return id;
}

export const saveLoan = (book: Book, draft: Draft<typeof loans> & Extras) =>
  book.write((tx) => saveDebt(tx, loans, draft));

export const savePledge = (book: Book, draft: Draft<typeof pledges> & Extras) =>
  book.write((tx) => {
    checkPositive('weightGrams', draft.weightGrams);
    return saveDebt(tx, pledges, draft);
  });
