import { addDays, addMonths } from '@/rules/dates';
import { saveBill } from '@/services/bills/bills';
import { saveLimit } from '@/services/bills/limits';
import { skipBill } from '@/services/bills/payments';
import type { Book } from '@/services/db/types';
import { builtInCategoryId } from '@/services/money/categories';

const currency = 'INR';

/** None is paid yet, so that they add to no total. */
export async function addSampleBills(book: Book) {
  const inDays = (days: number) => addDays(book.today(), days);
  const monthly = { kind: 'expense', currency, every: 1, period: 'month' } as const;

  const cable = { ...monthly, title: 'கேபிள் டிவி', categoryId: builtInCategoryId('phone') };
  const firstDue = addMonths(inDays(-6), -1);
  const { value: id } = await saveBill(book, { ...cable, amount: '220', nextDue: firstDue });
  await skipBill(book, { billId: id, dueDate: firstDue });
  await saveBill(book, { ...cable, id, amount: '250', nextDue: addMonths(firstDue, 2) });

  const [electricity, subsidy] = [builtInCategoryId('electricity'), builtInCategoryId('subsidy')];
  await saveBill(book, {
    ...monthly,
    title: 'வீட்டு EB',
    categoryId: electricity,
    amount: '640',
    every: 2,
    nextDue: inDays(5),
  });
  await saveBill(book, {
    ...monthly,
    kind: 'income',
    title: 'பாட்டியின் பென்ஷன்',
    categoryId: subsidy,
    amount: '1200',
    nextDue: inDays(12),
  });

  await saveLimit(book, { amount: '40000', currency });
  await saveLimit(book, { categoryId: builtInCategoryId('groceries'), amount: '3000', currency });
}
