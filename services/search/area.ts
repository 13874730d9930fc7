import { nameOf, searchBacklog, searchIndex, searchKeys, searchLayout, type RecordTable } from '@/schema';
import type { Area } from '@/services/area';
import { follow } from '@/services/db/follow';
import { FORMAT } from '@/services/db/migrate';
import { emptyDerivedTables } from '@/services/db/rebuild';
import type { Follower } from '@/services/db/types';
import { distinct } from '@/utils/collections';

import { indexLater, leaveMergingToBacklog, reindexChanged, reindexRedated } from './indexing';
import { layoutOf, numberedTables } from './layout';
import { TERMS_VERSION } from './terms';

function followersFor(table: RecordTable): Follower[] {
  const own = follow(table, (tx, changes) => reindexChanged(tx, table, changes));
  const { datedBy } = layoutOf(table);
  return datedBy ? [own, follow(datedBy.target, (tx, changes) => reindexRedated(tx, table, changes))] : [own];
}

/** Keeps the index of what these areas mark as searchable, and of the tables that label it. */
export function searchArea(areas: Area[]): Area {
  const searchable = areas.flatMap((area) => area.records ?? []).flatMap((kind) => (kind.searchable ? kind.table : []));
  const tables = distinct(
    searchable.flatMap((table) => [table, ...layoutOf(table).labels.map(({ target }) => target)]),
  );
  const layout = JSON.stringify([FORMAT, TERMS_VERSION, numberedTables, tables.map(nameOf).sort()]);
  return {
    followers: tables.flatMap(followersFor),
    // A migration may renumber rows, and a release may search more tables than the last.
    async seed(tx) {
      const [built] = await tx.db.select().from(searchLayout);
      if (built?.layout === layout) return;
      await leaveMergingToBacklog(tx);
      if (built) {
        await emptyDerivedTables(tx, [searchIndex, searchKeys, searchBacklog]);
        for (const table of tables) await indexLater(tx, table);
      }
      await tx.local.delete(searchLayout);
      await tx.local.insert(searchLayout).values({ layout });
    },
  };
}
