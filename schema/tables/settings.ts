import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const flag = (initially: boolean) => integer({ mode: 'boolean' }).notNull().default(initially);

/** One row. It belongs to this phone, and never travels in a sync or a backup. */
export const settings = sqliteTable('settings', {
  deviceId: text().primaryKey(),
  /** First run is finished. */
  setUp: flag(false),
  lang: text({ enum: ['ta', 'en'] })
    .notNull()
    .default('ta'),
  currency: text().notNull().default('INR'),
  appearance: text({ enum: ['light', 'dark', 'system'] })
    .notNull()
    .default('light'),
  /** On top of the phone's own text size. */
  textScale: real().notNull().default(1),
  /** Off, the farm's tab, quick adds and categories are out of the way. */
  farming: flag(true),
  /** The last GPS fix. Where there is one, it comes before the district. */
  lat: real(),
  lon: real(),
  /** The English name of a bundled district. */
  district: text(),
  tamilDateSystem: text({ enum: ['vakyam', 'thirukanitham'] })
    .notNull()
    .default('vakyam'),
  holidayFeed: flag(true),
  /** Due dates and birthdays notify without being set up. */
  automaticNotices: flag(true),
  /** The fasts of which this phone tells the evening before. */
  followedFasts: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  /** The user has been asked to allow exact alarms. */
  alarmsAsked: flag(false),
  updatePrompt: flag(true),
  /** When the backup passphrase was put in the keystore. */
  passphraseSetAt: text(),
  /** The folder that gets a backup each day. */
  backupFolder: text({ mode: 'json' }).$type<{ address: string; name: string }>(),
  /** The day on which the whole file was last read and found sound. */
  checkedOn: text(),
  /** The records that took their date from a clock which proved wrong. */
  misdated: text({ mode: 'json' }).$type<{ table: string; id: string; date: string }[]>(),
  lastBackupAt: text(),
  /** The write counter when that backup was made. */
  lastBackupSeq: integer().notNull().default(0),
});

/** One row while the lock is on, none while it is off. */
export const appLock = sqliteTable('appLock', {
  pinHash: text().notNull(),
  recoveryHash: text().notNull(),
  biometric: flag(false),
  failures: integer().notNull().default(0),
  /** What is left of the wait after wrong PINs. It is a length of time, so the wall clock has no say in it. */
  waitMs: integer().notNull().default(0),
  /** The backup passphrase was set behind this lock, which may therefore show it. Anyone could have set a later lock. */
  guardsPassphrase: flag(false),
});
