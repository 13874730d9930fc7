import fc from 'fast-check';

import { testBook } from '@/dev/node/testBook';
import { derivedId } from '@/rules/ids';
import { loans, people, personLinks } from '@/schema';
import { bringBackRecord, deleteRecord, undo } from '@/services/anyRecord';
import { erase } from '@/services/db/history';
import { remove, save, saveAll } from '@/services/db/records';
import { agenda, balances, dealings, weekAhead } from '@/services/feeds';
import { saveTransaction } from '@/services/money/transactions';
import { deleteAllForEver } from '@/services/recentlyDeleted';

import { familyOf, linkFamily, unlinkFamily } from './family';
import { linksOf, peopleById } from './identity';
import { mergePeople, separatePerson } from './merge';
import { readPerson, savePerson } from './people';
import { searchPeople } from './search';

async function bookOf(...drafts) {
  const book = await testBook();
  return [book, ...(await book.write((tx) => saveAll(tx, people, drafts))).value];
}

const listed = async (book, text = '') => (await searchPeople(book, text, 100)).map(({ id }) => id);
const pay = (book, personId, amount) =>
  saveTransaction(book, { personId, amount, kind: 'expense', currency: 'INR', date: '2027-01-01' });
const amounts = async (book, id) => (await dealings(book, id, null)).items.map(({ money }) => money.amount).sort();

describe('merging', () => {
  async function merged() {
    const [book, keepId, otherId] = await bookOf(
      { name: 'முருகன்', village: 'மேலூர்' },
      { name: 'Chinnavar', village: 'Vallam', phone: '9000000002', birthday: '01-22' },
    );
    await pay(book, keepId, '1');
    await pay(book, otherId, '2');
    return { book, keepId, otherId, written: await mergePeople(book, { keepId, otherId }) };
  }

  test('one person has the dealings, details and search words of both', async () => {
    const { book, keepId, otherId } = await merged();
    for (const text of ['', 'chinnavar', 'murugan vallam', '0002']) expect(await listed(book, text)).toEqual([keepId]);
    for (const id of [keepId, otherId]) {
      expect(await amounts(book, id)).toEqual(['1', '2']);
      expect(await readPerson(book, id)).toMatchObject({ id: keepId, village: 'மேலூர்', phone: '9000000002' });
    }
    const { coming } = await weekAhead(book, book.today());
    expect(coming.filter(({ kind }) => kind === 'birthday')).toMatchObject([{ id: keepId, date: '2027-01-22' }]);
  });

  test.each([
    ['Undo', ({ book, written }) => undo(book, written.undo)],
    ['separating', ({ book, otherId }) => separatePerson(book, otherId)],
    [
      'an erased link',
      ({ book, keepId }) => book.write(async (tx) => erase(tx, personLinks, [(await linksOf(tx, [keepId]))[0].id])),
    ],
  ])('%s gives each their own again', async (_, takeBack) => {
    const made = await merged();
    const { book, keepId, otherId } = made;
    await takeBack(made);
    expect([await listed(book, 'murugan'), await listed(book, 'chinnavar')]).toEqual([[keepId], [otherId]]);
    expect([await amounts(book, keepId), await amounts(book, otherId)]).toEqual([['1'], ['2']]);
  });

  test('a detail that only the other record held can be cleared', async () => {
    const { book, keepId } = await merged();
    await savePerson(book, { id: keepId, phone: '', birthday: null });
    expect(await readPerson(book, keepId)).toMatchObject({
      name: 'முருகன்',
      phone: '',
      birthday: null,
      merged: [{ phone: '' }],
    });
  });

  test('after edits, separating gives each their own details back', async () => {
    const first = { name: 'Mani', initial: '', kinName: 'Raman', phone: '', birthday: null, village: 'Melur' };
    const second = { ...first, initial: 'K', kinName: 'Kandan', phone: '9000000002', birthday: '01-22' };
    const [book, keepId, otherId, thirdId] = await bookOf(first, second, { name: 'Mani' });
    await mergePeople(book, { keepId, otherId });
    const edit = async (changes) => savePerson(book, { ...(await readPerson(book, keepId)), ...changes });
    await edit({ relation: 'Friend' });
    await edit({ kinName: '' });
    await mergePeople(book, { keepId: thirdId, otherId: keepId });
    expect(await readPerson(book, keepId)).toMatchObject({ ...second, kinName: '', relation: 'Friend' });
    for (const id of [otherId, keepId]) await separatePerson(book, id);
    expect(await readPerson(book, keepId)).toMatchObject({ ...first, kinName: '', relation: 'Friend' });
    expect(await readPerson(book, otherId)).toMatchObject({ ...second, relation: '' });
  });

  test('a year of birth from one record and a birthday from the other make one date, unless they disagree', async () => {
    const [book, keepId, otherId, march, namesake] = await bookOf(
      { name: 'Ramu', birthYear: 1970 },
      { name: 'Ramu', birthday: '01-23' },
      { name: 'Mani', birthday: '03-05' },
      { name: 'Mani', birthday: '07-01', birthYear: 1980 },
    );
    await mergePeople(book, { keepId, otherId });
    expect(await readPerson(book, keepId)).toMatchObject({ birthday: '01-23', birthYear: 1970 });
    const { coming } = await weekAhead(book, book.today());
    expect(coming.filter(({ kind }) => kind === 'birthday')).toMatchObject([{ id: keepId, date: '2027-01-23' }]);
    await savePerson(book, { id: keepId, birthday: '01-24' });
    expect(await readPerson(book, keepId)).toMatchObject({ birthday: '01-24', birthYear: 1970 });
    await mergePeople(book, { keepId: march, otherId: namesake });
    expect(await readPerson(book, march)).toMatchObject({ birthday: '03-05', birthYear: null });
  });

  test('a merged person is deleted and brought back whole, and keeps their dealings even when erased', async () => {
    const { book, keepId, otherId } = await merged();
    await deleteRecord(book, { table: 'people', id: keepId });
    expect(await listed(book)).toEqual([]);
    await bringBackRecord(book, { table: 'people', id: otherId });
    expect(await listed(book)).toEqual([keepId]);
    await deleteRecord(book, { table: 'people', id: keepId });
    await deleteAllForEver(book);
    expect(await amounts(book, keepId)).toEqual(['1', '2']);
    expect(await book.exclusive(({ query }) => query('select * from personKeys'))).toEqual([]);
  });

  test('if the other phone deleted one copy as a duplicate, the person stays', async () => {
    const { book, keepId, otherId } = await merged();
    await book.write((tx) => remove(tx, people, [keepId]));
    expect(await listed(book)).toEqual([otherId]);
    expect(await amounts(book, otherId)).toEqual(['1', '2']);
  });

  test('nobody is merged with themselves', async () => {
    const { book, keepId, otherId } = await merged();
    await expect(mergePeople(book, { keepId: otherId, otherId: keepId })).rejects.toThrow('people.samePerson');
  });

  test('two phones pick the same roots from any links, in any order of arrival', async () => {
    const ids = [0, 1, 2, 3, 4, 5].map((n) => derivedId('test', n));
    const phones = [await testBook(), await testBook()];
    for (const book of phones)
      await book.write((tx) =>
        saveAll(
          tx,
          people,
          ids.map((id) => ({ id, name: 'Mani' })),
        ),
      );

    async function rootsAfter(book, links) {
      const saved = [];
      for (const link of links)
        saved.push((await book.write((tx) => save(tx, personLinks, { ...link, kind: 'same' }))).value);
      const roots = [];
      for (const id of ids) roots.push((await peopleById(book, [id])).get(id).id);
      expect(new Set(await listed(book, 'mani'))).toEqual(new Set(roots));
      await book.write((tx) => remove(tx, personLinks, saved));
      return roots;
    }

    const link = fc.record({ personId: fc.constantFrom(...ids), otherId: fc.constantFrom(...ids) });
    await fc.assert(
      fc.asyncProperty(fc.array(link, { maxLength: 6 }), async (links) => {
        const roots = await rootsAfter(phones[0], links);
        expect(await rootsAfter(phones[1], links.toReversed())).toEqual(roots);
        for (const { personId, otherId } of links)
          expect(roots[ids.indexOf(personId)]).toBe(roots[ids.indexOf(otherId)]);
      }),
      { seed: 3, numRuns: 25 },
    );
  });
});

test('a family link reads from both sides, and a new one replaces it', async () => {
  const [book, personId, otherId] = await bookOf({ name: 'Raman' }, { name: 'Kumar' });
  await linkFamily(book, { personId, otherId, kinship: 'sibling' });
  await linkFamily(book, { personId, otherId, kinship: 'child' });
  expect(await familyOf(book, personId)).toMatchObject([{ id: otherId, kinship: 'child' }]);
  expect(await familyOf(book, otherId)).toMatchObject([{ id: personId, kinship: 'parent' }]);
  await unlinkFamily(book, { personId: otherId, otherId: personId });
  expect(await familyOf(book, personId)).toEqual([]);
  await expect(linkFamily(book, { personId, otherId: personId, kinship: 'spouse' })).rejects.toThrow('samePerson');
});

test('a person’s page and loan outlast the deleting of a duplicate who was their spouse', async () => {
  const [book, personId, copy] = await bookOf({ name: 'Murugan' }, { name: 'Valli' }, { name: 'Valli' });
  await linkFamily(book, { personId, otherId: copy, kinship: 'spouse' });
  const terms = { currency: 'INR', ratePct: '0', rateUnit: 'monthly', dayCount: 'days30', interestType: 'simple' };
  const loan = { ...terms, personId, direction: 'lent', principal: '1000', startDate: '2027-01-01' };
  await book.write((tx) => save(tx, loans, loan));
  await pay(book, personId, '2');
  await deleteRecord(book, { table: 'people', id: copy });
  for (const erased of [false, true]) {
    if (erased) await deleteAllForEver(book);
    expect(await familyOf(book, personId)).toEqual([]);
    expect(await amounts(book, personId)).toEqual(['1000', '2']);
    expect(await balances(book, { personId })).toMatchObject([{ money: { amount: '1000' } }]);
  }
});

test('birthdays show across the new year, and 29 February with no year is never skipped', async () => {
  const [book] = await bookOf(
    ...['12-27', '12-30', '01-04', '01-05', '02-29'].map((birthday) => ({ name: 'Meena', birthday })),
  );
  const dates = async (from, to) =>
    (await agenda(book, { from, to })).filter(({ kind }) => kind === 'birthday').map(({ date }) => date);
  expect(await dates('2026-12-28', '2027-01-04')).toEqual(['2026-12-30', '2027-01-04']);
  expect(await dates('2027-02-21', '2027-02-28')).toEqual(['2027-02-28']);
  expect(await dates('2028-02-21', '2028-02-28')).toEqual([]);
  expect(await dates('2028-02-22', '2028-02-29')).toEqual(['2028-02-29']);
});
