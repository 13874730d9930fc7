import type { SqlDriver, SqlValue } from '@/types/device/storage';

/** Sets SQLite3 Multiple Ciphers to SQLCipher 4's format, for this file and any attached later, and gives the raw key. */
export function keyAsSqlcipher4(key: string): string {
  if (!/^[0-9a-f]{64}$/i.test(key)) throw new Error('A database key is 64 hex digits');
  return `PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = 'raw:${key}'`;
}

/** For tests: files that are attached after this take one round of key stretching. */
export const ONE_ROUND = `select sqlite3mc_config('sqlcipher', 'default:kdf_iter', 1)`;

const withRawKey = (value: SqlValue) => String(value).replace(/^x'([0-9a-f]{64})'$/, 'raw:$1');

/**
 * Two more ways of SQLCipher's. ATTACH takes a raw key as `x'…'`. And once a page of a file fails its check, that
 * connection reads no more of the file.
 */
export function likeSqlcipher(driver: SqlDriver): SqlDriver {
  let attached = 0;
  let failed = false;
  return {
    async query(sql, params) {
      if (failed) throw new Error('SQL logic error');
      const verb = /^(at|de)tach/i.exec(sql)?.[0].toLowerCase();
      try {
        const rows = await driver.query(sql, verb === 'attach' ? params?.map(withRawKey) : params);
        if (verb) attached += verb === 'attach' ? 1 : -1;
        return rows;
      } catch (error) {
        failed = !verb && attached === 0 && String(error).includes('disk image is malformed');
        throw error;
      }
    },
    close: () => driver.close(),
  };
}
