// Photos as plain files, when the user sends them out.
import { toByteArray } from 'base64-js';
import { and, isNotNull, sql } from 'drizzle-orm';

import { fileNameOf } from '@/rules/fileName';
import { PHOTO_OWNERS } from '@/rules/photos';
import { photos } from '@/schema';
import type { ExportedFile } from '@/services/area';
import { live, ownersLive } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { recordNames } from '@/services/export/recordNames';
import { listTitle } from '@/services/export/words';
import { removedAfter } from '@/services/leftovers';
import { Refusal } from '@/utils/refusal';

import { photoJpeg } from './photos';

async function bytesOf(reader: Reader, id: string) {
  const jpeg = await photoJpeg(reader, { id, part: 'image' });
  if (jpeg === null) throw new Refusal('errors.gone');
  return toByteArray(jpeg);
}

export async function sharePhoto(reader: Reader, { id, name }: { id: string; name: string }) {
  const { device } = reader;
  const bytes = await bytesOf(reader, id);
  const path = device.files.pathOf('scratch', fileNameOf([name], 'jpg'));
  await removedAfter(device, path, async () => {
    await device.files.write(path, bytes);
    await device.files.share(path, 'image/jpeg');
  });
}

/** The photos of every live record, each under its record's name. */
export async function photoFiles(reader: Reader) {
  const files: ExportedFile[] = [];
  for (const { column, target } of PHOTO_OWNERS) {
    const ownerId = sql<string>`${sql.identifier(column)}`;
    const rows = await reader.db
      .select({ id: photos.id, ownerId })
      .from(photos)
      .where(and(isNotNull(ownerId), live(photos), ownersLive(photos)))
      .orderBy(photos.createdAt, photos.id);
    const names = await recordNames(
      reader,
      target,
      rows.map((row) => row.ownerId),
    );
    for (const row of rows)
      files.push({
        folders: [listTitle(photos), listTitle(target)],
        name: names.get(row.ownerId) ?? '',
        extension: 'jpg',
        read: () => bytesOf(reader, row.id),
      });
  }
  return files;
}
