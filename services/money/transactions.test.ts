import fc from 'fast-check';

import { testBook } from '@/dev/node/testBook';
import { fromThousandths, sum } from '@/rules/decimal';
import { categories, people, transactions } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { seedBook } from '@/services/db/open';
import { save, saveAll, update } from '@/services/db/records';

import { builtInCategoryId, listCategories, saveCategory } from './categories';
import { categoryTotals, totalsOverTime } from './summary';
import { listTransactions, saveTransaction } from './transactions';

const groceries = builtInCategoryId('groceries');
const entry = { date: '2027-01-20', kind: 'expense', amount: '1', currency: 'INR', categoryId: groceries };
const addAll = (book, drafts) =>
  book.write((tx) =>
    saveAll(
      tx,
      transactions,
      drafts.map((draft) => ({ ...entry, ...draft })),
    ),
  );

test('totals are exact, past what a double can hold', async () => {
  const book = await testBook();
  const amounts = fc
    .sample(fc.bigInt(1n, 10n ** 15n - 1n), { seed: 2, numRuns: 600 })
    .map((milli) => fromThousandths(String(milli)));
  await addAll(
    book,
    amounts.map((amount, index) => ({ amount, currency: 'KWD', date: `2026-0${1 + (index % 9)}-01` })),
  );
  expect(await categoryTotals(book, { period: '' })).toMatchObject([{ currency: 'KWD', expense: sum(amounts) }]);
});

test('pages hold every row once, newest first, when many share a date and a stamp', async () => {
  const book = await testBook();
  const { value: ids } = await addAll(
    book,
    Array.from({ length: 150 }, (_, index) => ({ date: `2027-01-0${1 + (index % 2)}` })),
  );
  const seen = [];
  let cursor = null;
  do {
    const page = await listTransactions(book, { period: '2027-01' }, cursor);
    seen.push(...page.items);
    cursor = page.next;
  } while (cursor);
  expect(seen.map(({ id }) => id).sort()).toEqual([...ids].sort());
  expect(seen.findIndex(({ date }) => date === '2027-01-01')).toBe(75);
});

test('the list and the totals agree under every filter, and leave deleted rows out', async () => {
  const book = await testBook();
  const { value: personId } = await book.write((tx) => save(tx, people, { name: 'Valli' }));
  const salary = builtInCategoryId('salary');
  const { value: ids } = await addAll(book, [
    { amount: '10000' },
    { amount: '1', date: '2027-01-31', personId },
    { amount: '20', date: '2027-02-01' },
    { amount: '300', date: '2026-12-31', kind: 'income', categoryId: salary, personId },
  ]);
  await deleteRecord(book, { table: 'transactions', id: ids[0] });

  for (const [filter, expected] of [
    [{ period: '2027-01' }, '1'],
    [{ period: '2027' }, '21'],
    [{ period: '' }, '321'],
    [{ period: '', kind: 'income' }, '300'],
    [{ period: '', categoryId: groceries }, '21'],
    [{ period: '', personId }, '301'],
    [{ period: '2026', personId }, '300'],
  ]) {
    const [{ income, expense }] = await categoryTotals(book, filter);
    const { items } = await listTransactions(book, filter, null);
    expect([sum([income, expense]), sum(items.map(({ money }) => money.amount))]).toEqual([expected, expected]);
  }
  expect(await totalsOverTime(book, '')).toMatchObject([
    { period: '2026', net: '300' },
    { period: '2027', net: '-21' },
  ]);
});

test('a launch undoes neither the rename nor the delete of a built-in category, whose transactions keep its name', async () => {
  const book = await testBook();
  await addAll(book, [{}]);
  await book.write((tx) => update(tx, categories, builtInCategoryId('feed'), { nameEn: 'Hay' }));
  await deleteRecord(book, { table: 'categories', id: groceries });
  await book.write(seedBook);

  const names = (await listCategories(book)).map(({ title }) => title.en);
  expect([names.includes('Hay'), names.includes('Groceries')]).toEqual([true, false]);
  expect((await listTransactions(book, { period: '' }, null)).items[0].title.en).toBe('Groceries');
  await expect(saveCategory(book, { kind: 'expense', icon: 'bus', nameEn: 'HAY' })).rejects.toThrow(
    'money.categoryExists',
  );
});

test.each(['0', '1.255'])('an amount of ₹%s is refused', async (amount) => {
  await expect(saveTransaction(await testBook(), { ...entry, amount })).rejects.toMatchObject({
    fault: { field: 'amount' },
  });
});
