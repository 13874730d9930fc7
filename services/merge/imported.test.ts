import { allRows, syncOverPipe } from '@/dev/node/betweenBooks';
import { importFile } from '@/dev/node/importFile';
import { testPhones } from '@/dev/node/testBook';
import { pass, writeNote } from '@/dev/node/testNotes';
import { categories, people, transactions } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { update } from '@/services/db/records';
import { live } from '@/services/db/sql';
import { undoImport } from '@/services/import/undo';
import { deleteAllForEver } from '@/services/recentlyDeleted';

import { countConflicts } from './conflicts';
import { countTwins } from './twins/questions';

const FILE = `Date,Amount,Category,Person
15/01/2027,50000,Hen feed,Kandan
16/01/2027,75,Hen feed,Kandan
17/01/2027,30,Hen feed,
17/01/2027,30,Hen feed,`;

const rowsOf = (book, table) => book.db.select().from(table).where(live(table));
const idOf = async (book, amount) => (await rowsOf(book, transactions)).find((row) => row.amount === amount).id;

async function expectAfterSync(a, b, amounts) {
  await syncOverPipe(a, b);
  expect(await allRows(a)).toEqual(await allRows(b));
  expect((await rowsOf(a, transactions)).map(({ amount }) => amount).sort()).toEqual(amounts);
  expect([await countConflicts(a), await countTwins(a)]).toEqual([0, 0]);
}

test('a later import of the same file beats neither a correction nor a delete', async () => {
  const [a, b] = await testPhones(2);
  await importFile(b, 'transactions', FILE);
  const wrong = await idOf(b, '50000');
  await b.write((tx) => update(tx, transactions, wrong, { amount: '500' }));
  await deleteRecord(b, { table: 'transactions', id: await idOf(b, '75') });
  pass(1, a, b);
  await importFile(a, 'transactions', FILE);
  await expectAfterSync(a, b, ['30', '30', '500']);
});

test.each([
  ['after another write', (a) => writeNote(a, 0, 'since'), () => {}],
  ['and empties the bin', (a) => writeNote(a, 0, 'since'), deleteAllForEver],
  ['after a sync', (a, b) => syncOverPipe(a, b), () => {}],
  ['after both reached a third phone', (a, b, c) => syncOverPipe(a, c).then(() => syncOverPipe(b, c)), () => {}],
])('a phone that undoes its import %s takes back only its own', async (_, before, after) => {
  const [a, b, c] = await testPhones(3);
  await importFile(b, 'transactions', FILE);
  pass(1, a, b, c);
  const imported = await importFile(a, 'transactions', FILE);
  await before(a, b, c);
  await undoImport(a, imported);
  await after(a);
  await expectAfterSync(a, b, ['30', '30', '50000', '75']);
  expect(await rowsOf(a, people)).toMatchObject([{ name: 'Kandan' }]);
  expect((await rowsOf(a, categories)).filter(({ name }) => name === 'Hen feed')).toHaveLength(1);
});
