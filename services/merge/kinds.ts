import type { RecordTable } from '@/schema';
import type { Area } from '@/services/area';
import type { Tx } from '@/services/db/types';

/** A unit of work is handed the areas, so merge code can reach their hooks and an area can still call merge code. */
export const kindIn = (areas: readonly Area[], table: RecordTable) =>
  areas.flatMap((area) => area.records ?? []).find((kind) => kind.table === table);

/** For the end of a merge, and of an answer to one of its questions. */
export async function mendAreas(tx: Tx) {
  for (const area of tx.areas as Area[]) await area.afterMerge?.(tx);
}
