import { and, eq, gt, gte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { EPOCH, settledDays, settlements, workDays } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { compareText } from '@/utils/collections';

import { inState } from './openDays';
import { readDays } from './workDays';
import { readCrew } from './workers';

/**
 * The payment, of anyone or of one worker, that was undone last and has not been made again. Settling starts from
 * its date, so that correcting a payment does not move its expense.
 */
export async function undonePayment(reader: Reader, { workerId }: { workerId?: string }) {
  const again = alias(settlements, 'again');
  const since = and(gte(again.date, settlements.date), gte(again.updatedAt, settlements.deletedAt));
  const madeAgain = reader.db
    .select({ id: again.id })
    .from(again)
    .where(and(live(again), eq(again.workerId, settlements.workerId), since));
  const undone = and(gt(sql`+${settlements.deletedAt}`, EPOCH), notExists(madeAgain));
  const found = await reader.db
    .select({ dayId: settledDays.workDayId, payment: settlements })
    .from(settledDays)
    .innerJoin(settlements, eq(settlements.id, settledDays.settlementId))
    .where(and(live(settledDays), inState(reader, settledDays.workDayId, 'unpaid'), undone));
  if (found.length === 0) return null;

  const crew = await readCrew(reader);
  const same = (a: string, b: string) => crew.of(a).id === crew.of(b).id;
  const links = found
    .filter(({ payment }) => !workerId || same(payment.workerId, workerId))
    .sort((a, b) => compareText(b.payment.deletedAt! + b.payment.id, a.payment.deletedAt! + a.payment.id));
  if (!links[0]) return null;

  const { date, accountId } = links[0].payment;
  const paid = links.filter(({ payment }) => payment.date === date);
  const days = await readDays(reader, inState(reader, workDays.id, 'unpaid'));
  // A day entered since then is most likely the one that the payment was undone for.
  const belongs = (day: (typeof days)[number]) =>
    paid.some(
      ({ dayId, payment }) =>
        dayId === day.id || (day.createdAt > payment.createdAt && same(day.workerId, payment.workerId)),
    );
  return { date, accountId, otherDayIds: idsOf(days.filter((day) => day.date <= date && !belongs(day))) };
}

export type UndonePayment = Awaited<ReturnType<typeof undonePayment>>;
