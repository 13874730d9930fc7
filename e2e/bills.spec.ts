import { expect, test } from './support';
import { button, field, fromMenu, quickAdd, sheet, shown } from './support/steps';

const start = (phone, path) => phone.start({ lang: 'en', now: '2027-01-20T09:00+05:30', path });
const save = (page) => button(page, 'Save').click();

test('rent is paid, skipped and raised, and an unpaid month keeps its amount', async ({ page, phone }) => {
  await start(phone, '/bills');
  await button(page, 'Add a bill or income').last().click();
  await field(page, 'Usual amount').fill('9000');
  await field(page, 'Name').fill('Rent');
  await button(page, /^Next due/).click();
  await phone.pickDate('2026-11-05');
  await save(page);
  await button(page, 'Paid ₹9,000').click();
  await button(page, /^Rent.*5 Dec 2026/).click();

  const due = page.getByTestId('bill-due');
  await button(due.first(), 'Skip this time').click();
  await expect(due).toHaveCount(1);
  await fromMenu(page, 'Edit');
  await field(page, 'Usual amount').fill('10000');
  await save(page);
  await expect(due).toContainText(/5 Jan 2027.*Paid ₹9,000/);
  await button(due, 'Other amount').click();
  await field(page, 'Amount paid').fill('8800');
  await save(page);
  await expect(due).toContainText(/5 Feb 2027.*Paid ₹10,000/);
  await expect(button(page, /^5 Jan 2027/)).toContainText('₹8,800');

  await button(page, /^5 Dec 2026.*Skipped/).click();
  await button(sheet(page), 'Make it due').click();
  await expect(due).toContainText(/5 Dec 2026.*Paid ₹9,000/);
});

test('an expense that passes a limit says so on the saved strip', async ({ page, phone }) => {
  await start(phone, '/limits');
  await button(page, 'Set a limit').last().click();
  await field(page, 'Monthly limit').fill('1000');
  await save(page);
  await expect(shown(page, '₹1,000 left')).toBeVisible();
  await button(page, 'Back').click();
  await quickAdd(page, /^Expense/);
  await field(page, 'Amount').fill('1250');
  await save(page);
  await expect(shown(page, 'All spending: ₹250 over the monthly limit')).toBeVisible();
  await expect(page.getByTestId('limits')).toContainText('₹250 over');
});
