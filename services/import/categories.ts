import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { wordsIn } from '@/locales/words';
import { categories, MONEY_KINDS, type Draft, type MoneyKind } from '@/schema';
import type { Reader } from '@/services/db/types';
import { categoryResolver, otherCategoryId } from '@/services/money/categories';
import { byId } from '@/utils/collections';
import { remembered } from '@/utils/remembered';

import { freeId } from './freshRows';

/** Finds a category by either of its names, and drafts one that the book lacks. It never gives a deleted one. */
export async function categoryFinder(reader: Reader) {
  const all = await reader.db.select().from(categories).orderBy(categories.id);
  const rows = byId(all);
  const resolve = await categoryResolver(reader);
  const taken = new Set(rows.keys());
  const drafts: (Draft<typeof categories> & { id: string; name: string })[] = [];
  const ids = new Map<string, string>();
  const name = (kind: MoneyKind, names: string[], id: string) =>
    names.forEach((each) => ids.set(`${kind} ${each.toLowerCase()}`, id));

  // Live ones come last, so that they win a name.
  for (const row of [
    ...all.filter((each) => each.deletedAt && each.movedToId),
    ...all.filter((each) => !each.deletedAt),
  ])
    name(row.kind, [row.name, row.nameEn], resolve({ kind: row.kind, categoryId: row.id }));
  for (const kind of MONEY_KINDS) {
    const id = otherCategoryId(kind);
    name(kind, ['', ...Object.values(wordsIn).map(({ t }) => t('money.noCategory'))], id);
    if (rows.get(id)?.deletedAt)
      drafts.push({ ...BUILT_IN_CATEGORIES[kind === 'income' ? 'otherIncome' : 'otherExpense'], id });
  }

  function find(kind: MoneyKind, written: string) {
    const key = `${kind} ${written.toLowerCase()}`;
    if (!ids.has(key)) {
      ids.set(key, freeId(taken, 'category', key));
      drafts.push({ id: ids.get(key)!, kind, name: written, icon: kind === 'income' ? 'cash' : 'pricetag' });
    }
    return ids.get(key)!;
  }
  const finders = remembered((kind: MoneyKind) => remembered((written: string) => find(kind, written)));
  return {
    idOf: (kind: MoneyKind, written: string) => finders(kind)(written),
    nameOf: (id: string) => rows.get(id)?.name || rows.get(id)?.nameEn || '',
    drafts,
  };
}
