import { expect, test } from './support';
import { addWorker, settleAll } from './support/farm';
import { button, choice, field, fromMenu, sheet, shown, tab, toggle } from './support/steps';
import { countTaps } from './support/taps';

const now = '2027-01-20T17:30+05:30';
const unpaid = (page) => page.getByTestId('total-unpaid').filter({ visible: true });

test('acceptance 6: three days at 500 are settled as one expense of 1,500, which can be undone', async ({
  page,
  phone,
}) => {
  await phone.start({ lang: 'en', now, path: '/wage-sheet' });
  await addWorker(page, 'Ramu', '500');
  for (const due of ['₹500', '₹1,000', '₹1,500']) {
    await button(page, 'Earlier').click();
    await choice(page, 'Ramu: Full day').click();
    await expect(unpaid(page)).toHaveText(due);
  }
  await settleAll(page, '₹1,500');
  expect(await phone.sql('select kind, amount from transactions')).toEqual([['expense', '1500']]);

  await phone.goto('/workers');
  await button(page, /^Ramu/).click();
  await expect(shown(page, 'Full day · Paid')).toHaveCount(3);
  await button(page, /^Yesterday/).click();
  await button(page, 'Full day · Paid').click();
  await button(page, 'Undo this payment').click();
  await button(sheet(page), 'Undo this payment').click();
  await expect(unpaid(page)).toHaveText('₹1,500');
  expect(await phone.sql('select id from transactions')).toEqual([]);
});

test('yesterday’s workers are ticked again in 3 taps from Home', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now, sample: true });
  const taps = await countTaps(page);
  await tab(page, 'Farm').click();
  await button(page, 'Enter wages').click();
  await button(page, 'Same as yesterday').click();
  await expect(shown(page, '3 people · ₹1,300')).toBeVisible();
  await expect(choice(page, 'கருப்பையா: Half day')).toBeChecked();
  expect(await taps()).toBe(3);
});

test('only the chosen days are settled, and the advance can be left open', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now, sample: true, path: '/wage-sheet' });
  await button(page, 'Settle').click();
  await page.getByRole('checkbox', { name: 'லட்சுமி' }).click();
  await button(page, 'Choose days').first().click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await expect(button(page, 'Pay ₹1,600')).toBeVisible();
  await toggle(page, /^Take off the advance/).click();
  await button(page, 'Pay ₹2,100').click();
  await button(sheet(page), 'Settle').click();
  await expect(unpaid(page)).toHaveText('₹1,400');
});

test('"12,50" is a wage of 12.50, a minus is refused, and an advance comes off once', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now, path: '/wage-sheet' });
  await addWorker(page, 'Ramu', '12,50');
  await choice(page, 'Ramu: Full day').click();
  await expect(unpaid(page)).toHaveText('₹12.50');
  await expect(button(page, 'Undo'), 'it would remove the worker, not the tick').toBeHidden();

  await button(page, /^Ramu: Wage/).click();
  await field(page, /wage for one/).fill('-500');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('cannot be read');
  await field(page, /wage for one/).fill('512,50');
  await button(page, 'Save').click();
  await expect(unpaid(page)).toHaveText('₹512.50');

  await phone.goto('/workers');
  await button(page, /^Ramu/).click();
  await button(page, 'Give an advance').click();
  await field(page, 'Amount').fill('200');
  await button(page, 'Save').click();
  await settleAll(page, '₹312.50');
  expect(await phone.sql('select amount from transactions order by amountMilli')).toEqual([['200'], ['312.5']]);
});

test('a day keeps its wage and crop through Absent, and an undone payment keeps its date', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now, sample: true, path: '/wage-sheet?date=2027-01-19' });
  const ramuOn = (date) =>
    phone.sql(
      `select wage, crop from workDays join crops on crops.id = cropId join workers on workers.id = workerId
       join people on people.id = personId where name = 'ராமு' and date = ? and workDays.deletedAt is null`,
      [date],
    );
  async function putOnGram() {
    await button(sheet(page), /^For which crop/).click();
    await choice(sheet(page), /^உளுந்து/).click();
    await button(page, 'Save').click();
  }
  await button(page, /^ராமு: Wage/).click();
  await field(page, /wage for one/).fill('700');
  await putOnGram();
  await choice(page, 'ராமு: Absent').click();
  await expect(choice(page, 'ராமு: Absent')).toBeChecked();
  await choice(page, 'ராமு: Full day').click();
  await expect.poll(() => ramuOn('2027-01-19')).toEqual([['700', 'உளுந்து']]);

  await phone.goto('/wage-sheet?date=2027-01-11');
  await button(page, /^ராமு: Wage/).click();
  await putOnGram();
  await expect.poll(() => ramuOn('2027-01-11')).toEqual([['600', 'உளுந்து']]);
  await button(page, 'Full day · Paid').first().click();
  await button(page, 'Undo this payment').click();
  await button(sheet(page), 'Undo this payment').click();
  await settleAll(page, '₹1,400');
  expect(await phone.sql(`select date from transactions where amount = '1400'`)).toEqual([['2027-01-12']]);
});

test('an advance and a settlement are paid from the account that is chosen', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now, path: '/account-form' });
  await field(page, 'Name').fill('Canara');
  await button(page, 'Save').click();
  await expect.poll(() => phone.sql('select name from accounts')).toEqual([['Canara']]);
  await phone.goto('/wage-sheet');
  await addWorker(page, 'Ramu', '500');
  await choice(page, 'Ramu: Full day').click();
  await expect(unpaid(page)).toHaveText('₹500');
  await phone.goto('/workers');
  await button(page, /^Ramu/).click();
  await button(page, 'Give an advance').click();
  await field(page, 'Amount').fill('200');
  await choice(page, 'Canara').click();
  await button(page, 'Save').click();
  await button(page, 'Settle').click();
  await choice(page, 'Canara').click();
  await button(page, 'Pay ₹300').click();
  await button(sheet(page), 'Settle').click();
  const fromBank = 'select amount from transactions join accounts on accounts.id = accountId order by amount';
  await expect.poll(() => phone.sql(fromBank)).toEqual([['200'], ['300']]);
});

test('an advance is handed back from the worker’s menu, and corrected', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now, sample: true, path: '/workers' });
  await button(page, /ராமு/).click();
  await fromMenu(page, 'Advance handed back');
  await field(page, 'Amount').fill('600');
  await button(page, 'Save').click();
  await expect(shown(page, /more than the advance/)).toBeVisible();
  await field(page, 'Amount').fill('200');
  await button(page, 'Save').click();
  await expect(shown(page, 'Advance ₹300')).toBeVisible();
  await button(page, /^Advance handed back/).click();
  await field(page, 'Amount').fill('100');
  await button(page, 'Save').click();
  await expect(shown(page, 'Advance ₹400')).toBeVisible();
});
