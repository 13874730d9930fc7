import { bytesAside, syncBatches } from '@/schema';
import type { Area } from '@/services/area';
import { conflictFollowers } from '@/services/merge/conflictIndex';

export const syncArea: Area = {
  followers: conflictFollowers,
  // Batches are left behind when the app is killed in the middle of a sync, and bytes by a restore's offer.
  async seed(tx) {
    for (const table of [syncBatches, bytesAside]) await tx.local.delete(table);
  },
};
