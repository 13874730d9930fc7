import { makeBackup, noteBackedUp, saveBackupToFolder, shareBackup } from '@/services/backup/export';
import { deleteSafetyCopy, listSafetyCopies, replaceWithBackup, undoReplace } from '@/services/backup/replace';
import { mergeBackup, openBackup } from '@/services/backup/restore';
import { backupStatus } from '@/services/backup/status';

import { endpoints } from './api';

export const {
  useBackupStatusQuery,
  useSafetyCopiesQuery,
  useMakeBackupMutation,
  useSaveBackupMutation,
  useShareBackupMutation,
  useNoteBackedUpMutation,
  useOpenBackupMutation,
  useMergeBackupMutation,
  useReplaceWithBackupMutation,
  useUndoReplaceMutation,
  useDeleteSafetyCopyMutation,
} = endpoints(({ query, mutation }) => ({
  backupStatus: query(backupStatus),
  safetyCopies: query(listSafetyCopies),
  makeBackup: mutation(makeBackup),
  saveBackup: mutation(saveBackupToFolder),
  shareBackup: mutation(shareBackup),
  noteBackedUp: mutation(noteBackedUp),
  openBackup: mutation(openBackup),
  mergeBackup: mutation(mergeBackup),
  replaceWithBackup: mutation(replaceWithBackup),
  undoReplace: mutation(undoReplace),
  deleteSafetyCopy: mutation(deleteSafetyCopy),
}));
