import { testBook } from '@/dev/node/testBook';
import { addDays } from '@/rules/dates';
import { tasks } from '@/schema';
import { saveAll } from '@/services/db/records';
import { answerDue } from '@/services/anyRecord';
import { agenda, overdue, weekAhead } from '@/services/feeds';

import { saveReminder } from './reminders';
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
