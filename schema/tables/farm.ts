import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';
import { people } from './people';

export const fields = recordTable('fields', {
  name: col.text(),
  areaAcres: col.quantity().notNull(),
  location: col.text(),
});

export const crops = recordTable(
  'crops',
  {
    fieldId: col.ref(fields).notNull(),
    crop: col.text(),
    sownOn: col.day().notNull(),
    status: col.choice(['growing', 'harvested', 'failed']).notNull(),
  },
  (t) => [liveIndex('crops_field', t.fieldId, t.sownOn), liveIndex('crops_sown', t.sownOn, t.createdAt)],
);

export const harvests = recordTable(
  'harvests',
  {
    cropId: col.ref(crops).notNull(),
    date: col.day().notNull(),
    quantity: col.quantity().notNull(),
    unit: col.text(),
    saleAmount: col.money(),
    currency: col.currency(),
    soldOn: col.day(),
  },
  (t) => [liveIndex('harvests_crop', t.cropId), liveIndex('harvests_date', t.date, t.createdAt)],
);

export const livestock = recordTable('livestock', {
  tag: col.text(),
  species: col.choice(['cow', 'buffalo', 'goat', 'hen', 'other']).notNull(),
  bornOn: col.day(),
  status: col.choice(['active', 'sold', 'dead']).notNull(),
  inMilk: col.flag(),
  saleAmount: col.money(),
  currency: col.currency(),
  soldOn: col.day(),
});

export const milkLogs = recordTable(
  'milkLogs',
  {
    livestockId: col.owner(livestock).notNull(),
    date: col.day().notNull(),
    session: col.choice(['am', 'pm']).notNull(),
    litres: col.quantity().notNull(),
    millilitres: col.thousandths('litres'),
  },
  (t) => [liveIndex('milkLogs_date', t.date), liveIndex('milkLogs_animal', t.livestockId, t.date)],
);

export const milkBills = recordTable('milkBills', {
  buyerId: col.ref(people),
  fromDate: col.day().notNull(),
  toDate: col.day().notNull(),
  litres: col.quantity().notNull(),
  rate: col.rate().notNull(),
  deductions: col.money().notNull(),
  currency: col.currency(),
});
