import { parse, v5 } from 'uuid';

import type { Day } from '@/types/calendar';

const NAMESPACE = parse('5c0f3b1e-7a54-4d2b-9b6e-53757661646a');
// Given text, the library would encode it more slowly than it hashes it.
const utf8 = new TextEncoder();

/** The id of a row that is unique by nature, such as a milk slot, so that two phones make one row and not two. */
export const derivedId = (...key: (string | number)[]) => v5(utf8.encode(JSON.stringify(key)), NAMESPACE);

/** The same for a row of which there are several every day. It begins with its date, so a week's rows share index pages. */
export const datedId = (date: Day, ...key: string[]) => date.replaceAll('-', '') + derivedId(date, ...key).slice(8);

/** Other ids are random. */
export const isDerivedId = (id: string) => id[14] === '5';
