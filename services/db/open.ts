import { bytesToHex } from '@noble/hashes/utils';

import { settings } from '@/schema';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import type { Language } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

import { createBook, inTransaction, unitOfWork } from './book';
import { expireVersions } from './history';
import { FORMAT, formatOf, migrate, pendingSteps } from './migrate';
import { rebuildDerived } from './rebuild';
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

async function create(query: SqlQuery, device: HeadlessDevice, areas: readonly BookArea[]) {
  await migrate(query);
  await query('insert into writeCounter (seq) values (0)');
  await query('insert into settings (deviceId) values (?)', [device.crypto.uuid()]);
  await unitOfWork(query, device, areas, seedBook);
}

/** Hears how far an upgrade has come, and the language in which to say so. */
export type OnUpgrade = (fraction: number, lang: Language) => unknown;

/** The part of an upgrade that is migrating; the rest is rebuilding. */
const MIGRATING_SHARE = 0.3;

async function upgrade(query: SqlQuery, device: HeadlessDevice, areas: readonly BookArea[], onUpgrade?: OnUpgrade) {
  const lang = (await query('select lang from settings'))[0]![0] as Language;
  await migrate(query, FORMAT, (done) => onUpgrade?.(done * MIGRATING_SHARE, lang));
  await unitOfWork(query, device, areas, async (tx) => {
    await seedBook(tx);
    await rebuildDerived(tx, (done) => onUpgrade?.(MIGRATING_SHARE + done * (1 - MIGRATING_SHARE), lang));
  });
}

/** Opens the book, or makes it. Whatever goes wrong, an existing file is left as it was. */
export async function openDatabase(device: HeadlessDevice, areas: readonly BookArea[], onUpgrade?: OnUpgrade) {
  if (!(await device.storage.encrypts())) throw new Refusal('errors.notEncrypted');
  const driver = await device.storage.open(await databaseKey(device));
  const query: SqlQuery = (sql, params) => driver.query(sql, params);
  try {
    const format = await formatOf(query);
    if (format > FORMAT) throw new Refusal('errors.updateFirst');
    for (const pragma of PRAGMAS) await query(`PRAGMA ${pragma}`);
    if ((await pendingSteps(query, format)).length > 0)
      await inTransaction(query, () =>
        format === 0 ? create(query, device, areas) : upgrade(query, device, areas, onUpgrade),
      );
    const book = createBook(driver, device, areas);
    await book
      .write(async (tx) => {
        await seedBook(tx);
        await expireVersions(tx);
      })
      // A full disk must not keep a family from reading the book it has.
      .catch(() => {});
    await book.db.select().from(settings);
    return book;
  } catch (error) {
    await driver.close();
    throw error;
  }
}
