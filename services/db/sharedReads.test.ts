import { shared, sharingReads } from './sharedReads';

test('a shared read is made once within a job, and afresh in any other', async () => {
  let reads = 0;
  const read = shared(async () => ++reads);
  const book = {};
  const job = sharingReads(book);
  expect(await Promise.all([job, job, sharingReads(book), book, book].map(read))).toEqual([1, 1, 2, 3, 4]);
});
