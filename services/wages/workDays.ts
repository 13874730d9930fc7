import { and, count, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { MAX_HEADS } from '@/constants/farm';
import { checkAmount, checkNotFuture } from '@/rules/checks';
import { datedId } from '@/rules/ids';
import { isUnits, payFor } from '@/rules/wages';
import { openDays, workDays } from '@/schema';
import { remove, save } from '@/services/db/records';
import { among, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { readWorker } from './workers';

export const workDayId = (workerId: string, date: Day) => datedId(date, 'workDay', workerId);

/** Live work days, oldest first, each with what it earns and whether it is paid. */
export async function readDays({ db }: Reader, where: SQL | undefined) {
  const rows = await db
    .select({ ...getTableColumns(workDays), state: openDays.state })
    .from(workDays)
    .leftJoin(openDays, eq(openDays.workDayId, workDays.id))
    .where(and(live(workDays), where))
    .orderBy(workDays.date, workDays.id);
  return rows.map(({ state, ...day }) => ({ ...day, ...payFor(day), paid: state !== 'unpaid' }));
}

export type WorkDay = Awaited<ReturnType<typeof readDays>>[number];

/** What the days earn, in a few sums for each worker however many days there are. */
export async function earnings({ db }: Reader, where: SQL | undefined) {
  const { workerId, currency, wage, units } = workDays;
  const groups = await db
    .select({ workerId, currency, wage, units, days: count() })
    .from(workDays)
    .where(and(live(workDays), where))
    // With the worker first, SQLite would walk every day there is, to save itself the sort.
    .groupBy(currency, wage, units, workerId);
  return groups.map((group) => ({
    workerId: group.workerId,
    days: group.days,
    ...payFor(group, group.days),
  }));
}

export function refuseIfPaid(day: WorkDay | undefined) {
  if (day?.paid) throw new Refusal('wages.dayIsPaid');
}

export interface WorkDayDraft {
  workerId: string;
  date: Day;
  /** `null` if they did not come. */
  units: Decimal | null;
  /** Left out, a day keeps the wage it has, and a new one takes the usual wage. */
  wage?: Decimal;
  cropId?: string | null;
}

/** Writes the one day that a worker has on a date. */
export const setWorkDay = (book: Book, { workerId, date, units, wage, cropId }: WorkDayDraft) =>
  book.write(async (tx) => {
    const { ids, terms } = await readWorker(tx, workerId);
    const days = await readDays(tx, and(among(workDays.workerId, ids), eq(workDays.date, date)));
    const day = days.find((other) => other.workerId === workerId) ?? days[0];
    const id = day?.id ?? workDayId(workerId, date);
    refuseIfPaid(day);
    if (units === null) return remove(tx, workDays, [id]).then(() => id);

    checkNotFuture('date', date, tx.today());
    if (!isUnits(units)) throw new Refusal('wages.badUnits', { field: 'units', values: { most: MAX_HEADS } });
    const start = day ?? (terms && { workerId, wage: terms.defaultDailyWage, currency: terms.currency });
    if (!start) throw new Refusal('errors.gone');
    if (wage) checkAmount('wage', wage, start.currency);
    return save(tx, workDays, { ...start, id, date, units, cropId, wage: wage ?? start.wage });
  });
