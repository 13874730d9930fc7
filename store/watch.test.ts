import { testBook } from '@/dev/node/testBook';
import { shared } from '@/services/db/sharedReads';
import { listFields, saveField } from '@/services/farm/fields';

import { createWatcher, TODAY } from './watch';

async function watching() {
  const book = await testBook();
  const read = jest.fn(async (reader) => [reader.today(), (await listFields(reader)).length]);
  return { book, read, fields: shared(read), watch: createWatcher(book) };
}

test('queries under way together make a shared read once, and each gets its tags', async () => {
  const { read, fields, watch } = await watching();
  const queries = [watch(fields), watch(fields)];
  await Promise.all(queries.map(({ result }) => result));
  expect(read).toHaveBeenCalledTimes(1);
  for (const { tags } of queries) expect([...tags]).toEqual(expect.arrayContaining(['fields', TODAY]));

  await watch(fields).result;
  expect(read).toHaveBeenCalledTimes(2);
});

test('a commit ends the sharing, though an earlier query is still under way', async () => {
  const { book, fields, watch } = await watching();
  const counts = await watch(async (reader) => {
    const [, before] = await fields(reader);
    await saveField(book, { name: 'North', areaAcres: '2' });
    const [, after] = await watch(fields).result;
    return [before, after];
  }).result;
  expect(counts).toEqual([0, 1]);
});
