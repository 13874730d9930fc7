import { syncBatches } from '@/schema';
import type { Area } from '@/services/area';

export const syncArea: Area = {
  // Batches are left behind when the app is killed in the middle of a sync.
  seed: async (tx) => void (await tx.local.delete(syncBatches)),
};
