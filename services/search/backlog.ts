import { count } from 'drizzle-orm';

import { searchBacklog } from '@/schema';
import { runFollowers } from '@/services/db/follow';
import type { Book, Reader, Tx } from '@/services/db/types';

import { indexRows } from './indexing';
import { layoutOf, tableOfSlot } from './layout';
import { mergeSegments } from './purge';

/** Few enough rows that a tap or a save hardly waits behind them. */
const BATCH = 250;
/** Where nothing waits, larger batches leave fewer segments to merge. */
const LARGE_BATCH = 5000;
/** Leaves the first moments after a launch or a commit to the screens. */
const START_MS = 500;
const PAUSE_MS = 20;

/** How many records search cannot find yet. */
export const backlogSize = async ({ db }: Reader) => (await db.select({ size: count() }).from(searchBacklog))[0]!.size;

const firstSlot = async ({ query }: Pick<Tx, 'query'>) =>
  (await query('select min(slot) from searchBacklog'))[0]![0] as number | null;

async function indexFrom(tx: Tx, first: number, size: number) {
  const table = tableOfSlot(first);
  const [taken, end] = ['from searchBacklog where slot < ?', first + size];
  await indexRows(tx, table, [`rowid in (select slot - ${layoutOf(table).firstSlot} ${taken})`, end]);
  await tx.query(`delete ${taken}`, [end]);
}

/** Indexes one batch of the backlog, and merges a few of the segments that each write adds. False if there was nothing to do. */
export async function indexBatch(book: Book) {
  const first = await book.exclusive(firstSlot);
  if (first !== null) await book.write((tx) => indexFrom(tx, first, BATCH));
  return (await mergeSegments(book)) || first !== null;
}

/** Indexes all of the backlog within a long write, which is much less work than a commit and a merge for each batch. */
export async function indexBacklog(tx: Tx, onProgress?: (done: number) => Promise<void>) {
  await runFollowers(tx);
  const size = await backlogSize(tx);
  for (let done = 0, first; (first = await firstSlot(tx)) !== null; done += LARGE_BATCH) {
    await onProgress?.(Math.min(1, done / size));
    await indexFrom(tx, first, LARGE_BATCH);
  }
}

/** Works through the backlog while the app is open. After a failure, such as a full disk, any commit starts it again. */
export function keepIndexing(book: Book) {
  let timer: ReturnType<typeof setTimeout>;
  let stopped = false;
  function after(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(async () => (await indexBatch(book).catch(() => false)) && !stopped && after(PAUSE_MS), ms);
  }
  const unsubscribe = book.onCommit(() => after(START_MS));
  after(START_MS);
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
