import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What was deleted for ever up to this write number has been taken out of the copy. */
const purgedSeq = () => integer().notNull().default(0);

/** What the book held before each restore that replaced it: a backup file in the app's own folder. */
export const safetyCopies = sqliteTable('safetyCopies', {
  id: integer().primaryKey(),
  passphrase: text().notNull(),
  madeAt: text().notNull(),
  records: integer().notNull(),
  lastBackupAt: text(),
  purgedSeq: purgedSeq(),
});

/** The copies that the app makes of the book by itself, each a file in its own folder. */
export const snapshots = sqliteTable('snapshots', {
  id: integer().primaryKey(),
  madeAt: text().notNull(),
  records: integer().notNull(),
  /** The last write that it holds. */
  seq: integer().notNull(),
  purgedSeq: purgedSeq(),
  /** The lock that it holds. A repair must not bring back an old PIN, so a new one calls for a new snapshot. */
  pinHash: text(),
});

/** The files that the app has put in the chosen folder. It deletes no others. */
export const folderBackups = sqliteTable('folderBackups', {
  id: integer().primaryKey(),
  address: text().notNull(),
  madeAt: text().notNull(),
  /** The last write that it holds; null until the file is whole. */
  seq: integer(),
});

/** What each repair came to, until the user has read it. */
export const repairReports = sqliteTable('repairReports', {
  id: integer().primaryKey(),
  /** JSON. */
  report: text().notNull(),
});
