import { texts } from '.';
import { wordsIn } from './words';

test('both languages of every text take the same values', () => {
  const placeholders = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort().join();
  const unlike = Object.values(texts).flatMap((section) =>
    Object.values(section).filter(({ ta, en }) => !ta || !en || placeholders(ta) !== placeholders(en)),
  );
  expect(unlike).toEqual([]);
});

test.each(['{{to}}', '$t(common.save)', '$& <b>'])('a user’s text %j stays text', (from) =>
  expect(wordsIn.en.t('money.rateLine', { from, rate: '2', to: 'INR' })).toBe(`1 ${from} = 2 INR`),
);

test('dates and times read as each language says them', () => {
  expect(wordsIn.ta.say([{ day: '2026-09-07' }, null, { time: '09:30' }])).toBe('7 செப். 2026 · காலை 9:30');
  expect(wordsIn.en.say([{ time: '00:05' }, { time: '12:00' }])).toBe('12:05 am · 12:00 pm');
  expect(wordsIn.en.nearDay('2026-12-31', '2027-01-01')).toBe('Yesterday, 31 Dec 2026');
});
