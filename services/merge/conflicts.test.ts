import { PAGE_SIZE } from '@/constants/limits';
import { allRows, backupBytes, restoreBytes, syncOverPipe, takeSetAside } from '@/dev/node/betweenBooks';
import { testBook, testPhones } from '@/dev/node/testBook';
import { lostTitles, noteId, noteTitles, pass, writeNote, writeNotes } from '@/dev/node/testNotes';
import { startHousehold } from '@/dev/proofs/doings';
import { loadSampleHousehold } from '@/dev/sample';
import { wordsIn } from '@/locales/words';
import { valuesIn } from '@/rules/edits';
import { isReadable } from '@/rules/merging';
import { loans, people, recordTables, shapeOf, transactions, workDays } from '@/schema';
import { undo } from '@/services/anyRecord';
import { reviseRows, save, update } from '@/services/db/records';
import { contentOf } from '@/services/db/rows';
import { findRecord } from '@/services/db/sql';
import { settle } from '@/services/wages/settlements';

import { countConflicts, listConflicts, readConflict, settleAllConflicts, settleConflict } from './conflicts';
import { confirmReviewItem, openReviewItems } from './reviewItems';

const { say } = wordsIn.en;

/** Phones that all hold one record, and a way to edit it a minute after the last edit. */
async function sharing(count, table, draft) {
  const phones = await testPhones(count);
  const { value: id } = await phones[0].write((tx) => save(tx, table, draft));
  for (const other of phones.slice(1)) await syncOverPipe(phones[0], other);
  function edit(book, changes) {
    pass(1, ...phones);
    return book.write((tx) => update(tx, table, id, changes));
  }
  return { phones, id, edit, read: (book) => findRecord(book, table, id) };
}

const asked = async (book, id) =>
  (await readConflict(book, id))?.questions.map((choices) =>
    choices.map(({ fields }) => say(fields.map(({ value }) => value))),
  );

test('a phone number from one phone and a birthday from the other both stay, with no question', async () => {
  const { phones, edit, read } = await sharing(2, people, { name: 'Valli' });
  await edit(phones[0], { phone: '9876543210' });
  await edit(phones[1], { birthday: '03-08' });
  expect(await syncOverPipe(...phones)).toMatchObject([{ conflicts: 0 }, { conflicts: 0 }]);
  expect(await read(phones[0])).toMatchObject({ phone: '9876543210', birthday: '03-08' });
  expect(await allRows(phones[0])).toEqual(await allRows(phones[1]));
  expect(await syncOverPipe(...phones)).toMatchObject([{ sent: 0 }, { sent: 0 }]);
});

test('a loan’s terms count as one, read as in the app, and each disputed field is chosen by itself', async () => {
  const terms = { currency: 'INR', ratePct: '2', rateUnit: 'monthly', dayCount: 'days30', interestType: 'simple' };
  const loan = { ...terms, direction: 'lent', personId: noteId(0), principal: '150000', startDate: '2026-01-08' };
  const { phones, id, edit, read } = await sharing(2, loans, loan);
  const [a, b] = phones;
  await edit(a, { principal: '1500000', dueDate: '2027-01-08', note: 'by cheque' });
  await edit(b, { ratePct: '3', dueDate: '2027-02-01' });
  await syncOverPipe(a, b);
  for (const book of phones)
    expect(await asked(book, id)).toEqual([
      ['₹1,50,000 · 3', '₹15,00,000 · 2'],
      ['1 Feb 2027', '8 Jan 2027'],
    ]);

  const picks = [(await readConflict(a, id)).questions[0][1].key];
  await undo(a, (await settleConflict(a, { id, picks })).undo);
  expect(await asked(a, id)).toEqual(await asked(b, id));
  await settleConflict(a, { id, picks });
  await expect(settleConflict(a, { id, picks })).rejects.toThrow('errors.gone');
  await syncOverPipe(a, b);
  expect(await read(b)).toMatchObject({ principal: '1500000', ratePct: '2', dueDate: '2027-02-01', note: 'by cheque' });
  expect(await countConflicts(b)).toBe(0);
});

test('with three phones a conflict is on every one, and in a backup', async () => {
  const { phones, id, edit } = await sharing(3, people, { name: 'Valli' });
  const [a, b, c] = phones;
  await edit(a, { village: 'Melur' });
  await edit(b, { village: 'Keelur' });
  for (const pair of [
    [a, c],
    [b, c],
    [a, c],
    [a, b],
  ])
    await syncOverPipe(...pair);
  const [fresh] = await testPhones(1);
  await restoreBytes(fresh, await backupBytes(a), 'replace');
  for (const book of [a, b, c, fresh]) expect(await asked(book, id)).toEqual([['Keelur', 'Melur']]);
});

test('a conflict outlasts another edit, and ends when both phones answer alike but not when they differ', async () => {
  const { phones, id, edit } = await sharing(2, people, { name: 'Valli' });
  const [a, b] = phones;
  await edit(a, { village: 'Melur' });
  await edit(b, { village: 'Keelur' });
  await syncOverPipe(a, b);
  await edit(b, { village: 'Keezhur' });
  await syncOverPipe(a, b);
  expect(await asked(a, id)).toEqual([['Keezhur', 'Melur']]);

  await settleAllConflicts(b);
  pass(1, a, b);
  await takeSetAside(a);
  await syncOverPipe(a, b);
  expect(await asked(b, id)).toEqual([['Melur', 'Keezhur']]);
  await Promise.all(phones.map(settleAllConflicts));
  expect(await syncOverPipe(a, b)).toMatchObject([{ conflicts: 0 }, { conflicts: 0 }]);
});

test('a backup older than every kept version is no conflict', async () => {
  const [book] = await testPhones(1);
  await writeNote(book, 0, 'first');
  await writeNote(book, 0, 'second');
  const backup = await backupBytes(book);
  await writeNote(book, 0, 'third');
  await book.write((tx) => tx.query('delete from rowVersions'));
  await restoreBytes(book, backup, 'merge');
  expect([await noteTitles(book), await lostTitles(book)]).toEqual([['third'], []]);
});

test('many conflicts come in pages, and can be settled at once', async () => {
  const [a, b] = await testPhones(2);
  await Promise.all([writeNotes(a, PAGE_SIZE + 10, 'A'), writeNotes(b, PAGE_SIZE + 10, 'B')]);
  await syncOverPipe(a, b);
  const { items, next } = await listConflicts(a, undefined, null);
  expect([items.length, (await listConflicts(a, undefined, next)).items.length]).toEqual([PAGE_SIZE, 10]);
  await settleAllConflicts(a);
  await syncOverPipe(a, b);
  expect([await countConflicts(a), await countConflicts(b)]).toEqual([0, 0]);
});

test('a conflict in any field of any kind of record has a title, and shows no raw date, id or amount', async () => {
  const book = await testBook();
  await loadSampleHousehold(book);
  const held = await allRows(book, 0);
  let fieldsSeen = 0;
  for (const table of recordTables) {
    const { name, fields, groups } = shapeOf(table);
    const row = held.find((each) => each.table === name && !each.row.deletedAt)?.row;
    if (!row) continue;
    const blank = Object.fromEntries(fields.filter(isReadable).map((field) => [field.name, field.blank]));
    const rivals = groups.map((group) => ({ at: 1, values: valuesIn({ ...row, ...blank }, group) }));
    rivals.push({ at: 1, values: { deletedAt: row.updatedAt } });
    await book.write((tx) =>
      reviseRows(tx, table, [row], () => ({ deletedAt: null, content: contentOf(table, row), always: true, rivals })),
    );
    const { record, questions } = await readConflict(book, row.id);
    expect(wordsIn.ta.say(record.title)).not.toBe('');
    const amounts = fields.filter(({ kind }) => kind === 'money').map((field) => row[field.name]);
    for (const { value } of questions.flatMap(([inBook]) => inBook.fields)) {
      expect(say(value)).not.toMatch(/\d{4}-\d\d|[0-9a-f]{8}-|undefined|^(true|false)$/);
      if (Number(value) > 999) expect(amounts).not.toContain(value);
      fieldsSeen += 1;
    }
  }
  expect(fieldsSeen).toBeGreaterThan(80);
});

test('wages paid on both phones count as recorded and need a look, until either phone says both are right', async () => {
  const [a, b] = [await testBook(), await testBook()];
  await startHousehold(a);
  await syncOverPipe(a, b);
  const [day] = await a.db.select().from(workDays);
  for (const book of [a, b]) await settle(book, { dayIds: [day.id] });
  await syncOverPipe(a, b);
  expect(await b.db.select().from(transactions)).toMatchObject([{ amount: '500' }, { amount: '500' }]);

  const reviewItems = await openReviewItems(a);
  expect(reviewItems).toHaveLength(1);
  await undo(a, (await confirmReviewItem(a, reviewItems[0].id)).undo);
  expect(await openReviewItems(a)).toEqual(reviewItems);
  await confirmReviewItem(a, reviewItems[0].id);
  await syncOverPipe(a, b);
  expect(await openReviewItems(b)).toEqual([]);
});
