import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { enterPin, turnLockOn } from './support/lock';
import type { Phone } from './support/phone';
import { button, choice, deleteRecord, field, fromMenu, heading, quickAdd, shown, toggle } from './support/steps';

const start = { lang: 'en', now: '2027-01-20T09:41+05:30', script: { clockTicks: false } } as const;
const BANNER = 'Notifications are not allowed. Reminders will show only in the app.';

const titles = (phone: Phone, list: 'scheduled' | 'delivered') =>
  expect.poll(async () => (await phone.state())[list].map(({ title }) => title));

async function saveReminder(phone: Phone, title: string, time: string) {
  await field(phone.page, 'Remind you of what?').fill(title);
  await button(phone.page, /^Time/).click();
  await phone.pickDate(time);
  await button(phone.page, 'Save').click();
}

const noteBody = (page: Page) => field(page, 'Note');

test('acceptance 12: a reminder one minute ahead notifies while offline', async ({ page, phone }) => {
  await phone.start({ ...start, script: { ...start.script, notifications: 'granted', wifi: null } });
  await quickAdd(page, 'Reminder');
  await button(page, 'Save').click();
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await saveReminder(phone, 'Turn the motor off', '09:40');
  await expect(shown(page, 'This time has passed.')).toBeVisible();

  await saveReminder(phone, 'Turn the motor off', '09:42');
  await expect(button(page, /Turn the motor off.*Today, 20 Jan · 9:42 am/)).toBeVisible();
  await titles(phone, 'scheduled').toEqual(['Turn the motor off']);
  await phone.advance(59_000);
  await titles(phone, 'delivered').toEqual([]);
  await phone.advance(1000);
  await titles(phone, 'delivered').toEqual(['Turn the motor off']);

  await phone.tapNotification((await phone.state()).delivered[0]!.id);
  await button(page, 'Done').click();
  await expect(page.getByTestId('to-do')).toBeVisible();
  await expect(button(page, /Turn the motor off/)).toHaveCount(0);
});

test('with the lock on, a notification hides its title, and a tap opens the linked record after the PIN', async ({
  page,
  phone,
}) => {
  await phone.start(start);
  await quickAdd(page, 'Note');
  await noteBody(page).fill('Key is under the rice drum');
  await fromMenu(page, 'Set a reminder');
  await saveReminder(phone, 'Move the key', '10:00');
  await titles(phone, 'scheduled').toEqual(['Move the key']);
  await button(page, 'Done').click();
  await button(page, 'Settings').click();
  await turnLockOn(page);

  await phone.sendPhase('background');
  await titles(phone, 'scheduled').toEqual(['Reminder']);
  await phone.advance(20 * 60_000);
  await phone.reload();
  await phone.tapNotification((await phone.state()).delivered[0]!.id);
  await expect(button(page, 'Unlock')).toBeVisible();
  await expect(noteBody(page)).toBeHidden();
  await enterPin(page);
  await expect(noteBody(page)).toHaveValue('Key is under the rice drum');
});

test('when permission is denied the banner shows and reminders still list', async ({ page, phone }) => {
  await phone.start({ ...start, script: { ...start.script, notificationAnswer: 'denied' } });
  await quickAdd(page, 'Reminder');
  await choice(page, 'Daily').click();
  await saveReminder(phone, 'Tablet', '20:30');
  await expect(shown(page, BANNER)).toBeVisible();
  await expect(button(page, /Tablet.*Daily/)).toHaveCount(1);

  await button(page, 'Open phone settings').click();
  expect((await phone.state()).handedOff).toMatchObject([{ job: 'openSettings' }]);
  await phone.set({ notifications: 'granted' });
  await phone.background(1);
  await titles(phone, 'scheduled').toEqual(['Tablet']);
  await expect(shown(page, BANNER)).toHaveCount(0);
});

test('a note is kept as it is typed, on leaving, and through a full disk', async ({ page, phone }) => {
  await phone.start({ ...start, path: '/note-form' });
  await noteBody(page).pressSequentially('விதை நெல்');
  await expect(shown(page, 'All changes saved')).toBeVisible();
  await phone.goto('/planner');

  await button(page, /விதை நெல்/).click();
  await noteBody(page).fill('slipped');
  await button(page, 'Back').click();
  await expect(button(page, /slipped/)).toBeVisible();
  await button(page, 'Undo').click();

  await button(page, /விதை நெல்/).click();
  await phone.set({ diskFull: true });
  await noteBody(page).fill('விதை நெல் 30 கிலோ');
  await toggle(page, 'Pin to the top').click();
  await button(page, 'Done').click();
  await button(page, 'Keep editing').click();
  await expect(shown(page, 'The phone is full')).toBeVisible();
  await phone.set({ diskFull: false });
  await phone.sendPhase('background');
  await expect(shown(page, 'All changes saved')).toBeVisible();
  await phone.goto('/planner');
  await expect(heading(page, 'Pinned')).toBeVisible();

  await field(page, 'Search notes').pressSequentially('உரம்');
  await expect(shown(page, 'Nothing matches.')).toBeVisible();
  await field(page, 'Search notes').fill('கிலோ');
  await button(page, /30 கிலோ/).click();
  await noteBody(page).fill('no longer needed');
  await deleteRecord(page);
  await button(page, 'Clear').click();
  await expect(shown(page, 'No notes yet')).toBeVisible();
});

test('a task that falls overdue leads the list until it is ticked', async ({ page, phone }) => {
  await phone.start({ ...start, path: '/planner?section=tasks' });
  for (const title of ['Clear the channel', 'Mend the roof']) {
    await button(page, 'Add a task').first().click();
    await field(page, 'What has to be done?').fill(title);
    if (title === 'Clear the channel') await choice(page, 'Today').click();
    await button(page, 'Save').click();
  }
  await phone.background(24 * 60);
  const top = async (name: string) => (await heading(page, name).boundingBox())!.y;
  expect(await top('Overdue')).toBeLessThan(await top('No date'));
  await page.getByRole('checkbox', { name: 'Clear the channel' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Clear the channel');
  await expect(heading(page, 'Overdue')).toHaveCount(0);
});

test('a weekly reminder is finished early, and that is taken back', async ({ page, phone }) => {
  await phone.start({ ...start, path: '/planner?section=reminders' });
  await button(page, 'Set a reminder').first().click();
  await choice(page, 'Tomorrow').click();
  await choice(page, 'Weekly').click();
  await expect(shown(page, 'Every Thursday.')).toBeVisible();
  await saveReminder(phone, 'Market', '07:00');
  await button(page, /Market.*21 Jan/).click();
  await button(page, 'Done').click();
  await button(page, /Market.*28 Jan/).click();
  await button(page, 'Not done yet').click();
  await expect(shown(page, 'Tomorrow, 21 Jan')).toBeVisible();
});
