import { and, eq } from 'drizzle-orm';

import { add, subtract, sum } from '@/rules/decimal';
import { totalsByUnit, yieldsOf } from '@/rules/farm';
import { crops, harvests, transactions, workDays, type MoneyKind, type Row } from '@/schema';
import { idsOf } from '@/services/db/follow';
import { newestRows } from '@/services/db/newestRows';
import { pageOf } from '@/services/db/paging';
import { among, findRecord, live, total } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import { earnings } from '@/services/wages/workDays';
import type { Money } from '@/types/money';
import type { DateCursor } from '@/types/paging';
import { groupBy } from '@/utils/collections';

import { cropCards, sownCursor } from './crops';
import { withStock } from './harvests';

/** A screenful of a field's seasons. */
const SEASONS_A_PAGE = 4;

type Part = 'sales' | 'otherIncome' | 'expenses' | 'labour';

function partOf({ kind, categoryId }: { kind: MoneyKind; categoryId: string }): Part {
  if (kind === 'income') return categoryId === builtInCategoryId('cropSale') ? 'sales' : 'otherIncome';
  return categoryId === builtInCategoryId('wages') ? 'labour' : 'expenses';
}

const resultsOf = (parts: readonly (Money & { part: Part })[]) =>
  [...groupBy(parts, ({ currency }) => currency)].map(([currency, group]) => {
    const of = (wanted: Part) => sum(group.filter(({ part }) => part === wanted).map(({ amount }) => amount));
    const [sales, otherIncome, expenses, labour] = [of('sales'), of('otherIncome'), of('expenses'), of('labour')];
    const cost = add(expenses, labour);
    return { currency, sales, otherIncome, expenses, labour, cost, profit: subtract(add(sales, otherIncome), cost) };
  });

/** Crops with their yield, stock and profit. A work day counts paid or not, and its payment never does. */
async function cropReports(reader: Reader, rows: readonly Row<typeof crops>[]) {
  const ids = idsOf(rows);
  const picked = await reader.db
    .select()
    .from(harvests)
    .where(and(live(harvests), among(harvests.cropId, ids)));
  const harvestsOf = groupBy(await withStock(reader, picked), (harvest) => harvest.cropId);

  const { cropId, currency, kind, categoryId } = transactions;
  const tagged = await reader.db
    .select({ cropId, currency, kind, categoryId, amount: total(transactions.amountMilli) })
    .from(transactions)
    .where(and(live(transactions), among(cropId, ids)))
    .groupBy(cropId, currency, kind, categoryId);
  const work = await earnings(reader, among(workDays.cropId, ids));
  const parts = [
    ...tagged.map((row) => ({ ...row, part: partOf(row) })),
    ...work.map((row) => ({ ...row, part: 'labour' as const })),
  ];
  const partsOf = groupBy(parts, (part) => part.cropId);

  return (await cropCards(reader, rows)).map((card) => {
    const reaped = [...(harvestsOf.get(card.id) ?? [])];
    const stock = reaped.flatMap(({ inStore, unit }) => (inStore === '0' ? [] : [{ quantity: inStore, unit }]));
    return {
      ...card,
      results: resultsOf(partsOf.get(card.id) ?? []),
      yields: yieldsOf(reaped, card.acres),
      inStore: totalsByUnit(stock),
    };
  });
}

export type CropReport = Awaited<ReturnType<typeof cropReports>>[number];

export async function cropReport(reader: Reader, id: string) {
  const row = await findRecord(reader, crops, id);
  return row && (await cropReports(reader, [row]))[0]!;
}

/** A field's crops, the latest sown first. */
export async function listSeasons(reader: Reader, fieldId: string, cursor: DateCursor | null) {
  const where = eq(crops.fieldId, fieldId);
  const rows = await newestRows(reader, crops, { date: crops.sownOn, where, cursor, limit: SEASONS_A_PAGE + 1 });
  const page = pageOf(rows, sownCursor, SEASONS_A_PAGE);
  return { ...page, items: await cropReports(reader, page.items) };
}
