import { readdirSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3-multiple-ciphers';
import fc from 'fast-check';

import {
  allRows,
  backupBytes,
  hurry,
  openBytes,
  PASSPHRASE,
  restoreBytes,
  syncOverPipe,
} from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { noteTitles, writeNotes } from '@/dev/node/testNotes';
import { nameOf, recordTables } from '@/schema';

import { makeBackup } from './export';
import { writeBackupFile } from './file';
import { replaceWithBackup } from './replace';
import { openBackup } from './restore';

const refusal = (key) => ({ fault: { key } });
const cannotOpen = refusal('backup.cannotOpen');

async function bookWithBackup() {
  const book = await testBook();
  await hurry(book);
  await writeNotes(book, 40, 'old');
  const bytes = await backupBytes(book);
  await writeNotes(book, 3, 'new');
  return { book, bytes, before: await allRows(book) };
}

/** Runs SQL on a backup, as its owner could. Gives the last statement's rows and the file afterwards. */
async function edit(book, bytes, ...statements) {
  const { files } = book.device;
  const path = files.pathOf('scratch', 'edited');
  await files.write(path, bytes);
  let rows;
  await book.exclusive(async ({ query }) => {
    await query('attach ? as b key ?', [path, PASSPHRASE]);
    for (const statement of statements) rows = await query(statement);
    await query('detach b');
  });
  return { rows, bytes: await files.read(path) };
}

test('a backup is a SQLCipher 4 file of the records and nothing of the phone', async () => {
  const book = await testBook();
  await writeNotes(book, 1);
  const file = new Database((await makeBackup(book, { passphrase: PASSPHRASE })).path);
  file.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA kdf_iter = 256000; PRAGMA key = '${PASSPHRASE}'`);
  const column = (sql) => file.prepare(sql).pluck().all();
  expect(column('select title from notes')).toEqual(['note 0']);
  expect(column('select name from sqlite_master')).toEqual([...recordTables.map(nameOf), 'suvadiBackup']);
  expect(column(`select name from pragma_table_info('notes') where name in ('seq', 'origin')`)).toEqual([]);
  file.close();
});

test('a Tamil passphrase opens the file whichever keyboard typed it, and no other does', async () => {
  const { book } = await bookWithBackup();
  const bytes = await backupBytes(book, 'ஸ்ரீ க\u0bcaல்லை ம\u0bccனம்');
  const otherKeyboard = '\u0bb6்ரீ  க\u0bc6\u0bbeல்\u200cலை ம\u0bc6\u0bd7னம் ';
  expect(await openBytes(book, bytes, otherKeyboard)).toMatchObject({ total: 40 });
  for (const wrong of ['ஸ்ரீ கொல்லை', '', ' ', "' or 1 --"])
    await expect(openBytes(book, bytes, wrong)).rejects.toMatchObject(cannotOpen);
  for (const passphrase of ['', '1234567', ' '.repeat(9), 'a\u200b'.repeat(7)])
    await expect(makeBackup(book, { passphrase })).rejects.toMatchObject(refusal('backup.tooShort'));
});

test('an iPhone’s marks open a new backup, and one that was keyed with them, typed either way', async () => {
  const { book } = await bookWithBackup();
  const { files } = book.device;
  const [plain, smart] = ["amma's -- well", 'amma’s — well'];
  const old = { path: files.pathOf('scratch', 'old'), key: smart };
  await book.aside((query) => writeBackupFile({ query, files }, old, { madeAt: new Date().toISOString() }));
  for (const bytes of [await files.read(old.path), await backupBytes(book, smart)])
    for (const typed of [plain, smart]) expect(await openBytes(book, bytes, typed)).toMatchObject({ total: 40 });
});

test('an empty, cut, altered, padded, random or foreign file cannot be opened, and changes nothing', async () => {
  const { book, bytes, before } = await bookWithBackup();
  const plain = new Database(':memory:').exec('create table notes (title)').serialize();
  const place = fc.integer({ min: 0, max: bytes.length - 1 });
  const page = place.map((at) => at - (at % 4096));
  const damaged = fc.oneof(
    fc.constantFrom(new Uint8Array(), plain, readFileSync(book.device.storage.path)),
    fc.uint8Array({ maxLength: 9000, size: 'max' }),
    fc.oneof(place, page).map((at) => bytes.slice(0, at)),
    fc.constantFrom(1, 4096).map((extra) => Buffer.concat([bytes, Buffer.alloc(extra)])),
    page.map((at) => bytes.slice().fill(0, at, at + 4096)),
    page.filter(Boolean).map((at) => bytes.slice().copyWithin(at, at - 4096, at)),
    { weight: 4, arbitrary: fc.tuple(place, fc.nat(7)).map(([at, bit]) => bytes.with(at, bytes[at] ^ (1 << bit))) },
  );
  await fc.assert(
    fc.asyncProperty(fc.noShrink(damaged.map((file) => () => file)), fc.constantFrom('merge', 'replace'), (file, way) =>
      expect(restoreBytes(book, file(), way)).rejects.toMatchObject(cannotOpen),
    ),
    { seed: 11, numRuns: 400 },
  );
  expect(await allRows(book)).toEqual(before);
  await restoreBytes(book, bytes, 'replace');
  expect(await noteTitles(book)).toContain('old 0');
});

test('a file whose tables were tampered with is refused whole', async () => {
  const { book, bytes, before } = await bookWithBackup();
  for (const statements of [
    ['drop table b.suvadiBackup'],
    ['delete from b.suvadiBackup'],
    [`update b.suvadiBackup set rowCounts = '{}'`],
    [`update b.suvadiBackup set format = 'one'`],
    ['delete from b.notes where rowid = 7'],
    ['alter table b.notes drop column body'],
    [
      'drop table b.notes',
      'create view b.notes as with recursive n(id) as (select 1 union all select id from n) select id from n',
    ],
  ]) {
    const edited = await edit(book, bytes, ...statements);
    for (const way of ['merge', 'replace'])
      await expect(restoreBytes(book, edited.bytes, way)).rejects.toMatchObject(cannotOpen);
  }
  expect(await allRows(book)).toEqual(before);
});

test('a misshapen row is counted and left out, and one with an unreadable stamp is kept', async () => {
  const { book, bytes } = await bookWithBackup();
  const edited = await edit(
    book,
    bytes,
    `update b.notes set updatedAt = 'today' where title = 'old 10'`,
    `update b.notes set title = x'00ff' where title = 'old 11'`,
    `update b.notes set edits = '{' where title = 'old 12'`,
  );
  for (const [way, kept] of Object.entries({ merge: 40, replace: 38 })) {
    expect(await restoreBytes(book, edited.bytes, way)).toMatchObject({ unreadable: 2, conflicts: 0 });
    expect(await noteTitles(book)).toHaveLength(kept);
    expect(await noteTitles(book)).toContain('old 12');
  }
});

test('a newer format asks for an update, and a file past the limit is refused unread', async () => {
  const { book, bytes } = await bookWithBackup();
  const newer = await edit(book, bytes, 'update b.suvadiBackup set format = format + 1', 'drop table b.notes');
  await expect(openBytes(book, newer.bytes)).rejects.toMatchObject(refusal('errors.updateFirst'));

  const path = book.device.files.pathOf('scratch', 'picked');
  truncateSync(path, 2 ** 30 + 1);
  await expect(openBackup(book, { path, passphrase: PASSPHRASE })).rejects.toMatchObject(refusal('backup.tooLarge'));
});

test('no record’s text is in any file, at any step of a backup, a restore or a sync, or on the wire', async () => {
  const [a, b] = [await testBook(), await testBook()];
  await Promise.all([a, b].map(hurry));
  const needles = ['ரகசியக்கடன்', 'secret-debt'].flatMap((text) => [Buffer.from(text), Buffer.from(text, 'utf16le')]);
  const searched = new Set();
  function search(name, bytes) {
    if (bytes.length > 0) searched.add(name.replace(/[\d-]{2,}/, ''));
    if (needles.some((needle) => Buffer.from(bytes).includes(needle))) searched.add(`LEAK in ${name}`);
  }
  function searchFiles() {
    for (const { device } of [a, b])
      for (const entry of readdirSync(device.folder, { recursive: true, withFileTypes: true }))
        if (entry.isFile()) search(entry.name, readFileSync(join(entry.parentPath, entry.name)));
  }

  await writeNotes(a, 600, 'ரகசியக்கடன் secret-debt');
  await syncOverPipe(a, b, (frame) => {
    search('wire', frame);
    searchFiles();
    return frame;
  });
  const { path } = await makeBackup(a, { passphrase: PASSPHRASE, onProgress: searchFiles });
  await replaceWithBackup(b, { ...(await openBytes(b, readFileSync(path))), onProgress: searchFiles });
  searchFiles();
  expect([...searched].sort()).toEqual([
    'before-restore',
    'before-restorejournal',
    'picked',
    'suvadi.db',
    'suvadi.db-shm',
    'suvadi.db-wal',
    'suvadi.suvadi',
    'suvadi.suvadi-journal',
    'wire',
  ]);
});
