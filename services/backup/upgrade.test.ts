import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { PASSPHRASE } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { noteTitles, writeNotes } from '@/dev/node/testNotes';
import { FORMAT } from '@/services/db/migrate';

import { makeBackup } from './export';
import { mergeBackup, openBackup } from './restore';

// Two made-up formats: one that calls a note's title its heading, and a later one that renames and rewrites it.
jest.mock('@/schema/migrations', () => ({
  FORMATS: [
    ...jest.requireActual('@/schema/migrations').FORMATS,
    () => [{ steps: ['alter table notes rename column title to heading'] }],
    () => [
      {
        steps: [
          'alter table notes rename column heading to title',
          (query) => query('update notes set title = upper(title)'),
        ],
      },
    ],
  ],
}));

test('an older backup goes through the app’s own migrations', async () => {
  const [old, book] = [await testBook(), await testBook()];
  await writeNotes(old, 2);
  const { path, madeAt } = await makeBackup(old, { passphrase: PASSPHRASE });
  await old.exclusive(async ({ query }) => {
    await query('attach ? as b key ?', [path, PASSPHRASE]);
    await query('alter table b.notes rename column title to heading');
    await query('drop table b.tasks');
    await query(`update b.suvadiBackup set format = ?, rowCounts = json_remove(rowCounts, '$.tasks')`, [FORMAT - 1]);
    await query('detach b');
  });

  const opened = await openBackup(book, { path, passphrase: PASSPHRASE });
  expect(opened).toMatchObject({ madeAt, total: 2 });
  expect(await noteTitles(book)).toEqual([]);
  await mergeBackup(book, opened);
  expect(await noteTitles(book)).toEqual(['NOTE 0', 'NOTE 1']);
  expect(readdirSync(join(book.device.folder, 'scratch'))).toHaveLength(1);
});
