import type { RecordTable } from '@/schema';
import type { Area } from '@/services/area';

/** A unit of work is handed the areas, so merge code can reach their hooks and an area can still call merge code. */
export const kindIn = (areas: readonly Area[], table: RecordTable) =>
  areas.flatMap((area) => area.records ?? []).find((kind) => kind.table === table);
