import { billAmount, litresPhrase } from '@/rules/milk';
import { crops, fields, harvests, livestock, milkBills, milkLogs, SPECIES } from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { newestRows } from '@/services/db/newestRows';
import { among, recordsById } from '@/services/db/sql';
import { builtInCategoryId } from '@/services/money/categories';
import { sourcedTransactions } from '@/services/money/sourced';
import type { Dealing } from '@/types/feeds';
import type { Line } from '@/types/line';

import { animalLine } from './animals';
import { cropCards } from './crops';
import { fieldLine } from './fields';
import { harvestLines } from './harvests';
import { milkBillReviewItems, milkBillLine, milkBillLines } from './milkBills';
import { saleIncome } from './sales';

const onDayOfSale = (line: Line, { soldOn, createdAt }: { soldOn: string | null; createdAt: string }): Dealing[] =>
  soldOn ? [{ ...line, date: soldOn, createdAt }] : [];

export const farmArea: Area = {
  followers: [
    ...sourcedTransactions(harvests, {}, (row) =>
      saleIncome(row, { categoryId: builtInCategoryId('cropSale'), cropId: row.cropId }),
    ),
    ...sourcedTransactions(livestock, {}, (row) =>
      saleIncome(row, { categoryId: builtInCategoryId('animalSale'), note: row.tag }),
    ),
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
      lines: (reader, rows) => rows.map((row) => animalLine(reader, row)),
    }),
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
    const boughtFrom = <Table extends typeof harvests | typeof livestock | typeof milkBills>(table: Table) => {
      const date = 'soldOn' in table ? table.soldOn : table.toDate;
      return newestRows(reader, table, { ...page, date, where: among(table.buyerId, personIds) });
    };
    const produce = await boughtFrom(harvests);
    return [
      ...(await harvestLines(reader, produce)).flatMap((line, index) => onDayOfSale(line, produce[index]!)),
      ...(await boughtFrom(livestock)).flatMap((row) => onDayOfSale(animalLine(reader, row), row)),
      ...(await boughtFrom(milkBills)).map((bill) => milkBillLine(bill)),
    ];
  },

  reviewItems: milkBillReviewItems,
};
