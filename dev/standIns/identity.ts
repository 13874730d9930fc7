import type { Book } from '@/services/db/types';

/** Makes a copy of an empty book another phone's. */
export const renewIdentity = (book: Book) =>
  book.write(async (tx) => {
    await tx.query('update settings set deviceId = ?', [book.device.crypto.uuid()]);
    await tx.query('update writeCounter set writer = null');
  });
