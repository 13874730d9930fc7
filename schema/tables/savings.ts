import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';

export const chits = recordTable('chits', {
  name: col.text(),
  organiser: col.text(),
  monthlyAmount: col.money().notNull(),
  currency: col.currency(),
  members: col.count().notNull(),
  months: col.count().notNull(),
  startMonth: col.month().notNull(),
  takenMonth: col.month(),
  payout: col.money(),
});

export const chitInstalments = recordTable(
  'chitInstalments',
  {
    chitId: col.owner(chits).notNull(),
    /** From 1 to the chit's `months`. */
    number: col.count().notNull(),
    paid: col.flag(),
    amount: col.money().notNull(),
  },
  (t) => [liveIndex('chitInstalments_chit', t.chitId, t.number)],
);

export const policies = recordTable('policies', {
  policyName: col.text(),
  insurer: col.text(),
  premium: col.money().notNull(),
  currency: col.currency(),
  frequency: col.choice(['monthly', 'quarterly', 'halfYearly', 'yearly']).notNull(),
  firstDue: col.day().notNull(),
  sumAssured: col.money(),
});

export const premiums = recordTable(
  'premiums',
  {
    policyId: col.ref(policies).notNull(),
    dueDate: col.day().notNull(),
    paidOn: col.day().notNull(),
    amount: col.money().notNull(),
    currency: col.currency(),
  },
  (t) => [liveIndex('premiums_policy', t.policyId, t.dueDate)],
);

export const assets = recordTable('assets', {
  name: col.text(),
  type: col.choice(['land', 'gold', 'vehicle', 'deposit', 'other']).notNull(),
  value: col.money().notNull(),
  currency: col.currency(),
  asOf: col.day().notNull(),
});
