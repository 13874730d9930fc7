export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  new Map(items.map((item) => [item.id, item]));

export const chunks = <Item>(items: readonly Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** The distinct values, without the missing ones. */
export const distinct = <Item>(items: readonly (Item | null | undefined)[]) =>
  [...new Set(items)].filter((item): item is Item => item != null);

/** Orders dates, stamps and ids as SQLite does. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
