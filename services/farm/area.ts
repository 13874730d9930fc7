import { billAmount, litresPhrase } from '@/rules/milk';
import { crops, fields, harvests, livestock, milkBills, milkLogs, sales, shapeOf, SPECIES, type Row } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { newestRows } from '@/services/db/newestRows';
import { dateCursor } from '@/services/db/paging';
import { among, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';
import { sourcedTransactions } from '@/services/money/sourced';
import type { Dealing } from '@/types/feeds';
import { byId } from '@/utils/collections';

import { animalLine, withStatuses } from './animals';
import { cropCards } from './crops';
import { fieldLine } from './fields';
import { harvestLines } from './harvests';
import { milkBillReviewItems, milkBillLine, milkBillLines } from './milkBills';
import { asSale, saleFigure, saleFollowers } from './sales';

const animalLines = async (reader: Reader, rows: Row<typeof livestock>[]) =>
  (await withStatuses(reader, rows)).map((row) => animalLine(reader, row));

async function saleLines(reader: Reader, rows: Row<typeof sales>[]): Promise<Dealing[]> {
  const produce = await recordsById(
    reader,
    harvests,
    rows.map((row) => row.harvestId),
  );
  const animals = await recordsById(
    reader,
    livestock,
    rows.map((row) => row.livestockId),
  );
  const lineOf = byId([
    ...(await harvestLines(reader, [...produce.values()])),
    ...(await animalLines(reader, [...animals.values()])),
  ]);
  return rows.map((row) => ({
    icon: 'cash',
    tone: 'good',
    title: { key: 'farm.sold' },
    ...lineOf.get(row.harvestId ?? row.livestockId ?? ''),
    ...saleFigure(asSale(row)),
    ...dateCursor(row),
  }));
}

export const farmArea: Area = {
  followers: [
    ...saleFollowers,
    ...sourcedTransactions(milkBills, {}, (bill) => ({
      kind: 'income',
      categoryId: builtInCategoryId('milkSale'),
      date: bill.toDate,
      amount: billAmount(bill),
      currency: bill.currency,
      personId: bill.buyerId,
    })),
  ],

  records: [
    recordKind(fields, { label: 'farm.fields', searchable: true, lines: (_, rows) => rows.map(fieldLine) }),
    recordKind(crops, {
      label: 'farm.crops',
      searchable: true,
      lines: async (reader, rows) =>
        (await cropCards(reader, rows)).map(({ id, crop, field, sownOn, status }) => ({
          id,
          icon: 'mdi:sprout',
          tone: 'good',
          title: crop,
          detail: [field, { key: `farm.${status}` }],
          date: sownOn,
          link: { screen: 'Crop', params: { id } },
        })),
    }),
    recordKind(harvests, { label: 'farm.harvests', searchable: true, lines: harvestLines }),
    recordKind(livestock, {
      label: 'farm.livestock',
      searchable: true,
      types: SPECIES.map((species) => [species, `farm.${species}`]),
      lines: animalLines,
    }),
    recordKind(sales, { label: 'farm.sold', searchable: true, lines: saleLines }),
    recordKind(milkLogs, {
      label: 'farm.milkLog',
      async lines(reader, rows) {
        const animalOf = await recordsById(
          reader,
          livestock,
          rows.map((row) => row.livestockId),
        );
        return rows.map(({ id, livestockId, date, session, litres }) => ({
          id,
          date,
          icon: 'water',
          tone: 'good',
          title: [animalOf.get(livestockId)?.tag, litresPhrase(litres)],
          detail: { key: `farm.${session}` },
          link: { screen: 'MilkSheet', params: { date } },
        }));
      },
    }),
    recordKind(milkBills, { label: 'farm.milkBills', lines: milkBillLines }),
  ],

  async dealings(reader, { personIds, ...page }) {
    const boughtFrom = <Table extends typeof sales | typeof milkBills>(table: Table) =>
      newestRows(reader, table, { ...page, date: shapeOf(table).date!.column, where: among(table.buyerId, personIds) });
    return [
      ...(await saleLines(reader, await boughtFrom(sales))),
      ...(await boughtFrom(milkBills)).map((bill) => milkBillLine(bill)),
    ];
  },

  reviewItems: milkBillReviewItems,
};
