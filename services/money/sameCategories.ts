import { categories, type Row } from '@/schema';
import { update } from '@/services/db/records';
import { live } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';
import { moveReferences } from '@/services/merge/twins/join';

import { moveCategory, moveLateEntries, otherCategoryId } from './categories';

type Category = Row<typeof categories>;

const namesOf = ({ kind, name, nameEn }: Category) =>
  [name, nameEn].filter(Boolean).map((each) => `${kind} ${each.toLowerCase()}`);

const isOther = ({ id, kind }: Category) => Number(id === otherCategoryId(kind));

/** After a merge, two categories of one name become the older one. */
export async function joinSameCategories(tx: Tx) {
  const rows = tx.written.has(categories)
    ? await tx.db.select().from(categories).where(live(categories)).orderBy(categories.createdAt, categories.id)
    : [];
  const byName = new Map<string, Category>();
  for (const row of rows.sort((a, b) => isOther(b) - isOther(a))) {
    const kept = namesOf(row).flatMap((name) => byName.get(name) ?? [])[0] ?? row;
    for (const name of namesOf(row)) if (!byName.has(name)) byName.set(name, kept);
    if (kept === row) continue;
    await update(tx, categories, kept.id, { name: kept.name || row.name, nameEn: kept.nameEn || row.nameEn });
    await moveCategory(tx, row.id, kept.id);
    await moveReferences(tx, categories, new Map([[row.id, kept.id]]));
  }
  await moveLateEntries(tx);
}
