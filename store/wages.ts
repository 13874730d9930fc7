import { listWorkers, wagesDue, workerMonth } from '@/services/wages/balances';
import { saveAdvance } from '@/services/wages/advances';
import { readSettlement, settle, settlementOfDay, unpaidWages } from '@/services/wages/settlements';
import { repeatLastDay, retagDays, wageSheet } from '@/services/wages/sheet';
import { undonePayment } from '@/services/wages/undonePayment';
import { setWorkDay } from '@/services/wages/workDays';
import { readWorker, saveWorker } from '@/services/wages/workers';

import { endpoints } from './api';

export const {
  useWorkersQuery,
  useWorkerQuery,
  useWorkerMonthQuery,
  useWageSheetQuery,
  useWagesDueQuery,
  useUnpaidWagesQuery,
  useUndonePaymentQuery,
  useSettlementQuery,
  useLazySettlementOfDayQuery,
  useSaveWorkerMutation,
  useSetWorkDayMutation,
  useRepeatLastDayMutation,
  useRetagDaysMutation,
  useSaveAdvanceMutation,
  useSettleWagesMutation,
} = endpoints(({ query, mutation }) => ({
  workers: query(listWorkers),
  worker: query(readWorker),
  workerMonth: query(workerMonth),
  wageSheet: query(wageSheet),
  wagesDue: query(wagesDue),
  unpaidWages: query(unpaidWages),
  undonePayment: query(undonePayment),
  settlement: query(readSettlement),
  settlementOfDay: query(settlementOfDay),
  saveWorker: mutation(saveWorker),
  setWorkDay: mutation(setWorkDay),
  repeatLastDay: mutation(repeatLastDay),
  retagDays: mutation(retagDays),
  saveAdvance: mutation(saveAdvance),
  settleWages: mutation(settle),
}));
