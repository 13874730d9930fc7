import { allRows } from '@/dev/node/betweenBooks';
import type { Book } from '@/services/db/types';
import { balances } from '@/services/feeds';
import { categoryTotals } from '@/services/money/summary';

/** Every record by column name, so that it can be compared after columns are added. */
export const recordsOf = async (book: Book) => (await allRows(book)).map(({ table, row }) => ({ table, ...row }));

/** What the family would read off the book: each debt, and all income and spending. */
export async function figuresOf(book: Book) {
  const owed = (await balances(book)).map(({ side, money }) => `${side} ${money.amount} ${money.currency}`);
  const totals = (await categoryTotals(book, { period: '' })).map(
    ({ currency, income, expense }) => `income ${income}, expense ${expense} ${currency}`,
  );
  return [...owed, ...totals].sort().join('\n');
}
