import type { SqlDriver, SqlQuery } from '@/types/device/storage';

import { fails, same, type Checks } from './check';

const KEY = 'ab'.repeat(32);
const OTHER_KEY = 'cd'.repeat(32);

async function withOpen<Value>(opening: Promise<SqlDriver>, job: (query: SqlQuery) => Promise<Value>) {
  const driver = await opening;
  return job(driver.query).finally(driver.close);
}

const holding = (name: string) => async (query: SqlQuery) => {
  await query('create table people (name text unique)');
  await query('insert into people values (?)', [name]);
};

const names = async (query: SqlQuery) => (await query('select name from people')).flat();

export const storageChecks: Checks = {
  async 'the database encrypts, and says so without making its file'({ storage }) {
    same([await storage.encrypts(), await storage.exists()], [true, false]);
  },

  async 'a key that is not 64 hex digits is refused'({ storage }) {
    await fails(storage.open(KEY.slice(1)));
    same(await storage.exists(), false);
  },

  async 'the database opens only under its key, until it is removed'({ storage }) {
    await withOpen(storage.open(KEY), holding('முருகன்'));
    await withOpen(storage.open(OTHER_KEY), (query) => fails(names(query)));
    same([await storage.exists(), await withOpen(storage.open(KEY), names)], [true, ['முருகன்']]);
    await storage.remove();
    same(await storage.exists(), false);
  },

  async 'a database at another path shows no plain text, and is not the book'({ storage, files }) {
    const path = files.pathOf('scratch', 'other');
    await withOpen(storage.open(KEY, path), holding('Murugan'));
    const text = Array.from(await files.read(path), (byte) => String.fromCharCode(byte)).join('');
    same([text.length > 0, text.match(/Murugan|SQLite/), await storage.exists()], [true, null, false]);
  },

  'values come back as they went in, in arrays that keep same-named columns': ({ storage }) =>
    withOpen(storage.open(KEY), async (query) => {
      const values = ['மொய் 🙏', '', Number.MAX_SAFE_INTEGER, -0.5, null];
      same(await query('select ? as a, ? as a, ?, ?, ?', values), [values]);
      same(await query('select 1 where 0'), []);
    }),

  'overlapping runs of one statement get their own rows': ({ storage }) =>
    withOpen(storage.open(KEY), async (query) => {
      same(await Promise.all(['a', 'b'].map((text) => query('select ?', [text]))), [[['a']], [['b']]]);
    }),

  'a statement that failed runs again, and a rollback undoes it': ({ storage }) =>
    withOpen(storage.open(KEY), async (query) => {
      await holding('Murugan')(query);
      await query('BEGIN IMMEDIATE');
      await fails(query('insert into people values (?)', ['Murugan']));
      await query('insert into people values (?)', ['Valli']);
      same(await names(query), ['Murugan', 'Valli']);
      await query('ROLLBACK');
      same(await names(query), ['Murugan']);
    }),

  'SQLite has JSON and full-text search': ({ storage }) =>
    withOpen(storage.open(KEY), async (query) => {
      await query('create virtual table words using fts5(text)');
      await query('insert into words select value from json_each(?)', ['["murugan", "valli"]']);
      same(await query('select text from words where words match ?', ['muru*']), [['murugan']]);
    }),

  'an attached file of any name opens only under its passphrase': ({ storage, files }) =>
    withOpen(storage.open(KEY), async (query) => {
      const path = files.pathOf('scratch', 'சுவடி 100% #1?.suvadi');
      const attach = (passphrase: string) => query('ATTACH ? AS backup KEY ?', [path, passphrase]);
      await attach('ஒரு கடவுச்சொல்');
      await query("create table backup.people as select 'Valli' as name");
      await query('DETACH backup');
      await fails(attach('another'));
      await attach('ஒரு கடவுச்சொல்');
      same([await names(query), (await files.size(path))! > 0], [['Valli'], true]);
    }),

  'a second connection keeps its view while the first writes, and copies it out': ({ storage, files }) =>
    withOpen(storage.open(KEY), async (query) => {
      const path = files.pathOf('kept', 'snapshot');
      await query('PRAGMA journal_mode = WAL');
      await holding('Murugan')(query);
      await withOpen(storage.openReader(KEY), async (read) => {
        await read('ATTACH ? AS snapshot KEY ?', [path, `x'${KEY}'`]);
        await read('BEGIN');
        await names(read);
        await query('delete from people');
        await read('create table snapshot.people as select * from main.people');
        await read('COMMIT');
      });
      same([await names(query), await withOpen(storage.open(KEY, path), names)], [[], ['Murugan']]);
    }),

  async 'another database takes the place of the book'({ storage, files }) {
    const path = files.pathOf('kept', 'repaired');
    await withOpen(storage.open(KEY), holding('Murugan'));
    await withOpen(storage.open(KEY, path), holding('Valli'));
    await storage.replaceWith(path);
    same([await withOpen(storage.open(KEY), names), await files.list('kept')], [['Valli'], []]);
  },
};
