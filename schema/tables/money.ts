import { sql } from 'drizzle-orm';
import { index, text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { liveIndex, recordTable, sparseIndex } from '../recordTable';
import { accounts } from './accounts';
import { bills } from './bills';
import { categories, MONEY_KINDS } from './categories';
import { crops } from './farm';
import { moiEvents } from './moi';
import { people } from './people';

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
    accountId: col.ref(accounts),
    /** No money has moved: it is on the person's running credit. */
    payLater: col.flag(),
    /** The function that it was spent on. */
    eventId: col.ref(moiEvents),
    /** The regular bill, and the date of the due, that it pays. */
    billId: col.ref(bills),
    billDate: col.day(),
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
      ['billId', 'billDate'],
      ['personId', 'payLater'],
    ],
    alike: ['date', 'kind', 'amount', 'currency'],
    indexes: (t) => [
      liveIndex('transactions_date', t.date, t.createdAt),
      liveIndex('transactions_category', t.categoryId, t.date),
      sparseIndex('transactions_person', t.personId, t.date, t.createdAt, t.sourceTable),
      sparseIndex('transactions_crop', t.cropId, t.date),
      sparseIndex('transactions_source', t.sourceId),
      sparseIndex('transactions_account', t.accountId, t.date, t.createdAt),
      sparseIndex('transactions_event', t.eventId, t.date),
      sparseIndex('transactions_bill', t.billId, t.billDate),
      index('transactions_credit')
        .on(t.personId, t.currency, t.kind, t.amountMilli)
        .where(sql`"deletedAt" is null and "payLater" = 1`),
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
