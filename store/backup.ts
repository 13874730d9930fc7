import { lastFolderBackup } from '@/services/backup/folder';
import {
  deleteSafetyCopy,
  goBackToSnapshot,
  listSafetyCopies,
  replaceWithBackup,
  undoReplace,
} from '@/services/backup/replace';
import { mergeBackup, openBackup } from '@/services/backup/restore';
import { listSnapshots } from '@/services/backup/snapshots';
import { dismissRepair } from '@/services/repair/report';

import { endpoints } from './api';

export const {
  useSafetyCopiesQuery,
  useSnapshotsQuery,
  useLastFolderBackupQuery,
  useDismissRepairMutation,
  useOpenBackupMutation,
  useMergeBackupMutation,
  useReplaceWithBackupMutation,
  useUndoReplaceMutation,
  useGoBackToSnapshotMutation,
  useDeleteSafetyCopyMutation,
} = endpoints(({ query, mutation }) => ({
  safetyCopies: query(listSafetyCopies),
  snapshots: query(listSnapshots),
  lastFolderBackup: query(lastFolderBackup),
  dismissRepair: mutation(dismissRepair),
  openBackup: mutation(openBackup),
  mergeBackup: mutation(mergeBackup),
  replaceWithBackup: mutation(replaceWithBackup),
  undoReplace: mutation(undoReplace),
  goBackToSnapshot: mutation(goBackToSnapshot),
  deleteSafetyCopy: mutation(deleteSafetyCopy),
}));
