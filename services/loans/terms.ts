// Makes and edits loans and pledges.
import { checkAmount, checkBetween, checkNotFuture, checkPaymentsFit, checkPositive } from '@/rules/checks';
import { compare } from '@/rules/decimal';
import { loanBalance, MAX_RATE_PCT } from '@/rules/loan';
import { loans, pledges, type Draft } from '@/schema';
import { save } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import { Refusal } from '@/utils/refusal';

import { findDebt, requireDebt } from './debts';

/** Only a slip of the year or the rate comes to this much. */
const ABSURD_BALANCE = '1000000000000000';

async function checkTerms<Field extends string>(
  tx: Tx,
  draft: Record<NoInfer<Field> | 'currency' | 'ratePct', string> & { id?: string; dueDate?: Day | null },
  amountField: Field,
  startField: Field,
) {
  const start = draft[startField];
  checkAmount(amountField, draft[amountField], draft.currency);
  checkBetween('ratePct', Number(draft.ratePct), 0, MAX_RATE_PCT);
  if (draft.dueDate && draft.dueDate < start)
    throw new Refusal('loans.beforeStart', { field: 'dueDate', values: { day: { day: start } } });

  const old = draft.id ? await findDebt(tx, draft.id) : null;
  if (old && old.currency !== draft.currency) checkPaymentsFit(amountField, old.repayments, draft.currency);
  if (old?.startDate === start) return;
  checkNotFuture(startField, start, tx.today());
  const firstEvent = old?.repayments[0]?.date ?? old?.closedOn;
  if (firstEvent && firstEvent < start)
    throw new Refusal('loans.startTooLate', { field: startField, values: { day: { day: firstEvent } } });
}

async function checkBalance(tx: Tx, id: string) {
  const debt = await requireDebt(tx, id);
  if (compare(loanBalance({ ...debt, asOf: tx.today() }).outstanding, ABSURD_BALANCE) >= 0)
    throw new Refusal('loans.tooLarge', { field: 'ratePct', values: { day: { day: debt.startDate } } });
}

export const saveLoan = (book: Book, draft: Draft<typeof loans>) =>
  book.write(async (tx) => {
    await checkTerms(tx, draft, 'principal', 'startDate');
    const id = await save(tx, loans, draft);
    await checkBalance(tx, id);
    return id;
  });

export const savePledge = (book: Book, draft: Draft<typeof pledges>) =>
  book.write(async (tx) => {
    checkPositive('weightGrams', draft.weightGrams);
    await checkTerms(tx, draft, 'amount', 'pledgeDate');
    return save(tx, pledges, draft);
  });
