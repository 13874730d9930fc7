// Where photos and long notes meet damage, snapshots and "delete for ever".
import { randomBytes } from 'node:crypto';

import { allRows, backupBytes, restoreBytes, syncOverPipe } from '@/dev/node/betweenBooks';
import { zeroPage } from '@/dev/node/damage';
import { testPhones } from '@/dev/node/testBook';
import { deleteNote, noteId, pass, writeNote, writeNotes } from '@/dev/node/testNotes';
import { phoneOf } from '@/rules/edits';
import { notes, photos } from '@/schema';
import { readBackupFile } from '@/services/backup/file';
import { snapshotFile } from '@/services/backup/keptFiles';
import { purgeCopies } from '@/services/backup/purge';
import { goBackToSnapshot, undoReplace } from '@/services/backup/replace';
import { makeSnapshot } from '@/services/backup/snapshots';
import { openBook } from '@/services/book';
import { checkPages } from '@/services/db/damage';
import { remove, save } from '@/services/db/records';
import { photosOf } from '@/services/photos/photos';
import { photoSpace } from '@/services/photos/space';
import { deleteAllForEver } from '@/services/recentlyDeleted';

import { repairIfDamaged } from './repair';
import { unreadRepair } from './report';

const sql = (book, text) => book.exclusive(({ query }) => query(text));
const imagesOf = (book, number) => photosOf(book, { table: 'notes', id: noteId(number) });

async function attach(book, number) {
  const image = randomBytes(30_000).toString('base64');
  const draft = { noteId: noteId(number), image, thumbnail: image.slice(0, 2000) };
  return { image, id: (await book.write((tx) => save(tx, photos, draft))).value };
}

async function zeroEndOfLastRow(book, table) {
  const its = `name = '${table}' and pagetype = 'overflow'`;
  const page = Number(await sql(book, `select pageno from dbstat where ${its} order by path desc limit 1`));
  const { storage, keystore } = book.device;
  await book.whileClosed(async () => zeroPage(storage.path, await keystore.read(), page));
  expect(await sql(book, 'PRAGMA quick_check')).toEqual([['ok']]);
}

const sharedPhotos = (book) =>
  book.aside(async (query) =>
    readBackupFile({ query, files: book.device.files }, await snapshotFile(book.device, 'bulky'), async () =>
      (await query(`select image from backup.photos where image <> ''`)).flat(),
    ),
  );

test.each(['photos', 'notes'])(
  'a zeroed page at the end of one of the %s is noticed, reaches no backup or phone, and is repaired',
  async (table) => {
    const [book, other] = await testPhones(2);
    await book.write((tx) => save(tx, notes, { id: noteId(0), body: 'கடன் '.repeat(1000) }));
    await attach(book, 0);
    await makeSnapshot(book);
    const writer = () => sql(book, 'select writer from writeCounter').then(String);
    const [before, oldWriter] = [await allRows(book), await writer()];
    await zeroEndOfLastRow(book, table);

    await expect(book.aside(checkPages)).rejects.toThrow('backup.damaged');
    await expect(backupBytes(book)).rejects.toThrow('backup.damaged');
    expect(await syncOverPipe(book, other)).toEqual([{ key: 'backup.damaged' }, { key: 'sync.cut' }]);
    await repairIfDamaged(book);
    expect(await unreadRepair(book)).toMatchObject({ whole: true, restored: [{ table, count: 1 }] });
    expect(await allRows(book)).toEqual(before);
    await writeNote(book, 0, 'edited');
    expect([(await writer()) === oldWriter, phoneOf(await writer())]).toEqual([false, oldWriter]);
    await syncOverPipe(book, other);
    expect(await allRows(other)).toEqual(await allRows(book));
  },
);

test('a zeroed photo does not take the place of the snapshots’ sound one', async () => {
  const [book] = await testPhones(1);
  await writeNotes(book, 1);
  const { id, image } = await attach(book, 0);
  await makeSnapshot(book);
  await book.write((tx) => remove(tx, photos, [id]));
  await zeroEndOfLastRow(book, 'photos');
  await expect(makeSnapshot(book)).rejects.toThrow('backup.damaged');
  expect(await book.device.files.list('kept')).toEqual(['snapshot-1', 'snapshot-bulky']);
  expect(await sharedPhotos(book)).toEqual([image]);
});

/** Notes 0 and 1 each had a photo in the first snapshot, and lost it to a replace on the next day. */
async function replacedByOlderBackup() {
  const [book] = await testPhones(1);
  await writeNotes(book, 3);
  const backup = await backupBytes(book);
  const images = [(await attach(book, 0)).image, (await attach(book, 1)).image];
  await makeSnapshot(book);
  pass(24 * 60, book);
  await restoreBytes(book, backup, 'replace');
  return { book, images };
}

test('going back to a snapshot brings back the photos that a replace took away', async () => {
  const { book, images } = await replacedByOlderBackup();
  const later = await attach(book, 2);
  await makeSnapshot(book);
  await goBackToSnapshot(book, { id: 1 });
  expect(await Promise.all([0, 1, 2].map((number) => imagesOf(book, number)))).toEqual(
    [...images, later.image].map((image) => [image]),
  );
});

test('photos that only the snapshots hold go with their record’s "delete for ever", or with those snapshots', async () => {
  const { book, images } = await replacedByOlderBackup();
  await deleteNote(book, 0);
  await deleteAllForEver(book);
  await purgeCopies(book);
  expect(await sharedPhotos(book)).toEqual([images[1]]);
  for (const left of [1, 1, 0]) {
    await makeSnapshot(book);
    expect((await sharedPhotos(book)).length).toBe(left);
    pass(24 * 60, book);
  }
});

test('going back leaves no photo whose record is gone, and undoing that brings both back', async () => {
  const [book] = await testPhones(1);
  await writeNotes(book, 1);
  await makeSnapshot(book);
  await writeNote(book, 1, 'later');
  const { image } = await attach(book, 1);
  await goBackToSnapshot(book, { id: 1 });
  expect((await photoSpace(book)).count).toBe(0);
  await undoReplace(book, { id: 1 });
  expect(await imagesOf(book, 1)).toEqual([image]);
});

test('a launch drops the photos that a merged backup offered back', async () => {
  const [book] = await testPhones(1);
  await writeNotes(book, 1);
  await attach(book, 0);
  const backup = await backupBytes(book);
  await deleteNote(book, 0);
  await deleteAllForEver(book);
  await restoreBytes(book, backup, 'merge');
  expect(await sql(book, 'select count(*) from bytesAside')).toEqual([[1]]);
  await book.whileClosed(() => openBook(book.device).then((launched) => launched.close()));
  expect(await sql(book, 'select count(*) from bytesAside')).toEqual([[0]]);
});
