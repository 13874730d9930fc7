import { and, eq, lt, max } from 'drizzle-orm';

import { checkNotFuture } from '@/rules/checks';
import { daysBetween } from '@/rules/dates';
import { crops, fields, harvests, type Draft, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { among, live, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { DateCursor } from '@/types/paging';
import { byId } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

export async function cropCards(reader: Reader, rows: readonly Row<typeof crops>[]) {
  const fieldOf = await recordsById(
    reader,
    fields,
    rows.map((row) => row.fieldId),
  );
  const finished = rows.filter((row) => row.status !== 'growing').map(({ id }) => id);
  const lastHarvests = byId(
    await reader.db
      .select({ id: harvests.cropId, date: max(harvests.date) })
      .from(harvests)
      .where(and(live(harvests), among(harvests.cropId, finished)))
      .groupBy(harvests.cropId),
  );
  return rows.map((row) => {
    const field = fieldOf.get(row.fieldId);
    const until = row.status === 'growing' ? reader.today() : lastHarvests.get(row.id)?.date;
    return {
      ...row,
      field: field?.name ?? '',
      acres: field?.areaAcres ?? '0',
      /** Days from sowing to today, or to the last harvest once it has stopped growing. */
      age: until ? Math.max(0, daysBetween(row.sownOn, until)) : null,
    };
  });
}

export type CropCard = Awaited<ReturnType<typeof cropCards>>[number];

const growingRows = ({ db }: Reader) =>
  db
    .select()
    .from(crops)
    .where(and(live(crops), eq(crops.status, 'growing')))
    .orderBy(crops.sownOn);

export const growingCrops = async (reader: Reader) => cropCards(reader, await growingRows(reader));

export const sownCursor = ({ sownOn, createdAt, id }: Row<typeof crops>) => ({ date: sownOn, createdAt, id });

/** The latest sown first. */
export async function listCrops(reader: Reader, _: void, cursor: DateCursor | null) {
  const rows = await newestRows(reader, crops, { date: crops.sownOn, cursor });
  return pageOf(await cropCards(reader, rows), sownCursor);
}

/** What a record can be tagged to: the growing crops, then the latest others, and the one it already has. */
export async function cropChoices(reader: Reader, chosenId: string) {
  const rows = [
    ...(await growingRows(reader)),
    ...(await newestRows(reader, crops, { date: crops.sownOn, cursor: null })),
    ...(await recordsById(reader, crops, [chosenId || null])).values(),
  ];
  return cropCards(reader, [...byId(rows).values()]);
}

export const saveCrop = (book: Book, draft: Draft<typeof crops>) =>
  book.write(async (tx) => {
    checkNotFuture('sownOn', draft.sownOn, tx.today());
    const [earlier] = await tx.db
      .select({ day: harvests.date })
      .from(harvests)
      .where(and(live(harvests), eq(harvests.cropId, draft.id ?? ''), lt(harvests.date, draft.sownOn)))
      .limit(1);
    if (earlier) throw new Refusal('farm.sownAfterHarvest', { field: 'sownOn', values: { date: earlier } });
    return save(tx, crops, draft);
  });
