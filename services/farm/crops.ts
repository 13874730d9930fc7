import { and, eq, lt, max } from 'drizzle-orm';

import { checkNotFuture } from '@/rules/checks';
import { daysBetween } from '@/rules/dates';
import { add, subtract, sum } from '@/rules/decimal';
import { yieldsOf } from '@/rules/farm';
import { crops, fields, harvests, transactions, workDays, type Draft, type Row } from '@/schema';
import { newestRows } from '@/services/db/newestRows';
import { pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { among, findRecord, live, recordsById, total } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { earnings } from '@/services/wages/workDays';
import type { DateCursor } from '@/types/paging';
import { byId, groupBy } from '@/utils/collections';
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

/** All crops, or one field's, the latest sown first. */
export async function listCrops(reader: Reader, { fieldId }: { fieldId?: string }, cursor: DateCursor | null) {
  const where = fieldId ? eq(crops.fieldId, fieldId) : undefined;
  const rows = await newestRows(reader, crops, { date: crops.sownOn, where, cursor });
  return pageOf(await cropCards(reader, rows), ({ sownOn, createdAt, id }) => ({ date: sownOn, createdAt, id }));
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

/** A crop with its yield and its profit. Labour comes from its work days, paid or not, and never from their payment. */
export async function cropReport(reader: Reader, id: string) {
  const row = await findRecord(reader, crops, id);
  if (!row) return null;
  const card = (await cropCards(reader, [row]))[0]!;
  const picked = await reader.db
    .select({ quantity: harvests.quantity, unit: harvests.unit })
    .from(harvests)
    .where(and(live(harvests), eq(harvests.cropId, id)));
  const tagged = await reader.db
    .select({ currency: transactions.currency, kind: transactions.kind, amount: total(transactions.amountMilli) })
    .from(transactions)
    .where(and(live(transactions), eq(transactions.cropId, id)))
    .groupBy(transactions.currency, transactions.kind);
  const work = await earnings(reader, eq(workDays.cropId, id));

  const parts = [...tagged, ...work.map((part) => ({ ...part, kind: 'labour' }))];
  const results = [...groupBy(parts, ({ currency }) => currency)].map(([currency, group]) => {
    const of = (kind: string) => sum(group.filter((part) => part.kind === kind).map(({ amount }) => amount));
    const [sales, expenses, labour] = [of('income'), of('expense'), of('labour')];
    const cost = add(expenses, labour);
    return { currency, sales, expenses, labour, cost, profit: subtract(sales, cost) };
  });
  return { ...card, results, yields: yieldsOf(picked, card.acres) };
}

export type CropReport = NonNullable<Awaited<ReturnType<typeof cropReport>>>;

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
