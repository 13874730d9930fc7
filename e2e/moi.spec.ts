import { expect, test } from './support';
import { button, choice, field, quickAdd, sheet, shown, tab } from './support/steps';

const now = '2027-01-20T09:41+05:30';

async function openCounter(page, phone) {
  await phone.start({ lang: 'en', now, path: '/moi-event-form' });
  await button(page, 'Save').click();
  await button(page, 'Open the counter').click();
  await expect(field(page, 'Name')).toBeFocused();
}

const total = (page) => page.getByTestId('hero').filter({ visible: true });

test('acceptance 4: moi of 1,001 received and 501 given leaves +500, and nothing owed', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now, path: '/person-form' });
  await field(page, 'Name').fill('முருகன்');
  await button(page, 'Save').click();
  await expect(button(page, 'Add a dealing')).toBeVisible();
  await button(page, 'Back').click();
  const owed = await page.getByTestId('owed').textContent();

  for (const [direction, amount] of [
    ['Moi received', '₹1,001'],
    ['Moi given', '₹501'],
  ]) {
    await quickAdd(page, 'Moi');
    await choice(page, direction).click();
    await button(page, /whom\?/).click();
    await field(sheet(page), 'Name').fill('murugan');
    await button(sheet(page), /முருகன்/).click();
    if (direction === 'Moi given') await expect(page.getByTestId('moi-history')).toContainText(/₹1,001.*20 Jan 2027/);
    await choice(page, amount).click();
    await button(page, 'Save').click();
  }

  await tab(page, 'People').click();
  await button(page, /முருகன்/).click();
  await expect(page.getByTestId('moi-balance')).toContainText('+₹500They have given more');
  await expect(page.getByTestId('owed')).toHaveText(owed);
});

test('50 gifts, namesakes among them, are entered by keyboard alone', async ({ page, phone }) => {
  await openCounter(page, phone);
  const { keyboard } = page;
  const names = ['முருகன்', 'லட்சுமி', 'செல்வி', 'கணேசன்', 'Anthony', 'Fathima', 'Ramu', 'Valli', 'Kumar'];
  const villages = ['Melur', 'Vallam', 'Attur', 'Sirkali', 'Pollachi'];
  const byVillage = Object.fromEntries(villages.map((village) => [village, 0]));

  async function enter(text, nextField) {
    await keyboard.insertText(text);
    await keyboard.press('Enter');
    await focusOn(nextField);
  }
  const focusOn = (label) => page.waitForFunction((name) => document.activeElement.ariaLabel === name, label);

  async function tabTo(row) {
    await expect(button(page.getByTestId('suggestions'), row)).toBeVisible();
    do await keyboard.press('Tab');
    while (!row.test(await page.evaluate(() => document.activeElement.textContent)));
    await keyboard.press('Enter');
  }

  async function give(village, amount) {
    await enter(String(amount), 'Name');
    byVillage[village] += amount;
  }

  for (const [place, village] of villages.entries()) {
    for (const [index, name] of names.entries()) {
      if (place === 0) await enter(name, 'Village');
      else {
        await keyboard.insertText(name);
        await tabTo(/Add as a new person/);
        await focusOn('Village');
      }
      await enter(village, 'Amount');
      await give(village, (place * 9 + index + 1) * 100 + 1);
    }
  }

  for (const village of villages) {
    if (village === 'Melur') await enter('murugan melur', 'Amount');
    else {
      await keyboard.insertText('laxmi');
      await tabTo(new RegExp(`லட்சுமி.*${village}`));
    }
    await expect(shown(page, 'This person already has an entry here.')).toBeVisible();
    await give(village, 51);
  }

  // 101 + 201 + … + 4,501, and five of 51.
  await expect(total(page)).toHaveText('₹1,03,800');
  await phone.reload();
  await expect(total(page)).toHaveText('₹1,03,800');
  await expect(shown(page, '50 gifts')).toBeVisible();
  await button(page, 'See the list').click();
  await choice(page, 'Villages').click();
  for (const village of villages) {
    await expect(page.getByTestId('moi-village').filter({ hasText: village })).toContainText(
      `10 giftsMoi received: ₹${byVillage[village].toLocaleString('en-IN')}`,
    );
  }
  expect(await phone.sql('select count(*) from people')).toEqual([[45]]);
});

test('the counter refuses an empty gift, keeps one that a full disk stopped, and undoes the last', async ({
  page,
  phone,
}) => {
  await openCounter(page, phone);
  await button(page, 'Save and next').click();
  await expect(page.getByRole('alert')).toContainText(['Fill this in.', 'Enter an amount, an item or gold.']);

  await field(page, 'Name').fill('K. Mani');
  await button(page, 'Add as a new person').click();
  await button(page, 'Gold, item or note').click();
  await field(page, 'Gold').fill('1.5');
  await choice(page, 'Pavun').click();
  await field(page, 'Amount').fill('12,50');
  await phone.set({ diskFull: true });
  await button(page, 'Save and next').click();
  await expect(page.getByRole('alert')).toContainText('The phone is full');
  await phone.set({ diskFull: false });
  await button(page, 'Save and next').click();
  await expect(page.getByTestId('last-entry')).toContainText('K. Mani · ₹12.50 · 12 g');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await field(page, 'Name').fill('மணி');
  await button(page, /K\. Mani/).click();
  await choice(page, '₹501').click();
  await button(page, 'Save a second entry').click();
  await expect(total(page)).toHaveText('₹513.50');
  await button(page, 'Undo').click();
  await expect(total(page)).toHaveText('₹12.50');
});
