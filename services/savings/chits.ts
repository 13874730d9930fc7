import { and, not, sql, type SQL } from 'drizzle-orm';

import {
  chitLength,
  chitMonth,
  chitPosition,
  chitSchedule,
  chitValue,
  paymentDay,
  type Instalment,
} from '@/rules/chit';
import { earlierAnswers, isAssumed } from '@/rules/chitEarlierMonths';
import { totalsByCurrency } from '@/rules/money';
import { chitInstalments, chitPayouts, chits, type Row } from '@/schema';
import { usualAccount } from '@/services/bills/usualAccount';
import { dateCursor, newestFirst, olderThan, PAGE_LIMIT, pageOf } from '@/services/db/paging';
import { shared } from '@/services/db/sharedReads';
import { among, findRecord, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Line } from '@/types/line';
import type { Money } from '@/types/money';
import type { DateCursor } from '@/types/paging';
import { groupBy } from '@/utils/collections';

const ORDER = { date: chits.startMonth, createdAt: chits.createdAt, id: chits.id };

const ICONS = { auction: 'people-circle', deposit: 'business', gold: 'mdi:gold' } as const;

/** Paid out and, if it was won at auction, with every month paid. */
const finished = sql`(exists (select 1 from ${chitPayouts} where ${live(chitPayouts)} and ${chitPayouts.chitId} = ${chits.id})
  and (${chits.kind} <> 'auction' or ${chits.months} <= (
  select count(*) from ${chitInstalments}
  where ${live(chitInstalments)} and ${chitInstalments.chitId} = ${chits.id}
    and ${chitInstalments.number} between 1 and ${chits.months} and ${chitInstalments.paid})))`;

const chitRows = ({ db }: Reader, where: SQL | undefined) =>
  db
    .select()
    .from(chits)
    .where(and(live(chits), where))
    .orderBy(...newestFirst(ORDER));

function instalmentOf(chit: Row<typeof chits>, row: Row<typeof chitInstalments>): Instalment {
  const { number, paid, amount, grams, accountId } = row;
  const paidOn = paid ? paymentDay(chit, row) : null;
  return { number, paid, amount, grams, accountId, paidOn, assumed: isAssumed(chit, row) };
}

async function withSchedules({ db }: Reader, rows: Row<typeof chits>[]) {
  if (rows.length === 0) return [];
  const { chitId, number } = chitInstalments;
  const ids = rows.map(({ id }) => id);
  const entered = await db
    .select()
    .from(chitInstalments)
    .where(and(live(chitInstalments), among(chitId, ids)))
    .orderBy(chitId, number);
  const enteredOf = groupBy(entered, (instalment) => instalment.chitId);
  const payouts = await db
    .select()
    .from(chitPayouts)
    .where(and(live(chitPayouts), among(chitPayouts.chitId, ids)));
  return rows.map((chit) => {
    const taken = payouts.find((payout) => payout.chitId === chit.id);
    const row = { ...chit, takenMonth: taken ? chitMonth(chit, taken.number) : null, payout: taken?.amount ?? null };
    const own = enteredOf.get(chit.id) ?? [];
    const schedule = chitSchedule(
      row,
      own.map((each) => instalmentOf(chit, each)),
    );
    return {
      ...row,
      taken,
      schedule,
      position: chitPosition(row, schedule),
      earlier: earlierAnswers(chit, own),
    };
  });
}

export type ScheduledChit = Awaited<ReturnType<typeof withSchedules>>[number];

export const chitsWhere = async (reader: Reader, where: SQL | undefined) =>
  withSchedules(reader, await chitRows(reader, where));

export const runningChits = shared((reader) => chitsWhere(reader, not(finished)));

export async function findChit(reader: Reader, id: string) {
  const row = await findRecord(reader, chits, id);
  if (!row) return null;
  const chit = (await withSchedules(reader, [row]))[0]!;
  return { ...chit, usualAccountId: await usualAccount(reader, chit.schedule.findLast(({ paid }) => paid)?.accountId) };
}

export type Chit = NonNullable<Awaited<ReturnType<typeof findChit>>>;

export const chitLine = (chit: Row<typeof chits>): Line & { money: Money } => ({
  id: chit.id,
  icon: ICONS[chit.kind],
  tone: 'info',
  title: chit.name,
  detail: [chit.organiser, { month: chit.startMonth }],
  money: { amount: chitValue(chit), currency: chit.currency },
  link: { screen: 'Chit', params: { id: chit.id } },
});

export type ListedChit = Line & { status: 'saving' | 'taken' | 'finished' };

const runningLine = (chit: ScheduledChit): ListedChit => ({
  ...chitLine(chit),
  detail: [
    chit.organiser,
    { key: 'savings.progress', values: { paid: chit.position.monthsPaid, all: chitLength(chit) } },
  ],
  status: chit.takenMonth ? 'taken' : 'saving',
});

/** The first page opens with every running chit. Finished ones follow, the newest first. */
export async function listChits(reader: Reader, _: void, cursor: DateCursor | null) {
  const running = cursor ? [] : await runningChits(reader);
  const rows = await chitRows(reader, and(finished, olderThan(ORDER, cursor))).limit(PAGE_LIMIT);
  const { items, next } = pageOf(rows, (row) => dateCursor({ ...row, date: row.startMonth }));
  const ended = items.map((row): ListedChit => ({ ...chitLine(row), tone: 'plain', status: 'finished' }));
  return { items: [...running.map(runningLine), ...ended], next };
}

/** A line for each chit that holds savings, or for each on which something is owed. */
export const chitFigures = (
  running: readonly ScheduledChit[],
  figure: 'savings' | 'owed',
): (Line & { money: Money })[] =>
  running
    .filter(({ position }) => position[figure] !== '0')
    .map((chit) => ({
      ...chitLine(chit),
      detail: { key: `savings.chit_${figure}` },
      money: { amount: chit.position[figure], currency: chit.currency },
    }));

export async function chitTotals(reader: Reader) {
  const running = await runningChits(reader);
  const totals = (figure: 'savings' | 'owed') =>
    totalsByCurrency(chitFigures(running, figure).map(({ money }) => money));
  return { savings: totals('savings'), owed: totals('owed') };
}
