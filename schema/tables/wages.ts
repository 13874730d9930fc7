import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';
import { crops } from './farm';
import { people } from './people';

export const workers = recordTable('workers', {
  personId: col.ref(people).notNull(),
  defaultDailyWage: col.money().notNull(),
  currency: col.currency(),
});

export const workDays = recordTable(
  'workDays',
  {
    workerId: col.ref(workers).notNull(),
    date: col.day().notNull(),
    /** The wage for one head for a full day. */
    wage: col.money().notNull(),
    currency: col.currency(),
    /** 0.5, 1, or a gang's head count. */
    units: col.quantity().notNull(),
    cropId: col.ref(crops),
  },
  (t) => [liveIndex('workDays_worker', t.workerId, t.date), liveIndex('workDays_date', t.date)],
);

export const advances = recordTable('advances', {
  workerId: col.ref(workers).notNull(),
  date: col.day().notNull(),
  amount: col.money().notNull(),
  currency: col.currency(),
});

export const settlements = recordTable('settlements', {
  workerId: col.ref(workers).notNull(),
  date: col.day().notNull(),
  gross: col.money().notNull(),
  advanceRecovered: col.money().notNull(),
  cash: col.money().notNull(),
  currency: col.currency(),
});

export const settledDays = recordTable('settledDays', {
  settlementId: col.owner(settlements).notNull(),
  workDayId: col.ref(workDays).notNull(),
});
