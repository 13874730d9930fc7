import { createNodeDevice } from '@/dev/node';
import { importFile } from '@/dev/node/importFile';
import { loadSampleHousehold } from '@/dev/sample';
import { fillDiskWhen, takesSpace } from '@/dev/standIns/diskFull';
import { openBook } from '@/services/book';
import { saveTransaction } from '@/services/money/transactions';
import { settle, unpaidWages } from '@/services/wages/settlements';
import { faultOf } from '@/utils/refusal';

/** A phone whose disk fills after so many more writing statements, the commit being one. */
function fillingDevice() {
  const device = createNodeDevice({ now: '2027-01-20T09:41:00' });
  const disk = { room: Infinity };
  fillDiskWhen(device.storage, (sql) => takesSpace(sql) && disk.room-- <= 0);
  return { ...device, disk };
}

const everything = (book) =>
  book.exclusive(async ({ query }) => {
    expect(await query('PRAGMA integrity_check')).toEqual([['ok']]);
    const rows = [];
    for (const [name] of await query(`select name from sqlite_master where type = 'table' and rootpage > 0`))
      rows.push(await query(`select * from "${name}"`));
    return JSON.stringify(rows);
  });

const outcomeOf = (work) =>
  work.then(
    () => 'done',
    (error) => faultOf(error).key,
  );
const moiList = (rows) =>
  `Name,Village,Amount,Function,Date\n${Array.from({ length: rows }, (_, row) => `Guest ${row},Melur,501,Wedding,15/11/2026`).join('\n')}`;

let device, book;
beforeEach(() => void (device = fillingDevice()));
afterEach(() => book.close().then(device.removeFolder));

test.each([
  [
    'a save',
    () => saveTransaction(book, { kind: 'expense', date: book.today(), amount: '250', currency: 'INR', note: 'rice' }),
  ],
  [
    'a settlement',
    async () => settle(book, { dayIds: (await unpaidWages(book)).flatMap(({ days }) => days.map(({ id }) => id)) }),
  ],
  ['an import', () => importFile(book, 'moi', moiList(3))],
])('a disk that fills at any step of %s is reported, and changes nothing', async (_, work) => {
  book = await openBook(device);
  await loadSampleHousehold(book);
  const before = await everything(book);
  let steps = 0;
  for (; ; steps++) {
    device.disk.room = steps;
    const outcome = await outcomeOf(work());
    if (outcome === 'done') break;
    expect([outcome, (await everything(book)) === before]).toEqual(['errors.diskFull', true]);
  }
  expect(steps).toBeGreaterThan(2);
  expect((await everything(book)) === before).toBe(false);
});

test('a disk that fills while a new book is made leaves a file that is made at the next launch', async () => {
  let steps = 0;
  for (book = undefined; !book; steps += 25) {
    device.disk.room = steps;
    book = await openBook(device).catch((error) => expect(faultOf(error).key).toBe('errors.diskFull'));
  }
  await book.close();
  device.disk.room = Infinity;
  book = await openBook(device);
  expect(steps).toBeGreaterThan(100);
  expect(await everything(book)).toContain('Groceries');
});

test('when SQLite itself runs out of pages, the import is rolled back and the book goes on', async () => {
  book = await openBook(device);
  const before = await everything(book);
  const limitPages = (most) => book.exclusive(({ query }) => query(`PRAGMA max_page_count = ${most}`));
  await limitPages(1);
  expect(await outcomeOf(importFile(book, 'moi', moiList(300)))).toBe('errors.diskFull');
  expect((await everything(book)) === before).toBe(true);
  await limitPages(1e6);
  expect(await outcomeOf(importFile(book, 'moi', moiList(300)))).toBe('done');
});
