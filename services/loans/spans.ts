import { getTableName } from 'drizzle-orm';

import { loanBalance } from '@/rules/loan';
import { closures, debtSpans, loans, pledges, repayments } from '@/schema';
import { bothSides, follow, idsOf } from '@/services/db/follow';
import { insertRows } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';
import { distinct } from '@/utils/collections';

import { debtsWhere, strayRepayments, withIds, type Debt } from './debts';

const NEVER = '9999-12-31';

/** Only a repayment or a closure ends a debt, so the answer does not depend on today's date. */
const endDate = (debt: Debt) =>
  loanBalance({ ...debt, asOf: debt.closedOn ?? debt.repayments.at(-1)?.date ?? debt.startDate }).endedOn ?? NEVER;

async function rewriteSpans(tx: Tx, ids: string[]) {
  const debts = await debtsWhere(tx, withIds(ids));
  await tx.local.delete(debtSpans).where(among(debtSpans.id, ids));
  await insertRows(
    tx,
    getTableName(debtSpans),
    ['id', 'kind', 'startDate', 'endDate', 'hasStrays'],
    debts.map((debt) => [debt.id, debt.kind, debt.startDate, endDate(debt), Number(strayRepayments(debt).length > 0)]),
    'on conflict do nothing',
  );
}

export const spanFollowers = [
  ...[loans, pledges].map((table) => follow(table, (tx, changes) => rewriteSpans(tx, idsOf(changes)))),
  ...[repayments, closures].map((table) =>
    follow(table, (tx, changes) =>
      rewriteSpans(tx, distinct(bothSides(changes).flatMap(({ loanId, pledgeId }) => [loanId, pledgeId]))),
    ),
  ),
];
