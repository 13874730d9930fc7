import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';

import type { SqlValue } from '@/types/device/storage';

import { keyAsSqlcipher4 } from '../standIns/sqlcipher';
import { onAndroid } from './platform';

const RAW_KEY = /^PRAGMA key = "x'([0-9a-f]{64})'"$/;

/** Set `sqlcipher` to false for a build made without the plugin's option. */
export const sqliteBuild = { sqlcipher: true };

// Android binds a whole number as an integer; iOS binds every number as a double, as the addon does.
const bound = (value: SqlValue) => (onAndroid && Number.isInteger(value) ? BigInt(value!) : value);

/** The addon writes SQLCipher's file format, but sets its key differently and lacks `cipher_version`. */
function execute(connection: Database.Database, sql: string, params: SqlValue[]) {
  if (sql === 'PRAGMA cipher_version') return sqliteBuild.sqlcipher ? [['4.7.0 community']] : [];
  const key = RAW_KEY.exec(sql)?.[1];
  if (key) {
    if (sqliteBuild.sqlcipher) connection.exec(keyAsSqlcipher4(key));
    return [];
  }
  const statement = connection.prepare<unknown[], SqlValue[]>(sql);
  if (statement.reader)
    return statement
      .raw()
      .all(params.map(bound))
      .map((row) => [...row]);
  statement.run(params.map(bound));
  return [];
}

class NativeStatement {
  sql = '';
  rows: SqlValue[][] = [];

  async runAsync(database: NativeDatabase, params: Record<string, SqlValue>) {
    this.rows = [...execute(database.connection, this.sql, Object.values(params))];
    return { firstRowValues: this.rows.shift() ?? [] };
  }
  getColumnNamesAsync = async () => [];
  getAllAsync = async () => this.rows.splice(0);
  finalizeAsync = async (database: NativeDatabase) => void database.unfinalized.delete(this);
}

class NativeDatabase {
  connection: Database.Database;
  unfinalized = new Set<NativeStatement>();

  constructor(path: string) {
    this.connection = new Database(path);
    // The addon is built with them on, and a phone's SQLite with them off.
    this.connection.pragma('foreign_keys = OFF');
  }
  async initAsync() {}
  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
    this.unfinalized.add(statement);
  }
  async closeAsync() {
    if (this.unfinalized.size > 0) throw new Error('unable to close due to unfinalized statements');
    this.connection.close();
  }
}

/** expo-sqlite's native half, over real encrypted SQLite. */
export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async (path: string) => void mkdirSync(dirname(path), { recursive: true }),
};
