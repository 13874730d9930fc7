import { and, sql, type SQL } from 'drizzle-orm';

import { transactions, type MoneyKind, type Row, categories } from '@/schema';
import { newestFirst, olderThan } from '@/services/db/paging';
import { live, recordsById } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { peopleById, personCard, type Person } from '@/services/people/identity';
import type { Dealing } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';

import { categoryLook, type CategoryLook } from './categories';

type Transaction = Row<typeof transactions>;
type Shown = Pick<
  Transaction,
  'id' | 'date' | 'createdAt' | 'kind' | 'amount' | 'currency' | 'note' | 'sourceTable' | 'sourceId'
>;

const lineOf = (
  { id, date, createdAt, kind, amount, currency, note, sourceTable, sourceId }: Shown,
  { title, icon }: CategoryLook,
  person?: string | null,
): Dealing => ({
  id,
  date,
  createdAt,
  title,
  icon,
  tone: kind === 'income' ? 'good' : 'danger',
  detail: [person, note],
  money: { amount, currency },
  sign: kind === 'income' ? '+' : '-',
  link:
    sourceTable && sourceId
      ? { screen: 'Record', params: { table: sourceTable, id: sourceId } }
      : { screen: 'TransactionForm', params: { id, kind } },
});

/** For rows already in hand, which may be past versions that the table no longer holds. */
export async function transactionLines(reader: Reader, rows: Transaction[]) {
  const categoryOf = await recordsById(
    reader,
    categories,
    rows.map((row) => row.categoryId),
  );
  const personOf = await peopleById(
    reader,
    rows.map((row) => row.personId),
  );
  return rows.map((row) =>
    lineOf(row, categoryLook(categoryOf.get(row.categoryId)), row.personId && personOf.get(row.personId)?.fullName),
  );
}

const mergedAs = (side: 'personId' | 'otherId') =>
  `exists (select 1 from personLinks where ${side} = transactions.personId and kind = 'same' and deletedAt is null)`;

// The list that is opened most, as one written-out statement: the query builder took longer than SQLite did.
const JOINED = sql.raw(`
  select transactions.id, date, transactions.createdAt, transactions.kind, amount, currency, note,
    sourceTable, sourceId,
    coalesce(categories.name, ''), coalesce(nameEn, ''), coalesce(icon, ''), people.name, initial,
    iif(${mergedAs('personId')} or ${mergedAs('otherId')}, personId, null)
  from transactions
  left join categories on categories.id = categoryId
  left join people on people.id = personId`);

type Joined = [
  ...[id: string, date: string, createdAt: string, kind: MoneyKind, amount: string, currency: string, note: string],
  ...[sourceTable: string | null, sourceId: string | null],
  ...[name: string, nameEn: string, icon: string],
  ...[person: string | null, initial: string | null, mergedPersonId: string | null],
];

export async function newestTransactions(
  reader: Reader,
  where: SQL | undefined,
  cursor: DateCursor | null,
  limit: number,
  { named = true } = {},
) {
  const rows = await reader.db.values<Joined>(sql`${JOINED}
    where ${and(live(transactions), olderThan(transactions, cursor), where)}
    order by ${sql.join(newestFirst(transactions), sql`, `)} limit ${limit}`);
  const mergedIds = named ? rows.flatMap((row) => row.at(-1) ?? []) : [];
  const rootOf = mergedIds.length > 0 ? await peopleById(reader, mergedIds) : null;

  return rows.map(([id, date, createdAt, kind, amount, currency, note, sourceTable, sourceId, ...joined]) => {
    const [name, nameEn, icon, person, initial, merged] = joined;
    const who = merged ? rootOf?.get(merged) : named && person ? personCard({ name: person, initial } as Person) : null;
    return lineOf(
      { id, date, createdAt, kind, amount, currency, note, sourceTable, sourceId },
      categoryLook({ name, nameEn, icon }),
      who?.fullName ?? null,
    );
  });
}
