import { allRows } from '@/dev/node/betweenBooks';
import { testPhones } from '@/dev/node/testBook';
import { checkCashBook } from '@/dev/proofs/cashBook';
import { nameOf, recordTables } from '@/schema';
import { openReviewItems } from '@/services/merge/reviewItems';
import { countTwins } from '@/services/merge/twins/questions';
import { listDeleted } from '@/services/recentlyDeleted';

import { loadFullSample } from './extras';

test('the full sample has a row in every record table, twins, a review item and a deleted record', async () => {
  const [book] = await testPhones(1);
  await loadFullSample(book);
  const rows = await allRows(book);
  expect(recordTables.map(nameOf).filter((name) => !rows.some(({ table }) => table === name))).toEqual([]);
  expect(await countTwins(book)).toBe(1);
  expect(await openReviewItems(book)).toHaveLength(1);
  expect((await listDeleted(book, undefined, null)).items).toMatchObject([{ table: 'transactions' }]);
  await checkCashBook(book);

  await loadFullSample(book);
  expect(await allRows(book)).toEqual(rows);
});
