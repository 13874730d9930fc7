import { and, count } from 'drizzle-orm';

import { sum } from '@/rules/decimal';
import { harvests, livestock } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

import { hasStatus } from './animals';
import { growingCrops } from './crops';
import { readFields } from './fields';

export async function farmHub(reader: Reader) {
  const fields = await readFields(reader);
  const [herd] = await reader.db
    .select({ size: count() })
    .from(livestock)
    .where(and(live(livestock), hasStatus('active')));
  const [lastHarvest] = await newestRows(reader, harvests, { date: harvests.date, cursor: null, limit: 1 });
  return {
    fields: fields.length,
    acres: sum(fields.map((field) => field.areaAcres)),
    growing: await growingCrops(reader),
    animals: herd?.size ?? 0,
    lastHarvest,
  };
}

export type FarmHub = Awaited<ReturnType<typeof farmHub>>;
