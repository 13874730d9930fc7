import { expect, test } from './support';
import { openBackup, saveBackup } from './support/backup';
import { writeNote } from './support/notes';
import { button, choice, field, heading, quickAdd, sheet, shown, tab, toggle } from './support/steps';
import { countTaps } from './support/taps';

const now = '2027-01-20T09:41+05:30';

test('acceptance 1: first run in Tamil, then an expense of ₹250 that survives a reload', async ({ page, phone }) => {
  await phone.fresh({ now });
  await expect(choice(page, /தமிழ்/)).toBeChecked();
  await button(page, 'அடுத்து').click();
  await expect(choice(page, /INR/)).toBeChecked();
  await button(page, 'அடுத்து').click();
  await button(page, 'பிறகு பார்க்கலாம்').click();
  await expect(choice(page, /^ஆம்/)).toBeChecked();
  await button(page, 'அடுத்து').click();
  await button(page, 'தொடங்கு').click();

  const taps = await countTaps(page);
  await quickAdd(page, 'செலவு');
  await expect(field(page, 'தொகை')).toBeFocused();
  await page.keyboard.type('250');
  await choice(page, 'மளிகை').click();
  await button(page, 'சேமி').click();
  await expect(shown(page, 'சேமித்தாயிற்று')).toBeVisible();
  expect(await taps()).toBe(4);

  await phone.reload();
  await tab(page, 'பணம்').click();
  await expect(button(page, /மளிகை.*−₹250/)).toBeVisible();
  await button(page, 'சுருக்கம்').click();
  await expect(page.getByTestId('summary-INR')).toContainText('செலவு−₹250');
});

test('first run in English keeps the currency and the district, when GPS is denied', async ({ page, phone }) => {
  await phone.fresh({ now, script: { location: 'denied' } });
  await choice(page, /English/).click();
  await button(page, 'Next').click();
  await choice(page, /SGD/).click();
  await button(page, 'Next').click();
  await choice(page, /Where I am now/).click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await choice(page, /District/).click();
  await field(page, 'Search').fill('மதுரை');
  await choice(sheet(page), 'Madurai').click();
  await button(page, 'Next').click();
  await expect(heading(page, 'Does your family farm?')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Start').click();

  await button(page, 'Settings').click();
  await expect(button(page, /Currency.*SGD/)).toBeVisible();
  await expect(button(page, /Location.*Madurai/)).toBeVisible();
  await button(page, /Language/).click();
  await choice(page, 'தமிழ்').click();
  await expect(heading(page, 'அமைப்புகள்')).toBeVisible();
});

test('a family with no farm gets Moi in its place, until Settings says otherwise', async ({ page, phone }) => {
  await phone.fresh({ now, settings: { lang: 'en' } });
  for (const name of ['Next', 'Next', 'Skip for now']) await button(page, name).click();
  await choice(page, /^No/).click();
  for (const name of ['Next', 'Start']) await button(page, name).click();

  await tab(page, 'Moi').click();
  await expect(heading(page, 'Moi')).toBeVisible();
  await expect(tab(page, 'Farm')).toHaveCount(0);
  await button(page, 'Quick add').click();
  await expect(button(sheet(page), /^(Milk|Note)$/)).toHaveCount(1);
  await button(sheet(page), /^Expense/).click();
  await expect(choice(page, /Groceries|Fertiliser|Cattle feed/)).toHaveCount(1);

  await phone.goto('/settings');
  await toggle(page, 'Farm records').click();
  await button(page, 'Back').click();
  await expect(tab(page, /Farm|Moi/)).toHaveText([/Farm/]);
});

test('a restore at first run says what came back, and goes on', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now });
  await writeNote(phone, 'Survey number');
  const file = await saveBackup(phone);

  await phone.fresh({ now, settings: { lang: 'en' } });
  await button(page, 'Restore from a backup').click();
  await openBackup(phone, file);
  await button(page, 'Restore').click();
  await expect(page.getByTestId('restore-counts')).toContainText('Brought in1');
  await button(page, 'Next').click();
  await expect(heading(page, 'Which currency do you use?')).toBeVisible();
});

test('a lost key is explained, and nothing is erased until it is asked for twice', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now });
  await phone.loseKey();
  await phone.reload();
  await choice(page, 'English').click();
  await expect(shown(page, 'no longer has the key')).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, 'Erase and start afresh').click();
  await button(page, 'Delete all data').click();
  await button(page, 'Yes, delete everything').click();
  await expect(shown(page, 'Choose your language')).toBeVisible();
});

test('a database from a newer version asks for an update and offers no erasing', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now });
  await phone.sql('PRAGMA user_version = 999');
  await choice(page, 'English').click();
  await expect(shown(page, 'Update the app first')).toBeVisible();
  await expect(button(page, 'Erase and start afresh')).toHaveCount(0);
});
