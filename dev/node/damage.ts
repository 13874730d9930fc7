import { createCipheriv, createHmac, pbkdf2Sync } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { PAGE_BYTES } from '@/services/db/space';

/** Flips one bit in a page of a closed database. Pages count from 1. */
export function flipBit(path: string, page: number, bit = PAGE_BYTES * 4) {
  const bytes = readFileSync(path);
  bytes[(page - 1) * PAGE_BYTES + (bit >> 3)]! ^= 1 << (bit % 8);
  writeFileSync(path, bytes);
}

/**
 * Makes a page of a closed database read as zeros, as a zeroed one does under SQLCipher with auto-vacuum. The cipher
 * used here would refuse that, so the zeros are encrypted and sealed.
 */
export function zeroPage(path: string, hexKey: string, page: number) {
  const bytes = readFileSync(path);
  const [key, iv] = [Buffer.from(hexKey, 'hex'), Buffer.alloc(16)];
  const salt = bytes.subarray(0, 16).map((byte) => byte ^ 0x3a);
  const zeros = Buffer.alloc(PAGE_BYTES - iv.length - 64);
  const body = Buffer.concat([createCipheriv('aes-256-cbc', key, iv).update(zeros), iv]);
  const seal = createHmac('sha512', pbkdf2Sync(key, salt, 2, 32, 'sha512'))
    .update(body)
    .update(Uint32Array.of(page));
  bytes.set(Buffer.concat([body, seal.digest()]), (page - 1) * PAGE_BYTES);
  writeFileSync(path, bytes);
}
