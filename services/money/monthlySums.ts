import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { CASH, monthlySums, movements, ON_CREDIT, transactions, type Row, type Saved } from '@/schema';
import { follow } from '@/services/db/follow';
import { insertRows } from '@/services/db/rows';
import type { Decimal } from '@/types/money';
import { distinct } from '@/utils/collections';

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
  const [whole, fraction = ''] = amount.split('.');
  return BigInt(whole + fraction.padEnd(3, '0').slice(0, 3));
}

const TABLE = getTableName(monthlySums);
const COLUMNS = ['period', 'currency', 'kind', 'sign', 'categoryId', 'account', 'amountMilli', 'entries'];
const ADD_TO_HELD =
  'on conflict do update set amountMilli = amountMilli + excluded.amountMilli, entries = entries + excluded.entries';

interface Difference {
  period: string;
  /** The other columns of the key, joined by commas. */
  key: string;
  milli: bigint;
  entries: number;
}

function addTo(all: Map<string, Difference>, period: string, key: string, milli: bigint, entries: number) {
  const held = all.get(period + key);
  if (!held) return void all.set(period + key, { period, key, milli, entries });
  held.milli += milli;
  held.entries += entries;
}

/** Takes each row as it was off its sums, and puts it on as it is. */
const summing = <Table extends typeof transactions | typeof movements>(
  table: Table,
  sumOf: (row: Saved<Table>) => Sum | null,
) =>
  follow(table, async (tx, changes) => {
    const all = new Map<string, Difference>();
    function count(row: Saved<Table> | undefined, entries: 1 | -1) {
      const sum = row && sumOf(row);
      if (!sum) return;
      const key = `${sum.currency},${sum.kind},${sum.sign},${sum.categoryId},${sum.account}`;
      addTo(all, (row as { date: string }).date.slice(0, 7), key, thousandths(sum.amount) * BigInt(entries), entries);
    }
    for (const { before, after } of changes) {
      count(before, -1);
      count(after, 1);
    }
    for (const { period, key, milli, entries } of [...all.values()])
      for (const longer of [period.slice(0, 4), '']) addTo(all, longer, key, milli, entries);

    const changed = [...all.values()].filter(({ milli, entries }) => milli || entries);
    const rows = changed.map(({ period, key, milli, entries }) => [period, ...key.split(','), String(milli), entries]);
    await insertRows(tx, TABLE, COLUMNS, rows, ADD_TO_HELD);

    const lessened = distinct(changed.map(({ period, entries }) => (entries < 0 ? period : null)));
    if (lessened.length > 0)
      await tx.query(`delete from ${TABLE} where period in (select value from json_each(?)) and entries = 0`, [
        JSON.stringify(lessened),
      ]);
  });

export const sumFollowers = [
  summing(transactions, (row) => (row.deletedAt ? null : transactionSum(row))),
  summing(movements, movementSum),
];
