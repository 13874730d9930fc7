import { and, between, eq } from 'drizzle-orm';

import { checkNotFuture } from '@/rules/checks';
import { sum } from '@/rules/decimal';
import { datedId } from '@/rules/ids';
import { leastOpenSince, payFor, paymentFor } from '@/rules/wages';
import { accountCounts, CASH, settledDays, settlements, workDays, type Row } from '@/schema';
import { bringBack, reviseRows, saveAll } from '@/services/db/records';
import { contentOf } from '@/services/db/rows';
import { among, findRecord, live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { inAccount } from '@/services/money/filter';
import type { Day } from '@/types/calendar';
import { byId } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { byWorkerAndCurrency } from './balances';
import { advanceMovements, movementsAfter, recoveryBy, wouldOverdraw } from './advances';
import { inState, settlementOfLink } from './openDays';
import { readDays, type WorkDay } from './workDays';
import { readCrew, readWorker, type Crew } from './workers';

/** For a payment on `date`, which cannot take off an advance given after it, or one that a later payment took off. */
async function duesOf(reader: Reader, crew: Crew, days: readonly WorkDay[], date: Day) {
  const balances = byWorkerAndCurrency(crew, days).sort(
    (a, b) => crew.all.indexOf(a.worker) - crew.all.indexOf(b.worker),
  );
  const workerIds = balances.flatMap(({ worker }) => worker.ids);
  const sums = byId(byWorkerAndCurrency(crew, await advanceMovements(reader, workerIds)));
  const later = byId(byWorkerAndCurrency(crew, await movementsAfter(reader, workerIds, date)));
  return balances.map(({ items, ...balance }) => {
    const open = sum(sums.get(balance.id)?.items.map(({ amount }) => amount) ?? []);
    return { ...balance, days: items, advance: leastOpenSince(date, open, later.get(balance.id)?.items ?? []) };
  });
}

/** The unpaid days and open advance of each worker and currency, or of one worker, up to today or another date. */
export async function unpaidWages(
  reader: Reader,
  { workerId, date = reader.today() }: { workerId?: string; date?: Day } = {},
) {
  const crew = await readCrew(reader);
  const only = workerId ? crew.of(workerId).ids : null;
  const days = await readDays(reader, inState(reader, workDays.id, 'unpaid'));
  const wanted = days.filter((day) => day.date <= date && (!only || only.includes(day.workerId)));
  return duesOf(reader, crew, wanted, date);
}

export type Dues = Awaited<ReturnType<typeof unpaidWages>>[number];

export interface SettleRequest {
  dayIds: string[];
  /** Today, if left out. */
  date?: Day;
  /** Workers who are paid in full this time, their advance staying open. */
  keepAdvanceOf?: string[];
  accountId?: string | null;
}

const linkOf = (settlementId: string, { id: workDayId, date, wage, units }: WorkDay) => ({
  id: datedId(date, 'settledDay', settlementId, workDayId),
  settlementId,
  workDayId,
  wage,
  units,
});

/** Undone payments of these days that a count on their date took in. What corrects one stays before that count. */
const countedPayments = ({ db }: Reader, dayIds: string[], date: Day, account: string) =>
  db
    .select({ dayId: settledDays.workDayId, createdAt: settlements.createdAt })
    .from(accountCounts)
    .crossJoin(settledDays)
    .crossJoin(settlements)
    .where(
      and(
        and(live(accountCounts), inAccount(accountCounts.accountId, account), eq(accountCounts.date, date)),
        and(live(settledDays), among(settledDays.workDayId, dayIds)),
        and(eq(settlements.id, settledDays.settlementId), eq(settlements.date, date)),
        between(accountCounts.createdAt, settlements.createdAt, settlements.deletedAt),
      ),
    );

/**
 * Pays those of the days that are still unpaid, so asking twice pays once. Gives the id of one settlement for each
 * worker and currency. Deleting a settlement reverses all of it.
 */
export const settle = (book: Book, { dayIds, date = book.today(), keepAdvanceOf = [], accountId }: SettleRequest) =>
  book.write(async (tx) => {
    checkNotFuture('date', date, tx.today());
    const unpaid = (await readDays(tx, among(workDays.id, dayIds))).filter((day) => !day.paid);
    if (unpaid.some((day) => day.date > date)) throw new Refusal('wages.paidBeforeWork', { field: 'date' });

    const dues = await duesOf(tx, await readCrew(tx), unpaid, date);
    const counted = await countedPayments(tx, dayIds, date, accountId ?? CASH);
    const drafts = dues.map(({ worker, currency, days, advance }) => ({
      id: tx.device.crypto.uuid(),
      createdAt: counted.find(({ dayId }) => days.some(({ id }) => id === dayId))?.createdAt,
      workerId: worker.id,
      date,
      currency,
      accountId,
      ...paymentFor(days, keepAdvanceOf.includes(worker.id) ? '0' : advance),
    }));
    const ids = await reviseRows(tx, settlements, drafts, ({ createdAt, ...draft }) => ({
      createdAt,
      deletedAt: null,
      content: contentOf(settlements, draft),
    }));
    const links = dues.flatMap(({ days }, index) => days.map((day) => linkOf(ids[index]!, day)));
    await saveAll(tx, settledDays, links);
    return ids;
  });

/** A settlement's days as they were paid, oldest first. */
async function paidDays({ db }: Reader, { id, currency }: Row<typeof settlements>) {
  const links = await db
    .select({
      id: settledDays.id,
      dayId: settledDays.workDayId,
      wage: settledDays.wage,
      units: settledDays.units,
      date: workDays.date,
    })
    .from(settledDays)
    .leftJoin(workDays, eq(workDays.id, settledDays.workDayId))
    .where(eq(settledDays.settlementId, id))
    .orderBy(workDays.date);
  return links.map((link) => ({ ...link, ...payFor({ ...link, currency }) }));
}

export async function readSettlement(reader: Reader, id: string) {
  const row = await findRecord(reader, settlements, id);
  return row && { ...row, worker: await readWorker(reader, row.workerId), days: await paidDays(reader, row) };
}

export type PaidSettlement = NonNullable<Awaited<ReturnType<typeof readSettlement>>>;

export async function settlementOfDay({ db }: Reader, workDayId: string) {
  const [row] = await db
    .select({ id: settlements.id })
    .from(settledDays)
    .innerJoin(settlements, settlementOfLink)
    .where(and(eq(settledDays.workDayId, workDayId), live(settledDays)))
    .orderBy(settlements.createdAt, settlements.id);
  return row?.id ?? null;
}

/** An undone payment can come back only while its days and its advance are as it left them. */
export async function reclaimDays(tx: Tx, settlement: Row<typeof settlements>) {
  const paid = await paidDays(tx, settlement);
  const ids = paid.map(({ dayId }) => dayId);
  const days = byId(await readDays(tx, among(workDays.id, ids)));
  const untouched = paid.every(({ dayId, wage, units, currency }) => {
    const day = days.get(dayId);
    return day && !day.paid && day.wage === wage && day.units === units && day.currency === currency;
  });
  if (!untouched || (await wouldOverdraw(tx, recoveryBy(settlement)))) throw new Refusal('wages.overtaken');
  // Undo, unlike a delete, took the links away too.
  await bringBack(
    tx,
    settledDays,
    paid.map(({ id }) => id),
  );
}
