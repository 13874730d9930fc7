import { BUILT_IN_CATEGORIES, type CategoryKey } from '@/constants/categories';
import { addDays } from '@/rules/dates';
import { transactions } from '@/schema';
import { saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';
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
  return book.write((tx) => saveAll(tx, transactions, drafts));
}
