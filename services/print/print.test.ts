import { importFile } from '@/dev/node/importFile';
import { testBook } from '@/dev/node/testBook';
import { loadSampleHousehold } from '@/dev/sample';
import { wordsIn } from '@/locales/words';
import { advances, loans, moiEvents, people, pledges, repayments, workDays, workers } from '@/schema';
import { save, saveAll } from '@/services/db/records';

import { printSubject } from './print';

async function printed(book, subject, lang = 'en') {
  await printSubject(book, { subject, lang, to: 'pdf' });
  const { html, fileName } = book.device.printer.printed.at(-1);
  const cellsOf = (row) => [...row.matchAll(/<td.*?>(.*?)<\/td>/g)].flatMap(([, cell]) => cell || []).join(' | ');
  return { html, fileName, body: html.split('<body>')[1], rows: html.split('<tr').map(cellsOf).filter(Boolean) };
}

const firstId = async (book, table) => (await book.db.select().from(table))[0].id;

test('the moi book goes by village, keeps currencies apart, and keeps users’ text as text', async () => {
  const book = await testBook();
  const rows = ['Valli,Melur,501,', '<img src=x>,மேலூர்,1001,4', 'Kumar,,SGD 50,'].map(
    (row) => `../</title>,1/5/2026,${row}`,
  );
  await importFile(book, 'moi', ['Event,Date,Name,Village,Amount,Gold', ...rows].join('\n'));
  const printout = await printed(book, { kind: 'moiBook', eventId: await firstId(book, moiEvents) });
  expect(printout.rows.slice(0, 3)).toEqual([
    'மேலூர் | 2 | 4 g (0.5 pavun) | ₹1,502',
    'No village given | 1 | SGD\u00a050',
    'Total | 3 | 4 g (0.5 pavun) | ₹1,502 · SGD\u00a050',
  ]);
  expect(printout.rows.filter((row) => /^\d/.test(row))).toHaveLength(3);
  expect(printout.html).not.toContain('<img');
  expect(printout.html.match(/<\/title>/g)).toHaveLength(1);
  expect(printout.html).toContain(await book.device.printer.tamilFont('regular'));
  expect(printout.fileName).toBe('Moi book title 1 May 2026.pdf');
});

test('a loan’s statement shows its working, and the person’s the same balance and every dealing', async () => {
  const book = await testBook();
  await importFile(book, 'transactions', `Date,Expense,Name${'\n1/1/2026,7,Valli'.repeat(120)}`);
  const personId = await firstId(book, people);
  const { value: loanId } = await book.write(async (tx) => {
    const terms = { currency: 'INR', ratePct: '2', rateUnit: 'monthly', dayCount: 'days30', interestType: 'simple' };
    const id = await save(tx, loans, {
      ...terms,
      personId,
      direction: 'lent',
      principal: '10000',
      startDate: '2026-11-21',
    });
    await save(tx, repayments, { loanId: id, date: '2027-01-20', amount: '500', part: 'interest' });
    return id;
  });
  const loan = await printed(book, { kind: 'loan', loanId });
  expect(loan.rows.map((row) => row.split(' | ').at(-1))).toEqual(['₹10,000', '+₹400', '−₹500', '₹9,900']);
  expect(loan.rows[1]).toContain('₹10,000 × 2% × 60 ÷ 30');
  const person = await printed(book, { kind: 'person', personId });
  expect(person.rows[0]).toMatch(/₹9,900$/);
  expect(person.rows.filter((row) => row.endsWith('−₹7'))).toHaveLength(120);
});

test('a wage slip has the month’s days, and what is owed over all months', async () => {
  const book = await testBook();
  await book.write(async (tx) => {
    const personId = await save(tx, people, { name: 'Ramu' });
    const own = {
      currency: 'INR',
      workerId: await save(tx, workers, { personId, defaultDailyWage: '600', currency: 'INR' }),
    };
    const days = [
      ['2026-12-31', '1'],
      ['2027-01-04', '1'],
      ['2027-01-05', '0.5'],
    ];
    await saveAll(
      tx,
      workDays,
      days.map(([date, units]) => ({ ...own, date, units, wage: '600' })),
    );
    await save(tx, advances, { ...own, date: '2027-01-04', amount: '200' });
  });
  const { rows } = await printed(book, { kind: 'wageSlip', workerId: await firstId(book, workers), month: '2027-01' });
  expect(rows.map((row) => row.split(' | ').at(-1))).toEqual(['₹600', '₹300', '₹900', '₹200', '₹1,500', '₹200']);
});

test('a year’s summary gives its categories and its months', async () => {
  const book = await testBook();
  await importFile(
    book,
    'transactions',
    'Date,Category,Income,Expense\n1/1/2026,Salary,900,\n1/2/2026,Seeds,,250\n1/1/2025,Seeds,,1',
  );
  expect((await printed(book, { kind: 'summary', period: '2026' })).rows).toEqual([
    'Income | +₹900',
    'Expense | −₹250',
    'Left | ₹650',
    'Income | ₹900 more (was ₹0)',
    'Expense | ₹249 more (was ₹1)',
    'Left | ₹651 more (was −₹1)',
    'Salary | ₹900',
    'Total | ₹900',
    'Seeds | ₹250',
    'Total | ₹250',
    'January 2026 | ₹900 | ₹0 | ₹900',
    'February 2026 | ₹0 | ₹250 | −₹250',
    'Total | ₹900 | ₹250 | ₹650',
  ]);
});

test('a pledge prints too, and a record that is gone says so', async () => {
  const book = await testBook();
  await loadSampleHousehold(book);
  const { body } = await printed(book, { kind: 'loan', loanId: await firstId(book, pledges) }, 'ta');
  expect(body).toContain(wordsIn.ta.t('printing.pledge'));
  await expect(printed(book, { kind: 'moiBook', eventId: 'none' })).rejects.toThrow('errors.gone');
});
