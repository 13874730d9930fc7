import type { Database, Sqlite3Static } from '@evolu/sqlite-wasm';
import type { Disk } from './disk';
import { installDiskVfs } from './disk/vfs';

// Metro cannot resolve the package's worker URLs, so scripts/expo.mjs copies its files to dev/public.
const MODULE_URL = '/sqlite/sqlite3.mjs';

/** With the functions that this build has and its package's types leave out. */
export type Sqlite = Sqlite3Static & {
  capi: {
    sqlite3mc_vfs_create(over: string, makeDefault: 0 | 1): number;
    sqlite3_get_autocommit(database: Database): number;
  };
};

/** Loads SQLite3 Multiple Ciphers, set to keep every file on `disk`. */
export async function loadSqlite(disk: Disk): Promise<Sqlite> {
  const sqlite: Sqlite = await (await import(/* @metro-ignore */ MODULE_URL)).default();
  installDiskVfs(sqlite, 'disk', disk);
  if (sqlite.capi.sqlite3mc_vfs_create('disk', 1) !== 0) throw new Error('SQLite could not encrypt its file system');
  return sqlite;
}
