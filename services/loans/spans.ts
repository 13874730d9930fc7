import { getTableName } from 'drizzle-orm';

import { balanceOn, nextDue } from '@/rules/loan';
import { closures, debtSpans, loanChanges, loans, pledges, renewals, repayments } from '@/schema';
import { bothSides, follow, idsOf } from '@/services/db/follow';
import { insertRows } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';
import { distinct } from '@/utils/collections';

import { debtsWhere, paymentDates, strayEvents, withIds, type Debt } from './debts';

const NEVER = '9999-12-31';
const COLUMNS = ['id', 'kind', 'startDate', 'endDate', 'dueDate', 'nextTurn', 'isOverpaid', 'hasStrays'];

/** Only an event ends a debt or pays a turn, so the answer does not depend on today's date. */
function spanOf(debt: Debt) {
  const lastEvent = debt.closedOn ?? paymentDates(debt).at(-1) ?? debt.startDate;
  const { endedOn, overpaid } = balanceOn(debt, lastEvent);
  const nextTurn = nextDue(debt, lastEvent)?.date ?? null;
  const flags = [overpaid !== '0', strayEvents(debt).length > 0].map(Number);
  return [debt.id, debt.kind, debt.startDate, endedOn ?? NEVER, debt.dueDate, nextTurn, ...flags];
}

async function rewriteSpans(tx: Tx, ids: string[]) {
  const debts = await debtsWhere(tx, withIds(ids));
  await tx.local.delete(debtSpans).where(among(debtSpans.id, ids));
  await insertRows(tx, getTableName(debtSpans), COLUMNS, debts.map(spanOf), 'on conflict do nothing');
}

export const spanFollowers = [
  ...[loans, pledges].map((table) => follow(table, (tx, changes) => rewriteSpans(tx, idsOf(changes)))),
  ...[repayments, loanChanges, renewals, closures].map((table) =>
    follow(table, (tx, changes) =>
      rewriteSpans(
        tx,
        distinct(bothSides(changes).flatMap((row) => ['loanId' in row ? row.loanId : null, row.pledgeId])),
      ),
    ),
  ),
];
