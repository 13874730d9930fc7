import { dayOf, timeOf } from '@/rules/dates';
import { isLongEnough, MIN_PASSPHRASE_LENGTH, passphraseKey } from '@/rules/passphrase';
import type { Book } from '@/services/db/types';
import { saveSettings } from '@/services/settings';
import { Refusal } from '@/utils/refusal';

import { valueOf, writeBackupFile, type OnProgress } from './file';

const MIME_TYPE = 'application/octet-stream';

/** A checked file in the scratch folder. It is no backup until it has left the app. */
export interface MadeBackup {
  name: string;
  path: string;
  bytes: number;
  madeAt: string;
  /** The last write that it holds. */
  seq: number;
}

export async function makeBackup(
  book: Book,
  { passphrase, onProgress }: { passphrase: string; onProgress?: OnProgress },
): Promise<MadeBackup> {
  if (!isLongEnough(passphrase))
    throw new Refusal('backup.tooShort', { field: 'passphrase', values: { least: MIN_PASSPHRASE_LENGTH } });
  const { files, clock } = book.device;
  return book.exclusive(async ({ query }) => {
    const now = clock.now();
    const name = `suvadi-${dayOf(now)}-${timeOf(now).replace(':', '')}.suvadi`;
    const path = files.pathOf('scratch', name);
    const madeAt = now.toISOString();
    await writeBackupFile({ query, files }, { path, key: passphraseKey(passphrase) }, { madeAt, onProgress });
    const seq = Number(await valueOf(query, 'select seq from writeCounter'));
    return { name, path, madeAt, seq, bytes: (await files.size(path))! };
  });
}

export const noteBackedUp = (book: Book, { madeAt, seq }: MadeBackup) =>
  saveSettings(book, { lastBackupAt: madeAt, lastBackupSeq: seq });

/** False when the user cancels. */
export async function saveBackupToFolder(book: Book, backup: MadeBackup) {
  const saved = await book.device.files.saveToFolder(backup.path, MIME_TYPE);
  if (saved) await noteBackedUp(book, backup);
  return saved;
}

/** The phone does not tell whether the file was sent, so this notes nothing. */
export const shareBackup = (book: Book, { path }: MadeBackup) => book.device.files.share(path, MIME_TYPE);
