import { readdirSync } from 'node:fs';

import fc from 'fast-check';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { importFile, surveyFile } from '@/dev/node/importFile';
import { testBook } from '@/dev/node/testBook';
import { loadSampleHousehold } from '@/dev/sample';
import { exportText } from '@/locales/exportText';
import { wordsIn } from '@/locales/words';
import { tidyText } from '@/rules/text';
import { accounts, moiEntries, moiEvents, people, transactions, transfers } from '@/schema';
import { remove, save, saveAll } from '@/services/db/records';
import { builtInCategoryId } from '@/services/money/categories';

import { planImport } from '@/services/import/plan';
import { runImport } from '@/services/import/run';
import { csvOf, saveExport } from './file';

const TARGETS = { people: 'people', moiEntries: 'moi', transactions: 'transactions', transfers: 'transactions' };
const text = (bytes) => Buffer.from(bytes).toString();
const grid = (bytes) => Papa.parse(text(bytes), { delimiter: ',', skipEmptyLines: true }).data;
const expense = {
  date: '2026-01-05',
  kind: 'expense',
  amount: '5',
  currency: 'INR',
  categoryId: builtInCategoryId('seeds'),
};

test.each(['ta', 'en'])('an export in %s imports back the same, and adds nothing where it came from', async (lang) => {
  const [home, other] = [await testBook(), await testBook()];
  await loadSampleHousehold(home);
  await home.write(async (tx) => {
    const twins = await saveAll(
      tx,
      people,
      Array(2).fill({ name: 'K Mani', village: 'Melur', birthday: '02-29', phone: '+6591234567' }),
    );
    await saveAll(
      tx,
      people,
      Array.from({ length: 30 }, (_, n) => ({
        name: `Elder ${n}`,
        birthStar: (n % 27) + 1,
        birthRasi: (n % 12) + 1,
        remembranceTithi: n + 1,
        remembranceTamilMonth: (n % 12) + 1,
      })),
    );
    const accountId = await save(tx, accounts, { name: 'Post office', kind: 'bank' });
    await saveAll(tx, transactions, [
      { ...expense, accountId, note: 'ATM' },
      { ...expense, kind: 'income', categoryId: builtInCategoryId('otherIncome'), note: "From 'Post office'" },
      { ...expense, personId: twins[0], payLater: true },
    ]);
    await saveAll(
      tx,
      transfers,
      Array.from({ length: 10 }, (_, n) => ({
        ...expense,
        amount: '7',
        [n % 2 ? 'fromAccountId' : 'toAccountId']: accountId,
      })),
    );
    const eventId = await save(tx, moiEvents, { date: '2020-02-02', kind: 'funeral', hostId: twins[0] });
    await saveAll(
      tx,
      moiEntries,
      twins.map((personId) => ({
        eventId,
        personId,
        direction: 'given',
        amount: '1.25',
        currency: 'KWD',
        accountId,
        paidOn: '2020-02-01',
      })),
    );
  });

  for (const [table, target] of Object.entries(TARGETS)) {
    const file = await csvOf(home, { table }, wordsIn[lang]);
    expect(planImport(await surveyFile(home, target, file), {})).toMatchObject({ count: 0, waiting: 0 });

    const survey = await surveyFile(other, target, file);
    expect(survey.source.problems).toEqual([]);
    await runImport(other, survey, {});
    // The other book has no crops or bills.
    const unread = (table === 'transactions' ? ['crop', 'bill', 'billDate'] : []).map((name) =>
      grid(file)[0].indexOf(exportText(`of_${name}`)[lang]),
    );
    const lines = (bytes) => grid(bytes).map((row) => row.filter((_, at) => !unread.includes(at)).join());
    expect(lines(await csvOf(other, { table }, wordsIn[lang]))).toEqual(lines(file));
    expect(lines(file).length).toBeGreaterThan(10);
  }
});

test('the first release’s Tamil headings are still read', async () => {
  const file = `நிகழ்ச்சி,தேதி,நிகழ்ச்சி வகை,நம் வீட்டு நிகழ்ச்சி,நடத்துபவர்,நடத்துபவரின் ஊர்,நடத்துபவரின் தந்தை / துணைவர்,பெயர்,இனிஷியல்,ஊர்,தந்தை / துணைவர் பெயர்,கொடுத்தது / வாங்கியது,தொகை,நாணயம்,பொருள்,தங்கம் (கிராம்),குறிப்பு
,2020-02-02,துக்கம்,இல்லை,மணி,மேலூர்,சுப்பு,வள்ளி,க,வல்லம்,கந்தன்,செய்த மொய்,50,SGD,வேட்டி,2,நேரில்`;
  const { source } = await surveyFile(await testBook(), 'moi', file);
  expect(source).toMatchObject({
    leftOut: [],
    records: [
      {
        currency: 'SGD',
        note: 'நேரில்',
        person: { kinName: 'கந்தன்' },
        event: { kind: 'funeral', host: { kinName: 'சுப்பு' } },
      },
    ],
  });
});

test('a cash book, which has loans in it, is not taken for transactions', async () => {
  const book = await testBook();
  const file = await csvOf(book, { table: 'transactions', filter: { period: '' }, cashBook: true }, wordsIn.ta);
  await expect(surveyFile(book, 'transactions', file)).rejects.toThrow('importing.cashBookFile');
});

test('any note stays text in a spreadsheet, and comes back as it was', async () => {
  const [home, other] = [await testBook(), await testBook()];
  const unit = fc.constantFrom(...'=+-@\'",;\t\n 1a', 'மொ', 'total');
  const notes = fc.sample(fc.string({ unit, maxLength: 5 }), { seed: 8, numRuns: 2000 }).map(tidyText);
  await home.write((tx) =>
    saveAll(
      tx,
      transactions,
      notes.map((note) => ({ ...expense, note })),
    ),
  );
  const file = await csvOf(home, { table: 'transactions' }, wordsIn.en);
  expect(
    grid(file)
      .flat()
      .filter((cell) => /^[=+\-@]/.test(cell)),
  ).toEqual([]);
  await importFile(other, 'transactions', file);
  expect((await other.db.select().from(transactions).orderBy(transactions.seq)).map(({ note }) => note)).toEqual(notes);
});

test('everything is a zip of lists with no ids in them, and no copy stays', async () => {
  const book = await testBook();
  await loadSampleHousehold(book);
  const { files } = book.device;
  await saveExport(book, { lang: 'en' });
  const lists = unzipSync(files.saved[0].bytes);
  expect(Object.keys(lists)).toEqual(expect.arrayContaining(['People.csv', 'Loans.csv', 'Transactions.csv']));
  for (const [, list] of Object.entries(lists).filter(([name]) => !name.startsWith('Photos/'))) {
    expect(text(list)).toMatch(/^\ufeff/);
    expect(text(list)).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-/);
  }
  expect(readdirSync(files.pathOf('scratch', ''))).toEqual([]);
});

test('a list follows its filter, and leaves out what was deleted with its event', async () => {
  const book = await testBook();
  await book.write(async (tx) => {
    await saveAll(tx, transactions, [expense, { ...expense, date: '2026-02-05', amount: '7' }]);
    const eventId = await save(tx, moiEvents, { date: '2020-02-02', kind: 'wedding' });
    const personId = await save(tx, people, { name: 'A' });
    await save(tx, moiEntries, { eventId, personId, direction: 'given', amount: '5', currency: 'INR' });
    await remove(tx, moiEvents, [eventId]);
  });
  const february = grid(await csvOf(book, { table: 'transactions', filter: { period: '2026-02' } }, wordsIn.en));
  expect(february.map((row) => row.slice(0, 5))).toEqual([
    ['Date', 'Income or expense', 'Amount', 'Currency', 'Category'],
    ['2026-02-05', 'Expense', '7', 'INR', 'Seeds'],
  ]);
  expect(grid(await csvOf(book, { table: 'moiEntries' }, wordsIn.en))).toHaveLength(1);
});
