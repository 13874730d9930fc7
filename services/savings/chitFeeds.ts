import { and, lte, sql } from 'drizzle-orm';

import { chitMonthNumber, instalmentDue, isChitMonth, type Instalment } from '@/rules/chit';
import { isWithin, monthOf } from '@/rules/dates';
import { totalsByCurrency } from '@/rules/money';
import { chitInstalments, chits, type chitPayouts, type Row } from '@/schema';
import { live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem, BalanceLine, ReviewItem, Flow } from '@/types/feeds';
import type { Line } from '@/types/line';

import { instalmentId } from './chitEdits';
import { chitFigures, chitLine, chitsWhere, runningChits, type Chit } from './chits';
import { monthIndex } from './monthIndex';

const lastPaid = sql`(select max(${chitInstalments.number}) from ${chitInstalments}
  where ${live(chitInstalments)} and ${chitInstalments.chitId} = ${chits.id} and ${chitInstalments.paid})`;

function monthsIn(chit: Chit, { from, to }: DayRange) {
  const [first, last] = [chitMonthNumber(chit, from), chitMonthNumber(chit, to)];
  return chit.schedule.filter(({ number }) => number >= first && number <= last);
}

const instalmentLine = (chit: Row<typeof chits>, { number, amount }: Omit<Instalment, 'paid'>): Line => ({
  ...chitLine(chit),
  tone: 'warn',
  detail: { key: 'savings.instalmentOf', values: { number, all: chit.months } },
  money: { amount, currency: chit.currency },
});

export async function chitPaymentLines(reader: Reader, rows: Row<typeof chitInstalments | typeof chitPayouts>[]) {
  const chitOf = await recordsById(
    reader,
    chits,
    rows.map((row) => row.chitId),
  );
  return rows.flatMap((row): Line[] => {
    const chit = chitOf.get(row.chitId);
    return chit ? [{ ...instalmentLine(chit, row), id: row.id }] : [];
  });
}

export const instalmentsDue = async (reader: Reader, range: DayRange) =>
  (await runningChits(reader)).flatMap((chit) =>
    monthsIn(chit, range)
      .filter(({ paid }) => !paid)
      .map((month): AgendaItem => ({
        ...instalmentLine(chit, month),
        kind: 'due',
        date: instalmentDue(chit, month.number),
      }))
      .filter(({ date }) => isWithin(date, range)),
  );

/** A chit's organiser is a name and not one of the people, so no chit is in a person's balance. */
export const chitBalances = async (reader: Reader, personIds?: string[]): Promise<BalanceLine[]> =>
  personIds ? [] : chitFigures(await runningChits(reader), 'owed').map((line) => ({ ...line, side: 'payable' }));

/** An instalment counts in its own month, whenever it was ticked, and a payout in the month taken. */
export async function chitFlows(reader: Reader, range: DayRange): Promise<Flow[]> {
  const [from, to] = [monthOf(range.from), monthOf(range.to)];
  const lastNumber = sql`max(${chits.months}, coalesce(${lastPaid}, 0))`;
  const all = await chitsWhere(
    reader,
    and(lte(chits.startMonth, to), sql`${monthIndex(chits.startMonth)} + ${lastNumber} > ${monthIndex(from)}`),
  );
  const payments = all.flatMap((chit) =>
    monthsIn(chit, range).flatMap(({ paid, amount }) => (paid ? { amount, currency: chit.currency } : [])),
  );
  const payouts = all.flatMap(({ takenMonth, payout, currency }) =>
    payout && takenMonth && isWithin(takenMonth, { from, to }) ? { amount: payout, currency } : [],
  );
  return [
    ...totalsByCurrency(payments).map((money): Flow => ({ ...money, label: 'savings.chitPayments', sign: '-' })),
    ...totalsByCurrency(payouts).map((money): Flow => ({ ...money, label: 'savings.chitPayouts', sign: '+' })),
  ];
}

export async function instalmentReviewItems(reader: Reader): Promise<ReviewItem[]> {
  const overrun = await chitsWhere(reader, sql`${lastPaid} > ${chits.months}`);
  return overrun.flatMap((chit) =>
    chit.schedule
      .filter(({ number }) => !isChitMonth(chit, number))
      .map((stray): ReviewItem => {
        const id = instalmentId(chit.id, stray.number);
        return {
          id: `beyond:${id}`,
          question: { key: 'savings.reviewBeyond', values: { number: stray.number, months: chit.months } },
          records: [{ ...instalmentLine(chit, stray), id }, chitLine(chit)],
        };
      }),
  );
}
