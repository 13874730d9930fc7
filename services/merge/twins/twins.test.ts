import { allRows, backupBytes, restoreBytes, syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook, testPhones } from '@/dev/node/testBook';
import { pass } from '@/dev/node/testNotes';
import { loadSampleHousehold } from '@/dev/sample';
import { wordsIn } from '@/locales/words';
import * as schema from '@/schema';
import { deleteRecord, kindNamed, undo } from '@/services/anyRecord';
import { save, update } from '@/services/db/records';
import { live } from '@/services/db/sql';
import { setMilk } from '@/services/farm/milk';
import { balances } from '@/services/feeds';
import { saveLoan } from '@/services/loans/terms';
import { builtInCategoryId, saveCategory } from '@/services/money/categories';
import { mergePeople } from '@/services/people/merge';
import { deleteAllForEver } from '@/services/recentlyDeleted';
import { saveWorker } from '@/services/wages/workers';

import { countConflicts } from '../conflicts';
import { answerTwins, countTwins, listTwins } from './questions';

const { advances, livestock, loans, milkLogs, moiEntries, moiEvents, people, repayments, transactions } = schema;
const [date, currency] = ['2027-01-10', 'INR'];
const TERMS = { currency, ratePct: '0', rateUnit: 'monthly', dayCount: 'days30' };

const add = async (book, table, draft) => (await book.write((tx) => save(tx, table, draft))).value;
const rowsOf = (book, table) => book.db.select().from(table).where(live(table));
const owed = async (book) => (await balances(book)).map(({ money }) => money.amount);
const questions = async (book) => (await listTwins(book, undefined, null)).items;
const answer = async (book, said, at = 0) => answerTwins(book, { id: (await questions(book)).at(at).id, answer: said });

const ramu = (book, name = 'Ramu') => add(book, people, { name, village: 'Melur' });
const lend = (book, personId, more) =>
  add(book, loans, {
    ...TERMS,
    personId,
    direction: 'lent',
    principal: '60000',
    interestType: 'simple',
    startDate: '2027-01-01',
    ...more,
  });
const repay = (book, loanId, amount) => add(book, repayments, { loanId, date, amount, part: 'principal' });
const spend = (book, more) =>
  add(book, transactions, {
    date,
    kind: 'expense',
    amount: '50',
    currency,
    categoryId: builtInCategoryId('otherExpense'),
    ...more,
  });

async function sync(a, b) {
  expect(await syncOverPipe(a, b)).toMatchObject([{ confirmed: true }, { confirmed: true }]);
  expect(await allRows(a)).toEqual(await allRows(b));
}

/** Each phone in turn enters the same ₹31,000 repayment of ₹60,000. */
async function repaidOnEach(count) {
  const phones = await testPhones(count);
  const loanId = await lend(phones[0], await ramu(phones[0]));
  for (const other of phones.slice(1)) await sync(phones[0], other);
  const ids = [];
  for (const book of phones) {
    pass(1, ...phones);
    ids.push(await repay(book, loanId, '31000'));
  }
  for (const other of [...phones.slice(1), phones[1]]) await sync(phones[0], other);
  return { phones, ids };
}

test('one repayment entered on both phones is asked about on both, until either answers', async () => {
  const [a, b] = (await repaidOnEach(2)).phones;
  expect([await countTwins(a), await countTwins(b)]).toEqual([1, 1]);
  await undo(b, (await answer(b, 'one')).undo);
  const [{ id }] = await questions(b);
  await answerTwins(b, { id, answer: 'one' });
  await expect(answerTwins(b, { id, answer: 'one' })).rejects.toThrow('errors.gone');
  await sync(a, b);
  expect([await owed(a), await countTwins(a), await countConflicts(a)]).toEqual([['29000'], 0, 0]);
});

const drop = (at) => (book, ids) => deleteRecord(book, { table: 'repayments', id: ids[at] });
const erase = (at) => (book, ids) => drop(at)(book, ids).then(() => deleteAllForEver(book));
const sayOne = (book) => answer(book, 'one');

test.each([
  ['both answer "one"', sayOne, sayOne],
  ['one answers and the other deletes the first', sayOne, drop(0)],
  ['each deletes its own', drop(0), drop(1)],
  ['each deletes its own, and one empties the bin', erase(0), drop(1)],
])('exactly one stays when %s', async (_, onA, onB) => {
  const { phones, ids } = await repaidOnEach(2);
  const [a, b] = phones;
  await Promise.all([onA(a, ids), onB(b, ids)]);
  await sync(a, b);
  expect([await owed(a), await countTwins(a), await countConflicts(a)]).toEqual([['29000'], 0, 0]);

  const [kept] = await rowsOf(b, repayments);
  await deleteRecord(b, { table: 'repayments', id: kept.id });
  await sync(a, b);
  expect(await owed(a)).toEqual(['60000']);
});

test('"two" ends the question, and is a conflict with the other phone’s "one"', async () => {
  const [a, b] = (await repaidOnEach(2)).phones;
  await answer(a, 'one');
  await answer(b, 'two');
  expect([await countTwins(b), (await rowsOf(b, repayments)).length]).toEqual([0, 2]);
  await sync(a, b);
  expect(await countConflicts(a)).toBe(1);
});

test.each([0, -1])('one entry on three phones takes two answers, in either order', async (at) => {
  const [a] = (await repaidOnEach(3)).phones;
  expect(await countTwins(a)).toBe(2);
  await answer(a, 'one', at);
  await answer(a, 'one');
  expect([await owed(a), await countTwins(a)]).toEqual([['29000'], 0]);
});

test('alike entries typed on one phone are not twins, and each is matched with one from the other at most', async () => {
  const [a, b] = await testPhones(2);
  const first = await spend(a);
  await spend(a);
  await sync(a, b);
  await b.write((tx) => update(tx, transactions, first, { note: 'tea' }));
  await restoreBytes(a, await backupBytes(a), 'replace');
  await spend(a);
  await sync(a, b);
  expect(await countTwins(b)).toBe(0);

  await spend(b);
  const corrected = await spend(b);
  await sync(a, b);
  expect(await countTwins(a)).toBe(2);
  await a.write((tx) => update(tx, transactions, corrected, { amount: '55' }));
  await answerTwins(a, { id: null, answer: 'one' });
  expect((await rowsOf(a, transactions)).map(({ amount }) => amount).sort()).toEqual(['50', '50', '50', '55']);
});

test('a new person with a loan, a gift and an advance, a renewed pledge and an expense are all caught', async () => {
  const [a, b] = await testPhones(2);
  for (const book of [a, b]) {
    const personId = await ramu(book, book === a ? 'Ramu' : 'ramu');
    await repay(book, await lend(book, personId), '1000');
    const eventId = await add(book, moiEvents, { date, kind: 'wedding', hostId: personId });
    await add(book, moiEntries, { eventId, personId, direction: 'given', amount: '501', currency });
    const { value: workerId } = await saveWorker(book, { personId, defaultDailyWage: '500', currency });
    await add(book, advances, { workerId, date, amount: '200', currency });
    const pledgeId = await add(book, schema.pledges, {
      ...TERMS,
      weightGrams: '8',
      amount: '30000',
      pledgeDate: '2026-01-10',
      dueDate: date,
    });
    await add(book, schema.renewals, { pledgeId, date, amount: '0', dueDate: '2028-01-10' });
    await spend(book);
  }
  const once = await owed(a);
  await sync(a, b);
  const asked = await questions(b);
  expect(asked).toHaveLength(9);
  for (const { kind, records } of asked)
    expect(wordsIn.ta.say([kind, ...records.map(({ title }) => title)])).not.toMatch(/undefined/);

  await Promise.all([a, b].map((book) => answerTwins(book, { id: null, answer: 'one' })));
  await sync(a, b);
  expect([await owed(a), await countTwins(a), await countConflicts(a)]).toEqual([once, 0, 0]);
  for (const table of [loans, repayments, moiEvents, moiEntries, advances, schema.pledges, schema.renewals])
    expect(await rowsOf(a, table)).toHaveLength(1);
  expect(new Set((await a.db.select().from(schema.personRoots)).map(({ rootId }) => rootId)).size).toBe(1);
});

describe('a loan to a new person, entered on both phones', () => {
  async function lentTwice(onB) {
    const [a, b] = await testPhones(2);
    await repay(a, await lend(a, await ramu(a)), '1000');
    pass(1, a, b);
    const second = await lend(b, await ramu(b), onB);
    await repay(b, second, '200');
    await sync(a, b);
    return { a, b, second };
  }

  it('keeps the parts and details of both, and a repayment that the other phone adds meanwhile', async () => {
    const { a, b, second } = await lentTwice({ note: 'for the well' });
    await answer(a, 'one', -1);
    await repay(b, second, '30');
    await sync(a, b);
    expect([await owed(b), await countTwins(b), await countConflicts(b)]).toEqual([['58770'], 0, 0]);
    expect(await rowsOf(b, loans)).toMatchObject([{ note: 'for the well' }]);
  });

  it('asks which terms are right if they differ', async () => {
    const { a } = await lentTwice({ ratePct: '2' });
    const written = await answer(a, 'one', -1);
    expect(await countConflicts(a)).toBe(1);
    await undo(a, written.undo);
    expect([await countConflicts(a), await countTwins(a)]).toEqual([0, 2]);
  });

  it('is two loans if they are two people', async () => {
    const { a } = await lentTwice();
    await answer(a, 'two');
    expect(await countTwins(a)).toBe(0);
  });

  it('is asked about again when a replace brings the second back', async () => {
    const { a, b } = await lentTwice();
    const backup = await backupBytes(a);
    await answer(a, 'one', -1);
    await sync(a, b);
    expect((await restoreBytes(a, backup, 'merge')).deletedSince).toBeUndefined();
    await restoreBytes(a, backup, 'replace');
    await sync(a, b);
    expect(await countTwins(b)).toBe(1);
  });
});

test.each(['before', 'after'])(
  'loans under two spellings are caught if the people are merged %s the sync',
  async (when) => {
    const [a, b] = await testPhones(2);
    const [keepId, otherId] = [await ramu(a), await ramu(a, 'ராமு')];
    if (when === 'before') await mergePeople(a, { keepId, otherId });
    await sync(a, b);
    await Promise.all([lend(a, keepId), lend(b, otherId)]);
    await sync(a, b);
    if (when === 'after') await mergePeople(a, { keepId, otherId });
    expect(await countTwins(a)).toBe(1);
  },
);

test('a running loan copied in on both phones takes one answer, and its assumed payments count once', async () => {
  const [a, b] = await testPhones(2);
  const loan = { ...TERMS, personId: await ramu(a), direction: 'lent', principal: '60000', interestType: 'simple' };
  const running = { ratePct: '2', startDate: '2026-06-01', planKind: 'monthlyInterest', paidUpTo: '2027-01-01' };
  await sync(a, b);
  for (const book of [a, b]) await saveLoan(book, { ...loan, ...running });
  const [once, payments] = [await owed(a), (await rowsOf(a, repayments)).length];
  await sync(a, b);
  await answer(b, 'one');
  await sync(a, b);
  expect([await owed(a), await countTwins(a), (await rowsOf(a, repayments)).length]).toEqual([once, 0, payments]);
  expect(payments).toBe(7);
});

test('an account made on both phones becomes one, with the entries of both', async () => {
  const [a, b] = await testPhones(2);
  for (const [book, amount] of [
    [a, '10'],
    [b, '20'],
  ])
    await spend(book, { amount, accountId: await add(book, schema.accounts, { name: 'IOB', kind: 'bank' }) });
  await sync(a, b);
  await answer(a, 'one');
  const [{ id: accountId }, other] = await rowsOf(a, schema.accounts);
  expect([await rowsOf(a, transactions), other]).toMatchObject([[{ accountId }, { accountId }], undefined]);
});

test('the milk of one cow entered twice moves to the slots of the one that is kept', async () => {
  const [a, b] = await testPhones(2);
  for (const [book, sessions] of [
    [a, ['am']],
    [b, ['am', 'pm']],
  ]) {
    pass(1, a, b);
    const livestockId = await add(book, livestock, { tag: 'செவலை', species: 'cow', status: 'active', inMilk: true });
    for (const session of sessions) await setMilk(book, { livestockId, date, session, litres: '4' });
  }
  await sync(a, b);
  await answer(a, 'one');
  const [{ id: livestockId }] = await rowsOf(a, livestock);
  await setMilk(a, { livestockId, date, session: 'pm', litres: '3' });
  expect((await rowsOf(a, milkLogs)).map(({ session, litres }) => session + litres).sort()).toEqual(['am4', 'pm3']);
});

test('every kind of part that takes its id from a record which can be a twin says how', async () => {
  const book = await testBook();
  await loadSampleHousehold(book);
  const wrong = new Set();
  for (const { table, target, column } of schema.references) {
    const [kind, parent] = [table, target].map((each) => kindNamed(schema.nameOf(each)));
    if (!kind || !schema.shapeOf(target).alike || parent.join) continue;
    const { alike, fields } = schema.shapeOf(table);
    const field = fields.find(({ name }) => name === column);
    if (alike || !(field.owner || field.column.notNull)) continue;
    if (!kind.idOf && ![schema.accountCounts, schema.photos].includes(table)) wrong.add(schema.nameOf(table));
    for (const row of await rowsOf(book, table))
      if (kind.idOf && kind.idOf(row) !== row.id) wrong.add(schema.nameOf(table));
  }
  expect([...wrong]).toEqual([]);
});

test('two categories of one name become one', async () => {
  const [a, b, c] = await testPhones(3);
  const { value: late } = await saveCategory(b, { nameEn: 'Hen feed', kind: 'expense', icon: 'egg' });
  await sync(b, c);
  await spend(b, { categoryId: late, amount: '250' });
  await spend(a, {
    categoryId: (await saveCategory(a, { name: 'hen feed', kind: 'expense', icon: 'paw' })).value,
    amount: '100',
  });
  await sync(a, b);
  await spend(c, { categoryId: late, amount: '7' });
  await sync(a, c);
  const named = (await rowsOf(c, schema.categories)).filter(({ name, nameEn }) => /hen feed/i.test(name + nameEn));
  expect(named).toHaveLength(1);
  expect(await rowsOf(c, transactions)).toMatchObject(Array(3).fill({ categoryId: named[0].id }));
  expect(await countConflicts(c)).toBe(0);
});
