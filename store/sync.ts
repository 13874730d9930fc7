import {
  bringBackLostEdit,
  countConflicts,
  keepCurrent,
  listConflicts,
  readConflict,
} from '@/services/merge/conflicts';
import { confirmReviewItem, openReviewItems } from '@/services/merge/reviewItems';
import { forgetPeer, listPeers, renamePeer } from '@/services/sync/peers';

import { endpoints } from './api';

export const {
  useSyncPeersQuery,
  useConflictsInfiniteQuery,
  useConflictCountQuery,
  useConflictQuery,
  useOpenReviewItemsQuery,
  useRenamePeerMutation,
  useForgetPeerMutation,
  useBringBackLostEditMutation,
  useKeepCurrentMutation,
  useConfirmReviewItemMutation,
} = endpoints(({ query, paged, mutation }) => ({
  syncPeers: query(listPeers),
  conflicts: paged(listConflicts),
  conflictCount: query(countConflicts),
  conflict: query(readConflict),
  openReviewItems: query(openReviewItems),
  renamePeer: mutation(renamePeer),
  forgetPeer: mutation(forgetPeer),
  bringBackLostEdit: mutation(bringBackLostEdit),
  keepCurrent: mutation(keepCurrent),
  confirmReviewItem: mutation(confirmReviewItem),
}));
