import { and, sql, type SQL } from 'drizzle-orm';

import { transactions, type MoneyKind, type MovementKind, type Row } from '@/schema';
import { olderThan } from '@/services/db/paging';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { peopleById, personCard, type Person } from '@/services/people/identity';
import type { Dealing } from '@/types/feeds';
import type { Money } from '@/types/money';
import type { DateCursor } from '@/types/paging';

import { categoryLook } from './categories';
import { accountOf } from './monthlySums';

/** A transaction or a movement. It has no sign where no money came in or went out. */
export interface CashLine extends Dealing {
  money: Money;
  kind: MoneyKind | MovementKind;
  /** An account's id, `CASH` or `ON_CREDIT`. */
  account: string;
}

const mergedAs = (side: 'personId' | 'otherId') =>
  `exists (select 1 from personLinks where ${side} = transactions.personId and kind = 'same' and deletedAt is null)`;

const SHOWN = [
  'id',
  'date',
  'createdAt',
  'kind',
  'amount',
  'currency',
  'note',
  'accountId',
  'payLater',
  'sourceTable',
  'sourceId',
] as const;
const IN_HAND = [...SHOWN, 'categoryId', 'personId'] as const;

// The list that is opened most, so its statement is written out: the query builder took longer than SQLite did.
const SELECT = sql.raw(`select ${SHOWN.map((name) => `transactions.${name}`).join()},
  coalesce(categories.name, ''), coalesce(nameEn, ''), coalesce(icon, ''), people.name, initial,
  iif(${mergedAs('personId')} or ${mergedAs('otherId')}, personId, null)`);
const JOINS = sql.raw('left join categories on categories.id = categoryId left join people on people.id = personId');
const UNPACKED = sql.raw(IN_HAND.map((name, index) => `value ->> ${index} as ${name}`).join());

type Joined = [
  ...[id: string, date: string, createdAt: string, kind: MoneyKind, amount: string, currency: string, note: string],
  ...[accountId: string | null, payLater: number, sourceTable: string | null, sourceId: string | null],
  ...[name: string, nameEn: string, icon: string],
  ...[person: string | null, initial: string | null, mergedPersonId: string | null],
];

async function readLines(reader: Reader, statement: SQL, named = true) {
  const rows = await reader.db.values<Joined>(statement);
  const mergedIds = named ? rows.flatMap((row) => (row.at(-1) as string | null) ?? []) : [];
  const rootOf = mergedIds.length > 0 ? await peopleById(reader, mergedIds) : null;

  return rows.map(([id, date, createdAt, kind, amount, currency, note, accountId, payLater, ...rest]): CashLine => {
    const [sourceTable, sourceId, name, nameEn, picture, person, initial, merged] = rest;
    const who = merged ? rootOf?.get(merged) : named && person ? personCard({ name: person, initial } as Person) : null;
    const { title, icon } = categoryLook({ name, nameEn, icon: picture });
    const mark = payLater ? 'common.payLater' : sourceTable === 'advances' && 'wages.advance';
    return {
      id,
      date,
      createdAt,
      kind,
      account: accountOf({ accountId, payLater: !!payLater }),
      title,
      icon,
      tone: kind === 'income' ? 'good' : 'danger',
      detail: [who?.fullName ?? null, mark ? { key: mark } : null, note],
      money: { amount, currency },
      sign: payLater ? undefined : kind === 'income' ? '+' : '-',
      link:
        sourceTable && sourceId
          ? { screen: 'Record', params: { table: sourceTable, id: sourceId } }
          : { screen: 'TransactionForm', params: { id, kind } },
    };
  });
}

export const newestTransactions = (
  reader: Reader,
  where: SQL | undefined,
  cursor: DateCursor | null,
  limit: number,
  { named = true } = {},
) =>
  readLines(
    reader,
    sql`${SELECT} from transactions ${JOINS} where ${and(live(transactions), olderThan(transactions, cursor), where)}
      order by date desc, transactions.createdAt desc, transactions.id desc limit ${limit}`,
    named,
  );

/** For rows already in hand, which may be past versions that the table no longer holds. */
export function transactionLines(reader: Reader, rows: Row<typeof transactions>[]) {
  const packed = JSON.stringify(rows.map((row) => IN_HAND.map((name) => row[name])));
  return readLines(
    reader,
    sql`${SELECT} from (select key, ${UNPACKED} from json_each(${packed})) transactions ${JOINS} order by transactions.key`,
  );
}
