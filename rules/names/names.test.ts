import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { groupBy } from '@/utils/collections';

import { matchesName, sameInitial, sameName, splitInitial } from '.';
import { nameReadings, villageKeys, withBreaks, withoutVillage } from './villages';

function spellings(file) {
  const rows = readFileSync(`rules/cases/${file}.csv`, 'utf8').trim().split('\n').slice(1);
  return rows.map((row) => row.split(',')).flatMap(([tamil, ...latin]) => latin.map((each) => [tamil, each]));
}

const share = (items, test) => items.filter(test).length / items.length;

describe.each([
  ['names', 1],
  ['names-tuning', 0.95],
  ['names-unseen', 0.95],
])('%s.csv', (file, least) => {
  const pairs = spellings(file);
  const unrelated = fc
    .sample(fc.tuple(fc.constantFrom(...pairs), fc.constantFrom(...pairs)), { seed: 1, numRuns: 3000, unbiased: true })
    .filter(([a, b]) => a[0] !== b[0])
    .map(([a, b]) => [a[0], b[1]]);

  test('a name and its spelling find each other', () => {
    expect(share(pairs, ([a, b]) => matchesName(a, b) && matchesName(b, a))).toBeGreaterThanOrEqual(least);
  });

  test('under 1% of unrelated names match, and none is the same name', () => {
    expect(share(unrelated, ([a, b]) => matchesName(a, b) || matchesName(b, a))).toBeLessThan(0.01);
    expect(unrelated.filter(([a, b]) => sameName(a, b))).toEqual([]);
  });
});

test('a name stays found at every keystroke of its own spelling', () => {
  const starts = spellings('names')
    .flat()
    .flatMap((name) => [...name].map((_, index) => [name.slice(0, index + 1), name]));
  expect(starts.filter(([start, name]) => !matchesName(start, name))).toEqual([]);
});

test.each([
  ['letchu', 'லட்சுமி', true],
  ['முருக', 'Murugesan', true],
  ['senthilkumar', 'செந்தில் குமார்', true],
  ['Senthil Kumar', 'செந்தில்குமார்', true],
  ['kumar', 'Senthil Kumar', true],
  ['mani', 'மீனா', false],
  ['siva', 'ஜீவா', false],
  ['shanthi', 'ஜெயந்தி', false],
  ['murugan', 'முருகேசன்', false],
  ['%', 'Mani', false],
  [' ', 'Mani', false],
])('%j finds %j: %s', (query, name, found) => expect(matchesName(query, name)).toBe(found));

test.each([
  ['Laxmi', 'லட்சுமி', true],
  [' senthil  kumar', 'செந்தில்குமார்', true],
  ['Selvi', 'Selvam', false],
  ['Kumar', 'குமாரி', false],
  ['Raja', 'Raju', false],
  ['Mani', '', false],
])('%j is the same name as %j: %s', (a, b, same) => expect([sameName(a, b), sameName(b, a)]).toEqual([same, same]));

test('initials compare across scripts', () => {
  expect([sameInitial('K', 'கே'), sameInitial('s.', 'எஸ்'), sameInitial('K', 'ப')]).toEqual([true, true, false]);
});

test.each([
  ['k. Murugan', 'K', 'Murugan'],
  ['மு.க.முத்து', 'மு.க', 'முத்து'],
  ['Senthil Kumar R', 'R', 'Senthil Kumar'],
  ['டீ கடை', '', 'டீ கடை'],
  ['Dr. Mani', '', 'Dr. Mani'],
  ['M.G.R.', '', 'M.G.R.'],
])('%j has the initial %j', (typed, initial, name) => expect(splitInitial(typed)).toEqual({ initial, name }));

test.each([
  ['k. murugan melur', 'மேலூர்', 'k. murugan'],
  ['மேலூர் முருகன்', 'Melur', 'முருகன்'],
  ['Senthil Kumar, Anna Nagar', 'Annanagar', 'Senthil Kumar'],
  ['Senthil Kumar', '', 'Senthil Kumar'],
  ['Palani', 'Palani', 'Palani'],
  ['K. Palani', 'Palani', 'K. Palani'],
])('%j of %j is named %j', (typed, village, name) => expect(withoutVillage(typed, village)).toBe(name));

test.each([
  ['murugan melur', 'மேலூர்', ['murugan', 'murugan melur']],
  ['பழனி சாமி', 'பழனி', ['பழனி சாமி', 'சாமி']],
  ['Chidambaram Pillai', 'Chidambaram', ['Chidambaram Pillai', 'Pillai']],
])('%j of %j is most likely the first of %j', (typed, village, names) =>
  expect(nameReadings(typed, village).map(({ name }) => name)).toEqual(names),
);

test.each([
  'Salem=சேலம்=selam',
  'Trichy=திருச்சி=Thiruchi=Tiruchirappalli',
  'Pudur=Pudhur=Pudoor=புதூர் Puthur',
  'Athur=Attur=ஆத்தூர் Adoor',
  'Melapatti=மேலப்பட்டி Melapadi',
  'Melur=மேலூர் Mellur',
  'Agaram=அகரம் Akkaram',
  'Melatheru=மேலத்தெரு=மேலதெரு',
  'Orathanadu=ஒரத்தநாடு Pattukottai=Pattukkottai=பட்டுக்கோட்டை Chidambaram=சிதம்பரம் Mannargudi=மன்னார்குடி',
])('the villages are %s', (line) => {
  const villages = line.split(' ').map((spellings) => spellings.split('='));
  const keys = villageKeys(villages.flat());
  expect([...groupBy(villages.flat(), (spelling) => keys.get(spelling)).values()]).toEqual(villages);
});

test.each(['பட்டுக்|கோட்டை', 'கங்கை|கொண்டசோழ|புரம்', 'மேலூர்'])('a line may break in %s', (parts) =>
  expect(withBreaks(parts.replaceAll('|', ''))).toBe(parts.replaceAll('|', '\u200b')),
);
