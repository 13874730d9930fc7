import { createCipheriv, createDecipheriv } from 'node:crypto';

import Database from 'better-sqlite3-multiple-ciphers';
import { v4 } from 'uuid';

import type { Random } from '@/bench/harness/random';
import { createNodeDevice } from '@/dev/node';
import { driverOver } from '@/dev/node/storage';

const TAG_BYTES = 16;

export const seededUuids = (random: Random) => () =>
  v4({ random: Uint8Array.from({ length: 16 }, () => random.int(0, 255)) });

/** A phone for thousands of runs: its book is in memory, and its cipher needs no other thread. Backups are real files. */
export function createQuickDevice(now: number) {
  const device = createNodeDevice({ now });
  const { open } = device.storage;
  const withCipher = (database: Database.Database) =>
    database.exec(
      `select sqlite3mc_config('default:cipher', 'sqlcipher'), sqlite3mc_config('sqlcipher', 'default:legacy', 4)`,
    );
  let book: Database.Database;
  device.storage.open = async (key, path) =>
    path ? open(key, path) : driverOver((book = withCipher(new Database(':memory:'))), 2000);
  device.storage.openReader = async () => driverOver(withCipher(new Database(book.serialize())));
  device.crypto.seal = async (key, nonce, plain) => {
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    return Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  };
  device.crypto.unseal = async (key, nonce, sealed) => {
    const cipher = createDecipheriv('aes-256-gcm', key, nonce).setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final()]);
  };
  return device;
}
