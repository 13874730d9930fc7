// Figures where areas meet: on two phones, in twins, after a count, and once something is deleted.
import { allRows, syncOverPipe } from '@/dev/node/betweenBooks';
import { testPhones } from '@/dev/node/testBook';
import { pass } from '@/dev/node/testNotes';
import { wordsIn } from '@/locales/words';
import { chitInstalments, chits, people } from '@/schema';

import { answerDue, bringBackRecord, deleteRecord, undo } from './anyRecord';
import { saveBill } from './bills/bills';
import { payBill } from './bills/payments';
import { save } from './db/records';
import { cropReport } from './farm/cropReports';
import { saveCrop } from './farm/crops';
import { dairyMonth } from './farm/dairy';
import { saveField } from './farm/fields';
import { nextMilkBill, saveMilkBill } from './farm/milkBills';
import { dealings, overdue, reviewItems } from './feeds';
import { debtDetail } from './loans/detail';
import { closeDebt, saveRepayment, saveTopUp, settleDebt } from './loans/events';
import { saveLoan, savePledge } from './loans/terms';
import { countConflicts, readConflict, settleConflict } from './merge/conflicts';
import { answerTwins, countTwins, listTwins } from './merge/twins/questions';
import { saveMoiEntry } from './moi/entries';
import { accountBalances } from './money/accountBalances';
import { saveAccount, saveCount } from './money/accountEdits';
import { builtInCategoryId } from './money/categories';
import { cashTotals } from './money/summary';
import { saveTransaction } from './money/transactions';
import { deleteForEver } from './recentlyDeleted';
import { saveChit } from './savings/chitEdits';
import { instalmentId, payoutId } from './savings/chitIds';
import { saveInstalment, takeChit, untakeChit } from './savings/chitPayments';
import { saveGoldRate } from './savings/goldRate';
import { savePolicy } from './savings/policyEdits';
import { payPremium } from './savings/premiums';
import { netWorth } from './worth/netWorth';

const [today, currency] = ['2027-01-20', 'INR'];
const RATE = { currency, ratePct: '2', rateUnit: 'monthly', dayCount: 'calendar' };
const PLAIN = { ...RATE, direction: 'lent', principal: '10000', interestType: 'simple', startDate: '2026-09-05' };
const VATTI = { ...PLAIN, planKind: 'monthlyInterest', paidUpTo: '2026-12-05' };
const PLEDGE = { ...RATE, item: 'Chain', weightGrams: '8', amount: '30000', pledgeDate: today, dueDate: '2027-07-20' };
const CHIT = { name: 'Village', monthlyAmount: '1000', currency, members: 20, months: 20, startMonth: '2026-09' };
const RENT = { kind: 'expense', amount: '9000', currency, every: 1, period: 'month', nextDue: '2027-01-05' };
const POLICY = { policyName: 'LIC', premium: '500', currency, frequency: 'monthly', nextDue: '2027-01-05' };

const left = async (book) => (await cashTotals(book, { period: '' }))[0]?.left;
const worth = async (book) => (await netWorth(book, currency)).totals[0]?.amount ?? '0';
const held = async (book) => (await accountBalances(book)).map(({ balances }) => balances[0]?.amount);

async function household() {
  const [a, b] = await testPhones(2);
  const { value: personId } = await a.write((tx) => save(tx, people, { name: 'Ramu' }));
  async function on(phone, write, draft) {
    pass(1, a, b);
    return (await write(phone, draft)).value;
  }
  /** Gives what is left of all time, and the number of conflicts. */
  async function sync() {
    await syncOverPipe(a, b);
    expect(await allRows(a)).toEqual(await allRows(b));
    return [await left(a), await countConflicts(a)];
  }
  async function join() {
    await sync();
    await on(a, answerTwins, { id: (await listTwins(a, undefined, null)).items[0].id, answer: 'one' });
    expect(await countTwins(a)).toBe(0);
    const here = await left(a);
    const both = await sync();
    expect(both[0]).toBe(here);
    return both;
  }
  async function chooseOther(id) {
    await on(a, settleConflict, { id, picks: [(await readConflict(a, id)).questions[0][1].key] });
    return left(a);
  }
  await sync();
  return { a, b, personId, on, sync, join, chooseOther };
}

describe('"paid up to"', () => {
  async function running() {
    const home = await household();
    const loan = { ...VATTI, personId: home.personId };
    const id = await home.on(home.a, saveLoan, loan);
    await home.sync();
    return { ...home, id, correct: (phone, changes) => home.on(phone, saveLoan, { ...loan, id, ...changes }) };
  }

  test('follows a rate corrected on one phone and a top-up entered on the other', async () => {
    const { a, b, id, on, sync, correct } = await running();
    await correct(a, { ratePct: '3' });
    await on(b, saveTopUp, { debtId: id, date: '2026-11-05', extra: '10000' });
    expect(await sync()).toEqual(['-18800', 0]);
  });

  test('makes one question of two corrections, and follows its answer', async () => {
    const { a, b, id, sync, correct, chooseOther } = await running();
    await correct(a, { ratePct: '3' });
    await correct(b, { ratePct: '1' });
    expect(await syncOverPipe(a, b)).toMatchObject([{ conflicts: 1 }, { conflicts: 1 }]);
    expect(await sync()).toEqual(['-9700', 1]);
    expect([await chooseOther(id), await sync()]).toEqual(['-9100', ['-9100', 0]]);
  });

  test('gives way to a month that the other phone corrected or deleted', async () => {
    const { a, b, id, on, sync, correct } = await running();
    const [first, second] = (await debtDetail(a, { id })).debt.repayments;
    await on(a, saveRepayment, { debtId: id, id: first.id, date: first.date, amount: '150' });
    await on(a, deleteRecord, { table: 'repayments', id: second.id });
    await correct(b, { ratePct: '3' });
    expect(await sync()).toEqual(['-9550', 0]);
  });
});

describe('a chit’s assumed months', () => {
  test.each([
    [{ monthlyAmount: '5000' }, { monthlyAmount: '500' }, '-2000', '-20000'],
    [{ startMonth: '2026-06' }, { monthlyAmount: '500' }, '-2000', '-7000'],
    [{ startMonth: '2026-11' }, { monthlyAmount: '5000' }, '-20000', '-2000'],
    [{ monthlyAmount: '500' }, { startMonth: '2026-11' }, '-2000', '-2000'],
  ])('follow the terms that stand, of %j and %j', async (onA, onB, merged, chosen) => {
    const { a, b, on, sync, chooseOther } = await household();
    const id = await on(a, saveChit, { ...CHIT, earlierPaid: true });
    await sync();
    await on(a, saveChit, { ...CHIT, id, ...onA });
    await on(b, saveChit, { ...CHIT, id, ...onB });
    expect(await sync()).toEqual([merged, 1]);
    expect([await chooseOther(id), await sync()]).toEqual([chosen, [chosen, 0]]);
  });

  test('from format 1 keep their figure through a sync and a new name', async () => {
    const { a, on, sync } = await household();
    const { value: id } = await a.write(async (tx) => {
      const chitId = await save(tx, chits, CHIT);
      await save(tx, chitInstalments, { id: instalmentId(chitId, 1), chitId, number: 1, paid: true, amount: '1200' });
      return chitId;
    });
    await on(a, saveChit, { ...CHIT, id, name: 'Temple', earlierPaid: true, earlierTotal: null });
    expect(await sync()).toEqual(['-1200', 0]);
  });
});

describe('twins that become one count their parts once', () => {
  test('a running loan, whose due each phone answered on its own day', async () => {
    const { a, b, personId, on, join } = await household();
    for (const phone of [a, b]) {
      await on(phone, saveLoan, { ...VATTI, personId });
      await on(phone, answerDue, (await overdue(phone))[0].answer.due);
      pass(24 * 60, a, b);
    }
    expect(await join()).toEqual(['-9200', 0]);
  });

  test('a running loan at two rates', async () => {
    const { a, b, personId, on, join, chooseOther } = await household();
    const id = await on(a, saveLoan, { ...VATTI, personId });
    await on(b, saveLoan, { ...VATTI, personId, ratePct: '3', paidUpTo: today });
    expect([await join(), await chooseOther(id)]).toEqual([['-9200', 1], '-8800']);
  });

  test('a running chit that was taken, with its real total on one phone', async () => {
    const { a, b, on, join } = await household();
    for (const phone of [a, b]) {
      const id = await on(phone, saveChit, { ...CHIT, earlierPaid: true, earlierTotal: phone === b ? '3600' : null });
      await on(phone, saveInstalment, { chitId: id, number: 5, paid: true, amount: '800' });
      await on(phone, takeChit, { id, payout: '15000' });
    }
    expect(await join()).toEqual(['10600', 0]);
  });

  test('a bill', async () => {
    const { a, b, on, join } = await household();
    for (const [phone, date] of [
      [a, '2027-01-05'],
      [b, today],
    ])
      await on(phone, payBill, { billId: await on(phone, saveBill, RENT), dueDate: RENT.nextDue, date });
    expect(await join()).toEqual(['-9000', 0]);
  });

  test('a policy, with two premiums in one month on one phone', async () => {
    const { a, b, on, join } = await household();
    let policyId;
    for (const phone of [a, b]) {
      policyId = await on(phone, savePolicy, POLICY);
      await on(phone, payPremium, { policyId, dueDate: POLICY.nextDue });
      await on(phone, savePolicy, { ...POLICY, id: policyId, nextDue: today });
    }
    await on(b, payPremium, { policyId, dueDate: today });
    expect(await join()).toEqual(['-1000', 0]);
  });

  test('a function, at which each phone wrote our gift differently', async () => {
    const { a, b, personId, on, join } = await household();
    const gift = { person: personId, event: { date: today, kind: 'wedding' }, direction: 'given', currency };
    await on(a, saveMoiEntry, { ...gift, amount: '1001' });
    await on(b, saveMoiEntry, { ...gift, amount: '1000' });
    expect(await join()).toEqual(['-1001', 1]);
  });
});

describe('one due paid on two phones', () => {
  test('with different amounts or days counts once, and is a question', async () => {
    const { a, b, on, sync } = await household();
    const bill = { billId: await on(a, saveBill, RENT), dueDate: RENT.nextDue };
    const premium = { policyId: await on(a, savePolicy, POLICY), dueDate: POLICY.nextDue };
    await sync();
    await on(a, payBill, bill);
    await on(b, payBill, { ...bill, amount: '9500', date: '2027-01-06' });
    await on(a, payPremium, premium);
    await on(b, payPremium, { ...premium, paidOn: '2027-01-06' });
    expect(await sync()).toEqual(['-10000', 2]);
  });

  test('is asked about when one of them had moved its date', async () => {
    const { a, b, on, sync } = await household();
    const billId = await on(a, saveBill, { ...RENT, nextDue: '2027-01-21' });
    await sync();
    await on(a, payBill, { billId, dueDate: '2027-01-21' });
    await on(b, saveBill, { ...RENT, id: billId, nextDue: '2027-01-25' });
    await on(b, payBill, { billId, dueDate: '2027-01-25', amount: '9500' });
    await sync();
    const [{ records }] = await reviewItems(a);
    await on(a, deleteRecord, { table: 'transactions', id: records[0].id });
    expect(await reviewItems(a)).toEqual([]);
  });
});

describe('a balance', () => {
  test('leaves out what is dated ahead, and takes in a chit month noted earlier but paid after the count', async () => {
    const { a, on } = await household();
    const month = { chitId: await on(a, saveChit, CHIT), number: 5, amount: '800' };
    await on(a, saveInstalment, { ...month, paid: false });
    pass(24 * 60, a);
    await on(a, saveTransaction, { kind: 'expense', amount: '1000', currency, date: '2028-01-20' });
    await on(a, saveCount, { date: a.today(), amount: '4200', currency });
    expect(await held(a)).toEqual(['4200']);
    await on(a, saveInstalment, { ...month, paid: true });
    expect(await held(a)).toEqual(['3400']);
  });

  test('stays when one phone deletes an account that the other has used', async () => {
    const { a, b, on, sync } = await household();
    const accountId = await on(a, saveAccount, { name: 'SBI', kind: 'bank', opening: { amount: '5000', currency } });
    await sync();
    await on(b, saveTransaction, { kind: 'income', amount: '52000', currency, date: today, accountId });
    await on(a, deleteRecord, { table: 'accounts', id: accountId });
    await sync();
    expect(await worth(a)).toBe('57000');
  });

  test.each(['a', 'b'])('stays when phone %s deletes for ever an account that the other has used', async (name) => {
    const { a, b, on, sync } = await household();
    const [one, other] = name === 'a' ? [a, b] : [b, a];
    const accountId = await on(a, saveAccount, { name: 'SBI', kind: 'bank', opening: { amount: '5000', currency } });
    await sync();
    await on(other, saveTransaction, { kind: 'income', amount: '52000', currency, date: today, accountId });
    for (const write of [deleteRecord, deleteForEver]) await on(one, write, { table: 'accounts', id: accountId });
    expect(await sync()).toEqual(['52000', 0]);
    expect((await accountBalances(one))[1]).toMatchObject({ title: 'SBI', balances: [{ amount: '57000' }] });
  });

  test.each([
    ['bill', saveBill, RENT, '11000'],
    ['premium', savePolicy, POLICY, '19500'],
    ['chit', saveChit, { ...CHIT, startMonth: '2026-12' }, '19000'],
    ['loan', saveLoan, VATTI, '20200'],
  ])('takes a %s that is paid, undone, counted and paid again on one day', async (_, write, draft, balance) => {
    const { a, b, personId, on, sync } = await household();
    await on(a, write, { ...draft, personId });
    const { due } = (await overdue(a))[0].answer;
    await on(a, undo, (await answerDue(a, due)).undo);
    await sync();
    await on(a, saveCount, { amount: '20000', currency, date: today });
    await on(a, answerDue, due);
    await sync();
    expect([await held(a), await held(b)]).toEqual([[balance], [balance]]);
  });

  test('takes a payment that the other phone made after this one undid its own and counted', async () => {
    const { a, b, on, sync } = await household();
    await on(a, saveBill, RENT);
    await sync();
    const { due } = (await overdue(a))[0].answer;
    await on(a, undo, (await answerDue(a, due)).undo);
    await on(a, saveCount, { amount: '20000', currency, date: today });
    await on(b, answerDue, due);
    await sync();
    expect(await held(a)).toEqual(['11000']);
  });

  test('takes a chit month whose amount was set before that day’s count, and paid after it', async () => {
    const { a, on } = await household();
    const month = { chitId: await on(a, saveChit, CHIT), number: 5, amount: '900' };
    await on(a, saveInstalment, { ...month, paid: false });
    await on(a, saveCount, { amount: '1000', currency, date: today });
    await on(a, saveInstalment, { ...month, paid: true });
    expect(await held(a)).toEqual(['100']);
  });

  test('takes milk money that came after the count, which the dairy keeps in the month of its milk', async () => {
    const { a, on } = await household();
    const bank = { name: 'SBI', kind: 'bank' };
    const accountId = await on(a, saveAccount, bank);
    await on(a, saveCount, { accountId, amount: '1000', currency, date: '2027-01-03' });
    const period = { fromDate: '2026-12-16', toDate: '2026-12-31', litres: '150', currency, accountId };
    const bill = {
      ...period,
      total: '5000',
      deductions: '0',
      expenseDeducted: '400',
      categoryId: builtInCategoryId('feed'),
    };
    await expect(saveMilkBill(a, { ...bill, paidOn: '2027-01-21' })).rejects.toMatchObject({
      fault: { field: 'paidOn' },
    });
    await on(a, saveMilkBill, { ...bill, paidOn: '2027-01-05' });
    expect((await held(a))[1]).toBe('5600');
    expect([await dairyMonth(a, '2026-12'), await dairyMonth(a, '2027-01')]).toMatchObject([[{ left: '4600' }], []]);

    await on(a, saveAccount, { ...bank, id: accountId, closed: true });
    expect((await nextMilkBill(a)).accountId).toBeNull();
  });

  test('comes back with a loan whose repayment went into it', async () => {
    const { a, personId, on } = await household();
    const accountId = await on(a, saveAccount, { name: 'SBI', kind: 'bank', opening: { amount: '0', currency } });
    const loan = { table: 'loans', id: await on(a, saveLoan, { ...PLAIN, personId }) };
    await on(a, saveRepayment, { debtId: loan.id, date: today, amount: '500', accountId });
    await on(a, deleteRecord, loan);
    await on(a, deleteRecord, { table: 'accounts', id: accountId });
    expect([await on(a, bringBackRecord, loan), (await held(a))[1]]).toEqual([['SBI'], '500']);
  });

  test('of the account that paid a policy’s premiums takes its maturity', async () => {
    const { a, on } = await household();
    const accountId = await on(a, saveAccount, { name: 'SBI', kind: 'bank', opening: { amount: '500', currency } });
    const policyId = await on(a, savePolicy, { ...POLICY, maturesOn: '2027-01-10', maturityAmount: '90000' });
    await on(a, payPremium, { policyId, dueDate: POLICY.nextDue, accountId });
    await on(a, answerDue, (await overdue(a))[0].answer.due);
    expect((await held(a))[1]).toBe('90000');
  });

  test('of an account that is no longer used takes no one-tap repayment', async () => {
    const { a, personId, on } = await household();
    const bank = { name: 'SBI', kind: 'bank' };
    const accountId = await on(a, saveAccount, { ...bank, opening: { amount: '0', currency } });
    await on(a, saveLoan, { ...VATTI, personId, accountId });
    await on(a, saveAccount, { ...bank, id: accountId, closed: true });
    await on(a, answerDue, (await overdue(a))[0].answer.due);
    expect((await held(a))[1]).toBe('0');
  });
});

describe('net worth', () => {
  test('has a scheme’s money as savings or as gold, never as both or neither', async () => {
    const { a, on } = await household();
    const id = await on(a, saveChit, { ...CHIT, kind: 'gold', earlierPaid: true });
    const payout = { table: 'chitPayouts', id: payoutId(id) };
    for (const [write, draft] of [
      [takeChit, { id, payout: '0', gold: { grams: null } }],
      [untakeChit, id],
      [bringBackRecord, payout],
      [bringBackRecord, payout],
      [deleteRecord, payout],
      [deleteRecord, payout],
      [bringBackRecord, payout],
    ]) {
      await on(a, write, draft);
      expect(await worth(a)).toBe('4000');
    }
    await on(a, takeChit, { id, payout: '1500' });
    expect(await worth(a)).toBe('2500');
  });

  test('counts pledged gold with no rate at all that was lent on it', async () => {
    const { a, on } = await household();
    const debtId = await on(a, savePledge, { ...PLEDGE, goldInAssets: 'no' });
    await on(a, saveTopUp, { debtId, date: today, extra: '10000' });
    expect(await worth(a)).toBe('0');
  });

  test('has a line for pledged gold that is not among the assets, until it lapses', async () => {
    const { a, on } = await household();
    const line = async () => (await netWorth(a, currency)).lines.find(({ title }) => title.key === 'loans.goldOut');
    await on(a, saveGoldRate, { amount: '7000', currency });
    const debtId = await on(a, savePledge, { ...PLEDGE, goldInAssets: 'no' });
    expect([await line(), await worth(a)]).toMatchObject([{ sign: '+', money: { amount: '56000' } }, '26000']);
    await on(a, closeDebt, { debtId, date: today });
    expect([await line(), await worth(a)]).toEqual([undefined, '0']);
  });
});

test('a person’s timeline shows each write-off once, on settling as on closing', async () => {
  const { a, personId, on } = await household();
  const debtId = await on(a, saveLoan, { ...PLAIN, personId, ratePct: '0' });
  await on(a, settleDebt, { debtId, date: '2027-01-10', amount: '9000' });
  await on(a, saveTopUp, { debtId, date: '2027-01-11', extra: '300' });
  await on(a, closeDebt, { debtId, date: today });
  const lines = (await dealings(a, personId, null)).items.map(({ title, money }) => wordsIn.en.say([title, money]));
  expect(lines.filter((line) => line.startsWith('Written off'))).toEqual([
    'Written off · ₹300',
    'Written off · ₹1,000',
  ]);
});

test('a leased field’s rent is a cost of the crop that was on it', async () => {
  const { a, on } = await household();
  const fieldId = await on(a, saveField, { name: 'East', areaAcres: '2', tenure: 'leasedIn' });
  const sow = (sownOn, status) => on(a, saveCrop, { fieldId, crop: 'Paddy', sownOn, status });
  const seasons = [await sow('2026-09-01', 'harvested'), await sow('2027-01-15', 'growing')];
  await on(a, payBill, { billId: await on(a, saveBill, { ...RENT, every: 12, fieldId }), dueDate: RENT.nextDue });
  const costs = seasons.map(async (id) => (await cropReport(a, id)).results[0]?.cost);
  expect(await Promise.all(costs)).toEqual(['9000', undefined]);
});
