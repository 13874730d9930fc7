import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';

import { isLongEnough, keysToTry, MIN_PASSPHRASE_LENGTH, newBackupCode, passphraseKey } from '@/rules/passphrase';
import { appLock } from '@/schema';
import { existingKey } from '@/services/db/open';
import type { Book } from '@/services/db/types';
import { readSettings, saveSettings } from '@/services/settings';
import { faultOf, Refusal } from '@/utils/refusal';

import { cannotOpen } from './file';

/** The key of a new backup. */
export function checkedKey(passphrase: string) {
  if (!isLongEnough(passphrase))
    throw new Refusal('backup.tooShort', { field: 'passphrase', values: { least: MIN_PASSPHRASE_LENGTH } });
  return passphraseKey(passphrase);
}

/** It stays the same until a passphrase is kept, so that a code copied down in an unfinished visit is still the right one. */
export async function offeredCode(book: Book) {
  const { passphraseSetAt, lastBackupAt } = await readSettings(book);
  return newBackupCode(
    hmac(sha256, await existingKey(book.device), `backup code after ${passphraseSetAt} ${lastBackupAt}`),
  );
}

export async function keepPassphrase(book: Book, passphrase: string) {
  const key = checkedKey(passphrase);
  // In this order, so that a full disk does not refuse a passphrase which the keystore has already taken.
  await saveSettings(book, { passphraseSetAt: book.device.clock.now().toISOString() });
  await book.device.passphraseStore.save(key);
  await book.write(async (tx) => void (await tx.local.update(appLock).set({ guardsPassphrase: true }))).catch(() => {});
}

/** If the phone has lost it, the app goes back to asking for one. */
export async function keptPassphrase(book: Book) {
  const passphrase = await book.device.passphraseStore.read();
  if (passphrase) return passphrase;
  await saveSettings(book, { passphraseSetAt: null });
  throw new Refusal('backup.passphraseLost');
}

/** Opens a backup under each key that what was typed may stand for. */
export async function underPassphrase<Opened>(typed: string, open: (key: string) => Promise<Opened>) {
  for (const key of keysToTry(typed))
    try {
      return await open(key);
    } catch (error) {
      if (faultOf(error).key !== 'backup.cannotOpen') throw error;
    }
  throw cannotOpen();
}
