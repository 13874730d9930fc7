import { EventEmitter } from 'expo-modules-core';

import { codedError, onAndroid } from './platform';

interface Request {
  identifier: string;
  content: object;
  trigger: { type: string; timestamp?: number; channelId?: string };
}

// The name is how Expo knows a module that sends its own events.
const emitter = () =>
  Object.assign(new EventEmitter<Record<string, (event: object) => void>>(), { __expo_module_name__: 'Notifications' });

export const notificationCentre = {
  /** What the user has answered so far, and will answer when asked. */
  answered: null as 'granted' | 'denied' | null,
  willAnswer: 'granted' as 'granted' | 'denied',
  channels: new Set<string>(),
  pending: new Map<string, Request>(),
  shown: new Map<string, object>(),
  lastTap: null as object | null,

  /** Delivers a pending notification while the app is open. */
  deliver(id: string) {
    ExpoNotificationsHandlerModule.emit('onHandleNotification', {
      id,
      notification: { request: this.pending.get(id) },
    });
  },
  tap(identifier: string) {
    this.lastTap = { notification: { request: { identifier, content: {} } } };
    ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', this.lastTap);
  },
};
const centre = notificationCentre;

async function getPermissionsAsync() {
  const status = centre.answered ?? (onAndroid ? 'denied' : 'undetermined');
  return { status, granted: status === 'granted', canAskAgain: onAndroid || status !== 'denied' };
}

export const ExpoNotificationPermissionsModule = {
  getPermissionsAsync,
  requestPermissionsAsync() {
    centre.answered ??= centre.willAnswer;
    return getPermissionsAsync();
  },
};

export const ExpoNotificationChannelManager = {
  setNotificationChannelAsync: async (id: string) => void centre.channels.add(id),
};

export const ExpoNotificationChannelGroupManager = {};

export const ExpoNotificationScheduler = {
  async scheduleNotificationAsync(identifier: string, content: object, trigger: Request['trigger']) {
    const past = trigger.timestamp !== undefined && trigger.timestamp <= Date.now();
    if (past && !onAndroid) throw codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    if (!past) centre.pending.set(identifier, { identifier, content, trigger });
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
  cancelScheduledNotificationAsync: async (id: string) => void centre.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.pending.clear(),
};

export const ExpoNotificationPresenter = { dismissAllNotificationsAsync: async () => centre.shown.clear() };

export const ExpoNotificationsHandlerModule = Object.assign(emitter(), {
  handleNotificationAsync: async (id: string, behaviour: object): Promise<void> => void centre.shown.set(id, behaviour),
});

export const ExpoNotificationsEmitter = Object.assign(emitter(), {
  getLastNotificationResponse: (): object | null => centre.lastTap,
  clearLastNotificationResponse: (): void => void (centre.lastTap = null),
});
