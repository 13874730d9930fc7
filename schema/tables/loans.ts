import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DAY_COUNTS, INTEREST_TYPES, RATE_UNITS, REPAYMENT_PARTS } from '@/rules/loan/types';

import { col } from '../columns';
import { derived, liveIndex, recordTable } from '../recordTable';
import { people } from './people';

export const LOAN_DIRECTIONS = ['lent', 'borrowed'] as const;

const terms = () => ({
  currency: col.currency(),
  ratePct: col.rate().notNull(),
  rateUnit: col.choice(RATE_UNITS).notNull(),
  dayCount: col.choice(DAY_COUNTS).notNull(),
  note: col.text(),
});

const TERMS = ['currency', 'ratePct', 'rateUnit', 'dayCount'] as const;

export const loans = recordTable(
  'loans',
  {
    direction: col.choice(LOAN_DIRECTIONS).notNull(),
    personId: col.ref(people).notNull(),
    principal: col.money().notNull(),
    interestType: col.choice(INTEREST_TYPES).notNull(),
    startDate: col.day().notNull(),
    dueDate: col.day(),
    ...terms(),
  },
  {
    date: 'startDate',
    together: [['direction', 'principal', 'interestType', 'startDate', ...TERMS]],
    alike: ['direction', 'personId', 'principal', 'currency', 'startDate'],
    indexes: (t) => [
      liveIndex('loans_person', t.personId, t.startDate, t.createdAt),
      liveIndex('loans_start', t.startDate, t.createdAt),
    ],
  },
);

export const pledges = recordTable(
  'pledges',
  {
    item: col.text(),
    weightGrams: col.quantity().notNull(),
    lender: col.text(),
    receiptNumber: col.text(),
    amount: col.money().notNull(),
    pledgeDate: col.day().notNull(),
    dueDate: col.day().notNull(),
    ...terms(),
  },
  {
    date: 'pledgeDate',
    together: [['amount', 'pledgeDate', ...TERMS]],
    alike: ['amount', 'currency', 'pledgeDate'],
    indexes: (t) => [liveIndex('pledges_date', t.pledgeDate, t.createdAt)],
  },
);

export const repayments = recordTable(
  'repayments',
  {
    loanId: col.owner(loans),
    pledgeId: col.owner(pledges),
    date: col.day().notNull(),
    amount: col.money().notNull(),
    part: col.choice(REPAYMENT_PARTS).notNull(),
  },
  {
    date: 'date',
    together: [['amount', 'part']],
    alike: ['loanId', 'pledgeId', 'date', 'amount'],
    indexes: (t) => [
      liveIndex('repayments_loan', t.loanId, t.date, t.createdAt, t.id),
      liveIndex('repayments_pledge', t.pledgeId, t.date, t.createdAt, t.id),
      liveIndex('repayments_date', t.date),
    ],
  },
);

export const closures = recordTable(
  'closures',
  {
    loanId: col.owner(loans),
    pledgeId: col.owner(pledges),
    date: col.day().notNull(),
    reason: col.choice(['writtenOff', 'lapsed']).notNull(),
  },
  { date: 'date', indexes: (t) => [liveIndex('closures_loan', t.loanId), liveIndex('closures_pledge', t.pledgeId)] },
);

/**
 * When each live loan and pledge began and ended, so that those settled long ago need not be worked out to find the
 * open ones. It holds no figure.
 */
export const debtSpans = derived(
  sqliteTable(
    'debtSpans',
    {
      id: text().primaryKey(),
      kind: text().$type<'loan' | 'pledge'>().notNull(),
      startDate: text().notNull(),
      /** Later than any date while it is open. */
      endDate: text().notNull(),
      /** A repayment is dated before the start or after the closure. */
      hasStrays: integer({ mode: 'boolean' }).notNull(),
    },
    (t) => [
      index('debtSpans_end').on(t.kind, t.endDate, t.startDate, t.id),
      index('debtSpans_strays').on(t.hasStrays, t.kind),
    ],
  ),
);
