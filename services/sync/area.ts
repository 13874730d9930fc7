import { sql } from 'drizzle-orm';

import { bytesAside, syncBatches } from '@/schema';
import type { Area } from '@/services/area';
import { conflictFollowers } from '@/services/merge/conflictIndex';

/** With no condition SQLite rewrites even an empty table, and every launch would wait for the disk. */
const EVERY_ROW = sql`true`;

export const syncArea: Area = {
  followers: conflictFollowers,
  // Batches are left behind when the app is killed in the middle of a sync, and bytes by a restore's offer.
  async seed(tx) {
    for (const table of [syncBatches, bytesAside]) await tx.local.delete(table).where(EVERY_ROW);
  },
};
