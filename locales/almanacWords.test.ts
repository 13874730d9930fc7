import { instantOf } from '@/rules/dates';

import { ELEMENT_NAMES, tamilYearName } from './almanacNames';
import { spanWords, tithiWords, untilWords } from './almanacWords';
import { wordsIn } from './words';

const both = (phrase) => [wordsIn.ta.say(phrase), wordsIn.en.say(phrase)];

test('an end after midnight says so, also when rounding takes it there', () => {
  const until = (end) => both(untilWords(new Date(end), '2027-01-20'));
  expect(until('2027-01-20T16:16:40')).toEqual(['மாலை 4:17 வரை', 'until 4:17 pm']);
  expect(until('2027-01-21T01:12:00')).toEqual(['மறுநாள் அதிகாலை 1:12 வரை', 'until 1:12 am next day']);
  expect(until('2027-01-20T23:59:45')[1]).toBe('until 12:00 am next day');
  expect(until('2027-01-22T05:10:00')[1]).toBe('until 5:10 am on 22 Jan 2027');
});

test('a span names the part of the day once', () => {
  const span = (from, to) =>
    both(spanWords({ start: instantOf('2027-01-20', from), end: instantOf('2027-01-20', to) }));
  expect(span('09:30', '10:30')).toEqual(['காலை 9:30 – 10:30', '9:30 – 10:30 am']);
  expect(span('10:57', '12:24')).toEqual(['காலை 10:57 – 12:24', '10:57 am – 12:24 pm']);
});

test('names at the joins of their cycles', () => {
  expect([1, 15, 16, 29, 30].map((number) => tithiWords(number).en).join()).toBe(
    'Waxing Prathamai,Pournami,Waning Prathamai,Waning Chathurdasi,Amavasai',
  );
  expect([1, 2, 9, 57, 58, 60].map((number) => ELEMENT_NAMES.karanam(number).en).join()).toBe(
    'Kimsthugnam,Bavam,Bavam,Bhadrai,Sakuni,Nagavam',
  );
  expect(both([ELEMENT_NAMES.nakshatra(27), ELEMENT_NAMES.yogam(27), tamilYearName(60)])).toEqual([
    'ரேவதி · வைதிருதி · அட்சய',
    'Revathi · Vaidhrithi · Akshaya',
  ]);
});
