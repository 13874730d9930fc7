import type { PreparedStatement } from '@evolu/sqlite-wasm';
import type { SqlDriver, SqlValue, Storage } from '@/types/device/storage';
import { withScriptedDisk } from '../standIns/diskFull';
import type { Script } from '../standIns/script';
import { keyAsSqlcipher4 } from '../standIns/sqlcipher';
import { createStatementCache, isPragma } from '../standIns/statementCache';
import { erase, type Disk } from './disk';
import { createQueue } from './disk/queue';
import type { Sqlite } from './sqlite';

export interface BrowserStorage extends Storage {
  path: string;
  /** Lets the work that an unmounted app had begun run out, then closes what it left open. */
  closeAll(): Promise<void>;
}

const PATH = '/suvadi.db';
const QUIET_MS = 50;

function rowsOf(statement: PreparedStatement, params: readonly SqlValue[]): SqlValue[][] {
  const rows: SqlValue[][] = [];
  if (params.length !== statement.parameterCount) throw new RangeError('Wrong number of SQL parameters');
  if (params.length > 0) statement.bind([...params]);
  while (statement.step()) rows.push(statement.get([]) as SqlValue[]);
  return rows;
}

export function createBrowserStorage({ oo1, capi }: Sqlite, disk: Disk, script: Script): BrowserStorage {
  const drivers = new Set<SqlDriver>();
  const inTurn = createQueue();
  let lastQuery: Promise<unknown> = Promise.resolve();

  function openDriver(path: string, pragmas: string): SqlDriver {
    const database = new oo1.DB(path, 'c').exec(pragmas);
    const prepared = createStatementCache(
      (sql) => database.prepare(sql),
      (statement) => statement.finalize(),
    );
    async function run(sql: string, params: readonly SqlValue[]) {
      const statement = isPragma(sql) ? database.prepare(sql) : prepared(sql);
      try {
        return rowsOf(statement, params);
      } finally {
        if (isPragma(sql)) statement.finalize();
        else capi.sqlite3_reset(statement);
        // When a save fails the disk puts the old bytes back, and SQLite sees that as another connection's write.
        if (capi.sqlite3_get_autocommit(database)) await disk.save();
      }
    }
    const driver: SqlDriver = {
      query: (sql, params = []) => (lastQuery = inTurn(() => run(sql, params))),
      close() {
        drivers.delete(driver);
        return inTurn(() => database.close());
      },
    };
    drivers.add(driver);
    return driver;
  }

  return {
    path: PATH,
    encrypts: async () => 'sqlite3mc_version' in capi,
    exists: async () => disk.find(PATH) !== undefined,
    open: async (key, path = PATH) => withScriptedDisk(openDriver(path, keyAsSqlcipher4(key)), script),
    remove: () => erase(disk, (path) => path.startsWith(PATH)),
    async closeAll() {
      for (let awaited; awaited !== lastQuery;) {
        awaited = lastQuery;
        await Promise.allSettled([awaited]);
        await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
      }
      await Promise.all([...drivers].map((driver) => driver.close()));
    },
  };
}
