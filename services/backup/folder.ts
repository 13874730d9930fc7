// The daily backup to a folder that was chosen once.
import { desc, eq } from 'drizzle-orm';

import { dayOf } from '@/rules/dates';
import { folderBackups, settings, type Row } from '@/schema';
import { usedBytes } from '@/services/db/space';
import type { Book, Reader } from '@/services/db/types';
import { readSettings, saveSettings } from '@/services/settings';
import { Refusal } from '@/utils/refusal';

import { makeBackup, MIME_TYPE } from './export';
import { requireRoom } from './room';
import { hasChangesAfter } from './status';

const FILES_KEPT = 3;

type FolderBackup = Row<typeof folderBackups>;

const listFiles = ({ db }: Reader) => db.select().from(folderBackups).orderBy(desc(folderBackups.id)).all();
const isWhole = ({ seq }: FolderBackup) => seq !== null;

export const lastFolderBackup = async (reader: Reader) => (await listFiles(reader)).find(isWhole) ?? null;

/** Files in the folder that was chosen before are left there for good. */
export async function chooseBackupFolder(book: Book) {
  const backupFolder = await book.device.lastingFolders?.pick();
  if (!backupFolder) return;
  await book.write(async (tx) => {
    if ((await readSettings(tx)).backupFolder?.address !== backupFolder.address) await tx.local.delete(folderBackups);
    await tx.local.update(settings).set({ backupFolder });
  });
}

export const stopFolderBackups = (book: Book) => saveSettings(book, { backupFolder: null });

async function isDue(book: Book, passphraseSetAt: string | null) {
  const last = await lastFolderBackup(book);
  if (!last || !passphraseSetAt) return true;
  if (last.madeAt < passphraseSetAt && passphraseSetAt <= book.device.clock.now().toISOString()) return true;
  return dayOf(new Date(last.madeAt)) !== book.today() && hasChangesAfter(book, last.seq!);
}

function refuseFolder(): never {
  throw new Refusal('backup.folderFailed');
}

async function removeFiles(book: Book, unwanted: FolderBackup[]) {
  for (const { id, address } of unwanted) {
    await book.device.lastingFolders!.remove(address).catch(refuseFolder);
    await book.write(async (tx) => void (await tx.local.delete(folderBackups).where(eq(folderBackups.id, id))));
  }
}

export async function backUpToFolderIfDue(book: Book) {
  const { files, lastingFolders } = book.device;
  const { backupFolder, passphraseSetAt } = await readSettings(book);
  if (!lastingFolders || !backupFolder || !(await isDue(book, passphraseSetAt))) return;
  await requireRoom(files, await book.exclusive(({ query }) => usedBytes(query)));
  const { name, path, madeAt, seq } = await makeBackup(book, { scratchName: 'for-the-folder' });
  try {
    const address = await lastingFolders.create(backupFolder.address, name, MIME_TYPE).catch(refuseFolder);
    const itsRow = eq(folderBackups.address, address);
    // Listed before it is filled, so that a file cut short by a kill is removed the next time.
    await book.write(async (tx) => {
      await tx.local.delete(folderBackups).where(itsRow);
      await tx.local.insert(folderBackups).values({ address, madeAt });
    });
    await lastingFolders.fill(address, path).catch(refuseFolder);
    await book.write(async (tx) => void (await tx.local.update(folderBackups).set({ seq }).where(itsRow)));
  } finally {
    await files.remove(path);
  }
  const all = await listFiles(book);
  const kept = all.filter(isWhole).slice(0, FILES_KEPT);
  await removeFiles(
    book,
    all.filter((file) => !kept.includes(file)),
  );
}
