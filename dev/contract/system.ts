import type { HeadlessDevice } from '@/types/device';

import { same, type Checks, type User } from './check';

const reminderIn = ({ clock }: HeadlessDevice, seconds: number, id: string) => ({
  id,
  at: new Date(clock.now().getTime() + seconds * 1000),
  title: 'சுவடி',
  body: 'நினைவூட்டல்',
});

async function allowNotifications({ notifier }: HeadlessDevice, user: User) {
  if ((await notifier.permission()) !== 'granted') await user.will('allowNotifications');
  same([await notifier.requestPermission(), await notifier.permission()], ['granted', 'granted']);
}

export const systemChecks: Checks = {
  async 'elapsed time counts milliseconds, and the time zone has a name'({ clock }) {
    const start = clock.elapsed();
    await new Promise((resolve) => setTimeout(resolve, 50));
    same([clock.elapsed() - start > 25, /^(UTC|GMT|\w+\/.+)$/.test(clock.timeZone())], [true, true]);
  },

  async 'a build with no update address finds no update'({ updates }) {
    same(await updates.download(), false);
  },

  async 'one notification is kept for each id, until it is cancelled'(device, user) {
    const { notifier } = device;
    await allowNotifications(device, user);
    for (const id of ['a', 'b', 'a']) await notifier.schedule({ ...reminderIn(device, 3600, id), daily: id === 'b' });
    same((await notifier.scheduledIds()).sort(), ['a', 'b']);
    await notifier.cancel('a');
    await notifier.cancel('unknown');
    same(await notifier.scheduledIds(), ['b']);
    await notifier.clear();
    same(await notifier.scheduledIds(), []);
  },

  async 'a notification arrives while the app is open, and its tap is reported'(device, user) {
    await allowNotifications(device, user);
    let stop = () => {};
    const tapped = new Promise((resolve) => (stop = device.notifier.onTap(resolve)));
    await device.notifier.schedule(reminderIn(device, 5, 'reminder:1'));
    await user.will('tapNotification');
    same(await tapped.finally(stop), 'reminder:1');
  },

  async 'the position is a latitude and a longitude'({ locator }, user) {
    await user.will('allowLocation');
    const found = await locator.getPosition();
    same(typeof found === 'string' ? found : Math.abs(found.lat) <= 90 && Math.abs(found.lon) <= 180, true);
  },
};
