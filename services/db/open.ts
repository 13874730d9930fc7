import { bytesToHex } from '@noble/hashes/utils';

import { searchLayout, settings } from '@/schema';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import type { Language } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

import { createBook, inTransaction, unitOfWork, type Connection } from './book';
import { damaged } from './damage';
import { expireVersions } from './history';
import { FORMAT, formatOf, migrate, pendingSteps } from './migrate';
import { rebuildDerived } from './rebuild';
import { startAutoVacuum } from './space';
import type { BookArea, Tx } from './types';

/** Another connection may hold the file for a moment: a reader, or one that an earlier run of the app left open. */
const WAIT_IF_BUSY = 'PRAGMA busy_timeout = 5000';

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

export async function existingKey({ keystore }: HeadlessDevice) {
  const key = await keystore.read().catch(() => {
    throw new Refusal('errors.keyBusy');
  });
  if (!key) throw new Refusal('errors.keyLost');
  return key;
}

/** A new key is made only when there is no file: a key that the phone has lost reads just like a first run. */
async function newKey({ keystore, passphraseStore, crypto }: HeadlessDevice) {
  // An iPhone's keychain outlives the app.
  await passphraseStore.forget();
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
    // The rebuild queues every row for search, which would otherwise do so too, for its changed layout.
    await tx.local.delete(searchLayout);
    await seedBook(tx);
    await rebuildDerived(tx, (done) => onUpgrade?.(MIGRATING_SHARE + done * (1 - MIGRATING_SHARE), lang));
  });
}

async function connect({ storage }: HeadlessDevice, key: string, alone: boolean): Promise<Connection> {
  const driver = await storage.open(key);
  try {
    await driver.query(WAIT_IF_BUSY);
    if (alone) await driver.query('PRAGMA main.locking_mode = EXCLUSIVE');
    if ((await formatOf(driver.query)) > FORMAT) throw new Refusal('errors.updateFirst');
    for (const pragma of PRAGMAS) await driver.query(`PRAGMA ${pragma}`);
    return { query: (sql, params) => driver.query(sql, params), close: driver.close, alone };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/** Connections share a file through a small one beside it. Where there is no room for that, one alone can still read. */
const openFile = (device: HeadlessDevice, key: string) =>
  connect(device, key, false).catch((error: unknown) => {
    if (!/disk I\/O error|disk is full|unable to open/.test(String(error))) throw error;
    return connect(device, key, true);
  });

async function openReader({ storage }: HeadlessDevice, key: string) {
  const reader = await storage.openReader(key);
  await reader.query(WAIT_IF_BUSY);
  await reader.query('PRAGMA temp_store = MEMORY');
  return reader;
}

interface Opening {
  onUpgrade?: OnUpgrade;
  /** There has been a book on this phone, so a missing or empty file is damage and no first run. */
  mustExist?: boolean;
}

/** Opens the book, or makes it. Whatever goes wrong, an existing file is left as it was. */
export async function openDatabase(
  device: HeadlessDevice,
  areas: readonly BookArea[],
  { onUpgrade, mustExist }: Opening,
) {
  if (!(await device.storage.encrypts())) throw new Refusal('errors.notEncrypted');
  const key = await (mustExist || (await device.storage.exists()) ? existingKey : newKey)(device);
  const file = { open: () => openFile(device, key), openReader: () => openReader(device, key) };
  const driver = await file.open();
  const { query } = driver;
  try {
    const format = await formatOf(query);
    if (format === 0 && mustExist) throw damaged();
    if (format === 0) await startAutoVacuum(query);
    if ((await pendingSteps(query, format)).length > 0)
      await inTransaction(query, () =>
        format === 0 ? create(query, device, areas) : upgrade(query, device, areas, onUpgrade),
      );
    const book = createBook({ driver, ...file }, device, areas);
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
