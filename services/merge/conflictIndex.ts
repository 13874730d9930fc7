import { hasRivals } from '@/rules/edits';
import { isInConflict } from '@/rules/merging';
import { nameOf, openConflicts, recordTables, shapeOf, type StoredRow } from '@/schema';
import { follow, idsOf } from '@/services/db/follow';
import { among } from '@/services/db/sql';

type StoredChange = { id: string; before?: StoredRow; after?: StoredRow };

/** A conflict is kept in its row. These list the rows that have one. */
export const conflictFollowers = recordTables.map((table) =>
  follow(table, async (tx, all) => {
    const changes = (all as StoredChange[]).filter(
      ({ before, after }) => (before && hasRivals(before)) || (after && hasRivals(after)),
    );
    if (changes.length === 0) return;
    await tx.local.delete(openConflicts).where(among(openConflicts.id, idsOf(changes)));
    const open = changes.flatMap(({ id, after }) =>
      after && isInConflict(shapeOf(table), after)
        ? [{ id, tableName: nameOf(table), updatedAt: after.updatedAt }]
        : [],
    );
    if (open.length > 0) await tx.local.insert(openConflicts).values(open);
  }),
);
