import { OTHER_PIN } from '../dev/sample/pins';
import { expect, test } from './support';
import { chooseNewPin, enterPin, turnLockOn } from './support/lock';
import { button, choice, field, heading, quickAdd, sheet, shown, toggle } from './support/steps';

const start = { lang: 'en', path: '/settings', now: '2027-01-20T09:41+05:30', script: { clockTicks: false } } as const;

test('acceptance 8: five wrong PINs disable input for 30 s, whatever the clock says', async ({ page, phone }) => {
  await phone.start(start);
  await turnLockOn(page);
  await phone.reload();
  for (let tries = 0; tries < 5; tries++) await enterPin(page, '0000');
  await expect(shown(page, 'Wrong PIN. Try again in 30 seconds.')).toBeVisible();
  await expect(button(page, '1')).toBeDisabled();

  await phone.setClock('2027-01-21T09:41+05:30');
  await phone.reload();
  await expect(shown(page, 'Try again in 30 seconds.')).toBeVisible();
  await phone.advance(29_000);
  await expect(shown(page, 'Try again in 1 second.')).toBeVisible();
  await expect(button(page, '1')).toBeDisabled();
  await phone.advance(1000);
  await enterPin(page);
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('two minutes away locks the app over a half-filled form, which is still there afterwards', async ({
  page,
  phone,
}) => {
  await phone.start(start);
  await turnLockOn(page);
  expect((await phone.state()).hiddenInSwitcher).toBe(true);
  await button(page, 'Back').click();
  await quickAdd(page, 'Expense');
  await field(page, 'Amount').fill('1234');
  await button(page, 'Another').click();

  await phone.background(1);
  await expect(heading(page, 'Category')).toBeVisible();
  await phone.background(2);
  await expect(heading(page, 'Suvadi is locked')).toBeVisible();
  await expect(shown(page, /New expense|Category|Groceries|1,234/)).toHaveCount(0);
  await phone.back();
  await enterPin(page);
  await button(sheet(page), 'Close').click();
  await expect(field(page, 'Amount')).toHaveValue('1234');
});

test('the recovery code resets a forgotten PIN, and a fingerprint cannot change the lock', async ({ page, phone }) => {
  await phone.start(start);
  const code = await turnLockOn(page);
  await phone.reload();
  await button(page, 'Forgot your PIN?').click();
  await field(page, 'Recovery code').fill(code);
  await button(page, 'Next').click();
  await expect(heading(page, 'New PIN')).toBeVisible();
  expect(await chooseNewPin(page, OTHER_PIN)).not.toBe(code);

  await phone.set({ fingerprint: 'ok' });
  await toggle(page, 'Fingerprint').click();
  await enterPin(page, OTHER_PIN);
  await expect(toggle(page, 'Fingerprint')).toBeChecked();
  await phone.reload();
  await toggle(page, 'PIN lock').click();
  await expect(heading(page, 'Is it you?')).toBeVisible();
  await expect(button(page, 'Fingerprint')).toHaveCount(0);

  await phone.set({ fingerprint: 'failed' });
  await phone.reload();
  await expect(shown(page, 'The fingerprint did not work')).toBeVisible();
});

test('a forgotten PIN is changed by choosing a new one once, and its code then works', async ({ page, phone }) => {
  await phone.start(start);
  let code = await turnLockOn(page);
  for (const way of [button(page, 'Change PIN'), toggle(page, 'PIN lock')]) {
    const changing = (await way.getAttribute('role')) === 'button';
    await way.click();
    await button(page, 'Forgot your PIN?').click();
    await field(page, 'Recovery code').fill(code);
    await button(page, 'Next').click();
    if (changing) {
      await heading(page, 'New PIN').waitFor();
      code = await chooseNewPin(page, OTHER_PIN);
    }
    await expect(toggle(page, 'PIN lock')).toBeChecked({ checked: changing });
  }
});

test('the lock closes a date picker, fits a small phone, and Back leaves its recovery page', async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 320, height: 600 });
  await phone.start(start);
  await turnLockOn(page);
  await button(page, /Language/).click();
  await choice(page, 'தமிழ்').click();
  await button(page, 'பின்செல்').click();
  await quickAdd(page, /^செலவு/);
  await choice(page, 'தேதி').click();
  await page.locator('.date-picker').waitFor();
  await phone.background(2);
  await expect(page.locator('.date-picker')).toHaveCount(0);

  const forgot = button(page, 'ரகசிய எண் மறந்துவிட்டதா?');
  for (const relock of [async () => {}, phone.reload]) {
    await relock();
    await forgot.click();
    await heading(page, 'மாற்றுச் சாவி எண்').waitFor();
    await phone.back();
    for (const control of [button(page, 'திற'), forgot]) await expect(control).toBeInViewport({ ratio: 1 });
  }
});

test('"Delete all data" asks twice, needs the PIN, and drops the key', async ({ page, phone }) => {
  await phone.start({ ...start, sample: true });
  await turnLockOn(page);
  const { key } = await phone.state();
  await button(page, 'Delete all data').click();
  await button(sheet(page), 'Delete all data').click();
  await button(page, 'Yes, delete everything').click();
  await enterPin(page);
  await expect(shown(page, 'Choose your language')).toBeVisible();
  expect((await phone.state()).key).not.toBe(key);
  expect(await phone.sql('select count(*) from transactions')).toEqual([[0]]);
});
