import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { sum } from '@/rules/decimal';
import {
  accounts,
  CASH,
  chitInstalments,
  chits,
  creditPayments,
  loans,
  moiEntries,
  moiEvents,
  people,
  repayments,
  transactions,
  transfers,
} from '@/schema';
import { deleteRecord, undo } from '@/services/anyRecord';
import { save, saveAll } from '@/services/db/records';
import { csvOf } from '@/services/export/file';
import { describeList } from '@/services/export/rows';
import { cashBook } from '@/services/print/cashBook';
import { deleteForEver } from '@/services/recentlyDeleted';

import { listCashBook } from './cashBook';
import { builtInCategoryId } from './categories';
import { periodSummary } from './periodSummary';
import { cashTotals, categoryTotals } from './summary';
import { saveTransaction } from './transactions';

const { say } = wordsIn.en;
const currency = 'INR';
const period = '2027-01';
const spent = { date: '2027-01-05', kind: 'expense', currency, categoryId: builtInCategoryId('groceries') };
const salary = { date: '2027-01-01', kind: 'income', currency, categoryId: builtInCategoryId('salary') };

async function household() {
  const book = await testBook();
  const { value: ids } = await book.write(async (tx) => {
    const personId = await save(tx, people, { name: 'Valli' });
    const bank = await save(tx, accounts, { name: '=SBI', kind: 'bank' });
    await saveAll(tx, transactions, [
      { ...salary, amount: '52000', accountId: bank },
      { ...spent, amount: '28540' },
      { ...spent, date: '2027-01-06', amount: '900', personId, payLater: true },
      { ...spent, date: '2027-01-07', amount: '1.255', currency: 'KWD' },
      { ...salary, date: '2026-12-01', amount: '50000' },
      { ...spent, date: '2026-01-09', amount: '29440' },
    ]);
    const terms = { ratePct: '2', rateUnit: 'monthly', dayCount: 'days30', interestType: 'simple', currency };
    const loanId = await save(tx, loans, {
      ...terms,
      direction: 'lent',
      personId,
      principal: '10000',
      startDate: '2026-11-01',
    });
    await save(tx, repayments, { loanId, date: '2027-01-08', amount: '500', part: 'interest' });
    const chit = { name: 'Thai', monthlyAmount: '7000', currency, members: 10, months: 10, startMonth: period };
    const chitId = await save(tx, chits, chit);
    await save(tx, chitInstalments, { chitId, number: 1, paid: true, amount: '7000', paidOn: '2027-01-09' });
    const eventId = await save(tx, moiEvents, { date: '2027-01-10', kind: 'wedding', hostId: personId });
    await save(tx, moiEntries, { eventId, personId, direction: 'given', amount: '5001', currency });
    await save(tx, transfers, { date: '2027-01-11', amount: '30000', currency, fromAccountId: bank });
    await save(tx, creditPayments, { personId, date: '2027-01-12', direction: 'paid', amount: '400', currency });
    return { personId, bank, loanId, eventId };
  });
  return { book, ...ids };
}

test('the Summary leads from income and expense to what is left, and compares with earlier months', async () => {
  const { book } = await household();
  const [rupees] = await periodSummary(book, period);
  expect(rupees.working.map(({ title, sign = '', money }) => `${say(title)} ${sign}${money.amount}`)).toEqual([
    'Income +52000',
    'Expense -29440',
    'After expenses 22560',
    'Bought on credit +900',
    'Repayments received +500',
    'Chit payments -7000',
    'Moi given -5001',
    'Credit paid off -400',
    'Left 11559',
  ]);
  expect(rupees).toMatchObject({ cameIn: '52500', wentOut: '40941' });
  expect(rupees.comparisons.map((other) => [other.period, ...other.facts.map(({ value }) => say(value))])).toEqual([
    ['2026-12', '₹2,000 more (was ₹50,000)', '₹29,440 more (was ₹0)', '₹38,441 less (was ₹50,000)'],
    ['2026-01', '₹52,000 more (was ₹0)', 'The same (₹29,440)', '₹40,999 more (was −₹29,440)'],
  ]);
});

test('every movement is listed once and opens its record, and the lines add up to the totals under every filter', async () => {
  const { book, personId, bank } = await household();
  const { items } = await listCashBook(book, { period, currency }, null);
  expect(items.map(({ sign = '', money }) => sign + money.amount).join(' ')).toBe(
    '-400 30000 -5001 -7000 +500 900 -28540 +52000',
  );
  expect(items.filter(({ link }) => !link)).toEqual([]);
  expect(say(items.at(-1).detail)).toBe('=SBI');

  for (const [filter, expected] of [
    [{ period }, ['52500', '40941', '0']],
    [{ period: '' }, ['102500', '80381', '0']],
    [{ period, kind: 'expense' }, ['0', '28540', '0']],
    [{ period: '', personId }, ['500', '15401', '0']],
    [{ period, account: bank }, ['52000', '0', '-30000']],
    [{ period, account: CASH }, ['500', '40941', '30000']],
    [{ period, account: CASH, personId }, ['500', '5401', '0']],
    [{ period, currency: 'KWD' }, ['0', '1.255', '0']],
  ]) {
    const [{ cameIn, wentOut, transferred }] = await cashTotals(book, { currency, ...filter });
    const lines = (await listCashBook(book, { currency, ...filter }, null)).items.filter(
      ({ kind }) => kind !== 'transfer',
    );
    const listed = ['+', '-'].map((side) =>
      sum(lines.flatMap(({ sign, money }) => (sign === side ? money.amount : []))),
    );
    expect([cameIn, wentOut, transferred]).toEqual(expected);
    expect(listed).toEqual([cameIn, wentOut]);
  }
});

test('pages hold every transaction and movement once, when many share a date and a stamp', async () => {
  const { book, personId, eventId } = await household();
  const many = (draft) => Array.from({ length: 60 }, (_, index) => ({ amount: '1', ...draft(index) }));
  await book.write(async (tx) => {
    await saveAll(
      tx,
      transactions,
      many((index) => ({ ...spent, date: `2027-01-1${index % 2}` })),
    );
    await saveAll(
      tx,
      moiEntries,
      many(() => ({ eventId, personId, direction: 'given', currency })),
    );
  });
  const seen = [];
  let cursor = null;
  do {
    const page = await listCashBook(book, { period }, cursor);
    seen.push(...page.items);
    cursor = page.next;
  } while (cursor);
  const dates = seen.map(({ date }) => date);
  expect([seen.length, new Set(seen.map(({ id }) => id)).size]).toEqual([129, 129]);
  expect(dates).toEqual(dates.toSorted().reverse());
});

test('the sums follow a correction into another year, an undo and deletes, and leave no row of zeros', async () => {
  const { book, loanId } = await household();
  const left = async (of) => (await cashTotals(book, { period: of, currency })).map((totals) => totals.left);
  const { value: id } = await saveTransaction(book, { ...spent, date: '2020-03-01', amount: '0.1' });
  const edit = await saveTransaction(book, { ...salary, id, date: '2021-03-01', amount: '0.3' });
  expect([await left('2020'), await left('2021-03')]).toEqual([[], ['0.3']]);
  await undo(book, edit.undo);
  expect([await left('2020'), await left('2021-03')]).toEqual([['-0.1'], []]);
  await deleteRecord(book, { table: 'loans', id: loanId });
  expect([await left('2026-11'), await left(period)]).toEqual([[], ['11059']]);
});

test('entries whose categories were deleted for ever make one bar', async () => {
  const book = await testBook();
  for (const id of ['seeds', 'travel'].map(builtInCategoryId)) {
    await deleteRecord(book, { table: 'categories', id });
    await deleteForEver(book, { table: 'categories', id });
    await book.write((tx) => save(tx, transactions, { ...spent, amount: '5', categoryId: id }));
  }
  const [{ categories }] = await categoryTotals(book, { period });
  expect(categories.map(({ title, amount }) => [say(title), amount])).toEqual([['No category', '10']]);
});

test('the cash book exports and prints, oldest first, with what is in neither total apart', async () => {
  const { book } = await household();
  const list = { table: 'transactions', filter: { period, currency }, cashBook: true };
  const rows = new TextDecoder()
    .decode(await csvOf(book, list, wordsIn.en))
    .trim()
    .split('\r\n');
  expect(rows.slice(0, 4)).toEqual([
    'Date,Details,Note,Came in,Went out,In neither total,Currency,Account',
    `2027-01-01,Salary,,52000,,,INR,"'=SBI"`,
    '2027-01-05,Groceries,,,28540,,INR,Cash',
    '2027-01-06,Groceries,Valli · Pay later,,,900,INR,',
  ]);
  expect((await describeList(book, list)).count).toBe(rows.length - 1);

  const { subject, tables } = await cashBook(book, list.filter);
  const printed = tables[0].rows.map(({ cells }) => cells.map(say).join('|'));
  expect([say(subject), printed[0], printed[2], printed.at(-1)]).toEqual([
    'January 2027 · INR',
    '1 Jan 2027|Salary · =SBI|₹52,000|',
    '6 Jan 2027|Groceries · Valli · Pay later · ₹900||',
    '|Total|₹52,500|₹40,941',
  ]);
});
