import { tableNamed, type RecordRef } from '@/schema';
import { bringBackRecord, deleteRecord, describeRecord, describeWritten, undo } from '@/services/anyRecord';
import { findRecord } from '@/services/db/sql';
import { deleteEffects } from '@/services/deleteEffects';
import { deleteCategory } from '@/services/money/categories';
import { deleteAllForEver, deleteForEver, listDeleted } from '@/services/recentlyDeleted';

import { endpoints } from './api';

export const {
  useRecordQuery,
  useRecordLineQuery,
  useDeleteEffectsQuery,
  useLazyDeleteEffectsQuery,
  useDeletedInfiniteQuery,
  useDeleteRecordMutation,
  useDeleteCategoryMutation,
  useBringBackMutation,
  useDeleteForEverMutation,
  useDeleteAllForEverMutation,
  useUndoMutation,
  useWrittenLineQuery,
} = endpoints(({ query, paged, mutation }) => ({
  record: query((reader, { table, id }: RecordRef) => findRecord(reader, tableNamed(table), id)),
  recordLine: query(describeRecord),
  deleteEffects: query(deleteEffects),
  deleted: paged(listDeleted),
  deleteRecord: mutation(deleteRecord),
  deleteCategory: mutation(deleteCategory),
  bringBack: mutation(bringBackRecord),
  deleteForEver: mutation(deleteForEver),
  deleteAllForEver: mutation(deleteAllForEver),
  undo: mutation(undo),
  writtenLine: query(describeWritten),
}));
