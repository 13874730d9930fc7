import type { Locator, Page } from '@playwright/test';

import { settled } from './activity';

type Scope = Page | Locator;
type Name = string | RegExp;

const byRole = (role: Parameters<Page['getByRole']>[0]) => (scope: Scope, name: Name) =>
  scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const choice = byRole('radio');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const tab = byRole('tab');
export const toggle = byRole('switch');

/** The sheet in front. */
export const sheet = (page: Page) => page.getByRole('dialog').last();

/** Text on the screen in front; the screens under it are still in the page. */
export const shown = (scope: Scope, text: Name) => scope.getByText(text).filter({ visible: true });

export async function quickAdd(page: Page, name: Name) {
  await button(page, /^(Quick add|புதிதாக எழுது)$/).click();
  await sheet(page).getByRole('button', { name }).click();
}

export async function fromMenu(page: Page, name: Name) {
  await button(page, /^(More|மேலும்)$/).click();
  await button(sheet(page), name).click();
}

/** Deletes the record whose screen is open. */
export async function deleteRecord(page: Page) {
  await fromMenu(page, 'Delete');
  await button(page.getByRole('dialog', { name: 'Delete this?' }), 'Delete').click();
}

/** Waits for a notice on Home, and unfolds the notices if there are several. */
export async function homeNotice(page: Page, text: Name) {
  const fold = page.locator('[data-testid=notices][aria-expanded=false]');
  await shown(page, text).or(fold).first().waitFor();
  await settled(page);
  if (await fold.isVisible()) await fold.click();
  return shown(page, text);
}
