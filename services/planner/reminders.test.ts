import { syncOverPipe } from '@/dev/node/betweenBooks';
import { testBook, testPhones } from '@/dev/node/testBook';
import { dayOf } from '@/rules/dates';
import { finishedReminders } from '@/schema';
import { answerDue, deleteRecord, describeRecord } from '@/services/anyRecord';
import { overdue } from '@/services/feeds';

import { planNotifications, subjectOf } from './notificationPlan';
import { listReminders, readReminder, reopenReminder, saveReminder } from './reminders';
import { saveTask, setTaskDone } from './tasks';

const reminder = (more) => ({ title: 'Call', date: '2027-01-21', time: '09:00', repeat: 'none', ...more });
const add = async (book, more) => (await saveReminder(book, reminder(more))).value;
const finish = (book, id, turn) => answerDue(book, { table: 'reminders', id, turn });
const rings = async (book) =>
  (await planNotifications(book)).flatMap(({ id, at }) => (subjectOf(id)[0] === 'reminder' ? dayOf(at) : []));

test.each([
  [{ title: ' ' }, 'title', 'errors.required'],
  [{ date: '2027-01-19' }, 'date', 'planner.past_date'],
  [{ date: '2027-01-20', time: '09:41' }, 'time', 'planner.past_time'],
  [{ date: '2101-01-01' }, 'date', 'errors.dateRange'],
  [{ time: '' }, 'time', 'planner.chooseTime'],
])('a reminder with %j is refused beside the field', async (bad, field, key) => {
  await expect(add(await testBook(), bad)).rejects.toMatchObject({ fault: { field, key } });
});

test('a missed reminder is overdue until done, can be renamed meanwhile, and opens again when moved', async () => {
  const book = await testBook();
  const id = await add(book);
  book.device.clock.set('2027-03-01T10:00:00');
  await add(book, { id, title: 'Call the vet' });
  expect(await overdue(book)).toMatchObject([{ id, title: 'Call the vet', date: '2027-01-21' }]);
  await finish(book, id, '2027-01-21');
  expect(await overdue(book)).toEqual([]);
  expect((await listReminders(book, undefined, null)).items).toMatchObject([{ id, state: 'done' }]);
  await add(book, { id, date: '2027-03-02' });
  expect(await readReminder(book, id)).toMatchObject({ state: 'coming', date: '2027-03-02' });

  book.device.clock.set('2027-03-02T11:00:00');
  await finish(book, id, '2027-03-02');
  await add(book, { id, date: '2027-03-02', time: '17:00' });
  expect(await rings(book)).toEqual(['2027-03-02']);
});

test.each([
  ['monthly', '2027-02-20'],
  ['weekly', '2027-01-27'],
])(
  'a %s 8 am reminder made at 6 pm is not overdue the next day, and search gives its next date',
  async (repeat, date) => {
    const book = await testBook({ now: '2027-01-20T18:00:00' });
    const id = await add(book, { date: '2027-01-20', time: '08:00', repeat });
    const corrected = await add(book, { date: '2027-01-20', time: '20:00', repeat });
    await add(book, { id: corrected, date: '2027-01-20', time: '08:00', repeat });
    book.device.clock.set('2027-01-21T10:00:00');
    await add(book, { id, title: 'Renamed', date: '2027-01-20', time: '08:30', repeat });
    expect(await overdue(book)).toEqual([]);
    expect(await describeRecord(book, { table: 'reminders', id })).toMatchObject({ date });
  },
);

test('a repeat set from a past date has missed nothing, and changing its hour keeps a turn that it then misses', async () => {
  const book = await testBook();
  const monthly = { date: '2026-12-18', repeat: 'monthly' };
  const id = await add(book, monthly);
  expect(await overdue(book)).toEqual([]);
  book.device.clock.set('2027-02-19T10:00:00');
  await add(book, { ...monthly, id, time: '18:00' });
  expect(await overdue(book)).toMatchObject([{ id, date: '2027-02-18' }]);
  await finish(book, id, '2027-02-18');
  await add(book, { ...monthly, id, time: '19:00' });
  expect(await readReminder(book, id)).toMatchObject({ state: 'coming', date: '2027-03-18' });
});

test('a weekly reminder keeps its weekday, and a missed turn waits until the next', async () => {
  const book = await testBook();
  const id = await add(book, { repeat: 'weekly' });
  expect((await rings(book)).slice(0, 3)).toEqual(['2027-01-21', '2027-01-28', '2027-02-04']);
  book.device.clock.set('2027-01-27T10:00:00');
  expect(await overdue(book)).toMatchObject([{ id, date: '2027-01-21' }]);
  book.device.clock.set('2027-01-28T10:00:00');
  await finish(book, id, '2027-01-28');
  expect(await readReminder(book, id)).toMatchObject({ state: 'coming', date: '2027-02-04' });
});

test('a repeat is finished early, once however often it is tapped, and that can be taken back days later', async () => {
  const book = await testBook();
  const id = await add(book, { date: '2027-01-25', repeat: 'monthly' });
  await finish(book, id, '2027-01-25');
  await expect(finish(book, id, '2027-01-25')).rejects.toThrow('errors.notDue');
  expect((await rings(book))[0]).toBe('2027-02-25');

  book.device.clock.set('2027-01-23T10:00:00');
  expect(await readReminder(book, id)).toMatchObject({ date: '2027-02-25', reopens: '2027-01-25' });
  await reopenReminder(book, { id, date: '2027-01-25' });
  expect((await rings(book))[0]).toBe('2027-01-25');
  await finish(book, id, '2027-01-25');
  book.device.clock.set('2027-02-10T10:00:00');
  expect(await readReminder(book, id)).toMatchObject({ date: '2027-02-25', reopens: undefined });
});

test.each(['none', 'daily'])(
  'a task’s reminder (%s) does not ring once the task is ticked or deleted',
  async (repeat) => {
    const book = await testBook();
    const { value: task } = await saveTask(book, { title: 'Weed' });
    const id = await add(book, { repeat, linkType: 'tasks', linkId: task });
    await setTaskDone(book, { id: task, done: true });
    expect(await rings(book)).toEqual([]);
    expect((await listReminders(book, undefined, null)).items).toMatchObject([{ id, state: 'done', taskOver: true }]);
    await expect(add(book, { linkType: 'tasks', linkId: task })).rejects.toThrow('planner.taskOver');
    await setTaskDone(book, { id: task, done: false });
    expect(await rings(book)).toEqual(['2027-01-21']);
    await deleteRecord(book, { table: 'tasks', id: task });
    expect(await rings(book)).toEqual([]);
  },
);

test.each(['none', 'weekly'])(
  'finished on one phone (%s), it stays finished after an edit on the other',
  async (repeat) => {
    const [a, b] = await testPhones(2);
    const id = await add(a, { repeat });
    await syncOverPipe(a, b);
    await finish(a, id, '2027-01-21');
    b.device.clock.set('2027-01-20T09:45:00');
    await add(b, { id, repeat, title: 'Call the vet', time: '11:00' });
    await syncOverPipe(a, b);
    await add(b, { id, repeat, title: 'Call the vet', time: '12:00' });
    await syncOverPipe(a, b);
    for (const book of [a, b]) {
      expect(await readReminder(book, id)).toMatchObject({
        title: 'Call the vet',
        time: '12:00',
        reopens: '2027-01-21',
      });
      expect(await rings(book)).not.toContain('2027-01-21');
    }
  },
);

test('finished on both phones, it is one finish, and taking it back on one reaches the other', async () => {
  const [a, b] = await testPhones(2);
  const id = await add(a);
  await syncOverPipe(a, b);
  for (const book of [a, b]) await finish(book, id, '2027-01-21');
  await syncOverPipe(a, b);
  expect(await a.db.select().from(finishedReminders)).toHaveLength(1);
  await reopenReminder(b, { id, date: '2027-01-21' });
  await syncOverPipe(a, b);
  expect(await rings(a)).toEqual(['2027-01-21']);
});
