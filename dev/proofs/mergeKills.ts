import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { allRows, backupBytes, hurry, syncOverTcp } from '@/dev/node/betweenBooks';
import { loadSampleHousehold } from '@/dev/sample';
import { derivedId } from '@/rules/ids';
import { notes, syncBatches } from '@/schema';
import { saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';
import { listSafetyCopies, undoReplace } from '@/services/backup/replace';

import type { Operation } from './mergeVictim';
import { isIntact, killRepeatedly, openBookIn } from './kills';

const stateOf = async (book: Book) => JSON.stringify(await allRows(book));

function addNotes(book: Book, from: number, title: string) {
  const drafts = Array.from({ length: 1200 }, (_, index) => ({ id: derivedId('note', from + index), title }));
  return book.write((tx) => saveAll(tx, notes, drafts));
}

async function withPhones<Value>(folder: string, job: (a: Book, b: Book) => Promise<Value>) {
  const [a, b] = [await openBookIn(join(folder, 'a')), await openBookIn(join(folder, 'b'))];
  await Promise.all([a, b].map(hurry));
  return job(a, b).finally(() => Promise.all([a.close(), b.close()]));
}

/** Kills a sync or a restore so many times. Gives how often a phone was left as before, and how often as after. */
export async function proveKills(operation: Operation, kills: number, seed: number) {
  const root = mkdtempSync(join(tmpdir(), 'suvadi-kills-'));
  const [template, folder] = [join(root, 'template'), join(root, 'run')];
  const before = await withPhones(template, async (a, b) => {
    await addNotes(a, 0, 'from a');
    await addNotes(b, 600, 'from b');
    await loadSampleHousehold(b);
    writeFileSync(join(template, 'backup'), await backupBytes(b));
    return [await stateOf(a), await stateOf(b)];
  });
  let after: string[] | undefined;
  const left = { asBefore: 0, asAfter: 0 };

  await killRepeatedly({
    script: join(__dirname, 'mergeVictim.ts'),
    kills,
    seed,
    prepare() {
      rmSync(folder, { recursive: true, force: true });
      cpSync(template, folder, { recursive: true });
      return { folder, operation };
    },
    check: ({ killed }) =>
      withPhones(folder, async (a, b) => {
        after ??= [await stateOf(a), await stateOf(b)];
        for (const [index, book] of (operation === 'sync' ? [a, b] : [a]).entries()) {
          const state = await stateOf(book);
          assert.ok(await isIntact(book), 'the database is damaged');
          assert.ok(state === before[index] || state === after[index], 'a phone is neither as before nor as after');
          assert.equal((await book.db.select().from(syncBatches)).length, 0, 'batches were left behind');
          if (killed) left[state === before[index] ? 'asBefore' : 'asAfter'] += 1;
        }
        if (operation === 'sync') {
          await syncOverTcp(a, b);
          assert.ok((await stateOf(a)) === after[0] && (await stateOf(b)) === after[0], 'the next sync did not heal');
        } else if (operation === 'replace') {
          for (const { id } of await listSafetyCopies(a)) await undoReplace(a, { id });
          assert.ok((await stateOf(a)) === before[0], 'the replace cannot be undone');
        }
      }),
  }).finally(() => rmSync(root, { recursive: true }));
  return left;
}
