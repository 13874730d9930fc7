import { FREQUENCIES } from '@/rules/premiums';

import { col } from '../columns';
import { liveIndex, recordTable, sparseIndex } from '../recordTable';
import { accounts } from './accounts';

/** A recurring deposit or a gold scheme is a chit with no auction. */
export const CHIT_KINDS = ['auction', 'deposit', 'gold'] as const;

/** As on the certificate. */
const maturity = () => ({ maturesOn: col.day(), maturityAmount: col.money() });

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
    kind: col.choice(CHIT_KINDS).notNull().default('auction'),
    ...maturity(),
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
    /** Without one, it counts as paid in its own month. */
    paidOn: col.day(),
    /** Nobody entered it: it was taken as paid when a running chit was copied in, and follows corrections. */
    assumed: col.flag(),
    grams: col.quantity(),
    accountId: col.ref(accounts),
  },
  {
    together: [['paid', 'amount', 'assumed']],
    indexes: (t) => [liveIndex('chitInstalments_chit', t.chitId, t.number, t.paid)],
  },
);

export const chitPayouts = recordTable(
  'chitPayouts',
  {
    chitId: col.owner(chits).notNull(),
    /** The month in which the chit was taken, from 1. */
    number: col.count().notNull(),
    amount: col.money().notNull(),
    /** Without one, it counts as received in that month. */
    paidOn: col.day(),
    accountId: col.ref(accounts),
  },
  { together: [['number', 'paidOn']], indexes: (t) => [liveIndex('chitPayouts_chit', t.chitId)] },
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
    ...maturity(),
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
    accountId: col.ref(accounts),
  },
  {
    date: 'dueDate',
    together: [['amount', 'currency']],
    indexes: (t) => [liveIndex('premiums_policy', t.policyId, t.dueDate)],
  },
);

/** While it stands, nothing of its policy falls due. */
export const policyClosings = recordTable(
  'policyClosings',
  { policyId: col.owner(policies).notNull(), date: col.day().notNull() },
  { date: 'date', indexes: (t) => [liveIndex('policyClosings_policy', t.policyId)] },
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
    /** Gold that is worth its weight at the latest rate, in place of `value`. */
    weightGrams: col.quantity(),
    goldUnit: col.goldUnit(),
    ...maturity(),
  },
  {
    date: 'asOf',
    together: [['value', 'currency', 'asOf', 'weightGrams']],
    alike: ['type', 'value', 'currency'],
    indexes: (t) => [liveIndex('assets_name', t.name)],
  },
);

/** The money that a deposit or a policy paid out. It stays received if that is deleted. */
export const maturities = recordTable(
  'maturities',
  {
    assetId: col.ref(assets),
    policyId: col.ref(policies),
    date: col.day().notNull(),
    amount: col.money().notNull(),
    currency: col.currency(),
    accountId: col.ref(accounts),
  },
  {
    date: 'date',
    together: [['amount', 'currency']],
    indexes: (t) => [sparseIndex('maturities_asset', t.assetId), sparseIndex('maturities_policy', t.policyId)],
  },
);

/** The price of a gram of gold, as the user last typed it. */
export const goldRates = recordTable(
  'goldRates',
  { amount: col.money().notNull(), currency: col.currency(), date: col.day().notNull() },
  { date: 'date', together: [['amount', 'currency', 'date']] },
);
