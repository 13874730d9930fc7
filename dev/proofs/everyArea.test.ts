// Whole households, read through every endpoint that a screen has.
import { getTableName } from 'drizzle-orm';

import { seededRandom } from '@/bench/harness/random';
import { callsOn } from '@/bench/services/endpoints';
import { readsOf } from '@/bench/services/reads';
import { writesOf } from '@/bench/services/writes';
import { allRows, backupBytes, hurry, restoreBytes, syncOverPipe, takeSetAside } from '@/dev/node/betweenBooks';
import { importFile } from '@/dev/node/importFile';
import { loadSampleHousehold } from '@/dev/sample';
import { busiestIds } from '@/dev/sample/visits';
import { wordsIn } from '@/locales/words';
import { derivedId } from '@/rules/ids';
import { derivedTables, EPOCH, nameOf, recordTables, shapeOf } from '@/schema';
import { bringBackRecord, deleteRecord, recordKinds, undo } from '@/services/anyRecord';
import { openBook } from '@/services/book';
import { rebuildDerived } from '@/services/db/rebuild';
import { undoImport } from '@/services/import/undo';
import { listConflicts, settleAllConflicts } from '@/services/merge/conflicts';
import { merge } from '@/services/merge/mergeRows';
import { MERGE_ORDER } from '@/services/merge/travelling';
import { answerTwins } from '@/services/merge/twins/questions';
import { planNotifications } from '@/services/planner/notificationPlan';
import { deleteAllForEver, deleteForEver } from '@/services/recentlyDeleted';
import { indexBatch } from '@/services/search/backlog';
import { saveSettings } from '@/services/settings';
import { compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { checkCashBook } from './cashBook';
import { createQuickDevice, seededUuids } from './quickDevice';

// An endpoint would hide what went wrong.
jest.mock('@/utils/refusal', () => ({ ...jest.requireActual('@/utils/refusal'), faultOf: (error) => error }));

const opened = [];
// The store would keep Jest waiting while it holds unused answers.
beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  for (const book of opened.splice(0)) await book.close().finally(book.device.removeFolder);
});

async function phone(random) {
  const device = createQuickDevice(Date.parse('2027-01-20T09:00:00'));
  device.crypto.uuid = seededUuids(random);
  const book = await openBook(device);
  opened.push(book);
  await hurry(book);
  await saveSettings(book, { district: 'Thanjavur' });
  return { ...book, calls: callsOn(book), sql: (text) => book.exclusive(({ query }) => query(text)) };
}

const OWN_TO_A_PHONE = ['backupStatus', 'moiCashTally', 'nextMoiSerial', 'safetyCopies', 'settings', 'syncPeers'];

/** Every line must have words. Write numbers belong to a phone, and so does the order of rows that tie. */
function comparable(key, value) {
  if (value?.title && value.icon)
    expect(wordsIn.ta.say([value.title, value.detail, value.money])).not.toMatch(/NaN|undefined/);
  if (key === 'seq' || key === 'origin') return undefined;
  return Array.isArray(value) ? value.sort((a, b) => compareText(JSON.stringify(a), JSON.stringify(b))) : value;
}

/** The answer to every read, and the derived tables. The search index holds row numbers, so it is judged by its answers. */
async function allItSays(book, ids) {
  while (await indexBatch(book));
  const says = { rows: await allRows(book), indexed: await book.sql('select count(*) from searchKeys') };
  for (const name of derivedTables.map(getTableName))
    if (!name.startsWith('search')) says[name] = await book.sql(`select * from ${name}`);
  const failed = (error) => ({ failed: String(error.stack) });
  for (const [row, name, arg] of readsOf(ids, book.today())) {
    const answer = await book.calls.read(name, arg).catch(failed);
    if (answer?.failed || !OWN_TO_A_PHONE.includes(name)) says[row] = answer;
  }
  says.notifications = await planNotifications(book).catch(failed);
  expect(Object.entries(says).filter(([, answer]) => answer?.failed)).toEqual([]);
  return JSON.parse(JSON.stringify(says), comparable);
}

const FILES = [
  ['transactions', 'Date,Amount,Category,Person\n05/01/2027,120,தேநீர்,கந்தன்\n06/01/2027,75,தேநீர்,முருகேசன்'],
  ['people', 'Name,Village\nமுருகன்,மேலபட்டி\nகந்தன்,கீழையூர்'],
  ['moi', 'Name,Village,Amount\nமுருகன்,மேலபட்டி,501\nவேலன்,கீழையூர்,1001'],
];

/** Something that a screen can do, to records picked at random. */
async function doAnything(book, { pick, int }) {
  const any = async (table, where = 'deletedAt is null') =>
    pick(await book.sql(`select id from ${table} where seq > 0 and ${where} order by id`))?.[0] ?? derivedId('none');
  const ids = {};
  for (const name of recordTables.map(nameOf)) ids[name] = await any(name);
  const table = nameOf(pick(recordKinds()).table);
  const record = { table, id: ids[table] };

  async function fillInForm() {
    const forms = await writesOf(book, ids).catch(() => [['saveTask', { title: 'சீட்டு' }]]);
    const written = await book.calls.write(...pick(forms.filter(([name]) => name !== 'bringBack')));
    if (int(0, 5) === 0) await undo(book, written.undo);
  }
  const deeds = [
    ...Array(10).fill(fillInForm),
    () => deleteRecord(book, record),
    async () => undo(book, (await deleteRecord(book, record)).undo),
    ...Array(3).fill(() => deleteRecord(book, record).then(() => deleteForEver(book, record))),
    async () => bringBackRecord(book, { table, id: await any(table, `deletedAt > '${EPOCH}'`) }),
    () => (int(0, 1) ? deleteAllForEver(book) : settleAllConflicts(book)),
    async () => takeSetAside(book, pick((await listConflicts(book, undefined, null)).items)?.id),
    () => answerTwins(book, { id: null, answer: pick(['one', 'one', 'two']) }),
    async () => {
      const imported = await importFile(book, ...pick(FILES), ids.moiEvents);
      if (int(0, 2) > 0) await undoImport(book, imported);
    },
  ];
  await pick(deeds)().catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });
}

const seeds = (count) => Array.from({ length: count }, (_, index) => index + 1);
const randomOf = (seed) => seededRandom(Math.imul(seed, 0x9e3779b1));

test.each(seeds(3))(
  'after random use, two phones, a fresh restore and a rebuild say the same (seed %i)',
  async (seed) => {
    const random = randomOf(seed);
    const [a, b, fresh] = [await phone(random), await phone(random), await phone(random)];
    await loadSampleHousehold(a);
    await syncOverPipe(a, b);
    for (let step = 0; step < 120; step++) {
      const [book, other] = random.int(0, 1) ? [a, b] : [b, a];
      for (const { device } of [a, b, fresh]) device.clock.advance(1000);
      const lot = random.int(0, 40);
      if (lot < 2) await syncOverPipe(book, other);
      else if (lot === 2) await restoreBytes(book, await backupBytes(other), 'merge');
      else await doAnything(book, random);
      if (lot <= 2) await Promise.all([a, b].map(checkCashBook));
    }
    expect(await syncOverPipe(a, b)).toMatchObject([{ confirmed: true }, { confirmed: true }]);
    await restoreBytes(fresh, await backupBytes(a), 'replace');
    await Promise.all([a, b, fresh].map(checkCashBook));

    const ids = await busiestIds(a.sql);
    const expected = await allItSays(fresh, ids);
    for (const book of [a, b])
      for (const [read, answer] of Object.entries(await allItSays(book, ids)))
        expect({ [read]: answer }).toEqual({ [read]: expected[read] });

    await b.write(rebuildDerived);
    expect(await allItSays(b, ids)).toEqual(expected);
  },
);

const ABSURDITIES = {
  least: [0, '0', '0001-01-01', '0001-01', ''],
  greatest: [1_000_000, '999999999999.999', '9999-12-31', '9999-12', '02-31'],
  'oldest and greatest': [1_000_000, '999999999999.999', '0001-01-01', '0001-01', 'compound', 'daily', 'monthly'],
  'old and finest': [1, '0.00000001', '0.000001', '0.001', '0999-12-31', '1000-01', 'JPY', 'compound'],
  missing: [null, derivedId('missing')],
  unknown: ['constructor', 'ZZZ', 31, derivedId('missing')],
};

test.each(Object.keys(ABSURDITIES).flatMap((kind) => seeds(1).map((seed) => [kind, seed])))(
  'rows with the %s values that their shape allows merge, and break no read (seed %i)',
  async (kind, seed) => {
    const random = randomOf(seed);
    const book = await phone(random);
    await loadSampleHousehold(book);
    const ids = await busiestIds(book.sql);
    const held = await allRows(book, 0);

    function spoil(table, sound) {
      const row = { ...sound, updatedAt: '9999-12-31T23:59:59.999Z' };
      const { rule, fields } = shapeOf(table);
      const share = random.pick([0.3, 0.6, 1]);
      fields.forEach(({ name }) => {
        const fitting = ABSURDITIES[kind].filter((value) => rule.safeParse({ ...row, [name]: value }).success);
        // A person linked to themselves.
        if (name === 'otherId') fitting.push(row.personId);
        if (fitting.length > 0 && !name.startsWith('source') && random.next() < share) row[name] = fitting[0];
      });
      return row;
    }
    await book.write((tx) =>
      merge(tx, { deviceId: null, now: 0, hasSeen: () => true }, async (take) => {
        for (const table of MERGE_ORDER)
          await take(
            table,
            held.filter((each) => each.table === nameOf(table)).map(({ row }) => spoil(table, row)),
          );
      }),
    );
    expect((await allItSays(book, ids)).people.pages[0].items).not.toEqual([]);
  },
);
