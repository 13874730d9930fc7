import { addDays, addMonths } from '@/rules/dates';
import { accounts } from '@/schema';
import { saveBill } from '@/services/bills/bills';
import { payBill } from '@/services/bills/payments';
import type { Book } from '@/services/db/types';
import { saveMilkBill } from '@/services/farm/milkBills';
import { settleDebt } from '@/services/loans/events';
import { savePledge } from '@/services/loans/terms';
import { saveMoiEntry } from '@/services/moi/entries';
import { builtInCategoryId } from '@/services/money/categories';
import { saveAdvance } from '@/services/wages/advances';
import { workerIdOf } from '@/services/wages/workers';

import { samplePerson } from './people';

/** Money of several kinds that went through the sample's bank account. */
export async function addBankDealings(book: Book) {
  const ago = (days: number) => addDays(book.today(), -days);
  const accountId = (await book.db.select().from(accounts))[0]!.id;
  const byBank = { accountId, currency: 'INR' };

  const { value: billId } = await saveBill(book, {
    ...byBank,
    kind: 'expense',
    title: 'ஃபோன் ரீசார்ஜ்',
    categoryId: builtInCategoryId('phone'),
    amount: '299',
    every: 1,
    period: 'month',
    nextDue: ago(2),
  });
  await payBill(book, { billId, dueDate: ago(2), accountId });

  const { value: debtId } = await savePledge(book, {
    ...byBank,
    item: 'தோடு',
    weightGrams: '4',
    goldUnit: 'pavun',
    goldInAssets: 'yes',
    lender: 'கூட்டுறவு வங்கி',
    amount: '15000',
    ratePct: '1',
    rateUnit: 'monthly',
    dayCount: 'calendar',
    planKind: 'monthlyInterest',
    pledgeDate: ago(40),
    dueDate: addMonths(ago(40), 12),
  });
  await settleDebt(book, { debtId, date: ago(3), amount: '15150', accountId });

  await saveMilkBill(book, {
    ...byBank,
    buyerId: samplePerson('dairy'),
    fromDate: ago(70),
    toDate: ago(56),
    fromEvening: true,
    litres: '310',
    total: '11640',
    deductions: '0',
    paidOn: ago(50),
  });

  const workerId = workerIdOf(samplePerson('lakshmi'));
  await saveAdvance(book, { ...byBank, workerId, date: ago(2), amount: '600' });
  await saveAdvance(book, { ...byBank, workerId, date: ago(1), amount: '200', returned: true });

  await saveMoiEntry(book, {
    ...byBank,
    person: samplePerson('ganesan'),
    event: { date: ago(20), kind: 'wedding' },
    direction: 'given',
    amount: '501',
    lateOn: ago(16),
  });
}
