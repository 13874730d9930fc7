import { backupBytes, restoreBytes, syncOverPipe } from '@/dev/node/betweenBooks';
import { testPhones } from '@/dev/node/testBook';
import { lostTitles, noteTitles, pass, writeNote } from '@/dev/node/testNotes';
import { finishedReminders, notes, rowVersions, transactions } from '@/schema';

import { answerDue } from './anyRecord';
import { confirmDate, dateInDoubt } from './clock';
import { expireVersions } from './db/history';
import { save, update } from './db/records';
import { live } from './db/sql';
import { openReviewItems } from './merge/reviewItems';
import { builtInCategoryId } from './money/categories';
import { readReminder, saveReminder } from './planner/reminders';

/** The clock jumps, the user says that it is right and does something, and an hour later puts it right. */
async function underClock(book, wrong, act) {
  const right = book.device.clock.now().getTime();
  book.device.clock.set(wrong);
  await confirmDate(book);
  const done = await act();
  book.device.clock.set(right + 3_600_000);
  await confirmDate(book);
  return done;
}

test('the date is doubted when it is before the latest write or far after it, until it is confirmed', async () => {
  const [book] = await testPhones(1);
  const doubtOn = (day) => {
    book.device.clock.set(`${day}T09:41`);
    return dateInDoubt(book);
  };
  expect([await doubtOn('2010-01-01'), await doubtOn('2027-01-20')]).toEqual([null, null]);
  await writeNote(book, 0, 'first');
  for (const day of ['2027-01-19', '2027-05-20']) expect(await doubtOn(day)).toBeNull();
  for (const day of ['2010-01-01', '2027-01-18', '2037-01-20', '2027-05-21'])
    expect(await doubtOn(day)).toBe('2027-01-20');
  await confirmDate(book);
  expect(await dateInDoubt(book)).toBeNull();
});

test('a new phone doubts its clock once it has restored a later backup', async () => {
  const [old, fresh] = await testPhones(2);
  await writeNote(old, 0, 'first');
  fresh.device.clock.set('2010-01-01T09:00');
  await restoreBytes(fresh, await backupBytes(old), 'replace');
  expect(await dateInDoubt(fresh)).toBe('2027-01-20');
});

test.each(['2028-01-20T09:41', '2010-01-01T09:00'])(
  'a clock at %s expires no kept version, even if it is confirmed',
  async (wrong) => {
    const [book] = await testPhones(1);
    for (const title of ['first', 'second']) await writeNote(book, 0, title);
    book.device.clock.set(wrong);
    await book.write(expireVersions);
    book.device.clock.set('2027-01-20T09:41');
    await underClock(book, wrong, () => writeNote(book, 0, 'third').then(() => book.write(expireVersions)));
    await book.write(expireVersions);
    expect(await book.db.select().from(rowVersions)).toHaveLength(2);
  },
);

test('medicine marked done with the clock a year ahead still waits on both phones, today and in a year', async () => {
  const [a, b] = await testPhones(2);
  const { value: id } = await saveReminder(a, { title: 'மாத்திரை', date: '2027-01-20', time: '10:00', repeat: 'daily' });
  await underClock(a, '2028-01-20T10:30', () => answerDue(a, { table: 'reminders', id, turn: '2028-01-20' }));
  pass(60, b);
  await syncOverPipe(a, b);
  for (const book of [a, b]) {
    expect(await readReminder(book, id)).toMatchObject({ state: 'waiting', date: '2027-01-20' });
    expect(await book.db.select().from(finishedReminders).where(live(finishedReminders))).toEqual([]);
  }
});

test.each([true, false])(
  'an edit stamped 2037 beats no newer edit, then or later (confirmed: %s)',
  async (confirmed) => {
    const [a, b] = await testPhones(2);
    for (const number of [0, 1]) await writeNote(a, number, 'first');
    await syncOverPipe(a, b);
    const edit = () => Promise.all([writeNote(a, 0, '0 older'), writeNote(a, 1, '1 in 2037')]);
    if (confirmed) await underClock(a, '2037-01-20T09:41', edit);
    else {
      a.device.clock.set('2037-01-20T09:41');
      await edit();
      a.device.clock.set('2027-01-20T10:41');
    }
    pass(60, b);
    await writeNote(b, 0, '0 newer');
    await syncOverPipe(a, b);

    for (const title of ['1 oldest', '1 older']) await writeNote(b, 1, title);
    pass(1, a, b);
    await writeNote(a, 1, '1 newer');
    await syncOverPipe(a, b);
    for (const book of [a, b]) {
      expect([await noteTitles(book), await lostTitles(book)]).toEqual([
        ['0 newer', '1 newer'],
        ['0 older', '1 older'],
      ]);
      if (confirmed)
        expect((await book.db.select().from(notes)).filter(({ updatedAt }) => updatedAt > '2028')).toEqual([]);
    }
  },
);

test('what was dated "today" in 2010 needs a look until its date is corrected', async () => {
  const [book] = await testPhones(1);
  await writeNote(book, 0, 'first');
  const spent = { kind: 'expense', amount: '50', currency: 'INR', categoryId: builtInCategoryId('otherExpense') };
  const { value: id } = await underClock(book, '2010-01-01T09:00', async () => {
    await book.write((tx) => save(tx, transactions, { ...spent, date: '2027-01-19' }));
    return book.write((tx) => save(tx, transactions, { ...spent, date: tx.today() }));
  });
  expect(await openReviewItems(book)).toMatchObject([{ records: [{ id, date: '2010-01-01' }] }]);
  await book.write((tx) => update(tx, transactions, id, { date: '2027-01-20' }));
  expect([await openReviewItems(book), await dateInDoubt(book)]).toEqual([[], null]);
});

test('what was dated "today" a month ahead, with no question asked, needs a look once the clock is right', async () => {
  const [book] = await testPhones(1);
  const spent = { kind: 'expense', amount: '50', currency: 'INR', categoryId: builtInCategoryId('otherExpense') };
  for (const date of ['2026-12-01', '2027-01-20', '2027-02-01'])
    await book.write((tx) => save(tx, transactions, { ...spent, date }));
  book.device.clock.set('2026-12-20T09:00');
  await confirmDate(book);
  expect(await openReviewItems(book)).toMatchObject([{ records: [{ date: '2027-01-20' }] }]);
});
