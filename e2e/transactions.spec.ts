import { expect, test } from './support';
import { button, choice, deleteRecord, field, fromMenu, heading, quickAdd, sheet, shown } from './support/steps';

const start = { lang: 'en', path: '/money', now: '2027-01-20T09:41+05:30' } as const;
const totals = (page) => page.getByTestId('period-totals');

async function add(page, kind, amount, more = async () => {}) {
  await quickAdd(page, kind);
  await field(page, 'Amount').fill(amount);
  await more();
  await button(page, 'Save').click();
  await expect(heading(page, 'Money')).toBeVisible();
}

test('a refused amount, a full disk and the back button all keep the form, and a double tap saves once', async ({
  page,
  phone,
}) => {
  await phone.start(start);
  await quickAdd(page, 'Expense');
  await field(page, 'Amount').fill('1,2,3');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This amount cannot be read');
  await expect(field(page, 'Amount')).toHaveValue('1,2,3');

  await field(page, 'Amount').fill('12,50');
  await button(page, 'Back').click();
  await expect(heading(page, 'Leave without saving?')).toBeVisible();
  await phone.back();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await phone.set({ diskFull: true });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The phone is full');
  await phone.set({ diskFull: false });
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(totals(page)).toContainText('Went out−₹12.50');
  expect(await phone.sql('select amount from transactions')).toEqual([['12.5']]);
});

for (const [lang, expense, amount, save] of [
  ['en', 'Expense', 'Amount', 'Save'],
  ['ta', 'செலவு', 'தொகை', 'சேமி'],
] as const) {
  test(`₹1,25,000 is the same after it is opened and saved again (${lang})`, async ({ page, phone }) => {
    await phone.start({ ...start, lang });
    await quickAdd(page, expense);
    await field(page, amount).fill('₹1,25,000');
    await button(page, save).click();
    await button(page, /−₹1,25,000/).click();
    await field(page, amount).focus();
    await field(page, amount).blur();
    await button(page, save).click();
    await expect(button(page, /−₹1,25,000/)).toBeVisible();
    expect(await phone.sql('select amount from transactions')).toEqual([['125000']]);
  });
}

test('an edit and a delete can be undone, and a deleted record brought back or deleted for ever', async ({
  page,
  phone,
}) => {
  await phone.start(start);
  await add(page, 'Expense', '860');
  await button(page, /−₹860/).click();
  await field(page, 'Amount').fill('900');
  await button(page, 'Save').click();
  await expect(button(page, /−₹900/)).toBeVisible();
  await button(page, 'Undo').click();

  await button(page, /−₹860/).click();
  await deleteRecord(page);
  await expect(shown(page, 'No income or spending')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, /−₹860/).click();
  await deleteRecord(page);
  await expect(shown(page, 'No income or spending')).toBeVisible();

  await phone.goto('/recently-deleted');
  await button(page, /−₹860/).click();
  await button(page, 'Bring back').click();
  await expect(shown(page, 'Nothing has been deleted')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, /−₹860/).click();
  await button(page, 'Delete for ever').click();
  await button(page.getByRole('dialog', { name: 'Delete for ever?' }), 'Delete for ever').click();
  await expect(shown(page, 'Nothing has been deleted')).toBeVisible();
  expect(await phone.sql('select amount, (select count(*) from rowVersions) from transactions')).toEqual([['0', 0]]);
});

test('the list follows a save into its month, and filters by month, kind, category and a person added on the spot', async ({
  page,
  phone,
}) => {
  await phone.start(start);
  await fromMenu(page, 'Edit categories');
  await button(page, 'New category').click();
  await field(page, 'Name in English').fill('Well digging');
  await button(page, 'Save').click();
  await expect(heading(page, 'Categories')).toBeVisible();
  await button(page, 'Back').click();

  await add(page, 'Income', '5000');
  await add(page, 'Expense', '100', () => choice(page, 'Well digging').click());
  await add(page, 'Expense', '20', async () => {
    await choice(page, 'Date').click();
    await phone.pickDate('2026-12-31');
    await button(page, /To whom/).click();
    await field(page, 'Name').fill('Valli');
    await button(page, /Add as a new person/).click();
    await expect(button(page, /To whom.*Valli/)).toBeVisible();
  });
  await expect(totals(page)).toContainText('December 2026');
  await button(page, 'Later').click();
  await expect(totals(page)).toContainText('Came in+₹5,000Went out−₹100Left₹4,900');

  await button(page, 'Filter').click();
  await choice(page, 'All time').click();
  await choice(page, 'Expense').click();
  await expect(totals(page)).toContainText('Came in₹0Went out−₹120');
  await button(page, /^Category/).click();
  await choice(page, 'Well digging').click();
  await expect(totals(page)).toContainText('Went out−₹100');
  await button(page, 'Clear Category').click();
  await button(page, /^Person/).click();
  await button(sheet(page), /Valli/).click();
  await button(page, 'OK').click();
  await expect(button(page, /−₹/)).toHaveText([/Valli−₹20/]);
});

test('currencies stay apart until the user enters a rate', async ({ page, phone }) => {
  await phone.start(start);
  await add(page, 'Expense', '100');
  await add(page, 'Expense', '1.255', async () => {
    await button(page, 'Currency: INR').click();
    await choice(page, /KWD/).click();
  });
  await button(page, 'Filter').click();
  await choice(page, 'KWD').click();
  await button(page, 'OK').click();
  await expect(button(page, /−/)).toHaveText([/−KWD\s1.255/]);
  await button(page, 'Summary').click();
  await expect(page.getByTestId('summary-INR')).toContainText('Expense−₹100');
  await expect(page.getByTestId('summary-KWD')).toContainText('Expense−KWD 1.255');
  await expect(page.getByTestId('converted')).not.toContainText('₹');

  await button(page, 'How many INR for 1 KWD?').click();
  await field(page, 'How many INR for 1 KWD?').fill('270.5');
  await button(page, 'Save').click();
  await expect(page.getByTestId('converted')).toContainText('Expense−₹439.48');
  await expect(page.getByTestId('converted')).toContainText('rates that you entered');
});

test('Income and then Expense keeps the category and the crop, and an income can be put on a crop', async ({
  page,
  phone,
}) => {
  await phone.start(start);
  await phone.loadSample();
  const [[cropId]] = await phone.sql('select id from crops');
  for (const kind of ['Expense', 'Income']) {
    await phone.goto(`/transaction-form?cropId=${cropId}`);
    await field(page, 'Amount').fill('3211');
    await choice(page, 'Groceries').click();
    await choice(page, 'Income').click();
    await choice(page, kind).click();
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toHaveCount(0);
  }
  const saved = `select nameEn, cropId from transactions join categories on categories.id = categoryId where amount = '3211'`;
  expect(await phone.sql(`${saved} order by 1`)).toEqual([
    ['Groceries', cropId],
    ['Other income', cropId],
  ]);
});
