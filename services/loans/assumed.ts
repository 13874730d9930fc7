// The repayments that stand for "paid up to" a date. They follow every correction of their loan.
import { and, eq, exists } from 'drizzle-orm';

import { compare } from '@/rules/decimal';
import { paidUpToOf, paymentsUpTo, replacesPlan, turnsUpTo } from '@/rules/loan';
import { loanChanges, loans, pledges, renewals, repayments } from '@/schema';
import { remove, saveAll } from '@/services/db/records';
import { live, recordsById } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';
import { settleAssumed, writtenValues } from '@/services/merge/assumedRows';
import type { Day } from '@/types/calendar';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { debtsWhere, findDebt, ownerKey, withIds, type Debt } from './debts';
import { assumedId } from './ids';

/** What was entered on a turn's day after that turn was taken as paid, and cannot be the same payment. */
function paidAfterTurns({ repayments: paid, plan }: Debt, turns: { date: Day }[]) {
  return paid.filter(({ assumed, date, amount, part, agreedInterest }, place) => {
    if (assumed || !turns.some((turn) => turn.date === date)) return false;
    const isMore = plan?.kind === 'instalments' ? compare(amount, plan.amount) > 0 : part !== 'interestOnly';
    return (isMore || agreedInterest) && paid.slice(0, place).some((other) => other.assumed && other.date === date);
  });
}

/** Without `paidUpTo`, they reach as far as they did. A turn that the user has corrected or deleted is left as it is. */
export async function writeAssumed(tx: Tx, debtId: string, paidUpTo?: Day | null) {
  const debt = await findDebt(tx, debtId);
  if (!debt) return;
  const old = new Set(debt.repayments.flatMap(({ id, assumed }) => (assumed ? id : [])));
  const upTo = paidUpTo === undefined ? paidUpToOf(debt) : paidUpTo;
  if (!upTo) return remove(tx, repayments, [...old]);

  const idOf = remembered((number: number) => assumedId(debtId, number));
  const turns = turnsUpTo(debt, upTo);
  const later = paidAfterTurns(debt, turns);
  const loan = { ...debt, repayments: debt.repayments.filter((paid) => !paid.assumed && !later.includes(paid)) };
  const numbers = turns.map(({ number }) => number);
  const rows = await recordsById(tx, repayments, numbers.map(idOf));
  const reached = numbers.findLast((number) => old.has(idOf(number))) ?? 0;
  const isLeftOut = (number: number) => {
    const row = rows.get(idOf(number));
    return !!row && (row.deletedAt ? number < reached : !row.assumed);
  };

  // A turn that other money has since met keeps a row of nothing. Deleted, it would pass for one that was never paid.
  const payments = [
    ...turns.filter(({ number }) => old.has(idOf(number))),
    ...paymentsUpTo(loan, upTo, isLeftOut, later),
  ];
  const drafts = [...new Map(payments.map((payment) => [payment.number, payment])).values()].map(
    ({ number, ...payment }) => ({
      ...payment,
      id: idOf(number),
      [ownerKey(debt.kind)]: debtId,
      assumed: true,
      accountId: debt.accountId,
    }),
  );
  for (const id of await saveAll(tx, repayments, drafts)) old.delete(id);
  await remove(tx, repayments, [...old]);
}

/** After a merge, they may come from one phone's terms while the other's stand, or miss the other's top-up. */
export async function realignAssumed(tx: Tx) {
  await settleAssumed(tx, repayments);
  const written: string[][] = [];
  for (const table of [loans, pledges]) written.push(await writtenValues(tx, table, 'id'));
  for (const table of [repayments, loanChanges]) written.push(await writtenValues(tx, table, 'loanId'));
  for (const table of [repayments, loanChanges, renewals]) written.push(await writtenValues(tx, table, 'pledgeId'));
  const ids = written.flat();
  if (ids.length === 0) return;

  const debts = await debtsWhere(tx, (table, kind) => {
    const own = and(live(repayments), eq(repayments[ownerKey(kind)], table.id), eq(repayments.assumed, true));
    return and(withIds(ids)(table, kind), exists(tx.db.select({ id: repayments.id }).from(repayments).where(own)));
  });
  for (const debt of debts) {
    if (replacesPlan(debt, { ...debt, upFront: null, paidUpTo: paidUpToOf(debt) })) continue;
    // Merged terms may give an amount too large to store, which must not stop the sync.
    await writeAssumed(tx, debt.id).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }
}
