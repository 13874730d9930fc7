import { and, count, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { MAX_HEADS } from '@/constants/farm';
import { checkAmount, checkNotFuture } from '@/rules/checks';
import { datedId } from '@/rules/ids';
import { isUnits, payFor } from '@/rules/wages';
import { openDays, workDays, type Row } from '@/schema';
import { deletedOn } from '@/services/db/deletedOn';
import { remove, save } from '@/services/db/records';
import { among, live } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { Refusal } from '@/utils/refusal';

import { readWorker, type Worker } from './workers';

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
  const { workerId, cropId, currency, wage, units } = workDays;
  const groups = await db
    .select({ workerId, cropId, currency, wage, units, days: count() })
    .from(workDays)
    .where(and(live(workDays), where))
    // With the worker first, SQLite would walk every day there is, to save itself the sort.
    .groupBy(currency, wage, units, workerId, cropId);
  return groups.map((group) => ({
    workerId: group.workerId,
    cropId: group.cropId,
    days: group.days,
    ...payFor(group, group.days),
  }));
}

export function refuseIfPaid(day: WorkDay | undefined) {
  if (day?.paid) throw new Refusal('wages.dayIsPaid');
}

/** Among a date's deleted days, the one that a tick would give back to a worker who was marked absent. */
export const untickedDay = (deleted: readonly Row<typeof workDays>[], worker: Worker) =>
  deleted.find(({ workerId }) => workerId === worker.id);

export interface WorkDayDraft {
  workerId: string;
  date: Day;
  /** `null` if they did not come. */
  units: Decimal | null;
  /** Left out, a day keeps the wage it has or last had, and a new one takes the usual wage. */
  wage?: Decimal;
  cropId?: string | null;
}

/** Writes the one day that a worker has on a date. Once it is paid, only its crop can change. */
export const setWorkDay = (book: Book, { workerId, date, units, wage, cropId }: WorkDayDraft) =>
  book.write(async (tx) => {
    const worker = await readWorker(tx, workerId);
    const { ids, terms } = worker;
    const days = await readDays(tx, and(among(workDays.workerId, ids), eq(workDays.date, date)));
    const day = days.find((other) => other.workerId === workerId) ?? days[0];
    const id = day?.id ?? workDayId(workerId, date);
    if (units !== day?.units || (wage ?? day.wage) !== day.wage) refuseIfPaid(day);
    if (units === null) return remove(tx, workDays, [id]).then(() => id);

    checkNotFuture('date', date, tx.today());
    if (!isUnits(units)) throw new Refusal('wages.badUnits', { field: 'units', values: { most: MAX_HEADS } });
    const start =
      day ??
      untickedDay(await deletedOn(tx, workDays, date), worker) ??
      (terms && { wage: terms.defaultDailyWage, currency: terms.currency, cropId: null });
    if (!start) throw new Refusal('errors.gone');
    if (wage) checkAmount('wage', wage, start.currency);
    return save(tx, workDays, {
      id,
      workerId: day?.workerId ?? workerId,
      date,
      units,
      wage: wage ?? start.wage,
      currency: start.currency,
      cropId: cropId === undefined ? start.cropId : cropId,
    });
  });
