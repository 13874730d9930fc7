import { eq, getTableName, ne, or } from 'drizzle-orm';

import { loanBalance } from '@/rules/loan';
import { closures, debtSpans, loans, pledges, repayments } from '@/schema';
import { follow } from '@/services/db/follow';
import { insertRows, ROWS_PER_STATEMENT } from '@/services/db/rows';
import { among } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';
import { chunks, distinct } from '@/utils/collections';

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

const ofDebts = (tx: Tx, rows: { id: string }[]) =>
  rewriteSpans(
    tx,
    rows.map(({ id }) => id),
  );

const swept = new WeakSet<Tx>();

async function ofOwners(tx: Tx, rows: { loanId: string | null; pledgeId: string | null }[]) {
  await rewriteSpans(tx, distinct(rows.flatMap(({ loanId, pledgeId }) => [loanId, pledgeId])));
  if (swept.has(tx) || rows.every(({ loanId, pledgeId }) => loanId ?? pledgeId)) return;
  // An event that was deleted for ever no longer names its debt, so once in that write all that it may have marked are redone.
  swept.add(tx);
  const marked = or(ne(debtSpans.endDate, NEVER), eq(debtSpans.hasStrays, true));
  for (const debts of chunks(
    await tx.db.select({ id: debtSpans.id }).from(debtSpans).where(marked),
    ROWS_PER_STATEMENT,
  ))
    await ofDebts(tx, debts);
}

export const spanFollowers = [
  follow(loans, ofDebts),
  follow(pledges, ofDebts),
  follow(repayments, ofOwners),
  follow(closures, ofOwners),
];
