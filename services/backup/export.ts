import { dayOf, timeOf } from '@/rules/dates';
import { damaged, isDamage } from '@/services/db/damage';
import type { Book, OnProgress } from '@/services/db/types';
import { removedAfter } from '@/services/leftovers';
import { saveSettings } from '@/services/settings';

import { writeBackupFile } from './file';
import { checkedKey, keptPassphrase } from './passphrase';

export const MIME_TYPE = 'application/octet-stream';

/** A checked file in the scratch folder. It is no backup until it has left the phone. */
export interface MadeBackup {
  name: string;
  path: string;
  madeAt: string;
  /** The last write that it holds. */
  seq: number;
}

interface Making {
  /** By default, the one that the phone keeps. */
  passphrase?: string;
  /** The file's name in the scratch folder, if not the one that it is sent under. */
  scratchName?: string;
  onProgress?: OnProgress;
}

export async function makeBackup(
  book: Book,
  { passphrase, scratchName, onProgress }: Making = {},
): Promise<MadeBackup> {
  const key = checkedKey(passphrase ?? (await keptPassphrase(book)));
  const { files, clock } = book.device;
  return book.aside(async (query) => {
    const now = clock.now();
    const name = `suvadi-${dayOf(now)}-${timeOf(now).replace(':', '')}.suvadi`;
    const path = files.pathOf('scratch', scratchName ?? name);
    const madeAt = now.toISOString();
    const seq = await writeBackupFile({ query, files }, { path, key }, { madeAt, onProgress }).catch(
      (error: unknown) => {
        throw isDamage(error) ? damaged() : error;
      },
    );
    return { name, path, madeAt, seq };
  });
}

/** For when the user says that it has left the phone, which the phone itself does not tell. */
export const noteBackedUp = (book: Book, { madeAt, seq }: MadeBackup) =>
  saveSettings(book, { lastBackupAt: madeAt, lastBackupSeq: seq });

/** False when the user cancels. */
export const saveBackupToFolder = ({ device: { files } }: Book, { path }: MadeBackup) =>
  files.saveToFolder(path, MIME_TYPE).finally(() => files.remove(path));

export const shareBackup = ({ device }: Book, { path }: MadeBackup) =>
  removedAfter(device, path, () => device.files.share(path, MIME_TYPE));
