import { surveyFile } from '@/dev/node/importFile';
import { testBook } from '@/dev/node/testBook';
import { saveMilkBill } from '@/services/farm/milkBills';
import { saveAccount } from '@/services/money/accountEdits';
import { builtInCategoryId } from '@/services/money/categories';
import { openCredit } from '@/services/money/credit';
import { cashTotals, categoryTotals } from '@/services/money/summary';
import { saveTransaction } from '@/services/money/transactions';
import { savePerson } from '@/services/people/people';

import { runImport } from './run';

const currency = 'INR';
let book, account;

beforeEach(async () => {
  book = await testBook();
  account = (await saveAccount(book, { name: 'SBI', kind: 'bank' })).value;
});

/** Takes each question's first answer. Gives their number, the book's net income, and what the account gained. */
async function importStatement(...rows) {
  const survey = await surveyFile(book, 'transactions', ['Date,Narration,Debit,Credit', ...rows].join('\n'), account);
  await runImport(book, survey, Object.fromEntries(survey.doubles.map(({ id, verdicts }) => [id, verdicts[0]])));
  const [{ net }] = await categoryTotals(book, { period: '' });
  return [survey.doubles.length, net, (await cashTotals(book, { period: '', account }))[0].left];
}

test.each([
  ['less its feed', { expenseDeducted: '1450' }, '01/01/2027', '4216.71'],
  ['a week after its period', {}, '08/01/2027', '5666.71'],
  [
    'less its feed, a day before it was noted',
    { expenseDeducted: '1450', paidOn: '2027-01-09' },
    '08/01/2027',
    '4216.71',
  ],
])('a milk bill that the bank shows %s counts once', async (_, terms, date, net) => {
  const period = { fromDate: '2026-12-16', toDate: '2026-12-31', litres: '150' };
  const categoryId = builtInCategoryId('feed');
  await saveMilkBill(book, { ...period, total: '5666.71', deductions: '0', currency, categoryId, ...terms });
  expect(await importStatement(`${date},NEFT AAVIN,,${net}`)).toEqual([1, net, net]);
});

test.each([
  ['one sale', 'income', ',58800', '65800', '58800', ['7000']],
  ['a shop’s whole credit', 'expense', '65800,', '-65800', '-65800', []],
])('a statement’s row that pays for %s pays that credit off', async (_, kind, cells, net, moved, owed) => {
  const { value: personId } = await savePerson(book, { name: 'Mill' });
  for (const amount of ['58800', '7000'])
    await saveTransaction(book, { kind, amount, currency, date: '2026-12-14', personId, payLater: true });
  for (let times = 0; times < 2; times++) {
    expect(await importStatement(`16/01/2027,NEFT MILL,${cells}`)).toEqual([1, net, moved]);
    expect((await openCredit(book, personId)).map(({ money }) => money.amount)).toEqual(owed);
  }
  expect((await importStatement(`13/12/2026,NEFT,${cells}`))[0]).toBe(0);
});
