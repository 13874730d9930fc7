import { findBill, saveBill } from '@/services/bills/bills';
import { limitsPassedBy, saveLimit } from '@/services/bills/limits';
import { listBills } from '@/services/bills/lines';
import { billHistory, payBill, skipBill, unskipBill } from '@/services/bills/payments';

import { endpoints } from './api';

export const {
  useBillsQuery,
  useBillQuery,
  useBillHistoryInfiniteQuery,
  useLimitsPassedQuery,
  useSaveBillMutation,
  usePayBillMutation,
  useSkipBillMutation,
  useUnskipBillMutation,
  useSaveLimitMutation,
} = endpoints(({ query, paged, mutation }) => ({
  bills: query(listBills),
  bill: query(findBill),
  billHistory: paged(billHistory),
  limitsPassed: query(limitsPassedBy),
  saveBill: mutation(saveBill),
  payBill: mutation(payBill),
  skipBill: mutation(skipBill),
  unskipBill: mutation(unskipBill),
  saveLimit: mutation(saveLimit),
}));
