import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { monthOf } from '@/rules/dates';
import { CASH, monthlySums, movements, ON_CREDIT, transactions, type Row, type Saved } from '@/schema';
import { follow } from '@/services/db/follow';
import { insertRows } from '@/services/db/rows';
import type { SqlValue } from '@/types/device/storage';
import type { Decimal } from '@/types/money';

/** What tells one sum from another in the same period, and its amount. */
export type Sum = Omit<Row<typeof monthlySums>, 'period' | 'amountMilli' | 'entries'> & { amount: Decimal };

type Summed<Table extends SQLiteTable, Name extends keyof Saved<Table>> = Pick<Saved<Table>, Name> &
  Pick<Sum, 'amount' | 'currency'>;

export const accountOf = ({ accountId, payLater }: { accountId: string | null; payLater?: boolean }) =>
  payLater ? ON_CREDIT : (accountId ?? CASH);

export const transactionSum = (
  row: Summed<typeof transactions, 'kind' | 'categoryId' | 'accountId' | 'payLater'>,
): Sum => ({
  currency: row.currency,
  kind: row.kind,
  sign: row.kind === 'income' ? '+' : '-',
  categoryId: row.categoryId,
  account: accountOf(row),
  amount: row.amount,
});

export const movementSum = (row: Summed<typeof movements, 'kind' | 'sign' | 'accountId'>): Sum => ({
  currency: row.currency,
  kind: row.kind,
  sign: row.sign,
  categoryId: '',
  account: accountOf(row),
  amount: row.amount,
});

function thousandths(amount: Decimal) {
  const point = `${amount}.`.indexOf('.');
  return BigInt(amount.slice(0, point) + amount.slice(point + 1, point + 4).padEnd(3, '0'));
}

const TABLE = getTableName(monthlySums);
const COLUMNS = ['period', 'currency', 'kind', 'sign', 'categoryId', 'account', 'amountMilli', 'entries'];
const ADD_TO_HELD =
  'on conflict do update set amountMilli = amountMilli + excluded.amountMilli, entries = entries + excluded.entries';

interface Difference {
  milli: bigint;
  entries: number;
}

function addTo(periods: Map<string, Difference>, period: string, milli: bigint, entries: number) {
  const held = periods.get(period);
  if (!held) return void periods.set(period, { milli, entries });
  held.milli += milli;
  held.entries += entries;
}

/** Takes each row as it was off its sums, and puts it on as it is. */
const summing = <Table extends typeof transactions | typeof movements>(
  table: Table,
  sumOf: (row: Saved<Table>) => Sum | null,
) =>
  follow(table, async (tx, changes) => {
    /** By the other columns of the key, joined by commas, and then by period. */
    const all = new Map<string, Map<string, Difference>>();
    function count(row: Saved<Table> | undefined, entries: 1 | -1) {
      const sum = row && sumOf(row);
      if (!sum) return;
      const key = `${sum.currency},${sum.kind},${sum.sign},${sum.categoryId},${sum.account}`;
      const periods = all.get(key) ?? all.set(key, new Map()).get(key)!;
      addTo(periods, monthOf((row as { date: string }).date), thousandths(sum.amount) * BigInt(entries), entries);
    }
    for (const { before, after } of changes) {
      count(before, -1);
      count(after, 1);
    }

    const rows: SqlValue[][] = [];
    const lessened = new Set<string>();
    for (const [key, periods] of all) {
      for (const [month, { milli, entries }] of [...periods])
        for (const longer of [month.slice(0, 4), '']) addTo(periods, longer, milli, entries);
      const columns = key.split(',');
      for (const [period, { milli, entries }] of periods) {
        if (milli || entries) rows.push([period, ...columns, String(milli), entries]);
        if (entries < 0) lessened.add(period);
      }
    }
    await insertRows(tx, TABLE, COLUMNS, rows, ADD_TO_HELD);
    if (lessened.size > 0)
      await tx.query(`delete from ${TABLE} where period in (select value from json_each(?)) and entries = 0`, [
        JSON.stringify([...lessened]),
      ]);
  });

export const sumFollowers = [
  summing(transactions, (row) => (row.deletedAt ? null : transactionSum(row))),
  summing(movements, movementSum),
];
