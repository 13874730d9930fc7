import { PLACE_TAKEN, sidewaysJpeg } from '../dev/sample/sidewaysJpeg';
import { expect, test } from './support';
import { openBackup, saveBackup } from './support/backup';
import { button, choice, fromMenu, heading, sheet, shown } from './support/steps';

const start = { lang: 'en', now: '2027-01-20T09:41+05:30' } as const;
const [CHAIN, BANGLES] = [/தங்கச் சங்கிலி/, /வளையல் ஒரு ஜோடி/];

async function openPledge(phone, item) {
  await phone.goto('/money?section=pledges');
  await button(phone.page, item).click();
}

async function startWithSample(phone) {
  await phone.start(start);
  await phone.loadSample();
}

const sharedJpeg = async (phone) => (await phone.sentFile(() => button(phone.page, 'Share').click())).buffer;

const pick = (phone, buffer) =>
  phone.pickFile(() => button(phone.page, 'Choose a picture').click(), { name: 'IMG_2041.jpg', buffer });

const sizeOf = (page, jpeg) =>
  page.evaluate(async (base64) => {
    const { width, height } = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    return { width, height };
  }, jpeg.toString('base64'));

/** Pieces from all through a JPEG, as bytes and as base64, each a text of one character to a byte. */
const piecesOf = (jpeg) =>
  [0.1, 0.3, 0.5, 0.7].flatMap((share) => {
    const at = Math.floor((jpeg.length * share) / 3) * 3;
    return ['latin1', 'base64'].map((encoding) => jpeg.toString(encoding, at, at + 30));
  });

/** The phone's files, and its other storage, that hold any piece of these JPEGs. */
const filesHolding = (phone, ...jpegs) =>
  phone.page.evaluate(async (pieces) => {
    const { files, storage } = window.suvadi.device;
    const paths = [storage.path];
    for (const folder of ['kept', 'scratch', 'card'])
      paths.push(...(await files.list(folder)).map((name) => `/${folder}/${name}`));
    const contents = { localStorage: JSON.stringify(localStorage) };
    for (const path of paths)
      contents[path] = Array.from(await files.read(path), (byte) => String.fromCharCode(byte)).join('');
    return Object.keys(contents).filter((path) => pieces.some((piece) => contents[path].includes(piece)));
  }, jpegs.flatMap(piecesOf));

test('a photo of a pledge receipt reaches a second phone by sync and a new one by restore, and no plain file', async ({
  phone: a,
  secondPhone: b,
}) => {
  await Promise.all([startWithSample(a), b.start(start)]);
  await openPledge(a, BANGLES);
  await fromMenu(a.page, 'Add a photo');
  await button(a.page, 'Take the photo').dblclick();
  await expect(heading(a.page, 'Photo 1 of 1')).toBeVisible();
  await expect(shown(a.page, 'Photo added')).toBeVisible();
  await a.idle();
  const jpeg = await sharedJpeg(a);
  expect(await sizeOf(a.page, jpeg)).toEqual({ width: 1500, height: 2000 });

  // The copy that was asked for shows that the search finds one.
  expect(await filesHolding(a, jpeg)).toEqual(['/scratch/வளையல் ஒரு ஜோடி 1.jpg']);
  await a.advance(3 * 60_000);
  await a.idle();
  expect(await filesHolding(a, jpeg)).toEqual([]);

  async function expectReceiptOn(phone) {
    await phone.goto('/money?section=pledges');
    await expect(button(phone.page, BANGLES)).toContainText('Has a photo');
    await button(phone.page, BANGLES).click();
    await button(phone.page, 'Photo 1 of 1').click();
    await expect(phone.page.getByTestId('photo').locator('img')).toHaveJSProperty('naturalHeight', 2000);
    await phone.idle();
    expect(await filesHolding(phone, jpeg)).toEqual([]);
    expect((await sharedJpeg(phone)).equals(jpeg)).toBe(true);
  }

  await Promise.all([a.goto('/sync'), b.goto('/sync')]);
  await choice(b.page, 'Scan').click();
  await expect(shown(b.page, 'Both phones now hold')).toBeVisible({ timeout: 30_000 });
  await expectReceiptOn(b);

  const backup = await saveBackup(a);
  expect(piecesOf(jpeg).filter((piece) => backup.buffer.includes(piece, 0, 'latin1'))).toEqual([]);
  await b.start({ ...start, path: '/restore' });
  await openBackup(b, backup);
  await button(b.page, 'Restore').click();
  await expect(shown(b.page, 'Restored').first()).toBeVisible({ timeout: 30_000 });
  await expectReceiptOn(b);
});

/** Twelve grainy megapixels. */
const largeJpeg = async (page) =>
  Buffer.from(
    await page.evaluate(() => {
      const grain = new ImageData(1000, 750);
      let seed = 1;
      grain.data.forEach(
        (_, at) => (grain.data[at] = at % 4 === 3 ? 255 : 150 + ((seed = (seed * 48271) % 2147483647) % 70)),
      );
      const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
      const pen = canvas.getContext('2d');
      pen.putImageData(grain, 0, 0);
      pen.drawImage(canvas, 0, 0, 1000, 750, 0, 0, 4000, 3000);
      return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
    }),
    'base64',
  );

test('a picked photo is shrunk, upright and without its place; it zooms, prints, and goes through the bin', async ({
  page,
  phone,
}) => {
  await startWithSample(phone);
  await phone.set({ camera: 'denied' });
  await openPledge(phone, CHAIN);
  await button(page, 'Add a photo').click();
  await expect(shown(page, 'The camera is not allowed')).toBeVisible();
  await pick(phone, Buffer.from('Name,Amount'));
  await expect(page.getByRole('alert')).toContainText('could not be opened as a picture');
  await button(page, 'OK').click();

  const original = sidewaysJpeg(await largeJpeg(page));
  await pick(phone, original);
  await expect(shown(page, 'The original is still on your phone')).toBeVisible();
  await expect(heading(page, 'Photo 2 of 2')).toBeVisible();
  expect(await filesHolding(phone, original)).toEqual([]);
  const jpeg = await sharedJpeg(phone);
  const { width, height } = await sizeOf(page, jpeg);
  expect(height / width).toBeCloseTo(4 / 3);
  expect([original.length > 1e6, jpeg.length <= 220 * 1024, jpeg.includes(PLACE_TAKEN)]).toEqual([true, true, false]);

  await button(page, 'Zoom in').click();
  await expect(page.getByTestId('photo')).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 0, 0)');
  await page.mouse.move(40, 300);
  await page.mouse.down();
  await page.mouse.move(340, 300, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByTestId('photo')).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 172, 0)');

  await button(page, 'Previous photo').click();
  await expect(heading(page, 'Photo 1 of 2')).toBeVisible();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  const statement = await phone.printedPage(() => fromMenu(page, 'Share as PDF, with photos'));
  await expect(statement.locator('figure img')).toHaveJSProperty('naturalHeight', height);
  await statement.close();

  await phone.goto('/settings');
  await expect(page.getByTestId('photo-space')).toContainText(/2 photos · 0\.\d MB of 400 MB/);
  await button(page, 'Recently deleted').click();
  await expect(shown(page, /Photo · தங்கச் சங்கிலி/)).toBeVisible();
});
