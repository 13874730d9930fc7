import { and, between, eq } from 'drizzle-orm';

import { checkAmount } from '@/rules/checks';
import { rangeOf } from '@/rules/dates';
import { transactions, type Draft, type MoneyKind, type Row } from '@/schema';
import { dateCursor, PAGE_LIMIT, pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { among, findRecord } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import { samePeople } from '@/services/people/identity';
import type { Period } from '@/types/calendar';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { builtInCategoryId } from './categories';
import { newestTransactions } from './lines';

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
    checkAmount('amount', draft.amount, draft.currency);
    if (draft.id) refuseIfSourced(await findRecord(tx, transactions, draft.id));
    const categoryId = draft.categoryId ?? builtInCategoryId(draft.kind === 'income' ? 'otherIncome' : 'otherExpense');
    return save(tx, transactions, { ...draft, categoryId });
  });
