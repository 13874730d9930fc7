import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { figuresOf } from '@/dev/formats/contents';
import { createNodeDevice } from '@/dev/node';
import { formatOf } from '@/services/db/migrate';

import { isIntact, KEY, killRepeatedly, openBookIn } from './kills';

const kept = (name: string) => join(__dirname, '../formats/1', name);

/** The format and every table, read without upgrading anything. */
async function asItLies(folder: string) {
  const { query, close } = await createNodeDevice({ folder }).storage.open(KEY);
  const tables = [];
  for (const [name] of await query(`select name from sqlite_master where type = 'table' and rootpage > 0`))
    tables.push(name, await query(`select * from "${name}"`));
  const format = await formatOf(query);
  await close();
  return { format, tables: JSON.stringify(tables) };
}

/** Kills the first launch of a format-1 book so many times. */
export async function proveUpgradeKills(kills: number, seed: number) {
  const counts = { kills, asBefore: 0, upgraded: 0 };
  let folder = '';
  let before: string | undefined;
  await killRepeatedly({
    script: join(__dirname, 'upgradeVictim.ts'),
    kills,
    seed,
    async prepare() {
      folder = mkdtempSync(join(tmpdir(), 'suvadi-kills-'));
      copyFileSync(kept('suvadi.db'), join(folder, 'suvadi.db'));
      before ??= (await asItLies(folder)).tables;
      return { folder };
    },
    async check({ killed }) {
      const { format, tables } = await asItLies(folder);
      assert.ok(format > 1 || tables === before, 'half an upgrade was kept');
      if (killed) counts[format > 1 ? 'upgraded' : 'asBefore'] += 1;
      const book = await openBookIn(folder);
      assert.ok(await isIntact(book), 'the database is damaged');
      assert.equal(await figuresOf(book), readFileSync(kept('figures.txt'), 'utf8'));
      await book.close();
      rmSync(folder, { recursive: true });
    },
  });
  return counts;
}
