import { testBook } from '@/dev/node/testBook';
import { people, personLinks, transactions } from '@/schema';
import { newestFirst } from '@/services/db/paging';
import { remove, save, saveAll } from '@/services/db/records';

import { builtInCategoryId } from './categories';
import { newestTransactions, transactionLines } from './lines';

test('the list names plain, merged, unmerged and deleted people as a single row does', async () => {
  const book = await testBook();
  await book.write(async (tx) => {
    const names = ['வள்ளி', 'முருகன்', 'Murugan', 'Muruga', 'Raja'];
    const ids = await saveAll(
      tx,
      people,
      names.map((name, index) => ({ name, initial: index < 2 ? 'க' : '' })),
    );
    await save(tx, personLinks, { personId: ids[1], otherId: ids[2], kind: 'same' });
    await remove(tx, personLinks, [await save(tx, personLinks, { personId: ids[1], otherId: ids[3], kind: 'same' })]);
    await remove(tx, people, [ids[4]]);
    const entry = { kind: 'expense', amount: '1', currency: 'INR', categoryId: builtInCategoryId('groceries') };
    await saveAll(
      tx,
      transactions,
      [...ids, null].map((personId, index) => ({ ...entry, personId, date: `2027-01-0${9 - index}` })),
    );
  });

  const tables = new Set();
  const listed = await newestTransactions(book.watching(tables), undefined, null, 10);
  expect(listed.map(({ detail }) => detail[0])).toEqual(['க. வள்ளி', 'க. முருகன்', 'க. முருகன்', 'Muruga', 'Raja', null]);
  expect([...tables]).toEqual(expect.arrayContaining(['categories', 'people', 'personLinks', 'transactions']));

  const rows = await book.db
    .select()
    .from(transactions)
    .orderBy(...newestFirst(transactions));
  expect(listed).toEqual(await transactionLines(book, rows));
});
