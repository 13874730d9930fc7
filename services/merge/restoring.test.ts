import { and } from 'drizzle-orm';

import { backupBytes, restoreBytes, syncOverPipe } from '@/dev/node/betweenBooks';
import { testPhones } from '@/dev/node/testBook';
import { deleteNote, noteTitles, pass, writeNote } from '@/dev/node/testNotes';
import { moiEntries, moiEvents, people } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { save, saveAll } from '@/services/db/records';
import { findRecord, live, ownersLive } from '@/services/db/sql';
import { deleteAllForEver } from '@/services/recentlyDeleted';

import { countConflicts } from './conflicts';
import { restoreDeleted } from './deletedSince';

const giftsIn = async ({ db }) =>
  (
    await db
      .select()
      .from(moiEntries)
      .where(and(live(moiEntries), ownersLive(moiEntries)))
  ).length;

/** After a backup, one of 300 gifts, their function and their giver are deleted for ever, and a note goes to the bin. */
async function deletedAfterBackup() {
  const [a, b, fresh] = await testPhones(3);
  await writeNote(a, 0, 'old list');
  const { value: ids } = await a.write(async (tx) => {
    const personId = await save(tx, people, { name: 'Valli' });
    const eventId = await save(tx, moiEvents, { title: 'Wedding', date: '2026-05-01', kind: 'wedding', ours: true });
    const gift = { eventId, personId, direction: 'received', amount: '101', currency: 'INR' };
    const [giftId] = await saveAll(tx, moiEntries, Array(300).fill(gift));
    return { moiEntries: giftId, moiEvents: eventId, people: personId };
  });
  await syncOverPipe(a, b);
  const backup = await backupBytes(a);
  for (const [table, id] of Object.entries(ids)) await deleteRecord(a, { table, id });
  await deleteAllForEver(a);
  await deleteNote(a, 0);
  await syncOverPipe(a, b);
  pass(1, a, b, fresh);
  return { a, b, fresh, backup, ids };
}

test('a merge offers what has been deleted since, and what is taken stays on both phones', async () => {
  const { a, b, backup, ids } = await deletedAfterBackup();
  const { taken, deletedSince } = await restoreBytes(a, backup, 'merge');
  expect([taken, await giftsIn(a)]).toEqual([0, 0]);
  expect(deletedSince.lines.map(({ title, parts }) => `${title} ${parts}`).sort()).toEqual([
    'Valli 0',
    'Wedding 299',
    'old list 0',
  ]);

  const { value } = await restoreDeleted(a, { ...deletedSince, id: ids.moiEvents });
  expect(value).toMatchObject({ count: 301, left: { total: 2 } });
  await syncOverPipe(a, b);
  expect([await giftsIn(b), await noteTitles(b), await countConflicts(b)]).toEqual([299, [], 0]);
  expect(await findRecord(b, people, ids.people)).toMatchObject({ name: 'Valli' });
});

test('all of it can be taken at once, and a second tap takes nothing', async () => {
  const { a, b, backup } = await deletedAfterBackup();
  const { rows } = (await restoreBytes(a, backup, 'merge')).deletedSince;
  expect((await restoreDeleted(a, { rows, id: null })).value).toEqual({ count: 303 });
  expect((await restoreDeleted(a, { rows, id: null })).value).toEqual({ count: 0 });
  await syncOverPipe(a, b);
  expect([await giftsIn(a), await giftsIn(b), await noteTitles(b)]).toEqual([300, 300, ['old list']]);
});

test('what a replace brings back stays on both phones', async () => {
  const { a, b, backup } = await deletedAfterBackup();
  await restoreBytes(a, backup, 'replace');
  await restoreBytes(a, backup, 'replace');
  await syncOverPipe(a, b);
  for (const book of [a, b])
    expect([await giftsIn(book), await noteTitles(book), await countConflicts(book)]).toEqual([300, ['old list'], 0]);
});

test('on a new phone a later delete still arrives, but one that leaves no trace is asked about', async () => {
  const { b, fresh, backup } = await deletedAfterBackup();
  await restoreBytes(fresh, backup, 'replace');
  await syncOverPipe(fresh, b);
  for (const book of [fresh, b])
    expect([await giftsIn(book), await noteTitles(book), await countConflicts(book)]).toEqual([300, [], 3]);
});
