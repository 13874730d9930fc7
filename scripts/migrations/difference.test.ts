import { createHash } from 'node:crypto';

import { testBook } from '@/dev/node/testBook';
import { col } from '@/schema/columns';
import { FORMATS } from '@/schema/migrations';
import { recordTable } from '@/schema/recordTable';
import * as tables from '@/schema/tables';
import { save } from '@/services/db/records';

import { missingStatements, rulesDigest } from './difference';

test('the migrations make the tables and the shape rules that are declared; if not, run db:generate', async () => {
  expect(await missingStatements(tables)).toEqual([]);
  expect(rulesDigest(tables)).toBe(FORMATS.at(-1)().at(-1).rules);
});

test.each([
  [1, '1061237ddb58'],
  [2, '3605ad8dc58f'],
])('the migrations of format %i are as they were released', (format, digest) => {
  expect(
    createHash('sha256')
      .update(JSON.stringify(FORMATS[format - 1]()))
      .digest('hex')
      .slice(0, 12),
  ).toBe(digest);
});

const milkLogs = (changes) => ({
  ...tables,
  milkLogs: recordTable('milkLogs', {
    livestockId: col.ref().notNull(),
    date: col.day().notNull(),
    session: col.choice(['am', 'pm']).notNull(),
    litres: col.quantity().notNull(),
    millilitres: col.thousandths('litres'),
    ...changes,
  }),
});

test.each([
  ['a column made optional beside a generated one', { date: col.day() }, 'millilitres'],
  ['a new generated column', { again: col.thousandths('litres') }, 'again'],
])('%s gets a migration that keeps the rows', async (_, changes, column) => {
  const book = await testBook();
  const log = { livestockId: crypto.randomUUID(), date: '2027-01-01', session: 'am', litres: '4.5' };
  await book.write((tx) => save(tx, tables.milkLogs, log));
  const statements = await missingStatements(milkLogs(changes));
  expect(statements).toContain('DROP TABLE "milkLogs"');
  await book.exclusive(async ({ query }) => {
    for (const sql of statements) await query(sql);
    expect(await query(`select date, ${column} from milkLogs`)).toEqual([['2027-01-01', 4500]]);
  });
});

test('a new choice changes the rules, although it changes no SQL', () => {
  expect(rulesDigest(milkLogs({}))).toBe(rulesDigest(tables));
  expect(rulesDigest(milkLogs({ session: col.choice(['am', 'pm', 'noon']).notNull() }))).not.toBe(rulesDigest(tables));
});
