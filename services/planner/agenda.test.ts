import { testBook } from '@/dev/node/testBook';
import { addDays } from '@/rules/dates';
import { tasks } from '@/schema';
import { saveAll } from '@/services/db/records';
import { answerDue } from '@/services/anyRecord';
import { agenda, overdue, weekAhead } from '@/services/feeds';

import { finishReminder, listReminders, readReminder, saveReminder } from './reminders';
import { listTasks, saveTask, setTaskDone } from './tasks';

const reminder = (more) => ({ title: 'Call', date: '2027-01-21', time: '09:00', repeat: 'none', ...more });

test('tasks run overdue, dated, undated, done, each once across pages', async () => {
  const book = await testBook();
  const dated = Array.from({ length: 50 }, (_, index) => ({ title: 'a', due: addDays('2027-02-20', -index) }));
  const drafts = [
    ...Array(30).fill({ title: 'c', due: '2020-01-01', done: true }),
    ...Array(30).fill({ title: 'b' }),
    ...dated,
  ];
  await book.write((tx) => saveAll(tx, tasks, drafts));
  const seen = [];
  for (let page = {}; page.next !== null; seen.push(...page.items))
    page = await listTasks(book, undefined, page.next ?? null);
  expect(seen.map(({ title }) => title).join('')).toBe('a'.repeat(50) + 'b'.repeat(30) + 'c'.repeat(30));
  expect(seen.slice(0, 50).map(({ due }) => due)).toEqual(dated.map(({ due }) => due).reverse());
  expect(new Set(seen.map(({ id }) => id)).size).toBe(110);
});

test('a task is overdue until it is ticked', async () => {
  const book = await testBook();
  const { value: id } = await saveTask(book, { title: 'Clear the channel', due: '2027-01-19' });
  expect(await overdue(book)).toMatchObject([{ id, kind: 'task', date: '2027-01-19' }]);
  await setTaskDone(book, { id, done: true });
  expect(await overdue(book)).toEqual([]);
});

test.each([
  [{ title: ' ' }, 'title', 'errors.required'],
  [{ date: '2027-01-19' }, 'date', 'planner.past_date'],
  [{ date: '2027-01-20', time: '09:41' }, 'time', 'planner.past_time'],
  [{ date: '2101-01-01' }, 'date', 'errors.dateRange'],
  [{ time: '' }, 'time', 'planner.chooseTime'],
])('a reminder with %j is refused beside the field', async (bad, field, key) => {
  await expect(saveReminder(await testBook(), reminder(bad))).rejects.toMatchObject({ fault: { field, key } });
});

test('a missed reminder is overdue until done, can be renamed meanwhile, and opens again when moved', async () => {
  const book = await testBook();
  const { value: id } = await saveReminder(book, reminder());
  book.device.clock.set('2027-03-01T10:00:00');
  await saveReminder(book, reminder({ id, title: 'Call the vet' }));
  expect(await overdue(book)).toMatchObject([{ id, title: 'Call the vet', date: '2027-01-21' }]);
  await finishReminder(book, id);
  expect(await overdue(book)).toEqual([]);
  expect((await listReminders(book, undefined, null)).items).toMatchObject([{ id, state: 'done' }]);
  await saveReminder(book, reminder({ id, date: '2027-03-02' }));
  expect(await readReminder(book, id)).toMatchObject({ state: 'coming', date: '2027-03-02' });
});

test('a repeat set from a past date has missed nothing, and finishing one turn leaves the next', async () => {
  const book = await testBook();
  const { value: id } = await saveReminder(book, reminder({ date: '2026-12-18', repeat: 'monthly' }));
  expect(await overdue(book)).toEqual([]);
  book.device.clock.set('2027-02-19T10:00:00');
  expect(await overdue(book)).toMatchObject([{ id, date: '2027-02-18' }]);
  await finishReminder(book, id);
  await finishReminder(book, id);
  expect(await readReminder(book, id)).toMatchObject({ state: 'coming', date: '2027-03-18' });
});

test('changing a repeat’s time of day keeps the turn that was missed', async () => {
  const book = await testBook();
  const { value: id } = await saveReminder(book, reminder({ repeat: 'monthly' }));
  book.device.clock.set('2027-01-23T10:00:00');
  await saveReminder(book, reminder({ id, repeat: 'monthly', time: '18:00' }));
  expect(await overdue(book)).toMatchObject([{ id, date: '2027-01-21' }]);
  await finishReminder(book, id);
  await saveReminder(book, reminder({ id, repeat: 'monthly', time: '19:00' }));
  expect(await overdue(book)).toEqual([]);
});

test('a daily reminder is on every day of the calendar, and on Home once', async () => {
  const book = await testBook();
  await saveReminder(book, reminder({ repeat: 'daily' }));
  const dates = (items) => items.filter(({ kind }) => kind === 'reminder').map(({ date }) => date);
  expect(dates(await agenda(book, { from: '2027-01-01', to: '2027-01-23' }))).toEqual([
    '2027-01-21',
    '2027-01-22',
    '2027-01-23',
  ]);
  expect(dates((await weekAhead(book, book.today())).coming)).toEqual(['2027-01-21']);
});

test('one tap on Home finishes a task, or today’s turn of a daily reminder and never tomorrow’s', async () => {
  const book = await testBook();
  const week = async () => (await weekAhead(book, book.today())).coming.filter(({ kind }) => kind !== 'holiday');
  await saveTask(book, { title: 'Ration shop', due: book.today() });
  await saveReminder(book, { title: 'Tablet', date: book.today(), time: '20:30', repeat: 'daily' });
  for (const { answer } of await week()) {
    await answerDue(book, answer.due);
    await expect(answerDue(book, answer.due)).rejects.toThrow('errors.notDue');
  }
  expect(await week()).toMatchObject([{ title: 'Tablet', date: '2027-01-21', answer: undefined }]);
});
