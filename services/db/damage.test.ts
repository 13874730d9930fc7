import { testBook } from '@/dev/node/testBook';
import { writeNote, writeNotes } from '@/dev/node/testNotes';

import { checkPages } from './damage';

test('the zeros that an edit leaves in the search index are no damage', async () => {
  const book = await testBook();
  await writeNotes(book, 40);
  let zeroed = 0;
  for (let number = 0; number < 5; number++) {
    await writeNote(book, number, 'edited');
    await book.aside(async (query) => {
      zeroed += (await query('select 1 from searchIndex_data where substr(block, -64) = zeroblob(64)')).length;
      await checkPages(query);
    });
  }
  expect(zeroed).toBeGreaterThan(0);
});
