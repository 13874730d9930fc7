// The repayments that stand for "paid up to" a date. They follow every correction of their loan.
import { derivedId } from '@/rules/ids';
import { paidUpToOf, paymentsUpTo } from '@/rules/loan';
import { repayments } from '@/schema';
import { remove, saveAll } from '@/services/db/records';
import { recordsById } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import { remembered } from '@/utils/remembered';

import { findDebt, ownerKey } from './debts';

/** Without `paidUpTo`, they reach as far as they did. A turn that the user has corrected or deleted is left as it is. */
export async function writeAssumed(tx: Tx, debtId: string, paidUpTo?: Day | null) {
  const debt = await findDebt(tx, debtId);
  if (!debt) return;
  const old = new Set(debt.repayments.flatMap(({ id, assumed }) => (assumed ? id : [])));
  const upTo = paidUpTo === undefined ? paidUpToOf(debt) : paidUpTo;
  if (!upTo) return remove(tx, repayments, [...old]);

  const idOf = remembered((number: number) => derivedId('assumed', debtId, number));
  const loan = { ...debt, repayments: debt.repayments.filter(({ assumed }) => !assumed) };
  const numbers = paymentsUpTo(loan, upTo).map(({ number }) => number);
  const rows = await recordsById(tx, repayments, numbers.map(idOf));
  const reached = numbers.findLast((number) => old.has(idOf(number))) ?? 0;
  const isLeftOut = (number: number) => {
    const row = rows.get(idOf(number));
    return !!row && (row.deletedAt ? number < reached : !row.assumed);
  };

  const drafts = paymentsUpTo(loan, upTo, isLeftOut).map(({ number, ...payment }) => ({
    ...payment,
    id: idOf(number),
    [ownerKey(debt.kind)]: debtId,
    assumed: true,
    accountId: debt.accountId,
  }));
  for (const id of await saveAll(tx, repayments, drafts)) old.delete(id);
  await remove(tx, repayments, [...old]);
}
