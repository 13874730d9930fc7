import { testBook } from '@/dev/node/testBook';
import { pass } from '@/dev/node/testNotes';
import { people } from '@/schema';
import { answerDue, bringBackRecord, deleteRecord } from '@/services/anyRecord';
import { save } from '@/services/db/records';
import { dealings } from '@/services/feeds';
import { cashTotals } from '@/services/money/summary';
import { duesByPerson } from '@/services/worth/dues';

import { debtDetail } from './detail';
import { saveNewRate, saveRepayment, saveTopUp, settleDebt } from './events';
import { saveLoan } from './terms';

const TODAY = '2027-01-20';
const RATE = { currency: 'INR', ratePct: '2', rateUnit: 'monthly', dayCount: 'calendar', interestType: 'simple' };
const PLAIN = { ...RATE, direction: 'lent', principal: '10000', startDate: '2026-09-05' };
const VATTI = { ...PLAIN, planKind: 'monthlyInterest', paidUpTo: '2027-01-05' };
const WEEKLY = { ratePct: '0', planKind: 'instalments', instalment: '1000', instalmentCount: 10 };
const KANDHU = {
  ...PLAIN,
  ...WEEKLY,
  principal: '8500',
  instalmentEvery: 'week',
  startDate: '2026-12-21',
  firstInstalmentOn: '2026-12-28',
};

async function withLoan(terms) {
  const book = await testBook();
  const { value: personId } = await book.write((tx) => save(tx, people, { name: 'Ramu' }));
  const { value: id } = await saveLoan(book, { ...terms, personId });
  const detail = () => debtDetail(book, { id });
  return {
    book,
    personId,
    detail,
    correct: (changes) => saveLoan(book, { ...terms, personId, id, ...changes }),
    async enter(write, event) {
      pass(1, book);
      return (await write(book, { debtId: id, date: TODAY, ...event })).value;
    },
    balance: async () => (await detail()).balance,
    cameIn: async () => (await cashTotals(book, { period: '' }))[0].cameIn,
  };
}

describe('what was paid up to a date', () => {
  test.each([
    ['2026-11-04', '200'],
    ['2027-01-04', '200'],
    ['2026-10-20', '20000'],
  ])('is whole again once a repayment of %s for %s is deleted', async (date, amount) => {
    const { book, personId, detail, enter, correct, balance, cameIn } = await withLoan(VATTI);
    const id = await enter(saveRepayment, { date, amount });
    await correct({ note: 'Checked' });
    const shown = [...(await detail()).working.slice(0, -1), ...(await dealings(book, personId, null)).items];
    expect(shown.filter(({ money }) => money.amount === '0')).toEqual([]);

    await deleteRecord(book, { table: 'repayments', id });
    expect([await cameIn(), (await balance()).due]).toEqual(['800', '0']);
  });

  test.each([
    [VATTI, saveRepayment, { date: '2027-01-05', amount: '10000' }, '10800'],
    [{ ...KANDHU, paidUpTo: TODAY }, settleDebt, { date: '2027-01-18', amount: '6000' }, '10000'],
    [{ ...KANDHU, paidUpTo: TODAY }, saveRepayment, { date: '2027-01-18', amount: '6000' }, '10000'],
  ])('keeps the turn on whose day the rest is repaid (%#)', async (terms, write, payment, total) => {
    const { enter, balance, cameIn } = await withLoan(terms);
    await enter(write, payment);
    expect([await cameIn(), (await balance()).outstanding]).toEqual([total, '0']);
  });

  test('stands beside an earlier lump sum once that is marked as principal', async () => {
    const { enter, cameIn } = await withLoan({ ...KANDHU, paidUpTo: TODAY });
    const lump = { date: '2027-01-01', amount: '2000' };
    await enter(saveRepayment, { ...lump, id: await enter(saveRepayment, lump), part: 'principal' });
    expect(await cameIn()).toBe('6000');
  });
});

describe('a settled loan', () => {
  const ENDED = { outstanding: '0', overpaid: '0', writtenOff: '0', endedOn: TODAY };

  test('stays settled when a rate or a date is corrected', async () => {
    const { book, enter, correct, balance } = await withLoan(PLAIN);
    const part = { date: '2026-11-05', amount: '5000' };
    const id = await enter(saveRepayment, part);
    const rate = { table: 'loanChanges', id: await enter(saveNewRate, { date: '2026-10-05', ratePct: '2.5' }) };
    await enter(settleDebt, { amount: '5800' });
    for (const correction of [
      () => enter(saveRepayment, { ...part, id, date: '2026-11-08' }),
      () => correct({ ratePct: '1.5' }),
      () => deleteRecord(book, rate),
      () => bringBackRecord(book, rate),
    ]) {
      await correction();
      expect(await balance()).toMatchObject({ ...ENDED, interestPaid: '800' });
    }

    await deleteRecord(book, { table: 'repayments', id });
    expect(await balance()).toMatchObject({ endedOn: null, writtenOff: '0' });
  });

  test('that was written off in part is not overpaid by the repayment that had been forgotten', async () => {
    const { book, enter, balance } = await withLoan(PLAIN);
    await enter(settleDebt, { amount: '5700' });
    const id = await enter(saveRepayment, { date: '2026-11-05', amount: '5000' });
    expect(await balance()).toMatchObject({ ...ENDED, interestPaid: '700' });
    await deleteRecord(book, { table: 'repayments', id });
    expect(await balance()).toMatchObject({ ...ENDED, writtenOff: '4300' });
  });

  test('keeps what was lent again that day when the settlement is corrected', async () => {
    const { enter, balance } = await withLoan(PLAIN);
    const id = await enter(settleDebt, { amount: '10900' });
    await enter(saveTopUp, { extra: '5000' });
    await enter(saveRepayment, { id, amount: '10800', inFull: true });
    expect(await balance()).toMatchObject({ outstanding: '5000', writtenOff: '0', interestPaid: '800' });
    await expect(enter(saveRepayment, { id, amount: '9000', inFull: true })).rejects.toMatchObject({
      fault: { key: 'loans.lentAgainThatDay' },
    });
  });

  test('does not write off a top-up that is moved onto its day', async () => {
    const { enter } = await withLoan(PLAIN);
    await enter(settleDebt, { date: '2027-01-19', amount: '9000' });
    const id = await enter(saveTopUp, { extra: '5000' });
    await expect(enter(saveTopUp, { id, date: '2027-01-19', extra: '5000' })).rejects.toMatchObject({
      fault: { key: 'loans.writtenOffThatDay' },
    });
  });
});

describe('interest taken up front is no instalment', () => {
  const THANDAL = { ...KANDHU, principal: '10000', upFront: '1500' };

  test('when the first falls on the day of the loan', async () => {
    const terms = { ...THANDAL, firstInstalmentOn: THANDAL.startDate, paidUpTo: '2027-01-04' };
    const { book, correct, balance } = await withLoan({ ...terms, upFront: null });
    pass(1, book);
    await correct(terms);
    expect(await balance()).toMatchObject({ outstanding: '7000', due: '2000' });
  });

  test('but one that is paid on that day is', async () => {
    const { book, detail } = await withLoan({ ...THANDAL, startDate: TODAY, firstInstalmentOn: '2027-01-27' });
    await answerDue(book, (await detail()).answer.due);
    expect(await detail()).toMatchObject({ balance: { outstanding: '9000' }, next: { number: 2 } });
  });
});

test('fixed interest stays owed when instalments that have begun are dropped', async () => {
  const { enter, correct, balance } = await withLoan(KANDHU);
  await correct({ planKind: null });
  expect((await balance()).outstanding).toBe('8500');

  await correct({});
  await enter(saveRepayment, { amount: '4000' });
  for (const note of ['', 'Pays after the harvest']) {
    await correct({ planKind: null, note });
    expect((await balance()).outstanding).toBe('6000');
  }
});

test('an overdue loan that is given instalments is to be collected once', async () => {
  const overdue = { ...PLAIN, ratePct: '0', dueDate: '2026-12-05' };
  const { book, correct } = await withLoan(overdue);
  await correct({ ...WEEKLY, instalmentEvery: 'week', firstInstalmentOn: '2027-01-25' });
  expect((await duesByPerson(book)).receivable.totals).toEqual([{ amount: '10000', currency: 'INR' }]);
});
