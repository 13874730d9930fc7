// Checks the cash book against SQL that reads the records alone, and shares no code with the services.
import assert from 'node:assert/strict';

import type { Book } from '@/services/db/types';
import { periodSummary } from '@/services/money/periodSummary';

/** A decimal column as a whole number of its smallest parts. */
function whole(column: string, places = 3) {
  const text = `coalesce(${column}, '0')`;
  const point = `instr(${text} || '.', '.')`;
  const fraction = `substr(substr(${text}, ${point} + 1) || '00000000', 1, ${places})`;
  return `cast(substr(${text}, 1, ${point} - 1) || ${fraction} as integer)`;
}

const AMOUNT = whole('r.amount');
const live = (table: string) => `(select * from ${table} where deletedAt is null)`;
const ownerLive = (column: string, table: string) =>
  `(r.${column} is null or r.${column} in (select id from ${live(table)}))`;

const OF_DEBT = `left join loans loan on loan.id = r.loanId left join pledges pledge on pledge.id = r.pledgeId
  where coalesce(loan.id, pledge.id) is not null and ${ownerLive('loanId', 'loans')} and ${ownerLive('pledgeId', 'pledges')}`;
const DEBT = { rest: OF_DEBT, currency: 'coalesce(loan.currency, pledge.currency)', person: 'loan.personId' };
const IF_LENT = `iif(loan.direction = 'lent', 1, -1)`;

const CHIT_MONTH = `date(chit.startMonth || '-01', (r.number - 1) || ' months')`;
const CHIT_DUE = `min(date(${CHIT_MONTH}, (coalesce(chit.dueDay, 31) - 1) || ' days'), date(${CHIT_MONTH}, '1 month', '-1 day'))`;
const CHIT = {
  rest: `join ${live('chits')} chit on chit.id = r.chitId`,
  currency: 'chit.currency',
  date: `coalesce(r.paidOn, min(max(substr(r.createdAt, 1, 10), ${CHIT_MONTH}), ${CHIT_DUE}))`,
};

const COIN = `iif(r.currency in ('KWD', 'BHD', 'OMR'), 1, 10)`;
const BY_RATE = `(${whole('r.litres')} * ${whole('r.rate', 8)} + ${COIN} * 50000000) / (${COIN} * 100000000) * ${COIN}`;
const MILK_INCOME = `(iif(r.total is null, ${BY_RATE}, ${whole('r.total')}) - ${whole('r.deductions')})`;
const [FEED, FEED_CREDIT] = [whole('r.expenseDeducted'), whole('r.creditDeducted')];
const MILK = { date: 'coalesce(r.paidOn, r.toDate)' };

type Overrides = Partial<Record<'date' | 'currency' | 'account' | 'person' | 'rest', string>>;

/** Each way that a record, `r`, moves money: its table, the kind, and the thousandths that come in. */
const RULES: [table: string, kind: string, amount: string, Overrides?][] = [
  [
    'loans',
    `'loan'`,
    `iif(r.direction = 'lent', -1, 1) * ${whole('r.principal')}`,
    { date: 'r.startDate', person: 'r.personId' },
  ],
  ['pledges', `'loan'`, AMOUNT, { date: 'r.pledgeDate' }],
  ['loanChanges', `'loan'`, `-${IF_LENT} * ${whole('r.extra')}`, DEBT],
  ['repayments', `'repayment'`, `${IF_LENT} * ${AMOUNT}`, DEBT],
  [
    'renewals',
    `'repayment'`,
    `-${AMOUNT}`,
    { rest: `join ${live('pledges')} pledge on pledge.id = r.pledgeId`, currency: 'pledge.currency' },
  ],
  ['chitInstalments', `'chit'`, `-r.paid * ${AMOUNT}`, CHIT],
  ['chitPayouts', `iif(chit.kind = 'auction', 'chit', 'maturity')`, AMOUNT, CHIT],
  ['maturities', `'maturity'`, AMOUNT],
  ['premiums', `'expense'`, `-${AMOUNT}`, { date: 'r.paidOn' }],
  [
    'moiEntries',
    `'moi'`,
    `iif(r.direction = 'given', -1, 1) * ${AMOUNT}`,
    {
      rest: `join ${live('moiEvents')} event on event.id = r.eventId`,
      date: 'coalesce(r.lateOn, min(r.paidOn, event.date), event.date)',
      person: 'r.personId',
    },
  ],
  [
    'sales',
    `'income'`,
    AMOUNT,
    {
      rest: `where ${ownerLive('harvestId', 'harvests')} and ${ownerLive('livestockId', 'livestock')}`,
      account: `iif(r.payLater, 'credit', r.accountId)`,
      person: 'iif(r.payLater, r.buyerId, null)',
    },
  ],
  ['animalEvents', `'expense'`, `-${whole('r.cost')}`, { rest: `where ${ownerLive('livestockId', 'livestock')}` }],
  ['milkBills', `iif(${MILK_INCOME} > 0, 'income', 'expense')`, MILK_INCOME, MILK],
  ['milkBills', `'expense'`, `-${FEED}`, MILK],
  ['milkBills', `'credit'`, `-${FEED_CREDIT}`, { ...MILK, person: 'r.creditorId' }],
  ['milkBills', `'credit'`, `max(0, ${FEED} + ${FEED_CREDIT} - ${MILK_INCOME})`, { ...MILK, person: 'r.buyerId' }],
  ['advances', `iif(r.returned, 'income', 'expense')`, `iif(r.returned, 1, -1) * ${AMOUNT}`],
  ['settlements', `'expense'`, `-${whole('r.cash')}`],
  ['creditPayments', `'credit'`, `iif(r.direction = 'paid', -1, 1) * ${AMOUNT}`, { person: 'r.personId' }],
  ['transfers', `'transfer'`, `-${AMOUNT}`, { account: 'r.fromAccountId' }],
  ['transfers', `'transfer'`, AMOUNT, { account: 'r.toAccountId' }],
];

function selectOf([table, kind, amount, overrides]: (typeof RULES)[number]) {
  const {
    date = 'r.date',
    currency = 'r.currency',
    account = 'r.accountId',
    person = 'null',
    rest = '',
  } = overrides ?? {};
  return `select '${table}', r.id, ${kind}, ${date}, ${amount}, ${currency}, coalesce(${account}, 'cash'), ${person}
    from ${live(table)} r ${rest}`;
}

const COLUMNS = 'source, id, kind, date, milli, currency, account, person';

/** A transaction's person bears on a figure only where it is on their credit. */
const TRANSACTIONS = `select coalesce(sourceTable, 'transactions'), coalesce(sourceId, id), kind, date,
  iif(kind = 'income', 1, -1) * ${AMOUNT}, currency, iif(payLater, 'credit', coalesce(accountId, 'cash')),
  iif(payLater, personId, null), categoryId from ${live('transactions')} r`;

const BOOKED = `booked (${COLUMNS}, categoryId) as (${TRANSACTIONS} union all
  select sourceTable, sourceId, kind, date, iif(sign = '+', 1, -1) * ${AMOUNT}, currency, coalesce(accountId, 'cash'),
    personId, '' from movements r)`;

const WRONG_MOVEMENTS = `with ${BOOKED}, expected (${COLUMNS}) as (${RULES.map(selectOf).join(' union all ')})
  select ${COLUMNS}, iif(sum(surplus) > 0, 'not expected', 'missing') from (
    select ${COLUMNS}, 1 as surplus from booked where source <> 'transactions'
    union all select ${COLUMNS}, -1 from expected where milli <> 0
  ) group by ${COLUMNS} having sum(surplus) <> 0`;

const SUM_KEY = 'period, currency, kind, sign, categoryId, account';
const WRONG_SUMS = `with ${BOOKED}, lengths (length) as (values (7), (4), (0)),
  worked as (select substr(date, 1, length) as period, currency, kind, iif(milli > 0, '+', '-') as sign, categoryId, account,
    abs(sum(milli)), count(*) from booked, lengths group by ${SUM_KEY}),
  stored as (select ${SUM_KEY}, amountMilli, entries from monthlySums)
  select *, 'missing' from (select * from worked except select * from stored)
  union all select *, 'not expected' from (select * from stored except select * from worked)`;

const total = (where: string) => `cast(abs(coalesce(sum(milli) filter (where ${where}), 0)) as text)`;
const MOVED = `kind <> 'transfer' and account <> 'credit'`;
const ANSWERS = `with ${BOOKED} select currency, ${total(`kind = 'income'`)}, ${total(`kind = 'expense'`)},
  ${total(`${MOVED} and milli > 0`)}, ${total(`${MOVED} and milli < 0`)}
  from booked where date like ? || '%' group by currency order by currency`;

function thousandths(amount: string) {
  const [units, fraction = ''] = amount.split('.');
  return BigInt(units + fraction.padEnd(3, '0'));
}

/** Throws unless each record has exactly its movements, the sums are theirs, and the Summary's two answers agree. */
export async function checkCashBook(book: Book) {
  const ask = (sql: string, ...params: string[]) => book.exclusive(({ query }) => query(sql, params));
  assert.equal((await ask(WRONG_MOVEMENTS)).join('\n'), '');
  assert.equal((await ask(WRONG_SUMS)).join('\n'), '');

  for (const period of ['', book.today().slice(0, 7)]) {
    const summaries = await periodSummary(book, period);
    const said = summaries.map(({ currency, income, expense, cameIn, wentOut }) =>
      [currency, ...[income, expense, cameIn, wentOut].map(thousandths)].join(),
    );
    assert.equal(said.sort().join('\n'), (await ask(ANSWERS, period)).join('\n'));

    for (const { working, cameIn, wentOut } of summaries) {
      let soFar = 0n;
      for (const { money, sign, sum } of working) {
        if (sum) assert.equal(String(thousandths(money.amount)), String(soFar));
        else soFar += thousandths(sign + money.amount);
      }
      assert.equal(String(soFar), String(thousandths(cameIn) - thousandths(wentOut)));
    }
  }
}
