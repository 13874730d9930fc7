import type { SqlQuery } from '@/types/device/storage';

import type { Book } from './types';

export const PAGE_BYTES = 4096;

/** VACUUM builds the new file in memory. A larger book fills its empty pages with new records instead. */
const MOST_VACUUMED = 64 * 2 ** 20;
const LEAST_FREED = 2 ** 20;

async function pageBytes(query: SqlQuery, pragma: 'page_count' | 'freelist_count') {
  return Number((await query(`PRAGMA main.${pragma}`))[0]![0]) * PAGE_BYTES;
}

export const usedBytes = async (query: SqlQuery) =>
  (await pageBytes(query, 'page_count')) - (await pageBytes(query, 'freelist_count'));

/** Makes a file give its empty pages back to the phone from now on. */
export async function startAutoVacuum(query: SqlQuery) {
  await query('PRAGMA auto_vacuum = FULL');
  await query('VACUUM');
}

/** The file is cut to size at a checkpoint. One made in format 1 is first rewritten, once a fifth of it is empty. */
export const shrinkBook = (book: Book) =>
  book.exclusive(async ({ query }) => {
    const [free, used] = [await pageBytes(query, 'freelist_count'), await usedBytes(query)];
    if (free >= Math.max(LEAST_FREED, used / 4) && used <= MOST_VACUUMED) await startAutoVacuum(query);
    await query('PRAGMA wal_checkpoint(PASSIVE)');
  });
