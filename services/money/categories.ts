import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { BUILT_IN_CATEGORIES, CATEGORY_ICONS, FARM_CATEGORIES, type CategoryKey } from '@/constants/categories';
import type { IconName } from '@/constants/icons';
import { derivedId } from '@/rules/ids';
import {
  categories,
  EPOCH,
  MONEY_KINDS,
  references,
  settings,
  shapeOf,
  transactions,
  type Draft,
  type MoneyKind,
  type RecordTable,
  type Row,
} from '@/schema';
import { recordKind } from '@/services/area';
import type { Dependency } from '@/services/db/derive';
import { idsOf } from '@/services/db/follow';
import { addBuiltIn, bringBack, remove, reviseRows, save, update } from '@/services/db/records';
import { contentOf, readRows } from '@/services/db/rows';
import { among, findRecord, live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import type { Phrase } from '@/types/phrase';
import { byId, distinct, groupBy } from '@/utils/collections';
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
    const old = draft.id ? await findRecord(tx, categories, draft.id) : null;
    if (old && old.kind !== draft.kind && (await entriesUnder(tx, old.id)).some(({ rows }) => rows.length > 0))
      throw new Refusal('errors.categoryInUse', { field: 'kind' });
    return save(tx, categories, draft);
  });

interface Entry {
  kind: MoneyKind;
  categoryId?: string | null;
}

/** Gives the category that an entry goes under: its own, the one that a deleted one was moved to, or else "Other". */
export async function categoryResolver({ db }: Reader) {
  const { id, deletedAt, movedToId } = categories;
  const rows = byId(await db.select({ id, kind: categories.kind, deletedAt, movedToId }).from(categories));
  return ({ kind, categoryId }: Entry) => {
    let row = rows.get(categoryId ?? '');
    // Two phones can each move one category into the other.
    for (let steps = rows.size; row?.deletedAt && steps > 0; steps--) row = rows.get(row.movedToId ?? '');
    return row?.kind === kind && !row.deletedAt ? row.id : otherCategoryId(kind);
  };
}

/** Finds the sources of the entries for which `categoryResolver` may now answer otherwise. */
export const whenCategoriesMove: Dependency = {
  table: categories,
  async sourceIds({ db }, changes) {
    const reopened = changes.filter(({ before, after }) => before && (before.deletedAt || before.kind !== after?.kind));
    const under = idsOf([...changes.filter(({ after }) => after?.deletedAt !== null), ...reopened]);
    if (reopened.length > 0) {
      // Its entries were put wherever it pointed, or under "Other".
      const rows = [...reopened.map(({ before }) => before), ...(await db.select().from(categories))];
      under.push(...distinct(rows.map((row) => row?.movedToId as string | null)), ...MONEY_KINDS.map(otherCategoryId));
    }
    if (under.length === 0) return [];
    const { sourceId, categoryId } = transactions;
    const sourced = and(live(transactions), among(categoryId, under), sql`+${sourceId} is not null`);
    return distinct((await db.select({ sourceId }).from(transactions).where(sourced)).map((row) => row.sourceId));
  },
};

/** The live category to save a new entry under. In a book whose "Other" was deleted, that comes back. */
export async function liveCategoryId(tx: Tx, entry: Entry) {
  const own = (await readRows(tx, categories, distinct([entry.categoryId]))).get(entry.categoryId ?? '');
  if (own?.kind === entry.kind && !own.deletedAt) return own.id;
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

/** Sourced entries are left out: their followers place them. */
const entriesUnder = ({ db }: Reader, categoryId: string) =>
  Promise.all(
    FILED_UNDER.map(async ({ table, column }) => {
      const { source } = shapeOf(table);
      const where = and(live(table), among(sql.identifier(column), [categoryId]), source && isNull(source.column));
      return { table, column, rows: (await db.select({ id: table.id }).from(table).where(where)) as { id: string }[] };
    }),
  );

async function moveEntries(tx: Tx, fromId: string, toId: string) {
  for (const { table, column, rows } of await entriesUnder(tx, fromId))
    await reviseRows(tx, table, rows, (_, old) => ({
      deletedAt: null,
      content: contentOf(table, { [column]: toId }, old),
    }));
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

export const deleteCategory = (book: Book, { id, moveToId }: { id: string; moveToId: string }) =>
  book.write((tx) => moveCategory(tx, id, moveToId));

/** For a record that has come back after its category was moved, or deleted for ever. */
export async function keepUnderLiveCategory(tx: Tx, table: RecordTable, row: Row<RecordTable>) {
  for (const { column } of FILED_UNDER.filter((reference) => reference.table === table)) {
    const categoryId = row[column] as string | null;
    const category = (await recordsById(tx, categories, [categoryId])).get(categoryId ?? '');
    if (!category?.deletedAt) continue;
    // One that was deleted for ever has lost its kind.
    const kind = MONEY_KINDS.find((each) => each === row.kind) ?? category.kind;
    await update(tx, table, row.id as string, { [column]: await liveCategoryId(tx, { kind, categoryId }) });
  }
}

function refuseIfOther({ id, kind }: Row<typeof categories>) {
  if (id === otherCategoryId(kind)) throw new Refusal('errors.otherCategory');
}

/** Entries that another phone wrote under a moved category go where the rest went. */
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
