import { syncOverTcp } from '@/dev/node/betweenBooks';
import { importFile, surveyFile } from '@/dev/node/importFile';
import { testBook } from '@/dev/node/testBook';
import { pass } from '@/dev/node/testNotes';
import { EVENTS_IN_FILE } from '@/rules/importing/moiRows';
import {
  accounts,
  CASH,
  categories,
  loans,
  moiEntries,
  moiEvents,
  people,
  policies,
  premiums,
  repayments,
  transactions,
  transfers,
} from '@/schema';
import { remove, saveAll } from '@/services/db/records';
import { live } from '@/services/db/sql';
import { saveMoiEntry } from '@/services/moi/entries';
import { builtInCategoryId, deleteCategory } from '@/services/money/categories';

import { planImport } from './plan';
import { runImport } from './run';
import { undoImport } from './undo';

let book, sbi, iob;
const rowsOf = (table, from = book) => from.db.select().from(table).where(live(table)).orderBy(table.seq);
const amountsOf = async (...where) => (await rowsOf(...where)).map(({ amount }) => amount).sort();
const add = async (table, ...drafts) => (await book.write((tx) => saveAll(tx, table, drafts))).value;
const answering = (survey, verdict) => Object.fromEntries(survey.doubles.map(({ id }) => [id, verdict]));
const statement = (...rows) => ['Date,Narration,Debit,Credit', ...rows].join('\n');

beforeEach(async () => {
  book = await testBook();
  [sbi, iob] = await add(accounts, { name: 'SBI', kind: 'bank' }, { name: 'IOB', kind: 'bank' });
});

describe('a statement', () => {
  test('needs its account, and another account’s row is not taken for its own', async () => {
    const file = statement('31/05/2026,PMJJBY PREMIUM,436,');
    await expect(importFile(book, 'transactions', file)).rejects.toThrow('importing.chooseAccount');
    for (const account of [sbi, iob, sbi]) await importFile(book, 'transactions', file, account);
    expect(await rowsOf(transactions)).toMatchObject([
      { amount: '436', accountId: sbi },
      { amount: '436', accountId: iob },
    ]);
  });

  test('that is already in another account says so', async () => {
    const file = statement('1/5/2026,A,1,', '2/5/2026,B,20,', '3/5/2026,C,300,');
    await importFile(book, 'transactions', file, sbi);
    expect((await surveyFile(book, 'transactions', file, iob)).heldIn).toEqual({ id: sbi, name: 'SBI', rows: 3 });
  });

  test('asks whether a row is the expense, EMI or premium that was entered', async () => {
    const [personId] = await add(people, { name: 'Bank' });
    const money = { currency: 'INR', date: '2026-10-05' };
    await add(transactions, {
      ...money,
      kind: 'expense',
      amount: '1840',
      note: 'EB bill',
      categoryId: builtInCategoryId('electricity'),
    });
    const [loanId] = await add(loans, {
      ...money,
      personId,
      direction: 'borrowed',
      principal: '90000',
      startDate: '2026-01-05',
      interestType: 'simple',
      ratePct: '12',
      rateUnit: 'yearly',
      dayCount: 'days365',
    });
    await add(repayments, { ...money, loanId, amount: '4200', part: 'interest', accountId: sbi });
    const [policyId] = await add(policies, {
      ...money,
      policyName: 'LIC',
      premium: '950',
      frequency: 'monthly',
      firstDue: '2026-10-05',
    });
    await add(premiums, { ...money, policyId, amount: '950', dueDate: '2026-10-05', paidOn: '2026-10-05' });

    const file = statement(
      '05/10/2026,UPI-TNEB-4411,1840,',
      '07/10/2026,ACH-EMI,4200,',
      '06/10/2026,LIC,950,',
      '20/10/2026,UPI-SHOP,950,',
    );
    const survey = await surveyFile(book, 'transactions', file, sbi);
    expect(survey.doubles.map(({ held }) => held.table)).toEqual(['transactions', 'repayments', 'transactions']);
    expect(planImport(survey, {})).toMatchObject({ count: 1, waiting: 3, totals: [{ amount: '950' }] });
    expect(planImport(survey, answering(survey, 'separate'))).toMatchObject({ count: 4, waiting: 0 });

    const written = await runImport(book, survey, answering(survey, 'same'));
    expect(await amountsOf(transactions)).toEqual(['1840', '950', '950']);
    expect((await rowsOf(transactions)).map(({ accountId }) => accountId)).toEqual([sbi, sbi, sbi]);
    await undoImport(book, written);
    expect((await rowsOf(transactions)).map(({ accountId }) => accountId)).toEqual([null, null]);
  });

  test('offers ATM withdrawals as transfers, which then never come in as expenses', async () => {
    const file = statement(
      '1/10/2026,ATM WDL MELUR,5000,',
      '2/10/2026,ATM CHARGES,21,',
      '3/10/2026,PAYTM WALLET TOPUP,300,',
    );
    const survey = await surveyFile(book, 'transactions', file, sbi);
    expect(survey.likelyTransfers).toMatchObject([{ hint: 'cash', markIds: [expect.anything()] }, { hint: 'wallet' }]);
    await runImport(book, survey, { [survey.likelyTransfers[0].markIds[0]]: CASH });
    await importFile(book, 'transactions', file, sbi);
    expect(await rowsOf(transfers)).toMatchObject([{ amount: '5000', fromAccountId: sbi, toAccountId: null }]);
    expect(await amountsOf(transactions)).toEqual(['21', '300']);
  });
});

describe('both legs make one transfer', () => {
  test('from one file, which also makes its accounts', async () => {
    const file = "date,account,category,amount\n2/10/2026,sbi,To 'Purse',-5000\n2/10/2026,Purse,From 'sbi',5000";
    await importFile(book, 'transactions', file);
    await importFile(book, 'transactions', file);
    const [, , purse, ...others] = await rowsOf(accounts);
    expect([purse, ...others]).toMatchObject([{ name: 'Purse', kind: 'cash' }]);
    expect(await rowsOf(transfers)).toMatchObject([{ fromAccountId: sbi, toAccountId: purse.id }]);
    expect(await rowsOf(transactions)).toEqual([]);
  });

  test('from two files that name no other account', async () => {
    for (let round = 0; round < 2; round++) {
      await importFile(book, 'transactions', 'Date,Type,Amount\n2/10/2026,Transfer-Out,5000', sbi);
      await importFile(book, 'transactions', 'Date,Type,Amount\n3/10/2026,Transfer-In,5000', iob);
    }
    expect(await rowsOf(transfers)).toMatchObject([{ amount: '5000', fromAccountId: sbi, toAccountId: iob }]);
  });

  test('from two statements, once the user says so', async () => {
    const [out, into] = [statement('2/10/2026,NEFT-SELF,5000,'), statement('3/10/2026,NEFT-SBIN,,5000')];
    await importFile(book, 'transactions', out, sbi);
    const survey = await surveyFile(book, 'transactions', into, iob);
    const written = await runImport(book, survey, answering(survey, 'transfer'));
    await importFile(book, 'transactions', out, sbi);
    await importFile(book, 'transactions', into, iob);
    expect(await rowsOf(transfers)).toMatchObject([{ fromAccountId: sbi, toAccountId: iob }]);
    expect(await rowsOf(transactions)).toEqual([]);
    await undoImport(book, written);
    expect([await amountsOf(transfers), await amountsOf(transactions)]).toEqual([[], ['5000']]);
  });
});

describe('a row corrected in the sheet', () => {
  const sheet = (row) => `Date,Details,Expense\n1/10/2026,Rice,900\n${row}\n20/10/2026,Bus,36`;

  test.each(['5/10/2026,Feed,570', '15/10/2026,Feed,750', '5/10/2026,Cattle feed,750'])(
    'to %s replaces the old one',
    async (row) => {
      await importFile(book, 'transactions', sheet('5/10/2026,Feed,750'));
      const survey = await surveyFile(book, 'transactions', sheet(row));
      expect(planImport(survey, {})).toMatchObject({ count: 0, waiting: 1, already: 2 });
      await runImport(book, survey, answering(survey, 'corrected'));
      const { date, note, amount } = survey.source.records[1];
      expect(await rowsOf(transactions)).toMatchObject([{}, {}, { date, note, amount }]);
      expect(planImport(await surveyFile(book, 'transactions', sheet(row)), {}).already).toBe(3);
    },
  );

  test('outlives the other phone’s later import of the old sheet', async () => {
    const other = await testBook();
    await importFile(book, 'transactions', sheet('5/10/2026,Feed,750'));
    const survey = await surveyFile(book, 'transactions', sheet('5/10/2026,Feed,570'));
    await runImport(book, survey, answering(survey, 'corrected'));
    pass(1, book, other);
    await importFile(other, 'transactions', sheet('5/10/2026,Feed,750'));
    await syncOverTcp(book, other);
    expect(await amountsOf(transactions, other)).toEqual(['36', '570', '900']);
  });

  test('is not seen in the next month’s milk', async () => {
    await importFile(book, 'transactions', 'Date,Details,Expense\n30/10/2026,Milk,30\n31/10/2026,Milk,30');
    const survey = await surveyFile(
      book,
      'transactions',
      'Date,Details,Expense\n31/10/2026,Milk,30\n01/11/2026,Milk,30',
    );
    expect(planImport(survey, {})).toMatchObject({ count: 1, waiting: 0 });
  });

  test.each(['Balu,Vallam,1010', 'Baalan,Vallam,1001', 'Balu,Karur,1001'])(
    'of moi, to %s, keeps its number',
    async (row) => {
      const list = (second) => `Date,Name,Village,Amount\n1/5/2026,Arul,Melur,501\n1/5/2026,${second}`;
      await importFile(book, 'moi', list('Balu,Vallam,1001'));
      const survey = await surveyFile(book, 'moi', `${list(row)}\n1/5/2026,Devi,Melur,101`);
      expect(planImport(survey, {})).toMatchObject({ count: 1, waiting: 1, newPeople: [{ name: 'Devi' }] });
      await runImport(book, survey, answering(survey, 'corrected'));
      const gifts = await rowsOf(moiEntries);
      const { name, village } = (await rowsOf(people)).find(({ id }) => id === gifts[2].personId);
      expect(gifts.map(({ serial }) => serial)).toEqual([1, 3, 2]);
      expect([name, village, gifts[2].amount].join()).toBe(row);
    },
  );
});

describe('a dated moi sheet that went into a named function', () => {
  const file = 'Date,Name,Village,Amount\n1/5/2026,Arul,Melur,501\n1/5/2026,Balu,Vallam,1001';
  async function importedInto(date) {
    const [id] = await add(moiEvents, { title: 'Meena', date, kind: 'wedding', ours: true });
    await importFile(book, 'moi', file, id);
    return id;
  }

  test('of that day adds nothing with the defaults', async () => {
    await importedInto('2026-05-01');
    expect((await importFile(book, 'moi', file)).value.count).toBe(0);
    expect(await rowsOf(moiEvents)).toHaveLength(1);
  });

  test('of another day is asked about', async () => {
    const id = await importedInto('2026-06-10');
    expect((await surveyFile(book, 'moi', file)).heldIn).toMatchObject({ id, rows: 2 });
    await expect(importFile(book, 'moi', file)).rejects.toThrow('importing.chooseEvent');
    expect((await importFile(book, 'moi', file, EVENTS_IN_FILE)).value.count).toBe(2);
  });
});

test('nothing goes under a deleted category', async () => {
  const [seeds, feed, other] = ['seeds', 'feed', 'otherExpense'].map(builtInCategoryId);
  await deleteCategory(book, { id: seeds, moveToId: feed });
  await book.write((tx) => remove(tx, categories, [other]));
  await importFile(book, 'transactions', 'Date,Category,Expense\n1/5/2026,Seeds,10\n1/5/2026,,20');
  expect((await rowsOf(transactions)).map(({ categoryId }) => categoryId)).toEqual([feed, other]);
  expect((await rowsOf(categories)).map(({ id }) => id)).toContain(other);
});

test('a gift that we gave and typed is first offered to be kept', async () => {
  const [person] = await add(people, { name: 'Murugan', village: 'Melur' });
  const [event] = await add(moiEvents, { date: '2027-01-10', kind: 'wedding', hostId: person });
  await saveMoiEntry(book, { person, event, direction: 'given', amount: '1001', item: 'Lamp', currency: 'INR' });
  const { doubles } = await surveyFile(book, 'moi', 'Name,Village,Amount\nMurugan,Melur,1001', event);
  expect(doubles.map(({ verdicts }) => verdicts[0])).toEqual(['same']);
});
