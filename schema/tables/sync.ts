import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { derived, liveIndex, recordTable } from '../recordTable';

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
  /** The last sync that the other phone said it had merged, and this phone's last write in it. */
  confirmed: text({ mode: 'json' }).$type<{ at: string; seq: number }>(),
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

export type TwinAnswer = 'one' | 'two';

/** Two alike records from two phones, which may be one entry. The id is derived from theirs. */
export const twins = recordTable(
  'twins',
  {
    tableName: col.code().notNull(),
    firstId: col.ref().notNull(),
    secondId: col.ref().notNull(),
    answer: col.code().$type<TwinAnswer>(),
  },
  { indexes: (t) => [liveIndex('twins_answer', t.answer)] },
);

/** The rows that hold a conflict. */
export const openConflicts = derived(
  sqliteTable(
    'openConflicts',
    { id: text().primaryKey(), tableName: text().notNull(), updatedAt: text().notNull() },
    (t) => [index('openConflicts_order').on(t.updatedAt, t.id)],
  ),
);

/** The bytes of rows that a merge found deleted for ever but may yet bring back, so that they need not wait in memory. */
export const bytesAside = sqliteTable('bytesAside', {
  id: text().primaryKey(),
  /** JSON, by column name. */
  content: text().notNull(),
});
