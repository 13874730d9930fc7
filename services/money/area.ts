import { and, isNull } from 'drizzle-orm';

import { accountCounts, accounts, creditPayments, exchangeRates, transactions, transfers } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { nthPaymentId } from '@/services/db/paymentId';
import { among } from '@/services/db/sql';
import type { Listed } from '@/services/export/hooks';

import { accountHoldings } from './accountBalances';
import { accountLine, bringBackUsedAccounts, CASH_LINE, refuseIfUsed } from './accounts';
import { categoryKind, seedCategories } from './categories';
import { countLines } from './counts';
import { creditBalances, creditMovements, creditPaymentLines, newestCreditPayments } from './credit';
import { matchingTransactions, type TransactionFilter } from './filter';
import { newestTransactions, transactionLines } from './lines';
import { sumFollowers } from './monthlySums';
import { refuseIfSourced } from './transactions';
import { transferLines, transferMovements } from './transfers';
import { joinSameCategories } from './sameCategories';

export const moneyArea: Area = {
  seed: seedCategories,
  async afterMerge(tx) {
    await joinSameCategories(tx);
    await bringBackUsedAccounts(tx);
  },
  followers: [...sumFollowers, ...transferMovements, ...creditMovements],
  records: [
    recordKind(transactions, {
      label: 'common.transactions',
      searchable: true,
      lines: transactionLines,
      guard: async (_, row) => refuseIfSourced(row),
      idOf: ({ billId, billDate }) => billId && billDate && nthPaymentId({ id: billId, turn: billDate }),
      exporting: {
        narrowed: async (reader, { filter }: Listed & { filter?: TransactionFilter }) => ({
          where: filter && (await matchingTransactions(reader, filter)),
        }),
      },
    }),
    categoryKind,
    recordKind(accounts, {
      label: 'money.accounts',
      lines: (_, rows) => rows.map(accountLine),
      async guard(tx, row, action) {
        if (action === 'delete') await refuseIfUsed(tx, row);
      },
    }),
    recordKind(accountCounts, { label: 'money.counted', lines: countLines }),
    recordKind(transfers, {
      label: 'money.transfer',
      searchable: true,
      lines: transferLines,
      exporting: { noTarget: CASH_LINE.title },
    }),
    recordKind(creditPayments, { label: 'money.creditPayment', searchable: true, lines: creditPaymentLines }),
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
  async dealings(reader, { personIds, cursor, limit }) {
    const typed = and(among(transactions.personId, personIds), isNull(transactions.sourceTable));
    return [
      ...(await newestTransactions(reader, typed, cursor, limit, { named: false })),
      ...(await newestCreditPayments(reader, { personIds, cursor, limit })),
    ];
  },
  balances: creditBalances,
  holdings: accountHoldings,
};
