// Flips one bit in pages all over a book, in turn. Each must be noticed, repaired as the report says, and no bar to Replace.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seededRandom } from '@/bench/harness/random';
import { seedLifetime } from '@/bench/seeds/lifetime';
import { createNodeDevice } from '@/dev/node';
import { allRows, backupBytes, hurry, restoreBytes } from '@/dev/node/betweenBooks';
import { flipBit } from '@/dev/node/damage';
import { writeNotes } from '@/dev/node/testNotes';
import { transactions } from '@/schema';
import { makeSnapshot } from '@/services/backup/snapshots';
import { createUpkeep } from '@/services/backup/upkeep';
import { openBook } from '@/services/book';
import { isDamage } from '@/services/db/damage';
import { saveAll } from '@/services/db/records';
import { PAGE_BYTES } from '@/services/db/space';
import type { Book } from '@/services/db/types';
import { repairBook } from '@/services/repair/repair';

import { isIntact } from './kills';
import { seededUuids } from './quickDevice';

const recordsOf = async (book: Book) =>
  new Map((await allRows(book, 0)).map(({ table, row }) => [table + row.id, JSON.stringify(row)]));

/** Edits and new rows that the snapshot lacks. */
async function changeSome(book: Book) {
  await writeNotes(book, 40);
  const rows = await book.db.select().from(transactions);
  const edits = rows
    .filter((row, index) => index % 20 === 0 && !row.sourceId)
    .map((row) => ({ ...row, note: 'edited' }));
  await book.write((tx) => saveAll(tx, transactions, edits));
}

const sum = (groups: { count: number | null }[] = []) => groups.reduce((total, { count }) => total + (count ?? NaN), 0);

export async function proveBitFlips(flips: number, records: number, seed: number) {
  const root = mkdtempSync(join(tmpdir(), 'suvadi-flips-'));
  const now = '2027-01-20T09:41:00';
  const template = createNodeDevice({ folder: join(root, 'template'), now });
  template.crypto.uuid = seededUuids(seededRandom(seed));
  const original = await openBook(template);
  await hurry(original);
  await writeNotes(original, 5, 'in the backup');
  const [backup, inBackup] = [await backupBytes(original), await recordsOf(original)];
  await seedLifetime(original, records);
  await makeSnapshot(original);
  const inSnapshot = await recordsOf(original);
  await changeSome(original);
  const before = await recordsOf(original).finally(original.close);
  const pages = statSync(template.storage.path).size / PAGE_BYTES;
  const counts = {
    flips,
    'noticed at launch': 0,
    'repairs that lost nothing': 0,
    'records from the snapshot': 0,
    replaces: 0,
  };

  /** The book is `null` if it does not open. */
  async function damagedPhone(page: number, bit: number) {
    const folder = join(root, 'run');
    rmSync(folder, { recursive: true, force: true });
    cpSync(template.folder, folder, { recursive: true });
    const device = createNodeDevice({ folder, now });
    device.script.set({ key: template.script.get().key });
    flipBit(device.storage.path, page, bit);
    const book = await openBook(device).catch((error: unknown) => (isDamage(error) ? null : Promise.reject(error)));
    return { device, book };
  }

  async function proveRepair(page: number, bit: number) {
    const { device, book } = await damagedPhone(page, bit);
    if (book) {
      let noticed = false;
      createUpkeep(book, ({ damaged }) => (noticed = damaged)).start();
      await device.lifecycle.idle().finally(book.close);
      assert.ok(noticed, `damage to page ${page} went unnoticed`);
    } else counts['noticed at launch'] += 1;

    const { snapshot, lost, unreadable } = await repairBook(device);
    const repaired = await openBook(device);
    const after = await recordsOf(repaired).finally(repaired.close);
    const differing = [...new Set([...before.keys(), ...after.keys()])].filter(
      (key) => before.get(key) !== after.get(key),
    );
    for (const key of differing)
      assert.equal(
        after.get(key),
        inSnapshot.get(key),
        `page ${page}: a record is neither as it was nor as in the snapshot`,
      );
    const absent = differing.filter((key) => !after.has(key)).length;
    if (!unreadable)
      assert.deepEqual(
        [sum(lost), sum(snapshot?.outdated)],
        [absent, differing.length - absent],
        `page ${page}: the report is wrong`,
      );
    counts['records from the snapshot'] += unreadable ? 0 : sum(snapshot?.restored);
    if (differing.length === 0) counts['repairs that lost nothing'] += 1;
  }

  async function proveReplace(page: number, bit: number) {
    const { device, book: opened } = await damagedPhone(page, bit);
    // A book that does not open shows only the way to its repair.
    if (!opened) await repairBook(device);
    const book = opened ?? (await openBook(device));
    await hurry(book);
    await restoreBytes(book, backup, 'replace');
    assert.deepEqual([await isIntact(book), await recordsOf(book)], [true, inBackup], `page ${page}: Replace failed`);
    await book.close();
    counts.replaces += 1;
  }

  const random = seededRandom(seed);
  try {
    for (let flip = 0; flip < flips; flip++) {
      const page = 1 + Math.floor(((flip + random.next()) * pages) / flips);
      const bit = Math.floor(random.next() * PAGE_BYTES * 8);
      await proveRepair(page, bit);
      await proveReplace(page, bit);
    }
  } finally {
    rmSync(root, { recursive: true });
  }
  return counts;
}
