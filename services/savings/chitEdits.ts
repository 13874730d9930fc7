import { checkAmount, checkBetween, checkPaymentsFit } from '@/rules/checks';
import {
  chitMonthNumber,
  chitMonthsBefore,
  isChitMonth,
  MAX_CHIT_MEMBERS,
  MAX_CHIT_MONTHS,
  type Instalment,
} from '@/rules/chit';
import { monthOf } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { chitInstalments, chitPayouts, chits, type Draft } from '@/schema';
import { remove, save, saveAll } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import type { Month } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { findChit } from './chits';

export const instalmentId = (chitId: string, number: number) => derivedId('chitInstalment', chitId, number);
export const payoutId = (chitId: string) => derivedId('chitPayout', chitId);

async function requireChit(tx: Tx, id: string) {
  const chit = await findChit(tx, id);
  if (!chit) throw new Refusal('errors.gone');
  return chit;
}

export type ChitDraft = Draft<typeof chits> & {
  /** A new chit that is already running starts with every month before this one paid. */
  earlierPaid?: boolean;
};

async function addChit(tx: Tx, draft: ChitDraft) {
  const chitId = await save(tx, chits, draft);
  const length = draft.earlierPaid ? chitMonthsBefore(draft, tx.today()) : 0;
  const paid = Array.from({ length }, (_, index) => ({
    id: instalmentId(chitId, index + 1),
    chitId,
    number: index + 1,
    paid: true,
    amount: draft.monthlyAmount,
  }));
  await saveAll(tx, chitInstalments, paid);
  return chitId;
}

export const saveChit = (book: Book, draft: ChitDraft) =>
  book.write(async (tx) => {
    checkAmount('monthlyAmount', draft.monthlyAmount, draft.currency);
    checkBetween('members', draft.members, 1, MAX_CHIT_MEMBERS);
    checkBetween('months', draft.months, 1, MAX_CHIT_MONTHS);
    checkBetween('dueDay', draft.dueDay ?? 31, 1, 31);
    const old = draft.id ? await findChit(tx, draft.id) : null;
    if (!old) return addChit(tx, draft);

    if (old.currency !== draft.currency) {
      const entered = [...old.schedule.filter(({ paid }) => paid), { amount: old.payout ?? '0' }];
      checkPaymentsFit('monthlyAmount', entered, draft.currency);
    }
    const taken = old.takenMonth ? chitMonthNumber(old, old.takenMonth) : 0;
    const lastUsed = Math.max(taken, old.schedule.findLast(({ paid }) => paid)?.number ?? 0);
    if (draft.months < old.months && draft.months < lastUsed)
      throw new Refusal('savings.tooShort', { field: 'months', values: { number: lastUsed } });
    return save(tx, chits, draft);
  });

export const saveInstalment = (book: Book, { chitId, number, paid, amount }: Instalment & { chitId: string }) =>
  book.write(async (tx) => {
    const chit = await requireChit(tx, chitId);
    const inside = isChitMonth(chit, number);
    if (paid && !inside) throw new Refusal('savings.outsideChit', { values: { months: chit.months } });
    checkAmount('amount', amount, chit.currency);
    const id = instalmentId(chitId, number);
    // An unpaid month needs a row only to hold an amount of its own.
    if (paid || (inside && amount !== chit.monthlyAmount))
      await save(tx, chitInstalments, { id, chitId, number, paid, amount });
    else await remove(tx, chitInstalments, [id]);
  });

export const takeChit = (book: Book, { id, takenMonth, payout }: { id: string; takenMonth: Month; payout: Decimal }) =>
  book.write(async (tx) => {
    const chit = await requireChit(tx, id);
    if (!isChitMonth(chit, chitMonthNumber(chit, takenMonth)))
      throw new Refusal('savings.outsideChit', { field: 'takenMonth', values: { months: chit.months } });
    if (takenMonth > monthOf(tx.today())) throw new Refusal('savings.futureMonth', { field: 'takenMonth' });
    checkAmount('payout', payout, chit.currency);
    await save(tx, chitPayouts, {
      id: payoutId(id),
      chitId: id,
      number: chitMonthNumber(chit, takenMonth),
      amount: payout,
    });
  });

export const untakeChit = (book: Book, id: string) => book.write((tx) => remove(tx, chitPayouts, [payoutId(id)]));
