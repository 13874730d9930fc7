// Home's endpoints stand apart from their areas', so that a launch loads no others.
import { answerDue } from '@/services/anyRecord';
import { backupStatus } from '@/services/backup/status';
import { limitsInMonth } from '@/services/bills/limits';
import { weekAhead } from '@/services/feeds';
import { countConflicts } from '@/services/merge/conflicts';
import { openReviewItems } from '@/services/merge/reviewItems';
import { countTwins } from '@/services/merge/twins/questions';
import { cashTotals } from '@/services/money/summary';
import { notificationsBlocked } from '@/services/planner/notifications';
import { unreadRepair } from '@/services/repair/report';
import { owedTotals } from '@/services/worth/owed';

import { endpoints } from './api';

export const {
  useWeekAheadQuery,
  useCashTotalsQuery,
  useOwedTotalsQuery,
  useLimitsQuery,
  useBackupStatusQuery,
  useUnreadRepairQuery,
  useTwinCountQuery,
  useConflictCountQuery,
  useOpenReviewItemsQuery,
  useNotificationsBlockedQuery,
  useAnswerDueMutation,
} = endpoints(({ query, mutation }) => ({
  weekAhead: query(weekAhead),
  cashTotals: query(cashTotals),
  owedTotals: query(owedTotals),
  limits: query(limitsInMonth),
  backupStatus: query(backupStatus),
  unreadRepair: query(unreadRepair),
  twinCount: query(countTwins),
  conflictCount: query(countConflicts),
  openReviewItems: query(openReviewItems),
  notificationsBlocked: query(notificationsBlocked),
  answerDue: mutation(answerDue),
}));
