import { syncOverTcp } from '@/dev/node/betweenBooks';
import { importFile, surveyFile } from '@/dev/node/importFile';
import { testBook } from '@/dev/node/testBook';
import { pass } from '@/dev/node/testNotes';
import { wordsIn } from '@/locales/words';
import { readSheet } from '@/rules/importing/readSheet';
import { derivedTables, moiEntries, moiEvents, people, recordTables, transactions } from '@/schema';
import { remove, save, saveAll, update } from '@/services/db/records';
import { live } from '@/services/db/sql';
import { saveMoiEntry } from '@/services/moi/entries';
import { categoryTotals } from '@/services/money/summary';
import { listDeleted } from '@/services/recentlyDeleted';

import { csvOf } from '@/services/export/file';
import { planImport, surveyImport } from './plan';
import { runImport } from './run';
import { undoImport } from './undo';

const MILK = 'Date,Expense,Category,Name\n2/2/2026,30,Milk,Valli\n8/2/2026,30,Milk,Valli\n11/2/2026,30,Milk,Valli';
const rowsOf = (book, table) => book.db.select().from(table).where(live(table)).orderBy(table.seq);
const byName = (a, b) => a.name.localeCompare(b.name);
const add = async (book, table, drafts) => (await book.write((tx) => saveAll(tx, table, drafts))).value;
const wedding = async (book) =>
  (await add(book, moiEvents, [{ title: 'W', date: '2026-05-01', kind: 'wedding', ours: true }]))[0];

test('a second import invents no row', async () => {
  const book = await testBook();
  await importFile(book, 'transactions', MILK);
  const { undo } = await importFile(book, 'transactions', MILK);
  expect(undo.upTo).toBe(undo.after);
  expect(await rowsOf(book, transactions)).toHaveLength(3);
  expect(await categoryTotals(book, { period: '2026' })).toMatchObject([{ expense: '90' }]);
});

test('identical rows all count, and an edited one is not brought in again', async () => {
  const book = await testBook();
  const file = (times) => `Date,Expense${'\n2/2/2026,30'.repeat(times)}`;
  await importFile(book, 'transactions', file(2));
  const [{ id }] = await rowsOf(book, transactions);
  await book.write((tx) => update(tx, transactions, id, { amount: '35' }));
  await importFile(book, 'transactions', file(3));
  expect((await rowsOf(book, transactions)).map(({ amount }) => amount)).toEqual(['30', '35', '30']);
});

test.each([
  ['transactions', MILK],
  ['moi', 'Event,Date,Name,Village,Amount\nW,1/5/2026,A,X,5\nW,1/5/2026,A,X,5'],
  ['people', 'Name,Village\nA,X\nA,X'],
])('two phones make the same rows from one file of %s', async (target, file) => {
  const [one, other] = await Promise.all(
    [0, 1].map(async () => {
      const book = await testBook();
      await importFile(book, target, file);
      return Promise.all(recordTables.map((table) => rowsOf(book, table)));
    }),
  );
  const unsigned = (tables) => tables.flat().map(({ edits, ...row }) => row);
  expect(unsigned(one)).toEqual(unsigned(other));
});

test('knows people across scripts, and asks about namesakes', async () => {
  const book = await testBook();
  const eventId = await wedding(book);
  const [lakshmi, first, second, valli] = await add(book, people, [
    { name: 'லட்சுமி', village: 'மதுரை' },
    { name: 'முருகன்', initial: 'க', village: 'மேலூர்' },
    { name: 'முருகன்', initial: 'ச', village: 'மேலூர்' },
    { name: 'வள்ளி' },
  ]);
  const rows = ['Lakshmi,Madurai,1', 'K. Murugan,Melur,2', 'Murugan,Melur,3', 'Valli,Salem,4', 'Lakshmi,Salem,5'];
  const survey = await surveyFile(book, 'moi', ['Name,Village,Amount', ...rows].join('\n'), eventId);
  expect(survey.questions.map(({ candidates }) => candidates.map(({ id }) => id).sort())).toEqual([
    [first, second].sort(),
    [valli],
  ]);
  expect(planImport(survey, {}).totals).toEqual([{ kind: 'received', amount: '15', currency: 'INR' }]);

  await runImport(book, survey, { [survey.questions[0].id]: second });
  const made = (await rowsOf(book, people)).slice(4).sort(byName).reverse();
  expect(made).toMatchObject([{ name: 'Valli' }, { name: 'Lakshmi', village: 'Salem' }]);
  expect((await rowsOf(book, moiEntries)).map(({ personId }) => personId)).toEqual([
    lakshmi,
    first,
    second,
    made[0].id,
    made[1].id,
  ]);
});

test('a name written twice for one event is one person only if the user says so', async () => {
  const book = await testBook();
  const survey = await surveyFile(book, 'moi', 'Name,Village,Amount\nA,X,5\nA,X,5', await wedding(book));
  expect(survey.questions).toMatchObject([{ times: 2 }]);
  expect(planImport(survey, {})).toMatchObject({ count: 2, newPeople: [{}, {}] });
  expect(planImport(survey, { [survey.questions[0].id]: true })).toMatchObject({ count: 2, newPeople: [{}] });
});

test('moi needs an event, and comes in again after its event was deleted', async () => {
  const book = await testBook();
  await expect(importFile(book, 'moi', 'Name,Amount\nA,5')).rejects.toThrow('importing.chooseEvent');
  const file = 'Event,Date,Name,Village,Amount\nW,1/5/2026,A,X,5';
  await importFile(book, 'moi', file);
  const [{ id }] = await rowsOf(book, moiEvents);
  await book.write((tx) => remove(tx, moiEvents, [id]));
  expect((await importFile(book, 'moi', file)).value.count).toBe(1);
  expect(await rowsOf(book, people)).toHaveLength(1);
});

test('a dated notebook of moi given makes each host’s function', async () => {
  const book = await testBook();
  const rows = [
    ['Date', 'Name', 'Village', 'Amount'],
    ['1/5/2006', 'A', 'X', '51'],
    ['1/5/2006', 'B', 'X', '101'],
  ];
  const home = { today: book.today(), currency: 'INR' };
  expect(readSheet([{ rows }], 'moi', home).direction).toBe('received');
  await runImport(book, await surveyImport(book, readSheet([{ rows }], 'moi', home, { direction: 'given' })), {});
  const hosts = (await rowsOf(book, people)).sort(byName);
  expect(await rowsOf(book, moiEvents)).toMatchObject(
    hosts.map(({ id }) => ({ hostId: id, ours: false, date: '2006-05-01' })),
  );
  expect(await rowsOf(book, moiEntries)).toMatchObject([{ direction: 'given' }, { direction: 'given' }]);
});

test('a known person gains only what was blank, and Undo takes it away', async () => {
  const book = await testBook();
  await add(book, people, [{ name: 'வள்ளி', village: 'மேலூர்', relation: 'அக்கா' }]);
  const written = await importFile(
    book,
    'people',
    'Name,Village,Phone,Relation\nValli,Melur,9876543210,Friend\nKumar,,,',
  );
  expect(await rowsOf(book, people)).toMatchObject([
    { name: 'வள்ளி', relation: 'அக்கா', phone: '9876543210' },
    { name: 'Kumar' },
  ]);
  await undoImport(book, written);
  expect(await rowsOf(book, people)).toMatchObject([{ name: 'வள்ளி', phone: '' }]);
});

test('Undo leaves no trace, and the file then imports again', async () => {
  const book = await testBook();
  const everything = () =>
    Promise.all([...recordTables, ...derivedTables].map((table) => book.db.select().from(table)));
  const before = await everything();
  await undoImport(book, await importFile(book, 'transactions', MILK));
  expect(await everything()).toEqual(before);
  expect((await importFile(book, 'transactions', MILK)).value.count).toBe(3);
});

test('after another write, Undo only deletes, so that whatever points at the rows keeps its names', async () => {
  const book = await testBook();
  const written = await importFile(book, 'transactions', MILK);
  await book.write((tx) => save(tx, people, { name: 'Kumar' }));
  await undoImport(book, written);
  expect((await listDeleted(book, undefined, null)).items).toHaveLength(5);
  expect((await importFile(book, 'transactions', MILK)).value.count).toBe(3);
});

test('one file on both phones syncs with no repeat and no conflict, and one phone’s Undo spares the other', async () => {
  const [a, b, c] = [await testBook(), await testBook(), await testBook()];
  await importFile(a, 'transactions', MILK);
  pass(1, a, b, c);
  await importFile(b, 'transactions', MILK);
  await undoImport(c, await importFile(c, 'transactions', MILK));
  expect(await syncOverTcp(a, b)).toMatchObject([{ conflicts: 0 }, { conflicts: 0 }]);
  await syncOverTcp(a, c);
  for (const book of [a, b, c]) expect(await rowsOf(book, transactions)).toHaveLength(3);
});

test('an Undo after a sync reaches the other phone', async () => {
  const [a, b] = [await testBook(), await testBook()];
  const written = await importFile(a, 'transactions', MILK);
  await syncOverTcp(a, b);
  await undoImport(a, written);
  await syncOverTcp(a, b);
  expect(await rowsOf(b, transactions)).toEqual([]);
});

test('a disk that fills part-way keeps nothing of the import', async () => {
  const book = await testBook();
  const fill = async (done) => book.device.script.set({ diskFull: done > 0 });
  await expect(runImport(book, await surveyFile(book, 'transactions', MILK), {}, fill)).rejects.toThrow(/full/);
  expect([...(await rowsOf(book, people)), ...(await rowsOf(book, transactions))]).toEqual([]);
});

test('a title hides no known person, and a village that only sounds alike is asked about', async () => {
  const book = await testBook();
  await add(book, people, [
    { name: 'முருகன்', village: 'புதூர்' },
    { name: 'ராமு', initial: 'சு', village: 'புதூர்', kinName: 'சுப்பு' },
  ]);
  const file = 'Name,Village,Amount\nமுருகன்,புத்தூர்,101\nதிரு. சு. ராமு த/பெ சுப்பு,புதூர்,501';
  const { sure, questions } = await surveyFile(book, 'moi', file);
  expect([...sure.values()]).toMatchObject([{ name: 'ராமு' }]);
  expect(questions).toMatchObject([{ person: { village: 'புத்தூர்' }, candidates: [{ village: 'புதூர்' }] }]);
});

test.each(['Mr. Mani', 'Valli W/o Ramu'])('a host who is in the book as %s is known in an export', async (name) => {
  const book = await testBook();
  const gift = { direction: 'given', amount: '101', currency: 'INR', event: { date: '2026-05-01', kind: 'wedding' } };
  await saveMoiEntry(book, { ...gift, person: { name, initial: 'K', village: 'Melur' } });
  const file = new TextDecoder().decode(await csvOf(book, { table: 'moiEntries' }, wordsIn.en));
  expect((await importFile(book, 'moi', file)).value.count).toBe(0);
});
