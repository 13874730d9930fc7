import { wordsIn } from '@/locales/words';

import { animalAge, areaPhrase, toAcres } from './farm';

it.each([
  ['60', 'cents', '60 cents'],
  ['100', 'cents', '1 acre'],
  ['2.5', 'acres', '2.5 acres'],
  ['0.335', 'acres', '33.5 cents'],
])('reads %s %s as %s', (area, unit, words) => {
  expect(wordsIn.en.say(areaPhrase(toAcres(area, unit)))).toBe(words);
});

it.each([
  ['2026-12-21', 'Under a month'],
  ['2026-12-20', '1 month'],
  ['2025-01-21', '23 months'],
  ['2025-01-20', '2 years'],
])('gives an animal born on %s the age %s', (bornOn, words) => {
  expect(wordsIn.en.say(animalAge(bornOn, '2027-01-20'))).toBe(words);
});
