import { debtDetail, debtSchedule } from '@/services/loans/detail';
import {
  closeDebt,
  renewPledge,
  reopenDebt,
  saveNewRate,
  saveRepayment,
  saveTopUp,
  settleDebt,
} from '@/services/loans/events';
import { goldOut, listDebts, openDebts } from '@/services/loans/list';
import { debtQuestions, setGoldInAssets, setOverpayment } from '@/services/loans/questions';
import { saveLoan, savePledge } from '@/services/loans/terms';
import { duesByPerson } from '@/services/worth/dues';

import { endpoints } from './api';

export const {
  useDebtsInfiniteQuery,
  useOpenDebtsQuery,
  useLazyOpenDebtsQuery,
  useDebtDetailQuery,
  useDebtScheduleQuery,
  useDebtQuestionsQuery,
  useDuesByPersonQuery,
  useGoldOutQuery,
  useSaveLoanMutation,
  useSavePledgeMutation,
  useSaveRepaymentMutation,
  useSaveTopUpMutation,
  useSaveNewRateMutation,
  useSettleDebtMutation,
  useCloseDebtMutation,
  useReopenDebtMutation,
  useRenewPledgeMutation,
  useSetGoldInAssetsMutation,
  useSetOverpaymentMutation,
} = endpoints(({ query, paged, mutation }) => ({
  debts: paged(listDebts),
  openDebts: query(openDebts),
  debtDetail: query(debtDetail),
  debtSchedule: query(debtSchedule),
  debtQuestions: query(debtQuestions),
  duesByPerson: query(duesByPerson),
  goldOut: query(goldOut),
  saveLoan: mutation(saveLoan),
  savePledge: mutation(savePledge),
  saveRepayment: mutation(saveRepayment),
  saveTopUp: mutation(saveTopUp),
  saveNewRate: mutation(saveNewRate),
  settleDebt: mutation(settleDebt),
  closeDebt: mutation(closeDebt),
  reopenDebt: mutation(reopenDebt),
  renewPledge: mutation(renewPledge),
  setGoldInAssets: mutation(setGoldInAssets),
  setOverpayment: mutation(setOverpayment),
}));
