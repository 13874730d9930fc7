import { testBook } from '@/dev/node/testBook';
import { categories, milkBills, transactions } from '@/schema';
import { bringBackRecord, deleteRecord, undo } from '@/services/anyRecord';
import { rebuildDerived } from '@/services/db/rebuild';
import { remove, save } from '@/services/db/records';
import { deleteAllForEver, listDeleted } from '@/services/recentlyDeleted';
import { saveSettings } from '@/services/settings';

import {
  builtInCategoryId as idOf,
  deleteCategory,
  listCategories,
  moveLateEntries,
  saveCategory,
} from './money/categories';
import { categoryTotals } from './money/summary';
import { saveTransaction } from './money/transactions';

const entry = { date: '2027-01-10', kind: 'expense', amount: '100', currency: 'INR' };
const bill = {
  fromDate: '2027-01-01',
  toDate: '2027-01-15',
  litres: '10',
  rate: '40',
  deductions: '0',
  currency: 'INR',
};

async function household() {
  const book = await testBook();
  return {
    book,
    spend: async (key) => (await saveTransaction(book, { ...entry, categoryId: key && idOf(key) })).value,
    move: (from, to) => deleteCategory(book, { id: idOf(from), moveToId: idOf(to) }),
    drop: (key) => deleteRecord(book, { table: 'categories', id: idOf(key) }),
    offered: async () => (await listCategories(book)).map(({ title }) => title.en),
    bars: async () =>
      Object.fromEntries(
        (await categoryTotals(book, { period: '' }))[0].categories.map(({ title, amount }) => [title.en, amount]),
      ),
  };
}

test('a deleted category gives its entries to another, and Undo gives them back', async () => {
  const { book, spend, move, bars, offered } = await household();
  for (const key of ['travel', 'travel', 'fuel']) await spend(key);
  const moved = await move('travel', 'fuel');
  expect(await bars()).toEqual({ 'Fuel and gas': '300' });
  expect(await offered()).not.toContain('Travel');
  await undo(book, moved.undo);
  expect(await bars()).toEqual({ Travel: '200', 'Fuel and gas': '100' });
  await expect(move('travel', 'salary')).rejects.toThrow('errors.choose');
});

test('sourced entries follow each move, through an emptied bin and a rebuild', async () => {
  const { book, move, bars } = await household();
  await book.write((tx) => save(tx, milkBills, bill));
  await undo(book, (await move('milkSale', 'salary')).undo);
  expect(await bars()).toEqual({ 'Milk money': '400' });

  await move('milkSale', 'salary');
  await move('salary', 'business');
  await deleteAllForEver(book);
  await book.write((tx) => save(tx, milkBills, bill));
  expect(await bars()).toEqual({ Business: '800' });
  await book.write(rebuildDerived);
  expect([await bars(), (await listDeleted(book, undefined, null)).items]).toEqual([{ Business: '800' }, []]);
});

test('no new entry goes under a deleted category', async () => {
  const { book, spend, move, drop, bars } = await household();
  await move('travel', 'fuel');
  for (const key of ['clothes', 'milkSale']) await drop(key);
  for (const key of ['travel', 'clothes']) await spend(key);
  await book.write((tx) => save(tx, milkBills, bill));
  expect(await bars()).toEqual({ 'Fuel and gas': '100', 'Other expense': '100', 'Other income': '400' });

  await book.write((tx) => save(tx, transactions, { ...entry, categoryId: idOf('travel') }));
  await book.write(moveLateEntries);
  expect(await bars()).toMatchObject({ 'Fuel and gas': '200' });
});

test('"Other" cannot be deleted, and comes back to an older book that lost it', async () => {
  const { book, spend, move, drop, offered } = await household();
  await expect(drop('otherExpense')).rejects.toThrow('errors.otherCategory');
  await expect(move('otherExpense', 'fuel')).rejects.toThrow('errors.otherCategory');
  await book.write((tx) => remove(tx, categories, [idOf('otherExpense')]));
  await deleteAllForEver(book);
  await spend();
  expect(await offered()).toContain('Other expense');
});

test('an entry that is brought back follows its moved category, or brings back its deleted one', async () => {
  const { book, spend, move, drop, bars, offered } = await household();
  const records = [await spend('travel'), await spend('clothes')].map((id) => ({ table: 'transactions', id }));
  for (const record of records) await deleteRecord(book, record);
  await move('travel', 'fuel');
  await drop('clothes');
  for (const record of records) await bringBackRecord(book, record);
  expect(await bars()).toEqual({ 'Fuel and gas': '100', Clothes: '100' });
  expect((await offered()).filter((name) => /Travel|Clothes/.test(name))).toEqual(['Clothes']);
});

test('a category changes between expense and income only while it has no entries', async () => {
  const { book } = await household();
  const draft = { nameEn: 'Tuition', icon: 'school' };
  const { value: id } = await saveCategory(book, { ...draft, kind: 'expense' });
  await saveCategory(book, { ...draft, id, kind: 'income' });
  await saveTransaction(book, { ...entry, kind: 'income', categoryId: id });
  await expect(saveCategory(book, { ...draft, id, kind: 'expense' })).rejects.toThrow('errors.categoryInUse');
});

test('with no farm, the farm’s categories come last', async () => {
  const { book, spend, offered } = await household();
  await spend('fertiliser');
  expect((await offered())[0]).toBe('Fertiliser');
  await saveSettings(book, { farming: false });
  expect((await offered()).slice(0, 3)).toEqual(['Groceries', 'Travel', 'Medical']);
});
