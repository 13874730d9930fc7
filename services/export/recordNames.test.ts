import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { moiEvents, people, personLinks } from '@/schema';
import { save, saveAll } from '@/services/db/records';

import { listGrid } from './rows';

test.each(['personLinks', 'moiEvents'])('an export of %s tells a relative or host from a namesake', async (table) => {
  const book = await testBook();
  await book.write(async (tx) => {
    const [personId, otherId] = await saveAll(tx, people, [
      { name: 'Mani' },
      { name: 'Valli', initial: 'K', village: 'Melur', kinName: 'Kandan' },
    ]);
    await save(tx, personLinks, { personId, otherId, kind: 'spouse' });
    await save(tx, moiEvents, { date: '2027-01-01', kind: 'wedding', hostId: otherId });
  });
  const [, row] = await listGrid(book, { table }, wordsIn.en);
  expect(row).toContain('K. Valli · Melur · Kandan');
});
