import type { TextKey } from '@/locales';
import { nameOf, recordTables } from '@/schema';
import { recordKinds } from '@/services/anyRecord';
import type { SqlQuery } from '@/types/device/storage';

import { isOwnRecord } from '@/services/merge/travelling';
import { valueOf } from './file';

/** How many records the book or the attached backup holds, in all and under each heading. */
export async function countRecords(query: SqlQuery, schema: 'main' | 'backup') {
  const kinds = recordKinds();
  const counts = new Map<TextKey, number>(kinds.map(({ label }) => [label, 0]));
  let total = 0;
  for (const table of recordTables) {
    const count = Number(
      await valueOf(query, `select count(*) from ${schema}."${nameOf(table)}" where ${isOwnRecord(table)}`),
    );
    const label = kinds.find((kind) => kind.table === table)?.label ?? 'common.other';
    counts.set(label, (counts.get(label) ?? 0) + count);
    total += count;
  }
  return { total, byKind: [...counts].filter(([, count]) => count > 0).map(([label, count]) => ({ label, count })) };
}
