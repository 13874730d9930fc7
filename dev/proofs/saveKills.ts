import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { isIntact, killRepeatedly, openBookIn } from './kills';

const TALLY = `select (select count(*) from people), count(*), sum(amountMilli) / 1000
  from transactions join people on people.id = personId`;

/** Kills one book so many times in the middle of a run of saves. */
export async function proveSaveKills(kills: number, seed: number) {
  const folder = mkdtempSync(join(tmpdir(), 'suvadi-kills-'));
  let saves = 0;
  await killRepeatedly({
    script: join(__dirname, 'saveVictim.ts'),
    kills,
    seed,
    withinMs: 30,
    prepare: () => ({ folder, first: saves + 1 }),
    async check({ told }) {
      const book = await openBookIn(folder);
      assert.ok(await isIntact(book), 'the database is damaged');
      const [tally] = await book.exclusive(({ query }) => query(TALLY));
      await book.close();
      saves = Number(tally![0]);
      assert.ok([0, 1].includes(saves - Number(told.at(-1))), 'a confirmed save is missing');
      assert.deepEqual([...tally!], [saves, saves, (saves * (saves + 1)) / 2], 'half a save was kept');
    },
  }).finally(() => rmSync(folder, { recursive: true }));
  return { kills, saves };
}
