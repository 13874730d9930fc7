import assert from 'node:assert/strict';

import { v4 } from 'uuid';

import { seededRandom, type Random } from '@/bench/harness/random';
import type { NodeDevice } from '@/dev/node';
import { allRows, backupBytes, hurry, restoreBytes, syncOverPipe } from '@/dev/node/betweenBooks';
import { isBuiltIn } from '@/rules/merging';
import { syncPeers } from '@/schema';
import { undo } from '@/services/anyRecord';
import { destroyBook, openBook } from '@/services/book';
import { seedBook } from '@/services/db/open';
import { writeRows } from '@/services/db/rows';
import type { Book, UndoToken } from '@/services/db/types';
import { deleteSafetyCopy, emptyBook, listSafetyCopies, undoReplace } from '@/services/backup/replace';
import { countConflicts } from '@/services/merge/conflicts';
import { findTable } from '@/services/merge/travelling';
import { wagesDue } from '@/services/wages/balances';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { checkCountedOnce } from './countedOnce';
import { doSomething, startHousehold } from './doings';
import { createEditLedger } from './editLedger';
import { createQuickDevice } from './quickDevice';

const START = Date.parse('2027-01-20T09:00:00Z');
const MINUTE = 60_000;
/** A clock's errors: some that a sync tolerates, and some that stop it. */
const SKEWS = [0, -1, 2 * MINUTE, -2 * MINUTE, 600 * MINUTE, -3000 * MINUTE];

interface Phone {
  device: NodeDevice;
  book: Book;
  lastAction?: UndoToken;
}

async function switchOn(device: NodeDevice): Promise<Phone> {
  const book = await openBook(device);
  await hurry(book);
  return { device, book, lastAction: undefined };
}

/** Makes a used phone like new, but for these records, which is far quicker than making a database. */
async function reset(phone: Phone, random: Random, records: Awaited<ReturnType<typeof allRows>>) {
  const { book, device } = phone;
  phone.lastAction = undefined;
  device.clock.set(START);
  device.crypto.uuid = () => v4({ random: Uint8Array.from({ length: 16 }, () => random.int(0, 255)) });
  for (const { id } of await listSafetyCopies(book)) await deleteSafetyCopy(book, id);
  await book.write(async (tx) => {
    await emptyBook(tx);
    await tx.local.delete(syncPeers);
    await seedBook(tx);
    for (const [table, rows] of groupBy(records, (record) => record.table))
      await writeRows(tx, findTable(table)!, rows);
  });
}

async function mustSync(a: Phone, b: Phone) {
  const [result] = await syncOverPipe(a.book, b.book);
  assert.ok('confirmed' in result && result.confirmed, `a sync failed: ${JSON.stringify(result)}`);
  return result;
}

async function liveThrough(phones: Phone[], random: Random, note: (event: string, times?: number) => void) {
  const { pick, int } = random;
  const ledger = createEditLedger();
  const backups: Uint8Array[] = [];
  const another = (phone: Phone) => pick(phones.filter((other) => other !== phone));

  const act = (phone: Phone, action = () => doSomething(phone.book, random)) =>
    ledger.during(phone.book, async () => {
      try {
        phone.lastAction = (await action()).undo;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    });

  async function restore({ book }: Phone, way: 'merge' | 'replace') {
    if (backups.length === 0) backups.push(await backupBytes(pick(phones).book));
    if (way === 'replace') await ledger.abandon(book);
    await restoreBytes(book, pick(backups), way);
  }

  const events: [name: string, weight: number, happen: (phone: Phone) => Promise<unknown>][] = [
    ['actions', 110, act],
    ['undos', 10, async (phone) => phone.lastAction && act(phone, () => undo(phone.book, phone.lastAction!))],
    ['clock changes', 12, async ({ device }) => device.clock.set(START + pick(SKEWS))],
    ['syncs', 20, (phone) => syncOverPipe(phone.book, another(phone).book)],
    [
      'cut syncs',
      16,
      async (phone) => {
        const at = int(8, 26);
        const results = await syncOverPipe(phone.book, another(phone).book, (frame, number) =>
          number < at ? frame : null,
        );
        if ('key' in results[0] !== 'key' in results[1]) note('cuts between the two commits');
      },
    ],
    [
      'edits during a sync',
      8,
      (phone) => {
        const at = int(8, 16);
        return syncOverPipe(phone.book, another(phone).book, async (frame, number) => {
          if (number === at) await act(phone);
          return frame;
        });
      },
    ],
    ['backups', 3, async ({ book }) => backups.push(await backupBytes(book))],
    ['merges', 2, (phone) => restore(phone, 'merge')],
    ['replaces', 2, (phone) => restore(phone, 'replace')],
    [
      'looks for a replace to undo',
      8,
      async ({ book }) => {
        const [copy] = await listSafetyCopies(book);
        if (!copy) return;
        await ledger.abandon(book);
        await undoReplace(book, copy);
      },
    ],
    [
      'wipes',
      1,
      async (phone) => {
        await ledger.abandon(phone.book);
        await phone.book.close();
        await destroyBook(phone.device);
        Object.assign(phone, await switchOn(phone.device));
      },
    ],
  ];
  const lots = events.flatMap((event) => Array<typeof event>(event[1]).fill(event));

  const [first, ...others] = phones as [Phone, ...Phone[]];
  for (const other of others) if (int(0, 9) > 0) await mustSync(first, other);

  for (let steps = int(4, 20); steps > 0; steps--) {
    const [name, , happen] = pick(lots);
    const passed = pick([0, 0, 1, 20_000]);
    phones.forEach(({ device }) => device.clock.advance(passed));
    await happen(pick(phones));
    note(name);
  }

  phones.forEach(({ device }) => device.clock.set(START + 30 * MINUTE));
  for (const other of [...others, ...others.slice(0, -1)]) await mustSync(first, other);
  const books = phones.map(({ book }) => book);
  const states = await Promise.all(
    books.map(async (book) => JSON.stringify([await allRows(book), await wagesDue(book)])),
  );
  for (const state of states) assert.equal(state, states[0], 'the phones differ');
  await ledger.checkNoneLost(books);
  note('review items', await checkCountedOnce(pick(books)));
  note('conflicts', await countConflicts(first.book));
}

/** Lives through the histories with these seeds, and throws at the first that ends wrongly. Gives what happened, counted. */
export async function proveHistories(firstSeed: number, count: number) {
  const phones = await Promise.all([0, 1, 2].map(() => switchOn(createQuickDevice(START))));
  const happened: Record<string, number> = {};
  const note = (event: string, times = 1) => void (happened[event] = (happened[event] ?? 0) + times);
  try {
    const first = phones[0]!;
    await reset(first, seededRandom(0), []);
    await startHousehold(first.book);
    const household = (await allRows(first.book)).filter(({ row }) => !isBuiltIn(row));
    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
      const random = seededRandom(Math.imul(seed, 0x9e3779b1));
      const taking = phones.slice(0, 2 + (seed % 2));
      for (const phone of taking) await reset(phone, random, phone === first ? household : []);
      await liveThrough(taking, random, note).catch((cause: unknown) => {
        throw new Error(`History ${seed} failed`, { cause });
      });
      note('histories');
    }
    return happened;
  } finally {
    for (const { book, device } of phones) await book.close().finally(device.removeFolder);
  }
}
