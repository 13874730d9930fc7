import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, ScheduledNotification } from '@/types/device/notifier';

const channelId = 'reminders';

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    // Shown in the phone's settings, whose language need not be the app's.
    name: 'நினைவூட்டல்கள் · Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

function triggerOf({ at, daily }: ScheduledNotification): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (daily) return { type: DAILY, hour: at.getHours(), minute: at.getMinutes(), channelId };
  return { type: DATE, date: at, channelId };
}

export function createNotifier(): Notifier {
  // Without a handler nothing shows while the app is open, and Android shows no banner for a silent one.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let asked = false;

  return {
    async permission() {
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted') return 'granted';
      // Android 13 and later say "denied" before anyone was asked. `granted` stays true when only the switch is off.
      return canAskAgain && !granted && !asked ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await ensureChannel();
      const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      asked = true;
      return status === 'granted' ? 'granted' : 'denied';
    },

    async scheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async schedule(notification) {
      const { id, title, body } = notification;
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: triggerOf(notification),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    onTap(listener) {
      const report = ({ notification }: Notifications.NotificationResponse) => {
        // Or the next listener would be told of this tap again.
        Notifications.clearLastNotificationResponse();
        listener(notification.request.identifier);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      const missed = Notifications.getLastNotificationResponse();
      if (missed) report(missed);
      return () => subscription.remove();
    },
  };
}
