import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordTable } from '../recordTable';

/** Each phone that this one has synced with, and their last sync. */
export const syncPeers = sqliteTable('syncPeers', {
  deviceId: text().primaryKey(),
  /** What the user calls that phone here. */
  name: text().notNull().default(''),
  lastSyncAt: text().notNull(),
  /** Names that sync. If the other phone holds the same token, it finished the sync too. */
  token: text().notNull(),
  /** It then holds every write of this phone up to this number. */
  agreedSeq: integer().notNull(),
  sent: integer().notNull(),
  received: integer().notNull(),
  conflicts: integer().notNull(),
});

/** Batches that have arrived in a sync and wait to be merged. */
export const syncBatches = sqliteTable('syncBatches', {
  id: integer().primaryKey(),
  token: text().notNull(),
  tableName: text().notNull(),
  /** JSON. */
  rows: text().notNull(),
});

/** Review items answered with "both are right". The id is derived from the item's. */
export const confirmedReviewItems = recordTable('confirmedDoubts', {});
