// Words that were taken out of the index find nothing, but linger in it until it is rewritten.
import { eq } from 'drizzle-orm';

import { searchLayout } from '@/schema';
import type { Book, Tx } from '@/services/db/types';
import type { SqlQuery } from '@/types/device/storage';
import { nextFrame } from '@/utils/nextFrame';

/** An index of up to so many pages is rewritten at once. */
const SMALL_PAGES = 250;
/** Few enough that a tap or a save hardly waits behind them. */
const PAGES_MERGED = 32;
/** The first may only finish a merge that had already copied the words. Otherwise the second has nothing to do. */
const PASSES = 2;

export async function purgeNow(tx: Tx) {
  for (let pass = 0; pass < PASSES; pass++) await tx.query(`insert into searchIndex (searchIndex) values ('optimize')`);
}

/** A large index is rewritten once for all of a day's deletes. */
export async function purgeNowOrLater(tx: Tx) {
  const large = await tx.query(`select 1 from searchIndex_data limit 1 offset ${SMALL_PAGES}`);
  await (large.length > 0 ? tx.local.update(searchLayout).set({ erasedOn: tx.today() }) : purgeNow(tx));
}

export const mergePages = (query: SqlQuery, pages: number) =>
  query(`insert into searchIndex (searchIndex, rank) values ('merge', ?)`, [pages]);

/**
 * Merges a few pages of the index, or with `whole` begins to merge all of it. False if there was nothing to do. It
 * changes no answer, so nothing is announced.
 */
export const mergeSegments = (book: Book, whole = false) =>
  book.exclusive(async ({ query }) => {
    const changes = async () => Number((await query('select total_changes()'))[0]![0]);
    const before = await changes();
    await mergePages(query, whole ? -PAGES_MERGED : PAGES_MERGED);
    // The command itself counts as one change.
    return (await changes()) - before > 1;
  });

export async function purgeIndexIfDue(book: Book) {
  const erasedOn = (await book.db.select().from(searchLayout))[0]?.erasedOn;
  if (!erasedOn || erasedOn === book.today()) return;
  for (let pass = 0; pass < PASSES; pass++)
    for (let first = true; await mergeSegments(book, first); first = false) await nextFrame();
  await book.write(
    async (tx) =>
      void (await tx.local.update(searchLayout).set({ erasedOn: null }).where(eq(searchLayout.erasedOn, erasedOn))),
  );
}
