import { expect, type Page } from '@playwright/test';

import { TEST_PIN } from '../../dev/sample/pins';
import { button, toggle } from './steps';

export async function enterPin(page: Page, pin = TEST_PIN, action = 'Unlock') {
  await expect(button(page, action)).toHaveAttribute('aria-busy', 'false');
  for (const digit of pin) await button(page, digit).click();
  await button(page, action).click();
}

/** Goes through the "New PIN" screens, and gives the recovery code. */
export async function chooseNewPin(page: Page, pin = TEST_PIN) {
  await enterPin(page, pin, 'Next');
  await enterPin(page, pin, 'Next');
  const code = await page.getByTestId('recovery-code').innerText();
  await button(page, 'I have written it down').click();
  await expect(page.getByTestId('recovery-code')).toHaveCount(0);
  return code;
}

/** From Settings, in English. */
export async function turnLockOn(page: Page) {
  await toggle(page, 'PIN lock').click();
  const code = await chooseNewPin(page);
  await expect(toggle(page, 'PIN lock')).toBeChecked();
  return code;
}
