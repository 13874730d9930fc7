import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { restoreBytes } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { checkCashBook } from '@/dev/proofs/cashBook';
import { isIntact, openBookIn } from '@/dev/proofs/kills';
import { TEST_PIN } from '@/dev/sample/pins';
import { chitMonth } from '@/rules/chit';
import { createDoorkeeper } from '@/services/lock';
import { wholeCashBook } from '@/services/money/cashBook';

import { cashFiguresOf, figuresOf, recordsOf } from './contents';

const schemaOf = async (book) =>
  (await book.exclusive(({ query }) => query('select name, sql from sqlite_master order by name'))).map(
    ([name, sql]) => [name, sql?.replace(/[\s`"]/g, '')],
  );

const byKey = (records) => Object.fromEntries(records.map((record) => [record.table + record.id, record]));

/** Today's records, with the events that format 1 kept in columns put back there. */
async function asFormat(format, book) {
  const records = await recordsOf(book);
  const event = (table, id) => records.find((record) => record.table === table && Object.values(record).includes(id));
  if (format !== '1') return records;
  return records.map((record) => {
    const [sale, payout] = [event('sales', record.id), event('chitPayouts', record.id)];
    const { amount = null, date = null, buyerId = null, currency = 'INR' } = sale ?? {};
    const sold = { saleAmount: amount, soldOn: date, buyerId, currency };
    const columns = {
      harvests: () => sold,
      livestock: () => ({ ...sold, status: sale ? 'sold' : record.status }),
      chits: () => ({ takenMonth: payout ? chitMonth(record, payout.number) : null, payout: payout?.amount ?? null }),
      reminders: () => ({ doneThrough: event('finishedReminders', record.id)?.date ?? null }),
    };
    return { ...record, ...columns[record.table]?.() };
  });
}

describe.each(readdirSync(__dirname).filter(Number))('format %s', (format) => {
  const kept = (name) => join(__dirname, format, name);

  async function expectWhole(book) {
    const records = readFileSync(kept('records.jsonl'), 'utf8')
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(await isIntact(book)).toBe(true);
    expect(byKey(await asFormat(format, book))).toMatchObject(byKey(records.filter(({ sourceId }) => !sourceId)));
    expect(await figuresOf(book)).toBe(readFileSync(kept('figures.txt'), 'utf8'));
    if (format !== '1') expect(await cashFiguresOf(book)).toBe(readFileSync(kept('cash.txt'), 'utf8'));

    await checkCashBook(book);
    const paid = records.filter(
      ({ table, amount, deletedAt }) => ['repayments', 'moiEntries'].includes(table) && +amount && !deletedAt,
    );
    const listed = (await wholeCashBook(book, { period: '' })).filter(({ link }) => link);
    expect(new Set(paid.map(({ table }) => table)).size).toBe(2);
    expect(listed.map(({ id, money }) => [id, money.amount])).toEqual(
      expect.arrayContaining(paid.map(({ id, amount }) => [`${id}/0`, amount])),
    );
  }

  test('its database opens whole, under its PIN, with the tables of a new book', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'suvadi-'));
    copyFileSync(kept('suvadi.db'), join(folder, 'suvadi.db'));
    const book = await openBookIn(folder);
    await expectWhole(book);
    expect(await createDoorkeeper(book).check('pinHash', TEST_PIN)).toBe(true);
    expect(await schemaOf(book)).toEqual(await schemaOf(await testBook()));
    await book.close();
    rmSync(folder, { recursive: true });
  });

  test('its backup restores whole', async () => {
    const book = await testBook();
    await restoreBytes(book, readFileSync(kept('backup.suvadi')), 'replace');
    await expectWhole(book);
  });
});
