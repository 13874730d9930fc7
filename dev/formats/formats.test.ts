import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { restoreBytes } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { isIntact, openBookIn } from '@/dev/proofs/kills';
import { TEST_PIN } from '@/dev/sample/pins';
import { createDoorkeeper } from '@/services/lock';

import { figuresOf, recordsOf } from './contents';

const schemaOf = (book) => book.exclusive(({ query }) => query('select name, sql from sqlite_master order by name'));

describe.each(readdirSync(__dirname).filter(Number))('format %s', (format) => {
  const kept = (name) => join(__dirname, format, name);

  async function expectWhole(book) {
    const records = readFileSync(kept('records.jsonl'), 'utf8')
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(await isIntact(book)).toBe(true);
    expect(await recordsOf(book)).toMatchObject(records);
    expect(await figuresOf(book)).toBe(readFileSync(kept('figures.txt'), 'utf8'));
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
