import { expect, test } from './support';

// These drive the browser's device directly, on a phone whose app is stopped at "the keystore is busy".
async function startIdle(phone) {
  await phone.fresh({ script: { keystoreBusy: true } });
  await connect(phone);
}
const connect = ({ page }) =>
  page.evaluate(async () => void (window.driver = await window.suvadi.device.storage.open('ab'.repeat(32))));
const run = ({ page }, ...statements) =>
  page.evaluate(async (all) => {
    let rows;
    for (const statement of all) rows = await window.driver.query(statement);
    return rows;
  }, statements);

test('the database is encrypted and survives a reload, without its unfinished transaction', async ({ phone, page }) => {
  await startIdle(phone);
  await run(
    phone,
    'PRAGMA journal_mode = WAL',
    'create table t (a)',
    "insert into t values ('Murugesan'), (9007199254740991)",
  );
  await run(phone, 'PRAGMA cache_size = 5', 'begin', 'insert into t values (hex(zeroblob(500000)))');
  await phone.reload();
  await connect(phone);
  expect(await run(phone, 'select a from t')).toEqual([['Murugesan'], [9007199254740991]]);
  const file = await page.evaluate(async () => {
    const { files, storage } = window.suvadi.device;
    return new TextDecoder().decode(await files.read(storage.path));
  });
  expect(file.length).toBeGreaterThan(4096);
  expect(file).not.toMatch(/Murugesan|SQLite format/);
});

test('a commit that the browser cannot store fails and leaves nothing behind', async ({ phone, page }) => {
  await startIdle(phone);
  await run(phone, 'PRAGMA journal_mode = WAL', 'create table t (a)', 'insert into t values (1)');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (record) {
      if (this.name !== 'chunks') return put.call(this, record);
      IDBObjectStore.prototype.put = put;
      throw new Error('No room');
    };
  });
  await run(phone, 'begin', 'create table u (a)', 'insert into t values (hex(zeroblob(100000)))');
  await expect(run(phone, 'commit')).rejects.toThrow('No room');
  expect(await run(phone, 'create table u (b)', 'insert into t values (3)', 'select a from t')).toEqual([[1], [3]]);
  await phone.reload();
  await connect(phone);
  expect(await run(phone, 'select a from t')).toEqual([[1], [3]]);
  expect(await run(phone, 'PRAGMA integrity_check')).toEqual([['ok']]);
});

test('a kept attached file outlasts a reload, and opens on another phone under its passphrase', async ({
  phone,
  secondPhone,
}) => {
  await startIdle(phone);
  await run(phone, "attach '/kept/copy.db' as b key 'கடவுச்சொல்'", 'create table b.t as select 250', 'detach b');
  await phone.reload();
  const file = await phone.sentFile(() =>
    phone.page.evaluate(() => window.suvadi.device.files.share('/kept/copy.db', 'application/octet-stream')),
  );

  await startIdle(secondPhone);
  const { page } = secondPhone;
  expect(await page.evaluate(() => window.suvadi.device.files.size('/kept/copy.db'))).toBeNull();
  await secondPhone.pickFile(() => page.evaluate(() => void (window.picked = window.suvadi.device.files.pick())), file);
  const { path } = await page.evaluate(() => window.picked);
  await expect(run(secondPhone, `attach '${path}' as b key 'wrong'`)).rejects.toThrow('not a database');
  expect(await run(secondPhone, `attach '${path}' as b key 'கடவுச்சொல்'`, 'select * from b.t')).toEqual([[250]]);
});

test('a second tab on a phone in use offers another phone, and keeps it', async ({ phone, context }) => {
  await phone.fresh();
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(tab.getByText('Phone A is open in another tab')).toBeVisible();
  await tab.getByRole('link', { name: 'Open phone B' }).click();
  await tab.waitForFunction(() => window.suvadi);
  await tab.goto('/');
  await expect.poll(() => tab.evaluate(() => window.suvadi?.phone)).toBe('b');
});

test('two phones reach each other only on the same Wi-Fi', async ({ phone, secondPhone }) => {
  await phone.fresh();
  await secondPhone.fresh();
  const host = await phone.page.evaluate(async () => {
    const { network, peerLink } = window.suvadi.device;
    const address = await network.wifiAddress();
    const { port } = await peerLink.serve(address, async (socket) => {
      await socket.send((await socket.receive()).reverse());
      socket.close();
    });
    return { address, port };
  });
  const call = () =>
    secondPhone.page.evaluate(async ({ address, port }) => {
      const socket = await window.suvadi.device.peerLink.connect(address, port);
      await socket.send(Uint8Array.of(1, 2, 3));
      return [[...(await socket.receive())], await socket.receive()];
    }, host);
  expect(await call()).toEqual([[3, 2, 1], null]);
  await secondPhone.set({ wifi: 'neighbour' });
  await expect(call()).rejects.toThrow('Cannot reach');
});

test('a printed page opens in a tab with the Tamil font', async ({ phone, page }) => {
  await phone.fresh();
  const printed = await phone.printedPage(() =>
    page.evaluate(async () => {
      const { printer } = window.suvadi.device;
      const source = `url(data:font/ttf;base64,${await printer.tamilFont('bold')})`;
      await printer.print(`<style>@font-face { font-family: T; src: ${source} }</style><p style="font-family: T">மொய்`);
    }),
  );
  await expect(printed.getByText('மொய்')).toBeVisible();
  await expect.poll(() => printed.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual(['loaded']);
});

test('the panel shows on a wide window alone, and its text size scales the app across a reload', async ({
  phone,
  page,
}) => {
  await phone.fresh();
  const text = page.locator('.phone [dir=auto]').filter({ hasText: /\p{L}/u }).first();
  const size = () => text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
  const normal = await size();
  await expect(page.getByLabel('Stand-in phone')).toHaveCount(0);
  await page.setViewportSize({ width: 1200, height: 860 });
  await page.getByLabel('Text size').selectOption('200%');
  await expect.poll(size).toBe(2 * normal);
  await phone.reload();
  await expect.poll(size).toBe(2 * normal);
});
