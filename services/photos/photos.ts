// Only `photoJpeg` reads a photo's bytes.
import { and, eq, sql } from 'drizzle-orm';

import { dayOf } from '@/rules/dates';
import { ownerOf, PHOTO_OWNERS, photoColumnFor } from '@/rules/photos';
import { photos, type RecordRef, type Row } from '@/schema';
import { describeRecord, describeWritten } from '@/services/anyRecord';
import { idsOf } from '@/services/db/follow';
import { findRecord, live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Line } from '@/types/line';

/** A record's photos, the oldest first. */
export async function photoIds({ db }: Reader, { table, id }: RecordRef) {
  const column = photoColumnFor(table);
  if (!column) return [];
  const its = and(eq(sql.identifier(column), id), live(photos));
  return idsOf(await db.select({ id: photos.id }).from(photos).where(its).orderBy(photos.createdAt, photos.id));
}

/** In base64. `null` if the photo is gone. */
export async function photoJpeg({ db }: Reader, { id, part }: { id: string; part: 'thumbnail' | 'image' }) {
  const [row] = await db
    .select({ jpeg: photos[part] })
    .from(photos)
    .where(and(eq(photos.id, id), live(photos)));
  return row?.jpeg ?? null;
}

export async function photosOf(reader: Reader, record: RecordRef) {
  const jpegs = await Promise.all(
    (await photoIds(reader, record)).map((id) => photoJpeg(reader, { id, part: 'image' })),
  );
  return jpegs.filter((jpeg) => jpeg !== null);
}

/** The id of every record that has a photo, in one text: a list looks up a dozen, and a thousand rows would slow it. */
export async function recordsWithPhotos({ db }: Reader) {
  const lists = PHOTO_OWNERS.map(
    ({ column }) => `(select group_concat(${column}) from photos where ${column} > '' and deletedAt is null)`,
  );
  return (await db.values<string[]>(sql.raw(`select ${lists.join()}`)))[0]!.filter(Boolean).join();
}

const dayAdded = ({ createdAt }: Row<typeof photos>) => dayOf(new Date(createdAt));

/** A photo's record, and the others beside it. */
export async function photoPage(reader: Reader, id: string) {
  const photo = await findRecord(reader, photos, id);
  const owner = photo && ownerOf(photo);
  const line = owner && (await describeRecord(reader, owner));
  return line ? { id, title: line.title, date: dayAdded(photo), ids: await photoIds(reader, owner) } : null;
}

export type PhotoPage = NonNullable<Awaited<ReturnType<typeof photoPage>>>;

export async function photoLine(reader: Reader, photo: Row<typeof photos>): Promise<Line> {
  const owner = ownerOf(photo);
  const line = owner && (await describeWritten(reader, owner));
  return {
    id: photo.id,
    icon: 'image',
    tone: 'info',
    title: [{ key: 'photos.photo' }, line?.title],
    date: dayAdded(photo),
    link: { screen: 'Photo', params: { id: photo.id } },
  };
}
