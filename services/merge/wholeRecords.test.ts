import { allRows, backupBytes, restoreBytes, syncOverPipe, takeSetAside } from '@/dev/node/betweenBooks';
import { testPhones } from '@/dev/node/testBook';
import { pass } from '@/dev/node/testNotes';
import { loans } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { update } from '@/services/db/records';
import { balances } from '@/services/feeds';
import { saveRepayment } from '@/services/loans/events';
import { saveLoan } from '@/services/loans/terms';
import { saveMoiEntry } from '@/services/moi/entries';
import { readPersonCard, savePerson } from '@/services/people/people';
import { deleteAllForEver, deleteForEver } from '@/services/recentlyDeleted';

import { countConflicts, readConflict, settleAllConflicts } from './conflicts';

const repay = async (book, { id }, amount) => ({
  table: 'repayments',
  id: (await saveRepayment(book, { debtId: id, date: '2027-01-10', amount, part: 'principal' })).value,
});
const owed = async (book) => (await balances(book)).map(({ money }) => money.amount);
const annotate = (book, { id }) => book.write((tx) => update(tx, loans, id, { note: 'கேட்க வேண்டும்' }));

async function erase(book, record) {
  await deleteRecord(book, record);
  await deleteForEver(book, record);
}

/** Two phones in step, with 10,000 lent and 7,777 of it repaid. */
async function household() {
  const [a, b] = await testPhones(2);
  const { value: personId } = await savePerson(a, { name: 'ராமு' });
  const { value: id } = await saveLoan(a, {
    personId,
    direction: 'lent',
    principal: '10000',
    currency: 'INR',
    startDate: '2027-01-01',
    ratePct: '0',
    rateUnit: 'monthly',
    dayCount: 'days30',
    interestType: 'simple',
  });
  const loan = { table: 'loans', id };
  await repay(a, loan, '7777');
  await syncOverPipe(a, b);
  pass(1, a, b);
  return { a, b, loan, person: { table: 'people', id: personId } };
}

async function erasedThenEdited() {
  const { a, b, loan } = await household();
  const mistake = await repay(a, loan, '5');
  await syncOverPipe(a, b);
  await deleteRecord(a, mistake);
  await erase(a, loan);
  pass(1, a, b);
  await annotate(b, loan);
  return [a, b];
}

test('a loan that outlives "delete for ever" by a later edit keeps its repayments, but not one deleted by itself', async () => {
  const [a, b] = await erasedThenEdited();
  expect(await syncOverPipe(a, b)).toMatchObject(Array(2).fill({ confirmed: true, conflicts: 1 }));
  expect([await owed(a), await owed(b)]).toEqual([['2223'], ['2223']]);
  expect(await allRows(a)).toEqual(await allRows(b));
});

test('nor does an old backup bring back one that was deleted by itself on one phone and with its loan on the other', async () => {
  const { a, b, loan } = await household();
  const mistake = await repay(a, loan, '5');
  await syncOverPipe(a, b);
  const backup = await backupBytes(a);
  await erase(a, loan);
  pass(1, a, b);
  await deleteRecord(b, mistake);
  await annotate(b, loan);
  await syncOverPipe(a, b);
  await restoreBytes(a, backup, 'merge');
  expect(await owed(a)).toEqual(['2223']);
});

test('a loan keeps its repayments when that sync is cut at any frame and done again', async () => {
  for (let cut = 10, finished = false; !finished; cut++) {
    const [a, b] = await erasedThenEdited();
    const results = await syncOverPipe(a, b, (frame, number) => (number < cut ? frame : null));
    finished = results.every(({ confirmed }) => confirmed);
    await syncOverPipe(a, b);
    expect([cut, await owed(a), await owed(b)]).toEqual([cut, ['2223'], ['2223']]);
  }
});

test('a loan keeps its repayments when either phone merges the other’s backup', async () => {
  const [a, b] = await erasedThenEdited();
  const [ofA, ofB] = [await backupBytes(a), await backupBytes(b)];
  await restoreBytes(a, ofB, 'merge');
  await restoreBytes(b, ofA, 'merge');
  expect([await owed(a), await owed(b)]).toEqual([['2223'], ['2223']]);
});

test.each([
  ['edited', 'deleted for ever', annotate, erase, '2223'],
  ['repaid', 'deleted for ever', (book, loan) => repay(book, loan, '223'), erase, '2000'],
  ['repaid', 'deleted', (book, loan) => repay(book, loan, '223'), deleteRecord, '2000'],
])(
  'a loan %s on one phone and then %s on the other is a conflict, and comes back whole',
  async (_, __, change, drop, left) => {
    const { a, b, loan } = await household();
    await change(b, loan);
    pass(1, a, b);
    await drop(a, loan);
    expect(await syncOverPipe(a, b)).toMatchObject([{ conflicts: 1 }, { conflicts: 1 }]);
    expect([await owed(a), await owed(b)]).toEqual([[], []]);
    const { parts } = await readConflict(a, loan.id);
    expect(parts.lines.map(({ money }) => money.amount)).toEqual(left === '2000' ? ['223', '7777'] : ['7777']);
    await takeSetAside(a);
    await syncOverPipe(a, b);
    expect([await owed(a), await owed(b)]).toEqual([[left], [left]]);
    expect([await countConflicts(a), await countConflicts(b)]).toEqual([0, 0]);
  },
);

test.each([false, true])(
  '"delete for ever" leaves no repayment on either phone (after a conflict: %s)',
  async (edited) => {
    const { a, b, loan } = await household();
    const before = await backupBytes(a);
    if (edited) await annotate(b, loan);
    pass(1, a, b);
    await erase(a, loan);
    expect((await syncOverPipe(a, b))[1]).toMatchObject({ conflicts: Number(edited) });
    await settleAllConflicts(b);
    await deleteAllForEver(b);
    await syncOverPipe(a, b);
    expect(await restoreBytes(a, before, 'merge')).toMatchObject({ conflicts: 0, taken: 0 });
    for (const book of [a, b]) expect(JSON.stringify(await allRows(book))).not.toContain('"7777"');
  },
);

test('a loan opens again on the other phone when the repayment that settled it is deleted for ever', async () => {
  const { a, b, loan } = await household();
  const last = await repay(a, loan, '2223');
  await syncOverPipe(a, b);
  await erase(a, last);
  await syncOverPipe(a, b);
  expect([await owed(a), await owed(b)]).toEqual([['2223'], ['2223']]);
});

const giveMoi = (book, person) =>
  saveMoiEntry(book, {
    person,
    event: { date: '2027-01-10', kind: 'wedding' },
    direction: 'given',
    amount: '1001',
    currency: 'INR',
  });

test('a part that is deleted for ever by itself stays so', async () => {
  const { a, b, person } = await household();
  await giveMoi(a, person.id);
  await syncOverPipe(a, b);
  const { table, row } = (await allRows(a)).find(({ table }) => table === 'moiEntries');
  await erase(a, { table, id: row.id });
  await syncOverPipe(a, b);
  for (const book of [a, b]) expect(JSON.stringify(await allRows(book))).not.toContain('"1001"');
});

test('the name of someone who owes money outlasts "delete for ever"', async () => {
  const { a, loan, person } = await household();
  await expect(erase(a, person)).rejects.toMatchObject({ fault: { key: 'settings.stillOwed' } });
  await deleteAllForEver(a);
  expect(JSON.stringify(await allRows(a))).toContain('ராமு');
  await repay(a, loan, '2223');
  await deleteAllForEver(a);
  expect(JSON.stringify(await allRows(a))).not.toContain('ராமு');
});

test('a person deleted for ever while the other phone deals with them can be brought back', async () => {
  const { a, b } = await household();
  const { value: id } = await savePerson(a, { name: 'வேலு' });
  await syncOverPipe(a, b);
  await giveMoi(b, id);
  await erase(a, { table: 'people', id });
  expect((await syncOverPipe(a, b))[1]).toMatchObject({ conflicts: 1 });
  await takeSetAside(b);
  await syncOverPipe(a, b);
  expect(await readPersonCard(a, id)).toMatchObject({ name: 'வேலு' });
});
