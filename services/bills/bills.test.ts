import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { accounts, transactions } from '@/schema';
import { answerDue, deleteRecord, undo } from '@/services/anyRecord';
import { save } from '@/services/db/records';
import { findRecord } from '@/services/db/sql';
import { agenda, overdue } from '@/services/feeds';
import { builtInCategoryId } from '@/services/money/categories';
import { categoryTotals } from '@/services/money/summary';
import { saveTransaction } from '@/services/money/transactions';
import { savePolicy } from '@/services/savings/policyEdits';

import { findBill, saveBill } from './bills';
import { limitsInMonth, limitsPassedBy, saveLimit } from './limits';
import { listBills } from './lines';
import { billHistory, payBill, skipBill, unskipBill } from './payments';

const currency = 'INR';
const house = builtInCategoryId('house');
const refused = (saving, fault) => expect(saving).rejects.toMatchObject({ fault });
const totals = async (book) => (await categoryTotals(book, { period: '' }))[0];

describe('a regular bill', () => {
  const RENT = {
    title: 'Rent',
    kind: 'expense',
    amount: '9000',
    currency,
    categoryId: house,
    every: 1,
    period: 'month',
  };

  const dues = async (book, to = '2027-02-28') =>
    (await agenda(book, { from: '2026-01-01', to }))
      .filter(({ kind }) => kind === 'due')
      .map(({ date, money }) => `${date.slice(5)} ${money.amount}`);

  async function withRent(changes) {
    const book = await testBook();
    const { value: id } = await saveBill(book, { ...RENT, nextDue: '2026-11-05', ...changes });
    const pay = (dueDate, more) => payBill(book, { billId: id, dueDate, ...more });
    const edit = async (edits, phone = book) =>
      saveBill(phone, { ...RENT, id, nextDue: (await findBill(phone, id)).coming.date, ...edits });
    return { book, id, pay, edit };
  }

  test('stays until each time is paid or skipped, and a payment is one transaction', async () => {
    const { book, id, pay } = await withRent();
    const [{ answer, ...behind }] = await overdue(book);
    expect(behind).toMatchObject({ date: '2026-11-05', side: 'payable', money: { amount: '27000' } });
    await answerDue(book, answer.due);
    await refused(answerDue(book, answer.due), { key: 'errors.notDue' });
    const { value: skip } = await skipBill(book, { billId: id, dueDate: '2026-12-05' });
    await pay('2027-01-05', { amount: '8500', date: '2027-01-06' });
    expect([await overdue(book), (await totals(book)).categories]).toMatchObject([
      [],
      [{ id: house, amount: '17500' }],
    ]);
    expect((await billHistory(book, id, null)).items.map(({ money }) => money?.amount)).toEqual([
      '8500',
      undefined,
      '9000',
    ]);
    await unskipBill(book, skip);
    expect(await dues(book)).toEqual(['12-05 9000', '02-05 9000']);
    await deleteRecord(book, { table: 'bills', id });
    expect([await dues(book), (await totals(book)).expense]).toEqual([[], '17500']);
  });

  test('with a new amount leaves past months, paid or not, as they were', async () => {
    const { book, pay, edit } = await withRent();
    const { value: november } = await pay('2026-11-05');
    await pay('2027-01-05');
    await edit({ amount: '9500' });
    await edit({ amount: '10000' });
    expect([await dues(book), (await totals(book)).expense]).toEqual([['12-05 9000', '02-05 10000'], '18000']);
    await deleteRecord(book, { table: 'transactions', id: november });
    expect(await dues(book)).toEqual(['11-05 9000', '12-05 9000', '02-05 10000']);
  });

  test('with a new repeat or date opens no past month', async () => {
    const { book, pay, edit } = await withRent();
    for (const day of ['2026-11-05', '2027-01-05']) await pay(day);
    await refused(edit({ period: 'week', nextDue: '2026-11-12' }), { field: 'nextDue' });
    const weekly = await edit({ period: 'week', nextDue: '2027-02-17' });
    expect(await dues(book)).toEqual(['12-05 9000', '02-17 9000', '02-24 9000']);
    await undo(book, weekly.undo);
    expect(await dues(book)).toEqual(['12-05 9000', '02-05 9000']);
  });

  test('entered wrongly has its overdue times corrected on request', async () => {
    const { book, edit } = await withRent({ amount: '90000', nextDue: '2026-01-05' });
    await edit({ amount: '9000' });
    await edit({ nextDue: '2027-01-05', correctsUnpaid: true });
    expect(await dues(book)).toEqual(['01-05 9000', '02-05 9000']);
  });

  test('on the 31st comes back to it after a change in February', async () => {
    const { book, pay, edit } = await withRent({ nextDue: '2027-01-31' });
    await pay('2027-01-31');
    await edit({ amount: '9500' });
    expect(await dues(book, '2027-03-31')).toEqual(['02-28 9500', '03-31 9500']);
  });

  test('that ended and starts again owes nothing for the gap', async () => {
    const { book, pay, edit } = await withRent({ endsOn: '2026-11-30' });
    await pay('2026-11-05');
    expect(await listBills(book)).toMatchObject([{ group: 'ended', answer: undefined }]);
    await edit({ title: 'New house' });
    await edit({ endsOn: null });
    expect(await dues(book)).toEqual(['02-05 9000']);
  });

  test('whose mistyped end is corrected on the same day keeps its unpaid months', async () => {
    const { book, edit } = await withRent();
    const before = await dues(book);
    book.device.clock.advance(1000);
    for (const endsOn of ['2026-03-31', '2027-03-31']) await edit({ endsOn });
    expect(await dues(book)).toEqual(before);
  });

  test('paid on two phones is one transaction, also when one of them changes the rent', async () => {
    const [{ book, id, pay, edit }, other] = [await withRent({ nextDue: '2027-01-05' }), await testBook()];
    await syncOverPipe(book, other);
    await pay('2027-01-05');
    await pay('2027-02-05');
    await payBill(other, { billId: id, dueDate: '2027-01-05' });
    await edit({ amount: '10000', nextDue: '2027-02-07' }, other);
    await syncOverPipe(book, other);
    for (const phone of [book, other])
      expect([(await totals(phone)).expense, await dues(phone, '2027-03-31')]).toEqual(['18000', ['03-07 10000']]);
  });

  test('is paid from its account until that is closed', async () => {
    const { book, pay, edit } = await withRent();
    const bank = { name: 'Bank', kind: 'bank' };
    const { value: accountId } = await book.write((tx) => save(tx, accounts, bank));
    const paidFrom = async (day) => (await findRecord(book, transactions, (await pay(day)).value)).accountId;
    await edit({ accountId });
    expect(await paidFrom('2026-11-05')).toBe(accountId);
    await book.write((tx) => save(tx, accounts, { ...bank, id: accountId, closed: true }));
    expect(await paidFrom('2026-12-05')).toBeNull();
  });

  test('of income is received, and never under a deleted category', async () => {
    const salary = builtInCategoryId('salary');
    const { book } = await withRent({ kind: 'income', categoryId: salary, nextDue: '2027-01-01' });
    await deleteRecord(book, { table: 'categories', id: salary });
    const [{ answer }] = await overdue(book);
    expect(wordsIn.en.say(answer.label)).toBe('Received ₹9,000');
    await answerDue(book, answer.due);
    expect(await totals(book)).toMatchObject({
      income: '9000',
      categories: [{ id: builtInCategoryId('otherIncome') }],
    });
  });
});

test('a limit counts one month’s spending in its currency, and speaks up once it is passed', async () => {
  const book = await testBook();
  const wordOn = async (saving) => wordsIn.en.say(await limitsPassedBy(book, (await saving).undo.record));
  const spend = (amount, more) =>
    wordOn(
      saveTransaction(book, { kind: 'expense', date: '2027-01-10', categoryId: house, amount, currency, ...more }),
    );
  await saveLimit(book, { categoryId: house, amount: '1000', currency });
  await saveLimit(book, { amount: '2000', currency });
  await refused(saveLimit(book, { amount: '3000', currency }), { key: 'bills.limitExists' });

  expect([await spend('1000'), await spend('900', { date: '2026-12-31' })]).toEqual(['', '']);
  expect(await spend('250')).toBe('House and rent: ₹250 over the monthly limit');
  expect([await spend('5000', { currency: 'SGD' }), await spend('50', { categoryId: null })]).toEqual(['', '']);
  expect((await limitsInMonth(book, '2027-01')).map(({ left }) => left)).toEqual(['700', '-250']);

  await savePolicy(book, { policyName: 'Life', premium: '800', currency, frequency: 'yearly', nextDue: '2027-01-15' });
  expect(await wordOn(answerDue(book, (await overdue(book))[0].answer.due))).toBe(
    'All spending: ₹100 over the monthly limit',
  );
});
