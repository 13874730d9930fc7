import { unzipSync, zipSync, strToU8, strFromU8 } from 'fflate';

import { MAX_IMPORT_CELLS, MAX_IMPORT_ROWS } from '@/constants/limits';
import { testBook } from '@/dev/node/testBook';
import { workbookOf } from '@/dev/node/workbook';
import { wordsIn } from '@/locales/words';
import { readSheet } from '@/rules/importing/readSheet';

import { pickImportFile, sheetsOf } from './file';

const HOME = { today: '2027-01-20', currency: 'INR' };
const read = async (target, file, corrections) =>
  readSheet(await sheetsOf(typeof file === 'string' ? strToU8(file) : file), target, HOME, corrections);
const gifts = ({ records }) => records.map(({ person, amount }) => [person.name, person.village, amount]);
const entries = ({ records }) => records.map(({ date, kind, amount }) => `${date} ${kind} ${amount}`);
const problems = (reading) => reading.problems.map(({ line, fault }) => `${line} ${wordsIn.en.say(fault)}`);
const cautions = (reading) => reading.cautions.map((caution) => wordsIn.en.say(caution));

describe('a moi list gives the clean result', () => {
  test.each([
    ['clean', 'Name,Village,Amount\nமுருகன்,மேலூர்,1001\nவள்ளி,மதுரை,501'],
    ['in any case and order', ' AMOUNT (Rs.) ,village,Guest Name\n1001,மேலூர்,முருகன்\n501,மதுரை,வள்ளி\n'],
    [
      'under longer headings',
      'Name: Raja\nமொய் செய்தவர் பெயர்,Name of the village,Amount paid\nமுருகன்,மேலூர்,1000.9999999999999\nவள்ளி,மதுரை,501',
    ],
    ['in cash and online', 'Name,Village,Cash,GPay\nமுருகன்,மேலூர்,1,1000\nவள்ளி,மதுரை,,501'],
    ['headed in both languages', 'பெயர் / Name,ஊர் / Place,தொகை (₹)\nமுருகன்,மேலூர்,1001\nவள்ளி,மதுரை,௫௦௧'],
    [
      'with titles, serial numbers, gaps and a total',
      '\ufeffகல்யாண மொய், 2026\r\n\r\nவ.எண்;பெயர்;ஊர்;மொய்\r\n1;முருகன்;மேலூர்;Rs. 1,001/-\r\n;;;\r\n2;வள்ளி;மதுரை;ரூ.501\r\n;மொத்தம்;;1,502',
    ],
    [
      'with tabs and a total that has no label',
      'name\tvillage\tamount\nமுருகன்\tமேலூர்\t1,001\nவள்ளி\tமதுரை\t501\n\t\t1502',
    ],
    [
      'with its headings and a total on each page',
      'Name,Village,Amount\nமுருகன்,மேலூர்,"1,001.00"\nPage total,,1001\nName,Village,Amount\nவள்ளி,மதுரை,501\nGrand Total,,1502',
    ],
    ...['B/F', 'Carried forward', 'ஆக', 'ஆகமொத்தம்', 'மொத்த மொய்', 'TOTAL.'].map((label) => [
      `with “${label}” between its pages`,
      `Name,Village,Amount\nமுருகன்,மேலூர்,1001\n${label},,1001\nவள்ளி,மதுரை,501\n${label},,1502`,
    ]),
    [
      'on the second sheet of a workbook',
      workbookOf({
        Cover: [['Our wedding']],
        மொய்: [
          ['Moi'],
          [],
          [null, 'பெயர்', 'ஊர்', 'தொகை'],
          [null, 'முருகன்', 'மேலூர்', 1001.0000000000001],
          [null, 'வள்ளி', 'மதுரை', '501'],
        ],
      }),
    ],
  ])('%s', async (_, file) => {
    const reading = await read('moi', file);
    expect(gifts(reading)).toEqual([
      ['முருகன்', 'மேலூர்', '1001'],
      ['வள்ளி', 'மதுரை', '501'],
    ]);
    expect(reading).toMatchObject({ problems: [], cautions: [] });
  });
});

describe('transactions give the clean result', () => {
  test.each([
    ['with a kind', 'Date,Type,Amount\n2026-01-05,Expense,30\n2026-02-13,INCOME,1250.5'],
    [
      'with two columns',
      'தேதி,விவரம்,வரவு,செலவு\n5 ஜனவரி 2026,பால்,-,30\n13 பிப். 2026,Total pay,"1,250.50",0\nமொத்தம்,,1250.5,30',
    ],
    ['with வகை over the kinds', 'தேதி;வகை;தொகை\n5.1.26;செலவு;30\n13.2.26;வரவு;1250,50'],
    ['with signs', 'Date,Amount\n"Mon, Jan 5th, 2026",-30\n13-Feb-26 10:30,1250.50'],
    ['with Dr and Cr', 'Txn Date,Amount,Balance\n05/01/2026,30 Dr,70\n13/02/2026,1250.50 Cr,1320.50'],
    ['month first', 'Date,Amount\n1/5/2026,(30)\n2/13/2026,1.2505E+03'],
    ['with serial dates', 'Date,Debit,Credit\n46027,30,\n46066,,1250.5'],
    [
      'with a workbook’s dates',
      workbookOf({
        S: [
          ['Date', 'Expense', 'Income'],
          [{ serial: 46027 }, 30],
          [{ serial: 46066.99 }, null, 1250.5],
        ],
      }),
    ],
  ])('%s', async (_, file) => {
    const reading = await read('transactions', file);
    expect(entries(reading)).toEqual(['2026-01-05 expense 30', '2026-02-13 income 1250.5']);
    expect(reading.problems).toEqual([]);
  });
});

test('dates land in the right month', async () => {
  const reading = await read('transactions', 'Date,Expense\n05/01/2026,1\n05/02/2026,1\n13/02/2026,1');
  expect(reading.records.map(({ date }) => date)).toEqual(['2026-01-05', '2026-02-05', '2026-02-13']);
});

test('says how it read what can be read two ways, and switches', async () => {
  const file = 'Date,Amount\n05/01/2026,30';
  expect(await read('transactions', file)).toMatchObject({
    dateOrder: 'dayFirst',
    doubtfulDate: '05/01/2026',
    unmarked: 'expense',
  });
  expect(entries(await read('transactions', file, { dateOrder: 'monthFirst', unmarked: 'income' }))).toEqual([
    '2026-05-01 income 30',
  ]);
  expect(await read('transactions', 'Date,Income\n5 Jan 2026,30')).toMatchObject({
    doubtfulDate: undefined,
    unmarked: undefined,
  });
});

test('names the line and cause of each unreadable row', async () => {
  const rows = ['31/02/2026,expense,5,', '', '1/2/2030,expense,5,', '1/2/2026,maybe,5,', '1/2/2026,expense,1.250,'];
  const more = [
    '1/2/2026,expense,1,001',
    '1/2/2026,expense,1,500,',
    '1/2/2026,expense,-5,',
    ',expense,5,',
    '1/2/2026,income,,',
  ];
  const reading = await read('transactions', ['Date,Kind,Amount,Note', ...rows, ...more].join('\n'));
  expect(reading.records).toEqual([]);
  expect(problems(reading)).toEqual([
    '2 Date: “31/02/2026” cannot be read.',
    '4 Date: “1/2/2030” has not come yet.',
    '5 Income or expense: “maybe” cannot be read.',
    '6 Amount: “1.250” has more than 2 digits after the point.',
    expect.stringMatching(/^7 The cells do not line up/),
    expect.stringMatching(/^8 The cells do not line up/),
    '9 Amount: “-5” cannot be below zero here.',
    '10 Date is empty.',
    '11 There is no amount.',
  ]);
});

test('reads ditto marks, gold, currencies and a total that is wrong', async () => {
  const reading = await read(
    'moi',
    'Name,Village,Amount,Gold\nA,Melur,KWD 1.255,\nB,-do-,,1/2 பவுன்\n????,,5,\nTotal,,7,',
  );
  expect(reading.records).toMatchObject([
    { amount: '1.255', currency: 'KWD' },
    { person: { village: 'Melur' }, amount: null, goldGrams: '4' },
  ]);
  expect(problems(reading)).toEqual([expect.stringMatching(/^4 .*CSV UTF-8/)]);
  expect(cautions(reading)).toEqual(['The file’s own total is 7, but its rows add up to 6.255.']);
});

test('a cash book’s balances and monthly totals are not income, and a day’s date is written once', async () => {
  const rows = ['1.4.19,ஆரம்ப இருப்பு,5000,', '2.4.19,பால்,,30', ',Lump sum,,120', ',,,150', '30.4.19,ஏப்ரல் மொத்தம்,,150'];
  const reading = await read('transactions', ['தேதி,விவரம்,வரவு,செலவு', ...rows, '1.5.19,Balance b/f,4850,'].join('\n'));
  expect(entries(reading)).toEqual(['2019-04-02 expense 30', '2019-04-02 expense 120']);
  expect([reading.problems, reading.totalRows].map((rows) => rows.map(({ line }) => line))).toEqual([
    [2, 7],
    [5, 6],
  ]);
  expect(cautions(reading)).toEqual(['Rows with no date (1) took the date of the row above.']);
  const exported = await read(
    'transactions',
    'Date,Kind,Amount,Category,Note\n2019-04-01,Income,5,Gift,Opening balance',
  );
  expect(entries(exported)).toEqual(['2019-04-01 income 5']);
});

test('no gift beside the columns that are read goes unmentioned', async () => {
  const facing = await read('moi', 'Name,Amount,,Name,Amount\nMani,101,,Ramu,501\nValli,201,,,');
  expect(problems(facing)).toEqual([expect.stringMatching(/^2 Two lists stand side by side/)]);
  const unknown = await read('moi', 'S.No,Name,Amount,Reception\n7,Mani,100,500');
  expect(cautions(unknown)).toEqual([expect.stringContaining('“Reception” are left out')]);
  const parts = await read('moi', 'Name,Amount,GPay\nMani,500,500\nRamu,,101\nValli,100,500');
  expect(parts).toMatchObject({ records: [{ amount: '500' }, { amount: '101' }], problems: [{ line: 4 }] });
});

test('gold may be written among the amounts, but silver is not gold', async () => {
  const reading = await read('moi', 'Name,Amount\nValli,1/2 பவுன் மோதிரம்\nMani,50 கிராம் வெள்ளி\nRamu,1 பவுன் + 501');
  expect(reading).toMatchObject({
    records: [{ amount: null, goldGrams: '4', item: 'மோதிரம்' }],
    problems: [{ line: 3 }, { line: 4 }],
  });
});

test('a file with no headings loses no row once its columns are chosen', async () => {
  const file = '5/1/2026,வரவு,30,130\n6/1/2026,செலவு,40,90';
  expect(await read('transactions', file)).toMatchObject({ records: [], missing: ['amount'] });
  expect(entries(await read('transactions', file, { columns: ['date', 'kind', 'amount', null] }))).toEqual([
    '2026-01-05 income 30',
    '2026-01-06 expense 40',
  ]);
});

test('a birthday may lack its year, or be only a year', async () => {
  const { records } = await read('people', 'Name,DOB\nA,29 Feb\nB,13/02/65\nC,1968');
  expect(records.map(({ person }) => [person.birthday, person.birthYear])).toEqual([
    ['02-29', undefined],
    ['02-13', 1965],
    [undefined, 1968],
  ]);
});

function claimingToUnpackTo(bytes) {
  const file = Buffer.from(zipSync(unzipSync(workbookOf({ S: [['Name']] })), { level: 0 }));
  file.writeUInt32LE(bytes, file.indexOf('PK\x01\x02') + 24);
  return file;
}

function reachingTo(cell) {
  const parts = unzipSync(workbookOf({ S: [['Name']] }));
  const sheet = strFromU8(parts['xl/sheet1.xml']).replace('<sheetData>', `<dimension ref="A1:${cell}"/>$&`);
  return zipSync({ ...parts, 'xl/sheet1.xml': strToU8(sheet) });
}

test.each([
  ['UTF-16', 'importing.notText', Buffer.from('\ufeffName\nமுருகன்', 'utf16le')],
  ['Windows-1252', 'importing.notText', Buffer.from('Name\nRené', 'latin1')],
  ['a cut workbook', 'importing.notText', workbookOf({ S: [['Name']] }).slice(0, 300)],
  ['another kind of zip', 'importing.notText', zipSync({ 'a.txt': strToU8('a') })],
  ['an empty file', 'importing.emptyFile', '\n,,\n'],
  ['an open quotation', 'importing.strayQuote', 'Name,Amount\n"Periya Murugan,5\nValli,6'],
  ['bare ditto marks', 'importing.strayQuote', 'Name,Village,Amount\nA,X,1\nB,",2\nC,",3'],
  ['too many rows', 'importing.tooLarge', 'Name\n'.padEnd(1_000_010, 'a\n')],
  ['too many cells', 'importing.tooLarge', 'Name,Amount\nA'.padEnd(MAX_IMPORT_CELLS + 20, ',')],
  ['a workbook that unpacks too large', 'importing.tooLarge', claimingToUnpackTo(2 ** 30)],
  ['a sheet out to the last cell', 'importing.tooLarge', reachingTo('XFD1048576')],
])('refuses %s', (_, key, file) => expect(read('moi', file)).rejects.toThrow(key));

test('a file of exactly as many records as the limit is read', async () => {
  const [{ rows }] = await sheetsOf(strToU8(`Our guests\nName${'\na'.repeat(MAX_IMPORT_ROWS)}\n`));
  expect(rows.filter(([name]) => name === 'a')).toHaveLength(MAX_IMPORT_ROWS);
});

test('the picker’s copy is removed, whether or not it can be read', async () => {
  const { files } = (await testBook()).device;
  const remove = jest.spyOn(files, 'remove');
  files.toPick.push({ name: 'a.csv', bytes: strToU8('Name\nA') }, { name: 'b.jpg', bytes: Uint8Array.of(255, 216) });
  expect((await pickImportFile(files)).name).toBe('a.csv');
  await expect(pickImportFile(files)).rejects.toThrow('importing.notText');
  expect(await pickImportFile(files)).toBeNull();
  expect(await Promise.all(remove.mock.calls.map(([path]) => files.size(path)))).toEqual([null, null]);
});

test('a row that only starts like a total is pointed out, unless its figure bears that out', async () => {
  const reading = await read(
    'moi',
    'Name,Amount\nமுருகன்,1001\nTotal page 1,1001\nவள்ளி,501\nTotal Gas Agency,101\nராமு,201',
  );
  expect(reading.records.map(({ amount }) => amount)).toEqual(['1001', '501', '201']);
  expect(problems(reading)).toEqual([expect.stringMatching(/^5 This may be a total/)]);
});
