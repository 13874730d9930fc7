// Invented files in the layouts of banks, cards, expense apps, phone books and moi notebooks.
import { readFileSync } from 'node:fs';

import { strToU8 } from 'fflate';

import { printedRecord } from '@/dev/node/printedRecord';
import { workbookOf } from '@/dev/node/workbook';
import { wordsIn } from '@/locales/words';
import cases from '@/rules/cases/import/expected.json';
import { readSheet } from '@/rules/importing/readSheet';

import { sheetsOf } from './file';

const inIndia = (instant) => instant.toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
const HOME = { today: '2027-01-20', currency: 'INR', dayAt: inIndia };

async function read(target, file, corrections) {
  const bytes = typeof file === 'string' ? strToU8(file.replace(/\n +/g, '\n')) : file;
  const reading = readSheet(await sheetsOf(bytes), target, HOME, corrections);
  return { ...reading, rows: reading.records.map((record) => JSON.parse(printedRecord(record))) };
}
const faults = ({ problems }) => problems.map(({ line, fault }) => `${line} ${wordsIn.en.say(fault)}`);
const SIGNS = { expense: '-', income: '+', transfer: '~' };
const signed = ({ rows }) => rows.map(({ kind, amount }) => SIGNS[kind] + amount).join(' ');

test.each(cases)('$file', async ({ file, what, rows }) => {
  const reading = await read(what, readFileSync(`rules/cases/import/${file}`));
  expect(reading.rows).toMatchObject(rows);
  expect(faults(reading)).toEqual([]);
});

describe('two purchases and a refund', () => {
  const file = (headings, ...ends) =>
    [
      headings,
      ...['03/10/2026,Rice', '19/10/2026,Shirt', '24/10/2026,Vaigai Tex'].map((start, at) => `${start},${ends[at]}`),
    ].join('\n');

  test.each([
    ['Date,Details,Amount,Flag', '640,D', '900,D', '900,C'],
    ['Date,Details,Amount,', '640,', '900,', '900,CR'],
    ['Date,Details,Amount,Side', '640,Dr.', '900,Dr.', '900,'],
    ['Date,Details,Amount,±', '640,-', '900,-', '900,+'],
    ['Date,Details,Amount', '640.00 D', '900.00 D', '900.00 C'],
    ['Date,Details,Amount', '640', '900', '900(Cr)'],
    ['Date,Details,Amount', '640', '900', '(900)'],
    ['Date,Details,Amount', '640', '900', '+ ₹900'],
    ['Date,Merchant,Spent', '640', '900', '-900'],
    ['Posted,Narrative,Billed,Indicator', '640,DEBIT', '900,DEBIT', '900,CREDIT'],
    ['Date,Description,Type,Amount', 'Sale,-640', 'Sale,-900', 'Return,900'],
    ['Date,Description,Type,Amount', 'Purchase,-640', 'Purchase,-900', 'Payment,900'],
    ['Date,Description,Type,Amount', 'Purchase,640', 'Purchase,900', 'Payment,-900'],
    ['Date,Description,Type,Amount,Ind', 'Transfer,640,DR', 'Payment,900,DR', 'Transfer,900,CR'],
    ['Date,Details,Amount (Dr),Amount (Cr)', '640,', '900,', ',900'],
    ['TRANS DATE,DESCRIPTION,CHQ,WITHDRAWS,DEPOSIT,BALANCE', '112,640,,360', '113,900,,-540', ',,900,360'],
    ['தேதி,எதற்கு,கொடுத்தது,வரவு', '640,', '900,', ',900'],
    ['Date,Details,Amount,Dr / Cr,Balance,Dr / Cr', '640,DR,4360,CR', '900,DR,3460,CR', '900,CR,4360,CR'],
    ['Date,Details,Amount,Balance', '640,4360', '900,3460', '900,4360'],
    ['Date,Details,Foreign Amount,Currency,Billing Amount,Sign', ',,640,', '10.8,USD,900,', ',,900,CR'],
    ['date,label,value,isExpense,tag', '640,1,null', '900,1,null', '900,0,null'],
    ['Date,What for,Amount,Payment method,In/Out', '640,Credit,Out', '900,Debit,Out', '900,Credit,In'],
  ])('%s: %s, %s, %s', async (...layout) => {
    const reading = await read('transactions', file(...layout));
    expect([signed(reading), ...faults(reading)]).toEqual(['-640 -900 +900']);
    expect(reading.rows[1]).toEqual({
      date: '2026-10-19',
      kind: 'expense',
      amount: '900',
      note: expect.stringMatching(/^Shirt/),
    });
  });
});

test.each([
  [
    'more income than spending, with a minus on the spending',
    `Date,Details,Amount
     1/10/2026,Milk,400
     2/10/2026,Milk,410
     3/10/2026,Cattle feed,-750`,
    '+400 +410 -750',
  ],
  [
    'a card with as many payments as purchases',
    `Date~|~Description~|~Amount
     03/10/2026~|~KURINJI STORES~|~1,640.00
     14/10/2026~|~PAYMENT RECEIVED, THANK YOU~|~-5,000.00`,
    '-1640 +5000',
  ],
  [
    'transfers by a flag',
    `account;category;currency;amount;ref_currency_amount;type;payment_type;note;date;transfer
     SBI;Transfer, withdraw;INR;-2000;-2000;Expenses;TRANSFER;;2026-10-02 10:00:00;true
     Cash;Transfer, withdraw;INR;2000;2000;Income;TRANSFER;;2026-10-02 10:00:00;true
     Cash;Groceries;INR;-420;-420;Expenses;CASH;rice;2026-10-03 10:00:00;false`,
    '~2000 -420',
  ],
  [
    'transfers by their type, with the legs a day apart',
    `Date,Wallet,Type,Category name,Amount,Currency,Note
     2026-10-02T09:00:00+00:00,IOB,Outgoing Transfer,,-2000,INR,
     2026-10-03T09:00:00+00:00,Purse,Incoming Transfer,,2000,INR,
     2026-10-03T09:30:00+00:00,Purse,Income,Gifts,2000,INR,`,
    '~2000 +2000',
  ],
  [
    'transfers in one row',
    `DATE,TYPE,FROM ACCOUNT,TO ACCOUNT / TO CATEGORY,AMOUNT,CURRENCY,NOTES
     02/10/2026,Transfer,Card,Cash,2000,INR,
     13/10/2026,Expense,Cash,Groceries,420,INR,
     14/10/2026,Income,Card,Salary,9000,INR,`,
    '~2000 -420 +9000',
  ],
  [
    'transfers by their payee',
    `Account,Flag,Date,Payee,Category,Memo,Outflow,Inflow,Cleared
     Savings,,02/10/2026,Transfer : Cash,,,₹2000.00,₹0.00,Cleared
     Cash,,02/10/2026,Transfer : Savings,,,₹0.00,₹2000.00,Cleared
     Cash,,13/10/2026,Ration shop,Food,,₹420.00,₹0.00,Cleared`,
    '~2000 -420',
  ],
  [
    'money sent to a son, which is no transfer',
    `தேதி,கணக்கு,வகை,வரவு/செலவு,தொகை,குறிப்பு
     2.10.26,வங்கி,Money transfer,செலவு,2000,To Kavin
     2.10.26,வங்கி,,பரிமாற்றம்,500,
     3.10.26,ரொக்கம்,பால்,வரவு,2000,`,
    '-2000 ~500 +2000',
  ],
  [
    'a payment and a receipt that only happen to be equal',
    `Date,Account,Details,Amount
     2/10/2026,Bank,Mobile top-up,-200
     2/10/2026,Cash,Eggs,200`,
    '-200 +200',
  ],
  [
    'a statement with its summary below',
    `Date,Narration,Chq./Ref.No.,Value Dt,Withdrawal Amt.,Deposit Amt.,Closing Balance
     ********,********,********,********,********,********,********
     05/10/26,UPI-FEED,0004411,05/10/26,750.00,,14250.00
     13/10/26,NEFT-AAVIN,N2861,13/10/26,,3100.00,17350.00
     18/10/26,ATW-MELUR,0009,18/10/26,400.00,,16950.00

     Opening Balance,,,,Debits,Credits,Closing Bal
     15000.00,,,,1150.00,3100.00,16950.00
     Generated on 20-Oct-2026`,
    '-750 +3100 -400',
  ],
])('%s', async (_, file, expected) => {
  const reading = await read('transactions', file);
  expect([signed(reading), ...faults(reading)]).toEqual([expected]);
});

test('a payment that failed is left out, and named', async () => {
  const reading = await read(
    'transactions',
    'Date,Details,Amount,Result\n3/10/2026,Tea,20,SUCCESS\n3/10/2026,Tea,20,FAILED',
  );
  expect([signed(reading), ...faults(reading)]).toEqual(['-20', expect.stringMatching(/^3 .*did not go through/)]);
});

test('every filled column is used, or named as left out', async () => {
  const { rows, leftOut } = await read(
    'transactions',
    `நாள்,பிரிவு,உட்பிரிவு,தொகை,கடை,Ref,Time,Branch,Empty
     3/10/2026,உணவு,பால்,56,ஆவின்,TX91,07:10,Melur,
     4/10/2026,உணவு,அரிசி,900,,TX92,09:00,Melur,null`,
  );
  expect(rows.map(({ note }) => note)).toEqual(['பால் · ஆவின்', 'அரிசி']);
  expect(leftOut).toEqual(['Ref', 'Time', 'Branch']);
});

test('a stamp is of the family’s day, unless it has its own zone or no time', async () => {
  const stamps = ['2026-10-31 19:00:00 UTC', '2026-11-01T23:30:00-05:00', '2026-11-01T00:00:00Z', '1793471400000'];
  const { rows } = await read('transactions', ['Date,Expense', ...stamps.map((stamp) => `${stamp},5`)].join('\n'));
  expect(rows.map(({ date }) => date)).toEqual(Array(4).fill('2026-11-01'));
});

describe('a moi sheet', () => {
  const GUESTS = 'எண்,பெயர்,ஊர்,தொகை\n1,அருள்,மேலூர்,501\n2,பாலு,வல்லம்,500';
  const amounts = ({ rows }) => rows.map(({ amount }) => amount).join(' ');

  test.each([
    `${GUESTS}\n,G.Total,,1001`,
    `${GUESTS}\n,வசூல்,,"1,001"`,
    `${GUESTS}\n3,மொத்த வசூல்,,1001`,
    'Name,Amount\nArul,501\nBalu,500\nG.Total,1001',
    'Name,Village,Amount\nArul,Melur,501\nBalu,Vallam,500\nCollection,,1001',
    'Name,Village,Gift\nArul,Melur,501\nBalu,Vallam,500\nJumla,,1001',
    'Name,Village,Amount\nOverall moi,,1001\nArul,Melur,501\nBalu,Vallam,500',
  ])('leaves out and points out the total in %j', async (file) => {
    const reading = await read('moi', file);
    expect([amounts(reading), reading.totalRows.length, ...faults(reading)]).toEqual(['501 500', 1]);
    expect((await read('moi', file, { keptLines: [reading.totalRows[0].line] })).rows).toHaveLength(3);
  });

  test('leaves out each page’s sum and the sum of them all', async () => {
    const file = `${GUESTS}\n,பக்கம் 1,,1001\n3,சீதா,வல்லம்,101\n,பக்கம் 2,,101\n,எல்லாம்,,1102`;
    expect(amounts(await read('moi', file))).toBe('501 500 101');
  });

  test('does not add a total that is wrong either', async () => {
    const reading = await read('moi', `${GUESTS}\n,G.Total,,1100`);
    expect([amounts(reading), ...faults(reading)]).toEqual([
      '501 500',
      expect.stringMatching(/^4 This may be a total/),
    ]);
  });

  test.each([
    `${GUESTS}\n3,சீதா,வல்லம்,1001`,
    `${GUESTS}\n3,சீதா,,1001`,
    'Name,Amount\nArul,501\nBalu,500\nSeetha,1001',
    'Name,Village,Amount\nArul,Melur,501\nBalu,Vallam,500\nSeetha,,1001\nDevi,Melur,101',
  ])('keeps the guest who gave just that sum in %j', async (file) =>
    expect(amounts(await read('moi', file))).toMatch(/^501 500 1001/),
  );

  test('tells money, gold and things apart under one heading', async () => {
    const { rows } = await read('moi', 'Name,Gift\nArul,"Rs. 1,001"\nBalu,குத்துவிளக்கு\nSeetha,1 பவுன் மோதிரம்');
    expect(rows).toEqual([
      { name: 'Arul', amount: '1001' },
      { name: 'Balu', item: 'குத்துவிளக்கு' },
      { name: 'Seetha', item: 'மோதிரம்', goldGrams: '8' },
    ]);
  });

  test('is read under unknown headings, and says so', async () => {
    const reading = await read(
      'moi',
      'எழுதியவர்,ஊர்,வைத்தது,தொடர்புக்கு,எப்படி\nஅருள்,மேலூர்,501,00000 00001,GPay\nபாலு,மேலூர்,101,,Cash',
    );
    expect(reading.records).toMatchObject([
      { person: { name: 'அருள்', phone: '00000 00001' }, amount: '501', byUpi: true },
      { person: { name: 'பாலு' }, amount: '101', byUpi: false },
    ]);
    expect(reading.cautions).toHaveLength(2);
  });

  test('marks a gift that is wholly online as paid by UPI', async () => {
    const { records } = await read('moi', 'Name,Cash,GPay\nArul,,501\nBalu,101,');
    expect(records.map(({ byUpi }) => byUpi)).toEqual([true, false]);
  });

  test('gives a merged village to each of its rows, and a merged amount to one', async () => {
    const moi = [
      ['பெயர்', 'ஊர்', 'தொகை'],
      ['அருள்', 'மேலூர்', 501],
      ['பாலு', null, 101],
      ['சீதா', null, 201],
      ['தேவி', null, 51],
      ['மணி'],
    ];
    const reading = await read('moi', workbookOf({ Cover: [['Moi']], moi }, { moi: ['B2:B4', 'C5:C6'] }));
    expect(reading.rows.map(({ village }) => village)).toEqual(['மேலூர்', 'மேலூர்', 'மேலூர்', undefined]);
    expect(faults(reading)).toEqual(['6 There is no amount, item or gold.']);
  });
});

describe('a phone book', () => {
  test.each([
    'Title,First Name,Middle Name,Last Name,Home Street,Home City,Business Fax,Home Phone,Mobile Phone,Birthday\n,Valli,,Arasu,,Melur,,,00000 00003,8/3/1980',
    'Name,Given Name,Family Name,Birthday,Group Membership,Phone 1 - Type,Phone 1 - Value,Address 1 - City\nValli Arasu,Valli,Arasu,--03-08,* myContacts,Mobile,00000 00003,Melur',
    'surname,givenName,msisdn,home_town,dob\nArasu,Valli,00000 00003,Melur,0000-03-08',
    'முதல் பெயர்,இறுதிப் பெயர்,வாட்ஸ்அப்,சொந்த ஊர்,பிறந்த தேதி\nValli,Arasu,00000 00003,Melur,8 மார்ச்',
    'Contact,Number,Place,Birthday\nValli Arasu,00000 00003,Melur,--0308',
  ])('%j', async (file) => {
    const reading = await read('people', file);
    expect([...reading.rows, ...faults(reading)]).toEqual([
      { name: 'Valli Arasu', village: 'Melur', phone: '00000 00003', birthday: '03-08' },
    ]);
  });

  test('keeps further numbers in the notes', async () => {
    const { rows } = await read(
      'people',
      'Name,Home Phone,Mobile Phone\nValli,0452 0000001,00000 00002 ::: 00000 00003',
    );
    expect(rows).toEqual([{ name: 'Valli', phone: '00000 00002', note: '00000 00003 · 0452 0000001' }]);
  });

  test('as Android and an iPhone export it', async () => {
    const android = [
      'VERSION:2.1',
      'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=AE=AE=E0=AE=\r\n=A3=E0=AE=BF',
      'TEL;HOME:04520000001',
      'TEL;CELL;PREF:+910000000002',
      'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ\r\n SkZJRg==\r\n',
    ];
    const iphone = [
      'VERSION:3.0',
      'N:Arasu;Valli;;;',
      'item1.TEL;type=pref:00000 00003',
      'item2.ADR;type=HOME:;;;Melur;;625106;',
      'BDAY;X-APPLE-OMIT-YEAR=1604:1604-03-08',
      'NOTE:Sells milk\\, curd',
    ];
    const file = [android, iphone].flatMap((card) => ['BEGIN:VCARD', ...card, 'END:VCARD']).join('\r\n');
    const { rows, leftOut } = await read('people', strToU8(file));
    expect(rows).toEqual([
      { name: 'மணி', phone: '+910000000002', note: '04520000001' },
      { name: 'Valli Arasu', village: 'Melur', phone: '00000 00003', birthday: '03-08', note: 'Sells milk, curd' },
    ]);
    expect(leftOut).toEqual(['Photo']);
    await expect(read('people', strToU8(file.slice(0, -20)))).rejects.toThrow('importing.badContact');
  });
});
