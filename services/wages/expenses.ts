// Wages become an expense when money is handed over: an advance in full, and a settlement by its cash alone.
import { advances, EPOCH, settlements, workers } from '@/schema';
import { builtInCategoryId } from '@/services/money/categories';
import { sourcedTransactions } from '@/services/money/sourced';

export const expenseFollowers = [advances, settlements].flatMap((table) =>
  sourcedTransactions(table, { worker: workers }, (row, { worker }) => ({
    ...('returned' in row && row.returned
      ? { kind: 'income', categoryId: builtInCategoryId('otherIncome') }
      : { kind: 'expense', categoryId: builtInCategoryId('wages') }),
    date: row.date,
    amount: 'cash' in row ? row.cash : row.amount,
    currency: row.currency,
    accountId: row.accountId,
    personId: worker?.deletedAt === EPOCH ? null : worker?.personId,
  })),
);
