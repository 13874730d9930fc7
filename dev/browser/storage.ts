import type { PreparedStatement } from '@evolu/sqlite-wasm';
import type { SqlDriver, SqlValue, Storage } from '@/types/device/storage';
import { nextFrame } from '@/utils/nextFrame';
import { createQueue } from '@/utils/queue';
import { createStatementCache } from '@/utils/statementCache';
import { withScriptedDisk } from '../standIns/diskFull';
import type { Script } from '../standIns/script';
import { keyAsSqlcipher4, likeSqlcipher, ONE_ROUND } from '../standIns/sqlcipher';
import { copyFile, erase, moveFile, type Disk } from './disk';
import type { Sqlite } from './sqlite';

export interface BrowserStorage extends Storage {
  path: string;
  /** Lets the work that an unmounted app had begun run out, then closes what it left open. */
  closeAll(): Promise<void>;
}

const PATH = '/suvadi.db';
const QUIET_MS = 50;
/** A phone's second connection has a thread of its own. Here it lets the page draw after so long. */
const READER_TURN_MS = 30;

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
    const statements = createStatementCache(
      (sql) => database.prepare(sql),
      (statement) => statement.finalize(),
    );
    async function run(sql: string, params: readonly SqlValue[]) {
      if (!script.get().stretchesKeys && /^attach/i.test(sql)) database.exec(ONE_ROUND);
      const statement = statements.get(sql);
      try {
        return rowsOf(statement, params);
      } finally {
        capi.sqlite3_reset(statement);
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
    return withScriptedDisk(likeSqlcipher(driver), script);
  }

  /** These files have no locks and no write-ahead log, so a reader gets its view of the book from a copy. */
  function openReader(key: string): SqlDriver {
    const view = `/scratch/${crypto.randomUUID()}`;
    copyFile(disk, PATH, view);
    const driver = openDriver(view, keyAsSqlcipher4(key));
    let drawnAt = performance.now();
    return {
      async query(sql, params) {
        if (performance.now() - drawnAt > READER_TURN_MS) {
          await nextFrame();
          drawnAt = performance.now();
        }
        return driver.query(sql, params);
      },
      close: () => driver.close().finally(() => disk.remove(view)),
    };
  }

  return {
    path: PATH,
    encrypts: async () => 'sqlite3mc_version' in capi,
    exists: async () => disk.find(PATH) !== undefined,
    open: async (key, path = PATH) => openDriver(path, keyAsSqlcipher4(key)),
    openReader: async (key) => openReader(key),
    replaceWith: async (path) => moveFile(disk, path, PATH),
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
