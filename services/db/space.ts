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

/** Makes a file give its empty pages back to the phone at every commit from now on. */
export async function startAutoVacuum(query: SqlQuery) {
  await query('PRAGMA auto_vacuum = FULL');
  await query('VACUUM');
}

/** A book made in format 1 keeps its empty pages, until they are a fifth of it and this rewrites it. */
export const shrinkOldBook = (book: Book) =>
  book.exclusive(async ({ query }) => {
    const free = await pageBytes(query, 'freelist_count');
    if (free < LEAST_FREED) return;
    const used = await usedBytes(query);
    if (free < used / 4 || used > MOST_VACUUMED) return;
    await startAutoVacuum(query);
    await query('PRAGMA wal_checkpoint(TRUNCATE)');
  });
