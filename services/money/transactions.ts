import { and, between, eq, type SQL } from 'drizzle-orm';

import { rangeOf } from '@/rules/dates';
import { categories, transactions, type Draft, type MoneyKind, type Row } from '@/schema';
import { dateCursor, newestFirst, olderThan, PAGE_LIMIT, pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { among, findRecord, live, recordsById } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { peopleById, samePeople } from '@/services/people/identity';
import type { Period } from '@/types/calendar';
import type { Dealing } from '@/types/feeds';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { builtInCategoryId, categoryLook } from './categories';

export type Transaction = Row<typeof transactions>;

export interface TransactionFilter {
  period: Period;
  kind?: MoneyKind;
  categoryId?: string;
  personId?: string;
  cropId?: string;
}

/** Everything in the filter but its period, which lists and totals read from different indexes. */
export const matching = async (reader: Reader, { kind, categoryId, personId, cropId }: TransactionFilter) =>
  and(
    kind && eq(transactions.kind, kind),
    categoryId ? eq(transactions.categoryId, categoryId) : undefined,
    personId ? among(transactions.personId, await samePeople(reader, personId)) : undefined,
    cropId ? eq(transactions.cropId, cropId) : undefined,
  );

export async function transactionLines(reader: Reader, rows: Transaction[]): Promise<Dealing[]> {
  const categoryOf = await recordsById(
    reader,
    categories,
    rows.map((row) => row.categoryId),
  );
  const personOf = await peopleById(
    reader,
    rows.map((row) => row.personId),
  );
  return rows.map(
    ({ id, date, createdAt, kind, amount, currency, categoryId, personId, note, sourceTable, sourceId }) => ({
      id,
      date,
      createdAt,
      ...categoryLook(categoryOf.get(categoryId)),
      tone: kind === 'income' ? 'good' : 'danger',
      detail: [personId && personOf.get(personId)?.fullName, note],
      money: { amount, currency },
      sign: kind === 'income' ? '+' : '-',
      link:
        sourceTable && sourceId
          ? { screen: 'Record', params: { table: sourceTable, id: sourceId } }
          : { screen: 'TransactionForm', params: { id, kind } },
    }),
  );
}

export async function newestTransactions(
  reader: Reader,
  where: SQL | undefined,
  cursor: DateCursor | null,
  limit: number,
) {
  const rows = await reader.db
    .select()
    .from(transactions)
    .where(and(live(transactions), olderThan(transactions, cursor), where))
    .orderBy(...newestFirst(transactions))
    .limit(limit);
  return transactionLines(reader, rows);
}

export async function listTransactions(reader: Reader, filter: TransactionFilter, cursor: DateCursor | null) {
  const { from, to } = rangeOf(filter.period);
  const where = and(between(transactions.date, from, cursor?.date ?? to), await matching(reader, filter));
  return pageOf(await newestTransactions(reader, where, cursor, PAGE_LIMIT), dateCursor);
}

export function refuseIfSourced(row: Transaction | null) {
  if (row?.sourceId) throw new Refusal('money.sourced');
}

export type TransactionDraft = Omit<Draft<typeof transactions>, 'categoryId' | 'sourceTable' | 'sourceId'> & {
  /** Without one, it goes under "Other". */
  categoryId?: string | null;
};

export const saveTransaction = (book: Book, draft: TransactionDraft) =>
  book.write(async (tx) => {
    if (draft.id) refuseIfSourced(await findRecord(tx, transactions, draft.id));
    const categoryId = draft.categoryId ?? builtInCategoryId(draft.kind === 'income' ? 'otherIncome' : 'otherExpense');
    return save(tx, transactions, { ...draft, categoryId });
  });
