import { groupBy } from './collections';

/** Keeps the time linear however many items share a key. */
const MOST_TRIED = 50;

/** Hands out each item once: the first under a key that fits. Pools that share `taken` never give the same item. */
export function pool<Item>(items: readonly Item[], keyOf: (item: Item) => string, taken = new Set<Item>()) {
  const groups: Map<string, Item[]> = groupBy(items.filter((item) => !taken.has(item)).reverse(), keyOf);
  return (keys: readonly string[], fits?: (item: Item) => unknown) => {
    for (const key of keys) {
      const group = groups.get(key) ?? [];
      for (let at = group.length - 1; at >= Math.max(0, group.length - MOST_TRIED); at--) {
        const item = group[at]!;
        if (taken.has(item) || (fits && !fits(item))) continue;
        group.splice(at, 1);
        taken.add(item);
        return item;
      }
    }
    return undefined;
  };
}
