// A settlement's agreed interest is its amount less the principal of that day, so it must follow corrections.
import { subtract, sum } from '@/rules/decimal';
import { previewRepayment } from '@/rules/loan';
import { repayments } from '@/schema';
import { update } from '@/services/db/records';
import type { Tx } from '@/services/db/types';

import { requireDebt, type Debt, type Repayment } from './debts';

const isSettlement = ({ agreedInterest, renewedTo }: Repayment) => agreedInterest && !renewedTo;

/** A settlement as it would be written now, and the money handed over before it less the money repaid. */
function reckon(debt: Debt, { id, date, amount }: Repayment) {
  const { before, settlement, isLentAgain } = previewRepayment(debt, date, id);
  const extras = before.changes.flatMap((change) => (change.date <= date && change.extra) || []);
  const paid = before.repayments.flatMap((each) => (each.part === 'interestOnly' ? [] : each.amount));
  return { ...settlement(amount), isLentAgain, net: subtract(sum([debt.principal, ...extras]), sum(paid)) };
}

/** A corrected rate or date leaves a debt settled. Money that is added or taken away shows, except in a write-off. */
export async function keepSettled(tx: Tx, old: Debt) {
  for (const held of old.repayments.filter(isSettlement)) {
    const debt = await requireDebt(tx, old.id);
    const paid = debt.repayments.find((each) => each.id === held.id && isSettlement(each));
    if (!paid) continue;
    const was = reckon(old, held);
    const { agreedInterest, settles, net, isLentAgain } = reckon(debt, paid);
    const follows = paid.settles || (net === was.net && was.agreedInterest === held.agreedInterest && !was.settles);
    if (follows && !(settles && isLentAgain))
      await update(tx, repayments, paid.id, { agreedInterest, settles: paid.settles || settles });
  }
}
