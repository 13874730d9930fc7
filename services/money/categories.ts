import { desc } from 'drizzle-orm';

import { BUILT_IN_CATEGORIES, CATEGORY_ICONS, type CategoryKey } from '@/constants/categories';
import type { IconName } from '@/constants/icons';
import { derivedId } from '@/rules/ids';
import { categories, transactions, type Draft, type MoneyKind, type Row } from '@/schema';
import { addBuiltIn, save } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Phrase } from '@/types/phrase';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

/** How many of the latest transactions decide which categories are offered first. */
const RECENT = 200;

const builtIn = Object.entries(BUILT_IN_CATEGORIES).map(([key, category]) => ({
  key,
  id: derivedId('category', key),
  ...category,
}));

export const builtInCategoryId = (key: CategoryKey) => builtIn.find((category) => category.key === key)!.id;

export const seedCategories = (tx: Tx) => addBuiltIn(tx, categories, builtIn);

export interface CategoryLook {
  title: Phrase;
  icon: IconName;
}

export interface CategoryCard extends CategoryLook {
  id: string;
  kind: MoneyKind;
}

/** A category that was deleted keeps its name on old transactions, until it is deleted for ever. */
export const categoryLook = (row?: Pick<Row<typeof categories>, 'name' | 'nameEn' | 'icon'> | null): CategoryLook => ({
  title:
    row?.name || row?.nameEn ? { ta: row.name || row.nameEn, en: row.nameEn || row.name } : { key: 'money.noCategory' },
  icon: CATEGORY_ICONS.find((icon) => icon === row?.icon) ?? 'pricetag',
});

/** The categories used most of late come first, then the family's own, then the built-in ones in their order. */
export async function listCategories({ db }: Reader): Promise<CategoryCard[]> {
  const rows = await db.select().from(categories).where(live(categories));
  const recent = await db
    .select({ id: transactions.categoryId })
    .from(transactions)
    .where(live(transactions))
    .orderBy(desc(transactions.date))
    .limit(RECENT);
  const uses = groupBy(recent, ({ id }) => id);
  const usesOf = (id: string) => uses.get(id)?.length ?? 0;
  const placeOf = (id: string) => builtIn.findIndex((category) => category.id === id);
  return rows
    .sort((a, b) => usesOf(b.id) - usesOf(a.id) || placeOf(a.id) - placeOf(b.id))
    .map((row) => ({ id: row.id, kind: row.kind, ...categoryLook(row) }));
}

export const saveCategory = (book: Book, draft: Draft<typeof categories>) =>
  book.write(async (tx) => {
    const others = (await tx.db.select().from(categories).where(live(categories))).filter(
      ({ id, kind }) => kind === draft.kind && id !== draft.id,
    );
    for (const field of ['name', 'nameEn'] as const) {
      const name = draft[field]?.toLowerCase();
      if (name && others.some((other) => other[field].toLowerCase() === name))
        throw new Refusal('money.categoryExists', { field });
    }
    return save(tx, categories, draft);
  });
