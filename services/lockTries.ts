// The count of wrong PINs. When the book cannot be written it goes into the name of an empty file, which takes no space.
import { appLock, type Row } from '@/schema';
import type { Files } from '@/types/device/files';

import type { Book } from './db/types';

type Tries = Pick<Row<typeof appLock>, 'failures' | 'waitMs'>;

/** The file's name while the book holds the count. */
const UNUSED = 'tries';

const currentName = async (files: Files) => (await files.list('kept')).find((name) => name.startsWith(UNUSED));

async function nameFile(files: Files, name: string) {
  const current = await currentName(files);
  if (!current) await files.write(files.pathOf('kept', name), new Uint8Array());
  else if (current !== name) await files.move(files.pathOf('kept', current), files.pathOf('kept', name));
}

/** The lock with its latest count, if it is on. */
export async function readTries({ db, device }: Book) {
  const [row] = await db.select().from(appLock);
  const [, failures, waitMs] = (await currentName(device.files))?.split('_') ?? [];
  return row && failures ? { ...row, failures: Number(failures), waitMs: Number(waitMs) } : row;
}

/** Throws if the count could be stored nowhere. */
export async function storeTries(book: Book, tries: Tries) {
  const { files } = book.device;
  try {
    await book.write(async (tx) => void (await tx.local.update(appLock).set(tries)));
  } catch {
    return nameFile(files, [UNUSED, tries.failures, tries.waitMs].join('_'));
  }
  await nameFile(files, UNUSED).catch(async (error: unknown) => {
    // A missing file is harmless, but a file left with an older count would be trusted.
    if (await currentName(files)) throw error;
  });
}
