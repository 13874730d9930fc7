import {
  bringBackLostEdit,
  countConflicts,
  keepCurrent,
  listConflicts,
  readConflict,
} from '@/services/exchange/merge/conflicts';
import { confirmDoubt, openDoubts } from '@/services/exchange/merge/doubts';
import { forgetPeer, listPeers, renamePeer } from '@/services/exchange/sync/peers';

import { endpoints } from './api';

export const {
  useSyncPeersQuery,
  useConflictsInfiniteQuery,
  useConflictCountQuery,
  useConflictQuery,
  useOpenDoubtsQuery,
  useRenamePeerMutation,
  useForgetPeerMutation,
  useBringBackLostEditMutation,
  useKeepCurrentMutation,
  useConfirmDoubtMutation,
} = endpoints(({ query, paged, mutation }) => ({
  syncPeers: query(listPeers),
  conflicts: paged(listConflicts),
  conflictCount: query(countConflicts),
  conflict: query(readConflict),
  openDoubts: query(openDoubts),
  renamePeer: mutation(renamePeer),
  forgetPeer: mutation(forgetPeer),
  bringBackLostEdit: mutation(bringBackLostEdit),
  keepCurrent: mutation(keepCurrent),
  confirmDoubt: mutation(confirmDoubt),
}));
