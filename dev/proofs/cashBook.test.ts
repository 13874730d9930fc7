import { testBook } from '@/dev/node/testBook';
import { loadSampleHousehold } from '@/dev/sample';
import { busiestIds } from '@/dev/sample/visits';
import { animalEvents, loanChanges, maturities, milkBills, renewals, sales } from '@/schema';
import { rebuildDerived } from '@/services/db/rebuild';
import { save, saveAll } from '@/services/db/records';

import { checkCashBook } from './cashBook';

test('the proof holds for every kind of record, and finds a movement or a sum that is lost, doubled or wrong', async () => {
  const book = await testBook();
  const run = (sql) => book.exclusive(({ query }) => query(sql));
  await loadSampleHousehold(book);
  const ids = await busiestIds(run);
  const paid = { date: '2027-01-19', currency: 'INR', accountId: ids.accounts };
  const bill = { ...paid, fromDate: paid.date, toDate: paid.date, litres: '147.5', buyerId: ids.people };
  const feed = { expenseDeducted: '1450', categoryId: ids.categories, creditDeducted: '700', creditorId: ids.people };
  await book.write(async (tx) => {
    await save(tx, loanChanges, { ...paid, loanId: ids.loans, extra: '5000' });
    await save(tx, loanChanges, { ...paid, pledgeId: ids.pledges, extra: '600' });
    await save(tx, renewals, { ...paid, pledgeId: ids.pledges, amount: '812.5', dueDate: '2028-01-19' });
    await save(tx, maturities, { ...paid, policyId: ids.policies, amount: '200000' });
    await save(tx, animalEvents, { ...paid, livestockId: ids.livestock, kind: 'treated', cost: '350' });
    await save(tx, sales, { ...paid, harvestId: ids.harvests, amount: '900', buyerId: ids.people, payLater: true });
    await saveAll(tx, milkBills, [
      { ...bill, ...feed, rate: '38.418', deductions: '20' },
      { ...bill, ...feed, total: '1000', deductions: '20' },
      { ...bill, total: '100', deductions: '120' },
    ]);
  });

  for (const damage of [
    `delete from movements where sourceTable = 'renewals'`,
    `update movements set sign = '-', accountId = '${ids.accounts}' where kind = 'transfer'`,
    `update transactions set payLater = 0 where sourceTable = 'sales'`,
    `update monthlySums set amountMilli = amountMilli + 1 where period = '2026' and kind = 'moi'`,
  ]) {
    await checkCashBook(book);
    await run(damage);
    await expect(checkCashBook(book)).rejects.toThrow('missing');
    await book.write(rebuildDerived);
  }
});
