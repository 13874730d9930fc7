import { count, gt, sql } from 'drizzle-orm';

import { MAX_MERGED_PHOTOS_MB, MAX_PHOTO_BYTES, MAX_PHOTOS_MB, MAX_PHOTOS_OF_RECORD } from '@/constants/limits';
import { photos, type RecordRef } from '@/schema';
import type { Reader, Tx } from '@/services/db/types';
import { Refusal, type Fault } from '@/utils/refusal';

import { photoIds } from './photos';

export const MEGABYTE = 2 ** 20;

/** Deleted photos count until they are deleted for ever. */
export async function photoSpace({ db }: Reader) {
  const [all] = await db
    .select({ count: count(), bytes: sql<number>`total(${photos.size})` })
    .from(photos)
    .where(gt(photos.size, 0));
  return { count: all!.count, megabytes: all!.bytes / MEGABYTE };
}

/** Its two JPEGs, in base64. */
const MOST_STORED_MB = (2 * MAX_PHOTO_BYTES * (4 / 3)) / MEGABYTE;

/** The limit that keeps a record from taking another photo. */
export async function limitReached(reader: Reader, record: RecordRef): Promise<Fault | null> {
  if ((await photoIds(reader, record)).length >= MAX_PHOTOS_OF_RECORD)
    return { key: 'photos.recordFull', values: { most: MAX_PHOTOS_OF_RECORD } };
  const full = (await photoSpace(reader)).megabytes + MOST_STORED_MB > MAX_PHOTOS_MB;
  return full ? { key: 'photos.bookFull', values: { most: MAX_PHOTOS_MB } } : null;
}

/** Phones that each kept to the limit may pass it together, but never so far that a backup could not hold them. */
export async function refuseOverfullMerge(tx: Tx) {
  if (tx.written.has(photos) && (await photoSpace(tx)).megabytes > MAX_MERGED_PHOTOS_MB)
    throw new Refusal('photos.tooManyTogether', { values: { most: MAX_MERGED_PHOTOS_MB } });
}
