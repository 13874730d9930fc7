import assert from 'node:assert/strict';

import { seededRandom, type Random } from '@/bench/harness/random';
import type { NodeDevice } from '@/dev/node';
import { allRows, backupBytes, hurry, restoreBytes, syncOverPipe } from '@/dev/node/betweenBooks';
import { isBuiltIn } from '@/rules/edits';
import { syncPeers, writeCounter } from '@/schema';
import { undo } from '@/services/anyRecord';
import { destroyBook, openBook } from '@/services/book';
import { seedBook } from '@/services/db/open';
import { writeRows } from '@/services/db/rows';
import type { Book, Written } from '@/services/db/types';
import { deleteSafetyCopy, emptyBook, listSafetyCopies, undoReplace } from '@/services/backup/replace';
import { countConflicts } from '@/services/merge/conflicts';
import { undoImport } from '@/services/import/undo';
import { restoreDeleted } from '@/services/merge/deletedSince';
import { findTable } from '@/services/merge/travelling';
import { readSettings } from '@/services/settings';
import { wagesDue } from '@/services/wages/balances';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { checkCountedOnce, checkTwins } from './countedOnce';
import { doSomething, importSpending, startHousehold } from './doings';
import { createEditLedger, type Deed } from './editLedger';
import { oldBeginning, type OldBeginning } from './oldBeginning';
import { createQuickDevice, seededUuids } from './quickDevice';

const START = Date.parse('2027-01-20T09:00:00Z');
const MINUTE = 60_000;
/** A clock's errors: some that a sync tolerates, and some that stop it. */
const SKEWS = [0, -1, 2 * MINUTE, -2 * MINUTE, 600 * MINUTE, -3000 * MINUTE, 5_000_000 * MINUTE];
/** One history in ten begins in format 1. An upgrade is slow, so those of each hundred begin alike. */
const [OLD_EVERY, SAME_BEGINNING] = [10, 100];

interface Phone {
  device: NodeDevice;
  book: Book;
  /** Stands for this phone until it is wiped. */
  identity: object;
  undoLast?(): Promise<Written<unknown>>;
}

async function switchOn(device: NodeDevice): Promise<Phone> {
  const book = await openBook(device);
  await hurry(book);
  return { device, book, identity: {}, undoLast: undefined };
}

/** Makes a used phone like new, but for these rows, which is far quicker than making a database. */
async function reset(phone: Phone, random: Random, rows: OldBeginning['books'][number], peer?: Phone) {
  const { book, device } = phone;
  phone.undoLast = undefined;
  device.clock.set(START);
  device.crypto.uuid = seededUuids(random);
  for (const { id } of await listSafetyCopies(book)) await deleteSafetyCopy(book, id);
  const deviceId = peer && (await readSettings(peer.book)).deviceId;
  await book.write(async (tx) => {
    await emptyBook(tx);
    await tx.local.delete(syncPeers);
    await tx.local.update(writeCounter).set({ restore: null });
    tx.writer = device.crypto.uuid().slice(0, 6);
    for (const agreed of [true, false]) {
      const some = rows.filter((row) => row.agreed === agreed);
      for (const [table, writes] of groupBy(some, (row) => row.table)) await writeRows(tx, table, writes);
      const last = { token: 'old', agreedSeq: tx.seq, lastSyncAt: tx.now, sent: 0, received: 0, conflicts: 0 };
      if (agreed && deviceId) await tx.local.insert(syncPeers).values({ ...last, deviceId });
    }
    await seedBook(tx);
  });
}

async function mustSync(a: Phone, b: Phone) {
  const [result] = await syncOverPipe(a.book, b.book);
  assert.ok('confirmed' in result && result.confirmed, `a sync failed: ${JSON.stringify(result)}`);
  return result;
}

type Note = (event: string, times?: number) => void;

async function liveThrough(phones: Phone[], random: Random, note: Note, old?: OldBeginning) {
  const { pick, int } = random;
  const ledger = createEditLedger();
  const backups: Uint8Array[] = [];
  const another = (phone: Phone) => pick(phones.filter((other) => other !== phone));

  const typedRows = ({ book }: Phone) => allRows(book, 0);
  for (const { phone, before, after } of old?.deeds ?? []) ledger.note(phones[phone]!.identity, 'edit', before, after);

  async function act<Value>(phone: Phone, deed: Deed, action: () => Promise<Written<Value>>) {
    const before = await typedRows(phone);
    const done = await action().catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      return undefined;
    });
    ledger.note(phone.identity, deed, before, await typedRows(phone));
    phone.undoLast = done && deed !== 'undo' ? () => undo(phone.book, done.undo) : undefined;
    return done;
  }
  const doAnything = (phone: Phone) => act(phone, 'edit', () => doSomething(phone.book, random));

  async function importFile(phone: Phone) {
    const imported = await act(phone, 'import', () => importSpending(phone.book));
    phone.undoLast = imported && (() => undoImport(phone.book, imported));
  }

  async function restore(phone: Phone, way: 'merge' | 'replace') {
    if (backups.length === 0) backups.push(await backupBytes(pick(phones).book));
    if (way === 'replace') ledger.abandon(await typedRows(phone));
    const { deletedSince } = await restoreBytes(phone.book, pick(backups), way);
    if (deletedSince && int(0, 1))
      await act(phone, 'edit', () => restoreDeleted(phone.book, { ...deletedSince, id: null }));
  }

  const events: [name: string, weight: number, happen: (phone: Phone) => Promise<unknown>][] = [
    ['actions', 110, doAnything],
    ['imports', 4, importFile],
    ['undos', 10, async (phone) => phone.undoLast && act(phone, 'undo', phone.undoLast)],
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
          if (number === at) await doAnything(phone);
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
      async (phone) => {
        const [copy] = await listSafetyCopies(phone.book);
        if (!copy) return;
        ledger.abandon(await typedRows(phone));
        await undoReplace(phone.book, copy);
      },
    ],
    [
      'wipes',
      1,
      async (phone) => {
        ledger.abandon(await typedRows(phone));
        await phone.book.close();
        await destroyBook(phone.device);
        Object.assign(phone, await switchOn(phone.device));
      },
    ],
  ];
  const lots = events.flatMap((event) => Array<typeof event>(event[1]).fill(event));

  const [first, ...others] = phones as [Phone, ...Phone[]];
  for (const other of others) if (int(0, 9) > (old ? 5 : 0)) await mustSync(first, other);

  for (let steps = int(4, 20); steps > 0; steps--) {
    const [name, , happen] = pick(lots);
    const passed = pick([0, 0, 1, 20_000]);
    phones.forEach(({ device }) => device.clock.advance(passed));
    await happen(pick(phones));
    note(name);
  }

  phones.forEach(({ device }) => device.clock.set(START + 30 * MINUTE));
  // A merge may write mends of its own, which the third phone then lacks.
  for (let turn = 0, quiet = 0; quiet < others.length; turn++) {
    assert.ok(turn < 8, 'the syncs never end');
    const { received } = await mustSync(first, others[turn % others.length]!);
    quiet = received > 0 ? 1 : quiet + 1;
  }
  const books = phones.map(({ book }) => book);
  const states = await Promise.all(
    books.map((book) => Promise.all([allRows(book), wagesDue(book), countConflicts(book)])),
  );
  const [rows, , conflicts] = states[0]!;
  for (const state of states.slice(1))
    if (JSON.stringify(state) !== JSON.stringify(states[0])) assert.deepEqual(state, states[0]);
  note('edits merged by field', ledger.check(rows));
  const pairs = checkTwins(rows, ledger, new Set(old?.books.flat().map(({ row }) => row.id)));
  note('twins', pairs.length);
  note('twins answered', pairs.filter(({ answer }) => answer).length);
  note('review items', await checkCountedOnce(pick(books)));
  note('conflicts', conflicts);
}

const randomOf = (seed: number) => seededRandom(Math.imul(seed, 0x9e3779b1));

/** Lives through the histories with these seeds, and throws at the first that ends wrongly. Gives what happened, counted. */
export async function proveHistories(firstSeed: number, count: number) {
  const phones = await Promise.all([0, 1, 2].map(() => switchOn(createQuickDevice(START))));
  const happened: Record<string, number> = {};
  const note = (event: string, times = 1) => void (happened[event] = (happened[event] ?? 0) + times);
  try {
    const first = phones[0]!;
    await reset(first, seededRandom(0), []);
    await startHousehold(first.book);
    const household = (await allRows(first.book, 0))
      .filter(({ row }) => !isBuiltIn(row))
      .map(({ table, row }) => ({ table: findTable(table)!, row, agreed: false }));
    const beginningOf = remembered((number: number) => oldBeginning(randomOf(-1 - number), START));
    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
      const random = randomOf(seed);
      const taking = phones.slice(0, random.int(2, 3));
      const old = seed % OLD_EVERY === 0 ? await beginningOf(Math.ceil(seed / SAME_BEGINNING)) : undefined;
      for (const [index, phone] of taking.entries())
        await reset(phone, random, (old?.books ?? [household])[index] ?? [], old && phones[1 - index]);
      note('begun in format 1', old ? 1 : 0);
      await liveThrough(taking, random, note, old).catch((cause: unknown) => {
        throw new Error(`History ${seed} failed`, { cause });
      });
      note('histories');
    }
    return happened;
  } finally {
    for (const { book, device } of phones) await book.close().finally(device.removeFolder);
  }
}
