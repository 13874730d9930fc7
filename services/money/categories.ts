import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';

import { BUILT_IN_CATEGORIES, CATEGORY_ICONS, FARM_CATEGORIES, type CategoryKey } from '@/constants/categories';
import type { IconName } from '@/constants/icons';
import { derivedId } from '@/rules/ids';
import {
  categories,
  EPOCH,
  references,
  settings,
  shapeOf,
  transactions,
  type Draft,
  type MoneyKind,
  type Row,
} from '@/schema';
import { recordKind } from '@/services/area';
import type { Dependency } from '@/services/db/derive';
import { addBuiltIn, bringBack, remove, reviseRows, save, update } from '@/services/db/records';
import { contentOf } from '@/services/db/rows';
import { findRecord, live } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Phrase } from '@/types/phrase';
import { byId, groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

/** How many of the latest transactions decide which categories are offered first. */
const RECENT = 200;

const builtIn = Object.entries(BUILT_IN_CATEGORIES).map(([key, category]) => ({
  key,
  id: derivedId('category', key),
  ...category,
}));

export const builtInCategoryId = (key: CategoryKey) => builtIn.find((category) => category.key === key)!.id;

/** "Other", which takes the entries that have no category. */
export const otherCategoryId = (kind: MoneyKind) =>
  builtInCategoryId(kind === 'income' ? 'otherIncome' : 'otherExpense');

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

/**
 * The categories used most of late come first, then the family's own, then the built-in ones in their order. For a
 * family with no farm, the farm's come last.
 */
export async function listCategories({ db }: Reader): Promise<CategoryCard[]> {
  const rows = await db.select().from(categories).where(live(categories));
  const recent = await db
    .select({ id: transactions.categoryId })
    .from(transactions)
    .where(live(transactions))
    .orderBy(desc(transactions.date))
    .limit(RECENT);
  const uses = groupBy(recent, ({ id }) => id);
  const placeOf = (id: string) => builtIn.findIndex((category) => category.id === id);
  const [phone] = await db.select({ farming: settings.farming }).from(settings);
  const unwanted = phone?.farming ? [] : FARM_CATEGORIES.map(builtInCategoryId);
  const rankOf = (id: string) => (unwanted.includes(id) ? -1 : (uses.get(id)?.length ?? 0));
  return rows
    .sort((a, b) => rankOf(b.id) - rankOf(a.id) || placeOf(a.id) - placeOf(b.id))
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

interface Entry {
  kind: MoneyKind;
  categoryId?: string | null;
}

/** Gives the category that an entry goes under: its own, the one that a deleted one was moved to, or else "Other". */
export async function categoryResolver({ db }: Reader) {
  const { id, deletedAt, movedToId } = categories;
  const rows = byId(await db.select({ id, deletedAt, movedToId }).from(categories));
  return ({ kind, categoryId }: Entry) => {
    let row = rows.get(categoryId ?? '');
    // Two phones can each move one category into the other.
    for (let steps = rows.size; row?.deletedAt && steps > 0; steps--) row = rows.get(row.movedToId ?? '');
    return row && !row.deletedAt ? row.id : otherCategoryId(kind);
  };
}

/** The changes after which `categoryResolver` may answer otherwise. */
export const whenCategoriesMove: Dependency = {
  table: categories,
  matters: ({ before, after }) => !!(before?.deletedAt || after?.deletedAt),
};

/** The live category to save a new entry under. In a book whose "Other" was deleted, that comes back. */
export async function liveCategoryId(tx: Tx, entry: Entry) {
  if (entry.categoryId && (await findRecord(tx, categories, entry.categoryId))) return entry.categoryId;
  const id = (await categoryResolver(tx))(entry);
  const [row] = await tx.db.select().from(categories).where(eq(categories.id, id));
  if (row?.deletedAt === EPOCH)
    await save(
      tx,
      categories,
      builtIn.find((category) => category.id === id)!,
    );
  else await bringBack(tx, categories, [id]);
  return id;
}

/** What is part of a category, such as its spending limit, goes with it and is not moved. */
const FILED_UNDER = references.filter(
  ({ table, target, owned }) => target === categories && table !== target && !owned,
);

/** Sourced entries are left to their followers. */
async function moveEntries(tx: Tx, fromId: string, toId: string) {
  for (const { table, column } of FILED_UNDER) {
    const { fields, source } = shapeOf(table);
    const under = eq(fields.find(({ name }) => name === column)!.column, fromId);
    const rows = await tx.db
      .select({ id: table.id })
      .from(table)
      .where(and(live(table), under, source && isNull(source.column)));
    await reviseRows(tx, table, rows as { id: string }[], (_, old) => ({
      deletedAt: null,
      content: contentOf(table, { [column]: toId }, old),
    }));
  }
}

/** Deletes a category, and gives its entries to a live one of the same kind. */
export async function moveCategory(tx: Tx, fromId: string, toId: string) {
  const [from, to] = [await findRecord(tx, categories, fromId), await findRecord(tx, categories, toId)];
  if (!from || !to) throw new Refusal('errors.gone');
  if (fromId === toId || from.kind !== to.kind) throw new Refusal('errors.choose');
  refuseIfOther(from);
  await moveEntries(tx, fromId, toId);
  await update(tx, categories, fromId, { movedToId: toId });
  await remove(tx, categories, [fromId]);
  return fromId;
}

function refuseIfOther({ id, kind }: Row<typeof categories>) {
  if (id === otherCategoryId(kind)) throw new Refusal('errors.otherCategory');
}

/** Entries that have come under a category after it was moved, from another phone or the bin, go where the rest went. */
export async function moveLateEntries(tx: Tx) {
  const moved = await tx.db
    .select()
    .from(categories)
    .where(and(isNotNull(categories.deletedAt), isNotNull(categories.movedToId)));
  if (moved.length === 0) return;
  const resolve = await categoryResolver(tx);
  for (const { id, kind } of moved) await moveEntries(tx, id, resolve({ kind, categoryId: id }));
}

export const categoryKind = recordKind(categories, {
  label: 'money.categories',
  lines: (_, rows) =>
    rows.map((row) => ({
      id: row.id,
      tone: 'plain',
      ...categoryLook(row),
      link: { screen: 'CategoryForm', params: { id: row.id } },
    })),
  async guard(_, row, action) {
    if (action === 'delete') refuseIfOther(row);
  },
});
