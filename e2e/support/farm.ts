import { expect, type Page } from '@playwright/test';

import { button, field, sheet, shown } from './steps';

export async function pickNewPerson(page: Page, label: string, name: string) {
  await button(page, new RegExp(`^${label}`)).click();
  await sheet(page).locator('input').first().fill(name);
  await button(sheet(page), /^Add as/).click();
  await expect(button(page, `${label}: ${name}`)).toBeVisible();
}

/** From the wage sheet or the list of workers. */
export async function addWorker(page: Page, name: string, wage: string) {
  await button(page, 'Add a worker').first().click();
  await pickNewPerson(page, 'Name', name);
  await field(page, 'Usual daily wage').fill(wage);
  await button(page, 'Save').click();
}

export async function settleAll(page: Page, cash: string) {
  await button(page, 'Settle').click();
  await button(page, `Pay ${cash}`).click();
  await button(sheet(page), 'Settle').click();
  await expect(shown(page, 'Wages settled')).toBeVisible();
}
