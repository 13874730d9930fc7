// The cash book's lines: transactions and movements in one list.
import { and, count, sql, type SQL } from 'drizzle-orm';

import { rangeOf } from '@/rules/dates';
import { movements, tableNamed, transactions, type MovementKind, type RecordTableName } from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import { compareNewestFirst, dateCursor, olderThan, PAGE_LIMIT, pageOf } from '@/services/db/paging';
import { live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Dealing } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { DateCursor } from '@/types/paging';
import { groupBy } from '@/utils/collections';

import { accountNames } from './accounts';
import { newestCounts } from './counts';
import { matchingMovements, matchingTransactions, type TransactionFilter } from './filter';
import { newestTransactions, type CashLine } from './lines';
import { accountOf } from './monthlySums';
import { movementTitle } from './movements';

const BATCH = 1000;

type MovementRow = [
  ...[table: RecordTableName, sourceId: string, id: string, date: string, createdAt: string],
  ...[kind: MovementKind, sign: '+' | '-', amount: string, currency: string, accountId: string | null],
];

/** Each in the words of the record that it comes from, which a tap opens. */
export async function newestMovements(reader: Reader, where: SQL, cursor: DateCursor | null, limit: number) {
  const rows = await reader.db.values<MovementRow>(sql`
    select sourceTable, sourceId, id, date, createdAt, kind, sign, amount, currency, accountId from movements
    where ${and(olderThan(movements, cursor), where)} order by date desc, createdAt desc, id desc limit ${limit}`);

  const sources = new Map<string, Line>();
  for (const [table, own] of groupBy(rows, ([name]) => name)) {
    const ids = own.map(([, sourceId]) => sourceId);
    const records = await recordsById(reader, tableNamed(table), ids);
    for (const line of (await kindNamed(table)?.lines(reader, [...records.values()])) ?? []) sources.set(line.id, line);
  }

  return rows.map(([table, sourceId, id, date, createdAt, kind, sign, amount, currency, accountId]): CashLine => {
    const general = movementTitle({ kind, sign });
    const { icon = 'cash', tone = 'plain', title = general, detail, link } = sources.get(sourceId) ?? {};
    // What a milk bill does to a credit would otherwise read as the bill itself.
    const deducted: Pick<Line, 'title' | 'detail'> = {
      title: sign === '+' ? { key: 'money.creditCarried' } : general,
      detail: title,
    };
    const words = kind === 'credit' && table !== 'creditPayments' ? deducted : { title, detail };
    const money = { amount, currency };
    return { id, date, createdAt, kind, account: accountOf({ accountId }), icon, tone, ...words, money, sign, link };
  });
}

const unsignedIfTransfer = (line: CashLine) => (line.kind === 'transfer' ? { ...line, sign: undefined } : line);

/** Outside one account, a transfer is listed once. */
async function listedMovements(reader: Reader, filter: TransactionFilter, cursor: DateCursor | null) {
  const where = await matchingMovements(reader, filter, cursor?.date);
  return where && (filter.account ? where : sql`${where} and (kind, sign) <> ('transfer', '+')`);
}

async function newestLines(reader: Reader, filter: TransactionFilter, cursor: DateCursor | null, limit: number) {
  const lines = await newestTransactions(
    reader,
    await matchingTransactions(reader, filter, cursor?.date),
    cursor,
    limit,
  );
  const where = await listedMovements(reader, filter, cursor);
  if (!where) return lines;
  // Movements from before a full page of transactions cannot be on it.
  const near = lines.length < limit ? where : sql`date >= ${lines.at(-1)!.date} and ${where}`;
  const moved = await newestMovements(reader, near, cursor, limit);
  return moved.length > 0 ? [...lines, ...moved].sort(compareNewestFirst).slice(0, limit) : lines;
}

/** One account's list has its counts too. Any other list names the account of what was not cash. */
export async function listCashBook(reader: Reader, filter: TransactionFilter, cursor: DateCursor | null) {
  const lines = await newestLines(reader, filter, cursor, PAGE_LIMIT);
  const { period, account, currency, ...narrower } = filter;
  if (account) {
    const whole = !Object.values(narrower).some(Boolean);
    const { from, to } = rangeOf(period);
    const days = { from: lines[PAGE_LIMIT - 1]?.date ?? from, to };
    const counts = whole ? await newestCounts(reader, { account, currency }, days, cursor) : [];
    return pageOf<Dealing, DateCursor>([...lines, ...counts].sort(compareNewestFirst), dateCursor);
  }
  const names = await accountNames(
    reader,
    lines.map((line) => line.account),
  );
  const named = lines
    .map(unsignedIfTransfer)
    .map((line): Dealing =>
      line.sign && names.has(line.account) ? { ...line, detail: [line.detail, names.get(line.account)] } : line,
    );
  return pageOf(named, dateCursor);
}

/** Every line, oldest first. Only those that are in the totals have a sign. */
export async function wholeCashBook(reader: Reader, filter: TransactionFilter) {
  const lines: CashLine[] = [];
  for (let more = true; more;) {
    const batch = await newestLines(reader, filter, lines.at(-1) ?? null, BATCH);
    lines.push(...batch);
    more = batch.length === BATCH;
  }
  return lines.map(unsignedIfTransfer).reverse();
}

export async function countCashBook(reader: Reader, filter: TransactionFilter) {
  const rowsIn = async (table: typeof transactions | typeof movements, where?: SQL | null) =>
    where ? (await reader.db.select({ rows: count() }).from(table).where(where))[0]!.rows : 0;
  const typed = await rowsIn(transactions, and(live(transactions), await matchingTransactions(reader, filter)));
  return typed + (await rowsIn(movements, await listedMovements(reader, filter, null)));
}
