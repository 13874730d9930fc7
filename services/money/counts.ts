// A count says what an account held on a day. Its balance is the latest count and what has moved since.
import { and, between, eq, lte, ne, sql, type Column, type SQL } from 'drizzle-orm';

import { monthOf } from '@/rules/dates';
import { countDifference, countedAmount } from '@/rules/counts';
import { add, subtract, sum } from '@/rules/decimal';
import { periodsAfter } from '@/rules/periods';
import { accountCounts, monthlySums, movements, transactions, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor } from '@/services/db/paging';
import { among, live, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Day, DayRange } from '@/types/calendar';
import type { Dealing } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import type { Phrase } from '@/types/phrase';

import { accountNamer } from './accounts';
import { ifGiven, inAccount } from './filter';
import { accountOf } from './monthlySums';

const AFTER_ANY_STAMP = '~';

type Count = Row<typeof accountCounts>;

/** One currency in one account. */
export interface Purse {
  /** An account's id, or `CASH`. */
  account: string;
  currency: string;
}

/** What came in less what went out, after a moment: the rest of its month from the rows, and later months from their sums. */
async function movedAfter({ db }: Reader, { account, currency }: Purse, { date, createdAt }: DateCursor) {
  const month = monthOf(date);
  async function net(table: typeof transactions | typeof movements | typeof monthlySums, comesIn: SQL, where?: SQL) {
    const [row] = await db
      .select({ amount: total(sql`iif(${comesIn}, ${table.amountMilli}, -${table.amountMilli})`) })
      .from(table)
      .where(and(eq(table.currency, currency), where));
    return row!.amount;
  }
  const inRestOfMonth = (table: Record<'date' | 'createdAt' | 'accountId', Column>) =>
    and(
      inAccount(table.accountId, account),
      sql`(${table.date}, ${table.createdAt}) > (${date}, ${createdAt})`,
      lte(table.date, `${month}-31`),
    );
  const paidNow = and(live(transactions), eq(transactions.payLater, false), inRestOfMonth(transactions));
  const later = and(among(monthlySums.period, periodsAfter(month)), eq(monthlySums.account, account));
  return sum([
    await net(transactions, eq(transactions.kind, 'income'), paidNow),
    await net(movements, eq(movements.sign, '+'), inRestOfMonth(movements)),
    await net(monthlySums, eq(monthlySums.sign, '+'), later),
  ]);
}

async function countBefore(reader: Reader, { account, currency }: Purse, cursor: DateCursor) {
  const where = and(
    inAccount(accountCounts.accountId, account),
    eq(accountCounts.currency, currency),
    ne(accountCounts.id, cursor.id),
  );
  return (await newestRows(reader, accountCounts, { date: accountCounts.date, cursor, where, limit: 1 }))[0];
}

async function balanceAt(reader: Reader, purse: Purse, moment: DateCursor) {
  const count = await countBefore(reader, purse, moment);
  if (!count) return null;
  const moved = subtract(await movedAfter(reader, purse, count), await movedAfter(reader, purse, moment));
  return { amount: add(countedAmount(count), moved), currency: purse.currency, countedOn: count.date };
}

/** At the end of today, and `null` until the account has been counted. */
export const balanceOf = (reader: Reader, purse: Purse) =>
  balanceAt(reader, purse, { date: reader.today(), createdAt: AFTER_ANY_STAMP, id: '' });

/** What the book says that a count on this day should find. A count that is being corrected gives its id and stamp. */
export async function expectedCount(
  reader: Reader,
  { date, id = '', createdAt, ...purse }: Purse & { date: Day } & Partial<DateCursor>,
) {
  const moment = { date, id, createdAt: createdAt ?? reader.device.clock.now().toISOString() };
  return (await balanceAt(reader, purse, moment))?.amount ?? null;
}

const countLine = (count: Count, detail?: Phrase): Dealing => ({
  ...dateCursor(count),
  icon: 'checkmark-done',
  tone: 'info',
  title: { key: 'money.counted' },
  detail,
  money: { amount: countedAmount(count), currency: count.currency },
  link: { screen: 'AccountCountForm', params: { id: count.id } },
});

export async function countLines(reader: Reader, rows: Count[]) {
  const nameOf = await accountNamer(
    reader,
    rows.map((row) => row.accountId),
  );
  return rows.map((row) => countLine(row, nameOf(row.accountId)));
}

/** An account's counts, each with how far it was from the book. */
export async function newestCounts(
  reader: Reader,
  { account, currency }: { account: string; currency?: string },
  { from, to }: DayRange,
  cursor: DateCursor | null,
) {
  const where = and(
    inAccount(accountCounts.accountId, account),
    ifGiven(accountCounts.currency, currency),
    between(accountCounts.date, from, to),
  );
  const rows = await newestRows(reader, accountCounts, { date: accountCounts.date, cursor, where });
  return Promise.all(
    rows.map(async (count) => {
      const expected = await balanceAt(reader, { account: accountOf(count), currency: count.currency }, count);
      return countLine(
        count,
        expected ? countDifference(countedAmount(count), expected.amount, count.currency) : undefined,
      );
    }),
  );
}
