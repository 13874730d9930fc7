import { Platform } from 'react-native';

import { notificationCentre as centre } from '@/dev/native/notifications';

import { createNotifier } from './notifier';

const at = new Date(new Date().getFullYear() + 1, 0, 31, 6, 30);
const reminder = { id: 'reminder:1', at, title: 'சுவடி', body: 'நினைவூட்டல்' };
const settled = () => new Promise((resolve) => setTimeout(resolve));

let notifier;
beforeEach(async () => {
  Object.assign(centre, { answered: null, willAnswer: 'granted', lastTap: null });
  centre.channels.clear();
  notifier = createNotifier();
  await notifier.clear();
});

test.each(['granted', 'denied'])('permission is undetermined until asked, and then %s', async (answer) => {
  centre.willAnswer = answer;
  expect(await notifier.permission()).toBe('undetermined');
  expect(await notifier.requestPermission()).toBe(answer);
  expect(await notifier.permission()).toBe(answer);
});

test('schedules by date or daily, on a channel that exists', async () => {
  await notifier.schedule(reminder);
  await notifier.schedule({ ...reminder, id: 'daily', daily: true });
  expect([...centre.pending.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'date', timestamp: at.getTime(), channelId: 'reminders' },
    { type: 'daily', hour: 6, minute: 30, channelId: 'reminders' },
  ]);
  expect(centre.pending.get(reminder.id).content).toEqual({ title: 'சுவடி', body: 'நினைவூட்டல்', sound: true });
  expect([...centre.channels]).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
});

test('shows a notification while the app is open, and clears shown and pending ones', async () => {
  await notifier.schedule(reminder);
  centre.deliver(reminder.id);
  await settled();
  expect(centre.shown.get(reminder.id)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });

  await notifier.clear();
  expect([centre.pending.size, centre.shown.size]).toEqual([0, 0]);
});

test('reports each tap once, the one that launched the app included', () => {
  const taps = [];
  centre.tap('launch');
  const stop = notifier.onTap((id) => taps.push(id));
  centre.tap('later');
  stop();
  notifier.onTap((id) => taps.push(`again ${id}`))();
  centre.tap('unheard');
  expect(taps).toEqual(['launch', 'later']);
});
