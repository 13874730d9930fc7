import { and, isNull } from 'drizzle-orm';

import { categories, exchangeRates, transactions } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { among } from '@/services/db/sql';

import { categoryLook, seedCategories } from './categories';
import { newestTransactions, transactionLines } from './lines';
import { refuseIfSourced } from './transactions';

export const moneyArea: Area = {
  seed: seedCategories,
  records: [
    recordKind(transactions, {
      label: 'common.transactions',
      searchable: true,
      lines: transactionLines,
      guard: async (_, row) => refuseIfSourced(row),
    }),
    recordKind(categories, {
      label: 'money.categories',
      lines: (_, rows) =>
        rows.map((row) => ({
          id: row.id,
          tone: 'plain',
          ...categoryLook(row),
          link: { screen: 'CategoryForm', params: { id: row.id } },
        })),
    }),
    recordKind(exchangeRates, {
      label: 'money.rate',
      lines: (_, rows) =>
        rows.map(({ id, date, rate, fromCurrency: from, toCurrency: to }) => ({
          id,
          date,
          icon: 'swap-horizontal',
          tone: 'plain',
          title: { key: 'money.rateLine', values: { from, to, rate } },
          link: { screen: 'RateForm', params: { from, to, id } },
        })),
    }),
  ],
  // A sourced transaction reaches the timeline through its source's area, so that nothing shows twice.
  dealings: (reader, { personIds, cursor, limit }) =>
    newestTransactions(
      reader,
      and(among(transactions.personId, personIds), isNull(transactions.sourceTable)),
      cursor,
      limit,
      { named: false },
    ),
};
