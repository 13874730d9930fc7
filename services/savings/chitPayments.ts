import { checkAmount, checkNotFuture } from '@/rules/checks';
import { chitLength, chitMonthNumber, isChitMonth, PAYOUT, type Instalment } from '@/rules/chit';
import { monthOf } from '@/rules/dates';
import { add, signOf, subtract } from '@/rules/decimal';
import { assets, chitInstalments, chitPayouts, type Row } from '@/schema';
import { bringBack, remove, save, update } from '@/services/db/records';
import { findRecord, recordsById } from '@/services/db/sql';
import type { Book, Tx } from '@/services/db/types';
import type { Day, Month } from '@/types/calendar';
import type { DueRef } from '@/types/feeds';
import type { Decimal } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { instalmentId, payoutId, schemeGoldId } from './chitIds';
import { findChit, type Chit } from './chits';

async function requireChit(tx: Tx, id: string) {
  const chit = await findChit(tx, id);
  if (!chit) throw new Refusal('errors.gone');
  return chit;
}

/** A new payment is by default of today, from the account of the last one. A dividend can bring it down to nothing. */
async function setInstalment(tx: Tx, chit: Chit, entry: Omit<Instalment, 'assumed'>) {
  const { number, paid, amount, grams } = entry;
  const inside = isChitMonth(chit, number);
  if (paid && !inside) throw new Refusal('savings.outsideChit', { values: { months: chit.months } });
  if (amount !== '0') checkAmount('amount', amount, chit.currency);
  const row = { id: instalmentId(chit.id, number), chitId: chit.id, number, paid, amount, assumed: false };

  if (paid) {
    const old = chit.schedule.find((month) => month.number === number && month.paid);
    const { paidOn = old?.paidOn ?? tx.today(), accountId = old ? old.accountId : chit.usualAccountId } = entry;
    if (paidOn && paidOn !== old?.paidOn) checkNotFuture('paidOn', paidOn, tx.today());
    await save(tx, chitInstalments, { ...row, paidOn, grams, accountId });
  } else if (inside && amount !== chit.monthlyAmount) {
    // An unpaid month needs a row only to hold an amount of its own.
    await save(tx, chitInstalments, { ...row, paidOn: null, grams: null, accountId: null });
  } else {
    await remove(tx, chitInstalments, [row.id]);
  }
}

export const saveInstalment = (book: Book, entry: Omit<Instalment, 'assumed'> & { chitId: string }) =>
  book.write(async (tx) => setInstalment(tx, await requireChit(tx, entry.chitId), entry));

interface Payout {
  payout: Decimal;
  /** The month of the auction. A deposit or a gold scheme has only `paidOn`. */
  takenMonth?: Month;
  /** Without one, today, or some day of `takenMonth` if that is over. */
  paidOn?: Day | null;
  accountId?: string | null;
  /** Puts what a gold scheme bought among the assets. */
  gold?: { grams: Decimal | null };
}

function payoutNumber(chit: Chit, month: Month, today: Day) {
  const number = chitMonthNumber(chit, month);
  if (chit.kind !== 'auction') return Math.max(1, Math.min(number, chitLength(chit)));
  if (!isChitMonth(chit, number))
    throw new Refusal('savings.outsideChit', { field: 'takenMonth', values: { months: chit.months } });
  if (month > monthOf(today)) throw new Refusal('savings.futureMonth', { field: 'takenMonth' });
  return number;
}

/** What a scheme gave back in money was not spent on its gold. */
async function correctGold(tx: Tx, chitId: string, lessInMoney: Decimal) {
  const gold = await findRecord(tx, assets, schemeGoldId(chitId));
  if (!gold) return;
  const value = add(gold.value, lessInMoney);
  await (signOf(value) > 0 ? update(tx, assets, gold.id, { value }) : remove(tx, assets, [gold.id]));
}

/** A scheme's gold is deleted with its payout, and comes back with it. */
export async function keepGoldInStep(
  tx: Tx,
  { chitId, deletedAt }: Pick<Row<typeof chitPayouts>, 'chitId' | 'deletedAt'>,
) {
  const id = schemeGoldId(chitId);
  if (!deletedAt) await remove(tx, assets, [id]);
  else if ((await recordsById(tx, assets, [id])).get(id)?.deletedAt === deletedAt) await bringBack(tx, assets, [id]);
}

async function setPayout(tx: Tx, chit: Chit, { payout, takenMonth, paidOn, accountId, gold }: Payout) {
  const { id, name, currency } = chit;
  const today = tx.today();
  const month = takenMonth ?? monthOf(paidOn ?? today);
  const number = payoutNumber(chit, month, today);
  if (chit.kind !== 'gold' || payout !== '0') checkAmount('payout', payout, currency);
  if (paidOn) checkNotFuture('paidOn', paidOn, today);

  if (chit.taken) await correctGold(tx, id, subtract(chit.taken.amount, payout));
  const value = subtract(chit.position.paid, payout);
  if (gold && signOf(value) > 0) {
    const bought = { name, value, currency, asOf: paidOn ?? today, weightGrams: gold.grams };
    await save(tx, assets, { ...bought, id: schemeGoldId(id), type: 'gold' });
  }
  return save(tx, chitPayouts, {
    id: payoutId(id),
    chitId: id,
    number,
    amount: payout,
    paidOn: paidOn ?? (month === monthOf(today) ? today : null),
    accountId,
  });
}

export const takeChit = (book: Book, payout: Payout & { id: string }) =>
  book.write(async (tx) => setPayout(tx, await requireChit(tx, payout.id), payout));

export const untakeChit = (book: Book, id: string) =>
  book.write(async (tx) => {
    await keepGoldInStep(tx, { chitId: id, deletedAt: null });
    await remove(tx, chitPayouts, [payoutId(id)]);
  });

export async function answerChit(tx: Tx, { id, turn, amount }: DueRef) {
  const chit = await requireChit(tx, id);
  if (turn === PAYOUT && amount && !chit.taken)
    return setPayout(tx, chit, { payout: amount, accountId: chit.usualAccountId });
  const month = chit.schedule.find(({ number }) => String(number) === turn);
  if (!month || month.paid || chit.position.finished) throw new Refusal('errors.notDue');
  return setInstalment(tx, chit, { number: month.number, paid: true, amount: amount ?? month.amount });
}
