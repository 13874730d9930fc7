import type { SqlDriver } from '@/types/device/storage';
import type { Script } from './script';

const WRITES = /^\s*(insert|update|delete|replace|create|alter|drop|vacuum)\b/i;

export function requireDiskSpace(script: Script): void {
  if (script.get().diskFull) throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
}

export const freeBytesOf = (script: Script) => (script.get().diskFull ? 0 : script.get().freeBytes);

/** Fails every writing statement, in SQLite's own words, while the script says that the disk is full. */
export const withScriptedDisk = (driver: SqlDriver, script: Script): SqlDriver => ({
  async query(sql, params) {
    if (WRITES.test(sql)) requireDiskSpace(script);
    return driver.query(sql, params);
  },
  close: () => driver.close(),
});
