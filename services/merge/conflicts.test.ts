import { PAGE_SIZE } from '@/constants/limits';
import { syncOverTcp } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { deleteNote, lostTitles, noteId, noteTitles, pass, writeNote, writeNotes } from '@/dev/node/testNotes';
import { startHousehold } from '@/dev/proofs/doings';
import { loadSampleHousehold } from '@/dev/sample';
import { wordsIn } from '@/locales/words';
import { recordTables, rowVersions, transactions, workDays } from '@/schema';
import { undo } from '@/services/anyRecord';
import { keepLostEdits, readRows } from '@/services/db/rows';
import { deleteForEver } from '@/services/recentlyDeleted';
import { settle } from '@/services/wages/settlements';

import { bringBackLostEdit, countConflicts, keepCurrent, listConflicts, readConflict } from './conflicts';
import { confirmReviewItem, openReviewItems } from './reviewItems';

const listed = async (book) => (await listConflicts(book, undefined, null)).items;

/** B's edit of a note loses to what A does a minute later. */
async function conflict(onA) {
  const [a, b] = [await testBook(), await testBook()];
  await writeNote(a, 0, 'first');
  await syncOverTcp(a, b);
  await writeNote(b, 0, 'from B');
  pass(1, a, b);
  await onA(a);
  await syncOverTcp(a, b);
  return { a, b, id: (await listed(b))[0].id };
}

test('a losing edit can be read and brought back, which settles it on the other phone too', async () => {
  const { a, b, id } = await conflict((book) => writeNote(book, 0, 'from A'));
  const { current, lost } = await readConflict(b, { id, lang: 'en' });
  expect([current, lost].map(({ fields }) => fields.filter(({ differs }) => differs))).toMatchObject([
    [{ label: 'Title', value: 'from A' }],
    [{ label: 'Title', value: 'from B' }],
  ]);

  await bringBackLostEdit(b, id);
  await syncOverTcp(a, b);
  for (const book of [a, b]) expect(await noteTitles(book)).toEqual(['from B']);
  expect([await lostTitles(a), await lostTitles(b)]).toEqual([[], ['from A']]);

  await keepCurrent(b, id);
  expect(await readConflict(b, { id, lang: 'en' })).toBeNull();
});

describe('an edit that lost to a delete for ever', () => {
  const erased = () =>
    conflict(async (book) => {
      await deleteNote(book, 0);
      await deleteForEver(book, { table: 'notes', id: noteId(0) });
    });

  it('can be brought back', async () => {
    const { b, id } = await erased();
    await bringBackLostEdit(b, id);
    expect([await noteTitles(b), await lostTitles(b)]).toEqual([['from B'], []]);
  });

  it('leaves no trace once it is let go', async () => {
    const { b, id } = await erased();
    await keepCurrent(b, id);
    expect(await b.db.select().from(rowVersions)).toEqual([]);
  });
});

test('many conflicts come in pages, and can be settled at once', async () => {
  const [a, b] = [await testBook(), await testBook()];
  await Promise.all([writeNotes(a, PAGE_SIZE + 10, 'A'), writeNotes(b, PAGE_SIZE + 10, 'B')]);
  await syncOverTcp(a, b);
  const { items, next } = await listConflicts(a, undefined, null);
  expect([items.length, (await listConflicts(a, undefined, next)).items.length]).toEqual([PAGE_SIZE, 10]);
  await keepCurrent(a, null);
  expect([await countConflicts(a), await countConflicts(b)]).toEqual([0, PAGE_SIZE + 10]);
});

test('a conflict in any kind of record has a title and readable fields', async () => {
  const book = await testBook();
  await loadSampleHousehold(book);
  await keepCurrent(book, null);
  await book.write(async (tx) => {
    for (const table of recordTables) {
      const ids = (await tx.db.select().from(table).limit(1)).map(({ id }) => id);
      await keepLostEdits(tx, table, [...(await readRows(tx, table, ids)).values()]);
    }
  });
  const lines = await listed(book);
  expect(lines.length).toBeGreaterThan(20);
  for (const { id, title } of lines) {
    expect(wordsIn.ta.say(title)).not.toBe('');
    const { current, lost } = await readConflict(book, { id, lang: 'ta' });
    expect(lost).toEqual(current);
    expect(lost.fields.length).toBeGreaterThan(0);
  }
});

test('wages paid on both phones count as recorded and need a look, until either phone says both are right', async () => {
  const [a, b] = [await testBook(), await testBook()];
  await startHousehold(a);
  await syncOverTcp(a, b);
  const [day] = await a.db.select().from(workDays);
  for (const book of [a, b]) await settle(book, { dayIds: [day.id] });
  await syncOverTcp(a, b);
  expect(await b.db.select().from(transactions)).toMatchObject([{ amount: '500' }, { amount: '500' }]);

  const reviewItems = await openReviewItems(a);
  expect(reviewItems).toHaveLength(1);
  await undo(a, (await confirmReviewItem(a, reviewItems[0].id)).undo);
  expect(await openReviewItems(a)).toEqual(reviewItems);
  await confirmReviewItem(a, reviewItems[0].id);
  await syncOverTcp(a, b);
  expect(await openReviewItems(b)).toEqual([]);
});
