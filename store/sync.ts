import { listConflicts, readConflict, settleAllConflicts, settleConflict } from '@/services/merge/conflicts';
import { restoreDeleted } from '@/services/merge/deletedSince';
import { confirmReviewItem } from '@/services/merge/reviewItems';
import { answerTwins, listTwins } from '@/services/merge/twins/questions';
import { forgetPeer, listPeers, renamePeer } from '@/services/sync/peers';

import { endpoints } from './api';

export const {
  useSyncPeersQuery,
  useConflictsInfiniteQuery,
  useConflictQuery,
  useTwinsInfiniteQuery,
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
  conflict: query(readConflict),
  twins: paged(listTwins),
  renamePeer: mutation(renamePeer),
  forgetPeer: mutation(forgetPeer),
  settleConflict: mutation(settleConflict),
  settleAllConflicts: mutation(settleAllConflicts),
  answerTwins: mutation(answerTwins),
  restoreDeleted: mutation(restoreDeleted),
  confirmReviewItem: mutation(confirmReviewItem),
}));
