import { sha1 } from '@noble/hashes/legacy';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils';

import type { Day } from '@/types/calendar';

const NAMESPACE = sha1.create().update(hexToBytes('5c0f3b1e7a544d2b9b6e53757661646a'));
// Given text, the library would encode it more slowly than it hashes it.
const utf8 = new TextEncoder();

/** The id of a row that is unique by nature, such as a milk slot, so that two phones make one row: a UUID of version 5. */
export function derivedId(...key: (string | number)[]) {
  const name = utf8.encode(JSON.stringify(key));
  const bytes = NAMESPACE.clone().update(name).digest();
  bytes[6] = (bytes[6]! & 0x0f) | 0x50;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  const hex = bytesToHex(bytes);
  return [hex.slice(0, 8), hex.slice(8, 12), hex.slice(12, 16), hex.slice(16, 20), hex.slice(20, 32)].join('-');
}

/** The same for a row of which there are several every day. It begins with its date, so a week's rows share index pages. */
export const datedId = (date: Day, ...key: string[]) => date.replaceAll('-', '') + derivedId(date, ...key).slice(8);

/** Other ids are random. */
export const isDerivedId = (id: string) => id[14] === '5';
