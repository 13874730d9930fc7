import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue, Storage } from '@/types/device/storage';

import { plainPath, removeIfThere } from './paths';

const NAME = 'suvadi.db';
const folder = () => new Directory(Paths.document, 'SQLite');

async function connect(name: string, directory = plainPath(folder())): Promise<SqlDriver> {
  const database = await openDatabaseAsync(
    name,
    // A shared connection would keep an earlier key, and finalizing on close frees FTS5's statements twice.
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    directory,
  );
  return {
    async query(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...params]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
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

  async remove() {
    for (const suffix of ['-wal', '-shm', '-journal', '']) removeIfThere(new File(folder(), NAME + suffix));
  },
};
