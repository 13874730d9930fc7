import { createHmac, pbkdf2Sync } from 'node:crypto';
import { createNodeDevice } from '.';

test("an attached file's first page passes SQLCipher 4's own check", async () => {
  const { storage, files, removeFolder } = createNodeDevice();
  const path = files.pathOf('scratch', 'copy.db');
  const driver = await storage.open('ab'.repeat(32));
  await driver.query('ATTACH ? AS b KEY ?', [path, 'கடவுச்சொல்']);
  await driver.query('create table b.t (a)');
  await driver.close();
  const page = Buffer.from(await files.read(path)).subarray(0, 4096);
  removeFolder();

  const salt = page.subarray(0, 16);
  const key = pbkdf2Sync('கடவுச்சொல்', salt, 256_000, 32, 'sha512');
  const macSalt = salt.map((byte) => byte ^ 0x3a);
  const mac = createHmac('sha512', pbkdf2Sync(key, macSalt, 2, 32, 'sha512'));
  mac.update(page.subarray(16, -64)).update(Uint8Array.of(1, 0, 0, 0));
  expect(mac.digest('hex')).toBe(page.subarray(-64).toString('hex'));
});
