import { testBook } from '@/dev/node/testBook';
import { wordsIn } from '@/locales/words';
import { rangeOf } from '@/rules/dates';
import { holidayCache, people, personLinks, remembranceDays } from '@/schema';
import { remove, save, update } from '@/services/db/records';
import { planNotifications } from '@/services/planner/notificationPlan';
import { notificationLinks } from '@/services/planner/notifications';
import { saveSettings } from '@/services/settings';

import { almanacArea } from './area';
import { peopleOfRasis } from './chandrashtamam';
import { followFast } from './festivals';
import { moveRemembranceDay, nextTamilDay } from './tamilDays';

async function agenda(book, period, kind) {
  const items = await almanacArea.agenda(book, { ...rangeOf(period), withFestivals: true });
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
    expect(await agenda(book, '2027-01', 'holiday')).toContain('2027-01-26 · Republic Day · Public holiday');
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

test('a festival is listed once beside its holiday, and outlasts the switch and the table', async () => {
  const book = await testBook();
  const deepavali = async (year) => (await agenda(book, year, 'festival')).filter((line) => line.includes('Deepavali'));
  expect(await deepavali('2027')).toEqual([]);
  expect(await deepavali('2031')).toEqual([expect.stringMatching(/^2031-11-1[34]/)]);
  await saveSettings(book, { holidayFeed: false });
  expect(await deepavali('2027')).toEqual(['2027-10-28 · Deepavali · Festival']);
  expect(await planNotifications(book)).toEqual([]);
});

test('a followed fast is told of the evening before, even with automatic notices off', async () => {
  const book = await testBook();
  await saveSettings(book, { lang: 'en', automaticNotices: false });
  await add(book, people, { name: 'Valli', birthday: '01-21' });
  await followFast(book, { name: 'pournami', followed: true });
  await followFast(book, { name: 'pournami', followed: true });
  const plan = await planNotifications(book);
  expect(plan.map(({ title }) => title)).toEqual(Array(4).fill('Pournami is tomorrow'));
  expect(plan[0].at).toEqual(new Date('2027-01-21T18:00:00'));
  expect(await notificationLinks(book, plan[0].id)).toEqual([{ screen: 'Panchangam', params: { date: '2027-01-22' } }]);
  await followFast(book, { name: 'pournami', followed: false });
  expect(await planNotifications(book)).toEqual([]);
});

test('chandrashtamam names the living whose rasi is certain, each once', async () => {
  const book = await testBook();
  const simmam = { birthStar: 10, birthRasi: 5 };
  const personId = await add(book, people, { name: 'Kavitha' });
  await add(book, personLinks, {
    personId,
    otherId: await add(book, people, { name: 'Kavi', ...simmam }),
    kind: 'same',
  });
  await add(book, people, { name: 'Pooram alone', birthStar: 11 });
  await add(book, people, { name: 'Uthiram alone', birthStar: 12 });
  await add(book, people, { name: 'Kanni', birthStar: 12, birthRasi: 6 });
  await add(book, people, { ...THATHA, ...simmam });
  const deleted = await add(book, people, { name: 'Deleted', ...simmam });
  await book.write((tx) => remove(tx, people, [deleted]));
  expect((await peopleOfRasis(book, [5])).map(({ name }) => name)).toEqual(['Kavitha', 'Pooram alone']);
});

test.each([
  ['remembrance', { remembranceTamilMonth: 2, remembranceTithi: 10 }, { diedOn: '2027-05-15' }, '2027-06-13'],
  ['birthday', { birthTamilMonth: 2, birthStar: 12 }, { birthday: '05-16', birthYear: 2027 }, '2027-06-12'],
  ['birthday', { birthTamilMonth: 2, birthStar: 12 }, { birthYear: 2027 }, '2027-06-12'],
])('the first %s is a year on', async (kind, signs, when, weeksLater) => {
  const book = await testBook({ now: '2027-05-20T09:00:00' });
  const id = await add(book, people, { name: 'Kandan', ...signs });
  expect((await nextTamilDay(book, id)).date).toBe(weeksLater);
  await book.write((tx) => update(tx, people, id, when));
  expect(await agenda(book, '2027', kind)).toEqual([]);
  expect((await nextTamilDay(book, id)).date).toMatch(/^2028-0[56]/);
  expect((await planNotifications(book)).filter(({ at }) => at.getFullYear() === 2027)).toEqual([]);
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
    const line = 'Thatha: remembrance tithi · Chithirai · Waning Dwadasi';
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

  test('moved to a past date by mistake, is still the one that can be changed', async () => {
    const book = await testBook();
    const personId = await add(book, people, { name: 'Paatti', remembranceTamilMonth: 10, remembranceTithi: 20 });
    const { year, date } = await nextTamilDay(book, personId);
    expect(date).toBe('2027-01-26');
    await moveRemembranceDay(book, { personId, year, date: '2027-01-06' });
    expect(await nextTamilDay(book, personId)).toMatchObject({ year, date: '2027-01-06', workedOut: date });
    book.device.clock.set('2027-03-13T09:00:00');
    expect((await nextTamilDay(book, personId)).year).toBe(year + 1);
  });

  test('ignores a moved date whose year makes no sense', async () => {
    const book = await testBook();
    const personId = await add(book, people, THATHA);
    await add(book, remembranceDays, { personId, year: 999_999, tamilMonth: 1, tithi: 27, date: '2026-06-12' });
    expect(await agenda(book, '2026', 'remembrance')).toEqual([expect.stringMatching(/^2026-05-13/)]);
  });
});
