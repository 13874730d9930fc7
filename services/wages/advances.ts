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

const SIGNED_MILLI = sql`iif(${advances.returned}, -1, 1) * ${advances.amountMilli}`;

/** The sums advanced and, below zero, the sums recovered. Together they are the open advance. */
export async function advanceMovements({ db }: Reader, workerIds?: readonly string[]) {
  const given = await db
    .select({ workerId: advances.workerId, currency: advances.currency, amount: total(SIGNED_MILLI) })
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

/** An advance that is given or, below zero, recovered or handed back. */
interface AdvanceMovement extends Money {
  workerId: string;
  date: Day;
}

type Advance = Draft<typeof advances>;

const opposite = (movement: AdvanceMovement) => ({ ...movement, amount: subtract('0', movement.amount) });
const movementBy = (advance: Advance): AdvanceMovement => (advance.returned ? opposite(advance) : advance);

export async function movementsAfter({ db }: Reader, workerIds: readonly string[], day: Day) {
  const later = (table: typeof advances | typeof settlements) =>
    and(live(table), among(table.workerId, workerIds), gt(table.date, day));
  const given = (await db.select().from(advances).where(later(advances))).map(movementBy);
  return [...given, ...(await db.select().from(settlements).where(later(settlements))).map(recoveryBy)];
}

export const recoveryBy = (payment: Row<typeof settlements>): AdvanceMovement => ({
  ...payment,
  amount: subtract('0', payment.advanceRecovered),
});

/** Whether these further movements would leave, on some day, more advance recovered than had been given by then. */
export async function wouldOverdraw(reader: Reader, taken: AdvanceMovement, given?: AdvanceMovement | null) {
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

/** What has been recovered cannot be deleted, reduced or moved to after that, and no more comes back than was held. */
export async function refuseIfOverdrawn(reader: Reader, old: Advance | null, next: Advance | null) {
  const [removal, edited] = [old && opposite(movementBy(old)), next && movementBy(next)];
  if (next?.returned && (await wouldOverdraw(reader, edited!, removal)))
    throw new Refusal('wages.moreThanAdvance', { field: 'amount' });
  if (!removal || !(await wouldOverdraw(reader, removal, edited))) return;
  const onlyMoved = edited && !(await wouldOverdraw(reader, removal, { ...edited, date: removal.date }));
  throw new Refusal('wages.advanceIsRecovered', { field: onlyMoved ? 'date' : 'amount' });
}

export const saveAdvance = (book: Book, draft: Advance) =>
  book.write(async (tx) => {
    checkNotFuture('date', draft.date, tx.today());
    checkAmount('amount', draft.amount, draft.currency);
    const old = draft.id ? await findRecord(tx, advances, draft.id) : null;
    await refuseIfOverdrawn(tx, old, { returned: old?.returned, ...draft });
    return save(tx, advances, draft);
  });
