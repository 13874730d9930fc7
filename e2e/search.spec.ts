import { expect, test } from './support';
import { button, field, heading, shown } from './support/steps';

test('one box finds names across scripts, parts of words and amounts, and opens the record', async ({
  page,
  phone,
}) => {
  await phone.start({ lang: 'en', sample: true, now: '2027-01-20T09:41+05:30' });
  await button(page, 'Search').click();
  const box = field(page, 'Search');

  await box.pressSequentially('murugesan');
  for (const group of ['People', 'Loans']) await expect(heading(page, group)).toBeVisible();
  await expect(button(page, /^க\. முருகேசன்.*Lent/)).toBeVisible();

  await box.fill('சகவ்');
  await button(page, /பஞ்சகவ்யம் அளவு/).click();
  await field(page, 'Title').fill('கரைசல் அளவு');
  await button(page, 'Done').click();
  await expect(shown(page, 'Nothing matches.')).toBeVisible();

  await box.fill('Rs. 2,450/-');
  await button(page, 'See all in Transactions').click();
  await expect(button(page, /Fertiliser.*2,450/)).toHaveCount(4);
  await button(page, /Fertiliser.*2,450/)
    .last()
    .click();
  await expect(heading(page, 'Edit expense')).toBeVisible();
});

test('the kinds below the first screenful follow once typing pauses', async ({ page, phone }) => {
  await phone.start({ lang: 'en', sample: true, now: '2027-01-20T09:41+05:30' });
  await button(page, 'Search').click();
  await field(page, 'Search').fill('க');
  await heading(page, 'People').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(button(page, /பஞ்சகவ்யம் அளவு/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
