import { readFileSync } from 'node:fs';

import { testBook } from '@/dev/node/testBook';
import { matchesName } from '@/rules/names';
import { people } from '@/schema';
import { deleteRecord, undo } from '@/services/anyRecord';
import { saveAll } from '@/services/db/records';

import { savePerson } from './people';
import { findVillages, likelyDuplicates, listPeople, searchPeople } from './search';

async function bookOf(drafts) {
  const book = await testBook();
  const { value: ids } = await book.write((tx) => saveAll(tx, people, drafts));
  const find = async (text) => (await searchPeople(book, text, 1000)).map((found) => ids.indexOf(found.id));
  return { book, ids, find };
}

const VILLAGE = [
  { name: 'முருகன்', initial: 'க', village: 'மேலூர்', kinName: 'கந்தசாமி', phone: '+91 98765 43210' },
  { name: 'முருகன்', initial: 'எஸ்', village: 'வல்லம்' },
  { name: 'Murugan', village: 'Usilampatti' },
  { name: 'Muruganantham', village: 'Melur' },
  { name: 'அன்பு', kinName: 'முருகன்' },
];

test('the database finds exactly whom matchesName does', async () => {
  const rows = readFileSync('rules/cases/names.csv', 'utf8').trim().split('\n').slice(1);
  const spellings = rows.flatMap((row) => row.split(','));
  const names = [...spellings.filter((_, index) => index % 3 === 0), 'Senthil Kumar', "D'Souza", 'राम', '100% shop'];
  const { find } = await bookOf(names.map((name) => ({ name })));
  const queries = [
    ...spellings,
    ...names.map((name, index) => name.slice(0, 1 + (index % 6))),
    'kumar sen',
    '%',
    '_',
    '"',
  ];
  for (const query of new Set(queries)) {
    const expected = names.filter((name) => matchesName(query, name));
    expect([query, (await find(query)).map((index) => names[index]).sort()]).toEqual([query, expected.sort()]);
  }
});

test('the exact spelling ranks first, then the same sound, then a longer name, then a father', async () => {
  const { find } = await bookOf(VILLAGE);
  expect(await find('murugan')).toEqual([2, 0, 1, 3, 4]);
  expect(await find('முருகன்')).toEqual([0, 1, 2, 3, 4]);
});

test('village, initial, father and phone narrow a search', async () => {
  const { find } = await bookOf(VILLAGE);
  expect(await find('murugan melur')).toEqual([0, 3]);
  expect(await find('வல்லம் muru')).toEqual([1]);
  expect(await find('S. Murugan')).toEqual([1]);
  expect(await find('murugan kandasamy')).toEqual([0]);
  for (const phone of ['987', '3210', '9876543210', '098765-43210', '+91 98765'])
    expect(await find(phone)).toEqual([0]);
  expect(await find('murugan madurai')).toEqual([]);
});

test('search follows a rename, a delete and an undo', async () => {
  const { book, ids, find } = await bookOf([{ name: 'Valli' }]);
  await savePerson(book, { id: ids[0], name: 'Selvi' });
  expect([await find('valli'), await find('selvi')]).toEqual([[], [0]]);
  const deleted = await deleteRecord(book, { table: 'people', id: ids[0] });
  expect([await find('selvi'), await find('')]).toEqual([[], []]);
  await undo(book, deleted.undo);
  expect(await find('செல்வி')).toEqual([0]);
});

test.each(['', 'murugan'])('pages of %j hold each namesake once', async (text) => {
  const { book, ids } = await bookOf(Array(120).fill({ name: 'முருகன்' }));
  const seen = [];
  for (let page = { next: 0 }; page.next !== null; seen.push(...page.items))
    page = await listPeople(book, text, page.next);
  expect(seen.map(({ id }) => id).sort()).toEqual([...ids].sort());
});

test.each([1, 2, 3, 4])('pages of %i keep the ranking where names give way to other details', async (size) => {
  const { book, ids } = await bookOf(VILLAGE);
  const paged = [];
  for (let offset = 0; offset < 8; offset += size) paged.push(...(await searchPeople(book, 'murugan', size, offset)));
  expect(paged.map(({ id }) => ids.indexOf(id))).toEqual([2, 0, 1, 3, 4]);
});

test('a likely duplicate is a namesake whom nothing tells apart', async () => {
  const { book, ids } = await bookOf(VILLAGE);
  const alike = async (draft) => (await likelyDuplicates(book, draft)).map(({ id }) => ids.indexOf(id)).sort();
  expect(await alike({ name: 'Murukan' })).toEqual([0, 1, 2]);
  expect(await alike({ name: 'Murugan', initial: 'K', village: 'Melur' })).toEqual([0]);
  expect(await alike({ name: 'Murugan', initial: 'P', village: 'Melur' })).toEqual([]);
  expect(await alike({ name: 'Murugan', village: 'Salem', phone: '9876543210' })).toEqual([0]);
  expect(await alike({ ...VILLAGE[0], id: ids[0] })).toEqual([]);
});

test('stray spaces, invisible marks and a split vowel sign make no second person', async () => {
  const { book, ids } = await bookOf([{ name: 'பூங்கொடி' }]);
  for (const name of ['  பூங்கொடி ', 'பூங்\u200cகொ\u200bடி', 'பூங்கொடி'.normalize('NFD')])
    expect(await likelyDuplicates(book, { name })).toMatchObject([{ id: ids[0] }]);
  await expect(savePerson(book, { name: ' \u200b' })).rejects.toMatchObject({ fault: { field: 'name' } });
});

test('a village is suggested once, whatever its scripts', async () => {
  const { book } = await bookOf(VILLAGE);
  expect(await findVillages(book, 'mel')).toHaveLength(1);
  expect(await findVillages(book, 'val')).toEqual(['வல்லம்']);
});
