import { expect, test } from './support';
import { enterPin, turnLockOn } from './support/lock';
import { noteTitles, writeNote } from './support/notes';
import { button, choice, field, sheet, shown } from './support/steps';

const start = { lang: 'en', now: '2027-01-20T09:41+05:30' } as const;
const PASSPHRASE = 'கொல்லையில் மாமரம்';

async function askForBackup(page, passphrase = PASSPHRASE, again = passphrase) {
  await field(page, 'Passphrase').fill(passphrase);
  await field(page, 'Passphrase again').fill(again);
  await button(page, 'Make a backup').click();
}

async function saveBackup(phone) {
  await phone.goto('/backup');
  await askForBackup(phone.page);
  const file = await phone.sentFile(() => button(phone.page, 'Save to a folder').click());
  await expect(shown(phone.page, 'Backed up')).toBeVisible();
  return file;
}

async function open(page, passphrase = PASSPHRASE) {
  await field(page, 'Passphrase').fill(passphrase);
  await button(page, 'Open').click();
}

const pick = (phone, file) => phone.pickFile(() => button(phone.page, 'Choose the file').click(), file);

test('acceptance 9: ten records come back after "Delete all data", and not with a wrong passphrase', async ({
  page,
  phone,
}) => {
  await phone.start(start);
  const titles = Array.from({ length: 10 }, (_, number) => `குறிப்பு ${number}`);
  for (const title of titles) await writeNote(phone, title);
  const file = await saveBackup(phone);
  expect(file.buffer.includes('குறிப்பு')).toBe(false);

  await phone.goto('/settings');
  await button(page, 'Delete all data').click();
  await button(sheet(page), 'Delete all data').click();
  await button(page, 'Yes, delete everything').click();
  await expect(shown(page, 'Choose your language')).toBeVisible();
  await choice(page, /English/).click();
  await button(page, 'Restore from a backup').click();
  await pick(phone, file);
  await open(page, 'not the passphrase');
  await expect(page.getByRole('alert')).toContainText('Cannot open backup');
  expect(await noteTitles(phone)).toEqual([]);

  await button(page, 'Restore from a backup').click();
  await pick(phone, file);
  await open(page, PASSPHRASE.normalize('NFD'));
  await expect(shown(page, '10 records')).toBeVisible();
  await expect(shown(page, 'Made on 20 Jan 2027')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(shown(page, 'Choose your language')).toBeVisible();
  expect(await noteTitles(phone)).toEqual(titles);
});

test('a merge keeps what is here, and a replace can be undone after a relaunch', async ({ page, phone }) => {
  await phone.start(start);
  await writeNote(phone, 'in the backup');
  const file = await saveBackup(phone);
  await phone.start(start);
  await writeNote(phone, 'only here');

  for (const [way, titles] of [
    ['Merge', ['in the backup', 'only here']],
    ['Replace', ['in the backup']],
  ] as const) {
    await phone.goto('/restore');
    await pick(phone, file);
    await open(page);
    await button(page, way).click();
    await button(sheet(page), way).click();
    await expect(page.getByTestId('restore-counts')).toContainText('Brought in1');
    expect(await noteTitles(phone)).toEqual(titles);
  }

  await phone.goto('/restore');
  await button(page, 'Go back to this').click();
  await button(sheet(page), 'Replace').click();
  await expect(shown(page, 'Restored')).toBeVisible();
  expect(await noteTitles(phone)).toEqual(['in the backup', 'only here']);
});

test('Home nudges until a backup has arrived, and making one needs a good passphrase and the PIN', async ({
  page,
  phone,
}) => {
  await phone.start({ ...start, sample: true, path: '/settings' });
  await turnLockOn(page);
  await button(page, 'Back').click();
  await button(page, 'Make a backup').click();
  await expect(shown(page, 'cannot be recovered')).toBeVisible();
  await askForBackup(page, 'short', 'other');
  await expect(shown(page, 'Use at least 8 characters')).toBeVisible();
  await expect(shown(page, 'not the same')).toBeVisible();
  await askForBackup(page);
  await enterPin(page);

  for (const answer of ['Not yet', 'Yes, it arrived']) {
    await phone.sentFile(() => button(page, 'Share').click());
    await button(page, answer).click();
  }
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(shown(page, 'You have no backup yet')).toHaveCount(0);
});

test('a downloaded update asks for a restart, unless the prompt is off or the download fails', async ({
  page,
  phone,
}) => {
  await phone.start({ ...start, script: { update: 'ready' } });
  await expect(shown(page, 'Restart to update')).toBeVisible();
  await Promise.all([page.waitForEvent('load'), button(page, 'Restart now').click()]);
  expect(await phone.state()).toMatchObject({ restarts: 1 });

  for (const [update, updatePrompt] of [
    ['ready', false],
    ['failing', true],
  ] as const) {
    await phone.start({ ...start, sample: true, script: { update }, settings: { updatePrompt } });
    await expect(shown(page, 'You have no backup yet')).toBeVisible();
    await expect(shown(page, 'Restart to update')).toHaveCount(0);
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
});
