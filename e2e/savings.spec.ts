import { expect, test } from './support';
import { button, choice, deleteRecord, field, fromMenu, sheet, shown, toggle } from './support/steps';

async function add(phone, section, label, fields: Record<string, string>) {
  await phone.start({ lang: 'en', now: '2027-01-20T09:00+05:30', path: `/money?section=${section}` });
  await button(phone.page, label).last().click();
  for (const [name, text] of Object.entries(fields)) await field(phone.page, name).fill(text);
}

const save = (page) => button(page, 'Save').click();

test('a chit is paid month by month, taken and finished', async ({ page, phone }) => {
  await add(phone, 'chits', 'Add chit', { 'Monthly amount': '1000', 'Name of the chit': 'Street', Members: '4' });
  await button(page, 'Earlier').click();
  await toggle(page, /^The .*earlier month/).click();
  await save(page);
  await button(page, /^Street/).click();
  const summary = page.getByTestId('chit-summary');
  await expect(button(page, /^Month \d/)).toHaveCount(4);

  await button(page, /^Month 1 .*Overdue/).click();
  await button(page, /^Month 1 .*Paid/).click();
  await field(page, 'Amount, after the dividend').fill('12,50');
  await save(page);
  await expect(summary).toContainText('Paid · 1 month₹12.50');
  await button(page, 'Another amount, after the dividend').click();
  await field(page, 'Auction discount').fill('600');
  await expect(field(page, 'Amount, after the dividend')).toHaveValue('900');
  await save(page);

  await button(page, 'Record taking the chit').click();
  await field(page, 'Payout').fill('3400');
  await save(page);
  await expect(summary).toContainText('Gain₹487.50');
  await button(page, /^Month 3/).click();
  await expect(summary).toContainText('Left · 1 month₹1,000');

  await fromMenu(page, 'Edit');
  await field(page, 'Months').fill('2');
  await save(page);
  await expect(shown(page, 'Month 3 is already paid')).toBeVisible();
  await field(page, 'Months').fill('3');
  await save(page);
  await expect(button(page, /^Month \d/)).toHaveCount(3);
  await button(page, 'Back').click();
  await expect(shown(page, /^Closed$/)).toBeVisible();
});

test('a premium due on the 31st comes back to the 31st, is an expense, and stops on closing', async ({
  page,
  phone,
}) => {
  await add(phone, 'insurance', 'Add policy', { Premium: '500', 'Policy name': 'Life' });
  await choice(page, 'Monthly').click();
  await button(page, /^Next due/).click();
  await phone.pickDate('2027-01-31');
  await save(page);
  await button(page, /^Life/).click();
  for (const next of ['28 Feb 2027', '31 Mar 2027']) {
    await button(page, 'Premium paid').click();
    await save(page);
    await expect(shown(page, `Next due: ${next}`)).toBeVisible();
  }
  await fromMenu(page, 'Close policy');
  await expect(sheet(page)).toContainText('No more premiums will fall due.');
  await button(sheet(page), 'Close policy').click();
  await expect(shown(page, 'No more premiums are due.')).toBeVisible();
  await button(page, 'Back').click();
  await shown(page, /^Transactions$/).click();
  await expect(page.getByTestId('period-totals')).toContainText('Expense−₹1,000');
});

test('an asset counts in net worth until it is deleted', async ({ page, phone }) => {
  await add(phone, 'assets', 'Add asset', { Value: '₹1,25,000', Name: 'Bangles' });
  await choice(page, 'Gold').click();
  await save(page);
  await button(page, /^Bangles/).click();
  await field(page, 'Value').click();
  await save(page);
  await expect(shown(page, 'Gold · ₹1,25,000')).toBeVisible();

  await button(page, 'See it line by line').click();
  await expect(page.getByTestId('total')).toHaveText('Net worth₹1,25,000');
  await expect(shown(page, 'Pledged gold counts here only if you have entered it as an asset.')).toBeVisible();
  await button(page, /^Bangles/).click();
  await deleteRecord(page);
  await expect(shown(page, 'No assets')).toBeVisible();
});
