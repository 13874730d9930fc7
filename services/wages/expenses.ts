// Wages become an expense when money is handed over: an advance in full, and a settlement by its cash alone.
import { and, eq } from 'drizzle-orm';

import { advances, EPOCH, settlements, transactions, workers, type Row } from '@/schema';
import { follow } from '@/services/db/follow';
import { among, live, recordsById } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';
import { rewriteSourced, sourcedTransactions, type SourcedEntry } from '@/services/money/sourced';

const SOURCES = [advances, settlements];

async function expensesOf(rows: Row<(typeof SOURCES)[number]>[], reader: Reader): Promise<SourcedEntry[]> {
  const workerOf = await recordsById(
    reader,
    workers,
    rows.map((row) => row.workerId),
  );
  return rows.map((row) => {
    const worker = workerOf.get(row.workerId);
    return {
      kind: 'expense',
      category: 'wages',
      date: row.date,
      amount: 'cash' in row ? row.cash : row.amount,
      currency: row.currency,
      personId: worker?.deletedAt === EPOCH ? null : worker?.personId,
    };
  });
}

/** A worker's expenses name the person only while the worker's row is there to say who that is. */
async function renameExpenses(tx: Tx, { id, personId }: Row<typeof workers>) {
  const fromWages = among(transactions.sourceTable, ['advances', 'settlements']);
  const [alreadyNamed] = await tx.db
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(live(transactions), eq(transactions.personId, personId), fromWages))
    .limit(1);
  if (alreadyNamed) return;
  for (const table of SOURCES) {
    const rows = await tx.db
      .select()
      .from(table)
      .where(and(live(table), eq(table.workerId, id)));
    if (rows.length > 0) await rewriteSourced(tx, table, rows, expensesOf);
  }
}

export const expenseFollowers = [
  // First, while the expenses are still as they were before this write.
  follow(workers, async (tx, rows) => {
    for (const row of rows) await renameExpenses(tx, row);
  }),
  ...SOURCES.map((table) => sourcedTransactions(table, expensesOf)),
];
