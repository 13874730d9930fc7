import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue, Storage } from '@/types/device/storage';
import { createQueue } from '@/utils/queue';
import { createStatementCache } from '@/utils/statementCache';

import { fileAt, plainPath, removeIfThere } from './paths';

const NAME = 'suvadi.db';
const folder = () => new Directory(Paths.document, 'SQLite');

/** A statement holds on to the values last bound to it, so one that was given more text than this is not kept. */
const MOST_BOUND = 128_000;
const textLength = (params: readonly SqlValue[]) =>
  params.reduce<number>((sum, value) => sum + (typeof value === 'string' ? value.length : 0), 0);

async function connect(name: string, directory = plainPath(folder())): Promise<SqlDriver> {
  const database = await openDatabaseAsync(
    name,
    // A shared connection would keep an earlier key, and finalizing on close frees FTS5's statements twice.
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    directory,
  );
  // A statement has one cursor, and native calls run on several threads.
  const inTurn = createQueue();
  const statements = createStatementCache(
    (sql) => database.prepareAsync(sql),
    // Finalizing frees a statement that failed, but reports its error again.
    (statement) => void inTurn(async () => (await statement).finalizeAsync()).catch(() => {}),
  );

  async function run(sql: string, params: readonly SqlValue[]) {
    try {
      const statement = await statements.get(sql);
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...params]);
      if (textLength(params) > MOST_BOUND) statements.drop(sql);
      return await result.getAllAsync();
    } catch (error) {
      statements.drop(sql);
      throw error;
    }
  }

  return {
    query: (sql, params = []) => inTurn(() => run(sql, params)),
    async close() {
      await inTurn(statements.clear);
      await inTurn(() => database.closeAsync());
    },
  };
}

export const storage: Storage = {
  async encrypts() {
    // Plain SQLite ignores PRAGMA key without a word, and answers this one with no row.
    const probe = await connect(':memory:');
    const rows = await probe.query('PRAGMA cipher_version').finally(probe.close);
    return rows.length > 0;
  },

  exists: async () => new File(folder(), NAME).exists,

  async open(key, path = `${plainPath(folder())}/${NAME}`) {
    // SQLCipher would take anything else for a passphrase.
    if (!/^[0-9a-f]{64}$/i.test(key)) throw new Error('The database key must be 64 hex digits.');
    const slash = path.lastIndexOf('/');
    const driver = await connect(path.slice(slash + 1), path.slice(0, slash));
    await driver.query(`PRAGMA key = "x'${key}'"`);
    return driver;
  },

  openReader: (key) => storage.open(key),

  async replaceWith(path) {
    await storage.remove();
    await fileAt(path).move(new File(folder(), NAME));
  },

  async remove() {
    for (const suffix of ['-wal', '-shm', '-journal', '']) removeIfThere(new File(folder(), NAME + suffix));
  },
};
