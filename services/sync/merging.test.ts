import { allRows, backupBytes, restoreBytes, syncOverPipe, syncOverTcp, takeSetAside } from '@/dev/node/betweenBooks';
import { testBook, testPhones } from '@/dev/node/testBook';
import { deleteNote, lostTitles, noteId, noteTitles, pass, writeNote, writeNotes } from '@/dev/node/testNotes';
import { loadSampleHousehold } from '@/dev/sample';
import { people, rowVersions, shapeOf } from '@/schema';
import { saveAll } from '@/services/db/records';
import { balances } from '@/services/feeds';
import { countTwins } from '@/services/merge/twins/questions';
import { deleteForEver } from '@/services/recentlyDeleted';
import { readSettings } from '@/services/settings';

import { listPeers, renamePeer } from './peers';

const counts = (sent, received, conflicts) => ({ sent, received, conflicts, confirmed: true });

async function inStep(noteCount) {
  const [a, b] = await testPhones(2);
  await writeNotes(a, noteCount);
  await syncOverTcp(a, b);
  pass(1, a, b);
  return [a, b];
}

async function eraseNote(book, number) {
  await deleteNote(book, number);
  await deleteForEver(book, { table: 'notes', id: noteId(number) });
}

test('a whole household crosses, derived figures are rebuilt, settings stay, and nothing is sent twice', async () => {
  const [a, b] = [await testBook(), await testBook()];
  await loadSampleHousehold(a);
  const settings = await readSettings(b);
  const [{ sent }, result] = await syncOverTcp(a, b);
  expect(result).toEqual(counts(0, sent, 1));
  expect(await allRows(b)).toEqual(await allRows(a));
  expect(await balances(b)).toEqual(await balances(a));
  expect(await readSettings(b)).toEqual(settings);

  await renamePeer(a, { deviceId: settings.deviceId, name: 'வள்ளி' });
  expect(await syncOverTcp(b, a)).toEqual([counts(0, 0, 0), counts(0, 0, 0)]);
  expect(await listPeers(a)).toMatchObject([{ name: 'வள்ளி', lastSyncAt: a.device.clock.now().toISOString() }]);
});

test('acceptance 10: the later edit is on both phones, and a delete travels', async () => {
  const [a, b] = await inStep(2);
  await writeNote(b, 0, 'from B');
  await deleteNote(b, 1);
  pass(1, a, b);
  await writeNote(a, 0, 'from A');
  expect(await syncOverTcp(a, b)).toEqual([counts(1, 2, 1), counts(2, 1, 1)]);
  for (const book of [a, b]) {
    expect(await noteTitles(book)).toEqual(['from A']);
    expect(await lostTitles(book)).toEqual(['from B']);
  }
});

test('an older delete does not beat a newer edit', async () => {
  const [a, b] = await inStep(1);
  await deleteNote(a, 0);
  pass(8 * 60, a, b);
  await writeNote(b, 0, 'from B');
  await syncOverTcp(a, b);
  for (const book of [a, b]) expect(await noteTitles(book)).toEqual(['from B']);
});

test('a long-idle phone does not roll the other back', async () => {
  const [a, b] = await inStep(21);
  for (let number = 0; number < 20; number++) {
    pass(3000, a, b);
    await writeNote(a, number, 'from A');
  }
  await writeNote(b, 20, 'from B');
  expect(await syncOverTcp(a, b)).toEqual([counts(20, 1, 0), counts(1, 20, 0)]);
  for (const book of [a, b]) expect(await noteTitles(book)).toEqual([...Array(20).fill('from A'), 'from B']);
});

test('equal stamps are settled alike on both phones, and the same words twice are no conflict', async () => {
  const [a, b] = await inStep(2);
  await Promise.all([writeNote(a, 0, 'x'), writeNote(b, 0, 'y'), writeNote(a, 1, 'same')]);
  pass(1, a, b);
  await writeNote(b, 1, 'same');
  await syncOverTcp(a, b);
  expect(await allRows(a)).toEqual(await allRows(b));
  for (const book of [a, b]) expect(await lostTitles(book)).toEqual(['x']);
});

test('a version that came round by a third phone is no conflict', async () => {
  const [a, b] = await inStep(1);
  const c = await testBook();
  await syncOverTcp(b, c);
  await writeNote(a, 0, 'second');
  await syncOverTcp(a, b);
  await syncOverTcp(a, c);
  await writeNote(b, 0, 'third');
  expect(await syncOverTcp(b, c)).toEqual([counts(1, 1, 0), counts(1, 1, 0)]);
  expect(await noteTitles(c)).toEqual(['third']);
});

test('deleting for ever clears the other phone’s history too, but not an edit that was never seen', async () => {
  const [a, b] = await inStep(2);
  await writeNote(b, 0, 'seen');
  await syncOverTcp(a, b);
  await writeNote(b, 1, 'unseen');
  pass(1, a, b);
  await eraseNote(a, 0);
  await eraseNote(a, 1);
  await syncOverTcp(a, b);
  expect(await noteTitles(b)).toEqual([]);
  for (const book of [a, b])
    expect(JSON.stringify([await allRows(book), await book.db.select().from(rowVersions)])).not.toMatch(
      /\bseen\\?",|note 0/,
    );
  await takeSetAside(a);
  expect(await noteTitles(a)).toEqual(['unseen']);
});

test('an old backup restored on one phone brings back what it had deleted, but rolls no edit back', async () => {
  const [a, b] = await inStep(2);
  const backup = await backupBytes(a);
  await writeNote(a, 0, 'later');
  await writeNote(b, 1, 'from B');
  await syncOverTcp(a, b);
  await deleteNote(a, 1);
  await restoreBytes(a, backup, 'replace');
  expect(await syncOverTcp(a, b)).toMatchObject([{ conflicts: 0 }, { conflicts: 0 }]);
  for (const book of [a, b]) expect(await noteTitles(book)).toEqual(['from B', 'later']);
});

test('a person entered again after a sync is asked about, even if the phone that entered them first is gone', async () => {
  const [a, b, replacement] = await testPhones(3);
  const enter = (book) => book.write((tx) => saveAll(tx, people, [{ name: 'Valli' }]));
  await enter(b);
  await syncOverPipe(a, b);
  await enter(a);
  await syncOverPipe(a, replacement);
  expect([await countTwins(a), await countTwins(replacement)]).toEqual([1, 1]);
});

test('the largest rows that can be stored fit in frames', async () => {
  const [a, b] = await inStep(0);
  const texts = shapeOf(people).fields.filter(({ kind }) => kind === 'text');
  const largest = Object.fromEntries(texts.map(({ name }) => [name, '\u0001'.repeat(100_000)]));
  await a.write((tx) => saveAll(tx, people, [largest, largest]));
  expect(await syncOverTcp(a, b)).toEqual([counts(2, 0, 0), counts(0, 2, 0)]);
});

test('cut at any frame, each phone is as before or as after, and the next sync heals', async () => {
  const [a, b] = await inStep(0);
  const outcomes = new Set();
  for (let at = 0, cut = true; cut; at++) {
    await writeNote(b, 0, `B ${at}`);
    await writeNote(b, 1000, `B ${at}`);
    pass(1, a, b);
    await writeNotes(a, 501, `A ${at}`);
    const states = () => Promise.all([a, b].map(async (book) => JSON.stringify(await allRows(book))));
    const before = await states();
    cut = false;
    const results = await syncOverPipe(a, b, (frame, number) => ((cut ||= number === at) ? null : frame));
    const left = await states();

    await syncOverPipe(a, b);
    const [after, afterOnB] = await states();
    expect(after === afterOnB).toBe(true);
    results.forEach((result, index) =>
      expect(left[index] === (result.key === 'sync.cut' ? before[index] : after)).toBe(true),
    );
    expect(await lostTitles(b)).toEqual(Array.from({ length: at + 1 }, (_, round) => `B ${round}`).sort());
    outcomes.add(results.filter(({ key }) => !key).length);
  }
  expect([...outcomes]).toEqual([0, 1, 2]);
});
