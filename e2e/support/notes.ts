import { expect } from '@playwright/test';

import type { Phone } from './phone';
import { button, field } from './steps';

/** Writes a note, or retitles the one that has the title `was`. In English. */
export async function writeNote(phone: Phone, title: string, was?: string) {
  const { page } = phone;
  await phone.settled();
  if ((await page.evaluate(() => location.pathname)) !== '/planner') await phone.goto('/planner');
  await button(page, was ? new RegExp(was) : 'Write a note')
    .first()
    .click();
  await field(page, 'Title').fill(title);
  await button(page, 'Done').click();
  await expect(button(page, new RegExp(title))).toBeVisible();
}

export const noteTitles = async (phone: Phone) =>
  (await phone.sql('select title from notes where deletedAt is null order by title')).flat();
