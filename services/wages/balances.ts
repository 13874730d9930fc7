// How each worker stands: what they have earned, been advanced and been paid.
import { and, between } from 'drizzle-orm';

import { rangeOf } from '@/rules/dates';
import { sum } from '@/rules/decimal';
import { totalsByCurrency } from '@/rules/money';
import { advances, settlements, workDays } from '@/schema';
import { compareNewestFirst } from '@/services/db/paging';
import { among, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Month } from '@/types/calendar';
import type { Decimal } from '@/types/money';
import { distinct, groupBy } from '@/utils/collections';

import { advanceMovements } from './advances';
import { advanceLine, settlementLine, withCropNames } from './lines';
import { inState } from './openDays';
import { earnings, readDays } from './workDays';
import { isOnSheet, readCrew, type Crew, type Worker } from './workers';

/** One worker in one currency, as of today. */
export interface WageBalance {
  worker: Worker;
  currency: string;
  unpaid: Decimal;
  unpaidDays: number;
  /** Below zero if two phones each took the same advance back. */
  advance: Decimal;
}

const unpaidEarnings = (reader: Reader) => earnings(reader, inState(reader, workDays.id, 'unpaid'));

/** Sorts rows by worker and currency. `id` names that balance. */
export const byWorkerAndCurrency = <Item extends { workerId: string; currency: string }>(
  crew: Crew,
  rows: readonly Item[],
) =>
  [...groupBy(rows, (row) => crew.of(row.workerId).id + row.currency)].map(([id, items]) => ({
    id,
    worker: crew.of(items[0].workerId),
    currency: items[0].currency,
    items,
  }));

export async function readBalances(reader: Reader, crew: Crew, only?: Worker): Promise<WageBalance[]> {
  const unpaid = (await unpaidEarnings(reader)).filter(({ workerId }) => !only || only.ids.includes(workerId));
  const parts = [
    ...unpaid.map((row) => ({ ...row, advance: '0' })),
    ...(await advanceMovements(reader, only?.ids)).map((row) => ({
      ...row,
      days: 0,
      amount: '0',
      advance: row.amount,
    })),
  ];
  return byWorkerAndCurrency(crew, parts).map(({ worker, currency, items }) => ({
    worker,
    currency,
    unpaid: sum(items.map(({ amount }) => amount)),
    unpaidDays: items.reduce((days, item) => days + item.days, 0),
    advance: sum(items.map(({ advance }) => advance)),
  }));
}

/** All unpaid wages, before advances, and how many workers wait for them. */
export async function wagesDue(reader: Reader) {
  const crew = await readCrew(reader);
  const unpaid = await unpaidEarnings(reader);
  return {
    totals: totalsByCurrency(unpaid),
    waiting: distinct(unpaid.map(({ workerId }) => crew.of(workerId).id)).length,
    onSheet: crew.all.filter(isOnSheet).length,
  };
}

/** Those on the sheet come first. */
export async function listWorkers(reader: Reader) {
  const crew = await readCrew(reader);
  const balancesOf = groupBy(await readBalances(reader, crew), ({ worker }) => worker.id);
  return crew.all
    .flatMap(({ terms, ...worker }) =>
      terms ? [{ ...worker, terms, balances: (balancesOf.get(worker.id) ?? []) as WageBalance[] }] : [],
    )
    .sort((a, b) => Number(a.terms.retired) - Number(b.terms.retired));
}

/** A worker's month, for their page and their wage slip. Its records run oldest first. */
export async function workerMonth(reader: Reader, { workerId, month }: { workerId: string; month: Month }) {
  const crew = await readCrew(reader);
  const worker = crew.of(workerId);
  const { from, to } = rangeOf(month);
  const theirs = (table: typeof workDays | typeof advances | typeof settlements) =>
    and(live(table), among(table.workerId, worker.ids), between(table.date, from, to));

  const days = await withCropNames(reader, await readDays(reader, theirs(workDays)));
  const advanced = await reader.db.select().from(advances).where(theirs(advances)).orderBy(advances.date);
  const settled = await reader.db.select().from(settlements).where(theirs(settlements)).orderBy(settlements.date);
  return {
    worker,
    month,
    days,
    /** Days worked: a half day counts a half, and a gang's day its heads. */
    units: sum(days.map(({ units }) => units)),
    earned: totalsByCurrency(days),
    advances: advanced,
    settlements: settled,
    /** The advances and settlements together, as lines, newest first. */
    moneyGiven: [...advanced.map((row) => advanceLine(row)), ...settled.map((row) => settlementLine(row))].sort(
      compareNewestFirst,
    ),
    /** As of today, over all months. */
    balances: await readBalances(reader, crew, worker),
  };
}

export type WorkerMonth = Awaited<ReturnType<typeof workerMonth>>;
