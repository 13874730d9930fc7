import { checkAmount, checkBetween, checkPaymentsFit } from '@/rules/checks';
import { MAX_CHIT_MEMBERS, MAX_CHIT_MONTHS } from '@/rules/chit';
import { chits, type Draft } from '@/schema';
import { save } from '@/services/db/records';
import type { Book } from '@/services/db/types';
import { Refusal } from '@/utils/refusal';

import { findChit, type Chit } from './chits';
import { assumeEarlierMonths, type EarlierAnswers } from './earlierMonths';
import { checkMaturity, NO_MATURITY } from './maturities';

export type ChitDraft = Draft<typeof chits> & EarlierAnswers;

/** A correction must leave room for what the user entered. */
function checkEntriesFit(old: Chit, draft: ChitDraft) {
  const entered = [...old.schedule.filter(({ paid, assumed }) => paid && !assumed), ...(old.taken ? [old.taken] : [])];
  if (old.currency !== draft.currency) checkPaymentsFit('monthlyAmount', entered, draft.currency);
  const lastUsed = Math.max(0, ...entered.map(({ number }) => number));
  if (draft.months < old.months && draft.months < lastUsed)
    throw new Refusal('savings.tooShort', { field: 'months', values: { number: lastUsed } });
}

/** What a kind has no use for. With one member for each month, a scheme's value is all its instalments. */
function unusedBy({ kind = 'auction', months }: ChitDraft) {
  if (kind === 'auction') return NO_MATURITY;
  return kind === 'gold' ? { members: months, maturityAmount: null } : { members: months };
}

export const saveChit = (book: Book, given: ChitDraft) =>
  book.write(async (tx) => {
    const draft = { ...given, ...unusedBy(given) };
    checkAmount('monthlyAmount', draft.monthlyAmount, draft.currency);
    checkBetween('months', draft.months, 1, MAX_CHIT_MONTHS);
    checkBetween('members', draft.members, 1, MAX_CHIT_MEMBERS);
    checkBetween('dueDay', draft.dueDay ?? 31, 1, 31);
    checkMaturity(draft, `${draft.startMonth}-01`);
    const old = draft.id ? await findChit(tx, draft.id) : null;
    if (old) checkEntriesFit(old, draft);
    const id = await save(tx, chits, draft);
    await assumeEarlierMonths(tx, id, draft, old);
    return id;
  });
