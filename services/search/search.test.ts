import fc from 'fast-check';

import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { addDays } from '@/rules/dates';
import {
  crops,
  fields,
  harvests,
  moiEntries,
  moiEvents,
  notes,
  people,
  personLinks,
  policies,
  premiums,
  transactions,
} from '@/schema';
import { deleteRecord, undo } from '@/services/anyRecord';
import { seedBook } from '@/services/db/open';
import { remove, saveAll, update } from '@/services/db/records';
import { emptyBook } from '@/services/backup/replace';
import { builtInCategoryId, saveCategory } from '@/services/money/categories';
import { deleteForEver } from '@/services/recentlyDeleted';

import { backlogSize, indexBatch, keepIndexing } from './backlog';
import { purgeIndexIfDue } from './purge';
import { PER_GROUP, searchRecords } from './search';

const expense = (more) => ({
  date: '2027-01-10',
  kind: 'expense',
  amount: '70',
  currency: 'INR',
  categoryId: builtInCategoryId('travel'),
  ...more,
});

const manyWords = (note) => Array.from({ length: 1500 }, (_, word) => `w${note}x${word}x${note}`).join(' ');

async function searchable() {
  const book = await testBook();
  const add = async (table, ...drafts) => (await book.write((tx) => saveAll(tx, table, drafts))).value;
  async function find(text, table) {
    const ids = [];
    let cursor = null;
    do {
      const page = await searchRecords(book, { text, table }, cursor);
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.next;
    } while (cursor !== null);
    return ids;
  }
  const run = (statement) => book.exclusive(({ query }) => query(statement));
  const indexHolds = async (word) =>
    (await run(`select 1 from searchIndex_data where instr(block, cast('${word}' as blob))`)).length > 0;
  return { book, add, find, run, indexHolds };
}

test('any part of a word finds it, in Tamil and in any case of English', async () => {
  const { add, find } = await searchable();
  const [tamil, english] = await add(notes, { body: 'பஞ்சகவ்யம் கொடுத்தேன்' }, { title: 'Motor', body: 'Survey 142/3' });
  for (const text of ['ப', 'யம்', 'கவ்ய', ' பஞ்\u200cசகவ்யம் ', 'கொடு'.normalize('NFD'), 'கொடு பஞ்ச'])
    expect([text, await find(text, 'notes')]).toEqual([text, [tamil]]);
  for (const text of ['y', 'OT', 'survey motor', '142/3', '௧௪௨'])
    expect([text, await find(text)]).toEqual([text, [english]]);
  for (const text of ['', ' ', 'motors', 'motor பஞ்ச', '%', '"', '* NOT *', "'; --"])
    expect(await find(text)).toEqual([]);
});

test('a whole word is found by its sound in the other script, and a function by its kind', async () => {
  const { add, find } = await searchable();
  const [tamil, english] = await add(notes, { body: 'கணேசன் சீட்டு' }, { body: 'Muthoot receipt' });
  expect([await find('ganesan'), await find('முத்தூட்'), await find('mutut')]).toEqual([[tamil], [english], []]);
  const events = await add(moiEvents, { date: '2026-05-01', kind: 'earPiercing' });
  expect([await find('காதுகுத்து'), await find('piercing')]).toEqual([events, events]);
});

test('an amount is found however it is written, and only whole', async () => {
  const { add, find } = await searchable();
  const [moi, lakh, paise, noted] = await add(
    transactions,
    expense({ amount: '1001' }),
    expense({ amount: '150000', note: 'borewell' }),
    expense({ amount: '12.5' }),
    expense({ note: 'balance 2,500 later' }),
  );
  for (const text of ['1001', 'Rs. 1,001/-', '₹ 1001', '௧௦௦௧']) expect(await find(text)).toEqual([moi]);
  for (const text of ['1.5 lakh', '1,50,000', 'bore 1.5 லட்சம்']) expect(await find(text)).toEqual([lakh]);
  expect([await find('12,50'), await find('2500'), await find('100')]).toEqual([[paise], [noted], []]);
});

test('what a list prints finds its record', async () => {
  const { add, find } = await searchable();
  const [dollars, rupees, spent, paise, salary] = await add(
    transactions,
    expense({ amount: '500', currency: 'SGD' }),
    expense({ amount: '500' }),
    expense({ amount: '4350' }),
    expense({ amount: '1250.5' }),
    expense({ amount: '900', kind: 'income', categoryId: builtInCategoryId('salary') }),
  );
  for (const [texts, ids] of [
    [['SGD 500', '500 sgd', '−SGD\u00a0500'], [dollars]],
    [['-4350', '−₹4,350'], [spent]],
    [['1250', '₹1,250.50'], [paise]],
    [['1250.25', 'USD 500', 'income 500'], []],
    [['வரவு', 'income', '+₹900', 'வரவு 900'], [salary]],
    [
      ['செலவு', 'expenses'],
      [paise, spent, rupees, dollars],
    ],
    [
      ['வரவு செலவு', 'transactions'],
      [salary, paise, spent, rupees, dollars],
    ],
  ])
    for (const text of texts) expect([text, await find(text, 'transactions')]).toEqual([text, ids]);
});

test('a long note is cut in its row, between two letters', async () => {
  const { book, add } = await searchable();
  await add(transactions, expense({ note: 'கொடு '.repeat(400) }));
  const [{ detail }] = (await searchRecords(book, { text: 'கொடு' })).items;
  expect(wordsIn.ta.say(detail)).toMatch(/^(கொடு ){15,20}(கொ|கொடு)?…$/);
});

test('the entries of a deleted category are still found by its name', async () => {
  const { book, add, find } = await searchable();
  const ids = await add(transactions, expense());
  await deleteRecord(book, { table: 'categories', id: builtInCategoryId('travel') });
  expect([await find('travel'), await find('போக்கு')]).toEqual([ids, ids]);
});

test('a transaction is found by its category in either language, and follows a rename', async () => {
  const { book, add, find } = await searchable();
  const categoryId = builtInCategoryId('fertiliser');
  const ids = await add(transactions, expense({ categoryId }));
  expect([await find('உரம்'), await find('fertil'), await find('உரம் 70')]).toEqual([ids, ids, ids]);
  expect([await find('உ'), await find('உர')]).toEqual([[], ids]);
  await saveCategory(book, { id: categoryId, kind: 'expense', icon: 'leaf', name: 'எரு', nameEn: 'Manure' });
  expect([await find('manure'), await find('fertil')]).toEqual([ids, []]);
});

test('a person and their records are found across scripts, merged people too', async () => {
  const { add, find } = await searchable();
  const [melur, vallam, nickname] = await add(
    people,
    { name: 'முருகன்', village: 'மேலூர்', notes: 'tractor owner' },
    { name: 'முருகன்', village: 'வல்லம்' },
    { name: 'Kutty', notes: 'has a tractor' },
  );
  const [first, second, third] = await add(
    transactions,
    expense({ personId: melur, amount: '501' }),
    expense({ personId: vallam }),
    expense({ personId: nickname }),
  );
  await add(personLinks, { personId: melur, otherId: nickname, kind: 'same' });

  expect(await find('murugan', 'transactions')).toEqual([third, second, first]);
  expect(await find('murugan melur')).toEqual([melur, third, first]);
  expect(await find('குட்டி')).toEqual([melur, third, first]);
  expect(await find('murugan 501')).toEqual([first]);
  expect(await find('tractor', 'people')).toEqual([melur]);
  expect((await find('ருக', 'people')).sort()).toEqual([melur, vallam].sort());
});

test('the name of a kind finds its records, and narrows a person’s to them', async () => {
  const { add, find } = await searchable();
  const [valli, other] = await add(people, { name: 'வள்ளி' }, { name: 'ராமு' });
  const [eventId] = await add(moiEvents, { date: '2026-05-01', kind: 'wedding' });
  const entry = (personId) => ({ eventId, personId, direction: 'received', amount: '101', currency: 'INR' });
  const [hers, his] = await add(moiEntries, entry(valli), entry(other));
  const paid = await add(transactions, expense({ personId: valli }));
  expect([await find('வள்ளி மொய்'), await find('Moi valli'), await find('மொய்')]).toEqual([[hers], [hers], [his, hers]]);
  expect([await find('valli transaction'), await find('transactions'), await find('trans')]).toEqual([paid, paid, []]);
});

test('a harvest is found by its crop', async () => {
  const { add, find } = await searchable();
  const [fieldId] = await add(fields, { name: 'North', areaAcres: '1' });
  const [cropId] = await add(crops, { fieldId, crop: 'உளுந்து', sownOn: '2026-09-01', status: 'harvested' });
  const ids = await add(harvests, { cropId, date: '2026-12-01', quantity: '4', unit: 'bag', currency: 'INR' });
  expect(await find('உளுந்து')).toEqual([cropId, ...ids]);
});

test('a crop is found by a field whose name has a word of one character', async () => {
  const { add, find } = await searchable();
  const fieldIds = await add(fields, ...['வயல் 1', 'வயல் 2'].map((name) => ({ name, areaAcres: '1' })));
  const sown = (fieldId) => ({ fieldId, crop: 'நெல்', sownOn: '2026-09-01', status: 'growing' });
  const [, second] = await add(crops, ...fieldIds.map(sown));
  expect(await find('வயல் 2', 'crops')).toEqual([second]);
});

test('entries of a deleted function are not found until it comes back', async () => {
  const { book, add, find } = await searchable();
  const [personId] = await add(people, { name: 'Valli' });
  const event = { title: 'Wedding', date: '2026-05-01', kind: 'wedding' };
  const [kept, gone] = await add(moiEvents, event, event);
  const entry = (eventId) => ({ eventId, personId, direction: 'received', amount: '101', currency: 'INR' });
  const [oldest] = await add(moiEntries, entry(kept), ...Array(120).fill(entry(gone)));
  const deleted = await deleteRecord(book, { table: 'moiEvents', id: gone });
  expect([await find('101'), await find('வள்ளி', 'moiEntries')]).toEqual([[oldest], [oldest]]);
  await undo(book, deleted.undo);
  expect(await find('101', 'moiEntries')).toHaveLength(121);
});

test.each([2, 250])('moi comes by its function’s date, and %i entries follow when that is changed', async (count) => {
  const { book, add, find } = await searchable();
  const [personId] = await add(people, { name: 'Valli' });
  const [recent, old] = await add(moiEvents, ...['2026-05-01', '1998-02-01'].map((date) => ({ date, kind: 'other' })));
  const entry = (eventId) => ({ eventId, personId, direction: 'received', amount: '101', currency: 'INR' });
  const ofRecent = await add(moiEntries, entry(recent));
  const ofOld = (await add(moiEntries, ...Array(count).fill(entry(old)))).reverse();
  async function expectOrder(ids) {
    while (await indexBatch(book));
    for (const text of ['101', 'valli', 'valli 101']) expect(await find(text, 'moiEntries')).toEqual(ids);
  }
  await expectOrder([...ofRecent, ...ofOld]);
  const moved = await book.write((tx) => update(tx, moiEvents, old, { date: '2026-06-01' }));
  await expectOrder([...ofOld, ...ofRecent]);
  await undo(book, moved.undo);
  await expectOrder([...ofRecent, ...ofOld]);
});

test('the expense that another record makes is found, and goes with it', async () => {
  const { book, add, find } = await searchable();
  const policy = { policyName: 'Jeevan', premium: '900', currency: 'INR', frequency: 'yearly', firstDue: '2027-01-05' };
  const [policyId] = await add(policies, policy);
  const [id] = await add(premiums, {
    policyId,
    dueDate: '2027-01-05',
    paidOn: '2027-01-06',
    amount: '935',
    currency: 'INR',
  });
  expect(await find('935', 'transactions')).toHaveLength(1);
  await add(premiums, { id, amount: '940', paidOn: '2027-01-07' });
  expect([await find('935', 'transactions'), await find('940', 'transactions')]).toEqual([[], [expect.any(String)]]);
  await book.write((tx) => remove(tx, premiums, [id]));
  await add(transactions, expense({ date: '2027-01-07' }));
  expect(await find('940')).toEqual([]);
});

test('a group shows its newest few, and its pages hold each result once, newest first', async () => {
  const { book, add, find } = await searchable();
  const guests = await add(people, ...Array(60).fill({ name: 'Velan' }), ...Array(60).fill({ name: 'Vadivelan' }));
  const drafts = Array.from({ length: 130 }, (_, index) =>
    expense({
      date: addDays('2026-01-01', (index * 37) % 130),
      ...(index % 3 ? { personId: guests[index % 7] } : {}),
      note: index % 3 === 1 ? '' : 'velan stores',
    }),
  );
  const ids = await add(transactions, ...drafts);
  const dates = (await find('velan', 'transactions')).map((id) => drafts[ids.indexOf(id)].date);
  expect(dates).toEqual(
    drafts
      .map(({ date }) => date)
      .sort()
      .reverse(),
  );
  expect((await find('velan', 'people')).sort()).toEqual([...guests].sort());

  const { items, next } = await searchRecords(book, { text: 'velan' });
  const group = (table) => Array.from({ length: PER_GROUP }, (_, index) => ({ table, more: index === PER_GROUP - 1 }));
  expect({ items, next }).toMatchObject({ items: [...group('people'), ...group('transactions')], next: null });
});

test('the kinds that fill the screen come first, and the rest on a second page', async () => {
  const { book, add } = await searchable();
  const thrice = (table, draft) => add(table, draft, draft, draft);
  await thrice(people, { name: 'Pongal' });
  await thrice(transactions, expense({ note: 'pongal' }));
  await thrice(moiEvents, { title: 'Pongal', date: '2026-01-15', kind: 'other' });
  await thrice(notes, { body: 'pongal' });
  const kindsOf = ({ items }) => [...new Set(items.map(({ table }) => table))];
  const first = await searchRecords(book, { text: 'pongal' });
  const second = await searchRecords(book, { text: 'pongal' }, first.next);
  expect([kindsOf(first), kindsOf(second), second.next]).toEqual([
    ['people', 'transactions', 'moiEvents'],
    ['notes'],
    null,
  ]);
});

test('small saves merge their own segments, and those of long ones are merged afterwards, unannounced, and find the same', async () => {
  const { book, add, find, run } = await searchable();
  const segments = async () => (await run('select count(distinct segid) from searchIndex_idx'))[0][0];
  for (let note = 0; note < 12; note++) await add(notes, { title: 'millet' });
  expect(await segments()).toBeLessThan(6);
  expect(await indexBatch(book)).toBe(false);

  const ids = [];
  for (let note = 0; note < 12; note++) ids.unshift(...(await add(notes, { title: 'paddy', body: manyWords(note) })));
  expect(await segments()).toBeGreaterThan(12);

  const announced = jest.fn();
  book.onCommit(announced);
  while (await indexBatch(book));
  expect(await segments()).toBeLessThan(6);
  expect(await find('paddy', 'notes')).toEqual(ids);
  expect(announced).not.toHaveBeenCalled();
});

test('a name that many bear finds all their records, newest first, be they recent, old or still unindexed', async () => {
  const { book, add, find } = await searchable();
  const namesakes = await add(people, ...Array.from({ length: 60 }, () => ({ name: 'Murugan' })));
  const [other] = await add(people, { name: 'Saroja' });
  const isTheirs = (age) => (age < 100 ? age % 2 === 1 : age % 150 === 0);
  const drafts = Array.from({ length: 1300 }, (_, age) =>
    expense({ date: addDays('2027-01-10', -age), personId: isTheirs(age) ? namesakes[age % 60] : other }),
  );
  const [deleted, ...theirs] = (await add(transactions, ...drafts)).filter((_, age) => isTheirs(age));
  await book.write((tx) => remove(tx, transactions, [deleted]));
  for (const year of [2004, 2003, 2002, 2001])
    theirs.push(...(await add(transactions, expense({ date: `${year}-01-01`, personId: namesakes[0] }))));

  async function found() {
    const { items } = await searchRecords(book, { text: 'murugan' });
    const group = items.filter(({ table }) => table === 'transactions').map(({ id }) => id);
    return [group, await find('murugan', 'transactions')];
  }
  expect(await backlogSize(book)).toBeGreaterThan(0);
  expect(await found()).toEqual([theirs.slice(0, PER_GROUP), theirs]);
  while (await indexBatch(book));
  expect(await found()).toEqual([theirs.slice(0, PER_GROUP), theirs]);
});

test('after any edits and deletes, the index finds what a scan would', async () => {
  const { book, add, find, run } = await searchable();
  const word = fc.string({ unit: fc.constantFrom('க', 'கா', 'ம்', 'ழு', 'அ'), minLength: 1, maxLength: 4 });
  const ids = await add(transactions, ...Array(6).fill(expense({ categoryId: builtInCategoryId('seeds') })));
  const texts = new Map();
  const change = fc.tuple(fc.constantFrom(...ids), fc.option(fc.array(word, { maxLength: 3 })), fc.nat(3));
  await fc.assert(
    fc.asyncProperty(change, word, async ([id, words, days], text) => {
      const edit = {
        id,
        note: words?.join(' '),
        date: addDays('2027-01-01', days),
        categoryId: builtInCategoryId('seeds'),
      };
      if (words) await add(transactions, expense(edit));
      else await book.write((tx) => remove(tx, transactions, [id]));
      texts.set(id, edit.note);
      const expected = ids.filter((each) => texts.get(each)?.includes(text));
      expect((await find(text, 'transactions')).sort()).toEqual(expected.sort());
    }),
    { seed: 8, numRuns: 150, endOnFailure: true },
  );
  expect(await run('PRAGMA integrity_check')).toEqual([['ok']]);
});

test('delete for ever leaves no word of the record in the index, nor of its earlier versions', async () => {
  const { book, add, indexHolds } = await searchable();
  const [id] = await add(notes, { body: 'xylophone' }, { body: 'kept' });
  await add(notes, { id, body: 'quizzical' });
  expect([await indexHolds('lophone'), await indexHolds('zzical')]).toEqual([true, true]);
  await deleteRecord(book, { table: 'notes', id });
  await deleteForEver(book, { table: 'notes', id });
  expect([await indexHolds('lophone'), await indexHolds('zzical')]).toEqual([false, false]);
});

test.each([0, 1, 2, Infinity])('delete for ever leaves no word behind after %s steps of a merge', async (steps) => {
  const { book, add, indexHolds } = await searchable();
  // It sorts first, so a merge copies it in its first step.
  const [id] = await add(notes, { body: '000aardvark' });
  for (let note = 0; note < 12; note++) await add(notes, { body: manyWords(note) });
  for (let step = 0; step < steps && (await indexBatch(book)); step++);
  expect(await indexHolds('rdvark')).toBe(true);
  await deleteRecord(book, { table: 'notes', id });
  await deleteForEver(book, { table: 'notes', id });
  expect(await indexHolds('rdvark')).toBe(false);
});

test('a large index is not rewritten by each delete for ever, but once on the next day', async () => {
  const { book, add, indexHolds } = await searchable();
  const [id] = await add(notes, { body: '000aardvark' });
  const filler = `with recursive n (i) as (select 1 union all select i + 1 from n where i < 12000)
    insert into searchIndex (rowid, terms) select i, hex(randomblob(50)) from n`;
  await book.exclusive(({ query }) => query(filler));
  await indexBatch(book);
  await deleteRecord(book, { table: 'notes', id });
  await deleteForEver(book, { table: 'notes', id });
  await purgeIndexIfDue(book);
  expect(await indexHolds('rdvark')).toBe(true);
  book.device.clock.advance(24 * 3_600_000);
  await purgeIndexIfDue(book);
  expect(await indexHolds('rdvark')).toBe(false);
});

test('emptying the book for a restore leaves no word in the index, and what comes in is found', async () => {
  const { book, add, find, indexHolds } = await searchable();
  await add(notes, { body: 'xylophone' });
  const { value: ids } = await book.write((tx) => emptyBook(tx).then(() => saveAll(tx, notes, [{ body: 'paddy' }])));
  expect([await indexHolds('lophone'), await find('xylo'), await find('paddy')]).toEqual([false, [], ids]);
});

test('a large write is indexed afterwards, as its rows then stand, and nothing outdated shows meanwhile', async () => {
  const { book, add, find } = await searchable();
  const [old] = await add(notes, { body: 'millet' });
  const [, edited, deleted, ...rest] = await add(
    notes,
    { id: old, body: 'paddy' },
    ...Array(600).fill({ body: 'paddy' }),
  );
  await add(notes, { id: edited, body: 'cotton' });
  await deleteRecord(book, { table: 'notes', id: deleted });
  expect([await backlogSize(book), await find('millet'), await find('cotton')]).toEqual([601, [], [edited]]);

  const stop = keepIndexing(book);
  while ((await backlogSize(book)) > 0) await new Promise(book.onCommit);
  stop();
  expect([(await find('paddy', 'notes')).sort(), await find('cotton')]).toEqual([[old, ...rest].sort(), [edited]]);
});

test('an index built for another layout is rebuilt at launch', async () => {
  const { book, add, find, run } = await searchable();
  const ids = await add(notes, ...Array(60).fill({ body: 'paddy' }));
  await run('update notes set rowid = rowid + 1000');
  await run(`update searchLayout set layout = 'older'`);
  await book.write(seedBook);
  while (await indexBatch(book));
  expect((await find('paddy', 'notes')).sort()).toEqual([...ids].sort());
});
