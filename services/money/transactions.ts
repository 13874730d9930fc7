import { checkAmount } from '@/rules/checks';
import { transactions, type Draft, type Row } from '@/schema';
import { dateCursor, PAGE_LIMIT, pageOf } from '@/services/db/paging';
import { save } from '@/services/db/records';
import { findRecord } from '@/services/db/sql';
import type { Book, Reader } from '@/services/db/types';
import type { DateCursor } from '@/types/paging';
import { Refusal } from '@/utils/refusal';

import { liveCategoryId } from './categories';
import { matchingTransactions, type TransactionFilter } from './filter';
import { newestTransactions } from './lines';

export type Transaction = Row<typeof transactions>;

export async function listTransactions(reader: Reader, filter: TransactionFilter, cursor: DateCursor | null) {
  const where = await matchingTransactions(reader, filter, cursor?.date);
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
    if (draft.payLater && !draft.personId) throw new Refusal('errors.choose', { field: 'personId' });
    const old = draft.id ? await findRecord(tx, transactions, draft.id) : null;
    refuseIfSourced(old);
    const categoryId = old && old.categoryId === draft.categoryId ? old.categoryId : await liveCategoryId(tx, draft);
    return save(tx, transactions, {
      ...draft,
      categoryId,
      accountId: draft.payLater ? old?.accountId : draft.accountId,
    });
  });
