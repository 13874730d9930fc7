import { col } from '../columns';
import { liveIndex, recordTable } from '../recordTable';

export const ACCOUNT_KINDS = ['cash', 'bank', 'wallet'] as const;

/** The accounts besides the cash in hand, which has no row: a record that names no account moved cash. */
export const accounts = recordTable(
  'accounts',
  { name: col.text(), kind: col.choice(ACCOUNT_KINDS).notNull(), closed: col.flag() },
  { namesOthers: true, alike: ['name', 'kind'] },
);

export const transfers = recordTable(
  'transfers',
  {
    date: col.day().notNull(),
    amount: col.money().notNull(),
    currency: col.currency(),
    fromAccountId: col.ref(accounts),
    toAccountId: col.ref(accounts),
    note: col.text(),
  },
  {
    date: 'date',
    together: [
      ['amount', 'currency'],
      ['fromAccountId', 'toAccountId'],
    ],
    alike: ['date', 'amount', 'currency', 'fromAccountId', 'toAccountId'],
    indexes: (t) => [liveIndex('transfers_date', t.date)],
  },
);

/** What an account held on a day. Its balance is the latest count and the movements after it. */
export const accountCounts = recordTable(
  'accountCounts',
  {
    accountId: col.owner(accounts),
    date: col.day().notNull(),
    amount: col.money().notNull(),
    currency: col.currency(),
    /** The amount is owed, as on a card. */
    overdrawn: col.flag(),
  },
  {
    date: 'date',
    together: [['date', 'amount', 'currency', 'overdrawn']],
    indexes: (t) => [liveIndex('accountCounts_account', t.accountId, t.currency, t.date, t.createdAt)],
  },
);
