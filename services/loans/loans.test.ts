import { testBook } from '@/dev/node/testBook';
import { addSampleLoans, sampleDebt } from '@/dev/sample/loans';
import { addSamplePeople, samplePerson } from '@/dev/sample/people';
import { addSampleSavings } from '@/dev/sample/savings';
import { wordsIn } from '@/locales/words';
import { addDays, rangeOf } from '@/rules/dates';
import { sum } from '@/rules/decimal';
import { loans, repayments } from '@/schema';
import { bringBackRecord, deleteRecord, undo } from '@/services/anyRecord';
import { saveAll } from '@/services/db/records';
import { agenda, balances, dealings, reviewItems, flows, overdue } from '@/services/feeds';
import { deleteForEver, listDeleted } from '@/services/recentlyDeleted';

import { debtDetail } from './detail';
import { closeDebt, renewPledge, reopenDebt, saveRepayment, settleDebt } from './events';
import { DEBTS_A_PAGE, goldOut, listDebts } from './list';
import { owedLines, owedTotals } from '@/services/worth/owed';
import { saveLoan, savePledge } from './terms';

const { say } = wordsIn.en;
const TODAY = '2027-01-20';
const ago = (days) => addDays(TODAY, -days);
const personId = samplePerson('murugesan');
const TERMS = { currency: 'INR', ratePct: '2', rateUnit: 'monthly', dayCount: 'days30' };
const LOAN = { ...TERMS, direction: 'lent', personId, principal: '10000', interestType: 'simple', startDate: ago(60) };
const PLEDGE = { ...TERMS, item: 'Chain', weightGrams: '12', amount: '30000', pledgeDate: ago(90), dueDate: ago(1) };

async function withLoan(changes) {
  const book = await testBook();
  await addSamplePeople(book);
  const { value: id } = await saveLoan(book, { ...LOAN, ...changes });
  const repay = (amount, more) => saveRepayment(book, { debtId: id, date: TODAY, amount, part: 'interest', ...more });
  return { book, id, repay, detail: (asOf) => debtDetail(book, { id, asOf }) };
}

const refused = (saving, key, field) =>
  expect(saving).rejects.toMatchObject({ fault: field ? { key, field } : { key } });
const amounts = (lines) => lines.map((line) => line.money.amount);
const inWords = (working) => working.map(({ title, notes, money, sign }) => say([title, notes, sign, money]));

test('acceptance 2 and 3: 400 of interest, then 500 leaves 9,900', async () => {
  const { repay, detail } = await withLoan();
  expect((await detail()).balance).toMatchObject({ interest: '400', outstanding: '10400' });
  await repay('500');
  expect((await detail()).balance).toMatchObject({ interest: '0', outstanding: '9900' });
  expect(inWords((await detail(ago(-30))).working)).toEqual([
    'Principal lent · 21 Nov 2026 · ₹10,000',
    'Interest for 60 days · 21 Nov 2026 – 20 Jan 2027 · ₹10,000 × 2% × 60 ÷ 30 · + · ₹400',
    'Repayment received · 20 Jan 2027 · Interest ₹400 + principal ₹100 · - · ₹500',
    'Principal left · ₹9,900',
    'Interest for 30 days · 20 Jan 2027 – 19 Feb 2027 · ₹9,900 × 2% × 30 ÷ 30 · + · ₹198',
    'Total outstanding · 19 Feb 2027 · ₹10,098',
  ]);
  expect(amounts((await detail(ago(1))).uncounted)).toEqual(['500']);
});

test.each([
  ['days30', 'yearly', '× 75 ÷ 360 · + · ₹41.67'],
  ['days365', 'yearly', '× 75 ÷ 365 · + · ₹41.10'],
  ['days365', 'monthly', '× 12 × 75 ÷ 365 · + · ₹493.15'],
  ['calendar', 'monthly', '× (2 months + 14 ÷ 30) · + · ₹493.33'],
  ['calendar', 'yearly', '× (2 months + 14 ÷ 30) ÷ 12 · + · ₹41.11'],
])('the working gives the sum for %s at a %s rate', async (dayCount, rateUnit, ending) => {
  const { detail } = await withLoan({ dayCount, rateUnit, startDate: ago(75) });
  expect(inWords((await detail()).working)[1]).toContain(`₹10,000 × 2% ${ending}`);
});

test('a deleted repayment stops counting everywhere, and counts again when brought back', async () => {
  const { book, repay, detail } = await withLoan();
  const record = { table: 'repayments', id: (await repay('500')).value };
  await deleteRecord(book, record);
  expect((await detail()).balance.outstanding).toBe('10400');
  expect(await owedTotals(book)).toEqual([{ currency: 'INR', receivable: '10400', payable: '0', net: '10400' }]);
  expect(amounts(await balances(book, { personId }))).toEqual(['10400']);
  expect(amounts((await dealings(book, personId, null)).items)).toEqual(['10000']);
  expect(await flows(book, rangeOf('2027'))).toEqual([]);
  await bringBackRecord(book, record);
  expect(amounts(await balances(book))).toEqual(['9900']);
  expect(amounts((await dealings(book, personId, null)).items)).toEqual(['500', '10000']);
});

test('a repayment is in its loan’s currency', async () => {
  const { book, id, repay } = await withLoan({ currency: 'KWD', principal: '100', ratePct: '0' });
  const rupees = await saveLoan(book, LOAN);
  await repay('1.255');
  expect(await owedTotals(book)).toMatchObject([
    { currency: 'INR', net: '10400' },
    { currency: 'KWD', net: '98.745' },
  ]);
  await refused(repay('1.255', { debtId: rupees.value }), 'errors.places', 'amount');
  await refused(saveLoan(book, { ...LOAN, id }), 'loans.paymentsDoNotFit', 'principal');
});

test('the status follows a repayment that is back-dated, edited or undone', async () => {
  const { book, repay } = await withLoan();
  const listed = async () => (await listDebts(book, 'loan', null)).items[0];
  const { value: id } = await repay('10300');
  expect(await listed()).toMatchObject({ status: 'open', money: { amount: '100' } });
  await repay('10300', { id, date: ago(30) });
  expect(await listed()).toMatchObject({ status: 'settled', overpaid: { amount: '100' } });
  expect(await balances(book)).toMatchObject([{ side: 'payable', money: { amount: '100' } }]);
  const edit = await repay('200', { id, date: ago(30) });
  expect(amounts(await balances(book))).toEqual(['10200']);
  await undo(book, edit.undo);
  expect(amounts(await balances(book))).toEqual(['100']);
  book.device.clock.set(`${ago(45)}T10:00:00`);
  expect(amounts(await balances(book))).toEqual(['10100']);
});

test('closing writes off the rest and stops the interest, until the loan is reopened', async () => {
  const { book, id, repay, detail } = await withLoan({ dueDate: ago(5) });
  await repay('10000', { date: ago(30) });
  await refused(closeDebt(book, { debtId: id, date: ago(31) }), 'loans.beforeLastRepayment', 'date');
  await closeDebt(book, { debtId: id, date: ago(30) });
  expect(await detail('2030-01-01')).toMatchObject({
    status: 'writtenOff',
    balance: { outstanding: '0', writtenOff: '200' },
  });
  expect([await balances(book), await overdue(book)]).toEqual([[], []]);
  expect(amounts((await dealings(book, personId, null)).items)).toContain('200');
  await refused(repay('50'), 'loans.afterClosure', 'date');
  await reopenDebt(book, id);
  expect((await detail()).status).toBe('overdue');
  expect(await overdue(book)).toMatchObject([{ id, date: ago(5), money: { amount: '204' } }]);
});

test('bad input is refused beside its field', async () => {
  const { book, id, repay } = await withLoan();
  await refused(repay('0'), 'errors.zero', 'amount');
  await refused(repay('-5'), 'errors.zero', 'amount');
  await refused(repay('5', { date: ago(61) }), 'loans.beforeStart', 'date');
  await refused(repay('5', { date: ago(-1) }), 'errors.future', 'date');
  await refused(saveLoan(book, { ...LOAN, dueDate: ago(61) }), 'loans.beforeStart', 'dueDate');
  await refused(saveLoan(book, { ...LOAN, principal: '0' }), 'errors.zero', 'principal');
  await refused(saveLoan(book, { ...LOAN, ratePct: '5000' }), 'errors.between', 'ratePct');
  await refused(savePledge(book, { ...PLEDGE, weightGrams: '0' }), 'errors.zero', 'weightGrams');
  await repay('5', { date: ago(50) });
  await refused(saveLoan(book, { ...LOAN, id, startDate: ago(49) }), 'loans.startTooLate', 'startDate');
});

test('repayments that a merge leaves outside the loan’s life need a look', async () => {
  const { book, id, detail } = await withLoan();
  await closeDebt(book, { debtId: id, date: ago(30) });
  const strays = [ago(70), ago(10)].map((date) => ({ loanId: id, date, amount: '1000', part: 'interest' }));
  await book.write((tx) => saveAll(tx, repayments, strays));
  const asked = async () => (await reviewItems(book)).map(({ question }) => question.key);
  expect(await asked()).toEqual(['loans.reviewEarly', 'loans.reviewLate']);
  expect(await detail()).toMatchObject({ balance: { writtenOff: '9180' }, uncounted: [{ date: ago(10) }] });
  await reopenDebt(book, id);
  expect(await asked()).toEqual(['loans.reviewEarly']);
});

test('a deleted loan takes its repayments out of every figure', async () => {
  const { book, id, repay, detail } = await withLoan();
  await repay('300');
  const repayment = { table: 'repayments', id: (await repay('200')).value };
  await deleteRecord(book, repayment);
  await deleteRecord(book, { table: 'loans', id });
  expect([await detail(), await balances(book), await flows(book, rangeOf(''))]).toEqual([null, [], []]);
  expect((await dealings(book, personId, null)).items).toEqual([]);
  expect(amounts((await listDeleted(book, undefined, null)).items).sort()).toEqual(['10000', '200']);
  await deleteForEver(book, { table: 'loans', id });
  expect((await listDeleted(book, undefined, null)).items).toEqual([]);
});

test('a pledge is overdue, is renewed, and is redeemed', async () => {
  const book = await testBook();
  const { value: id } = await savePledge(book, PLEDGE);
  expect((await debtDetail(book, { id, asOf: ago(1) })).status).toBe('open');
  expect((await debtDetail(book, { id })).status).toBe('overdue');
  expect(await goldOut(book)).toEqual({ grams: '12', toRedeem: [{ amount: '31800', currency: 'INR' }] });
  await refused(renewPledge(book, { debtId: id, date: TODAY, dueDate: TODAY }), 'loans.notAfter', 'dueDate');
  await renewPledge(book, { debtId: id, date: ago(15), dueDate: '2027-07-19' });
  expect(await agenda(book, rangeOf('2027-07'))).toContainEqual(expect.objectContaining({ id, date: '2027-07-19' }));
  await settleDebt(book, { debtId: id, date: TODAY });
  expect(await debtDetail(book, { id })).toMatchObject({
    status: 'redeemed',
    debt: { repayments: [{ amount: '1500' }, { amount: '30300' }] },
  });
  await refused(settleDebt(book, { debtId: id, date: TODAY }), 'loans.alreadyEnded');
  expect(await goldOut(book)).toEqual({ grams: '0', toRedeem: [] });
  expect(await flows(book, rangeOf('2027-01'))).toEqual([
    { label: 'loans.interest_borrowed', amount: '1800', currency: 'INR', sign: '-' },
  ]);
});

test('interest received counts in the period of its repayment', async () => {
  const { book, repay } = await withLoan();
  await repay('150', { date: ago(30) });
  await repay('1000');
  expect(await flows(book, rangeOf('2026-12'))).toMatchObject([
    { label: 'loans.interest_lent', amount: '150', sign: '+' },
  ]);
  expect(await flows(book, rangeOf('2027-01'))).toMatchObject([{ amount: '250' }]);
});

test('the lines behind each total add up to it, with a person’s loans together', async () => {
  const { book, id } = await withLoan();
  await addSampleLoans(book);
  await addSampleSavings(book);
  const [[totals], lines] = [await owedTotals(book), await owedLines(book, 'INR')];
  for (const [heading, total] of [
    ['Owed to me', totals.receivable],
    ['I owe', totals.payable],
  ]) {
    const under = lines.filter((line) => say(line.heading) === heading);
    expect([sum(amounts(under.filter((line) => !line.sum))), under.at(-1).money.amount]).toEqual([total, total]);
  }
  expect(lines.slice(0, 3)).toMatchObject([
    { link: { params: { id: sampleDebt('lent') } } },
    { link: { params: { id } } },
    { sum: 'subtotal', money: { amount: '51600' } },
  ]);
  expect(lines.map((line) => line.link?.screen)).toEqual(expect.arrayContaining(['Loan', 'Pledge', 'Chit']));
});

test('the list pages through open loans and then closed ones', async () => {
  const { book, id, repay } = await withLoan();
  await repay('10400');
  await book.write((tx) =>
    saveAll(
      tx,
      loans,
      Array.from({ length: DEBTS_A_PAGE + 5 }, (_, n) => ({ ...LOAN, startDate: ago(100 + (n % 7)) })),
    ),
  );
  const first = await listDebts(book, 'loan', null);
  const second = await listDebts(book, 'loan', first.next);
  expect(new Set([...first.items, ...second.items].map((line) => line.id)).size).toBe(DEBTS_A_PAGE + 6);
  expect([second.items.at(-1).id, second.next]).toEqual([id, null]);
});

test('a slip of the year or the rate that makes an absurd balance is refused, and leaves the loan as it was', async () => {
  const { book, id } = await withLoan();
  const slip = { ...LOAN, id, interestType: 'compound', startDate: '1900-01-01' };
  await refused(saveLoan(book, slip), 'loans.tooLarge', 'ratePct');
  expect(await owedTotals(book)).toMatchObject([{ receivable: '10400' }]);
  await saveLoan(book, { ...slip, ratePct: '5', startDate: '1997-01-20' });
});

test('a settled loan is not running, even when looked at as of an earlier day', async () => {
  const { repay, detail } = await withLoan();
  expect((await detail(ago(1))).running).toBe(true);
  await repay('10400');
  expect(await detail(ago(1))).toMatchObject({ status: 'open', running: false });
});
