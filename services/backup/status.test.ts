import { hurry, openBytes, PASSPHRASE, syncOverPipe, syncOverTcp } from '@/dev/node/betweenBooks';
import { newTestBook, testBook } from '@/dev/node/testBook';
import { noteTitles, pass, writeNote, writeNotes } from '@/dev/node/testNotes';
import { readSettings } from '@/services/settings';
import { Refusal } from '@/utils/refusal';

import { makeBackup, noteBackedUp, saveBackupToFolder, shareBackup } from './export';
import { keepPassphrase, offeredCode } from './passphrase';
import { makeSnapshot } from './snapshots';
import { backupStatus } from './status';

const DAY = 24 * 60;

async function phone() {
  const book = await testBook();
  await hurry(book);
  await keepPassphrase(book, PASSPHRASE);
  return book;
}

test('Home asks once there are a few records, until a copy has left the phone, and again 30 days after it', async () => {
  const book = await phone();
  const isDue = async () => (await backupStatus(book)).due;
  expect(await backupStatus(book)).toMatchObject({ due: false, empty: true });
  await writeNotes(book, 4);
  expect(await isDue()).toBe(false);
  await writeNotes(book, 5);
  const backup = await makeBackup(book);
  await shareBackup(book, backup);
  await saveBackupToFolder(book, backup);
  await makeSnapshot(book);
  expect(book.device.files.saved).toMatchObject([{ name: 'suvadi-2027-01-20-0941.suvadi' }]);
  expect(await isDue()).toBe(true);

  await noteBackedUp(book, backup);
  pass(31 * DAY, book);
  expect(await backupStatus(book)).toMatchObject({ due: false, elsewhere: { by: 'backup', days: 31 } });
  await writeNote(book, 0, 'two');
  expect(await isDue()).toBe(true);
  pass(-DAY, book);
  expect(await isDue()).toBe(false);
});

test('a sync is a copy elsewhere', async () => {
  const [book, other] = [await phone(), await phone()];
  await writeNotes(book, 5);
  await syncOverTcp(book, other);
  pass(3 * DAY, book);
  expect(await backupStatus(book)).toMatchObject({ due: false, changed: false, elsewhere: { by: 'sync', days: 3 } });
});

test('a sync that the other phone could not merge is no copy, and does not hide the last that was', async () => {
  const [book, other] = [await phone(), await phone()];
  const failing = {
    ...other,
    write: (job) =>
      other.write(async (tx) => {
        await job(tx);
        if (tx.seq > tx.after) throw new Refusal('errors.diskFull');
      }),
  };
  await writeNotes(book, 5);
  expect(await syncOverPipe(book, failing)).toMatchObject([{ confirmed: false }, { key: 'errors.diskFull' }]);
  expect(await backupStatus(book)).toMatchObject({ due: true, elsewhere: undefined });
  await syncOverPipe(book, other);
  pass(31 * DAY, book, other);
  await writeNotes(book, 6);
  await syncOverPipe(book, failing);
  expect(await backupStatus(book)).toMatchObject({ due: true, changed: true, elsewhere: { days: 31 } });
});

test('a backup holds up no read or save, and holds the book as it was at its start', async () => {
  const book = await phone();
  await writeNotes(book, 2);
  let meanwhile, seen;
  const onProgress = () =>
    (meanwhile ??= writeNote(book, 2, 'later').then(async () => (seen = await noteTitles(book))));
  const backup = await makeBackup(book, { onProgress });
  expect(seen).toHaveLength(3);
  expect(await openBytes(book, await book.device.files.read(backup.path))).toMatchObject({ total: 2 });
  await noteBackedUp(book, backup);
  expect(await backupStatus(book)).toMatchObject({ changed: true });
});

test('when the keystore has lost the passphrase, the app asks for one again', async () => {
  const book = await phone();
  await book.device.passphraseStore.forget();
  await expect(makeBackup(book)).rejects.toThrow('backup.passphraseLost');
  expect(await readSettings(book)).toMatchObject({ passphraseSetAt: null });
});

test('a phone offers the same code until one is kept, and no other phone offers it', async () => {
  const [book, other] = [await newTestBook(), await newTestBook()];
  const code = await offeredCode(book);
  expect(await offeredCode(book)).toBe(code);
  await keepPassphrase(book, code);
  expect([await offeredCode(book), await offeredCode(other)]).not.toContain(code);
});
