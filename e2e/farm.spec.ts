import { expect, test } from './support';
import { addWorker, settleAll } from './support/farm';
import { button, choice, field, sheet, shown, toggle } from './support/steps';
import { countTaps } from './support/taps';

const MORNING = '2027-01-20T06:05+05:30';
const hero = (page) => page.getByTestId('hero').filter({ visible: true });
const logged = (phone, date = '2027-01-20') =>
  phone.sql('select litres from milkLogs where deletedAt is null and date = ? order by seq', [date]);

test('acceptance 5: 4 L entered twice for one morning is one entry, on the local date', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now: '2027-03-01T05:00+05:30', path: '/milk-sheet' });
  await button(page, 'Add an animal').click();
  await field(page, 'Name or tag').fill('Sevalai');
  await button(page, 'Save').click();
  for (const text of ['4', '4.0']) {
    await field(page, 'Sevalai, Morning').fill(text);
    await expect(hero(page)).toHaveText('4');
    await phone.goto('/milk-sheet');
  }
  expect(await phone.sql('select date, session, litres from milkLogs')).toEqual([['2027-03-01', 'am', '4']]);
});

test('this morning’s milk takes at most 3 taps from Home, and "4,5" is 4.5', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now: MORNING, sample: true });
  const taps = await countTaps(page);
  await button(page, 'Quick add').click();
  await button(sheet(page), 'Milk').click();
  await expect(field(page, 'வெள்ளச்சி, Morning')).toBeFocused();
  await page.keyboard.type('4,5');
  expect(await taps()).toBe(2);
  await phone.back();
  await expect(button(page, 'Quick add')).toBeVisible();
  expect((await logged(phone)).flat()).toEqual(['5', '3.5', '4.5']);
});

test('a milk cell asks about 45 litres, and refuses a minus, a future date and a full disk', async ({
  page,
  phone,
}) => {
  await phone.start({ lang: 'en', now: MORNING, sample: true, path: '/milk-sheet' });
  const cell = field(page, 'வெள்ளச்சி, Morning');
  const question = page.getByRole('dialog', { name: 'Is 45 litres right?' });
  await cell.pressSequentially('45');
  await button(question, 'No').click();
  await expect(cell).toHaveValue('');
  await expect(hero(page)).toHaveText('8.5');

  await cell.fill('-4');
  await cell.blur();
  await expect(shown(page, /with no minus sign/)).toBeVisible();
  await button(page, 'Later').click();
  await expect(shown(page, 'This date has not come yet.')).toBeVisible();

  await phone.set({ diskFull: true });
  await cell.fill('4');
  await expect(shown(page, /^Not saved/)).toBeVisible();
  await expect(cell).toHaveValue('4');
  await phone.set({ diskFull: false });

  await cell.fill('45');
  // Without a touch, as with Android’s back button, the cell is left while it still has the keyboard.
  await button(page, 'Back').dispatchEvent('click');
  await button(question, 'Yes, save it').click();
  await expect(question).toBeHidden();
  expect((await logged(phone)).flat()).toEqual(['5', '3.5', '45']);
});

test('a milk bill proposes its litres from the log, and warns of an overlap', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now: MORNING, sample: true, path: '/milk-bills' });
  await button(page, 'Add a milk bill').click();
  await button(page, /^First day/).click();
  await phone.pickDate('2027-01-20');
  await expect(field(page, 'Litres')).toHaveValue('8.5');
  await field(page, 'Deductions').fill('23');
  await button(page, 'Save').click();
  await expect(shown(page, '+₹300')).toBeVisible();

  await button(page, 'Add a milk bill').click();
  await expect(shown(page, 'Another bill already covers 20 Jan 2027 to 20 Jan 2027.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'A second bill for the same days?' })).toBeVisible();
});

test('a paddy crop goes from sowing through wages and harvest to its profit', async ({ page, phone }) => {
  await phone.start({ lang: 'en', now: MORNING, path: '/farm' });
  const save = () => button(page, 'Save').click();
  const pickDate = async (date) => {
    await choice(page, 'Date').click();
    await phone.pickDate(date);
  };
  await button(page, 'Add a crop').click();
  await choice(page, 'Paddy').click();
  await button(page, 'Add a field').click();
  await field(page, 'Name').fill('Upper');
  await field(page, 'Area').fill('50');
  await choice(page, 'Cents').click();
  await save();
  await expect(choice(page, 'Upper')).toBeChecked();
  await pickDate('2026-09-22');
  await save();

  await button(page, 'Enter wages').click();
  await addWorker(page, 'Selvi', '400');
  await button(page, 'For which crop?').click();
  await choice(sheet(page), /^Paddy/).click();
  await button(page, /^Selvi: Wage/).click();
  await choice(sheet(page), 'A gang').click();
  await field(page, 'How many people?').fill('5');
  await save();
  await settleAll(page, '₹2,000');
  await button(page, 'Back').click();

  await button(page, /^Paddy.*120/).click();
  await button(page, /^Add.* expense/).click();
  await field(page, 'Amount').fill('3000');
  await save();
  await expect(hero(page)).toHaveText('₹5,000');

  await choice(page, 'Harvests').click();
  await button(page, 'Add a harvest').click();
  await field(page, 'Quantity').fill('12');
  await pickDate('2026-09-21');
  await save();
  await expect(shown(page, 'This is before the crop was sown, on 22 Sep 2026.')).toBeVisible();
  await choice(page, 'Yesterday').click();
  await field(page, 'Sale amount').fill('16,800');
  await expect(choice(page, 'Yesterday').nth(1), 'the sale follows the harvest’s date').toBeChecked();
  await toggle(page, 'This is the last harvest').click();
  await save();

  await expect(page.getByTestId('working')).toHaveText(
    'Expenses₹3,000Wages₹2,000Total cost₹5,000Sales₹16,800Profit₹11,800',
  );
  await expect(page.getByTestId('crop-yield')).toContainText('24 bags per acre');
  await expect(shown(page, 'Harvested')).toBeVisible();
});
