import { testBook } from '@/dev/node/testBook';
import { addDays, dayOf, timeOf } from '@/rules/dates';
import { appLock, people, policies, reminders, tasks } from '@/schema';
import { deleteRecord } from '@/services/anyRecord';
import { saveAll } from '@/services/db/records';
import { saveSettings } from '@/services/settings';

import { saveNote } from './notes';
import { MOST_SCHEDULED, subjectOf } from './notificationPlan';
import { keepNotifications, notificationLinks, notificationsBlocked } from './notifications';
import { saveReminder } from './reminders';

const reminder = (more) => ({ title: 'Call Murugan', date: '2027-01-21', time: '09:00', repeat: 'none', ...more });
const days = (count) => Array.from({ length: count }, (_, index) => addDays('2027-01-21', index));

const keepers = [];
afterEach(() => {
  keepers.splice(0).forEach(({ stop }) => stop());
  jest.useRealTimers();
});

async function phone() {
  const book = await testBook();
  const { notifier } = book.device;
  let passed = () => {};
  const launch = () => keepers[keepers.push(keepNotifications(book, () => passed())) - 1];
  async function relaunch() {
    const keeper = launch();
    await keeper.reconcile();
    keeper.stop();
    return notifier.scheduled();
  }
  return {
    ...book.device,
    book,
    launch,
    relaunch,
    nextPass: () => new Promise((resolve) => (passed = resolve)),
    add: async (table, ...drafts) => (await book.write((tx) => saveAll(tx, table, drafts))).value,
    daysOf: (kind) => notifier.scheduled().flatMap(({ id, at }) => (subjectOf(id)[0] === kind ? dayOf(at) : [])),
  };
}

test('a schedule that the phone lost is made again at launch, exactly once', async () => {
  const { book, notifier, relaunch } = await phone();
  await saveReminder(book, reminder());
  await relaunch();
  await notifier.clear();
  await relaunch();
  expect(await relaunch()).toMatchObject([{ title: 'Call Murugan', at: new Date('2027-01-21T09:00:00') }]);
});

test('what the phone still lists is set again at launch and on return, and not in between', async () => {
  const { book, notifier, lifecycle, launch, relaunch } = await phone();
  await saveReminder(book, reminder());
  await relaunch();
  const schedule = jest.spyOn(notifier, 'schedule');
  const { reconcile } = launch();
  await reconcile();
  await reconcile();
  expect(schedule).toHaveBeenCalledTimes(1);
  lifecycle.send('active');
  await reconcile();
  expect(schedule).toHaveBeenCalledTimes(2);
});

test('monthly on the 31st is scheduled for a year, on each month’s last day, and then asks for the app', async () => {
  const { book, relaunch, daysOf } = await phone();
  await saveReminder(book, reminder({ date: '2027-01-31', repeat: 'monthly' }));
  expect(new Set((await relaunch()).map(({ at }) => timeOf(at)))).toEqual(new Set(['09:00']));
  expect(daysOf('reminder').slice(0, 4)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  expect([daysOf('reminder').length, daysOf('renew')]).toEqual([12, ['2028-01-31']]);
});

test('a daily reminder never fires before its first date, and from then needs no app', async () => {
  const { book, clock, relaunch, daysOf } = await phone();
  await saveReminder(book, reminder({ date: '2027-01-25', repeat: 'daily' }));
  expect((await relaunch()).some(({ daily }) => daily)).toBe(false);
  expect(daysOf('reminder')).toEqual(days(34).slice(4));
  clock.set('2027-01-24T09:30:00');
  expect(await relaunch()).toMatchObject([{ daily: true, at: new Date('2027-01-25T09:00:00') }]);
});

test('past the limit, the user’s own reminders come first, soonest first', async () => {
  const { add, relaunch, daysOf } = await phone();
  await add(reminders, ...days(80).map((date) => reminder({ date })));
  await add(tasks, { title: 'Weed', due: '2027-06-01' });
  expect(await relaunch()).toHaveLength(MOST_SCHEDULED);
  expect([...daysOf('reminder'), ...daysOf('renew')]).toEqual(days(MOST_SCHEDULED));
});

test('far turns of repeats do not crowd out what is due soon', async () => {
  const { add, relaunch, daysOf } = await phone();
  await add(reminders, ...days(8).map((date) => reminder({ date, repeat: 'monthly' })));
  await add(tasks, ...days(100).map((due) => ({ title: 'Weed', due })));
  expect(await relaunch()).toHaveLength(MOST_SCHEDULED);
  expect(daysOf('task')).toEqual(days(15));
});

test('texts follow the language and the lock, and automatic ones name nobody', async () => {
  const { book, add, relaunch } = await phone();
  await saveSettings(book, { lang: 'en' });
  await saveReminder(book, reminder());
  await add(people, { name: 'Valli', birthday: '01-22' }, { name: 'Selvi', birthday: '01-22' });
  await add(policies, {
    policyName: 'Jeevan',
    premium: '4321',
    currency: 'INR',
    frequency: 'yearly',
    firstDue: '2027-02-01',
  });
  expect((await relaunch()).map(({ title }) => title)).toEqual([
    'Call Murugan',
    'There are 2 birthdays today',
    'A payment is due today',
  ]);

  await book.write(async (tx) => void (await tx.local.insert(appLock).values({ pinHash: 'x', recoveryHash: 'x' })));
  const texts = (await relaunch()).flatMap(({ title, body }) => [title, body]);
  expect(texts).toHaveLength(6);
  expect(texts.join()).not.toMatch(/Murugan|Valli|Selvi|Jeevan|4,?321/);

  await saveSettings(book, { lang: 'ta', automaticNotices: false });
  expect(await relaunch()).toMatchObject([{ title: 'நினைவூட்டல்' }]);
});

test('a notification that the phone is late with is neither cancelled nor repeated', async () => {
  const { book, clock, notifier, relaunch } = await phone();
  await saveReminder(book, reminder());
  await relaunch();
  clock.set('2027-01-21T09:05:00');
  await relaunch();
  expect(notifier.deliverDue()).toHaveLength(1);
  expect(await relaunch()).toEqual([]);
});

test('one notification that the phone refuses does not cost the others', async () => {
  const { add, notifier, relaunch } = await phone();
  await add(reminders, ...days(3).map((date) => reminder({ date })));
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('refused'));
  expect(await relaunch()).toHaveLength(2);
  expect(await relaunch()).toHaveLength(3);
});

test('permission is asked at the first need, and a refusal shows', async () => {
  const { book, script, relaunch } = await phone();
  script.set({ notificationAnswer: 'denied' });
  await relaunch();
  expect([script.get().notifications, await notificationsBlocked(book)]).toEqual(['undetermined', false]);
  await saveReminder(book, reminder());
  expect([await relaunch(), await notificationsBlocked(book)]).toEqual([[], true]);
  script.set({ notifications: 'granted' });
  expect(await relaunch()).toHaveLength(1);
});

test('a run of saves brings one pass, a note none, and leaving the app does not wait', async () => {
  const { book, notifier, lifecycle, launch, nextPass } = await phone();
  jest.useFakeTimers();
  await launch().reconcile();
  const passes = jest.spyOn(notifier, 'scheduledIds');
  await saveNote(book, { body: 'Seeds' });
  expect(jest.getTimerCount()).toBe(0);

  const ids = [];
  for (const date of days(5)) ids.push((await saveReminder(book, reminder({ date }))).value);
  jest.runOnlyPendingTimers();
  await nextPass();
  expect([passes.mock.calls.length, notifier.scheduled().length]).toEqual([1, 5]);

  await deleteRecord(book, { table: 'reminders', id: ids[0] });
  lifecycle.send('background');
  await nextPass();
  expect(notifier.scheduled()).toHaveLength(4);
});

test('a tap opens the linked record, the one thing due, or else the day', async () => {
  const { book, add, relaunch } = await phone();
  const [valli] = await add(people, { name: 'Valli', birthday: '01-22' });
  await add(tasks, { title: 'Weed', due: '2027-01-23' }, { title: 'Water', due: '2027-01-23' });
  const { value: id } = await saveReminder(book, reminder({ linkType: 'people', linkId: valli }));
  const scheduled = await relaunch();
  const [own, person] = [
    { screen: 'Reminder', params: { id } },
    { screen: 'Person', params: { id: valli } },
  ];
  expect(await Promise.all(scheduled.map((one) => notificationLinks(book, one.id)))).toEqual([
    [own, person],
    [person],
    [{ screen: 'Calendar', params: { date: '2027-01-23' } }],
  ]);
  await deleteRecord(book, { table: 'people', id: valli });
  expect(await notificationLinks(book, scheduled[0].id)).toEqual([own]);
});
