import { and, sql } from 'drizzle-orm';

import { checkAmount, checkNotFuture } from '@/rules/checks';
import { compare, signOf, subtract } from '@/rules/decimal';
import { totalsByCurrency } from '@/rules/money';
import { advances, settlements, type Draft, type Row } from '@/schema';
import { save } from '@/services/db/records';
import { among, findRecord, live, total } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Decimal } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { readWorker } from './workers';

/** Live settlements that took some advance back. The zero is written out so that SQLite can use their index. */
export const recovering = and(live(settlements), sql`${settlements.recoveredMilli} > 0`);

/** The sums advanced and, below zero, the sums recovered. Together they are the open advance. */
export async function advanceMovements({ db }: Reader, workerIds?: readonly string[]) {
  const given = await db
    .select({ workerId: advances.workerId, currency: advances.currency, amount: total(advances.amountMilli) })
    .from(advances)
    .where(and(live(advances), workerIds && among(advances.workerId, workerIds)))
    .groupBy(advances.workerId, advances.currency);
  const { workerId, currency, recoveredMilli } = settlements;
  const recovered = await db
    .select({ workerId, currency, amount: total(sql`-${recoveredMilli}`) })
    .from(settlements)
    .where(and(recovering, workerIds && among(workerId, workerIds)))
    .groupBy(workerId, currency);
  return [...given, ...recovered];
}

/** Whether this much of a worker's advance is still open. */
export async function isStillOpen(reader: Reader, of: { workerId: string; currency: string }, amount: Decimal) {
  if (signOf(amount) <= 0) return true;
  const { ids } = await readWorker(reader, of.workerId);
  const open = totalsByCurrency(await advanceMovements(reader, ids)).find(({ currency }) => currency === of.currency);
  return compare(open?.amount ?? '0', amount) >= 0;
}

/** An advance cannot shrink below what has already come off wages. */
export async function refuseIfRecovered(reader: Reader, advance: Row<typeof advances>, kept: Decimal = '0') {
  if (!(await isStillOpen(reader, advance, subtract(advance.amount, kept))))
    throw new Refusal('wages.advanceIsRecovered', { field: 'amount' });
}

export const saveAdvance = (book: Book, draft: Draft<typeof advances>) =>
  book.write(async (tx) => {
    checkNotFuture('date', draft.date, tx.today());
    checkAmount('amount', draft.amount, draft.currency);
    const old = draft.id ? await findRecord(tx, advances, draft.id) : null;
    const sameBalance = old?.workerId === draft.workerId && old.currency === draft.currency;
    if (old) await refuseIfRecovered(tx, old, sameBalance ? draft.amount : '0');
    return save(tx, advances, draft);
  });
