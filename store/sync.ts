import {
  countConflicts,
  listConflicts,
  readConflict,
  settleAllConflicts,
  settleConflict,
} from '@/services/merge/conflicts';
import { restoreDeleted } from '@/services/merge/deletedSince';
import { confirmReviewItem, openReviewItems } from '@/services/merge/reviewItems';
import { answerTwins, countTwins, listTwins } from '@/services/merge/twins/questions';
import { forgetPeer, listPeers, renamePeer } from '@/services/sync/peers';

import { endpoints } from './api';

export const {
  useSyncPeersQuery,
  useConflictsInfiniteQuery,
  useConflictCountQuery,
  useConflictQuery,
  useTwinsInfiniteQuery,
  useTwinCountQuery,
  useOpenReviewItemsQuery,
  useRenamePeerMutation,
  useForgetPeerMutation,
  useSettleConflictMutation,
  useSettleAllConflictsMutation,
  useAnswerTwinsMutation,
  useRestoreDeletedMutation,
  useConfirmReviewItemMutation,
} = endpoints(({ query, paged, mutation }) => ({
  syncPeers: query(listPeers),
  conflicts: paged(listConflicts),
  conflictCount: query(countConflicts),
  conflict: query(readConflict),
  twins: paged(listTwins),
  twinCount: query(countTwins),
  openReviewItems: query(openReviewItems),
  renamePeer: mutation(renamePeer),
  forgetPeer: mutation(forgetPeer),
  settleConflict: mutation(settleConflict),
  settleAllConflicts: mutation(settleAllConflicts),
  answerTwins: mutation(answerTwins),
  restoreDeleted: mutation(restoreDeleted),
  confirmReviewItem: mutation(confirmReviewItem),
}));
