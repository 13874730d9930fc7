import { derivedId } from '../rules/ids';
import { expect, test } from './support';
import { button, choice, deleteRecord, field, fromMenu, sheet, shown, tab } from './support/steps';

const NOW = '2027-01-20T09:00+05:30';
const SIXTY_DAYS_AGO = '2026-11-21';

const hero = (page) => page.getByTestId('hero').filter({ visible: true });
const owed = (page, currency = 'INR') => page.getByTestId(`owed-${currency}`).filter({ visible: true });
const save = (page) => button(page, 'Save').click();

async function pickDay(phone, day) {
  await choice(phone.page, 'Date').click();
  await phone.pickDate(day);
}

async function fillLoan(phone, { principal = '10,000', rate = '2' } = {}) {
  const { page } = phone;
  await phone.start({ lang: 'en', now: NOW, path: '/money?section=loans' });
  await button(page, 'Add loan').last().click();
  await field(page, 'Principal').fill(principal);
  await button(page, /^Lent to whom/).click();
  await sheet(page).getByLabel('Name', { exact: true }).fill('Murugan');
  await button(sheet(page), /^Add as/).click();
  await expect(button(page, 'Lent to whom?: Murugan')).toBeVisible();
  await field(page, 'Interest rate').fill(rate);
  await pickDay(phone, SIXTY_DAYS_AGO);
}

async function saveAndOpen(page, name = /^Murugan/) {
  await save(page);
  await button(page, name).click();
}

async function repay(page, amount) {
  await button(page, /^(Add repayment|Part payment)$/).click();
  await field(page, 'Amount').fill(amount);
}

test('acceptance 2: 10,000 at 2% a month for 60 days has interest of 400', async ({ page, phone }) => {
  await fillLoan(phone);
  await expect(shown(page, '₹2 per ₹100 a month')).toBeVisible();
  await saveAndOpen(page);
  await expect(page.getByTestId('debt-summary')).toContainText('Interest due₹400');
  await expect(shown(page, '₹10,000 × 2% × 60 ÷ 30')).toBeVisible();
});

test('settling 10,400 for 9,000 accounts for all 1,400 that is given up', async ({ page, phone }) => {
  await fillLoan(phone);
  await saveAndOpen(page);
  await shown(page, /^Settle$/).click();
  await field(sheet(page), 'Amount').fill('9000');
  await expect(sheet(page).getByTestId('working')).toContainText('Interest let go₹400Written off₹1,000');
});

test('acceptance 3: a repayment of 500 leaves 9,900, and can be deleted', async ({ page, phone }) => {
  await fillLoan(phone);
  await saveAndOpen(page);
  await button(page, 'Add repayment').click();
  await choice(page, 'Interest only ₹400').click();
  await pickDay(phone, '2026-12-21');
  await expect(field(page, 'Amount')).toHaveValue('200');
  await field(page, 'Amount').fill('500');
  await choice(page, 'Today').click();
  await expect(page.getByTestId('working')).toHaveText('To interest₹400To principal₹100Outstanding after this₹9,900');
  await save(page);
  await expect(hero(page)).toHaveText('₹9,900');
  await expect(page.getByTestId('debt-summary')).toContainText('Interest due₹0');

  await choice(page, 'Another date').click();
  await phone.pickDate('2027-02-19');
  await expect(hero(page)).toHaveText('₹10,098');
  await fromMenu(page, 'Share the balance');
  await expect
    .poll(async () => JSON.stringify((await phone.state()).handedOff))
    .toContain('the balance on 19 Feb 2027 is ₹10,098');
  await choice(page, 'To today').click();

  await button(page, /^Repayment received/).click();
  await expect(field(page, 'Amount')).toHaveValue('500');
  await deleteRecord(page);
  await expect(hero(page)).toHaveText('₹10,400');
  await fromMenu(page, 'All dealings with this person');
  await expect(page).toHaveURL(/person/);
  await expect(shown(page, '₹10,400').first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/loan\?/);
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await expect(owed(page).first()).toContainText('Owed to me₹10,400');
  await button(page, /^Owed to me/).click();
  await expect(page.getByTestId('total')).toHaveText('Total₹10,400');
});

test('a loan is checked, written off, reopened and settled', async ({ page, phone }) => {
  await fillLoan(phone, { principal: '36500', rate: '24' });
  await save(page);
  await button(page.getByRole('dialog', { name: 'Did you mean per year?' }), 'Go back and change it').click();
  await button(page, 'Make it 24% a year').click();
  await saveAndOpen(page);
  await expect(hero(page)).toHaveText('₹37,940');

  await repay(page, '0');
  await save(page);
  await expect(shown(page, 'It must be more than zero.')).toBeVisible();
  await field(page, 'Amount').fill('40000');
  await expect(shown(page, 'This is ₹2,060 more than is due.')).toBeVisible();
  await field(page, 'Amount').fill('12,50');
  await pickDay(phone, '2026-11-20');
  await save(page);
  await expect(shown(page, 'This cannot be before the start, 21 Nov 2026.')).toBeVisible();
  await choice(page, 'Today').click();
  await save(page);
  await expect(hero(page)).toHaveText('₹37,927.50');

  await button(page, 'Close loan').click();
  await expect(sheet(page)).toContainText('₹37,927.50 is still due. Write it off and close the loan?');
  await button(page, 'Write off and close').click();
  await expect(hero(page)).toHaveText('₹0');
  await button(page, 'Reopen').click();
  await button(page, 'Add repayment').click();
  await choice(page, 'Settle in full ₹37,927.50').click();
  await save(page);
  await expect(shown(page, 'Settled on 20 Jan 2027')).toBeVisible();
});

test('a repayment on a KWD loan stays in KWD, unless the user agrees', async ({ page, phone }) => {
  await fillLoan(phone, { principal: '100', rate: '0' });
  await button(page, 'Currency: INR').click();
  await sheet(page).locator('input').fill('KWD');
  await choice(sheet(page), /KWD/).click();
  await saveAndOpen(page);
  await repay(page, '1.255');
  await expect(page.getByTestId('working')).toContainText('To principalKWD 1.255');
  await save(page);
  await expect(button(page, /^Repayment received/)).toContainText('−KWD 1.255');
  await button(page, 'Back').click();
  await expect(owed(page, 'KWD')).toContainText('KWD 98.745');
  await expect(owed(page)).toHaveCount(0);

  await button(page, /^Murugan/).click();
  await fromMenu(page, 'Edit');
  await button(page, 'Currency: KWD').click();
  await sheet(page).locator('input').fill('BHD');
  await choice(sheet(page), /BHD/).click();
  await save(page);
  await expect(sheet(page)).toContainText('The KWD 1.255 already paid will read BHD 1.255');
});

test('a pledge is added, part paid, renewed, lapsed and redeemed', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now: NOW, path: '/money?section=pledges' });
  await button(page, 'Add pledge').last().click();
  await field(page, 'Amount borrowed').fill('30k');
  await field(page, 'Item').fill('Chain');
  await field(page, 'Weight').fill('1.5');
  await choice(page, 'Pavun').click();
  await field(page, 'Lender').fill('Bank');
  await field(page, 'Interest rate').fill('1%');
  await pickDay(phone, '2026-09-22');
  await choice(page, '3 months').click();
  await save(page);
  await expect(page.getByTestId('gold-out')).toHaveText('Gold in pledge12 g (1.5 pavun)To redeem today₹31,200');

  await button(page, /^Chain.*Overdue/).click();
  await repay(page, '200');
  await save(page);
  await button(page, 'Renew').click();
  await expect(sheet(page)).toContainText('the interest ₹1,000');
  await choice(sheet(page), '3 months').click();
  await button(sheet(page), 'Renew').click();
  await expect(hero(page)).toHaveText('₹30,000');
  await expect(page.getByTestId('debt-summary')).toContainText('20 Apr 2027');

  await button(page, 'Renew').click();
  await expect(choice(sheet(page), /months$/)).toHaveText(['6 months', '12 months']);
  await button(sheet(page), 'Close').click();
  await button(page, /^Renewal/).click();
  await deleteRecord(page);
  await expect(page.getByTestId('debt-summary')).toContainText('22 Dec 2026');
  await button(page, 'Undo').click();

  await fromMenu(page, 'Mark lapsed');
  await button(page.getByRole('dialog', { name: 'Mark lapsed' }), 'Mark lapsed').click();
  await expect(shown(page, 'Lapsed on 20 Jan 2027 · ₹30,000')).toBeVisible();
  await button(page, 'Reopen').click();
  await button(page, 'Redeem').click();
  await field(sheet(page), 'Amount').fill('30,050');
  await button(sheet(page), 'Redeem').click();
  await expect(hero(page)).toHaveText('₹0');
  await button(page, 'Back').click();
  await expect(button(page, /^Chain/)).toContainText('Redeemed');
  await expect(page.getByTestId('gold-out')).toHaveCount(0);
});

test('lapsed gold comes off the asset that held it', async ({ page, phone }) => {
  const id = derivedId('sample', 'debt', 'chain');
  await phone.start({ lang: 'en', now: NOW, sample: true, path: `/pledge-form?id=${id}` });
  await choice(page, 'Yes').click();
  await save(page);
  await expect(page.getByRole('status')).toContainText('Saved');
  await phone.goto(`/pledge?id=${id}`);
  await fromMenu(page, 'Mark lapsed');
  await expect(shown(page, '24 g (3 pavun) comes off it.')).toBeVisible();
  await button(page.getByRole('dialog', { name: 'Mark lapsed' }), 'Mark lapsed').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  await phone.goto('/money?section=assets');
  await expect(shown(page, '72 g (9 pavun)')).toBeVisible();
});
