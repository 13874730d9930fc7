import { derivedId } from '../rules/ids';
import { expect, test } from './support';
import { button, choice, field, fromMenu, heading, quickAdd, sheet, shown, tab } from './support/steps';

const start = { lang: 'en', now: '2027-01-20T09:41+05:30' } as const;

test('an amount is added up with the plus in its box', async ({ page, phone }) => {
  await phone.start({ ...start, path: '/transaction-form' });
  await field(page, 'Amount').fill('120');
  await button(page, 'Plus').click();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('45');
  await expect(field(page, 'Amount')).toHaveValue('120+45');
  await expect(shown(page, '= ₹165')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('₹165');
});

test('a saved weight stays the same gold in either unit, and a typed one keeps its unit', async ({ page, phone }) => {
  const path = `/pledge-form?id=${derivedId('sample', 'debt', 'chain')}`;
  await phone.start({ ...start, sample: true, path });
  const weight = field(page, 'Weight');
  for (const [unit, figure] of [
    ['Grams', '24'],
    ['Pavun', '3'],
    ['Grams', '24'],
  ]) {
    await choice(page, unit).click();
    await expect(weight).toHaveValue(figure);
    await expect(shown(page, '24 g (3 pavun)')).toBeVisible();
  }
  await weight.fill('4');
  await choice(page, 'Pavun').click();
  await expect(shown(page, '32 g (4 pavun)')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('Saved');
  await phone.goto(path);
  await expect(weight).toHaveValue('4');
  await expect(shown(page, '32 g (4 pavun)')).toBeVisible();
});

test('a saved field of 60 cents does not become 60 acres', async ({ page, phone }) => {
  await phone.start({ ...start, path: '/fields' });
  await button(page, /^Add/).last().click();
  await field(page, 'Name').fill('Garden');
  await field(page, 'Area').fill('60');
  await choice(page, 'Cents').click();
  await button(page, 'Save').click();
  await button(page, /^Garden.*60 cents/).click();
  await fromMenu(page, 'Edit');
  await choice(page, 'Acres').click();
  await expect(field(page, 'Area')).toHaveValue('0.6');
});

test('a long sheet keeps its button in sight, and scrolls to what it refuses', async ({ page, phone }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await phone.start({ ...start, sample: true, path: `/pledge?id=${derivedId('sample', 'debt', 'chain')}` });
  await shown(page, /^Renew$/).click();
  await expect(button(sheet(page), 'Renew')).toBeInViewport({ ratio: 1 });
  await button(sheet(page), 'Renew').click();
  await expect(sheet(page).getByRole('alert')).toBeInViewport();
});

test('a delete says what is owed, what goes and what stays', async ({ page, phone }) => {
  await phone.start({ ...start, sample: true });
  for (const [path, words] of [
    [`/person?id=${derivedId('sample', 'namesake')}`, /not settled yet.\s*Owed to me: ₹3,000/],
    [`/field?id=${derivedId('sample', 'farm', 'well')}`, /stay in the book.*உளுந்து.*Growing/],
    [`/animal?id=${derivedId('sample', 'farm', 'செவலை')}`, /These go with it:.*Milk log \(\d\d+\)/s],
  ] as const) {
    await phone.goto(path);
    await fromMenu(page, 'Delete');
    await expect(page.getByRole('dialog', { name: 'Delete this?' })).toContainText(words);
  }
});

test('a category added from the income form is an income category', async ({ page, phone }) => {
  await phone.start({ ...start, path: '/transaction-form?kind=income' });
  await field(page, 'Amount').fill('700');
  await button(page, 'Another').click();
  await button(page, 'Edit categories').click();
  await button(page, 'New category').click();
  await field(page, 'Name in English').fill('Tuition');
  await button(page, 'Save').click();
  await heading(page, 'Categories').waitFor();
  await button(page, 'Back').click();
  await expect(choice(page, 'Tuition')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('700');
  expect(await button(page, 'Undo').count()).toBe(0);
});

test('deleting a category in use moves its entries, and ends a filter on it', async ({ page, phone }) => {
  await phone.start(start);
  for (const [category, amount] of [
    ['Travel', '40'],
    ['Groceries', '250'],
  ]) {
    await quickAdd(page, 'Expense');
    await field(page, 'Amount').fill(amount);
    await choice(page, category).click();
    await button(page, 'Save').click();
  }
  await tab(page, 'Money').click();
  await button(page, 'Filter').click();
  await button(page, /^Category/).click();
  await choice(sheet(page), 'Travel').click();
  await button(page, 'OK').click();
  await expect(page.getByTestId('period-totals')).toContainText('−₹40');

  await fromMenu(page, 'Edit categories');
  await button(page, 'Travel').click();
  await heading(page, 'Edit category').waitFor();
  await fromMenu(page, 'Delete');
  await expect(shown(page, 'Transactions (1)')).toBeVisible();
  await button(page, /^Move them to/).click();
  await choice(sheet(page), 'Fuel and gas').click();
  await button(page, 'Move and delete').click();
  await expect(page.getByRole('status')).toContainText('DeletedTravel');
  await button(page, 'Back').click();
  await expect(page.getByTestId('period-totals')).toContainText('−₹290');
  await expect(button(page, /Fuel and gas.*−₹40/)).toBeVisible();
});

test('the text size of Settings grows text and boxes, up to twice the size with the phone’s own', async ({
  page,
  phone,
}) => {
  await phone.start({ ...start, path: '/settings' });
  const sizeOf = (target) => target.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
  await button(page, /Text size/).click();
  await choice(page, /200%/).click();
  await expect.poll(() => sizeOf(shown(page, 'Language'))).toBe(32);
  await phone.goto('/search');
  expect(await sizeOf(field(page, 'Search'))).toBe(32);
  await phone.set({ fontScale: 1.6 });
  await expect.poll(() => sizeOf(field(page, 'Search'))).toBe(32);
});
