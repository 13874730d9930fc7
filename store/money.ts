import { accountBalances, assetsLikeAccounts, findAccount } from '@/services/money/accountBalances';
import { saveAccount, saveCount } from '@/services/money/accountEdits';
import { listAccounts } from '@/services/money/accounts';
import { listCashBook } from '@/services/money/cashBook';
import { listCategories, saveCategory } from '@/services/money/categories';
import { expectedCount } from '@/services/money/counts';
import { openCredit, saveCreditPayment } from '@/services/money/credit';
import { creditLedger } from '@/services/money/creditLedger';
import { functionChoices } from '@/services/money/functions';
import { periodSummary } from '@/services/money/periodSummary';
import { ratesInto, saveRate } from '@/services/money/rates';
import { totalsOverTime } from '@/services/money/summary';
import { currenciesUsed } from '@/services/money/sums';
import { listTransactions, saveTransaction } from '@/services/money/transactions';
import { saveTransfer } from '@/services/money/transfers';

import { endpoints } from './api';

export const {
  useTransactionsInfiniteQuery,
  useAccountsQuery,
  useCategoriesQuery,
  useTotalsOverTimeQuery,
  useRatesIntoQuery,
  useCashBookInfiniteQuery,
  usePeriodSummaryQuery,
  useCurrenciesUsedQuery,
  useFunctionChoicesQuery,
  useAccountQuery,
  useAccountBalancesQuery,
  useAssetsLikeAccountsQuery,
  useExpectedCountQuery,
  useOpenCreditQuery,
  useLazyOpenCreditQuery,
  useCreditLedgerInfiniteQuery,
  useSaveAccountMutation,
  useSaveCountMutation,
  useSaveTransferMutation,
  useSaveCreditPaymentMutation,
  useSaveTransactionMutation,
  useSaveCategoryMutation,
  useSaveRateMutation,
} = endpoints(({ query, paged, mutation }) => ({
  transactions: paged(listTransactions),
  accounts: query(listAccounts),
  categories: query(listCategories),
  totalsOverTime: query(totalsOverTime),
  ratesInto: query(ratesInto),
  cashBook: paged(listCashBook),
  periodSummary: query(periodSummary),
  currenciesUsed: query(currenciesUsed),
  functionChoices: query(functionChoices),
  account: query(findAccount),
  accountBalances: query(accountBalances),
  assetsLikeAccounts: query(assetsLikeAccounts),
  expectedCount: query(expectedCount),
  openCredit: query(openCredit),
  creditLedger: paged(creditLedger),
  saveAccount: mutation(saveAccount),
  saveCount: mutation(saveCount),
  saveTransfer: mutation(saveTransfer),
  saveCreditPayment: mutation(saveCreditPayment),
  saveTransaction: mutation(saveTransaction),
  saveCategory: mutation(saveCategory),
  saveRate: mutation(saveRate),
}));
