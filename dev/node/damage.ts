import { readFileSync, writeFileSync } from 'node:fs';

import { PAGE_BYTES } from '@/services/db/space';

/** Flips one bit in a page of a closed database. Pages count from 1. */
export function flipBit(path: string, page: number, bit = PAGE_BYTES * 4) {
  const bytes = readFileSync(path);
  bytes[(page - 1) * PAGE_BYTES + (bit >> 3)]! ^= 1 << (bit % 8);
  writeFileSync(path, bytes);
}
