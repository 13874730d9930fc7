import { PAGE_LIMIT, pageOf } from '@/services/db/paging';

export interface PartCursor {
  part: number;
  offset: number;
}

/** A page of a list that runs through several parts, each in an order of its own. */
export async function pageOfParts<Item>(
  parts: ((limit: number, offset: number) => PromiseLike<Item[]>)[],
  cursor: PartCursor | null,
) {
  const fetched: { item: Item; after: PartCursor }[] = [];
  for (let part = cursor?.part ?? 0; part < parts.length && fetched.length < PAGE_LIMIT; part++) {
    const start = part === cursor?.part ? cursor.offset : 0;
    const items = await parts[part]!(PAGE_LIMIT - fetched.length, start);
    fetched.push(...items.map((item, index) => ({ item, after: { part, offset: start + index + 1 } })));
  }
  const { items, next } = pageOf(fetched, ({ after }) => after);
  return { items: items.map(({ item }) => item), next };
}
