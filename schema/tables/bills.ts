import { col } from '../columns';
import { liveIndex, recordTable, sparseIndex } from '../recordTable';
import { accounts } from './accounts';
import { categories, MONEY_KINDS } from './categories';
import { fields } from './farm';
import { people } from './people';
import { policies } from './savings';

export const BILL_PERIODS = ['week', 'month'] as const;

/** Spending or income that comes round, such as rent or a pension. Each payment is a transaction that names it. */
export const bills = recordTable(
  'bills',
  {
    title: col.text(),
    kind: col.choice(MONEY_KINDS).notNull(),
    /** The usual amount. */
    amount: col.money().notNull(),
    currency: col.currency(),
    categoryId: col.ref(categories).notNull(),
    personId: col.ref(people),
    accountId: col.ref(accounts),
    /** The leased field whose rent this is. */
    fieldId: col.ref(fields),
    firstDue: col.day().notNull(),
    /** The day of the month that it falls on, where the month of `firstDue` may be too short to show it. */
    dueDay: col.count(),
    /** It falls due every so many periods: a year is 12 months. */
    every: col.count().notNull(),
    period: col.choice(BILL_PERIODS).notNull(),
    endsOn: col.day(),
  },
  {
    together: [
      ['amount', 'currency'],
      ['kind', 'categoryId'],
      ['firstDue', 'dueDay', 'every', 'period'],
    ],
    alike: ['kind', 'amount', 'currency', 'categoryId', 'every', 'period'],
  },
);

export const billSkips = recordTable(
  'billSkips',
  { billId: col.owner(bills).notNull(), dueDate: col.day().notNull() },
  { date: 'dueDate', indexes: (t) => [liveIndex('billSkips_bill', t.billId, t.dueDate)] },
);

/** The most that a family means to spend in a month: in one category, or without one in all. */
export const spendingLimits = recordTable(
  'spendingLimits',
  { categoryId: col.owner(categories), amount: col.money().notNull(), currency: col.currency() },
  { together: [['amount', 'currency']] },
);

/** The terms that a bill or a policy had before they were changed. They still give its dues up to `endsOn`. */
export const pastTerms = recordTable(
  'pastTerms',
  {
    billId: col.owner(bills),
    policyId: col.owner(policies),
    amount: col.money().notNull(),
    currency: col.currency(),
    firstDue: col.day().notNull(),
    dueDay: col.count(),
    every: col.count().notNull(),
    period: col.choice(BILL_PERIODS).notNull(),
    endsOn: col.day().notNull(),
  },
  {
    date: 'firstDue',
    together: [['amount', 'currency', 'firstDue', 'dueDay', 'every', 'period', 'endsOn']],
    indexes: (t) => [sparseIndex('pastTerms_bill', t.billId), sparseIndex('pastTerms_policy', t.policyId)],
  },
);
