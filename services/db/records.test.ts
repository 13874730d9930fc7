import { testBook } from '@/dev/node/testBook';
import { EPOCH, moiEntries, moiEvents, people, recordTables, rowVersions, shapeOf } from '@/schema';
import { bringBackRecord, deleteRecord, undo } from '@/services/anyRecord';
import { deleteForEver, listDeleted } from '@/services/recentlyDeleted';

import { unitOfWork } from './book';
import { deriving } from './derive';
import { expireVersions } from './history';
import { remove, save, saveAll, update } from './records';
import { insertRows } from './rows';
import { findRecord, live } from './sql';

const add = async (book, name) => (await book.write((tx) => save(tx, people, { name }))).value;
const names = async (book) => (await book.db.select().from(people).where(live(people))).map((row) => row.name).sort();

test('a failed unit of work leaves nothing, and reads never see half of one', async () => {
  const book = await testBook();
  const heard = jest.fn();
  book.onCommit(heard);
  let during;
  const failing = book.write(async (tx) => {
    await save(tx, people, { name: 'A' });
    during = names(book);
    await save(tx, people, { name: 'B', birthday: '13-45' });
  });
  await expect(failing).rejects.toMatchObject({ fault: { key: 'errors.unstorable', field: 'birthday' } });
  expect([await during, await names(book)]).toEqual([[], []]);
  expect(heard).not.toHaveBeenCalled();
});

test.each([0, 1, 499, 500, 599])('one misshapen row, at place %i among alike ones, stops them all', async (place) => {
  const book = await testBook();
  const drafts = Array.from({ length: 600 }, (_, at) => ({ name: 'A', birthday: at === place ? '13-45' : '01-01' }));
  await expect(book.write((tx) => saveAll(tx, people, drafts))).rejects.toMatchObject({ fault: { field: 'birthday' } });
  expect(await names(book)).toEqual([]);
});

test('rows are inserted as given, whichever values they share', async () => {
  const book = await testBook();
  const rows = Array.from({ length: 601 }, (_, at) => ['same', at === 249 ? '' : null, at < 300 ? 1 : '1', at % 7]);
  rows.push(...Array(400).fill([null, null, 0, 0]));
  const found = await book.exclusive(async (tx) => {
    await tx.query('create table scratch (a, b, c, d)');
    await insertRows(tx, 'scratch', ['a', 'b', 'c', 'd'], rows);
    return tx.query('select * from scratch');
  });
  expect(found).toEqual(rows);
});

test('a row is worked out once, from its parent as it now is, whichever of them changed', async () => {
  const book = await testBook();
  const derive = jest.fn((row, { event }) => `${row.amount} ${event.date}`);
  const areas = [{ followers: deriving(moiEntries, { event: moiEvents }, derive, async () => {}) }];
  const write = (job) => book.exclusive(({ query }) => unitOfWork(query, book.device, areas, job));
  const [eventId, personId] = [book.device.crypto.uuid(), await add(book, 'A')];
  await write(async (tx) => {
    await save(tx, moiEvents, { id: eventId, date: '2026-05-01', kind: 'other' });
    await save(tx, moiEntries, { eventId, personId, direction: 'received', amount: '101', currency: 'INR' });
  });
  await write((tx) => update(tx, moiEvents, eventId, { date: '2026-06-01' }));
  expect(derive.mock.results.map(({ value }) => value)).toEqual(['101 2026-05-01', '101 2026-06-01']);
});

test('an edit is stamped after what it replaces even if the clock went back, and an identical save is no write', async () => {
  const book = await testBook();
  const id = await add(book, 'A');
  const before = await findRecord(book, people, id);
  book.device.clock.set('2001-01-01');
  await book.write((tx) => save(tx, people, { id, name: 'A' }));
  expect(await findRecord(book, people, id)).toEqual(before);
  await book.write((tx) => update(tx, people, id, { village: 'Melur' }));
  const after = await findRecord(book, people, id);
  expect([after.name, Date.parse(after.updatedAt) - Date.parse(before.updatedAt)]).toEqual(['A', 1]);
});

test('undo reverses a whole unit of work, but not a row that has changed since', async () => {
  const book = await testBook();
  const [edited, removed, changedSince] = [await add(book, 'A'), await add(book, 'B'), await add(book, 'C')];
  const unit = await book.write(async (tx) => {
    await update(tx, people, edited, { name: 'A1' });
    await update(tx, people, edited, { name: 'A2' });
    await remove(tx, people, [removed]);
    await update(tx, people, changedSince, { name: 'C1' });
    await update(tx, people, await save(tx, people, { name: 'D' }), { name: 'D1' });
  });
  await book.write((tx) => update(tx, people, changedSince, { name: 'C2' }));
  await undo(book, unit.undo);
  expect(await names(book)).toEqual(['A', 'B', 'C2']);
});

test('deleting for ever blanks a record, its parts and their versions, and it cannot come back', async () => {
  const book = await testBook();
  const personId = await add(book, 'A');
  const { value: id } = await book.write(async (tx) => {
    const eventId = await save(tx, moiEvents, { title: 'secret', date: '2027-01-01', kind: 'wedding' });
    await save(tx, moiEntries, { eventId, personId, direction: 'given', currency: 'INR', item: 'secret' });
    return eventId;
  });
  const event = { table: 'moiEvents', id };
  await deleteForEver(book, event);
  expect(await findRecord(book, moiEvents, id)).toMatchObject({ title: 'secret' });

  const deleted = await deleteRecord(book, event);
  await deleteForEver(book, event);
  await undo(book, deleted.undo);
  await bringBackRecord(book, event);
  const rows = await Promise.all([moiEvents, moiEntries, rowVersions].map((table) => book.db.select().from(table)));
  expect(rows).toMatchObject([[{ deletedAt: EPOCH }], [{ deletedAt: EPOCH }], []]);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`secret|${personId}`));
  expect((await listDeleted(book, undefined, null)).items).toEqual([]);
});

test('a blanked row of any table still has its table’s shape', () => {
  for (const { fields, rule } of recordTables.map(shapeOf)) {
    const blank = fields.map((field) => [field.name, field.column.notNull ? field.blank : null]);
    const stamps = { id: crypto.randomUUID(), createdAt: EPOCH, updatedAt: EPOCH, deletedAt: EPOCH, edits: null };
    expect(rule.safeParse({ ...stamps, ...Object.fromEntries(blank) }).error).toBeUndefined();
  }
});

test('versions expire after 90 days', async () => {
  const book = await testBook();
  const id = await add(book, 'A');
  await book.write((tx) => update(tx, people, id, { name: 'B' }));
  for (const [day, kept] of [
    ['2027-04-15', 1],
    ['2027-04-25', 0],
  ]) {
    book.device.clock.set(day);
    await book.write(expireVersions);
    expect(await book.db.select().from(rowVersions)).toHaveLength(kept);
  }
});
