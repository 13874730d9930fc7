import { compare, encodeBase64, hash } from 'bcryptjs';

import { waitAfter } from '@/rules/lockout';
import { appLock } from '@/schema';
import type { Crypto } from '@/types/device/security';
import { createQueue } from '@/utils/queue';

import type { Book, Reader } from './db/types';
import { readTries, storeTries } from './lockTries';

/** Cost 8: a higher one freezes a cheap phone for over a second. The hash is inside the encrypted database. */
const salted = (crypto: Crypto, secret: string) => hash(secret, `$2b$08$${encodeBase64(crypto.randomBytes(16), 16)}`);

/** Resets the count of wrong tries. A failed write must not block the right PIN. */
const forgive = (book: Book) => storeTries(book, { failures: 0, waitMs: 0 }).catch(() => {});

export async function readLock({ db }: Reader) {
  const [row] = await db.select().from(appLock);
  return { on: !!row, biometric: !!row?.biometric, guardsPassphrase: !!row?.guardsPassphrase };
}

export async function setPin(book: Book, { pin, recoveryCode }: { pin: string; recoveryCode: string }) {
  const pinHash = await salted(book.device.crypto, pin);
  const recoveryHash = await salted(book.device.crypto, recoveryCode);
  const written = await book.write(async (tx) => {
    const { biometric, guardsPassphrase } = await readLock(tx);
    await tx.local.delete(appLock);
    await tx.local.insert(appLock).values({ pinHash, recoveryHash, biometric, guardsPassphrase });
  });
  await forgive(book);
  return written;
}

export const removeLock = (book: Book) => book.write(async (tx) => void (await tx.local.delete(appLock)));

export const setBiometric = (book: Book, biometric: boolean) =>
  book.write(async (tx) => void (await tx.local.update(appLock).set({ biometric })));

export type Doorkeeper = ReturnType<typeof createDoorkeeper>;

/** Checks PINs and recovery codes under one wait, which runs down only by time that this run of the app has seen pass. */
export function createDoorkeeper(book: Book) {
  const { clock, biometric } = book.device;
  const inTurn = createQueue();
  let countedTo = clock.elapsed();

  async function countDown() {
    const row = await readTries(book);
    const passed = clock.elapsed() - countedTo;
    countedTo += passed;
    if (!row?.waitMs) return row;
    const waitMs = Math.max(0, Math.ceil(row.waitMs - passed));
    await storeTries(book, { failures: row.failures, waitMs });
    return { ...row, waitMs };
  }

  return {
    waitLeft: async () => (await inTurn(countDown))?.waitMs ?? 0,

    check: (against: 'pinHash' | 'recoveryHash', secret: string) =>
      inTurn(async () => {
        const row = await countDown();
        if (!row || row.waitMs > 0) return false;
        // The try is stored as a failure before it is checked, so closing the app in mid-check gains no free try.
        await storeTries(book, { failures: row.failures + 1, waitMs: waitAfter(row.failures + 1) });
        const right = await compare(secret, row[against]);
        countedTo = clock.elapsed();
        if (right) await forgive(book);
        return right;
      }),

    async checkFingerprint(words: { prompt: string; cancel: string }) {
      const right = (await biometric.authenticate(words)) === 'ok';
      if (right) await inTurn(() => forgive(book));
      return right;
    },
  };
}
