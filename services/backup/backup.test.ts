import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { allRows, backupBytes, hurry, openBytes, PASSPHRASE, restoreBytes, syncOverTcp } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { deleteNote, lostTitles, noteTitles, pass, writeNote, writeNotes } from '@/dev/node/testNotes';
import { loadSampleHousehold } from '@/dev/sample';
import { balances } from '@/services/feeds';
import { searchRecords } from '@/services/search/search';
import { readSettings } from '@/services/settings';

import { makeBackup } from './export';
import { deleteSafetyCopy, listSafetyCopies, replaceWithBackup, undoReplace } from './replace';
import { backupStatus } from './status';

async function phone() {
  const book = await testBook();
  await hurry(book);
  return book;
}

test('acceptance 9: a household comes back whole on a new phone, which keeps its own settings', async () => {
  const [old, fresh] = [await phone(), await phone()];
  await loadSampleHousehold(old);
  await writeNotes(old, 1001);
  const { deviceId } = await readSettings(fresh);
  const opened = await openBytes(fresh, await backupBytes(old));
  const progress = [];
  const tally = await replaceWithBackup(fresh, { ...opened, onProgress: (fraction) => progress.push(fraction) });

  expect(await allRows(fresh)).toEqual(await allRows(old));
  expect(await balances(fresh)).toEqual(await balances(old));
  expect(tally).toEqual({ taken: opened.total, deleted: 0, conflicts: 1, mended: 0, unreadable: 0 });
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBeGreaterThan(0.9);
  expect(await readSettings(fresh)).toMatchObject({ deviceId, setUp: false });
  expect(await listSafetyCopies(fresh)).toEqual([]);
  expect(await backupStatus(fresh)).toMatchObject({ due: false, changed: false });
});

test('the preview gives the date, and counts neither deleted nor built-in rows', async () => {
  const book = await phone();
  await writeNotes(book, 11);
  await deleteNote(book, 0);
  expect(await openBytes(book, await backupBytes(book))).toMatchObject({
    madeAt: book.device.clock.now().toISOString(),
    total: 10,
    byKind: [{ count: 10 }],
  });
});

test('after deletes, a merge keeps them and reports nothing restored, and a replace brings all back', async () => {
  const book = await phone();
  await writeNotes(book, 10);
  const backup = await backupBytes(book);
  for (let number = 0; number < 10; number++) await deleteNote(book, number);
  expect(await restoreBytes(book, backup, 'merge')).toMatchObject({ taken: 0, deletedSince: { total: 10 } });
  expect(await noteTitles(book)).toEqual([]);
  expect(await restoreBytes(book, backup, 'replace')).toMatchObject({ taken: 10 });
  expect(await noteTitles(book)).toHaveLength(10);
});

test('search finds what a replace brought, and not what it took away', async () => {
  const book = await phone();
  await writeNote(book, 0, 'paddy');
  const backup = await backupBytes(book);
  await writeNotes(book, 2, 'tractor');
  await restoreBytes(book, backup, 'replace');
  expect((await searchRecords(book, { text: 'paddy' })).items).toHaveLength(1);
  expect((await searchRecords(book, { text: 'tractor' })).items).toEqual([]);
});

test('a merge does not repeat records that came by sync, nor the built-in categories', async () => {
  const [a, b] = [await phone(), await phone()];
  await writeNotes(a, 10);
  await syncOverTcp(a, b);
  expect(await restoreBytes(b, await backupBytes(a), 'merge')).toEqual({
    taken: 0,
    deleted: 0,
    conflicts: 0,
    mended: 0,
    unreadable: 0,
  });
  expect(await allRows(b)).toEqual(await allRows(a));
});

test('a merge keeps the losing edit of either side, once', async () => {
  const [a, b] = [await phone(), await phone()];
  await Promise.all([writeNote(a, 0, 'early A'), writeNote(b, 1, 'early B')]);
  pass(1, a, b);
  await Promise.all([writeNote(a, 1, 'late A'), writeNote(b, 0, 'late B')]);
  const backup = await backupBytes(a);
  expect(await restoreBytes(b, backup, 'merge')).toEqual({
    taken: 1,
    deleted: 0,
    conflicts: 2,
    mended: 0,
    unreadable: 0,
  });
  await restoreBytes(b, backup, 'merge');
  expect([await noteTitles(b), await lostTitles(b)]).toEqual([
    ['late A', 'late B'],
    ['early A', 'early B'],
  ]);
});

test('every replace can be undone, conflicts included, and so can the undoing', async () => {
  const [book, other] = [await phone(), await phone()];
  await writeNote(book, 0, 'a');
  await writeNote(other, 0, 'b');
  const backup = await backupBytes(other);
  await syncOverTcp(book, other);
  await writeNote(book, 1, 'only here');
  const original = await allRows(book);

  await restoreBytes(book, backup, 'replace');
  await restoreBytes(book, backup, 'replace');
  await writeNote(book, 2, 'written since');
  expect(await lostTitles(book)).toEqual([]);
  await undoReplace(book, (await listSafetyCopies(book)).at(-1));
  expect(await allRows(book)).toEqual(original);
  expect(await lostTitles(book)).toEqual(['a']);
  expect(await backupStatus(book)).toMatchObject({ lastBackupAt: null, changed: true });

  await undoReplace(book, (await listSafetyCopies(book))[0]);
  expect(await noteTitles(book)).toEqual(['b', 'written since']);
  for (const { id } of await listSafetyCopies(book)) await deleteSafetyCopy(book, id);
  expect(readdirSync(join(book.device.folder, 'kept'))).toEqual([]);
});

test('a disk that fills at any step of a replace or a backup changes nothing and leaves no file', async () => {
  const book = await phone();
  await writeNotes(book, 600);
  const { file } = await openBytes(book, await backupBytes(book));
  await writeNote(book, 0, 'later');
  const before = await allRows(book);
  for (const at of [0, 0.21, 0.8]) {
    const onProgress = (fraction) => fraction >= at && book.device.script.set({ diskFull: true });
    await expect(replaceWithBackup(book, { file, onProgress })).rejects.toThrow();
    book.device.script.set({ diskFull: false });
    expect(await allRows(book)).toEqual(before);
    expect(readdirSync(join(book.device.folder, 'kept'))).toEqual([]);
  }
  const onProgress = () => book.device.script.set({ diskFull: true });
  await expect(makeBackup(book, { passphrase: PASSPHRASE, onProgress })).rejects.toThrow('disk is full');
  expect(readdirSync(join(book.device.folder, 'scratch'))).toEqual(['picked']);
});
