// Rows merge without their bytes. This sees that a row which ends up live has them.
import { isErased } from '@/rules/edits';
import type { RecordTable, StoredRow } from '@/schema';
import { dropBytesAside, setBytesAside, withBytes } from '@/services/db/bytes';
import type { Tx } from '@/services/db/types';

import type { Source } from './held';

export function keepingBytes(tx: Tx, source: Source) {
  const untilTheEnd: string[] = [];
  return {
    /** Gives the merged row as it is to be written. A live version that lost to "delete for ever" may yet be rescued. */
    async prepare(table: RecordTable, row: StoredRow, theirs: StoredRow, ours?: StoredRow) {
      if (!isErased(row)) return ours && !isErased(ours) ? row : withBytes(table, row, theirs);
      const liveThere = !theirs.deletedAt;
      if (!liveThere && (!ours || ours.deletedAt)) return row;
      await setBytesAside(tx, table, row.id, liveThere ? theirs : undefined);
      // What a backup held is offered to the user after the merge, so it waits for the next launch.
      if (source.deviceId || !liveThere) untilTheEnd.push(row.id);
      return row;
    },
    async finish() {
      if (untilTheEnd.length > 0) await dropBytesAside(tx, untilTheEnd);
    },
  };
}
