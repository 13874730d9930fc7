import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { seededRandom, type Random } from '@/bench/harness/random';
import type { NodeDevice } from '@/dev/node';
import { allRows, backupBytes, hurry, restoreBytes, syncOverPipe } from '@/dev/node/betweenBooks';
import { hasRivals } from '@/rules/edits';
import { writeCounter } from '@/schema';
import { undo } from '@/services/anyRecord';
import { listSafetyCopies, undoReplace } from '@/services/backup/replace';
import { openDatabase } from '@/services/db/open';
import type { Book, Written } from '@/services/db/types';
import { undoImport } from '@/services/import/undo';
import { countConflicts } from '@/services/merge/conflicts';
import { restoreDeleted } from '@/services/merge/deletedSince';
import { wagesDue } from '@/services/wages/balances';
import { Refusal } from '@/utils/refusal';
import { remembered } from '@/utils/remembered';

import { AREAS_BUT_SEARCH, loadState, stateOf, type BookState } from './bookStates';
import { checkCashBook } from './cashBook';
import { checkCountedOnce, checkTwins } from './countedOnce';
import { doSomething, importSpending, lendMore, repay, startHousehold, SUBJECTS } from './doings';
import { createEditLedger, type Deed, type Held } from './editLedger';
import { oldBeginning, type Beginning } from './oldBeginning';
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
  empty: BookState;
  /** Its records, if they have been read since its last write. */
  rows?: Held[];
  undoLast?(): Promise<Written<unknown>>;
}

async function switchOn(number: number) {
  const device = createQuickDevice(START);
  device.crypto.uuid = seededUuids(seededRandom(number));
  const book = await openDatabase(device, AREAS_BUT_SEARCH, {});
  await hurry(book);
  const phone: Phone = { device, book, identity: {}, empty: await stateOf(book) };
  book.onCommit(() => delete phone.rows);
  return phone;
}

async function reset(phone: Phone, state: BookState) {
  Object.assign(phone, { identity: {}, rows: undefined, undoLast: undefined });
  if ((await listSafetyCopies(phone.book)).length > 0) await phone.device.files.empty('kept');
  await loadState(phone.book, state);
}

async function wipe(phone: Phone) {
  await reset(phone, phone.empty);
  await phone.book.exclusive(async ({ query }) => {
    await query('update settings set deviceId = ?', [phone.device.crypto.uuid()]);
    await query('update writeCounter set writer = null');
  });
}

const typedRows = async (phone: Phone) => (phone.rows ??= await allRows(phone.book, 0));
const lastWrite = async ({ book }: Phone) => (await book.db.select().from(writeCounter))[0]!.seq;

async function mustSync(a: Phone, b: Phone) {
  const [result] = await syncOverPipe(a.book, b.book);
  assert.ok('confirmed' in result && result.confirmed, `a sync failed: ${JSON.stringify(result)}`);
  return result;
}

type Note = (event: string, times?: number) => void;

async function liveThrough(phones: Phone[], random: Random, note: Note, { deeds }: Beginning) {
  const { pick, int } = random;
  const ledger = createEditLedger();
  const backups: Uint8Array[] = [];
  const another = (phone: Phone) => pick(phones.filter((other) => other !== phone));

  // Phones that keep to one subject collide far more often.
  const subjects = int(0, 3) > 0 ? [pick(SUBJECTS)] : SUBJECTS;
  for (const { phone, before, after } of deeds) ledger.note(phones[phone]!.identity, 'edit', before, after);
  // Of these, format 1 does not tell which phone changed what, so a difference is rightly a conflict.
  const oldRows = deeds.length > 0 ? (await Promise.all(phones.map(typedRows))).flat() : [];
  const unknownPast = oldRows.flatMap(({ table, row }) =>
    hasRivals(row) || /sales|Payouts/.test(table) ? row.id : [],
  );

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
  const doAnything = (phone: Phone) => act(phone, 'edit', () => doSomething(phone.book, random, pick(subjects)));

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
    ['imports', subjects.includes('imports') ? 30 / subjects.length : 0, importFile],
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
          // A merge that is under way ends first, or the ledger would take its writes for the user's.
          if (number === at) await setImmediate().then(() => doAnything(phone));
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
        await wipe(phone);
      },
    ],
  ];
  const lots = events.flatMap((event) => Array<typeof event>(event[1]).fill(event));

  if (String(subjects) === 'loans' && int(0, 1)) {
    const twin = pick<typeof lendMore>([repay, lendMore]);
    for (const phone of phones) await act(phone, 'edit', () => twin(phone.book));
    await mustSync(phones[0]!, phones[1]!);
  }

  for (let steps = int(4, 20); steps > 0; steps--) {
    const [name, , happen] = pick(lots);
    const passed = pick([0, 0, 1, 20_000]);
    phones.forEach(({ device }) => device.clock.advance(passed));
    await happen(pick(phones));
    note(name);
  }

  phones.forEach(({ device }) => device.clock.set(START + 30 * MINUTE));
  const [first, ...others] = phones as [Phone, ...Phone[]];
  // A merge may write mends of its own, which the third phone then lacks.
  for (let turn = 0, quiet = 0; quiet < others.length; turn++) {
    assert.ok(turn < 8, 'the syncs never end');
    const before = await lastWrite(first);
    await mustSync(first, others[turn % others.length]!);
    quiet = (await lastWrite(first)) > before ? 1 : quiet + 1;
  }
  const books = phones.map(({ book }) => book);
  const states = await Promise.all(
    books.map((book) =>
      Promise.all([allRows(book), subjects.includes('wages') && wagesDue(book), countConflicts(book)]),
    ),
  );
  const [rows, , conflicts] = states[0]!;
  for (const state of states.slice(1))
    if (JSON.stringify(state) !== JSON.stringify(states[0])) assert.deepEqual(state, states[0]);
  note('edits merged by field', ledger.check(rows, unknownPast));
  const pairs = checkTwins(rows, ledger, new Set(deeds.map(({ after }) => after[0]!.row.id)));
  note('twins', pairs.length);
  note('twins answered', pairs.filter(({ answer }) => answer).length);
  note('review items', await checkCountedOnce(pick(books)));
  note('conflicts', conflicts);
  if (subjects.length > 1) await checkCashBook(pick(books));
}

const randomOf = (seed: number) => seededRandom(Math.imul(seed, 0x9e3779b1));

/** Lives through the histories with these seeds, and throws at the first that ends wrongly. Gives what happened, counted. */
export async function proveHistories(firstSeed: number, count: number) {
  const phones = await Promise.all([0, 1, 2].map(switchOn));
  const happened: Record<string, number> = {};
  const note = (event: string, times = 1) => void (happened[event] = (happened[event] ?? 0) + times);
  try {
    const beginningNow = async (): Promise<Beginning> => ({
      states: await Promise.all(phones.map(({ book }) => stateOf(book))),
      deeds: [],
    });
    await startHousehold(phones[0]!.book);
    const apart = await beginningNow();
    for (const [index, phone] of phones.entries()) await mustSync(phone, phones[(index + 1) % phones.length]!);
    const inStep = await beginningNow();
    const drifted = remembered((number: number) => oldBeginning(randomOf(-1 - number), START));

    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
      const random = randomOf(seed);
      const taking = phones.slice(0, random.int(2, 3));
      const old = seed % OLD_EVERY === 0;
      const beginning = old ? await drifted(Math.ceil(seed / SAME_BEGINNING)) : random.int(0, 9) > 0 ? inStep : apart;
      for (const [index, phone] of taking.entries()) {
        phone.device.clock.set(START);
        phone.device.crypto.uuid = seededUuids(random);
        await reset(phone, beginning.states[index] ?? phone.empty);
      }
      note('begun in format 1', Number(old));
      await liveThrough(taking, random, note, beginning).catch((cause: unknown) => {
        throw new Error(`History ${seed} failed`, { cause });
      });
      note('histories');
    }
    return happened;
  } finally {
    for (const { book, device } of phones) await book.close().finally(device.removeFolder);
  }
}
