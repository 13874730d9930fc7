import { MAX_PICTURE_FILE_MB } from '@/constants/limits';
import { photoColumnFor } from '@/rules/photos';
import { photos, tableNamed, type RecordRef } from '@/schema';
import { save } from '@/services/db/records';
import { findRecord } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { Picture } from '@/types/device/pictures';
import { Refusal } from '@/utils/refusal';

import { shrink } from './shrink';
import { limitReached, MEGABYTE } from './space';

/** The resizer's own word for a full disk differs by phone and language, so the app looks first. */
const WORKING_BYTES = 5 * MEGABYTE;

async function checkRoom(reader: Reader, record: RecordRef) {
  if (!photoColumnFor(record.table) || !(await findRecord(reader, tableNamed(record.table), record.id)))
    throw new Refusal('errors.gone');
  const limit = await limitReached(reader, record);
  if (limit) throw new Refusal(limit.key, limit);
  if ((await reader.device.files.freeBytes()) < WORKING_BYTES) throw new Refusal('errors.diskFull');
}

/** Keeps the picture that `source` gives, which is not asked if there is no room. `null` if it gives none. */
export async function addPhoto(book: Book, record: RecordRef, source: () => Promise<Picture | null>) {
  await checkRoom(book, record);
  const picture = await source();
  if (!picture) return null;
  const jpegs = await shrink(picture).finally(() => picture.release());
  return book.write(async (tx) => {
    await checkRoom(tx, record);
    return save(tx, photos, { [photoColumnFor(record.table)!]: record.id, ...jpegs });
  });
}

/** `null` when the user cancels. */
export async function pickPicture({ device: { files, pictures } }: Reader) {
  const mostBytes = MAX_PICTURE_FILE_MB * MEGABYTE;
  const file = await files.pick(mostBytes, 'image/*');
  if (!file) return null;
  try {
    if (file.size > mostBytes) throw new Refusal('photos.tooLarge', { values: { most: MAX_PICTURE_FILE_MB } });
    const picture = await pictures.open(file.path);
    if (!picture) throw new Refusal('photos.notAPicture');
    return picture;
  } finally {
    await files.remove(file.path);
  }
}
