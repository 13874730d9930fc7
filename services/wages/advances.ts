import { and, gt, sql } from 'drizzle-orm';

import { checkAmount, checkNotFuture } from '@/rules/checks';
import { compare, signOf, subtract, sum } from '@/rules/decimal';
import { leastOpenSince } from '@/rules/wages';
import { advances, settlements, type Draft, type Row } from '@/schema';
import { save } from '@/services/db/records';
import { among, findRecord, live, total } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Money } from '@/types/money';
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

/** An advance that is given or, below zero, recovered. */
interface AdvanceMovement extends Money {
  workerId: string;
  date: Day;
}

export async function movementsAfter({ db }: Reader, workerIds: readonly string[], day: Day) {
  const later = (table: typeof advances | typeof settlements) =>
    and(live(table), among(table.workerId, workerIds), gt(table.date, day));
  const given: AdvanceMovement[] = await db.select().from(advances).where(later(advances));
  return [...given, ...(await db.select().from(settlements).where(later(settlements))).map(recoveryBy)];
}

export const recoveryBy = (payment: Row<typeof settlements>): AdvanceMovement => ({
  ...payment,
  amount: subtract('0', payment.advanceRecovered),
});

/** Whether these further movements would leave, on some day, more advance recovered than had been given by then. */
export async function wouldOverdraw(reader: Reader, taken: AdvanceMovement, given?: AdvanceMovement) {
  const { ids } = await readWorker(reader, taken.workerId);
  const theirs = <Item extends Money & { workerId: string }>(items: Item[]) =>
    items.filter(({ workerId, currency }) => currency === taken.currency && ids.includes(workerId));
  const sums = theirs(await advanceMovements(reader, ids));
  const later = theirs(await movementsAfter(reader, ids, taken.date));
  const leastWith = (more: AdvanceMovement[]) =>
    leastOpenSince(taken.date, sum([...sums, ...more].map(({ amount }) => amount)), [...later, ...more]);
  const least = leastWith(theirs(given ? [taken, given] : [taken]));
  return signOf(least) < 0 && compare(least, leastWith([])) < 0;
}

/** What has come off wages cannot be deleted, reduced, or moved to after that payment. */
export async function refuseIfRecovered(reader: Reader, advance: Row<typeof advances>, edited?: AdvanceMovement) {
  const removal = { ...advance, amount: subtract('0', advance.amount) };
  if (!(await wouldOverdraw(reader, removal, edited))) return;
  const onlyMoved = edited && !(await wouldOverdraw(reader, removal, { ...edited, date: advance.date }));
  throw new Refusal('wages.advanceIsRecovered', { field: onlyMoved ? 'date' : 'amount' });
}

export const saveAdvance = (book: Book, draft: Draft<typeof advances>) =>
  book.write(async (tx) => {
    checkNotFuture('date', draft.date, tx.today());
    checkAmount('amount', draft.amount, draft.currency);
    const old = draft.id ? await findRecord(tx, advances, draft.id) : null;
    if (old) await refuseIfRecovered(tx, old, draft);
    return save(tx, advances, draft);
  });
