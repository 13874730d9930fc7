import { and, eq, lt, max } from 'drizzle-orm';

import { checkNotFuture } from '@/rules/checks';
import { totalsByCurrency } from '@/rules/money';
import { usualWage } from '@/rules/wages';
import { crops, workDays, type Row } from '@/schema';
import { deletedOn } from '@/services/db/deletedOn';
import { saveAll } from '@/services/db/records';
import { live, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Day } from '@/types/calendar';
import type { Money } from '@/types/money';
import { groupBy } from '@/utils/collections';

import { withCropNames } from './lines';
import { readDays, untickedDay, workDayId, type WorkDay } from './workDays';
import { isOnSheet, readCrew, type Crew, type Worker } from './workers';

export interface WageRow {
  /** The id to give `setWorkDay`. */
  id: string;
  worker: Worker;
  /** Someone else on the sheet has the same name. */
  namesake: boolean;
  /** For one head for a full day. */
  wage: Money;
  day?: WorkDay & { crop?: string };
  /** The day that they had before they were marked absent. */
  unticked?: Row<typeof workDays>;
}

const daysOn = (reader: Reader, date: Day) => readDays(reader, eq(workDays.date, date));

/** The last date before this one on which anyone worked, and those of its workers who are not yet ticked. */
async function lastTurnout(reader: Reader, crew: Crew, date: Day, ticked: readonly WorkDay[]) {
  const [last] = await reader.db
    .select({ date: max(workDays.date) })
    .from(workDays)
    .where(and(live(workDays), lt(workDays.date, date)));
  if (!last?.date) return null;
  const came = new Map((await daysOn(reader, last.date)).map((day) => [crew.of(day.workerId), day]));
  ticked.forEach((day) => came.delete(crew.of(day.workerId)));
  return { date: last.date, missing: [...came].filter(([worker]) => isOnSheet(worker)) };
}

/** Everyone on the sheet, and anyone else who worked on that date. */
export async function wageSheet(reader: Reader, date: Day) {
  const crew = await readCrew(reader);
  const days = await withCropNames(reader, await daysOn(reader, date));
  const daysOf = groupBy(days, (day) => crew.of(day.workerId));
  const listed = [...new Set([...crew.all, ...daysOf.keys()])].filter(
    (worker) => daysOf.has(worker) || isOnSheet(worker),
  );
  const sameName = groupBy(listed, ({ name }) => name);
  const deleted = await deletedOn(reader, workDays, date);
  const rows = listed.flatMap((worker): WageRow[] => {
    const who = { worker, namesake: sameName.get(worker.name)!.length > 1 };
    const worked = daysOf.get(worker);
    if (worked)
      return worked.map((day) => ({
        ...who,
        id: day.workerId,
        day,
        wage: { amount: day.wage, currency: day.currency },
      }));
    const unticked = untickedDay(deleted, worker);
    const wage = unticked ? { amount: unticked.wage, currency: unticked.currency } : usualWage(worker.terms!);
    return [{ ...who, id: worker.id, wage, unticked }];
  });
  const [commonest] = [...groupBy(days, (day) => day.cropId).values()].sort((a, b) => b.length - a.length);
  const last = await lastTurnout(reader, crew, date, days);
  return {
    date,
    rows,
    heads: days.reduce((heads, { units }) => heads + Math.ceil(+units), 0),
    /** What most of the date's work is tagged to, if there is any work. */
    cropId: commonest?.[0].cropId,
    totals: totalsByCurrency(days),
    previous: last && { date: last.date, missing: last.missing.length },
  };
}

/**
 * "Same as yesterday". Each worker gets that day's wage and crop again, unless their usual wage has been set since, or
 * the crop has ended since.
 */
export const repeatLastDay = (book: Book, date: Day) =>
  book.write(async (tx) => {
    checkNotFuture('date', date, tx.today());
    const last = await lastTurnout(tx, await readCrew(tx), date, await daysOn(tx, date));
    const missing = last?.missing ?? [];
    const cropOf = await recordsById(
      tx,
      crops,
      missing.map(([, day]) => day.cropId),
    );
    function cropEnded(day: WorkDay) {
      const crop = cropOf.get(day.cropId ?? '');
      return !crop || !!crop.deletedAt || (crop.status !== 'growing' && crop.updatedAt > day.updatedAt);
    }
    const drafts = missing.map(([{ id: workerId, terms }, day]) => ({
      ...day,
      ...(terms && terms.updatedAt > day.createdAt && { wage: terms.defaultDailyWage, currency: terms.currency }),
      cropId: cropEnded(day) ? null : day.cropId,
      id: workDayId(workerId, date),
      workerId,
      date,
    }));
    return saveAll(tx, workDays, drafts);
  });

/** Moves a date's days, paid or not, from one crop or from none to another. */
export const retagDays = (book: Book, { date, from, to }: { date: Day; from: string | null; to: string | null }) =>
  book.write(async (tx) => {
    const days = (await daysOn(tx, date)).filter((day) => day.cropId === from);
    return saveAll(
      tx,
      workDays,
      days.map((day) => ({ ...day, cropId: to })),
    );
  });
