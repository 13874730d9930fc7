import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { eq, sql } from 'drizzle-orm';

import { testBook } from '@/dev/node/testBook';
import { categories, people, transactions } from '@/schema';

test('no two areas give an endpoint the same name', () => {
  const names = readdirSync(__dirname)
    .filter((file) => !file.startsWith('api.'))
    .flatMap((file) => readFileSync(join(__dirname, file), 'utf8').match(/\w+(?=: (query|paged|mutation)[(<])/g) ?? []);
  expect(names).toContain('saveTransaction');
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('a query is tagged with every table that its SQL reads', async () => {
  const tables = new Set();
  const { db } = (await testBook()).watching(tables);
  await db
    .select()
    .from(transactions)
    .leftJoin(people, eq(people.id, transactions.personId))
    .where(sql`exists (select 1 from ${categories} c, settings)`);
  expect([...tables].sort()).toEqual(['categories', 'people', 'settings', 'transactions']);
});
