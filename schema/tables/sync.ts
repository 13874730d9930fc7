import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const syncPeers = sqliteTable('syncPeers', {
  deviceId: text().primaryKey(),
  name: text().notNull(),
  lastSyncAt: text().notNull(),
});
