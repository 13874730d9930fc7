import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DAY_COUNTS, INTEREST_TYPES, RATE_UNITS } from '@/rules/loan/types';

import { col } from '../columns';
import { derived, liveIndex, recordTable, sparseIndex } from '../recordTable';
import { accounts } from './accounts';
import { people } from './people';

export const LOAN_DIRECTIONS = ['lent', 'borrowed'] as const;

const terms = () => ({
  currency: col.currency(),
  ratePct: col.rate().notNull(),
  rateUnit: col.choice(RATE_UNITS).notNull(),
  dayCount: col.choice(DAY_COUNTS).notNull(),
  note: col.text(),
  accountId: col.ref(accounts),
  /** Without a plan, all is repaid at the end. */
  planKind: col.choice(['monthlyInterest', 'instalments']),
  instalment: col.money(),
  instalmentCount: col.count(),
  instalmentEvery: col.choice(['day', 'week', 'month']),
  firstInstalmentOn: col.day(),
  /** The day that the plan began, if that was after the loan. */
  planFrom: col.day(),
  /** A fixed sum of interest, owed from the start. */
  charge: col.money(),
});

const TERMS = [
  'currency',
  'ratePct',
  'rateUnit',
  'dayCount',
  'planKind',
  'instalment',
  'instalmentCount',
  'instalmentEvery',
  'firstInstalmentOn',
  'planFrom',
  'charge',
] as const;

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
    goldUnit: col.goldUnit(),
    lender: col.text(),
    receiptNumber: col.text(),
    amount: col.money().notNull(),
    pledgeDate: col.day().notNull(),
    /** The first. A renewal holds the next. */
    dueDate: col.day().notNull(),
    /** Whether its gold is among the assets. Nothing until the user has said. */
    goldInAssets: col.choice(['yes', 'no']),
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
    part: col.choice(['interest', 'principal', 'interestOnly']).notNull(),
    /** The interest that both sides say is due that day. */
    agreedInterest: col.money(),
    /** It was taken in full settlement: any principal that it leaves is written off. */
    settles: col.flag(),
    /** What money beyond the debt is. Nothing until the user has said. */
    excess: col.choice(['owedBack', 'interest']),
    /** It stands for "paid up to" a date, and so follows corrections of the loan. */
    assumed: col.flag(),
    note: col.text(),
    accountId: col.ref(accounts),
  },
  {
    date: 'date',
    together: [['amount', 'part', 'agreedInterest', 'settles', 'assumed']],
    alike: ['loanId', 'pledgeId', 'date', 'amount'],
    indexes: (t) => [
      liveIndex('repayments_loan', t.loanId, t.date, t.createdAt, t.id),
      liveIndex('repayments_pledge', t.pledgeId, t.date, t.createdAt, t.id),
      liveIndex('repayments_date', t.date),
    ],
  },
);

/** More money handed over, or a new rate for the time after its date. */
export const loanChanges = recordTable(
  'loanChanges',
  {
    loanId: col.owner(loans),
    pledgeId: col.owner(pledges),
    date: col.day().notNull(),
    extra: col.money(),
    ratePct: col.rate(),
    note: col.text(),
    accountId: col.ref(accounts),
  },
  {
    date: 'date',
    together: [['extra', 'ratePct']],
    alike: ['loanId', 'pledgeId', 'date', 'extra', 'ratePct'],
    indexes: (t) => [
      sparseIndex('loanChanges_loan', t.loanId, t.date),
      sparseIndex('loanChanges_pledge', t.pledgeId, t.date),
    ],
  },
);

/** A pledge's interest paid up to a day, with its next due date and perhaps a new rate. */
export const renewals = recordTable(
  'renewals',
  {
    pledgeId: col.owner(pledges).notNull(),
    date: col.day().notNull(),
    amount: col.money().notNull(),
    dueDate: col.day().notNull(),
    ratePct: col.rate(),
    accountId: col.ref(accounts),
  },
  {
    date: 'date',
    together: [['date', 'amount']],
    alike: ['pledgeId', 'date'],
    indexes: (t) => [liveIndex('renewals_pledge', t.pledgeId, t.date), liveIndex('renewals_date', t.date)],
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
      /** When all of it is due, after any renewals. */
      dueDate: text(),
      /** The date of its plan's first unpaid turn. */
      nextTurn: text(),
      isOverpaid: integer({ mode: 'boolean' }).notNull().default(false),
      /** A repayment is dated before the start or after the closure. */
      hasStrays: integer({ mode: 'boolean' }).notNull(),
    },
    (t) => [
      index('debtSpans_end').on(t.kind, t.endDate, t.startDate, t.id),
      index('debtSpans_overpaid').on(t.isOverpaid, t.kind),
      index('debtSpans_strays').on(t.hasStrays, t.kind),
    ],
  ),
);
