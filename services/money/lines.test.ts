import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { people, personLinks, sales, transactions } from '@/schema';
import { newestFirst } from '@/services/db/paging';
import { remove, save, saveAll } from '@/services/db/records';
import { saveAnimal } from '@/services/farm/animals';
import { saveMilkBill } from '@/services/farm/milkBills';
import { dealings } from '@/services/feeds';

import { builtInCategoryId } from './categories';
import { newestTransactions, transactionLines } from './lines';
import { saveTransaction } from './transactions';

const INCOME = { kind: 'income', amount: '500', currency: 'INR', date: '2027-01-09' };

test('the list names plain, merged, unmerged and deleted people as a single row does', async () => {
  const book = await testBook();
  await book.write(async (tx) => {
    const names = ['வள்ளி', 'முருகன்', 'Murugan', 'Muruga', 'Raja'];
    const ids = await saveAll(
      tx,
      people,
      names.map((name, index) => ({ name, initial: index < 2 ? 'க' : '' })),
    );
    await save(tx, personLinks, { personId: ids[1], otherId: ids[2], kind: 'same' });
    await remove(tx, personLinks, [await save(tx, personLinks, { personId: ids[1], otherId: ids[3], kind: 'same' })]);
    await remove(tx, people, [ids[4]]);
    const entry = { kind: 'expense', amount: '1', currency: 'INR', categoryId: builtInCategoryId('groceries') };
    await saveAll(
      tx,
      transactions,
      [...ids, null].map((personId, index) => ({ ...entry, personId, date: `2027-01-0${9 - index}` })),
    );
  });

  const tables = new Set();
  const listed = await newestTransactions(book.watching(tables), undefined, null, 10);
  expect(listed.map(({ detail }) => detail[0])).toEqual(['க. வள்ளி', 'க. முருகன்', 'க. முருகன்', 'Muruga', 'Raja', null]);
  expect([...tables]).toEqual(expect.arrayContaining(['categories', 'people', 'personLinks', 'transactions']));

  const rows = await book.db
    .select()
    .from(transactions)
    .orderBy(...newestFirst(transactions));
  expect(listed).toEqual(await transactionLines(book, rows));
  const pastVersion = { ...rows[0], amount: '7.5', note: '007' };
  expect(await transactionLines(book, [pastVersion])).toMatchObject([
    { money: { amount: '7.5' }, detail: ['க. வள்ளி', null, '007'] },
  ]);
});

test('a line opens its own form, or the record that it is worked out from', async () => {
  const book = await testBook();
  const { value: goat } = await saveAnimal(book, { tag: 'Karuppi', species: 'goat', status: 'active' });
  const sale = { livestockId: goat, date: '2027-01-02', amount: '9000', currency: 'INR' };
  const { value: saleId } = await book.write((tx) => save(tx, sales, sale));
  const { value: id } = await saveTransaction(book, INCOME);
  const listed = await newestTransactions(book, undefined, null, 10);
  expect(listed.map(({ link }) => link)).toEqual([
    { screen: 'TransactionForm', params: { id, kind: 'income' } },
    { screen: 'Record', params: { table: 'sales', id: saleId } },
  ]);
  expect(await transactionLines(book, await book.db.select().from(transactions))).toEqual(
    expect.arrayContaining(listed),
  );
});

test('a person’s own timeline does not repeat their name', async () => {
  const book = await testBook();
  const { value: personId } = await book.write((tx) => save(tx, people, { name: 'Raja' }));
  await saveTransaction(book, { ...INCOME, personId, note: 'Rent' });
  const period = { fromDate: '2027-01-01', toDate: '2027-01-02' };
  await saveMilkBill(book, { ...period, buyerId: personId, litres: '9', rate: '40', deductions: '0', currency: 'INR' });
  const { items } = await dealings(book, personId, null);
  expect(items.map(({ detail }) => wordsIn.en.say(detail))).toEqual(['Rent', '2 days']);
});
