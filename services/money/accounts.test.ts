import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { assets, CASH } from '@/schema';
import { deleteRecord, undo } from '@/services/anyRecord';
import { save } from '@/services/db/records';
import { netWorth } from '@/services/worth/netWorth';

import { accountBalances, assetsLikeAccounts } from './accountBalances';
import { saveAccount, saveCount } from './accountEdits';
import { listCashBook } from './cashBook';
import { expectedCount } from './counts';
import { saveTransaction } from './transactions';
import { saveTransfer } from './transfers';

const currency = 'INR';
const today = '2027-01-20';
const held = async (book) =>
  (await accountBalances(book)).map(({ balances }) => balances.map(({ amount }) => amount).join());
const addBank = async (book, amount) =>
  (await saveAccount(book, { name: 'SBI', kind: 'bank', opening: amount && { amount, currency } })).value;

function later(book, write, draft) {
  book.device.clock.advance(1000);
  return write(book, { date: today, currency, ...draft });
}
const spend = (book, amount, more) => later(book, saveTransaction, { kind: 'expense', amount, ...more });

test('a balance is the latest count and what moved after it, over months and years', async () => {
  const book = await testBook();
  await spend(book, '1', { date: '2025-11-10' });
  expect(await held(book)).toEqual(['']);

  await later(book, saveCount, { date: '2025-11-10', amount: '100000' });
  for (const [amount, date] of [
    ['2', '2025-11-09'],
    ['10', '2025-11-10'],
    ['200', '2025-11-30'],
    ['3000', '2025-12-01'],
    ['40000', '2026-06-01'],
    ['0.5', today],
  ])
    await spend(book, amount, { date });
  await spend(book, '7', { currency: 'SGD' });
  expect(await held(book)).toEqual(['56789.5']);
});

test('a count shows its difference and starts the balance afresh, and a forgotten expense explains it', async () => {
  const book = await testBook();
  const differences = async () =>
    (await listCashBook(book, { period: '', account: CASH }, null)).items
      .filter(({ sign }) => !sign)
      .map(({ detail }) => wordsIn.en.say(detail));
  await later(book, saveCount, { date: '2026-12-30', amount: '5000' });
  await spend(book, '500');
  expect(await expectedCount(book, { account: CASH, currency, date: today })).toBe('4500');

  const { value: id } = await later(book, saveCount, { amount: '4200' });
  expect([await held(book), await differences()]).toEqual([['4200'], ['₹300 less than the book', '']]);
  await spend(book, '300', { date: '2027-01-19' });
  expect([await held(book), await differences()]).toEqual([['4200'], ['The same as the book', '']]);
  await spend(book, '50');
  await later(book, saveCount, { id, amount: '4100' });
  expect(await held(book)).toEqual(['4050']);
  await deleteRecord(book, { table: 'accountCounts', id });
  expect(await held(book)).toEqual(['4150']);
});

test('a transfer moves money between two balances, on both phones', async () => {
  const [a, b] = [await testBook(), await testBook()];
  const bank = await addBank(a, '20000');
  await later(a, saveCount, { amount: '0' });
  await syncOverPipe(a, b);
  b.device.clock.advance(5000);
  await later(a, saveTransfer, { amount: '5000', fromAccountId: bank });
  await spend(b, '700', { accountId: bank });
  await syncOverPipe(a, b);
  for (const book of [a, b]) expect(await held(book)).toEqual(['5000', '14300']);
  await expect(later(a, saveTransfer, { amount: '1' })).rejects.toThrow('money.sameAccount');
});

test('an account replaces the asset that held its money, an overdrawn one counts against, and undo brings the asset back', async () => {
  const book = await testBook();
  const worth = async () => (await netWorth(book, currency)).totals[0].amount;
  await book.write((tx) =>
    save(tx, assets, { name: 'Passbook', type: 'deposit', value: '30000', currency, asOf: today }),
  );
  const [{ id: assetId }] = await assetsLikeAccounts(book);
  const opened = await saveAccount(book, {
    name: 'SBI',
    kind: 'bank',
    opening: { amount: '31000', currency, assetId },
  });
  expect(await worth()).toBe('31000');
  await later(book, saveCount, { amount: '400', overdrawn: true });
  expect(await worth()).toBe('30600');
  await undo(book, opened.undo);
  expect(await worth()).toBe('29600');
});

test('an account with entries cannot be deleted, and two cannot share a name', async () => {
  const book = await testBook();
  const id = await addBank(book);
  await expect(addBank(book)).rejects.toThrow('money.accountExists');
  const entry = await spend(book, '5', { accountId: id });
  await expect(deleteRecord(book, { table: 'accounts', id })).rejects.toThrow('money.accountInUse');
  await undo(book, entry.undo);
  await deleteRecord(book, { table: 'accounts', id });
  expect(await held(book)).toEqual(['']);
});
