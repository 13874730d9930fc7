import { allRows } from '@/dev/node/betweenBooks';
import type { Book } from '@/services/db/types';
import { balances } from '@/services/feeds';
import { countConflicts } from '@/services/merge/conflicts';
import { accountBalances } from '@/services/money/accountBalances';
import { cashTotals, categoryTotals } from '@/services/money/summary';
import { netWorth } from '@/services/worth/netWorth';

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

/** What a book also shows from format 2 on. */
export async function cashFiguresOf(book: Book) {
  const moved = (await cashTotals(book, { period: '' })).map(
    ({ currency, cameIn, wentOut }) => `came in ${cameIn}, went out ${wentOut} ${currency}`,
  );
  const held = (await accountBalances(book)).flatMap(({ id, balances }) =>
    balances.map(({ amount, currency }) => `account ${id} ${amount} ${currency}`),
  );
  const worth = (await netWorth(book, 'INR')).totals.map(({ amount, currency }) => `net worth ${amount} ${currency}`);
  return [...moved, ...held, ...worth, `conflicts ${await countConflicts(book)}`].sort().join('\n');
}
