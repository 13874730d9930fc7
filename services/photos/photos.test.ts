import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';

import { MAX_PHOTOS_OF_RECORD } from '@/constants/limits';
import { allRows, backupBytes, restoreBytes, syncOverPipe } from '@/dev/node/betweenBooks';
import { testPhones } from '@/dev/node/testBook';
import { noteId, pass, writeNote } from '@/dev/node/testNotes';
import { loadSampleHousehold } from '@/dev/sample';
import { sampleDebt } from '@/dev/sample/loans';
import receipt from '@/dev/sample/receipt.json';
import { PLACE_TAKEN, sidewaysJpeg } from '@/dev/sample/sidewaysJpeg';
import { busiestIds } from '@/dev/sample/visits';
import { wordsIn } from '@/locales/words';
import { PHOTO_OWNERS, photoColumnFor, shrunkTo } from '@/rules/photos';
import { nameOf, notes, photos } from '@/schema';
import { bringBackRecord, deleteRecord, undo } from '@/services/anyRecord';
import { goBackToSnapshot } from '@/services/backup/replace';
import { makeSnapshot } from '@/services/backup/snapshots';
import { rebuildDerived } from '@/services/db/rebuild';
import { save } from '@/services/db/records';
import { deleteEffects } from '@/services/deleteEffects';
import { saveExport } from '@/services/export/file';
import { readConflict, settleConflict } from '@/services/merge/conflicts';
import { restoreDeleted } from '@/services/merge/deletedSince';
import { moveReferences } from '@/services/merge/twins/join';
import { saveNote } from '@/services/planner/notes';
import { printSubject } from '@/services/print/print';
import { deleteAllForEver, listDeleted } from '@/services/recentlyDeleted';
import { faultOf } from '@/utils/refusal';

import { addPhoto, pickPicture } from './add';
import { photoIds, photoPage, photosOf, recordsWithPhotos } from './photos';
import { shrink } from './shrink';
import { limitReached, photoSpace } from './space';

jest.mock('@/constants/limits', () => ({
  ...jest.requireActual('@/constants/limits'),
  MAX_PICTURE_FILE_MB: 1,
  MAX_PHOTOS_MB: 2,
  MAX_MERGED_PHOTOS_MB: 4,
}));

const note = { table: 'notes', id: noteId(1) };
const photo = (id) => ({ table: 'photos', id });
const sql = (book, text) => book.exclusive(({ query }) => query(text));

async function phones(count) {
  const books = await testPhones(count);
  await writeNote(books[0], 1, 'பட்டா');
  return books;
}

async function attach(book, { table, id: ownerId } = note, bytes = 3000) {
  const image = randomBytes(bytes).toString('base64');
  book.device.clock.advance(1);
  const draft = { [photoColumnFor(table)]: ownerId, image, thumbnail: image.slice(0, 2000) };
  const { value: id } = await book.write((tx) => save(tx, photos, draft));
  return { id, image };
}

async function attachMany(book, count, bytes) {
  const images = [];
  while (images.length < count) images.push((await attach(book, note, bytes)).image);
  return images;
}

function pick(book, bytes) {
  book.device.files.toPick.splice(0, 1, { name: 'IMG.jpg', bytes });
  return addPhoto(book, note, () => pickPicture(book));
}

async function deleteForGood(book, record) {
  await deleteRecord(book, record);
  await deleteAllForEver(book);
}

async function sync(a, b) {
  expect(await syncOverPipe(a, b)).toMatchObject([{ confirmed: true }, { confirmed: true }]);
  expect(await allRows(a)).toEqual(await allRows(b));
}

test('a picked picture is kept upright and without its place, and no file holds it in plain', async () => {
  const [book] = await phones(1);
  const { files, pictures, folder } = book.device;
  await pick(book, sidewaysJpeg());
  await makeSnapshot(book);
  const [image] = await photosOf(book, note);
  const jpeg = Buffer.from(image, 'base64');
  expect([sidewaysJpeg().includes(PLACE_TAKEN), jpeg.includes(PLACE_TAKEN)]).toEqual([true, false]);
  expect(await files.list('scratch')).toEqual([]);
  const stored = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const disk = Buffer.concat(stored.map(({ parentPath, name }) => readFileSync(join(parentPath, name))));
  expect([disk.includes(jpeg.subarray(0, 24)), disk.includes(image.slice(0, 24))]).toEqual([false, false]);

  await files.write(files.pathOf('scratch', 'kept'), jpeg);
  expect(await pictures.open(files.pathOf('scratch', 'kept'))).toMatchObject({ width: 32, height: 64 });
});

test('a picture loses quality before pixels, and only until it is small enough', async () => {
  const toJpeg = jest.fn(async ({ width, height }, quality) => 'A'.repeat((width * height * quality) / 3));
  const { image } = await shrink({ width: 3000, height: 4000, toJpeg });
  expect(toJpeg.mock.calls.map(([{ height }, quality]) => `${height} at ${quality}`)).toEqual([
    '2000 at 0.6',
    '2000 at 0.4',
    '1633 at 0.4',
    '258 at 0.5',
  ]);
  expect(Math.round((image.length * 0.75) / 1024)).toBe(195);
  expect(shrunkTo({ width: 600, height: 800 }, 3e6)).toEqual({ width: 600, height: 800 });
  expect(shrunkTo({ width: 1, height: 20_000 }, 3e6)).toEqual({ width: 1, height: 4096 });
});

test('a bad file, a full disk, a limit and a deleted record are each refused in words, and change nothing', async () => {
  const [book] = await phones(1);
  const { files, script } = book.device;
  async function refusal(bytes = sidewaysJpeg()) {
    const before = await allRows(book);
    const { key } = await pick(book, bytes).catch(faultOf);
    expect([await allRows(book), await files.list('scratch')]).toEqual([before, []]);
    return files.toPick.length > 0 ? `${key}, before picking` : key;
  }
  expect(await addPhoto(book, note, () => pickPicture(book))).toBeNull();
  expect(await refusal(Buffer.from('%PDF-1.7'))).toBe('photos.notAPicture');
  expect(await refusal(Buffer.alloc(0))).toBe('photos.notAPicture');
  expect(await refusal(Buffer.alloc(2 ** 20 + 1))).toBe('photos.tooLarge');
  script.set({ diskFull: true });
  expect(await refusal()).toBe('errors.diskFull, before picking');
  script.set({ diskFull: false });

  await attachMany(book, MAX_PHOTOS_OF_RECORD, 60_000);
  expect(await refusal()).toBe('photos.recordFull, before picking');
  for (const id of (await photoIds(book, note)).slice(10)) await deleteRecord(book, photo(id));
  expect(await refusal()).toBe('photos.bookFull, before picking');
  await deleteAllForEver(book);
  expect([await limitReached(book, note), (await photoSpace(book)).count]).toEqual([null, 10]);
  await deleteRecord(book, note);
  expect(await refusal()).toBe('errors.gone, before picking');
});

test('lists, the bin, undo, a move and a rebuild neither read nor copy the bytes, and keep them', async () => {
  const [book] = await phones(1);
  const { id, image } = await attach(book);
  const { storage } = book.device;
  const { open } = storage;
  const carriers = [];
  storage.open = async (key) => {
    const driver = await open(key);
    async function query(text, values) {
      const rows = await driver.query(text, values);
      if (JSON.stringify([values, rows]).includes(image.slice(0, 50))) carriers.push(text);
      return rows;
    }
    return { ...driver, query };
  };
  await book.whileClosed(async () => {});

  expect(await recordsWithPhotos(book)).toBe(note.id);
  expect(await photoPage(book, id)).toMatchObject({ title: 'பட்டா', ids: [id] });
  expect((await deleteEffects(book, note)).dependants).toMatchObject([{ count: 1, owned: true }]);
  await undo(book, (await deleteRecord(book, photo(id))).undo);
  await deleteRecord(book, photo(id));
  expect(await recordsWithPhotos(book)).toBe('');
  expect(wordsIn.en.say((await listDeleted(book, undefined, null)).items[0].title)).toBe('Photo · பட்டா');
  await deleteRecord(book, note);
  await bringBackRecord(book, photo(id));
  await writeNote(book, 2, 'its twin');
  await book.write((tx) => moveReferences(tx, notes, new Map([[note.id, noteId(2)]])));
  await book.write(rebuildDerived);
  await sql(book, 'select content from rowVersions');
  expect(carriers).toEqual([]);

  expect(await photosOf(book, { ...note, id: noteId(2) })).toEqual([image]);
  await deleteForGood(book, { ...note, id: noteId(2) });
  expect(await sql(book, 'select thumbnail, image from photos')).toEqual([['', '']]);
  expect(carriers).toHaveLength(1);
});

test('photos from both phones travel by sync and by backup, and so do their deletes', async () => {
  const [a, b, c] = await phones(3);
  const images = await attachMany(a, 23);
  await sync(a, b);
  pass(1, a, b);
  const last = await attach(b);
  await sync(a, b);
  await restoreBytes(c, await backupBytes(a), 'replace');
  for (const book of [a, b, c]) expect(await photosOf(book, note)).toEqual([...images, last.image]);

  await deleteRecord(a, photo(last.id));
  await sync(a, b);
  expect(await photosOf(b, note)).toEqual(images);
  await bringBackRecord(b, photo(last.id));
  await sync(a, b);
  expect(await photosOf(a, note)).toEqual([...images, last.image]);
  await deleteForGood(a, note);
  await sync(a, b);
  expect([(await photoSpace(b)).count, await sql(b, 'select id from bytesAside')]).toEqual([0, []]);
});

test('a record deleted for ever on one phone, while the other added a photo, can come back with every photo', async () => {
  const [a, b] = await phones(2);
  const first = await attach(a);
  await sync(a, b);
  pass(1, a, b);
  await deleteForGood(a, note);
  const second = await attach(b);
  await sync(a, b);

  const { questions, parts } = await readConflict(a, note.id);
  expect(parts.count).toBe(2);
  await settleConflict(a, { id: note.id, picks: [questions[0].find(({ deleted }) => !deleted).key] });
  await sync(a, b);
  for (const book of [a, b]) expect(await photosOf(book, note)).toEqual([first.image, second.image]);
  expect(await photoPage(b, first.id)).toMatchObject({ title: 'பட்டா' });
});

test('a photo that was deleted for ever comes back from a merged backup, without waiting in memory', async () => {
  const [book] = await phones(1);
  const { image } = await attach(book);
  const backup = await backupBytes(book);
  await deleteForGood(book, note);
  const { deletedSince } = await restoreBytes(book, backup, 'merge');
  expect(JSON.stringify(deletedSince)).not.toContain(image.slice(0, 50));
  await restoreDeleted(book, { rows: deletedSince.rows, id: null });
  expect(await photosOf(book, note)).toEqual([image]);
  await deleteForGood(book, note);
  expect(await sql(book, 'select id from bytesAside')).toEqual([]);
});

test('a merge that would outgrow a backup is refused', async () => {
  const [a, b] = await phones(2);
  for (const book of [a, b]) await attachMany(book, 6, 300_000);
  const before = await allRows(a);
  expect(await syncOverPipe(a, b)).toMatchObject(Array(2).fill({ key: 'photos.tooManyTogether' }));
  expect(await allRows(a)).toEqual(before);
});

test('a week of snapshots holds the photos once, and going back keeps them', async () => {
  const [book] = await phones(1);
  const { files } = book.device;
  const images = await attachMany(book, 10, 300_000);
  for (let day = 0; day < 7; day++) {
    pass(24 * 60, book);
    await makeSnapshot(book);
  }
  const sizes = await Promise.all((await files.list('kept')).map((name) => files.size(files.pathOf('kept', name))));
  expect(sizes.filter((size) => size > 1e6)).toHaveLength(1);
  expect(Math.max(...sizes)).toBeLessThan(5e6);
  await goBackToSnapshot(book, { id: 7 });
  expect(await photosOf(book, note)).toEqual(images);
});

test('a new note whose text is cleared stays for its photo', async () => {
  const [book] = await phones(1);
  const { id } = await attach(book);
  await saveNote(book, { id: note.id, isNew: true, title: '' });
  expect(await photoPage(book, id)).not.toBeNull();
});

test('the ZIP has the photos of every kind of live record, and a statement has them only when asked', async () => {
  const [book] = await phones(1);
  await loadSampleHousehold(book);
  await attach(book);
  await deleteRecord(book, note);
  const ids = await busiestIds((text) => sql(book, text));
  const images = [receipt.image];
  for (const table of PHOTO_OWNERS.map(({ target }) => nameOf(target)).concat('chits'))
    images.push((await attach(book, { table, id: ids[table] })).image);
  await saveExport(book, { lang: 'en' });
  const entries = Object.entries(unzipSync(book.device.files.saved[0].bytes)).filter(([name]) => /Photos/.test(name));
  expect(entries.map(([, bytes]) => Buffer.from(bytes).toString('base64')).sort()).toEqual(images.sort());
  for (const [name] of entries) expect(name).toMatch(/^Photos\/[^/]+\/[^/]+\.jpg$/);

  const print = jest.spyOn(book.device.printer, 'print');
  for (const withPhotos of [false, true]) {
    const subject = { kind: 'loan', loanId: sampleDebt('chain'), withPhotos };
    await printSubject(book, { subject, lang: 'ta', to: 'printer' });
    expect(print.mock.lastCall[0].includes(receipt.image)).toBe(withPhotos);
  }
});
