import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sandbox } from '@/dev/native/fileSystem';
import { ExpoSQLite, sqliteBuild } from '@/dev/native/sqlite';

import { files } from './files';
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

test('gives every row as an array, same-named columns included', async () => {
  const driver = await bookWithOneName();
  await driver.query('insert into people values (?, ?)', ['Valli', null]);
  expect(
    await driver.query('select a.name, b.name, b.age from people a join people b on a.name <> b.name order by 1'),
  ).toEqual([
    ['Valli', 'முருகன்', 55],
    ['முருகன்', 'Valli', null],
  ]);
  expect(await driver.query('select name from people where age = ?', [1])).toEqual([]);
  await driver.close();
});

test('writes a file that only its key reads', async () => {
  await (await bookWithOneName()).close();
  expect(await storage.exists()).toBe(true);
  expect(readFileSync(join(folder, 'suvadi.db')).includes('முருகன்')).toBe(false);

  const wrong = await storage.open('cd'.repeat(32));
  await expect(wrong.query('select name from people')).rejects.toMatchObject({ message: 'file is not a database' });
  await wrong.close();

  const right = await storage.open(KEY);
  expect(await right.query('select name from people')).toEqual([['முருகன்']]);
  await right.close();
});

test('refuses a key that SQLCipher would take for a passphrase', async () => {
  await expect(storage.open(KEY.slice(1))).rejects.toThrow('64 hex digits');
  expect(await storage.exists()).toBe(false);
});

test('attaches a path from `files`, whatever its name', async () => {
  const driver = await bookWithOneName();
  const path = files.pathOf('scratch', 'சுவடி 100% #1?.suvadi');
  await driver.query('attach database ? as backup key ?', [path, 'ஒரு கடவுச்சொல்']);
  await driver.query('create table backup.people as select * from people');
  await driver.query('detach database backup');
  await driver.close();
  expect(await files.size(path)).toBeGreaterThan(0);
});

test('removes the journals with the file', async () => {
  await (await bookWithOneName()).close();
  for (const suffix of ['-wal', '-shm', '-journal']) writeFileSync(join(folder, `suvadi.db${suffix}`), 'pages');
  await storage.remove();
  expect(readdirSync(folder)).toEqual([]);
});

test('opens a scratch database without touching the book', async () => {
  const path = files.pathOf('scratch', 'older-format');
  const driver = await storage.open(KEY, path);
  await driver.query('create table people (name text)');
  await driver.close();
  expect(await files.size(path)).toBeGreaterThan(0);
  expect(await storage.exists()).toBe(false);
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

test('a second connection keeps its view while the first writes, and another file can take the place of theirs', async () => {
  const driver = await bookWithOneName();
  await driver.query('PRAGMA journal_mode = WAL');
  const reader = await storage.openReader(KEY);
  await reader.query('BEGIN');
  await reader.query('select * from people');
  await driver.query('delete from people');
  expect(await reader.query('select age from people')).toEqual([[55]]);
  await Promise.all([reader.close(), driver.close()]);

  const path = files.pathOf('kept', 'new');
  const other = await storage.open(KEY, path);
  await other.query('create table people as select 7 as age').finally(other.close);
  await storage.replaceWith(path);
  const again = await storage.open(KEY);
  expect(await again.query('select age from people').finally(again.close)).toEqual([[7]]);
});
