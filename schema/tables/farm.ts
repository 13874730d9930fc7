import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';
import { people } from './people';

export const CROP_STATUSES = ['growing', 'harvested', 'failed'] as const;
export const SPECIES = ['cow', 'buffalo', 'goat', 'hen', 'other'] as const;
export const ANIMAL_STATUSES = ['active', 'sold', 'dead'] as const;
export const MILK_SESSIONS = ['am', 'pm'] as const;
export type Species = (typeof SPECIES)[number];
export type MilkSession = (typeof MILK_SESSIONS)[number];

const sale = () => ({
  saleAmount: col.money(),
  currency: col.currency(),
  soldOn: col.day(),
  buyerId: col.ref(people),
});

export const fields = recordTable(
  'fields',
  {
    name: col.text(),
    areaAcres: col.quantity().notNull(),
    location: col.text(),
  },
  { alike: ['name'] },
);

export const crops = recordTable(
  'crops',
  {
    fieldId: col.ref(fields).notNull(),
    crop: col.text(),
    sownOn: col.day().notNull(),
    status: col.choice(CROP_STATUSES).notNull(),
  },
  {
    date: 'sownOn',
    alike: ['fieldId', 'crop', 'sownOn'],
    indexes: (t) => [
      liveIndex('crops_field', t.fieldId, t.sownOn),
      liveIndex('crops_sown', t.sownOn, t.createdAt),
      liveIndex('crops_status', t.status, t.sownOn),
    ],
  },
);

export const harvests = recordTable(
  'harvests',
  {
    cropId: col.ref(crops).notNull(),
    date: col.day().notNull(),
    quantity: col.quantity().notNull(),
    /** A key of `HARVEST_UNITS`, or the farmer's own word. */
    unit: col.text(),
    ...sale(),
  },
  {
    date: 'date',
    together: [['quantity', 'unit']],
    alike: ['cropId', 'date', 'quantity', 'unit'],
    indexes: (t) => [
      liveIndex('harvests_crop', t.cropId, t.date),
      liveIndex('harvests_date', t.date, t.createdAt),
      liveIndex('harvests_buyer', t.buyerId, t.soldOn),
    ],
  },
);

export const livestock = recordTable(
  'livestock',
  {
    tag: col.text(),
    species: col.choice(SPECIES).notNull(),
    bornOn: col.day(),
    status: col.choice(ANIMAL_STATUSES).notNull(),
    inMilk: col.flag(),
    ...sale(),
  },
  {
    alike: ['tag', 'species'],
    indexes: (t) => [
      liveIndex('livestock_status', t.status, t.createdAt),
      liveIndex('livestock_buyer', t.buyerId, t.soldOn),
    ],
  },
);

export const milkLogs = recordTable(
  'milkLogs',
  {
    livestockId: col.owner(livestock).notNull(),
    date: col.day().notNull(),
    session: col.choice(MILK_SESSIONS).notNull(),
    litres: col.quantity().notNull(),
    millilitres: col.thousandths('litres'),
  },
  { date: 'date', indexes: (t) => [liveIndex('milkLogs_date', t.date)] },
);

export const milkBills = recordTable(
  'milkBills',
  {
    buyerId: col.ref(people),
    fromDate: col.day().notNull(),
    toDate: col.day().notNull(),
    litres: col.quantity().notNull(),
    rate: col.rate().notNull(),
    deductions: col.money().notNull(),
    currency: col.currency(),
  },
  {
    date: 'toDate',
    together: [['fromDate', 'toDate', 'litres', 'rate', 'deductions', 'currency']],
    indexes: (t) => [
      liveIndex('milkBills_period', t.toDate, t.createdAt, t.id, t.fromDate),
      liveIndex('milkBills_buyer', t.buyerId, t.toDate),
    ],
  },
);
