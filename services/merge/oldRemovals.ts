// Format 1 kept a sale or a payout in its parent's columns. Once the parent's earlier versions had expired, nothing
// showed that an edit had removed one.
import { hasRivals, isOld, millisecondsOf, readEdits } from '@/rules/edits';
import { shapeOf, syncPeers, type RecordTable, type StoredRow } from '@/schema';
import { SPLIT_OFF } from '@/schema/migrations/editStamps';
import { reviseRows } from '@/services/db/records';
import { contentOf } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';

import { replacedInUnit, writtenValues } from './assumedRows';
import { heldRows, type HeldRow } from './held';
import { findTable } from './travelling';

/** The time of the oldest version of a row that is known, if that is a format-1 edit. What it changed is unknown. */
function untracedEditAt(table: RecordTable, row: StoredRow) {
  const times = readEdits(shapeOf(table), row).groups.flatMap((group) => group.filter(isOld).map(({ at }) => at));
  const oldest = Math.min(...times);
  return times.length > 0 && oldest > millisecondsOf(row.createdAt) ? oldest : 0;
}

/** When this phone may have removed an event that has just arrived, by an edit that the event's side never saw. */
async function removedAt(tx: Tx, table: RecordTable, { row, origin }: HeldRow) {
  const shape = shapeOf(table);
  const link = shape.fields.find(({ owner, name }) => owner && row[name]);
  if (!link || hasRivals(row) || !readEdits(shape, row).groups[0]!.every(isOld)) return null;
  const parents = link.target as RecordTable;
  const [parent] = (await heldRows(tx, parents, [row[link.name]], 'id', '+deletedAt is null')).values();
  const ours = parent && (parent.seq > tx.after ? (await replacedInUnit(tx, parent.row.id))[0] : parent.row);
  if (!ours || (await replacedInUnit(tx, row.id)).length > 0) return null;

  const at = new Date(untracedEditAt(parents, ours)).toISOString();
  const peer = (await tx.db.select().from(syncPeers)).find(({ deviceId }) => deviceId === origin);
  return at > row.updatedAt || (peer && at > peer.lastSyncAt) ? at : null;
}

/** Such an event counts, as a conflict. Gives the number of those. */
export async function askAboutOldRemovals(tx: Tx) {
  let count = 0;
  for (const table of SPLIT_OFF.map((name) => findTable(name)!)) {
    const doubtful = [];
    for (const held of (
      await heldRows(tx, table, await writtenValues(tx, table, 'id', '+deletedAt is null'))
    ).values()) {
      const deletedAt = await removedAt(tx, table, held);
      if (deletedAt) doubtful.push({ id: held.row.id, deletedAt });
    }
    await reviseRows(tx, table, doubtful, ({ deletedAt }, row) => ({
      deletedAt: null,
      content: contentOf(table, row!),
      always: true,
      rivals: [{ at: millisecondsOf(deletedAt), values: { deletedAt } }],
    }));
    count += doubtful.length;
  }
  return count;
}
