import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { addSamplePeople, samplePerson } from '@/dev/sample/people';
import { wordsIn } from '@/locales/words';
import cases from '@/rules/cases/plans.json';
import { rangeOf } from '@/rules/dates';
import { sum } from '@/rules/decimal';
import { loanWorking } from '@/rules/loan';
import { movements, repayments } from '@/schema';
import { answerDue, deleteRecord, undo } from '@/services/anyRecord';
import { save } from '@/services/db/records';
import { agenda, balances, dealings, flows, holdings, weekAhead } from '@/services/feeds';
import { loanStatement } from '@/services/print/loanStatement';
import { saveGoldRate } from '@/services/savings/goldRate';
import { duesByPerson } from '@/services/worth/dues';

import { debtDetail } from './detail';
import { renewPledge, saveNewRate, saveRepayment, saveTopUp, settleDebt } from './events';
import { listDebts } from './list';
import { debtQuestions, setGoldInAssets, setOverpayment } from './questions';
import { saveLoan, savePledge } from './terms';
import { workingLines } from './working';

const { say } = wordsIn.en;
const TODAY = '2027-01-20';
const personId = samplePerson('murugesan');
const TERMS = { currency: 'INR', ratePct: '2', rateUnit: 'monthly', dayCount: 'calendar' };
const PLAIN = {
  ...TERMS,
  direction: 'lent',
  personId,
  principal: '20000',
  interestType: 'simple',
  startDate: '2026-11-05',
};
const VATTI = { ...PLAIN, planKind: 'monthlyInterest' };
const WEEKLY = { planKind: 'instalments', instalment: '1000', instalmentCount: 10, instalmentEvery: 'week' };
const KANDHU = {
  ...PLAIN,
  ...WEEKLY,
  principal: '8500',
  ratePct: '0',
  startDate: '2026-12-21',
  firstInstalmentOn: '2026-12-28',
};
const PLEDGE = {
  currency: 'INR',
  ratePct: '9.5',
  rateUnit: 'yearly',
  dayCount: 'days365',
  item: 'Chain',
  weightGrams: '24',
  amount: '90000',
  pledgeDate: '2026-07-24',
  dueDate: '2027-01-15',
};

const amounts = (lines) => lines.map((line) => line.money.amount);
const refused = (saving, key) => expect(saving).rejects.toMatchObject({ fault: { key } });
const duesOf = async (book) =>
  Object.values(await weekAhead(book, book.today()))
    .flat()
    .filter(({ kind }) => kind === 'due');
const duesInWords = async (book) =>
  (await duesOf(book)).map(({ date, detail, answer }) => say([date, detail, answer.label]));
const owed = async (book) => (await balances(book)).map(({ side, money }) => `${side} ${money.amount}`);

async function withDebt(terms) {
  const book = await testBook();
  await addSamplePeople(book);
  const saveTerms = terms.pledgeDate ? savePledge : saveLoan;
  const { value: id } = await saveTerms(book, terms);
  return {
    book,
    id,
    on: (service, event) => service(book, { debtId: id, date: TODAY, ...event }),
    edit: (changes) => saveTerms(book, { ...terms, ...changes, id }),
    detail: (asOf) => debtDetail(book, { id, asOf }),
    paid: async () => (await debtDetail(book, { id })).debt.repayments.map(({ amount }) => amount),
  };
}

async function secondPhone(book) {
  const other = await testBook();
  await syncOverPipe(book, other);
  for (const { device } of [book, other]) device.clock.advance(60_000);
  return other;
}

describe('dues', () => {
  test('two months behind is one due, which one tap pays, once', async () => {
    const { book, detail } = await withDebt(VATTI);
    expect(await duesInWords(book)).toEqual(['2026-12-05 · 2 months behind · Lent · Received ₹800']);
    expect(say((await listDebts(book, 'loan', null)).items[0].behind)).toBe('2 months behind, ₹800');
    expect((await duesByPerson(book)).receivable).toMatchObject({
      totals: [{ amount: '800' }],
      parties: [{ person: { phone: '9000000001' } }],
    });
    const [{ answer }] = await duesOf(book);
    const written = await answerDue(book, answer.due);
    await refused(answerDue(book, answer.due), 'errors.notDue');
    expect([await duesOf(book), (await detail()).balance]).toMatchObject([[], { principal: '20000', due: '0' }]);
    await undo(book, written.undo);
    expect(await duesOf(book)).toHaveLength(1);
  });

  test('interest paid three days early leaves the principal whole, from its due or from the form', async () => {
    const { book, on, detail } = await withDebt({ ...VATTI, principal: '10000', startDate: '2026-12-23' });
    expect(await duesInWords(book)).toEqual(['2027-01-23 · Monthly interest · Lent · Received ₹200']);
    for (const pay of [
      async () => answerDue(book, (await duesOf(book))[0].answer.due),
      () => on(saveRepayment, { amount: '200' }),
    ]) {
      const written = await pay();
      expect((await detail('2027-01-23')).balance).toMatchObject({ principal: '10000', interest: '0' });
      await undo(book, written.undo);
    }
    await on(saveRepayment, { amount: '5186.67' });
    expect((await detail()).balance.principal).toBe('5000');
  });

  test('one payment made from its due on two phones counts once, even with another amount', async () => {
    const { book, paid } = await withDebt(VATTI);
    const other = await secondPhone(book);
    const [{ answer }] = await duesOf(book);
    await answerDue(book, answer.due);
    await saveRepayment(other, { ...answer.form.params, date: TODAY, amount: '750' });
    await syncOverPipe(book, other);
    expect(await paid()).toHaveLength(1);
  });

  test('two days’ instalments, each collected on another phone, are two', async () => {
    const { book, paid } = await withDebt({ ...KANDHU, instalmentEvery: 'day', firstInstalmentOn: TODAY });
    const other = await secondPhone(book);
    await answerDue(book, (await duesOf(book))[0].answer.due);
    for (const { device } of [book, other]) device.clock.advance(86_400_000);
    await saveRepayment(other, { ...(await duesOf(other))[0].answer.form.params, date: other.today(), amount: '1000' });
    await syncOverPipe(book, other);
    expect(await paid()).toEqual(['1000', '1000']);
  });

  test('the calendar has each unpaid week, but only the next day of a daily plan', async () => {
    const { book, edit } = await withDebt({ ...KANDHU, paidUpTo: '2027-01-04' });
    const days = async () =>
      (await agenda(book, rangeOf('2027-01'))).filter(({ kind }) => kind === 'due').map(({ date }) => date);
    expect(await duesInWords(book)).toEqual(['2027-01-11 · 2 weeks behind · Lent · Received ₹2,000']);
    expect(await days()).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
    await edit({ instalmentEvery: 'day', instalment: '100', instalmentCount: 100 });
    expect([await days(), amounts(await duesOf(book))]).toEqual([[TODAY], ['1600']]);
  });

  test('a plan’s due and the due date’s never count the same money', async () => {
    expect(amounts(await duesOf((await withDebt({ ...VATTI, dueDate: TODAY })).book))).toEqual(['800', '20000']);
    expect(amounts(await duesOf((await withDebt({ ...KANDHU, dueDate: TODAY })).book))).toEqual(['4000', '6000']);
  });
});

describe('paid up to a date', () => {
  const RUNNING = { ...VATTI, startDate: '2026-09-05', paidUpTo: '2026-12-31' };

  test('follows corrections of the loan, and a top-up that is added or deleted later', async () => {
    const { book, on, edit, paid } = await withDebt({ ...RUNNING, principal: '200000', startDate: '2025-09-05' });
    expect(await paid()).toHaveLength(15);
    await edit(RUNNING);
    expect(await paid()).toEqual(['400', '400', '400']);
    const { value: id } = await on(saveTopUp, { date: '2026-11-05', extra: '10000' });
    expect(await paid()).toEqual(['400', '400', '600']);
    await deleteRecord(book, { table: 'loanChanges', id });
    expect(await paid()).toEqual(['400', '400', '400']);
    await edit({ ...RUNNING, paidUpTo: null });
    expect(await paid()).toEqual([]);
  });

  test('leaves alone a month that the user has deleted or corrected', async () => {
    const { book, on, edit, detail, paid } = await withDebt(RUNNING);
    const [first, second] = (await detail()).debt.repayments;
    await deleteRecord(book, { table: 'repayments', id: first.id });
    await on(saveRepayment, { ...second, amount: '350' });
    await edit({ ratePct: '3' });
    expect(await paid()).toEqual(['350', '600']);
  });

  test('stays paid when the plan is replaced', async () => {
    const { edit, detail, paid } = await withDebt({ ...KANDHU, paidUpTo: '2027-01-18' });
    await edit({ instalment: '500', instalmentCount: 12, firstInstalmentOn: '2027-01-27' });
    expect(await paid()).toEqual(['1000', '1000', '1000', '1000']);
    expect(await detail()).toMatchObject({
      balance: { outstanding: '6000' },
      next: { date: '2027-01-27', amount: '500' },
    });
  });
});

test('a loan that is given instalments keeps its figures, and its earlier repayments meet none of them', async () => {
  const { on, edit, detail } = await withDebt({ ...PLAIN, ratePct: '0' });
  await on(saveRepayment, { date: '2027-01-18', amount: '5000' });
  const plan = { ...WEEKLY, instalment: '1500', firstInstalmentOn: '2027-01-22' };
  await edit(plan);
  expect(await detail()).toMatchObject({ balance: { outstanding: '15000' }, next: { number: 1, amount: '1500' } });
  await on(saveRepayment, { amount: '1500' });
  await edit({ ...plan, note: 'agreed at the temple' });
  expect(await detail()).toMatchObject({ balance: { outstanding: '13500' }, next: { number: 2 } });
});

test('interest taken up front leaves the principal whole, and moves with the start', async () => {
  const { edit, detail } = await withDebt({ ...VATTI, upFront: '1200' });
  expect(await detail()).toMatchObject({
    balance: { outstanding: '20000', paidAhead: '200' },
    next: { date: '2027-03-05' },
  });
  await edit({ startDate: '2026-12-05' });
  expect((await detail()).debt.repayments).toMatchObject([{ date: '2026-12-05', amount: '1200' }]);
  await edit({ upFront: null });
  expect((await detail()).balance.outstanding).toBe('21000');
});

test('a top-up, a new rate and what is behind are lines of the working and the statement', async () => {
  const { book, id, on } = await withDebt(VATTI);
  await on(saveTopUp, { date: '2026-12-05', extra: '10000' });
  await on(saveNewRate, { date: '2027-01-05', ratePct: '3' });
  await on(saveRepayment, { date: '2027-01-04', amount: '300', part: 'interest' });
  const [working, , schedule] = (await loanStatement(book, id)).tables;
  expect(working.rows.map(({ cells }) => cells.map(say).join(' | '))).toEqual([
    'Principal lent | 5 Nov 2026 |  | ₹20,000',
    'Interest for 1 month | 5 Nov 2026 – 5 Dec 2026 | ₹20,000 × 2% × 1 month | +₹400',
    'More given | 5 Dec 2026 |  | +₹10,000',
    'Interest for 1 month | 5 Dec 2026 – 4 Jan 2027 | ₹30,000 × 2% × 1 month | +₹600',
    'Repayment received | 4 Jan 2027 | Interest ₹300 + principal ₹0 | −₹300',
    'Outstanding | 4 Jan 2027 | Interest ₹700 + principal ₹30,000 | ₹30,700',
    'New rate: 3% a month | 5 Jan 2027 |  | ',
    'Interest for 15 days | 5 Jan 2027 – 20 Jan 2027 | ₹30,000 × 3% × 15 ÷ 30 | +₹450',
    'Total outstanding | 20 Jan 2027 |  | ₹31,150',
    '2 months behind | Since 5 Dec 2026 | Part of the total above | ₹700',
  ]);
  expect(schedule.rows.slice(0, 3).map(({ cells }) => say(cells[2]))).toEqual(['₹100', '₹600', '₹900']);
  const moved = await book.db.select().from(movements).orderBy(movements.date);
  expect(moved.map(({ sign, amount }) => sign + amount)).toEqual(['-20000', '-10000', '+300']);
});

test('the working of every reference case adds up', () => {
  for (const { name, input } of cases) {
    const { working, ...balance } = loanWorking(input);
    const lines = workingLines({ ...input, kind: 'loan', direction: 'lent' }, balance, working, input.asOf);
    const terms = lines
      .filter((line) => line.money && !line.sum)
      .map(({ sign, money }) => (sign === '-' ? '-' : '') + money.amount);
    expect([name, sum(terms)]).toEqual([name, balance.outstanding]);
  }
});

describe('the lender’s figure', () => {
  test.each(['94216', '94275'])('redeeming for %s leaves nothing either way', async (amount) => {
    const { on, detail } = await withDebt(PLEDGE);
    await on(settleDebt, { amount });
    expect(await detail()).toMatchObject({
      status: 'redeemed',
      balance: { outstanding: '0', overpaid: '0', writtenOff: '0' },
    });
  });

  test('settling below the principal writes off the rest, until the settlement is deleted', async () => {
    const { book, on, detail } = await withDebt(PLAIN);
    const { value: id } = await on(settleDebt, { amount: '18000' });
    expect(await detail()).toMatchObject({ status: 'settled', balance: { outstanding: '0', writtenOff: '2000' } });
    await refused(on(saveTopUp, { extra: '500' }), 'loans.writtenOffThatDay');
    await deleteRecord(book, { table: 'repayments', id });
    await on(settleDebt, { amount: '20900' });
    await on(saveTopUp, { extra: '5000' });
    expect(await owed(book)).toEqual(['receivable 5000']);
  });

  test('a renewal leaves the past alone, survives an edit on the other phone, and can be deleted', async () => {
    const { book, id, on, detail } = await withDebt(PLEDGE);
    const other = await secondPhone(book);
    const renewal = await on(renewPledge, { amount: '4220', dueDate: '2027-07-20', ratePct: '12' });
    other.device.clock.advance(1000);
    await savePledge(other, { ...PLEDGE, id, lender: 'Bank' });
    await syncOverPipe(book, other);
    expect(await debtDetail(other, { id, asOf: '2027-04-03' })).toMatchObject({
      debt: { lender: 'Bank', dueDate: '2027-07-20' },
      balance: { outstanding: '92160', ratePct: '12' },
    });
    expect([await duesOf(other), await flows(other, rangeOf('2027-01'))]).toMatchObject([[], [{ amount: '4220' }]]);
    await deleteRecord(book, { table: 'renewals', id: renewal.value });
    expect(await detail()).toMatchObject({
      status: 'overdue',
      debt: { dueDate: '2027-01-15' },
      balance: { ratePct: '9.5' },
    });
  });
});

describe('totals', () => {
  test('an overpayment is owed back until it is returned or counted as interest', async () => {
    const { book, on, detail } = await withDebt({ ...PLAIN, principal: '1000', ratePct: '0' });
    await on(saveRepayment, { date: '2027-01-10', amount: '1500' });
    expect(await owed(book)).toEqual(['payable 500']);
    const kept = await on(setOverpayment, { excess: 'interest' });
    expect([await owed(book), (await detail()).balance.interestPaid]).toEqual([[], '500']);
    await undo(book, kept.undo);
    await on(saveTopUp, { extra: '450' });
    expect(await owed(book)).toEqual(['payable 50']);
    await on(setOverpayment, { excess: 'interest' });
    expect([await owed(book), (await detail()).balance.interestPaid]).toEqual([[], '50']);
  });

  test('an overpayment from format 1 is in no total until the user has said', async () => {
    const { book, id, on } = await withDebt({ ...PLAIN, principal: '1000', ratePct: '0' });
    await book.write((tx) => save(tx, repayments, { loanId: id, date: TODAY, amount: '1500', part: 'interest' }));
    expect([await owed(book), await debtQuestions(book, {})]).toMatchObject([[], [{ money: { amount: '500' } }]]);
    await on(setOverpayment, { excess: 'owedBack' });
    expect([await owed(book), await debtQuestions(book, {})]).toEqual([['payable 500'], []]);
  });

  test('pledged gold counts once it is said not to be among the assets: at the amount lent, or by weight', async () => {
    const { book, on } = await withDebt(PLEDGE);
    expect([await holdings(book), await debtQuestions(book, {})]).toMatchObject([[], [{ about: 'gold' }]]);
    await on(setGoldInAssets, { answer: 'no' });
    expect([amounts(await holdings(book)), await debtQuestions(book, {})]).toEqual([['90000'], []]);
    await saveGoldRate(book, { amount: '7000', currency: 'INR' });
    expect(amounts(await holdings(book))).toEqual(['168000']);
    await on(setGoldInAssets, { answer: 'yes' });
    expect(await holdings(book)).toEqual([]);
  });

  test('redeemed gold goes on counting, and still counts once if the redeeming is deleted and done again', async () => {
    const { book, on } = await withDebt({ ...PLEDGE, goldInAssets: 'no' });
    await on(settleDebt, {});
    expect(await holdings(book)).toMatchObject([{ title: 'Chain', money: { amount: '90000' } }]);
    const [{ id }] = await book.db.select().from(repayments);
    await deleteRecord(book, { table: 'repayments', id });
    expect(amounts(await holdings(book))).toEqual(['90000']);
    await on(settleDebt, {});
    await saveGoldRate(book, { amount: '7000', currency: 'INR' });
    expect(amounts(await holdings(book))).toEqual(['168000']);
  });
});

test('“Borrowed” has one colour in the list and on the person’s timeline', async () => {
  const { book } = await withDebt({ ...PLAIN, direction: 'borrowed' });
  const [listed, dealt] = [await listDebts(book, 'loan', null), await dealings(book, personId, null)];
  expect([listed.items[0].badge.tone, dealt.items[0].tone]).toEqual(['danger', 'danger']);
});
