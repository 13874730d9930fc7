// Keeps the look-up table of days that are unpaid, or whose payment is in doubt.
import { and, count, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';

import { openDays, settledDays, settlements, workDays, type Row } from '@/schema';
import { bothSides, follow, followIndirectly, idsOf } from '@/services/db/follow';
import { among, live } from '@/services/db/sql';
import type { Reader, Tx } from '@/services/db/types';

type State = Row<typeof openDays>['state'];

/** Whether this work day's id is among those in a state. */
export const inState = ({ db }: Reader, workDayId: SQLWrapper, state: State) =>
  inArray(workDayId, db.select({ id: openDays.workDayId }).from(openDays).where(eq(openDays.state, state)));

const linksOfDay = and(eq(settledDays.workDayId, workDays.id), live(settledDays));
export const settlementOfLink = and(eq(settlements.id, settledDays.settlementId), live(settlements));

async function review(tx: Tx, days: readonly { id: string }[]) {
  if (days.length === 0) return;
  const ids = idsOf(days);
  const payments = count(settlements.id);
  const asPaid = and(
    live(workDays),
    eq(settledDays.wage, workDays.wage),
    eq(settledDays.units, workDays.units),
    eq(settlements.currency, workDays.currency),
  );
  const state = sql<State>`case
    when ${payments} = 0 then iif(${live(workDays)}, 'unpaid', null)
    when ${payments} > 1 then 'paidTwice'
    when max(${asPaid}) is not 1 then 'changed' end`;

  await tx.local.delete(openDays).where(among(openDays.workDayId, ids));
  await tx.local.insert(openDays).select(
    tx.db
      .select({ workDayId: workDays.id, state: state.as('state') })
      .from(workDays)
      .leftJoin(settledDays, linksOfDay)
      .leftJoin(settlements, settlementOfLink)
      .where(among(workDays.id, ids))
      .groupBy(workDays.id)
      .having(sql`state is not null`),
  );
}

export const openDayFollowers = [
  follow(workDays, review),
  followIndirectly(settledDays, (tx, changes) =>
    review(
      tx,
      bothSides(changes).map((link) => ({ id: link.workDayId })),
    ),
  ),
  followIndirectly(settlements, async (tx, changes) => {
    const theirs = among(settledDays.settlementId, idsOf(changes));
    await review(tx, await tx.db.select({ id: settledDays.workDayId }).from(settledDays).where(theirs));
  }),
];
