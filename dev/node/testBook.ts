import { readFileSync, writeFileSync } from 'node:fs';

import { openBook } from '@/services/book';

import { createNodeDevice, type NodeDevice, type NodeDeviceOptions } from '.';
import { hurry } from './betweenBooks';

declare const afterEach: (cleanUp: () => Promise<void>) => void;

const opened: (() => Promise<void>)[] = [];
afterEach(async () => {
  for (const dispose of opened.splice(0)) await dispose();
});

const NOW = '2027-01-20T09:41:00';

async function bookOn(device: NodeDevice) {
  const book = await openBook(device);
  opened.push(() => book.close().finally(device.removeFolder));
  return { ...book, device };
}

/** For Jest: an empty encrypted book on a phone of its own, stopped at 20 January 2027, and removed after the test. */
export const testBook = (options?: NodeDeviceOptions) => bookOn(createNodeDevice({ now: NOW, ...options }));

let emptyBook: { key: string; bytes: Buffer } | undefined;

/** Several of them, in a hurry: each is a copy of one empty book, under an id of its own. */
export async function testPhones(count: number) {
  if (!emptyBook) {
    const { close, device } = await testBook();
    await close();
    emptyBook = { key: (await device.keystore.read())!, bytes: readFileSync(device.storage.path) };
  }
  const books = [];
  while (books.length < count) {
    const device = createNodeDevice({ now: NOW });
    await device.keystore.save(emptyBook.key);
    writeFileSync(device.storage.path, emptyBook.bytes);
    const book = await bookOn(device);
    await hurry(book);
    await book.write(async (tx) => {
      await tx.query('update settings set deviceId = ?', [device.crypto.uuid()]);
      await tx.query('update writeCounter set writer = null');
    });
    books.push(book);
  }
  return books;
}
