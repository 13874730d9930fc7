import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { crops, fields, harvests, people, personLinks, sales, transactions } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { save, saveAll } from '@/services/db/records';
import { cropReport } from '@/services/farm/cropReports';
import { balances } from '@/services/feeds';
import { personStatement } from '@/services/print/personStatement';

import { builtInCategoryId } from './categories';
import { saveCreditPayment } from './credit';
import { creditLedger } from './creditLedger';
import { cashTotals } from './summary';
import { saveTransaction } from './transactions';

const currency = 'INR';
const bought = {
  date: '2027-01-05',
  kind: 'expense',
  currency,
  categoryId: builtInCategoryId('fertiliser'),
  payLater: true,
};
const addPerson = async (book, name) => (await book.write((tx) => save(tx, people, { name }))).value;
const owed = async (book) => (await balances(book)).map(({ title, side, money }) => `${title} ${side} ${money.amount}`);

test('paddy sold for ₹58,800 with ₹40,000 received leaves ₹18,800 owed, and each book counts its own figure', async () => {
  const book = await testBook();
  const personId = await addPerson(book, 'Mill');
  const { value: cropId } = await book.write(async (tx) => {
    const fieldId = await save(tx, fields, { name: 'North', areaAcres: '2' });
    const id = await save(tx, crops, { fieldId, crop: 'Paddy', sownOn: '2026-09-01', status: 'harvested' });
    const harvestId = await save(tx, harvests, { cropId: id, date: '2027-01-10', quantity: '42', unit: 'bag' });
    await save(tx, sales, {
      harvestId,
      date: '2027-01-11',
      amount: '58800',
      currency,
      buyerId: personId,
      payLater: true,
    });
    return id;
  });
  expect(await owed(book)).toEqual(['Mill receivable 58800']);

  await saveCreditPayment(book, { personId, date: '2027-01-15', direction: 'received', amount: '40000', currency });
  expect(await owed(book)).toEqual(['Mill receivable 18800']);
  expect((await cropReport(book, cropId)).results).toMatchObject([{ profit: '58800' }]);
  expect(await cashTotals(book, { period: '2027-01' })).toMatchObject([{ cameIn: '40000', left: '40000' }]);

  const { rows } = (await personStatement(book, personId)).tables.find(({ title }) => title.key === 'money.credit');
  expect(rows.map(({ cells }) => cells.slice(2).map(wordsIn.en.say))).toEqual([
    ['₹58,800', '₹58,800', ''],
    ['+₹40,000', '₹18,800', ''],
  ]);
});

test('credit follows corrections, turns round when overpaid, and is one line for merged or deleted people', async () => {
  const book = await testBook();
  const [personId, otherId] = [await addPerson(book, 'Shop'), await addPerson(book, 'Kadai')];
  const { value: id } = await saveTransaction(book, { ...bought, amount: '2450', personId });
  await saveCreditPayment(book, { personId: otherId, date: '2027-01-06', direction: 'paid', amount: '2000', currency });
  await book.write((tx) => save(tx, personLinks, { personId, otherId, kind: 'same' }));
  expect(await owed(book)).toEqual(['Shop payable 450']);

  await saveTransaction(book, { ...bought, id, amount: '2000', personId });
  expect(await owed(book)).toEqual([]);
  await saveTransaction(book, { ...bought, id, amount: '2000', personId, payLater: false });
  expect(await owed(book)).toEqual(['Shop receivable 2000']);
  await deleteRecord(book, { table: 'people', id: personId });
  expect(await balances(book)).toMatchObject([{ money: { amount: '2000' } }]);
  await expect(saveTransaction(book, { ...bought, amount: '1' })).rejects.toMatchObject({
    fault: { field: 'personId' },
  });
});

test('the running credit carries on from page to page, in each currency', async () => {
  const book = await testBook();
  const personId = await addPerson(book, 'Shop');
  const drafts = Array.from({ length: 30 }, () => ({ ...bought, amount: '1', personId }));
  await book.write((tx) =>
    saveAll(tx, transactions, [...drafts, { ...drafts[0], date: '2027-01-01', amount: '99', currency: 'SGD' }]),
  );
  const first = await creditLedger(book, personId, null);
  const second = await creditLedger(book, personId, first.next);
  expect([...first.items, ...second.items].map(({ balance }) => +balance)).toEqual([
    ...drafts.map((_, index) => index - 30),
    -99,
  ]);
});
