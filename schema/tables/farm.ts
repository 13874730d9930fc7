import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { derived, liveIndex, recordTable, sparseIndex } from '../recordTable';
import { accounts } from './accounts';
import { categories } from './categories';
import { people } from './people';

export const TENURES = ['own', 'leasedIn', 'leasedOut'] as const;
export const CROP_STATUSES = ['growing', 'harvested', 'failed'] as const;
export const SPECIES = ['cow', 'buffalo', 'goat', 'hen', 'other'] as const;
export const ANIMAL_STATUSES = ['active', 'sold', 'dead'] as const;
export const MILK_SESSIONS = ['am', 'pm'] as const;
export type Species = (typeof SPECIES)[number];
export type MilkSession = (typeof MILK_SESSIONS)[number];

export const fields = recordTable(
  'fields',
  {
    name: col.text(),
    areaAcres: col.quantity().notNull(),
    location: col.text(),
    tenure: col.choice(TENURES).notNull().default('own'),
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
    /** Nothing was left to pick, so the crop stopped growing. */
    last: col.flag(),
  },
  {
    date: 'date',
    together: [['quantity', 'unit']],
    alike: ['cropId', 'date', 'quantity', 'unit'],
    indexes: (t) => [liveIndex('harvests_crop', t.cropId, t.date), liveIndex('harvests_date', t.date, t.createdAt)],
  },
);

export const livestock = recordTable(
  'livestock',
  {
    tag: col.text(),
    species: col.choice(SPECIES).notNull(),
    bornOn: col.day(),
    /** That it is sold is read from its sale. */
    status: col.choice(['active', 'dead']).notNull(),
    inMilk: col.flag(),
    motherId: col.selfRef(),
    /** The mother's event that added it. */
    birthId: col.ref(),
  },
  {
    alike: ['tag', 'species'],
    indexes: (t) => [liveIndex('livestock_status', t.status, t.createdAt), sparseIndex('livestock_mother', t.motherId)],
  },
);

/** A lot of a harvest, or an animal. */
export const sales = recordTable(
  'sales',
  {
    harvestId: col.owner(harvests),
    livestockId: col.owner(livestock),
    date: col.day().notNull(),
    /** In the harvest's unit. Without one, all that its other lots leave. */
    quantity: col.quantity(),
    /** An animal may have gone for a price that nobody remembers. */
    amount: col.money(),
    currency: col.currency(),
    buyerId: col.ref(people),
    payLater: col.flag(),
    accountId: col.ref(accounts),
  },
  {
    date: 'date',
    together: [
      ['quantity', 'amount', 'currency'],
      ['buyerId', 'payLater'],
    ],
    alike: ['harvestId', 'livestockId', 'date', 'amount', 'currency'],
    indexes: (t) => [
      sparseIndex('sales_harvest', t.harvestId, t.date),
      sparseIndex('sales_animal', t.livestockId),
      sparseIndex('sales_buyer', t.buyerId, t.date, t.createdAt),
    ],
  },
);

export const ANIMAL_EVENT_KINDS = [
  'heat',
  'insemination',
  'pregnant',
  'driedOff',
  'calved',
  'vaccinated',
  'dewormed',
  'treated',
  'note',
] as const;

export const animalEvents = recordTable(
  'animalEvents',
  {
    livestockId: col.owner(livestock).notNull(),
    kind: col.choice(ANIMAL_EVENT_KINDS).notNull(),
    date: col.day().notNull(),
    note: col.text(),
    cost: col.money(),
    currency: col.currency(),
    accountId: col.ref(accounts),
    /** The day of the next dose. */
    nextDue: col.day(),
  },
  {
    date: 'date',
    together: [['cost', 'currency']],
    alike: ['livestockId', 'kind', 'date'],
    indexes: (t) => [
      liveIndex('animalEvents_animal', t.livestockId, t.date, t.createdAt),
      liveIndex('animalEvents_kind', t.livestockId, t.kind, t.date),
      liveIndex('animalEvents_date', t.date),
      sparseIndex('animalEvents_due', t.nextDue, t.date),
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
  {
    date: 'date',
    indexes: (t) => [
      liveIndex('milkLogs_date', t.date),
      liveIndex('milkLogs_animal', t.livestockId, t.date, t.millilitres),
    ],
  },
);

export const milkBills = recordTable(
  'milkBills',
  {
    buyerId: col.ref(people),
    fromDate: col.day().notNull(),
    toDate: col.day().notNull(),
    litres: col.quantity().notNull(),
    /** A bill has a rate, or the total on the society's slip. */
    rate: col.rate(),
    total: col.money(),
    /** Taken off the income. */
    deductions: col.money().notNull(),
    /** Deducted too, and counted as an expense in its category. */
    expenseDeducted: col.money(),
    categoryId: col.ref(categories),
    /** Deducted too, and paid off the credit with that person. */
    creditDeducted: col.money(),
    creditorId: col.ref(people),
    currency: col.currency(),
    accountId: col.ref(accounts),
    /** The period begins with the evening's milk, or ends with the morning's. */
    fromEvening: col.flag(),
    toMorning: col.flag(),
    /** What the log held for the period when the bill was saved, which shows up a later correction. */
    loggedLitres: col.quantity(),
    /** The day that the money came. Without one, the period's last. */
    paidOn: col.day(),
  },
  {
    date: 'toDate',
    together: [
      [
        'fromDate',
        'toDate',
        'fromEvening',
        'toMorning',
        'litres',
        'loggedLitres',
        'rate',
        'total',
        'deductions',
        'expenseDeducted',
        'categoryId',
        'creditDeducted',
        'creditorId',
        'currency',
      ],
    ],
    indexes: (t) => [
      liveIndex('milkBills_period', t.toDate, t.createdAt, t.id, t.fromDate),
      liveIndex('milkBills_buyer', t.buyerId, t.toDate),
    ],
  },
);

/** Each animal's milk by month, so that a lactation's yield never reads its days. */
export const monthlyMilk = derived(
  sqliteTable(
    'monthlyMilk',
    { livestockId: text().notNull(), month: text().notNull(), millilitres: integer().notNull() },
    (t) => [primaryKey({ columns: [t.livestockId, t.month] })],
  ),
);
