import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { col } from '../columns';
import { derived, liveIndex, recordTable, sparseIndex } from '../recordTable';
import { accounts } from './accounts';
import { crops } from './farm';
import { people } from './people';

export const workers = recordTable(
  'workers',
  {
    personId: col.ref(people).notNull(),
    defaultDailyWage: col.money().notNull(),
    currency: col.currency(),
    /** Brings a gang, so the sheet asks for a head count. */
    gang: col.flag(),
    /** No longer comes, so the sheet leaves them out. */
    retired: col.flag(),
  },
  { together: [['defaultDailyWage', 'currency']] },
);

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
  {
    date: 'date',
    together: [['wage', 'currency']],
    indexes: (t) => [
      liveIndex('workDays_worker', t.workerId, t.date),
      liveIndex('workDays_date', t.date),
      sparseIndex('workDays_crop', t.cropId),
    ],
  },
);

export const advances = recordTable(
  'advances',
  {
    workerId: col.ref(workers).notNull(),
    date: col.day().notNull(),
    amount: col.money().notNull(),
    currency: col.currency(),
    accountId: col.ref(accounts),
    /** The worker handed this much of their advance back. */
    returned: col.flag(),
    amountMilli: col.thousandths('amount'),
  },
  {
    date: 'date',
    together: [['amount', 'currency']],
    alike: ['workerId', 'date', 'amount', 'currency', 'returned'],
    indexes: (t) => [
      liveIndex('advances_worker', t.workerId, t.date),
      liveIndex('advances_totals', t.workerId, t.currency, t.amountMilli, t.returned),
    ],
  },
);

export const settlements = recordTable(
  'settlements',
  {
    workerId: col.ref(workers).notNull(),
    date: col.day().notNull(),
    gross: col.money().notNull(),
    advanceRecovered: col.money().notNull(),
    cash: col.money().notNull(),
    currency: col.currency(),
    accountId: col.ref(accounts),
    recoveredMilli: col.thousandths('advanceRecovered'),
  },
  {
    date: 'date',
    together: [['gross', 'advanceRecovered', 'cash', 'currency']],
    indexes: (t) => [
      liveIndex('settlements_worker', t.workerId, t.date),
      index('settlements_recovered')
        .on(t.workerId, t.currency, t.recoveredMilli)
        .where(sql`"deletedAt" is null and "recoveredMilli" > 0`),
    ],
  },
);

export const settledDays = recordTable(
  'settledDays',
  {
    /** A link counts only while this is live. It is not erased with it, as the other phone may bring the payment back. */
    settlementId: col.ref(settlements).notNull(),
    workDayId: col.ref(workDays).notNull(),
    /** The day as it was paid, which shows up a change made to it on another phone. */
    wage: col.money().notNull(),
    units: col.quantity().notNull(),
  },
  { indexes: (t) => [index('settledDays_settlement').on(t.settlementId), liveIndex('settledDays_day', t.workDayId)] },
);

/** The work days that are not simply paid, so that finding them never reads the years of days that are. */
export const openDays = derived(
  sqliteTable(
    'openDays',
    {
      workDayId: text().primaryKey(),
      state: text({ enum: ['unpaid', 'paidTwice', 'changed'] }).notNull(),
    },
    (t) => [index('openDays_state').on(t.state, t.workDayId)],
  ),
);
