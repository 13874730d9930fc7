// Two format-1 phones drift apart, are upgraded separately, and sync.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createNodeDevice } from '@/dev/node';
import { allRows, PASSPHRASE, syncOverPipe, takeSetAside } from '@/dev/node/betweenBooks';
import { pass } from '@/dev/node/testNotes';
import { checkCashBook } from '@/dev/proofs/cashBook';
import { wordsIn } from '@/locales/words';
import { chits, EPOCH, livestock, notes, people } from '@/schema';
import { bringBackRecord } from '@/services/anyRecord';
import { safetyCopyPath } from '@/services/backup/keptFiles';
import { undoReplace } from '@/services/backup/replace';
import { dateInDoubt } from '@/services/clock';
import { update } from '@/services/db/records';
import { findRecord } from '@/services/db/sql';
import { overdue } from '@/services/feeds';
import { listConflicts, readConflict, settleConflict } from '@/services/merge/conflicts';
import { answerTwins, countTwins } from '@/services/merge/twins/questions';
import { listDeleted } from '@/services/recentlyDeleted';

import { figuresOf } from './contents';
import { formatOneHousehold, formatOnePhone, syncFormatOne } from './formatOne';

const { say } = wordsIn.en;
const SOLD = { status: 'sold', saleAmount: '40000', soldOn: '2027-01-15' };
const UNSOLD = { status: 'active', saleAmount: null, soldOn: null };
const TAKEN = { takenMonth: '2026-12', payout: '85000' };
const LENT = 'receivable 60000 INR';
const EARNED = 'income 40000, expense 0 INR';

const opened = [];
afterEach(async () => {
  for (const book of opened.splice(0)) await book.close().finally(book.device.removeFolder);
});

async function oldPhones() {
  const [a, b] = await Promise.all([0, 1].map(() => formatOnePhone(createNodeDevice({ now: '2027-01-20T09:41:00' }))));
  const ids = await formatOneHousehold(a, b);
  async function write(phone, table, id = phone.device.crypto.uuid(), changes) {
    pass(1, a, b);
    await phone.write(table, id, changes);
    return id;
  }
  async function upgrade() {
    pass(1, a, b);
    opened.push(await a.upgrade(), await b.upgrade());
    return opened.slice(-2);
  }
  return { a, b, ids, write, upgrade };
}

const figures = async (book) => (await figuresOf(book)).split('\n');

/** Each conflict as its kind and its choices. */
async function conflictsIn(book) {
  const { items } = await listConflicts(book, undefined, null);
  const conflicts = await Promise.all(items.map(({ id }) => readConflict(book, id)));
  const choice = ({ fields, deleted }) =>
    fields.length > 0 ? say(fields.map(({ value }) => value)) : deleted ? 'deleted' : 'kept';
  return conflicts.map(({ questions }) => questions.map((choices) => choices.map(choice).join('|')).join(', ')).sort();
}

async function sync([a, b]) {
  expect(await syncOverPipe(a, b)).toMatchObject([{ confirmed: true }, { confirmed: true }]);
  for (const read of [allRows, figures, conflictsIn, countTwins]) expect(await read(a)).toEqual(await read(b));
  await checkCashBook(a);
  return a;
}

test('with open conflicts and unsynced work, both phones end with the right totals', async () => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  await write(a, 'people', ids.person, { phone: '9876543210' });
  await write(b, 'people', ids.person, { birthday: '03-08' });
  const reminder = await write(a, 'reminders', undefined, {
    title: 'EB',
    date: '2027-01-10',
    time: '09:00',
    repeat: 'none',
  });
  await syncFormatOne(a, b);

  await write(a, 'livestock', ids.cow, SOLD);
  await write(a, 'chits', ids.chit, TAKEN);
  await write(a, 'reminders', reminder, { doneThrough: '2027-01-10' });
  await write(a, 'livestock', ids.cow, { tag: 'லட்சுமி' });
  await write(b, 'livestock', ids.cow, { inMilk: 0 });
  await write(b, 'chits', ids.chit, { organiser: 'Velu' });
  await write(b, 'reminders', reminder, { title: 'EB bill' });
  const repaid = { loanId: ids.loan, date: '2027-01-10', part: 'principal' };
  for (const [phone, amount] of [
    [a, '31000'],
    [b, '31000'],
    [b, '500'],
    [b, '500'],
  ])
    await write(phone, 'repayments', undefined, { ...repaid, amount });

  const books = await upgrade();
  const book = await sync(books);
  expect([await conflictsIn(book), await countTwins(book)]).toEqual([['|9876543210, 8 Mar|'], 1]);
  await settleConflict(books[0], {
    id: ids.person,
    picks: [(await readConflict(book, ids.person)).questions[0][1].key],
  });
  await answerTwins(books[1], { id: null, answer: 'one' });
  await sync(books);

  expect(await figures(book)).toEqual([EARNED, 'payable 100000 INR', 'receivable 28000 INR']);
  expect(await findRecord(book, people, ids.person)).toMatchObject({ phone: '9876543210', birthday: '03-08' });
  expect(await findRecord(book, livestock, ids.cow)).toMatchObject({ tag: 'லட்சுமி', inMilk: false });
  expect(await findRecord(book, chits, ids.chit)).toMatchObject({ organiser: 'Velu' });
  expect([await conflictsIn(book), (await overdue(book)).filter(({ id }) => id === reminder)]).toEqual([[], []]);
  book.device.clock.set('2010-01-01');
  expect(await dateInDoubt(book)).toBe('2027-01-20');
});

test('a repayment that format 1 had doubled and synced is asked about once, but not two from one phone', async () => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  const repay = (phone, amount) =>
    write(phone, 'repayments', undefined, { loanId: ids.loan, date: '2027-01-10', part: 'principal', amount });
  for (const phone of [a, b]) {
    await repay(phone, '20000');
    await repay(b, '500');
  }
  await syncFormatOne(a, b);

  const books = await upgrade();
  expect(await countTwins(await sync(books))).toBe(1);
  await answerTwins(books[1], { id: null, answer: 'one' });
  const book = await sync(books);
  expect([await figures(book), await countTwins(book)]).toEqual([['receivable 39000 INR'], 0]);
});

test.each([
  ['kept|deleted', [{ deletedAt: '2027-01-20T00:00:00.000Z' }, { note: 'asked' }], LENT],
  ['deleted|kept', [{ note: 'asked' }, { deletedAt: '2027-01-20T00:00:00.000Z' }], ''],
])('an open conflict stays %s on meeting its winner with no history', async (asked, [lost, won], figure) => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  await write(a, 'loans', ids.loan, lost);
  await write(b, 'loans', ids.loan, won);
  await syncFormatOne(a, b);
  await b.query('delete from rowVersions');

  const book = await sync(await upgrade());
  expect([await figures(book), await conflictsIn(book)]).toEqual([[figure], [expect.stringContaining(asked)]]);
});

test('a sale and a payout that format 1 had set aside come back by themselves, even if one phone let them go', async () => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  await write(a, 'livestock', ids.cow, SOLD);
  await write(a, 'chits', ids.chit, TAKEN);
  await write(b, 'livestock', ids.cow, { inMilk: 0 });
  await write(b, 'chits', ids.chit, { organiser: 'Velu' });
  await syncFormatOne(a, b);
  await b.query(`update rowVersions set reason = 'edit'`);

  const books = await upgrade();
  const book = await sync(books);
  expect([await figures(book), await conflictsIn(book)]).toEqual([
    [LENT],
    ['No|Yes', 'Velu|', 'deleted|kept', 'deleted|kept'],
  ]);
  for (const { id } of (await listConflicts(book, undefined, null)).items)
    await (Object.values(ids).includes(id) ? settleConflict(books[1], { id, picks: [] }) : takeSetAside(books[1], id));
  await sync(books);
  expect([await figures(book), await conflictsIn(book)]).toEqual([[EARNED, 'payable 100000 INR', LENT], []]);
});

test.each([
  ['differs', { saleAmount: '42000' }, false, '₹42,000|₹40,000'],
  ['was removed on one', UNSOLD, false, 'deleted|kept'],
  ['was in conflict over its amount', { saleAmount: '42000' }, true, '₹42,000|₹41,000'],
  ['was in conflict with its removal', UNSOLD, true, 'deleted|kept'],
])('a sale that %s is one conflict', async (_, onA, crossed, expected) => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  await write(a, 'livestock', ids.cow, SOLD);
  await syncFormatOne(a, b);
  if (crossed) await write(b, 'livestock', ids.cow, { saleAmount: '41000' });
  await write(a, 'livestock', ids.cow, onA);
  if (crossed) await syncFormatOne(a, b);
  expect(await conflictsIn(await sync(await upgrade()))).toEqual([expected]);
});

test.each([false, true])(
  'a sale and a payout that were removed over 90 days ago are conflicts (edited there since: %p)',
  async (edited) => {
    const { a, b, ids, write, upgrade } = await oldPhones();
    await write(a, 'livestock', ids.cow, SOLD);
    await write(b, 'chits', ids.chit, TAKEN);
    await syncFormatOne(a, b);
    await write(a, 'livestock', ids.cow, UNSOLD);
    await write(a, 'chits', ids.chit, { takenMonth: null, payout: null });
    await Promise.all([a.expire(), b.expire()]);
    if (edited) await write(b, 'livestock', ids.cow, { soldOn: '2027-01-16' });
    const books = await upgrade();
    await books[0].write((tx) => update(tx, chits, ids.chit, { organiser: 'Velu' }));
    const book = await sync(books);
    expect(await conflictsIn(book)).toEqual(['kept|deleted', 'kept|deleted']);
    for (const { id } of (await listConflicts(book, undefined, null)).items) await takeSetAside(books[1], id);
    await sync(books);
    expect([await figures(book), await conflictsIn(book)]).toEqual([[LENT], []]);
  },
);

test('a new sale is no conflict with an old edit that its phone had seen', async () => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  await write(a, 'livestock', ids.cow, { inMilk: 0 });
  await syncFormatOne(a, b);
  await write(b, 'livestock', ids.cow, SOLD);
  await Promise.all([a.expire(), b.expire()]);
  const book = await sync(await upgrade());
  expect([await figures(book), await conflictsIn(book)]).toEqual([[EARNED, LENT], []]);
});

test('a sale on which both agree, or whose removal both know, is no conflict', async () => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  await write(a, 'livestock', ids.cow, SOLD);
  await write(a, 'chits', ids.chit, TAKEN);
  await write(a, 'chits', ids.chit, { takenMonth: null, payout: null });
  await syncFormatOne(a, b);
  await write(b, 'livestock', ids.cow, { inMilk: 0 });
  const book = await sync(await upgrade());
  expect([await figures(book), await conflictsIn(book)]).toEqual([[EARNED, LENT], []]);
});

test('without kept versions, an edit on one phone passes and edits on both are chosen field by field', async () => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  await write(a, 'notes', ids.note, { title: 'second' });
  await write(a, 'people', ids.person, { village: 'Melur' });
  await syncFormatOne(a, b);
  await write(a, 'notes', ids.note, { title: 'third' });
  await write(a, 'people', ids.person, { phone: '9876543210' });
  await write(b, 'people', ids.person, { birthday: '03-08' });
  await Promise.all([a.expire(), b.expire()]);
  const book = await sync(await upgrade());
  expect(await findRecord(book, notes, ids.note)).toMatchObject({ title: 'third' });
  expect(await conflictsIn(book)).toEqual(['|9876543210, 8 Mar|']);
});

test('edits before and after the upgrade merge, though only one phone knew the row’s past', async () => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  for (const village of ['Melur', 'Keelur']) await write(a, 'people', ids.person, { village });
  await syncFormatOne(a, b);
  await b.expire();
  await write(a, 'people', ids.person, { village: 'Melur' });
  const books = await upgrade();
  await books[1].write((tx) => update(tx, people, ids.person, { name: 'Raman' }));
  expect(await conflictsIn(await sync(books))).toEqual([]);
  expect(await findRecord(books[0], people, ids.person)).toMatchObject({ name: 'Raman', village: 'Melur' });
});

test('two edits that format 1 gave one stamp are still two', async () => {
  const { a, b, ids, upgrade } = await oldPhones();
  await b.write('notes', ids.note, { title: 'from B' });
  for (const title of ['from A', 'from A again']) await a.write('notes', ids.note, { title });
  expect(await conflictsIn(await sync(await upgrade()))).toEqual(['from A again|from B']);
});

test('a sold cow comes out of the bin with her sale, and an edit that lost to "delete for ever" can still be had', async () => {
  const { a, b, ids, write, upgrade } = await oldPhones();
  await write(a, 'livestock', ids.cow, { ...SOLD, deletedAt: '2027-01-20T05:00:00.000Z' });
  await write(b, 'notes', ids.note, { title: 'from B' });
  await write(a, 'notes', ids.note, { title: '', deletedAt: EPOCH });
  await syncFormatOne(a, b);
  const book = await sync(await upgrade());
  expect(await figures(book)).toEqual([LENT]);
  expect((await listDeleted(book, undefined, null)).items.map(({ table }) => table).sort()).toEqual([
    'livestock',
    'notes',
  ]);
  await bringBackRecord(book, { table: 'livestock', id: ids.cow });
  await takeSetAside(book, ids.note);
  expect([await figures(book), (await findRecord(book, notes, ids.note)).title]).toEqual([[EARNED, LENT], 'from B']);
});

test('a format-1 safety copy comes back with its figures and its conflict', async () => {
  const { a, upgrade } = await oldPhones();
  const path = safetyCopyPath(a.device, 1);
  copyFileSync(join(__dirname, '1/backup.suvadi'), path);
  await a.query('attach ? as copy key ?', [path, PASSPHRASE]);
  const columns = (await a.query(`select name from pragma_table_info('chits', 'copy')`)).map(String);
  const lost = columns.map((name) => `'${name}', ${name === 'payout' ? `'1234'` : name}`);
  await a.query(`create table copy.rowVersions as select 7 as seq, 'chits' as tableName, id as rowId, json_object(${lost}) as content,
    'conflict' as reason, updatedAt as replacedAt from copy.chits where payout is not null limit 1`);
  await a.query(`update copy.suvadiBackup set rowCounts = json_set(rowCounts, '$.rowVersions', 1)`);
  await a.query('detach copy');
  await a.insert('safetyCopies', { id: 1, passphrase: PASSPHRASE, madeAt: '2027-01-20T00:00:00.000Z', records: 1 });

  const [book] = await upgrade();
  await undoReplace(book, { id: 1 });
  expect(await figuresOf(book)).toBe(readFileSync(join(__dirname, '1/figures.txt'), 'utf8'));
  expect(await conflictsIn(book)).toEqual([expect.stringMatching(/^₹[\d,]+\|₹1,234$/)]);
});
