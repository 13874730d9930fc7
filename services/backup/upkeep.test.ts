import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { backupBytes, hurry, openBytes, PASSPHRASE, restoreBytes } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { deleteNote, noteId, noteTitles, pass, writeNote, writeNotes } from '@/dev/node/testNotes';
import { loadSampleHousehold } from '@/dev/sample';
import { TEST_PIN } from '@/dev/sample/pins';
import { moiEntries, notes, safetyCopies, shapeOf } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { destroyBook } from '@/services/book';
import { setPin } from '@/services/lock';
import { deleteAllForEver } from '@/services/recentlyDeleted';

import { makeBackup, shareBackup } from './export';
import { readBackupFile } from './file';
import { chooseBackupFolder } from './folder';
import { snapshotFile } from './keptFiles';
import { keepPassphrase } from './passphrase';
import { goBackToSnapshot, undoReplace } from './replace';
import { listSnapshots } from './snapshots';
import { createUpkeep, NO_TROUBLES } from './upkeep';

const DAY = 24 * 60;

async function phone() {
  const book = await testBook();
  await hurry(book);
  let troubles = NO_TROUBLES;
  createUpkeep(book, (told) => (troubles = told)).start();
  return {
    book,
    ...book.device,
    idle: () => book.device.lifecycle.idle().then(() => troubles),
    card: () => readdirSync(join(book.device.folder, 'card')),
  };
}

/** All that each of the app's own copies holds, as text. */
const keptTexts = (book) =>
  book.aside(async (query) => {
    const { files } = book.device;
    const texts = {};
    for (const name of await files.list('kept')) {
      const [copy] = await book.db.select().from(safetyCopies);
      const key = name.startsWith('snapshot') ? (await snapshotFile(book.device, 1)).key : copy.passphrase;
      await readBackupFile({ query, files }, { path: files.pathOf('kept', name), key }, async ({ rowCounts }) => {
        for (const table of Object.keys(rowCounts))
          texts[name] += JSON.stringify(await query(`select * from backup.${table}`));
      });
    }
    return texts;
  });

const holding = async (book, text) =>
  Object.entries(await keptTexts(book)).flatMap(([name, all]) => (all.includes(text) ? name : []));

test('the last snapshot of each of three days is kept, and none is made while nothing changes', async () => {
  const { book, files, idle } = await phone();
  await idle();
  expect(await files.list('kept')).toEqual([]);
  for (const [number, minutes] of [DAY, DAY, DAY, 5, 60, DAY].entries()) {
    await writeNote(book, number, 'note');
    await idle();
    pass(minutes, book);
  }
  expect(await idle()).toEqual(NO_TROUBLES);
  expect((await listSnapshots(book)).map(({ records }) => records)).toEqual([6, 3, 2]);
  expect(await files.list('kept')).toEqual(['snapshot-2', 'snapshot-3', 'snapshot-5']);

  await setPin(book, { pin: TEST_PIN, recoveryCode: '1' });
  await idle();
  expect((await listSnapshots(book))[0].id).toBe(6);
});

test('a nearly full phone gets no snapshot, is told so, and gets one once there is room', async () => {
  const { book, files, script, idle } = await phone();
  await writeNotes(book, 1);
  script.set({ freeBytes: 100 * 2 ** 20 });
  expect((await idle()).failures).toEqual({ snapshot: { key: 'errors.diskFull' } });
  expect(await files.list('kept')).toEqual([]);
  script.set({ freeBytes: 2 ** 30 });
  pass(10, book);
  expect(await idle()).toEqual(NO_TROUBLES);
  expect(await files.list('kept')).toEqual(['snapshot-1']);
});

test('the folder keeps the newest three backups and all other files, also after deleting all data', async () => {
  const { book, folder, script, files, idle, card } = await phone();
  writeFileSync(join(folder, 'card', 'suvadi-2020-01-01-0000.suvadi'), 'saved by hand');
  await keepPassphrase(book, PASSPHRASE);
  await chooseBackupFolder(book);
  for (let day = 0; day < 5; day++) {
    await writeNote(book, day, 'note');
    script.set({ cardIn: day !== 3 });
    await idle();
    expect((await idle()).failures.folder?.key).toBe(day === 3 ? 'backup.folderFailed' : undefined);
    pass(DAY, book);
  }
  await idle();
  const names = ['2020-01-01-0000', '2027-01-21-0941', '2027-01-22-0941', '2027-01-24-0941'].map(
    (at) => `suvadi-${at}.suvadi`,
  );
  expect([card(), await files.list('scratch')]).toEqual([names, []]);
  expect(await openBytes(book, readFileSync(join(folder, 'card', names[3])))).toMatchObject({ total: 5 });

  await book.close();
  await destroyBook(book.device);
  expect([card(), await files.list('kept'), script.get().passphrase]).toEqual([names, [], null]);
});

test('"delete for ever" reaches snapshots and safety copies, with the parts that only they still hold', async () => {
  const { book, idle } = await phone();
  await loadSampleHousehold(book);
  await writeNote(book, 0, 'secret debt');
  await writeNote(book, 1, 'no secret');
  const [gift] = await book.db.select().from(moiEntries);
  const backup = await backupBytes(book);
  await book.write((tx) => tx.query('update moiEntries set id = ? where id = ?', [noteId(9), gift.id]));
  await idle();
  await restoreBytes(book, backup, 'replace');
  const copies = ['before-restore-1', 'snapshot-1'];
  expect([await holding(book, 'secret debt'), await holding(book, noteId(9))]).toEqual([copies, copies]);

  pass(400 * DAY, book);
  await deleteNote(book, 0);
  await deleteRecord(book, { table: 'moiEvents', id: gift.eventId });
  await deleteAllForEver(book);
  expect(await idle()).toEqual(NO_TROUBLES);
  expect([await holding(book, 'secret debt'), await holding(book, noteId(9))]).toEqual([[], []]);
  expect(await holding(book, 'no secret')).toEqual([...copies, 'snapshot-2']);
});

test.each([undoReplace, goBackToSnapshot])(
  '%p brings back nothing that was deleted for ever a moment ago',
  async (goBack) => {
    const { book, idle } = await phone();
    await writeNotes(book, 2);
    await idle();
    await restoreBytes(book, await backupBytes(book), 'replace');
    await writeNote(book, 1, 'spoilt');
    await deleteNote(book, 0);
    await deleteAllForEver(book);
    await goBack(book, { id: 1 });
    expect(await noteTitles(book)).toEqual(['note 1']);
  },
);

test('the rows of a bulky table are kept once for all snapshots, until they are deleted for ever', async () => {
  jest.replaceProperty(shapeOf(notes), 'bulky', true);
  const { book, idle } = await phone();
  for (const count of [25, 26, 27]) {
    await writeNotes(book, count, 'photo');
    await idle();
    pass(count < 27 ? DAY : 0, book);
  }
  expect([await holding(book, 'photo 0'), await holding(book, 'photo 26')]).toEqual([
    ['snapshot-bulky'],
    ['snapshot-bulky'],
  ]);
  await deleteNote(book, 0);
  await deleteAllForEver(book);
  await idle();
  expect(await holding(book, 'photo 0')).toEqual([]);
  await goBackToSnapshot(book, { id: 1 });
  expect(await noteTitles(book)).toHaveLength(26);
  jest.restoreAllMocks();
});

test('a shared file goes two minutes after the sheet closes', async () => {
  const { book, files, idle } = await phone();
  await shareBackup(book, await makeBackup(book, { passphrase: PASSPHRASE }));
  await idle();
  expect(await files.list('scratch')).toHaveLength(1);
  pass(2, book);
  await idle();
  expect(await files.list('scratch')).toEqual([]);
});

test.each(['FULL', 'NONE'])(
  'a book whose auto_vacuum was %s gives emptied pages back, and keeps its rowids',
  async (mode) => {
    const { book, storage, idle } = await phone();
    const run = (sql) => book.exclusive(({ query }) => query(sql));
    expect(await run('PRAGMA auto_vacuum')).toEqual([[1]]);
    await run(`PRAGMA auto_vacuum = ${mode}`).then(() => run('VACUUM'));
    await writeNotes(book, 100);
    await run('update notes set body = hex(zeroblob(25000))');
    await run('delete from notes where rowid < 100');
    await idle();
    expect(await run('select rowid from notes')).toEqual([[100]]);
    expect(await run('PRAGMA freelist_count')).toEqual([[0]]);
    expect(statSync(storage.path).size).toBeLessThan(2 * 2 ** 20);
  },
);

test('closing the book ends background work, which leaves no file', async () => {
  const { book, files } = await phone();
  await writeNotes(book, 1);
  await expect(makeBackup(book, { passphrase: PASSPHRASE, onProgress: book.close })).rejects.toThrow();
  await book.close();
  expect(await files.list('scratch')).toEqual([]);
});
