import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';
import { people } from './people';

const terms = () => ({
  currency: col.currency(),
  ratePct: col.rate().notNull(),
  rateUnit: col.choice(['monthly', 'yearly']).notNull(),
  dayCount: col.choice(['days30', 'calendar', 'days365']).notNull(),
  note: col.text(),
});

export const loans = recordTable(
  'loans',
  {
    direction: col.choice(['lent', 'borrowed']).notNull(),
    personId: col.ref(people).notNull(),
    principal: col.money().notNull(),
    interestType: col.choice(['simple', 'compound']).notNull(),
    startDate: col.day().notNull(),
    dueDate: col.day(),
    ...terms(),
  },
  (t) => [liveIndex('loans_person', t.personId), liveIndex('loans_start', t.startDate, t.createdAt)],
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
  (t) => [liveIndex('pledges_date', t.pledgeDate, t.createdAt)],
);

export const repayments = recordTable(
  'repayments',
  {
    loanId: col.owner(loans),
    pledgeId: col.owner(pledges),
    date: col.day().notNull(),
    amount: col.money().notNull(),
    part: col.choice(['interest', 'principal']).notNull(),
  },
  (t) => [liveIndex('repayments_loan', t.loanId, t.date), liveIndex('repayments_pledge', t.pledgeId, t.date)],
);

export const closures = recordTable('closures', {
  loanId: col.owner(loans),
  pledgeId: col.owner(pledges),
  date: col.day().notNull(),
  reason: col.choice(['writtenOff', 'lapsed']).notNull(),
});
