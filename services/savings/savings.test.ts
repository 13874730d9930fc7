import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { addSampleSavings } from '@/dev/sample/savings';
import { wordsIn } from '@/locales/words';
import { rangeOf } from '@/rules/dates';
import { premiumRepeat } from '@/rules/premiums';
import { dueUnder } from '@/rules/schedule';
import { chitInstalments, chits, movements } from '@/schema';
import { answerDue, deleteRecord } from '@/services/anyRecord';
import { save, saveAll, update } from '@/services/db/records';
import { agenda, balances, overdue, reviewItems } from '@/services/feeds';
import { listTransactions } from '@/services/money/transactions';
import { netWorth } from '@/services/worth/netWorth';

import { listAssets, saveAsset } from './assets';
import { saveChit } from './chitEdits';
import { instalmentId } from './chitIds';
import { saveInstalment, takeChit, untakeChit } from './chitPayments';
import { chitTotals, findChit, listChits } from './chits';
import { saveGoldRate } from './goldRate';
import { saveMaturity } from './maturities';
import { findPolicy } from './policies';
import { savePolicy, setPolicyEnded } from './policyEdits';
import { editPremium, payPremium } from './premiums';

const refused = (saving, fault) => expect(saving).rejects.toMatchObject({ fault });
const dues = async (book, period) =>
  (await agenda(book, rangeOf(period))).filter(({ kind }) => kind === 'due').map(({ date }) => date);
const expenses = async (book) => (await listTransactions(book, { period: '' }, null)).items;
const moved = async (book) =>
  (await book.db.select().from(movements)).map(({ date, sign, amount }) => `${date} ${sign}${amount}`).sort();
const worth = async (book) => (await netWorth(book, 'INR')).totals[0]?.amount ?? '0';
const answerOldest = async (book) => answerDue(book, (await overdue(book))[0].answer.due);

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
    expect(await moved(book)).toEqual(['2026-12-10 +3400', '2027-01-20 -1000', '2027-01-20 -900']);
    await mark(3);
    await mark(4);
    expect([await status(), await balances(book), await expenses(book)]).toEqual([['finished'], [], []]);
    expect((await findChit(book, id)).position.net).toBe('-500');
  });

  test('puts its unpaid months on the agenda, and its arrears on one line', async () => {
    const { book, mark } = await withChit();
    await mark(2);
    expect(await dues(book, '2027')).toEqual(['2027-01-10', '2027-02-10']);
    expect(await overdue(book)).toMatchObject([{ date: '2026-11-10', money: { amount: '2000' } }]);
  });

  test('is paid from its due in one tap, once, and once on two phones', async () => {
    const [{ book, id }, other] = [await withChit(), await testBook()];
    await syncOverPipe(book, other);
    const [{ answer }] = await overdue(book);
    for (const phone of [book, other]) await answerDue(phone, answer.due);
    await refused(answerDue(book, answer.due), { key: 'errors.notDue' });
    await syncOverPipe(book, other);
    expect([(await findChit(other, id)).position.paid, await moved(book)]).toEqual(['1000', ['2027-01-20 -1000']]);
  });

  test('takes a month of nothing, and a date that a later correction of the amount keeps', async () => {
    const { book, id, mark } = await withChit();
    await mark(1, '0');
    const second = { chitId: id, number: 2, amount: '1000', paid: true };
    await refused(saveInstalment(book, { ...second, paidOn: '2027-01-21' }), { field: 'paidOn' });
    await saveInstalment(book, { ...second, paidOn: '2027-01-03' });
    await mark(2, '900');
    expect([(await findChit(book, id)).position.monthsPaid, await moved(book)]).toEqual([2, ['2027-01-03 -900']]);
  });

  test('never has more instalments than months', async () => {
    const { book, id, mark } = await withChit();
    for (const number of [0, 5]) await refused(mark(number), { key: 'savings.outsideChit' });
    await refused(mark(1, '0.001'), { field: 'amount' });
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
    expect(await reviewItems(book)).toMatchObject([{ question: { key: 'savings.reviewBeyond' } }]);
    await mark(4, '1000', false);
    expect(await reviewItems(book)).toEqual([]);
  });
});

describe('the earlier months of a running chit', () => {
  const RUNNING = {
    name: 'Town',
    monthlyAmount: '5000',
    currency: 'INR',
    members: 20,
    months: 20,
    startMonth: '2026-06',
  };

  const entered = (book, terms) => saveChit(book, { ...terms, earlierPaid: true });
  const enteredInFormat1 = (book, terms, length) =>
    book.write(async (tx) => {
      const chitId = await save(tx, chits, terms);
      const month = (number) => ({
        id: instalmentId(chitId, number),
        chitId,
        number,
        paid: true,
        amount: terms.monthlyAmount,
      });
      await saveAll(
        tx,
        chitInstalments,
        Array.from({ length }, (_, index) => month(index + 1)),
      );
      return chitId;
    });
  async function corrected(book, id, changes) {
    book.device.clock.advance(60_000);
    await saveChit(book, { ...RUNNING, id, ...changes });
    const { monthsPaid, paid } = (await findChit(book, id)).position;
    return [monthsPaid, paid];
  }

  describe.each([
    ['now', entered],
    ['in format 1', enteredInFormat1],
  ])('entered %s', (_, enter) => {
    test('follow a corrected amount, but for those that the user changed', async () => {
      const book = await testBook();
      const { value: id } = await enter(book, { ...RUNNING, monthlyAmount: '100000' }, 7);
      expect(await corrected(book, id)).toEqual([7, '35000']);
      await saveInstalment(book, { chitId: id, number: 2, paid: true, amount: '4000' });
      await saveInstalment(book, { chitId: id, number: 7, paid: false, amount: '5000' });
      expect(await corrected(book, id, { monthlyAmount: '6000' })).toEqual([6, '34000']);
    });

    test('follow a corrected year or length, and never take in months missed since', async () => {
      const book = await testBook();
      const { value: id } = await enter(book, { ...RUNNING, startMonth: '2025-06' }, 19);
      book.device.clock.set('2027-04-20T09:00:00');
      expect(await corrected(book, id)).toEqual([7, '35000']);
      expect(await corrected(book, id, { startMonth: '2026-03' })).toEqual([10, '50000']);
      expect(await corrected(book, id, { months: 5 })).toEqual([5, '25000']);
    });
  });

  test('take the real total, which outlasts other corrections', async () => {
    const book = await testBook();
    await refused(entered(book, { ...RUNNING, earlierTotal: '35001' }), { field: 'earlierTotal' });
    const { value: id } = await entered(book, { ...RUNNING, earlierTotal: '31000.5' });
    expect(await corrected(book, id, { name: 'City', monthlyAmount: '5500' })).toEqual([7, '31000.5']);
    expect(await corrected(book, id, { earlierTotal: null })).toEqual([7, '35000']);
    expect(await corrected(book, id, { earlierPaid: false })).toEqual([0, '0']);
    expect(await corrected(book, id, { name: 'Town' })).toEqual([0, '0']);
  });
});

describe('savings that mature', () => {
  const MATURES = { currency: 'INR', maturesOn: '2027-01-15', maturityAmount: '12450' };
  const SCHEME = {
    name: 'Post',
    monthlyAmount: '1000',
    months: 12,
    startMonth: '2026-01',
    earlierPaid: true,
    ...MATURES,
  };

  test('a deposit is a due, then money received once, and then no asset', async () => {
    const [book, other] = [await testBook(), await testBook()];
    const { value: id } = await saveAsset(book, {
      name: 'FD',
      type: 'deposit',
      value: '11000',
      asOf: '2026-01-15',
      ...MATURES,
    });
    await syncOverPipe(book, other);
    const [{ answer, side }] = await overdue(book);
    expect([side, wordsIn.en.say(answer.label)]).toEqual(['receivable', 'Received ₹12,450']);
    const { value: received } = await answerDue(book, answer.due);
    await refused(answerDue(book, answer.due), { key: 'errors.notDue' });
    await answerOldest(other);
    await syncOverPipe(book, other);
    expect([await overdue(book), await worth(book), await moved(book)]).toEqual([[], '0', ['2027-01-20 +12450']]);
    await deleteRecord(book, { table: 'maturities', id: received });
    expect([await dues(book, '2027'), await worth(book), await moved(book)]).toEqual([['2027-01-15'], '11000', []]);
    await saveMaturity(book, { savingId: id, date: '2027-01-16', amount: '12400' });
    await deleteRecord(book, { table: 'assets', id });
    expect(await moved(book)).toEqual(['2027-01-16 +12400']);
  });

  test('a policy has no premium from its maturity on, and ends when that is received', async () => {
    const book = await testBook();
    const policy = { policyName: 'Life', premium: '500', frequency: 'monthly', nextDue: '2026-12-15', ...MATURES };
    await refused(savePolicy(book, { ...policy, maturesOn: null }), { field: 'maturesOn' });
    await savePolicy(book, policy);
    expect((await overdue(book)).map(({ money }) => money.amount)).toEqual(['500', '12450']);
    await answerOldest(book);
    await answerOldest(book);
    expect([await dues(book, ''), await moved(book)]).toEqual([[], ['2027-01-20 +12450']]);
  });

  test('a recurring deposit is savings until it pays out, and is never a debt', async () => {
    const book = await testBook();
    const { value: id } = await saveChit(book, { ...SCHEME, kind: 'deposit' });
    expect(await worth(book)).toBe('12000');
    await answerOldest(book);
    expect([await worth(book), (await findChit(book, id)).position.net]).toEqual(['0', '450']);

    const { value: broken } = await saveChit(book, { ...SCHEME, kind: 'deposit', months: 60, maturesOn: '2031-01-15' });
    await takeChit(book, { id: broken, payout: '12100', paidOn: '2027-01-19' });
    expect([await balances(book), await dues(book, '')]).toEqual([[], []]);
  });

  test('a gold scheme gathers grams, which become an asset and move no money', async () => {
    const book = await testBook();
    const { value: id } = await saveChit(book, { ...SCHEME, kind: 'gold', months: 2, earlierPaid: false });
    for (const number of [1, 2])
      await saveInstalment(book, { chitId: id, number, paid: true, amount: '1000', grams: '0.125' });
    const { grams } = (await findChit(book, id)).position;
    await saveGoldRate(book, { amount: '9000', currency: 'INR' });
    await takeChit(book, { id, payout: '0', gold: { grams } });
    expect([await worth(book), (await moved(book)).length]).toEqual(['2250', 2]);
    await untakeChit(book, id);
    expect(await worth(book)).toBe('2000');
  });
});

test('gold by weight follows the one rate, and keeps its last worth without one', async () => {
  const book = await testBook();
  const gold = { name: 'Chain', type: 'gold', weightGrams: '24', currency: 'INR', asOf: '2027-01-20' };
  await refused(saveAsset(book, gold), { field: 'goldRate' });
  await saveAsset(book, { ...gold, goldRate: '9000' });
  await saveAsset(book, { ...gold, weightGrams: '0.5' });
  const { value: id } = await saveGoldRate(book, { amount: '10000', currency: 'INR' });
  expect(await worth(book)).toBe('245000');
  await deleteRecord(book, { table: 'goldRates', id });
  expect(await worth(book)).toBe('220500');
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
    await refused(pay('2027-01-31'), { key: 'errors.notDue' });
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

  test('keeps its end date through a closing, and a closing through an edit on another phone', async () => {
    const [{ book, id }, other] = [await withPolicy(), await testBook({ now: '2027-01-20T09:41:30' })];
    await syncOverPipe(book, other);
    await setPolicyEnded(book, { id, ended: true });
    await savePolicy(other, { ...POLICY, id, endsOn: '2040-01-31' });
    await syncOverPipe(book, other);
    expect(await findPolicy(other, id)).toMatchObject({ ended: true, closedOn: '2027-01-20' });
    await setPolicyEnded(book, { id, ended: false });
    expect(await findPolicy(book, id)).toMatchObject({ ended: false, endsOn: '2040-01-31' });
  });

  test('corrected from yearly to quarterly after a premium skips no due', async () => {
    const { book, id, pay } = await withPolicy();
    await savePolicy(book, { ...POLICY, id, frequency: 'yearly' });
    await pay();
    const { schedule, nextDue } = await findPolicy(book, id);
    await savePolicy(book, {
      ...POLICY,
      id,
      frequency: 'quarterly',
      nextDue: dueUnder(schedule, nextDue, premiumRepeat('quarterly')),
    });
    expect(await dues(book, '2027')).toEqual(['2027-04-30', '2027-07-31', '2027-10-31']);
  });

  test.each(['2027-02-26', '2027-03-02'])('moved to %s has a deleted premium fall due again', async (moved) => {
    const { book, id, pay, nextDue } = await withPolicy();
    const { value: premium } = await pay();
    await savePolicy(book, { ...POLICY, id, nextDue: moved });
    await deleteRecord(book, { table: 'premiums', id: premium });
    expect((await dues(book, '2027')).slice(0, 2)).toEqual(['2027-01-31', moved]);
    await pay();
    expect(await nextDue()).toBe(moved);
  });

  test('moved back into a month that is paid has a second premium there, but none before the first', async () => {
    const { book, id, pay } = await withPolicy();
    await savePolicy(book, { ...POLICY, id, nextDue: '2027-01-01' });
    await pay();
    await refused(savePolicy(book, { ...POLICY, id, nextDue: '2026-12-30' }), { field: 'nextDue' });
    await savePolicy(book, { ...POLICY, id, nextDue: '2027-01-30' });
    await pay('2027-01-30');
    expect(await expenses(book)).toHaveLength(2);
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

test('net worth is assets + chit savings − what is owed, in each currency', async () => {
  const book = await testBook();
  await addSampleSavings(book);
  await saveAsset(book, { name: 'Bank', type: 'deposit', value: '10.125', currency: 'BHD', asOf: '2027-01-01' });
  expect((await listAssets(book)).totals).toContainEqual({ amount: '3690000', currency: 'INR' });
  expect((await netWorth(book, 'INR')).totals).toEqual([
    { amount: String(3_690_000 + 4000 + 6000 - 45_000), currency: 'INR' },
    { amount: '10.125', currency: 'BHD' },
  ]);
});
