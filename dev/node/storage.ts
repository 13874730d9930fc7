import { existsSync, renameSync, rmSync } from 'node:fs';
import Database from 'better-sqlite3-multiple-ciphers';
import type { SqlDriver, SqlValue, Storage } from '@/types/device/storage';
import { createStatementCache } from '@/utils/statementCache';
import { withScriptedDisk } from '../standIns/diskFull';
import type { Script } from '../standIns/script';
import { keyAsSqlcipher4, likeSqlcipher } from '../standIns/sqlcipher';

export interface NodeStorage extends Storage {
  path: string;
}

// The addon binds every number as a float, and only a BigInt as an integer.
const bindable = (value: SqlValue) =>
  typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;

export function driverOver(database: Database.Database, cachedStatements?: number): SqlDriver {
  const prepare = (sql: string) => {
    const statement = database.prepare<unknown[], SqlValue[]>(sql);
    return statement.reader ? statement.raw() : statement;
  };
  const statements = createStatementCache(prepare, undefined, cachedStatements);
  return {
    async query(sql, params = []) {
      const statement = statements.get(sql);
      if (statement.reader) return statement.all(params.map(bindable));
      statement.run(params.map(bindable));
      return [];
    },
    close: async () => void database.close(),
  };
}

function openDriver(path: string, key: string) {
  const pragmas = keyAsSqlcipher4(key);
  return likeSqlcipher(driverOver(new Database(path).exec(pragmas)));
}

const removeAt = (path: string) =>
  ['', '-journal', '-wal', '-shm'].forEach((suffix) => rmSync(path + suffix, { force: true }));

export const createNodeStorage = (path: string, script: Script): NodeStorage => ({
  path,
  async encrypts() {
    const probe = new Database(':memory:');
    const cipher = probe.pragma('cipher', { simple: true });
    probe.close();
    return cipher !== undefined;
  },
  exists: async () => existsSync(path),
  open: async (key, file = path) => withScriptedDisk(openDriver(file, key), script),
  openReader: async (key) => withScriptedDisk(openDriver(path, key), script),
  async replaceWith(file) {
    removeAt(path);
    renameSync(file, path);
  },
  remove: async () => removeAt(path),
});
