import { and, gt } from 'drizzle-orm';

import { nameOf, searchLayout, type RecordTable } from '@/schema';
import type { Area } from '@/services/area';
import { follow } from '@/services/db/follow';
import { FORMAT } from '@/services/db/migrate';
import { live } from '@/services/db/sql';
import type { Tx } from '@/services/db/types';
import { distinct } from '@/utils/collections';

import { emptyIndex, fileRows, refileRows } from './filing';
import { indexed, numberedTables } from './indexed';

const BATCH = 500;

async function rebuild(tx: Tx, tables: RecordTable[]) {
  await emptyIndex(tx);
  for (const table of tables) {
    for (let seen: unknown = ''; seen !== undefined;) {
      const rows = await tx.db
        .select()
        .from(table)
        .where(and(live(table), gt(table.id, seen)))
        .orderBy(table.id)
        .limit(BATCH);
      await fileRows(tx, table, rows);
      seen = rows[BATCH - 1]?.id;
    }
  }
}

/** Keeps the index of what these areas mark as searchable, and of the tables that label it. */
export function searchArea(areas: Area[]): Area {
  const searchable = areas.flatMap((area) => area.records ?? []).flatMap((kind) => (kind.searchable ? kind.table : []));
  const tables = distinct(searchable.flatMap((table) => [table, ...indexed(table).labels.map(({ target }) => target)]));
  const layout = JSON.stringify([FORMAT, numberedTables, tables.map(nameOf).sort()]);
  return {
    followers: tables.map((table) => follow(table, (tx, changed) => refileRows(tx, table, changed))),
    // A migration may renumber rows, and a release may search more tables than the last.
    async seed(tx) {
      const [built] = await tx.db.select().from(searchLayout);
      if (built?.layout === layout) return;
      if (built) await rebuild(tx, tables);
      await tx.local.delete(searchLayout);
      await tx.local.insert(searchLayout).values({ layout });
    },
  };
}
