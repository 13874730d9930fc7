import { BUILT_IN_CATEGORIES, type CategoryKey } from '@/constants/categories';
import { addDays } from '@/rules/dates';
import { accountCounts, accounts, creditPayments, transactions, transfers } from '@/schema';
import { save, saveAll } from '@/services/db/records';
import type { Book, Tx } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';

import { samplePerson } from './people';

const DAYS = 400;
const HABITS: [category: CategoryKey, everyDays: number, amount: number, personId?: string][] = [
  ['groceries', 4, 860],
  ['fertiliser', 23, 2450, samplePerson('shop')],
  ['feed', 9, 1200],
  ['travel', 5, 140],
  ['medical', 41, 650],
  ['rent', 30, 18000, samplePerson('ganesan')],
  ['remittance', 45, 5000, samplePerson('meena')],
];

/** A bank account, a withdrawal, counts of both, and credit at the fertiliser shop that is partly paid. */
async function addAccountsAndCredit(tx: Tx) {
  const on = (daysAgo: number, amount: string) => ({ date: addDays(tx.today(), -daysAgo), amount, currency: 'INR' });
  const accountId = await save(tx, accounts, { name: 'இந்தியன் வங்கி', kind: 'bank' });
  await saveAll(tx, accountCounts, [{ ...on(30, '64000'), accountId }, on(6, '14200')]);
  await save(tx, transfers, { ...on(3, '10000'), fromAccountId: accountId });

  const personId = samplePerson('shop');
  const categoryId = builtInCategoryId('pesticide');
  await save(tx, transactions, { ...on(12, '4900'), kind: 'expense', categoryId, personId, payLater: true });
  await save(tx, creditPayments, { ...on(2, '2000'), direction: 'paid', personId, accountId });
}

export function addSampleMoney(book: Book) {
  const drafts = HABITS.flatMap(([category, everyDays, amount, personId], habit) =>
    Array.from({ length: Math.floor(DAYS / everyDays) }, (_, turn) => ({
      date: addDays(book.today(), -turn * everyDays - (habit % 3)),
      kind: BUILT_IN_CATEGORIES[category].kind,
      categoryId: builtInCategoryId(category),
      amount: String(amount + ((turn * 7) % 5) * 10),
      currency: 'INR',
      personId,
    })),
  );
  return book.write(async (tx) => {
    await saveAll(tx, transactions, drafts);
    await addAccountsAndCredit(tx);
  });
}
