import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sandbox } from '@/dev/native/fileSystem';
import { ExpoSQLite, sqliteBuild } from '@/dev/native/sqlite';

import { storage } from './storage';

const KEY = 'ab'.repeat(32);
const folder = join(sandbox, 'documents', 'SQLite');

async function bookWithOneName() {
  const driver = await storage.open(KEY);
  await driver.query('create table people (name text, age integer)');
  await driver.query('insert into people values (?, ?)', ['முருகன்', 55]);
  return driver;
}

afterEach(async () => {
  sqliteBuild.sqlcipher = true;
  await storage.remove();
});

test('tells a SQLCipher build from a plain one without making the file', async () => {
  expect(await storage.encrypts()).toBe(true);
  sqliteBuild.sqlcipher = false;
  expect(await storage.encrypts()).toBe(false);
  expect(await storage.exists()).toBe(false);
});

test('removes the journals with the file', async () => {
  await (await bookWithOneName()).close();
  for (const suffix of ['-wal', '-shm', '-journal']) writeFileSync(join(folder, `suvadi.db${suffix}`), 'pages');
  await storage.remove();
  expect(readdirSync(folder)).toEqual([]);
});

test('prepares a statement once, gives overlapping runs their own rows, and frees all before closing', async () => {
  const driver = await bookWithOneName();
  const prepare = jest.spyOn(ExpoSQLite.NativeDatabase.prototype, 'prepareAsync');
  expect(await Promise.all(['a', 'b'].map((text) => driver.query('select ?', [text])))).toEqual([[['a']], [['b']]]);
  expect(prepare).toHaveBeenCalledTimes(1);
  await expect(driver.query('select * from nothing_here')).rejects.toBeDefined();
  for (let number = 0; number < 250; number++) await driver.query(`select ${number}`);
  await expect(driver.close()).resolves.toBeUndefined();
});
