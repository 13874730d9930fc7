import { FREQUENCIES } from '@/rules/premiums';

import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';

export const chits = recordTable(
  'chits',
  {
    name: col.text(),
    organiser: col.text(),
    monthlyAmount: col.money().notNull(),
    currency: col.currency(),
    members: col.count().notNull(),
    months: col.count().notNull(),
    startMonth: col.month().notNull(),
    /** The day of the month by which an instalment is due. */
    dueDay: col.count(),
    takenMonth: col.month(),
    payout: col.money(),
  },
  {
    together: [['monthlyAmount', 'currency', 'members', 'months', 'startMonth']],
    alike: ['monthlyAmount', 'currency', 'months', 'startMonth'],
    indexes: (t) => [liveIndex('chits_start', t.startMonth, t.createdAt)],
  },
);

export const chitInstalments = recordTable(
  'chitInstalments',
  {
    chitId: col.owner(chits).notNull(),
    /** From 1 to the chit's `months`. */
    number: col.count().notNull(),
    paid: col.flag(),
    amount: col.money().notNull(),
  },
  { together: [['paid', 'amount']], indexes: (t) => [liveIndex('chitInstalments_chit', t.chitId, t.number, t.paid)] },
);

export const policies = recordTable(
  'policies',
  {
    policyName: col.text(),
    insurer: col.text(),
    premium: col.money().notNull(),
    currency: col.currency(),
    frequency: col.choice(FREQUENCIES).notNull(),
    firstDue: col.day().notNull(),
    /** The day of the month that premiums fall on, where the month of `firstDue` may be too short to show it. */
    dueDay: col.count(),
    /** No premium falls due after this day. */
    endsOn: col.day(),
    sumAssured: col.money(),
  },
  {
    date: 'firstDue',
    together: [['premium', 'currency', 'frequency', 'firstDue', 'dueDay', 'sumAssured']],
    alike: ['premium', 'currency', 'frequency', 'firstDue'],
    indexes: (t) => [liveIndex('policies_first', t.firstDue)],
  },
);

export const premiums = recordTable(
  'premiums',
  {
    policyId: col.ref(policies).notNull(),
    dueDate: col.day().notNull(),
    paidOn: col.day().notNull(),
    amount: col.money().notNull(),
    currency: col.currency(),
  },
  {
    date: 'dueDate',
    together: [['amount', 'currency']],
    indexes: (t) => [liveIndex('premiums_policy', t.policyId, t.dueDate)],
  },
);

export const ASSET_TYPES = ['land', 'gold', 'vehicle', 'deposit', 'other'] as const;

export const assets = recordTable(
  'assets',
  {
    name: col.text(),
    type: col.choice(ASSET_TYPES).notNull(),
    value: col.money().notNull(),
    currency: col.currency(),
    asOf: col.day().notNull(),
  },
  {
    date: 'asOf',
    together: [['value', 'currency', 'asOf']],
    alike: ['type', 'value', 'currency'],
    indexes: (t) => [liveIndex('assets_name', t.name)],
  },
);
