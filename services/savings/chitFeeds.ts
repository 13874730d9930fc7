import { sql } from 'drizzle-orm';

import { chitMonthNumber, instalmentDue, isChitMonth, KIND_SUFFIX, PAYOUT, type Instalment } from '@/rules/chit';
import { isWithin } from '@/rules/dates';
import { chitInstalments, chits, type chitPayouts, type Row } from '@/schema';
import { live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { DayRange } from '@/types/calendar';
import type { BalanceLine, Due, ReviewItem } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { Link } from '@/types/routes';

import { instalmentId } from './chitIds';
import { chitFigures, chitLine, chitsWhere, runningChits, type ScheduledChit } from './chits';
import { maturityDue } from './maturities';

type ChitRow = Row<typeof chits>;
type Payment = Pick<Instalment, 'number' | 'amount'>;

const lastPaid = sql`(select max(${chitInstalments.number}) from ${chitInstalments}
  where ${live(chitInstalments)} and ${chitInstalments.chitId} = ${chits.id} and ${chitInstalments.paid})`;

function monthsIn(chit: ScheduledChit, { from, to }: DayRange) {
  const [first, last] = [chitMonthNumber(chit, from), chitMonthNumber(chit, to)];
  return chit.schedule.filter(({ number }) => number >= first && number <= last);
}

const opening = ({ id }: ChitRow, turn: number | typeof PAYOUT): Link => ({
  screen: 'Chit',
  params: { id, open: String(turn) },
});

export const instalmentLine = (chit: ChitRow, { number, amount }: Payment): Line => ({
  ...chitLine(chit),
  tone: 'warn',
  detail: {
    key: chit.kind === 'auction' ? 'savings.instalmentOf' : 'savings.schemeInstalmentOf',
    values: { number, all: chit.months },
  },
  money: { amount, currency: chit.currency },
  link: opening(chit, number),
});

export const payoutLine = (chit: ChitRow, { number, amount }: Payment): Line => ({
  ...chitLine(chit),
  tone: 'good',
  detail: { key: `savings.takenIn${KIND_SUFFIX[chit.kind]}`, values: { number } },
  money: { amount, currency: chit.currency },
  link: opening(chit, PAYOUT),
});

export const chitPaymentLines =
  (lineOf: typeof payoutLine) => async (reader: Reader, rows: Row<typeof chitInstalments | typeof chitPayouts>[]) => {
    const chitOf = await recordsById(
      reader,
      chits,
      rows.map((row) => row.chitId),
    );
    return rows.flatMap((row): Line[] => {
      const chit = chitOf.get(row.chitId);
      return chit ? [{ ...lineOf(chit, row), id: row.id }] : [];
    });
  };

function dueOf(chit: ScheduledChit, month: Instalment): Due {
  const { number, amount } = month;
  return {
    ...instalmentLine(chit, month),
    link: chitLine(chit).link,
    kind: 'due',
    date: instalmentDue(chit, number),
    side: 'payable',
    answer: {
      label: { key: 'bills.answer_expense', values: { amount: { amount, currency: chit.currency } } },
      due: { table: 'chits', id: chit.id, turn: String(number), amount },
      form: opening(chit, number),
    },
  };
}

export const chitsDue = async (reader: Reader, range: DayRange) =>
  (await runningChits(reader)).flatMap((chit) => [
    ...monthsIn(chit, range)
      .filter(({ paid }) => !paid)
      .map((month) => dueOf(chit, month))
      .filter(({ date }) => isWithin(date, range)),
    ...(chit.kind === 'auction' ? [] : maturityDue('chits', chit, chitLine(chit), range, opening(chit, PAYOUT))),
  ]);

/** A chit's organiser is a name and not one of the people, so no chit is in a person's balance. */
export const chitBalances = async (reader: Reader, personIds?: string[]): Promise<BalanceLine[]> =>
  personIds ? [] : chitFigures(await runningChits(reader), 'owed').map((line) => ({ ...line, side: 'payable' }));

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
