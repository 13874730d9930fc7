import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { v4 } from 'uuid';

import { openBook } from '@/services/book';

import { createNodeDevice, type NodeDevice, type NodeDeviceOptions } from '.';
import { renewIdentity } from '../standIns/identity';
import { hurry } from './betweenBooks';

declare const afterEach: (cleanUp: () => Promise<void>) => void;
declare const expect: { getState(): { currentTestName?: string } };

const NOW = '2027-01-20T09:41:00';

const opened: (() => Promise<void>)[] = [];
let uuids = 0;
afterEach(async () => {
  uuids = 0;
  for (const dispose of opened.splice(0)) await dispose();
});

/** A test gets the same ids in every run, so rows that tie come in the same order. */
const uuid = () => v4({ random: createHash('md5').update(`${expect.getState().currentTestName} ${uuids++}`).digest() });

async function bookOn(device: NodeDevice) {
  const book = await openBook(device);
  opened.push(() => book.close().finally(device.removeFolder));
  return { ...book, device };
}

/** A book made as at a first launch, under a key of its own. Its migrations take longer than most tests. */
export const newTestBook = () => bookOn(createNodeDevice({ now: NOW }));

async function readEmptyBook() {
  const { close, device } = await newTestBook();
  await close();
  return { key: (await device.keystore.read())!, bytes: readFileSync(device.storage.path) };
}

let emptyBook: ReturnType<typeof readEmptyBook> | undefined;

/**
 * For Jest: an empty encrypted book on a phone of its own, stopped at 20 January 2027, and removed after the test. Each
 * is a copy of one book, under an id of its own.
 */
export async function testBook(options?: NodeDeviceOptions) {
  const { key, bytes } = await (emptyBook ??= readEmptyBook());
  const device = createNodeDevice({ now: NOW, ...options });
  device.crypto.uuid = uuid;
  await device.keystore.save(key);
  writeFileSync(device.storage.path, bytes);
  const book = await bookOn(device);
  await renewIdentity(book);
  return book;
}

/** Several of them, in a hurry. */
export async function testPhones(count: number) {
  const books = [];
  while (books.length < count) books.push(await testBook());
  await Promise.all(books.map(hurry));
  return books;
}
