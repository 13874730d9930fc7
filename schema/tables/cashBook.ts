import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { derived, liveIndex, recordTable } from '../recordTable';
import { accounts } from './accounts';
import type { MoneyKind } from './categories';
import { people } from './people';

export const PAYMENT_DIRECTIONS = ['received', 'paid'] as const;

/** Money that reduces a person's running credit. */
export const creditPayments = recordTable(
  'creditPayments',
  {
    personId: col.ref(people).notNull(),
    date: col.day().notNull(),
    direction: col.choice(PAYMENT_DIRECTIONS).notNull(),
    amount: col.money().notNull(),
    currency: col.currency(),
    accountId: col.ref(accounts),
    note: col.text(),
  },
  {
    date: 'date',
    together: [['direction', 'amount', 'currency']],
    alike: ['personId', 'date', 'direction', 'amount', 'currency'],
    indexes: (t) => [liveIndex('creditPayments_person', t.personId, t.date, t.createdAt)],
  },
);

export const MOVEMENT_KINDS = ['loan', 'repayment', 'chit', 'maturity', 'moi', 'credit', 'transfer'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

/** Money that came in or went out, and is neither income nor expense. A transaction not on credit is its own movement. */
export const movements = derived(
  sqliteTable(
    'movements',
    {
      /** The source's id, a slash, and its place among the source's movements. */
      id: text().notNull(),
      sourceTable: text().notNull(),
      sourceId: text().notNull(),
      /** The source's. */
      createdAt: text().notNull(),
      kind: text().$type<MovementKind>().notNull(),
      date: text().notNull(),
      sign: text().$type<'+' | '-'>().notNull(),
      amount: text().notNull(),
      currency: text().notNull(),
      accountId: text(),
      personId: text(),
      amountMilli: col.thousandths('amount'),
    },
    (t) => [
      index('movements_source').on(t.sourceId),
      index('movements_date').on(t.date, t.createdAt),
      index('movements_person')
        .on(t.personId, t.date, t.createdAt)
        .where(sql`"personId" is not null`),
      index('movements_account')
        .on(t.accountId, t.date, t.createdAt)
        .where(sql`"accountId" is not null`),
      index('movements_credit')
        .on(t.personId, t.currency, t.sign, t.amountMilli)
        .where(sql`"kind" = 'credit'`),
    ],
  ),
);

/** Transactions and movements summed by month, so that a total costs the same in the thirtieth year as in the first. */
export const monthlySums = derived(
  sqliteTable(
    'monthlySums',
    {
      /** A month. The same sums stand again under their year, and under the empty period of all time. */
      period: text().notNull(),
      currency: text().notNull(),
      kind: text().$type<MoneyKind | MovementKind>().notNull(),
      sign: text().$type<'+' | '-'>().notNull(),
      /** Empty for a movement. */
      categoryId: text().notNull(),
      /** An account's id, `CASH` or `ON_CREDIT`. */
      account: text().notNull(),
      amountMilli: integer().notNull(),
      entries: integer().notNull(),
    },
    (t) => [primaryKey({ columns: [t.period, t.currency, t.kind, t.sign, t.categoryId, t.account] })],
  ),
);

export const CASH = 'cash';
export const ON_CREDIT = 'credit';
