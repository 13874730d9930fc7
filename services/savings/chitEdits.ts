import { checkAmount, checkBetween, checkPaymentsFit } from '@/rules/checks';
import { MAX_CHIT_MEMBERS, MAX_CHIT_MONTHS } from '@/rules/chit';
import { earlierMonths, spread } from '@/rules/chitEarlierMonths';
import { compare, multiply, sum } from '@/rules/decimal';
import { derivedId } from '@/rules/ids';
import { chitInstalments, chits, type Draft } from '@/schema';
import { remove, save, saveAll } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import type { Decimal } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { findChit, type Chit } from './chits';
import { checkMaturity, NO_MATURITY } from './maturities';

export const instalmentId = (chitId: string, number: number) => derivedId('chitInstalment', chitId, number);
export const payoutId = (chitId: string) => derivedId('chitPayout', chitId);

/** On an edit, an answer that is left out stays as it was. */
export type ChitDraft = Draft<typeof chits> & {
  /** Every month that was over when the chit was entered is paid. */
  earlierPaid?: boolean;
  /** What those months came to. With `null`, each was paid in full. */
  earlierTotal?: Decimal | null;
};

async function assumeEarlierMonths(tx: Tx, chitId: string, draft: ChitDraft, old: Chit | null) {
  const { earlierPaid = old?.earlier.paid, earlierTotal = old?.earlier.total, monthlyAmount, currency } = draft;
  const numbers = earlierPaid ? earlierMonths(draft, old?.earlier.enteredOn ?? tx.today(), old) : [];
  const inFull = multiply(monthlyAmount, numbers.length);
  const total = (numbers.length > 0 && earlierTotal) || inFull;
  if (total !== inFull) checkAmount('earlierTotal', total, currency);
  if (compare(total, inFull) > 0)
    throw new Refusal('savings.earlierTooLarge', {
      field: 'earlierTotal',
      values: { most: { amount: inFull, currency } },
    });

  const held = old?.schedule.filter(({ assumed }) => assumed) ?? [];
  const heldNumbers = held.map(({ number }) => number);
  if (heldNumbers.join() === numbers.join() && sum(held.map(({ amount }) => amount)) === total) return;
  await remove(
    tx,
    chitInstalments,
    heldNumbers.filter((number) => !numbers.includes(number)).map((number) => instalmentId(chitId, number)),
  );
  const shares = spread(total, numbers.length);
  await saveAll(
    tx,
    chitInstalments,
    numbers.map((number, index) => ({
      id: instalmentId(chitId, number),
      chitId,
      number,
      paid: true,
      assumed: true,
      amount: total === inFull ? monthlyAmount : shares[index]!,
    })),
  );
}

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
