import { compare, encodeBase64, hash } from 'bcryptjs';

import { waitAfter } from '@/rules/lockout';
import { appLock } from '@/schema';
import type { Crypto } from '@/types/device/security';

import type { Book, Reader, Tx } from './db/types';

/** Cost 8: a higher one freezes a cheap phone for over a second. The hash is inside the encrypted database. */
const salted = (crypto: Crypto, secret: string) => hash(secret, `$2b$08$${encodeBase64(crypto.randomBytes(16), 16)}`);

const lockRow = async ({ db }: Reader) => (await db.select().from(appLock))[0];

export async function readLock(reader: Reader) {
  const row = await lockRow(reader);
  return { on: !!row, biometric: !!row?.biometric };
}

export async function setPin(book: Book, { pin, recoveryCode }: { pin: string; recoveryCode: string }) {
  const pinHash = await salted(book.device.crypto, pin);
  const recoveryHash = await salted(book.device.crypto, recoveryCode);
  return book.write(async (tx) => {
    const { biometric } = await readLock(tx);
    await tx.local.delete(appLock);
    await tx.local.insert(appLock).values({ pinHash, recoveryHash, biometric });
  });
}

export const removeLock = (book: Book) => book.write(async (tx) => void (await tx.local.delete(appLock)));

export const setBiometric = (book: Book, biometric: boolean) =>
  book.write(async (tx) => void (await tx.local.update(appLock).set({ biometric })));

export type Doorkeeper = ReturnType<typeof createDoorkeeper>;

/** Checks PINs and recovery codes under one wait, which runs down only by time that this run of the app has seen pass. */
export function createDoorkeeper(book: Book) {
  const { clock, biometric } = book.device;
  let countedTo = clock.elapsed();

  async function countDown(tx: Tx) {
    const row = await lockRow(tx);
    const passed = clock.elapsed() - countedTo;
    countedTo += passed;
    if (!row?.waitMs) return row;
    const waitMs = Math.max(0, Math.ceil(row.waitMs - passed));
    await tx.local.update(appLock).set({ waitMs });
    return { ...row, waitMs };
  }

  const forgive = () => book.write(async (tx) => void (await tx.local.update(appLock).set({ failures: 0, waitMs: 0 })));

  return {
    waitLeft: async () => (await book.write(countDown)).value?.waitMs ?? 0,

    async check(against: 'pinHash' | 'recoveryHash', secret: string) {
      // The try is stored as a failure before it is checked, so closing the app in mid-check gains no free try.
      const { value: stored } = await book.write(async (tx) => {
        const row = await countDown(tx);
        if (!row || row.waitMs > 0) return null;
        await tx.local.update(appLock).set({ failures: row.failures + 1, waitMs: waitAfter(row.failures + 1) });
        return row[against];
      });
      if (!stored) return false;
      const right = await compare(secret, stored);
      countedTo = clock.elapsed();
      if (right) await forgive();
      return right;
    },

    async checkFingerprint(words: { prompt: string; cancel: string }) {
      const right = (await biometric.authenticate(words)) === 'ok';
      if (right && (await lockRow(book))?.failures) await forgive();
      return right;
    },
  };
}
