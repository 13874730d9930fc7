import type { SqlDriver, Storage } from '@/types/device/storage';
import type { Script } from './script';

const WRITES = /^\s*(insert|update|delete|replace|create|alter|drop|vacuum)\b/i;

/** In SQLite's own words. */
const diskFull = () => Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });

export function requireDiskSpace(script: Script): void {
  if (script.get().diskFull) throw diskFull();
}

export const freeBytesOf = (script: Script) => (script.get().diskFull ? 0 : script.get().freeBytes);

const failingWhen = (driver: SqlDriver, isFull: (sql: string) => boolean): SqlDriver => ({
  query: (sql, params) => (isFull(sql) ? Promise.reject(diskFull()) : driver.query(sql, params)),
  close: () => driver.close(),
});

/** Fails every writing statement while the script says that the disk is full. */
export const withScriptedDisk = (driver: SqlDriver, script: Script) =>
  failingWhen(driver, (sql) => WRITES.test(sql) && script.get().diskFull);

/** For tests that fill the disk at a statement of their choice. */
export function fillDiskWhen(storage: Storage, isFull: (sql: string) => boolean) {
  const { open } = storage;
  storage.open = async (key, path) => failingWhen(await open(key, path), isFull);
}

export const takesSpace = (sql: string) => WRITES.test(sql) || /^(commit|pragma user_version =)/i.test(sql);
