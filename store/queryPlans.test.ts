import { NEW, seedLifetime } from '@/bench/seeds/lifetime';
import { callsOn } from '@/bench/services/endpoints';
import { readsOf } from '@/bench/services/reads';
import { writesOf } from '@/bench/services/writes';
import { createNodeDevice } from '@/dev/node';
import { busiestIds } from '@/dev/sample/visits';
import { tableNames } from '@/schema';
import { openBook } from '@/services/book';

// So that a small book has later pages. The book keeps no statistics, so a plan is the same at any size.
jest.mock('@/constants/limits', () => ({ ...jest.requireActual('@/constants/limits'), PAGE_SIZE: 1 }));

const SMALL_TABLES = {
  'One row': ['settings', 'appLock', 'writeCounter'],
  'A few for each phone': ['syncPeers', 'safetyCopies', 'snapshots', 'folderBackups', 'repairReports'],
  'A few dozen in a lifetime': [
    'categories',
    'exchangeRates',
    'fields',
    'workers',
    'assets',
    'policies',
    'chits',
    'accounts',
    'bills',
    'pastTerms',
    'spendingLimits',
    'goldRates',
    'maturities',
  ],
  'Only what was entered on two phones': ['twins'],
  'Empty, except just after an import or a restore': ['searchBacklog'],
};

const ALL_BALANCES = ['netWorth', 'openReviewItems', 'owedLines', 'owedTotals', 'workers'];

const EXCEPTIONS = {
  'No balance is stored, so open advances are summed from an index of amounts': {
    'scans advances': ALL_BALANCES,
    'scans settlements': ALL_BALANCES,
  },
  'Any two bills may overlap after a sync, and there are 24 a year': { 'scans milkBills': ['openReviewItems'] },
  'Running credit is summed from indexes that hold only what is on credit': {
    'scans transactions': ['netWorth', 'owedLines', 'owedTotals'],
    'scans movements': ['netWorth', 'owedLines', 'owedTotals'],
  },
  'One account’s counts, in all its currencies': { 'sorts accountCounts': ['cashBook-of-account', 'cashBook-of-cash'] },
  'It stops at the first live row': { 'scans sales': ['exportLists'], 'scans loanChanges': ['exportLists'] },
  'A delete is rare, and these tables have a few dozen rows a year': {
    'scans milkBills': ['deleteCategory', 'deleteEffects'],
    'scans personLinks': ['deleteEffects'],
  },
  'A village is seldom renamed': { 'scans people': ['renameVillage'] },
  'An import may go into any event': { 'scans moiEvents': ['importEvents'] },
  'One person’s repayments or gifts, or one event’s, in an order that another table gives': {
    'sorts loans': ['dealings'],
    'sorts moiEntries': ['dealings', 'moiHistory', 'moiEntries-by-village'],
  },
  'The people whom a name matches are ranked': {
    'sorts personKeys': ['moiGuests', 'searchRecords', 'people-searched'],
    'sorts personRoots': ['villages'],
  },
  'Search sorts only the page of keys that each index gave': {
    'sorts searchIndex': ['searchRecords'],
    'sorts moiEntries': ['searchRecords'],
    'sorts transactions': ['searchRecords', 'searchRecords-searched'],
  },
  'Only the conflicts that nobody has settled': { 'scans openConflicts': ['conflictCount'] },
};

const excused = (fault, row) =>
  Object.values(SMALL_TABLES).some((tables) => tables.includes(fault.split(' ')[1])) ||
  Object.values(EXCEPTIONS).some((faults) => faults[fault]?.includes(row));

/** A walk of an index is no scan if it gives the rows in the order wanted, and so stops at the limit. */
function faultsIn(sql, steps) {
  const sorts = steps.includes('USE TEMP B-TREE FOR ORDER BY');
  const paged = /\blimit [?\d]/i.test(sql);
  const scanned = steps.flatMap((step) => {
    const [, table, how] = /^SCAN (\w+)(.*)/.exec(step) ?? /^SEARCH (\w+)() USING AUTOMATIC/.exec(step) ?? [];
    return tableNames.includes(table) && !how.includes('VIRTUAL') && !(how && paged && !sorts) ? table : [];
  });
  const listed = steps.map((step) => step.split(' ')[1]).find((name) => tableNames.includes(name));
  return [...scanned.map((table) => `scans ${table}`), ...(sorts && paged ? [`sorts ${listed}`] : [])];
}

test('a scan and a whole sort are told from a walk that stops at the limit', () => {
  const walk = 'SCAN notes USING INDEX notes_order';
  expect(faultsIn('limit 5', [walk])).toEqual([]);
  expect(faultsIn('', [walk])).toEqual(['scans notes']);
  expect(faultsIn('limit 5', ['SCAN notes'])).toEqual(['scans notes']);
  expect(faultsIn('limit 5', [walk, 'USE TEMP B-TREE FOR ORDER BY'])).toEqual(['scans notes', 'sorts notes']);
});

test('no statement that a screen causes scans a table, and no list is sorted whole for a page', async () => {
  // The store would keep Jest waiting while it holds unused answers.
  jest.useFakeTimers();
  const device = createNodeDevice({ now: '2027-01-20T09:00:00' });
  const sent = [];
  const { open } = device.storage;
  device.storage.open = async (key) => {
    const driver = await open(key);
    return { ...driver, query: (...statement) => sent.push(statement) && driver.query(...statement) };
  };
  const book = await openBook(device);
  const query = (...statement) => book.exclusive((connection) => connection.query(...statement));
  await seedLifetime(book, NEW);
  const ids = await busiestIds(query);
  const { read, nextPage, write } = callsOn(book);

  const faults = [];
  async function check(row, job) {
    sent.length = 0;
    await job();
    for (const [sql, params] of sent.splice(0)) {
      const steps = (await query(`explain query plan ${sql}`, params)).map((step) => step[3]);
      for (const fault of faultsIn(sql, steps)) if (!excused(fault, row)) faults.push({ row, fault, steps });
    }
  }

  let laterPages = 0;
  for (const [row, name, arg] of readsOf(ids, book.today()))
    await check(row, async () => {
      if ((await read(name, arg))?.pages) laterPages += (await nextPage(name, arg)).pages.length - 1;
    });
  for (const [name, arg] of await writesOf(book, ids))
    await check(name, async () => write('undo', (await write(name, arg)).undo));
  await book.close().finally(device.removeFolder);

  expect(faults).toEqual([]);
  expect(laterPages).toBeGreaterThan(15);
});
