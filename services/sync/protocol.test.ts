import fc from 'fast-check';

import { allRows, pairOverTcp, showCode, syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook } from '@/dev/node/testBook';
import { noteId, noteTitles, pass, writeNote } from '@/dev/node/testNotes';
import { pairingCode, parsePairingCode } from '@/rules/pairingCode';
import { syncBatches, transactions } from '@/schema';
import { FORMAT } from '@/services/db/migrate';
import { contentOf } from '@/services/db/rows';

import { MAX_FRAME_BYTES } from './channel';
import { joinHost } from './pairing';
import { runSync } from './session';
import { IDLE_MS, wireOver } from './wire';

const refusal = (key) => ({ fault: { key } });
const join = (book, code) => joinHost(book.device, code, new AbortController().signal);

async function twoPhones() {
  const [a, b] = [await testBook(), await testBook()];
  await writeNote(a, 1, 'from A');
  await writeNote(b, 2, 'from B');
  return [a, b];
}

afterEach(() => jest.useRealTimers());

describe('pairing', () => {
  it('acceptance 11: no Wi-Fi, a wrong secret and a closed port all ask for the same Wi-Fi', async () => {
    const [a, b] = await twoPhones();
    const screen = new AbortController();
    const { code, channel } = await showCode(a, screen.signal);
    const wrong = pairingCode({ ...parsePairingCode(code), secret: new Uint8Array(32) });
    await expect(join(b, wrong)).rejects.toMatchObject(refusal('sync.sameWifi'));

    b.device.script.set({ wifi: null });
    await expect(join(b, code)).rejects.toMatchObject(refusal('sync.sameWifi'));
    await expect(showCode(b)).rejects.toMatchObject(refusal('sync.sameWifi'));

    b.device.script.set({ wifi: 'home' });
    screen.abort();
    await expect(channel).rejects.toMatchObject(refusal('sync.cut'));
    await expect(join(b, code)).rejects.toMatchObject(refusal('sync.sameWifi'));
    expect([await noteTitles(a), await noteTitles(b)]).toEqual([['from A'], ['from B']]);
  });

  it('refuses a code that is not ours before any socket opens', async () => {
    const connect = jest.fn();
    await expect(join({ device: { peerLink: { connect } } }, 'upi://pay')).rejects.toMatchObject(
      refusal('sync.notOurCode'),
    );
    expect(connect).not.toHaveBeenCalled();
  });

  it('tells strangers nothing, still pairs with a hotspot phone after them, and then stops listening', async () => {
    const [a, b] = await twoPhones();
    b.device.script.set({ hotspot: true });
    const { code, channel } = await showCode(a);
    const { address, port } = parsePairingCode(code);
    async function stranger(bytes) {
      const socket = await b.device.peerLink.connect(address, port);
      if (bytes) await socket.send(bytes);
      return async () => {
        let heard = 0;
        for (let chunk; (chunk = await socket.receive());) heard += chunk.length;
        return heard;
      };
    }
    const strangers = [];
    for (let count = 0; count < 20; count++) strangers.push(await stranger());
    for (const bytes of fc.sample(fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }), {
      seed: 1,
      numRuns: 20,
    }))
      strangers.push(await stranger(bytes));

    const joined = await join(b, code);
    await Promise.all([runSync(a, await channel), runSync(b, joined)]);
    expect(await noteTitles(b)).toEqual(['from A', 'from B']);
    // All that anyone hears before proving the secret is 32 random bytes.
    for (const heardUntilClosed of strangers) expect(await heardUntilClosed()).toBeLessThanOrEqual(32);
    await expect(join(b, code)).rejects.toMatchObject(refusal('sync.sameWifi'));
  });

  it('changes neither phone when one cancels part way', async () => {
    const [a, b] = await twoPhones();
    const screen = new AbortController();
    const { code, channel } = await showCode(a, screen.signal);
    const joined = await join(b, code);
    const results = await Promise.allSettled([runSync(a, await channel, () => screen.abort()), runSync(b, joined)]);
    expect(results).toMatchObject([{ reason: refusal('sync.cut') }, { reason: refusal('sync.cut') }]);
    expect([await noteTitles(a), await noteTitles(b)]).toEqual([['from A'], ['from B']]);
    expect(await a.db.select().from(syncBatches)).toEqual([]);
  });
});

test('a connection ends after 60 seconds of silence, and not while bytes trickle in', async () => {
  jest.useFakeTimers();
  const gaps = [59_000, 59_000, 61_000];
  const receive = () => new Promise((resolve) => setTimeout(resolve, gaps.shift(), Uint8Array.of(7)));
  const close = jest.fn();
  const reading = wireOver({ receive, close })
    .read(3)
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(2 * 59_000 + 59_999);
  expect(close).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(close).toHaveBeenCalled();
  expect(await reading).toMatchObject(refusal('sync.cut'));
});

test('clocks more than five minutes apart stop both phones, with both times', async () => {
  const [a, b] = await twoPhones();
  pass(6, b);
  const at = (time) => [{ day: '2027-01-20' }, { time }];
  expect(await syncOverPipe(a, b)).toEqual([
    { key: 'sync.clocks', values: { here: at('09:41'), there: at('09:47') } },
    { key: 'sync.clocks', values: { here: at('09:47'), there: at('09:41') } },
  ]);
  pass(1, a);
  expect(await syncOverPipe(a, b)).toMatchObject([{ confirmed: true }, { confirmed: true }]);
});

test('a frame that is altered, cut, repeated, oversized or random is refused, and changes nothing', async () => {
  const [a, b] = await twoPhones();
  const before = [await allRows(a), await allRows(b)];
  const oversized = Buffer.alloc(4);
  oversized.writeUInt32BE(MAX_FRAME_BYTES + 1);
  const damage = fc.oneof(
    fc.tuple(fc.nat(), fc.nat(7)).map(
      ([at, bit]) =>
        (frame) =>
          frame.map((byte, index) => (index === at % frame.length ? byte ^ (1 << bit) : byte)),
    ),
    fc.nat().map((at) => (frame) => frame.slice(0, at % (frame.length - 8))),
    fc.uint8Array({ minLength: 1, maxLength: 100, size: 'max' }).map((bytes) => () => bytes),
    fc.constantFrom(
      (_, earlier) => earlier ?? oversized,
      () => oversized,
    ),
  );
  // A damaged length leaves both phones waiting, so the idle minute is made short.
  const later = setTimeout;
  const timers = jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((run, ms) => later(run, ms === IDLE_MS ? 30 : ms));
  await fc
    .assert(
      fc.asyncProperty(fc.nat(17), damage, async (at, spoil) => {
        const frames = [];
        const results = await syncOverPipe(a, b, (frame, number) => {
          frames.push(frame);
          return number === at ? spoil(frame, frames[number - 2]) : frame;
        });
        for (const { key } of results) expect(['sync.cut', 'sync.garbled']).toContain(key);
      }),
      { seed: 7, numRuns: 120 },
    )
    .finally(() => timers.mockRestore());
  expect([await allRows(a), await allRows(b)]).toEqual(before);
});

describe('a paired phone that misbehaves', () => {
  const stamp = '2027-01-01T00:00:00.000Z';
  const note = [noteId(9), stamp, stamp, null, 'title', 'body', 0, null];
  const hello = (book, more) => ({
    format: FORMAT,
    deviceId: noteId(0),
    now: book.device.clock.now().toISOString(),
    ...more,
  });

  /** What `a` makes of these messages. */
  async function answerTo(a, b, messages) {
    const [hosted, joined] = await pairOverTcp(a, b);
    const outcome = runSync(a, hosted).catch((error) => error.fault);
    for (const message of messages) await joined.send(message).catch(() => {});
    return outcome.finally(joined.close);
  }
  const offering = (a, ...batches) => [
    hello(a),
    { token: '' },
    { rows: 3 },
    { table: 'notes', rows: [note] },
    ...batches,
    null,
  ];

  it('is told which phone to update', async () => {
    const [a, b] = await twoPhones();
    expect(await answerTo(a, b, [hello(a, { format: FORMAT + 1, novelty: true })])).toEqual({ key: 'sync.updateThis' });
    expect(await answerTo(a, b, [hello(a, { format: FORMAT - 1 })])).toEqual({ key: 'sync.updateOther' });
    expect(await answerTo(a, b, [hello(a), { token: '' }, { rows: 5_000_001 }])).toEqual({ key: 'sync.tooMany' });
  });

  it('gets nothing stored unless every row is right', async () => {
    const [a, b] = await twoPhones();
    const before = await allRows(a);
    const spent = { date: '2027-01-01', kind: 'expense', amount: '5', currency: 'INR', categoryId: noteId(3) };
    const transaction = (more) => [
      ...note.slice(0, 4),
      ...Object.values(contentOf(transactions, { ...spent, ...more })),
      null,
    ];
    const stamp = (more) => JSON.stringify({ makers: [], seen: { a: 1 }, from: { '*': [['a', 1, 0]] }, ...more });
    const batches = [
      { table: 'settings', rows: [note] },
      { table: 'notes"; drop table notes; --', rows: [note] },
      { table: 'notes', rows: [note, note] },
      { table: 'notes', rows: [4, 5, 6].map((number) => note.with(0, noteId(number))) },
      { table: 'notes', rows: [note.slice(0, -1)] },
      { table: 'notes', rows: [note.with(2, 'yesterday')] },
      { table: 'notes', rows: [note.with(5, 'x'.repeat(100_001))] },
      ...['{', '{}', '[]', stamp({ from: {} }), stamp({ rivals: [[['b', 1, 0], { pinned: 'yes' }]] })].map((edits) => ({
        table: 'notes',
        rows: [note.with(0, noteId(8)).with(-1, edits)],
      })),
      { table: 'transactions', rows: [transaction({ amount: '1e9' })] },
      { table: 'transactions', rows: [transaction({ sourceTable: 'premiums', sourceId: noteId(4) })] },
      ...fc.sample(fc.record({ table: fc.constant('notes'), rows: fc.array(fc.jsonValue()) }), {
        seed: 2,
        numRuns: 25,
      }),
      ...fc.sample(
        fc.jsonValue().filter((value) => value !== null),
        { seed: 3, numRuns: 25 },
      ),
    ];
    for (const batch of batches) expect(await answerTo(a, b, offering(a, batch))).toEqual({ key: 'sync.garbled' });
    expect(await allRows(a)).toEqual(before);
    expect(await a.db.select().from(syncBatches)).toEqual([]);

    const closing = ['next', 'next', 'ready', 'merged'];
    const good = offering(a, { table: 'transactions', rows: [transaction()] });
    expect(await answerTo(a, b, [...good, ...closing])).toMatchObject({ received: 2 });
  });
});
