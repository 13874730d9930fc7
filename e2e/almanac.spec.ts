import { expect, test } from './support';
import { button, choice, field, heading, sheet, shown, toggle } from './support/steps';

const now = '2027-01-20T09:41+05:30';
const inChennai = { lang: 'en', now, settings: { district: 'Chennai' }, script: { clockTicks: false } };

async function swipeLeft(page, y) {
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(80, y, { steps: 8 });
  await page.mouse.up();
}

test('acceptance 7: with location denied, the district gives the whole panchangam', async ({ page, phone }) => {
  await phone.start({
    lang: 'en',
    now,
    settings: { district: null },
    script: { location: 'denied', clockTicks: false },
  });
  await shown(page, 'Choose your district to see the panchangam.').click();
  await shown(page, 'Where I am now').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await shown(page, 'Pick from a list').click();
  await sheet(page)
    .getByRole('radio', { name: /Chennai/ })
    .click();
  await expect(page.getByRole('radio', { name: /District.*Chennai/ })).toBeChecked();
  await button(page, 'Back').click();
  await page.getByTestId('today').click();

  const fields = {
    sunrise: '6:36 am',
    sunset: '6:04 pm',
    // Wednesday's is the fifth eighth of the daylight, so it starts at midday.
    rahuKalam: '12:20 – 1:46 pm',
    yamagandam: '8:02 – 9:28 am',
    kuligai: '10:54 am – 12:20 pm',
    nallaNeram: '9:56 – 10:54 am',
    tithi: /Thrayodasi.*until 1:12 am next day.*then Chathurdasi/,
    nakshatra: /Mirugaseerisham.*until 4:17 pm.*then Thiruvathirai/,
    yogam: 'Aindram',
    karanam: /Kaulavam.*then Thaithulam.*then Karasai/,
    moon: /Waxing moon.*2 days to Pournami.*Pradosham/,
    dayYogam: 'Siddha yogam',
    chandrashtamam: 'Viruchigam',
    soolam: 'North',
    nokku: 'Sama nokku',
    gowri: 'Sugam · Now',
    horai: 'Jupiter · Now',
  };
  for (const [name, text] of Object.entries(fields)) await expect(page.getByTestId(name)).toContainText(text);
  await expect(shown(page, 'Thai 6, Wednesday')).toBeVisible();
  await expect(shown(page, 'Parabhava year')).toBeVisible();
  await expect(shown(page, 'Now 9:41 am')).toBeVisible();
});

test('the panchangam turns by swipe, arrow and picker, from 1900 to 2100', async ({ page, phone }) => {
  await phone.start({ ...inChennai, path: '/panchangam?date=2026-01-14' });
  await expect(shown(page, 'Margazhi 30, Wednesday')).toBeVisible();
  await swipeLeft(page, 500);
  await expect(shown(page, 'Thai 1 by Vakyam; Thai 2 by Thirukanitham.')).toBeVisible();

  await button(page, 'Pick a date').click();
  await phone.pickDate('2100-12-31');
  await button(page, 'Later').click();
  await expect(page.getByRole('alert')).toContainText('Choose a date from 1900 to 2100.');
  await expect(shown(page, /year · 31 Dec 2100/)).toBeVisible();
  await button(page, 'Go to today').click();
  await expect(shown(page, 'Thai 6, Wednesday')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('after sunset the horai opens on the night, and says where the next day begins', async ({ page, phone }) => {
  await phone.start({ ...inChennai, now: '2027-01-20T21:00+05:30', path: '/panchangam' });
  await expect(page.getByTestId('horai')).toContainText(/Mercury · Now.*12:20 amNext day, 21 Jan/);
});

test('before sunrise the present hour is shown from yesterday’s night', async ({ page, phone }) => {
  await phone.start({ ...inChennai, now: '2027-01-20T04:30+05:30', path: '/panchangam' });
  for (const name of ['horai', 'gowri'])
    await expect(page.getByTestId(name)).toContainText(/^Until sunrise, yesterday’s night hours apply\W*\w+ · Now/);
});

test('a day with no sunrise says so', async ({ page, phone }) => {
  await phone.start({ ...inChennai, settings: { lat: 78, lon: 80 }, path: '/panchangam' });
  await expect(shown(page, 'The sun does not both rise and set here')).toBeVisible();
  await expect(page.getByTestId('rahuKalam')).toContainText('12:00 – 1:30 pm');
});

test.describe('in California', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('sunrise follows the clocks on the day they go forward', async ({ page, phone }) => {
    await phone.start({
      ...inChennai,
      settings: { lat: 37.8771, lon: -122.1797 },
      path: '/panchangam?date=2019-03-09',
    });
    await expect(page.getByTestId('sunrise')).toContainText('6:29 am');
    await button(page, 'Later').click();
    await expect(page.getByTestId('sunrise')).toContainText(/7:2[78] am/);
  });
});

test('Home’s card turns over on return to the app', async ({ page, phone }) => {
  await phone.start(inChennai);
  await expect(page.getByTestId('today')).toContainText(/Waxing Thrayodasi.*9:56–10:54 am.*12:20–1:46 pm/);
  await phone.background(120);
  await expect(page.getByTestId('today')).toContainText('4:38–5:3');
  await phone.background(13 * 60);
  await expect(heading(page, 'Thai 7, Thursday')).toBeVisible();
  await expect(page.getByTestId('today')).toContainText('Waxing Chathurdasi');
});

test('the calendar marks its days, lists one, and adds a task to it', async ({ page, phone }) => {
  await phone.start({ ...inChennai, path: '/calendar' });
  await expect(page.getByTestId('2027-01-07')).toHaveAccessibleName(
    'Thursday, 7 Jan · Margazhi 23 · Amavasai · Festival',
  );
  await page.getByTestId('2027-01-26').click();
  await expect(page.getByTestId('dayList')).toContainText(/Rahu kalam.*Republic Day.*Public holiday/);

  await button(page, 'Add').click();
  await button(sheet(page), 'Task').click();
  await page.getByRole('textbox').first().fill('Buy a flag');
  await button(page, 'Save').click();
  await expect(page.getByTestId('dayList')).toContainText('Buy a flag');
  await expect(page.getByTestId('2027-01-26')).toHaveAccessibleName('Tuesday, 26 Jan · Thai 12 · Holiday · Task');

  await swipeLeft(page, 300);
  await page.getByTestId('2027-02-06').click();
  await shown(page, 'Thai Amavasai').click();
  await expect(shown(page, 'Parabhava year · 6 Feb 2027')).toBeVisible();
});

test('a star is worked out from the birth, and its birthday lands in the calendar', async ({ page, phone }) => {
  await phone.start({ ...inChennai, now: '2027-06-01T09:00+05:30', path: '/person-form?name=Kavin' });
  await button(page, 'Add a star birthday').click();
  await button(page, 'Work out from date of birth').click();
  await button(sheet(page), 'Date of birth: Choose').click();
  await phone.pickDate('2027-01-20');
  await expect(sheet(page)).toContainText(/It changed during that day.*Mirugaseerisham.*Thiruvathirai/);
  await button(sheet(page), 'Time: Choose').click();
  await phone.pickDate('18:30');
  await expect(sheet(page)).not.toContainText('Mirugaseerisham');
  await shown(sheet(page), 'Thiruvathirai · Mithunam').click();
  await button(page, 'Save').click();
  await expect(button(page, /Star birthday/)).toContainText(/Thai · Thiruvathirai · Mithunam.*7 Feb 2028/);

  await phone.goto('/calendar?date=2028-02-07');
  await expect(page.getByTestId('dayList')).toContainText('Kavin: star birthday');
});

test('a remembrance tithi is chosen, and one year’s date is moved', async ({ page, phone }) => {
  await phone.start({ ...inChennai, now: '2026-03-01T09:00+05:30', path: '/person-form' });
  await field(page, 'Name').fill('Kandasamy');
  await button(page, 'Add a remembrance tithi').click();
  await expect(page.getByTestId('remembrance')).toContainText('This marks them as having died.');
  await button(page, 'Tamil month: Choose').click();
  await choice(sheet(page), 'Chithirai').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('remembrance').getByRole('alert')).toContainText('Choose one.');
  await button(page, 'Tithi: Choose').click();
  await sheet(page).getByLabel('Search').fill('Waning Dwadasi');
  await choice(sheet(page), 'Waning Dwadasi').click();
  await button(page, 'Save').click();
  await expect(button(page, /Remembrance tithi/)).toContainText(/Some families keep 14 Apr 2026.*13 May/);

  await button(page, 'Change this year’s date').click();
  await button(sheet(page), 'Date: 13 May 2026').click();
  await phone.pickDate('2026-04-14');
  await button(sheet(page), 'Save').click();
  await expect(button(page, /Remembrance tithi/)).toContainText(/Date set by you.*14 Apr/);

  await phone.background(50 * 24 * 60);
  await expect(button(page, /Remembrance tithi/)).toContainText(/14 Apr.*This date has passed/);
  await button(page, 'Go back to 13 May 2026').click();
  await expect(button(page, /Remembrance tithi/)).toContainText('13 May');
});

test('a wedding day is found for a couple, shared, and made a function', async ({ page, phone }) => {
  await phone.start({ ...inChennai, path: '/calendar' });
  await expect(page.getByTestId('2027-01-28')).toHaveAccessibleName(/Waning muhurtham/);
  await button(page, 'Find a good day').click();
  for (const [label, name, born, sign] of [
    ['For whom?', 'Kavitha', '2000-01-23', 'Magam · Simmam'],
    ['Second person', 'Arun', '1997-01-24', 'Poosam · Kadagam'],
  ]) {
    await button(page, `${label}: Choose`).click();
    await field(sheet(page), 'Name').fill(name);
    await button(sheet(page), /^Add as/).click();
    await button(page, 'Work out from date of birth').click();
    await button(sheet(page), 'Date of birth: Choose').click();
    await phone.pickDate(born);
    await shown(sheet(page), sign).click();
    await expect(shown(page, /has no star yet/)).toBeHidden();
  }
  await button(page, /^To: /).click();
  await choice(sheet(page), 'May 2027').click();
  await toggle(page, 'Waxing moon only').click();

  await button(page, 'Why not another day?').click();
  await phone.pickDate('2027-02-10');
  await expect(sheet(page)).toContainText(/left out because.*Kavitha: chandrashtamam.*Arun: Janma tharai/);
  await button(sheet(page), 'Close').click();

  const best = page.getByTestId(/^good-/).first();
  await expect(best).toContainText(/15 March 2027.*Kavitha: Kshema tharai.*Arun: Sadhana tharai.*Good hours6:1/);
  await button(page, 'Share').click();
  expect(JSON.stringify((await phone.state()).handedOff)).toMatch(/Kavitha · Magam · Simmam.*Kavitha: .*horoscopes/);
  await button(best, 'Make a function').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Kavitha – Arun')).toBeVisible();

  await phone.goto('/calendar?date=2027-03-15');
  await expect(page.getByTestId('dayList')).toContainText(/Waxing muhurtham.*Kavitha – Arun/);
  await phone.goto('/panchangam?date=2027-02-10');
  await expect(page.getByTestId('chandrashtamam')).toContainText(/Simmam.*Magam · Pooram · Uthiram.*Kavitha/);
});

test('the year’s page gives its fasts and festivals, and a fast is followed', async ({ page, phone }) => {
  await phone.start({ ...inChennai, path: '/almanac-year' });
  const pournami = page.getByTestId('pournami');
  await expect(pournami).toContainText('Jan22Feb20');
  await toggle(pournami, 'Tell me the evening before').click();
  await expect.poll(async () => (await phone.state()).scheduled[0]?.title).toBe('Pournami is tomorrow');
  await choice(page, 'Festivals').click();
  await expect(button(page, /Karthigai Deepam/)).toContainText('11 Dec');
});
