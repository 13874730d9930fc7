import { bytesToHex } from '@noble/hashes/utils';

import { settings } from '@/schema';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import { Refusal } from '@/utils/refusal';

import { createBook, inTransaction } from './book';
import { expireVersions } from './history';
import { FORMAT, formatOf, migrate } from './migrate';
import type { BookArea, Tx } from './types';

const PRAGMAS = [
  'journal_mode = WAL',
  // A save that was confirmed survives a power cut.
  'synchronous = FULL',
  'secure_delete = ON',
  // Temporary files would not be encrypted.
  'temp_store = MEMORY',
  // 16 MB of decrypted pages.
  'cache_size = -16000',
  'journal_size_limit = 4194304',
];

/** A new key is made only when there is no file: a key that the phone has lost reads just like a first run. */
async function databaseKey({ storage, keystore, crypto }: HeadlessDevice) {
  if (await storage.exists()) {
    const key = await keystore.read().catch(() => {
      throw new Refusal('errors.keyBusy');
    });
    if (!key) throw new Refusal('errors.keyLost');
    return key;
  }
  const key = bytesToHex(crypto.randomBytes(32));
  await keystore.save(key);
  return key;
}

/** Adds the rows that every book has, where they are missing. */
export async function seedBook(tx: Tx) {
  for (const area of tx.areas) await area.seed?.(tx);
}

/** Opens the book, or makes it. Whatever goes wrong, an existing file is left as it was. */
export async function openDatabase(device: HeadlessDevice, areas: readonly BookArea[]) {
  if (!(await device.storage.encrypts())) throw new Refusal('errors.notEncrypted');
  const driver = await device.storage.open(await databaseKey(device));
  const query: SqlQuery = (sql, params) => driver.query(sql, params);
  try {
    const format = await formatOf(query);
    if (format > FORMAT) throw new Refusal('errors.updateFirst');
    for (const pragma of PRAGMAS) await query(`PRAGMA ${pragma}`);
    if (format < FORMAT) {
      await inTransaction(query, async () => {
        await migrate(query, format);
        if (format > 0) return;
        await query('insert into writeCounter (seq) values (0)');
        await query('insert into settings (deviceId) values (?)', [device.crypto.uuid()]);
      });
    }
    const book = createBook(driver, device, areas);
    await book
      .write(async (tx) => {
        await seedBook(tx);
        await expireVersions(tx);
      })
      .catch((error: unknown) => {
        // A full disk must not keep a family from reading the book it has.
        if (format < FORMAT) throw error;
      });
    await book.db.select().from(settings);
    return book;
  } catch (error) {
    await driver.close();
    throw error;
  }
}
