// A milk bill's transactions and movements, which together come to the money received.
import { billFigures } from '@/rules/milk';
import { milkBills } from '@/schema';
import { builtInCategoryId } from '@/services/money/categories';
import { movementsOf } from '@/services/money/movements';
import { sourcedTransactions } from '@/services/money/sourced';

export const milkBillFollowers = [
  ...sourcedTransactions(milkBills, {}, (bill) => {
    const { income, uncovered } = billFigures(bill);
    const entry = {
      date: bill.paidOn ?? bill.toDate,
      currency: bill.currency,
      personId: bill.buyerId,
      accountId: bill.accountId,
    };
    const other = builtInCategoryId('otherExpense');
    return [
      { ...entry, kind: 'income', categoryId: builtInCategoryId('milkSale'), amount: income },
      { ...entry, kind: 'expense', categoryId: bill.categoryId ?? other, amount: bill.expenseDeducted ?? '0' },
      { ...entry, kind: 'expense', categoryId: other, amount: uncovered },
    ];
  }),
  ...movementsOf(milkBills, {}, (bill) => {
    const { paidOn, toDate, currency, accountId } = bill;
    const credit = { kind: 'credit', date: paidOn ?? toDate, currency, accountId } as const;
    return [
      { ...credit, sign: '-', personId: bill.creditorId, amount: bill.creditDeducted ?? '0' },
      { ...credit, sign: '+', personId: bill.buyerId, amount: billFigures(bill).carried },
    ];
  }),
];
