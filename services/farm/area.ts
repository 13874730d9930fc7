import { and } from 'drizzle-orm';

import { beforeDay } from '@/rules/dues';
import { unitName } from '@/rules/farm';
import { litresPhrase } from '@/rules/milk';
import {
  ANIMAL_EVENT_KINDS,
  animalEvents,
  crops,
  fields,
  harvests,
  livestock,
  milkBills,
  milkLogs,
  sales,
  shapeOf,
  SPECIES,
} from '@/schema';
import { recordKind, type Area } from '@/services/area';
import { newestRows } from '@/services/db/newestRows';
import { among, ownersLive, recordsById } from '@/services/db/sql';

import { herdDues } from './animalDues';
import { animalEventFollowers, animalEventLines, answerDryOff, birthReviewItems } from './animalEvents';
import { animalLines, withStates } from './animals';
import { keepYoungInStep, youngWithoutRecords } from './births';
import { cropCards } from './crops';
import { fieldLine } from './fields';
import { endCropIfReaped, harvestLines, harvestReviewItems, reopenCropOnDelete } from './harvests';
import { monthlyMilkFollower } from './lactations';
import { milkSlotId } from './milk';
import { milkBillReviewItems, milkBillLine, milkBillLines } from './milkBills';
import { milkBillFollowers } from './milkMoney';
import { refuseIfSoldSince, saleFollowers, saleId, saleLines } from './sales';

export const farmArea: Area = {
  followers: [...saleFollowers, ...milkBillFollowers, ...animalEventFollowers, monthlyMilkFollower],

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
    recordKind(harvests, {
      label: 'farm.harvests',
      searchable: true,
      lines: harvestLines,
      guard: reopenCropOnDelete,
      afterwards: endCropIfReaped,
      exporting: { valueWord: (field, value) => (field === 'unit' ? unitName(value) : undefined) },
    }),
    recordKind(livestock, {
      label: 'farm.livestock',
      searchable: true,
      types: SPECIES.map((species) => [species, `farm.${species}`]),
      lines: animalLines,
      exporting: { shown: async (reader, rows) => (await withStates(reader, rows)) as typeof rows },
    }),
    recordKind(animalEvents, {
      label: 'farm.animalEvents',
      searchable: true,
      types: ANIMAL_EVENT_KINDS.map((kind) => [kind, `farm.is_${kind}`]),
      lines: animalEventLines,
      guard: keepYoungInStep,
      takesWith: async (reader, birth) => ({
        label: 'farm.livestock',
        lines: await animalLines(reader, await youngWithoutRecords(reader, birth)),
      }),
      answer: answerDryOff,
    }),
    recordKind(sales, {
      label: 'farm.sold',
      searchable: true,
      lines: saleLines,
      async guard(tx, row, action) {
        if (action === 'bringBack' && row.deletedAt) await refuseIfSoldSince(tx, row);
      },
      idOf: ({ id, harvestId, livestockId, quantity }) => (quantity ? id : saleId(livestockId ?? harvestId ?? id)),
    }),
    recordKind(milkLogs, {
      label: 'farm.milkLog',
      idOf: milkSlotId,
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
      newestRows(reader, table, {
        ...page,
        date: shapeOf(table).date!.column,
        where: and(among(table.buyerId, personIds), ownersLive(table)),
      });
    return [
      ...(await saleLines(reader, await boughtFrom(sales), 'buyer')),
      ...(await boughtFrom(milkBills)).map((bill) => milkBillLine(bill)),
    ];
  },

  agenda: herdDues,
  overdue: (reader) => herdDues(reader, beforeDay(reader.today())),
  reviewItems: async (reader) => [
    ...(await milkBillReviewItems(reader)),
    ...(await harvestReviewItems(reader)),
    ...(await birthReviewItems(reader)),
  ],
};
