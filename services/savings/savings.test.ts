import { testBook } from '@/dev/node/testBook';
import { addSampleLoans } from '@/dev/sample/loans';
import { addSampleSavings } from '@/dev/sample/savings';
import { wordsIn } from '@/locales/words';
import { rangeOf } from '@/rules/dates';
import { sum } from '@/rules/decimal';
import { chits } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { update } from '@/services/db/records';
import { agenda, balances, reviewItems, flows, overdue } from '@/services/feeds';
import { owedTotals } from '@/services/worth/owed';
import { listTransactions } from '@/services/money/transactions';

import { listAssets, saveAsset } from './assets';
import { saveChit, saveInstalment, takeChit } from './chitEdits';
import { chitTotals, findChit, listChits } from './chits';
import { netWorth } from '@/services/worth/netWorth';
import { findPolicy, savePolicy, setPolicyEnded } from './policies';
import { editPremium, payPremium } from './premiums';

const refused = (saving, fault) => expect(saving).rejects.toMatchObject({ fault });
const dues = async (book, period) =>
  (await agenda(book, rangeOf(period))).filter(({ kind }) => kind === 'due').map(({ date }) => date);
const expenses = async (book) => (await listTransactions(book, { period: '' }, null)).items;

describe('a chit', () => {
  const CHIT = {
    name: 'Village',
    monthlyAmount: '1000',
    currency: 'INR',
    members: 4,
    months: 4,
    startMonth: '2026-11',
    dueDay: 10,
  };

  async function withChit() {
    const book = await testBook();
    const { value: id } = await saveChit(book, CHIT);
    const mark = (number, amount = '1000', paid = true) => saveInstalment(book, { chitId: id, number, amount, paid });
    return { book, id, mark };
  }

  test.each([
    ['2026-11', 2],
    ['2020-01', 4],
    ['2027-03', 0],
  ])('that began in %s is entered with its %i earlier months paid', async (startMonth, monthsPaid) => {
    const book = await testBook();
    const { value: id } = await saveChit(book, { ...CHIT, startMonth, dueDay: null, earlierPaid: true });
    expect((await findChit(book, id)).position).toMatchObject({ monthsPaid, paid: String(monthsPaid * 1000) });
    expect(await overdue(book)).toEqual([]);
  });

  test('is savings, then a debt, then finished', async () => {
    const { book, id, mark } = await withChit();
    const status = async () => (await listChits(book, undefined, null)).items.map((line) => line.status);
    await mark(1);
    await mark(2);
    await mark(2, '900');
    expect([await status(), await balances(book)]).toEqual([['saving'], []]);
    expect(await chitTotals(book)).toEqual({ savings: [{ amount: '1900', currency: 'INR' }], owed: [] });
    await takeChit(book, { id, takenMonth: '2026-12', payout: '3400' });
    expect(await balances(book)).toMatchObject([{ side: 'payable', money: { amount: '2000' } }]);
    expect(await flows(book, rangeOf('2026-12'))).toMatchObject([
      { label: 'savings.chitPayments', amount: '900', sign: '-' },
      { label: 'savings.chitPayouts', amount: '3400', sign: '+' },
    ]);
    await mark(3);
    await mark(4);
    expect([await status(), await balances(book), await expenses(book)]).toEqual([['finished'], [], []]);
    expect((await findChit(book, id)).position.net).toBe('-500');
    expect(await flows(book, rangeOf('2027-02'))).toMatchObject([{ amount: '1000' }]);
  });

  test('puts its unpaid months on the agenda, and its arrears on one line', async () => {
    const { book, mark } = await withChit();
    await mark(2);
    expect(await dues(book, '2027')).toEqual(['2027-01-10', '2027-02-10']);
    expect(await overdue(book)).toMatchObject([{ date: '2026-11-10', money: { amount: '2000' } }]);
  });

  test('never has more instalments than months', async () => {
    const { book, id, mark } = await withChit();
    for (const number of [0, 5]) await refused(mark(number), { key: 'savings.outsideChit' });
    await refused(mark(1, '0'), { field: 'amount' });
    await refused(takeChit(book, { id, takenMonth: '2026-10', payout: '1' }), { field: 'takenMonth' });
    await mark(3);
    await refused(saveChit(book, { ...CHIT, id, months: 2 }), { key: 'savings.tooShort', field: 'months' });
    await mark(3, '1000', false);
    await saveChit(book, { ...CHIT, id, months: 2 });
    expect((await findChit(book, id)).schedule).toHaveLength(2);
  });

  test('keeps the number of the month taken when its start is corrected', async () => {
    const { book, id } = await withChit();
    await takeChit(book, { id, takenMonth: '2026-12', payout: '3400' });
    await saveChit(book, { ...CHIT, id, startMonth: '2026-01' });
    expect(await findChit(book, id)).toMatchObject({ takenMonth: '2026-02', payout: '3400' });
  });

  test('that a merge has shortened counts what was paid, and asks about it', async () => {
    const { book, id, mark } = await withChit();
    await mark(4);
    await book.write((tx) => update(tx, chits, id, { months: 0, members: 0, dueDay: 99 }));
    expect((await findChit(book, id)).position).toMatchObject({ paid: '1000', toPay: '0' });
    expect(await flows(book, rangeOf('2027-02'))).toMatchObject([{ amount: '1000' }]);
    expect(await reviewItems(book)).toMatchObject([{ question: { key: 'savings.reviewBeyond' } }]);
    await mark(4, '1000', false);
    expect(await reviewItems(book)).toEqual([]);
  });
});

describe('a policy', () => {
  const POLICY = { policyName: 'Life', premium: '500', currency: 'INR', frequency: 'monthly', nextDue: '2027-01-31' };

  async function withPolicy() {
    const book = await testBook();
    const { value: id } = await savePolicy(book, POLICY);
    const nextDue = async () => (await findPolicy(book, id)).nextDue;
    const pay = async (dueDate) =>
      payPremium(book, { policyId: id, dueDate: dueDate ?? (await nextDue()), paidOn: '2027-01-20', amount: '500' });
    return { book, id, nextDue, pay };
  }

  test('entered from its first premium is one overdue line, or none if the earlier ones are paid', async () => {
    const { book, id, pay, nextDue } = await withPolicy();
    const old = { ...POLICY, id, frequency: 'halfYearly', nextDue: '2009-08-31' };
    await savePolicy(book, old);
    expect(await overdue(book)).toMatchObject([{ money: { amount: '17500' } }]);
    await savePolicy(book, { ...old, earlierPaid: true });
    expect([await overdue(book), await expenses(book), await nextDue()]).toEqual([[], [], '2027-02-28']);
    await pay();
    expect(await nextDue()).toBe('2027-08-31');
  });

  test('due on the 31st comes back to the 31st, also after an edit', async () => {
    const { book, id, nextDue, pay } = await withPolicy();
    await pay();
    expect(await nextDue()).toBe('2027-02-28');
    await savePolicy(book, { ...POLICY, id, nextDue: '2027-02-28', frequency: 'halfYearly' });
    expect(await dues(book, '2027')).toEqual(['2027-02-28', '2027-08-31']);
    await savePolicy(book, { ...POLICY, id, nextDue: '2027-02-28' });
    await pay();
    expect(await nextDue()).toBe('2027-03-31');
  });

  test('has exactly one expense for each premium, which follows it', async () => {
    const { book, id, nextDue, pay } = await withPolicy();
    const { value: premium } = await pay();
    await refused(pay('2027-01-31'), { key: 'savings.notDue' });
    await editPremium(book, { id: premium, amount: '520', paidOn: '2027-01-19' });
    await savePolicy(book, { ...POLICY, id, nextDue: await nextDue(), policyName: 'Postal life' });
    expect(
      (await expenses(book)).map(({ title, detail, date, money }) => wordsIn.en.say([title, detail, date, money])),
    ).toEqual(['Insurance · Postal life · 2027-01-19 · ₹520']);
    await deleteRecord(book, { table: 'premiums', id: premium });
    expect([await expenses(book), await nextDue()]).toEqual([[], '2027-01-31']);
    await pay();
    await deleteRecord(book, { table: 'policies', id });
    expect(await expenses(book)).toHaveLength(1);
  });

  test('is overdue until it is paid or closed', async () => {
    const { book, id } = await withPolicy();
    book.device.clock.set('2027-03-01T09:00:00');
    expect(await overdue(book)).toMatchObject([{ date: '2027-01-31', money: { amount: '1000' } }]);
    await setPolicyEnded(book, { id, ended: true });
    expect([await overdue(book), await dues(book, '2027')]).toEqual([[], []]);
    await setPolicyEnded(book, { id, ended: false });
    expect(await dues(book, '2027')).toHaveLength(12);
  });
});

test('net worth is assets + receivable + chit savings − payable, in each currency', async () => {
  const book = await testBook();
  await addSampleLoans(book);
  await addSampleSavings(book);
  await saveAsset(book, { name: 'Bank', type: 'deposit', value: '10.125', currency: 'BHD', asOf: '2027-01-01' });
  const [{ net }] = await owedTotals(book);
  expect((await listAssets(book)).totals).toContainEqual({ amount: '3690000', currency: 'INR' });
  expect((await netWorth(book, 'INR')).totals).toEqual([
    { amount: sum(['3690000', '4000', net]), currency: 'INR' },
    { amount: '10.125', currency: 'BHD' },
  ]);
});
