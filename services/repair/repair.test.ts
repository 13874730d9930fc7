import { copyFileSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { allRows, hurry, syncOverTcp } from '@/dev/node/betweenBooks';
import { flipBit } from '@/dev/node/damage';
import { testBook } from '@/dev/node/testBook';
import { noteTitles, pass, writeNote, writeNotes } from '@/dev/node/testNotes';
import { figuresOf } from '@/dev/formats/contents';
import { isIntact, KEY } from '@/dev/proofs/kills';
import { TEST_PIN } from '@/dev/sample/pins';
import { notes, shapeOf } from '@/schema';
import { makeSnapshot } from '@/services/backup/snapshots';
import { openBook } from '@/services/book';
import { checkPages } from '@/services/db/damage';
import { createDoorkeeper, setPin } from '@/services/lock';
import { searchRecords } from '@/services/search/search';
import { readSettings } from '@/services/settings';

import { repairBook } from './repair';
import { dismissRepair, unreadRepair } from './report';

let reopened;
afterEach(async () => {
  await reopened?.close();
  jest.restoreAllMocks();
});

/** Closes the book, and damages the pages that this condition on `dbstat` picks. */
async function damage(book, which) {
  const pages = await book.exclusive(({ query }) => query(`select pageno from dbstat where ${which}`));
  expect(pages).not.toEqual([]);
  await book.close();
  for (const [page] of pages) flipBit(book.device.storage.path, page);
}

async function repaired({ device }) {
  await repairBook(device);
  reopened = await openBook(device);
  expect(await isIntact(reopened)).toBe(true);
  return unreadRepair(reopened);
}

test('a repair names what came from the snapshot, what lost its last change and what is lost, and a sync brings those', async () => {
  const [book, other] = [await testBook(), await testBook()];
  await writeNotes(book, 3);
  await makeSnapshot(book);
  await writeNote(book, 1, 'edited');
  await writeNote(book, 3, 'new');
  await syncOverTcp(book, other);
  await damage(book, `name = 'notes'`);

  const report = await repaired(book);
  expect(report).toMatchObject({
    whole: false,
    restored: [{ count: 2, lines: [{ title: 'note 2' }, { title: 'note 0' }] }],
    outdated: [{ count: 1, lines: [{ title: 'note 1' }] }],
    lost: [{ table: 'notes', count: 1 }],
  });
  expect((await searchRecords(reopened, { text: 'note' })).items).toHaveLength(3);
  await syncOverTcp(reopened, other);
  expect(await noteTitles(reopened)).toEqual(['edited', 'new', 'note 0', 'note 2']);
  await dismissRepair(reopened, report.id);
  expect(await unreadRepair(reopened)).toBeNull();
});

test('with no snapshot, only the rows on the damaged pages are lost, and they are counted', async () => {
  const book = await testBook();
  await writeNotes(book, 600);
  await writeNote(book, 300, 'long '.repeat(5000));
  const leaves = `name = 'notes' and pagetype = 'leaf' and path in ('/000/', '/003/', '/005/', '/006/')`;
  const onThem = Number(await book.exclusive(({ query }) => query(`select sum(ncell) from dbstat where ${leaves}`)));
  await damage(book, `${leaves} or name = 'notes' and path like '%+000002'`);
  expect((await repaired(book)).lost).toMatchObject([{ count: onThem + 1 }]);
  expect(await noteTitles(reopened)).toHaveLength(599 - onThem);
});

test.each([
  ['its first page', (book) => damage(book, 'pageno = 1')],
  ['the whole file', (book) => book.close().then(() => rmSync(book.device.storage.path))],
  ['the phone’s own tables', (book) => damage(book, `name in ('settings', 'appLock', 'writeCounter', 'snapshots')`)],
  ['a table and its indexes', (book) => damage(book, `name like '%notes%'`)],
])(
  'a book that lost %s comes back with its records, settings and PIN, from the newest sound snapshot',
  async (_, spoil) => {
    const book = await testBook();
    await writeNotes(book, 40);
    await setPin(book, { pin: TEST_PIN, recoveryCode: '1' });
    await makeSnapshot(book);
    pass(24 * 60, book);
    await makeSnapshot(book);
    flipBit(book.device.files.pathOf('kept', 'snapshot-2'), 3);
    const before = [await allRows(book), await readSettings(book)];
    await spoil(book);
    await expect(
      openBook(book.device).then((again) => again.aside(checkPages).finally(again.close)),
    ).rejects.toBeDefined();

    await repaired(book);
    expect([await allRows(reopened), await readSettings(reopened)]).toEqual(before);
    expect(await createDoorkeeper(reopened).check('pinHash', TEST_PIN)).toBe(true);
  },
);

test('bulky rows come back from the file that the snapshots share', async () => {
  jest.replaceProperty(shapeOf(notes), 'bulky', true);
  const book = await testBook();
  await writeNotes(book, 30);
  await makeSnapshot(book);
  await damage(book, `name = 'notes'`);
  expect(await repaired(book)).toMatchObject({ whole: true, restored: [{ count: 30 }] });
});

test('a book of format 1 that is too damaged to upgrade is repaired, and keeps its figures', async () => {
  const book = await testBook();
  const { storage, script } = book.device;
  const kept = (name) => join(__dirname, '../../dev/formats/1', name);
  await book.close();
  copyFileSync(kept('suvadi.db'), storage.path);
  script.set({ key: KEY });
  const old = await storage.open(KEY);
  flipBit(
    storage.path,
    Number(await old.query(`select rootpage from sqlite_master where name = 'transactions_seq'`).finally(old.close)),
  );
  await expect(openBook(book.device)).rejects.toBeDefined();
  expect(await repaired(book)).toMatchObject({ whole: true });
  expect(await figuresOf(reopened)).toBe(readFileSync(kept('figures.txt'), 'utf8'));
});

test('the damaged file stays as it is when the disk fills, or when nothing can be saved', async () => {
  const book = await testBook();
  const { device } = book;
  await hurry(book);
  await writeNotes(book, 3);
  await damage(book, `name = 'notes'`);
  const state = async () => [readFileSync(device.storage.path, 'base64'), await device.files.list('kept')];
  let before = await state();
  for (const at of [0.1, 0.5]) {
    await expect(
      repairBook(device, (done) => done >= at && device.script.set({ diskFull: true })),
    ).rejects.toBeDefined();
    device.script.set({ diskFull: false });
    expect(await state()).toEqual(before);
  }
  flipBit(device.storage.path, 1);
  before = await state();
  await expect(repairBook(device)).rejects.toThrow('repair.impossible');
  expect(await state()).toEqual(before);
});

test('a launch finishes a repair that was killed with neither file in place', async () => {
  const book = await testBook();
  const { storage } = book.device;
  await writeNotes(book, 3);
  await damage(book, `name = 'notes_seq'`);
  jest.spyOn(storage, 'replaceWith').mockImplementationOnce(storage.remove);
  await repaired(book);
  expect(await noteTitles(reopened)).toHaveLength(3);
});
