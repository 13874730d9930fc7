import { expect, test } from './support';
import { button, choice, deleteRecord, field, fromMenu, sheet, shown, tab, toggle } from './support/steps';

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
  await field(page, 'Auction discount').pressSequentially('25');
  await expect(field(page, 'Payout')).toHaveValue('3975');
  await field(page, 'Auction discount').clear();
  await expect(field(page, 'Payout')).toHaveValue('');
  await field(page, 'Payout').fill('3400');
  await field(page, 'Auction discount').fill('500');
  await expect(button(page, 'Change the amount to ₹3,500')).toBeVisible();
  await save(page);
  await expect(summary).toContainText('Gain₹487.50');
  await button(summary, /^Taken/).click();
  await button(sheet(page), 'Earlier').click();
  await save(page);
  await expect(button(summary, /^Taken/)).toContainText('December 2026');
  await button(page, /^Month 3/).click();
  await button(sheet(page), 'Yes, I paid it').click();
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

test('a premium corrected to monthly comes back to the 31st, is an expense, and stops on closing', async ({
  page,
  phone,
}) => {
  await add(phone, 'insurance', 'Add policy', { Premium: '500', 'Policy name': 'Life' });
  await button(page, /^Next due/).click();
  await phone.pickDate('2027-01-31');
  await save(page);
  await button(page, /^Life/).click();
  await button(page, 'Premium paid').click();
  await save(page);
  await expect(shown(page, 'Next due: 31 Jan 2028')).toBeVisible();
  await fromMenu(page, 'Edit');
  await choice(page, 'Monthly').click();
  await save(page);
  await expect(shown(page, 'Next due: 28 Feb 2027')).toBeVisible();
  await button(page, 'Premium paid').click();
  await save(page);
  await expect(shown(page, 'Next due: 31 Mar 2027')).toBeVisible();
  await fromMenu(page, 'Close policy');
  await expect(sheet(page)).toContainText('No more premiums will fall due.');
  await button(sheet(page), 'Close policy').click();
  await expect(shown(page, 'No more premiums are due.')).toBeVisible();
  await button(page, 'Back').click();
  await shown(page, /^Transactions$/).click();
  await expect(page.getByTestId('period-totals')).toContainText('−₹1,000');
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
  await button(page, /^Bangles/).click();
  await toggle(page, 'Value it by weight').click();
  await field(page, 'Weight').fill('16');
  await field(page, 'Gold, per gram').fill('9000');
  await save(page);
  await button(page, /^Gold, per gram.*₹9,000/).click();
  await field(page, 'Gold, per gram').fill('10000');
  await save(page);
  await expect(page.getByTestId('total')).toHaveText('Net worth₹1,60,000');
  await button(page, /^Bangles/).click();
  await deleteRecord(page);
  await expect(shown(page, 'No assets')).toBeVisible();
});

test('a deposit that has matured is received from Home in one tap, and leaves the assets', async ({ page, phone }) => {
  await add(phone, 'assets', 'Add asset', { Value: '50000', Name: 'Post office' });
  await choice(page, 'Deposit').click();
  await button(page, 'More details').click();
  await button(page, /^Matures on/).click();
  await phone.pickDate('2027-01-18');
  await field(page, 'Maturity amount').fill('53550');
  await save(page);
  await tab(page, 'Home').click();
  await button(page, 'Received ₹53,550').click();
  await expect(button(page, 'Received ₹53,550')).toBeHidden();
  await tab(page, 'Money').click();
  await expect(shown(page, 'Deposits paid out')).toBeVisible();

  await button(page, /^Post office/).click();
  await button(page, 'Edit').click();
  await deleteRecord(page);
  await button(page, 'Back').click();
  await expect(shown(page, 'Deposit · ₹50,000')).toBeVisible();
});

test('a running chit takes its real total, and another amount is paid from its due', async ({ page, phone }) => {
  await add(phone, 'chits', 'Add chit', {
    'Monthly amount': '100000',
    'Name of the chit': 'Town',
    Members: '20',
    'Day of the month it is due': '20',
  });
  await button(page, 'Earlier').click({ clickCount: 2 });
  await save(page);
  await tab(page, 'Home').click();
  await button(page, 'To collect and to pay').click();
  await button(page, 'Other amount').click();
  await field(page, 'Amount, after the dividend').fill('4200');
  await save(page);
  const summary = page.getByTestId('chit-summary');
  for (const [name, text, paid] of [
    ['Monthly amount', '5000', '₹14,200'],
    ['Total paid for those 2 months', '9100', '₹13,300'],
  ]) {
    await fromMenu(page, 'Edit');
    await field(page, name).fill(text);
    await save(page);
    await expect(summary).toContainText(`Paid · 3 months${paid}`);
  }
});

test('a gold scheme gathers grams, asks before its payments change currency, and ends as an asset', async ({
  page,
  phone,
}) => {
  await add(phone, 'chits', 'Add an RD or a gold scheme', { 'Monthly amount': '2000', Name: 'Ring', Months: '11' });
  await choice(page, 'Gold scheme').click();
  await save(page);
  await button(page, /^Ring/).click();
  await button(page, 'Record it with the grams').click();
  await field(page, 'Grams for this month').fill('0.25');
  await save(page);

  await fromMenu(page, 'Edit');
  await button(page, /^Currency/).click();
  await sheet(page).getByText(/SGD/).first().click();
  await save(page);
  await expect(sheet(page)).toContainText('Nothing is converted');
  await button(sheet(page), 'Yes').click();

  await button(page, 'Record taking the gold').click();
  await save(page);
  await button(page, 'Back').click();
  await shown(page, /^Assets$/).click();
  await expect(button(page, /^Ring/)).toContainText(/0\.25 g.*SGD\s2,000/);
});
