import { syncBatches } from '@/schema';
import type { Area } from '@/services/area';
import { conflictFollowers } from '@/services/merge/conflictIndex';

export const syncArea: Area = {
  followers: conflictFollowers,
  // Batches are left behind when the app is killed in the middle of a sync.
  seed: async (tx) => void (await tx.local.delete(syncBatches)),
};
