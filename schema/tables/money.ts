import { sql } from 'drizzle-orm';
import { text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { liveIndex, recordTable, sparseIndex } from '../recordTable';
import { crops } from './farm';
import { people } from './people';

export const MONEY_KINDS = ['expense', 'income'] as const;
export type MoneyKind = (typeof MONEY_KINDS)[number];

export const categories = recordTable('categories', {
  name: col.text(),
  nameEn: col.text(),
  kind: col.choice(MONEY_KINDS).notNull(),
  icon: col.code().notNull(),
});

export const transactions = recordTable(
  'transactions',
  {
    date: col.day().notNull(),
    kind: col.choice(MONEY_KINDS).notNull(),
    amount: col.money().notNull(),
    currency: col.currency(),
    categoryId: col.ref(categories).notNull(),
    personId: col.ref(people),
    cropId: col.ref(crops),
    note: col.text(),
    /** The table and row that this one is worked out from, such as a wage settlement. It is edited there. */
    sourceTable: col.code(),
    sourceId: col.ref(),
    amountMilli: col.thousandths('amount'),
    month: text()
      .notNull()
      .generatedAlwaysAs(sql`substr("date", 1, 7)`, { mode: 'stored' }),
  },
  {
    date: 'date',
    source: 'sourceId',
    together: [
      ['amount', 'currency'],
      ['kind', 'categoryId'],
    ],
    alike: ['date', 'kind', 'amount', 'currency'],
    indexes: (t) => [
      liveIndex('transactions_date', t.date, t.createdAt),
      liveIndex('transactions_totals', t.month, t.currency, t.kind, t.categoryId, t.amountMilli),
      liveIndex('transactions_category', t.categoryId, t.date),
      sparseIndex('transactions_person', t.personId, t.date, t.createdAt, t.sourceTable),
      sparseIndex('transactions_crop', t.cropId, t.date),
    ],
  },
);

export const exchangeRates = recordTable(
  'exchangeRates',
  {
    fromCurrency: col.currency(),
    toCurrency: col.currency(),
    /** Units of `toCurrency` for one of `fromCurrency`. */
    rate: col.rate().notNull(),
    date: col.day().notNull(),
  },
  { date: 'date', together: [['fromCurrency', 'toCurrency', 'rate', 'date']] },
);
