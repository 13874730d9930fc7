import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { testBook } from '@/dev/node/testBook';
import { people } from '@/schema';

import { destroyBook, openBook } from '@/services/book';
import { save } from './records';

const filesOf = ({ folder }) =>
  readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());

async function used() {
  const book = await testBook();
  await book.write((tx) => save(tx, people, { name: 'Murugesan' }));
  return book;
}

test('neither the file nor its journal shows any text, and the book opens again', async () => {
  const book = await used();
  for (const path of filesOf(book.device))
    expect(readFileSync(path, 'latin1')).not.toMatch(/Murugesan|SQLite format|CREATE TABLE/);
  await book.close();
  const again = await openBook(book.device);
  expect(await again.db.select().from(people)).toMatchObject([{ name: 'Murugesan' }]);
  await again.close();
});

test('an ordinary launch writes nothing to the disk', async () => {
  const book = await used();
  await book.close();
  const again = await openBook(book.device);
  expect(statSync(`${book.device.storage.path}-wal`).size).toBe(0);
  await again.close();
});

test.each([
  ['errors.keyLost', ({ device }) => device.keystore.forget()],
  ['errors.keyBusy', ({ device }) => device.script.set({ keystoreBusy: true })],
  ['not a database', ({ device }) => device.keystore.save('0'.repeat(64))],
  ['errors.updateFirst', (book) => book.exclusive(({ query }) => query('PRAGMA user_version = 999'))],
  ['errors.notEncrypted', ({ device }) => (device.storage.encrypts = async () => false)],
  ['not a database', (book) => book.close().then(() => writeFileSync(book.device.storage.path, 'x'.repeat(9000)))],
])('%s leaves the file and the key as they were', async (message, spoil) => {
  const book = await used();
  const { device } = book;
  await spoil(book);
  await book.close();
  const state = () => [readFileSync(device.storage.path, 'base64'), device.script.get().key];
  const before = state();
  expect(await openBook(device).catch((error) => error.message)).toContain(message);
  expect(state()).toEqual(before);
});

test('a full disk does not keep the book from being read', async () => {
  const book = await used();
  await book.close();
  book.device.script.set({ diskFull: true });
  const again = await openBook(book.device);
  expect(await again.db.select().from(people)).toHaveLength(1);
  await again.close();
});

test('with no room for the shared-memory file the book opens alone, and shares again once there is', async () => {
  const book = await used();
  const { storage } = book.device;
  await book.close();
  const noRoom = { query: () => Promise.reject(new Error('disk I/O error')), close: async () => {} };
  jest.spyOn(storage, 'open').mockResolvedValueOnce(noRoom);
  const again = await openBook(book.device);
  expect(await again.db.select().from(people)).toHaveLength(1);
  expect(filesOf(book.device)).not.toContain(`${storage.path}-shm`);
  expect(await again.aside((query) => query('select name from people'))).toEqual([['Murugesan']]);
  await again.close();
});

test('deleting all data leaves no file and no key', async () => {
  const book = await used();
  const { files, keystore } = book.device;
  await files.write(files.pathOf('kept', 'copy'), new Uint8Array(4));
  await book.close();
  await destroyBook(book.device);
  expect([filesOf(book.device), await keystore.read()]).toEqual([[], null]);
});
