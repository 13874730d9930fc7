import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { rangeOf } from '@/rules/dates';
import { holidayCache, people, personLinks, remembranceDays } from '@/schema';
import { remove, save, update } from '@/services/db/records';
import { saveSettings } from '@/services/settings';

import { almanacArea } from './area';
import { moveRemembranceDay, nextTamilDay } from './tamilDays';

async function agenda(book, period, kind) {
  const items = await almanacArea.agenda(book, rangeOf(period));
  return items
    .filter((item) => item.kind === kind)
    .map(({ date, title, detail }) => wordsIn.en.say([date, title, detail]));
}
const add = async (book, table, draft) => (await book.write((tx) => save(tx, table, draft))).value;

const MEENA = { name: 'Meena', birthTamilMonth: 10, birthStar: 4 };
const THATHA = { name: 'Thatha', remembranceTamilMonth: 1, remembranceTithi: 27 };

describe('holidays', () => {
  test('say when a date is provisional, and obey the switch', async () => {
    const book = await testBook();
    expect(await agenda(book, '2026', 'holiday')).toHaveLength(25);
    expect(await agenda(book, '2026-01', 'holiday')).toContain('2026-01-15 · Pongal · Public holiday');
    expect(await agenda(book, '2027-01', 'holiday')).toContain(
      '2027-01-15 · Pongal · Public holiday · Provisional date',
    );
    await saveSettings(book, { holidayFeed: false });
    expect(await agenda(book, '2026', 'holiday')).toEqual([]);
  });

  test('are written again only when the bundled table differs from the cache', async () => {
    const book = await testBook();
    const commits = jest.fn();
    book.onCommit(commits);
    await book.write(almanacArea.seed);
    expect(commits).not.toHaveBeenCalled();

    await book.write((tx) => tx.local.update(holidayCache).set({ source: 'provisional' }));
    await book.write(almanacArea.seed);
    expect(await agenda(book, '2026-12', 'holiday')).toEqual(['2026-12-25 · Christmas · Public holiday']);
  });
});

describe('a star birthday', () => {
  test('lands on its day, and follows edits and deletes', async () => {
    const book = await testBook();
    const id = await add(book, people, MEENA);
    expect(await agenda(book, '2027', 'birthday')).toEqual(['2027-01-19 · Meena: star birthday · Thai · Rohini']);
    expect((await nextTamilDay(book, id)).date).toMatch(/^2028-02/);
    await book.write((tx) => update(tx, people, id, { birthTamilMonth: 1, birthStar: 24 }));
    expect(await agenda(book, '2026', 'birthday')).toEqual(['2026-05-11 · Meena: star birthday · Chithirai · Sadayam']);
    await book.write((tx) => remove(tx, people, [id]));
    expect(await agenda(book, '2026', 'birthday')).toEqual([]);
  });

  test('of a merged person shows once, under the name that was kept', async () => {
    const book = await testBook();
    const personId = await add(book, people, { name: 'Meenakshi' });
    for (const copy of [MEENA, MEENA]) {
      await add(book, personLinks, { personId, otherId: await add(book, people, copy), kind: 'same' });
    }
    expect(await agenda(book, '2027', 'birthday')).toEqual(['2027-01-19 · Meenakshi: star birthday · Thai · Rohini']);
  });

  test('is left out for someone who has died, and when half of it is missing or out of range', async () => {
    const book = await testBook();
    for (const change of [THATHA, { birthStar: 28 }, { birthStar: 0 }, { birthTamilMonth: 13 }, { birthStar: null }]) {
      await add(book, people, { ...MEENA, ...change });
    }
    expect(await agenda(book, '2027', 'birthday')).toEqual([]);
  });
});

describe('a remembrance day', () => {
  test('names the other candidate, and can be moved for one year', async () => {
    const book = await testBook();
    const personId = await add(book, people, THATHA);
    const line = 'Thatha: remembrance thithi · Chithirai · Waning Dwadasi';
    expect(await agenda(book, '2026', 'remembrance')).toEqual([
      `2026-05-13 · ${line} · Some families keep 14 Apr 2026`,
    ]);
    const nextYear = await agenda(book, '2027', 'remembrance');

    await moveRemembranceDay(book, { personId, year: 2026, date: '2026-06-12' });
    expect(await agenda(book, '2026-05', 'remembrance')).toEqual([]);
    expect(await agenda(book, '2026-06', 'remembrance')).toEqual([`2026-06-12 · ${line} · Date set by you`]);
    expect(await agenda(book, '2027', 'remembrance')).toEqual(nextYear);
    await expect(moveRemembranceDay(book, { personId, year: 2026, date: '2026-12-01' })).rejects.toThrow(
      'almanac.tooFar',
    );

    await book.write((tx) => update(tx, people, personId, { remembranceTithi: 10 }));
    expect(await agenda(book, '2026-06', 'remembrance')).toEqual([]);
  });

  test('ignores a moved date whose year makes no sense', async () => {
    const book = await testBook();
    const personId = await add(book, people, THATHA);
    await add(book, remembranceDays, { personId, year: 999_999, tamilMonth: 1, tithi: 27, date: '2026-06-12' });
    expect(await agenda(book, '2026', 'remembrance')).toEqual([expect.stringMatching(/^2026-05-13/)]);
  });
});
