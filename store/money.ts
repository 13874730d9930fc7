import { listAccounts } from '@/services/money/accounts';
import { listCategories, saveCategory } from '@/services/money/categories';
import { ratesInto, saveRate } from '@/services/money/rates';
import { categoryTotals, totalsOverTime } from '@/services/money/summary';
import { listTransactions, saveTransaction } from '@/services/money/transactions';

import { endpoints } from './api';

export const {
  useTransactionsInfiniteQuery,
  useAccountsQuery,
  useCategoriesQuery,
  useCategoryTotalsQuery,
  useTotalsOverTimeQuery,
  useRatesIntoQuery,
  useSaveTransactionMutation,
  useSaveCategoryMutation,
  useSaveRateMutation,
} = endpoints(({ query, paged, mutation }) => ({
  transactions: paged(listTransactions),
  accounts: query(listAccounts),
  categories: query(listCategories),
  categoryTotals: query(categoryTotals),
  totalsOverTime: query(totalsOverTime),
  ratesInto: query(ratesInto),
  saveTransaction: mutation(saveTransaction),
  saveCategory: mutation(saveCategory),
  saveRate: mutation(saveRate),
}));
