import { nameOf, photos, references, type RecordRef, type RecordTableName } from '@/schema';
import type { PictureSize } from '@/types/device/pictures';

/** The columns of a photo that can name its record. */
export const PHOTO_OWNERS = references.filter(({ table }) => table === photos);

/** Nothing for a table whose records hold no photos. */
export const photoColumnFor = (table: RecordTableName) =>
  PHOTO_OWNERS.find(({ target }) => nameOf(target) === table)?.column;

export function ownerOf(photo: Record<string, unknown>): RecordRef | undefined {
  const owner = PHOTO_OWNERS.find(({ column }) => photo[column]);
  return owner && { table: nameOf(owner.target), id: photo[owner.column] as string };
}

/** The longest side that every phone can draw. */
const LONGEST_SIDE = 4096;

/** Goes by area, so that a long strip from a till stays as sharp as a page. Nothing is enlarged. */
export function shrunkTo({ width, height }: PictureSize, pixels: number): PictureSize {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)), LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A phone keeps the picture at such an address in memory only. */
export const jpegAddress = (base64: string) => `data:image/jpeg;base64,${base64}`;
