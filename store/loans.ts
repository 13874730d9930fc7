import { debtDetail } from '@/services/loans/detail';
import { closeDebt, redeemPledge, renewPledge, reopenDebt, saveRepayment } from '@/services/loans/events';
import { goldOut, listDebts } from '@/services/loans/list';
import { saveLoan, savePledge } from '@/services/loans/terms';

import { endpoints } from './api';

export const {
  useDebtsInfiniteQuery,
  useDebtDetailQuery,
  useGoldOutQuery,
  useSaveLoanMutation,
  useSavePledgeMutation,
  useSaveRepaymentMutation,
  useCloseDebtMutation,
  useReopenDebtMutation,
  useRedeemPledgeMutation,
  useRenewPledgeMutation,
} = endpoints(({ query, paged, mutation }) => ({
  debts: paged(listDebts),
  debtDetail: query(debtDetail),
  goldOut: query(goldOut),
  saveLoan: mutation(saveLoan),
  savePledge: mutation(savePledge),
  saveRepayment: mutation(saveRepayment),
  closeDebt: mutation(closeDebt),
  reopenDebt: mutation(reopenDebt),
  redeemPledge: mutation(redeemPledge),
  renewPledge: mutation(renewPledge),
}));
