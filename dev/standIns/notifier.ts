import type { Notifier, ScheduledNotification } from '@/types/device/notifier';
import type { Clock } from '@/types/device/system';
import { createListeners } from './listeners';
import type { KeptNotification, Script } from './script';

export interface ScriptedNotifier extends Notifier {
  /** Soonest first. */
  scheduled(): ScheduledNotification[];
  delivered(): ScheduledNotification[];
  /** Fires every notification whose time has come. Returns those shown, which is none without permission. */
  deliverDue(): ScheduledNotification[];
  /** A tap that nobody hears waits for the first listener, like the one that launches the app. */
  tap(id: string): void;
}

const DAY = 86_400_000;
const withDate = (kept: KeptNotification): ScheduledNotification => ({ ...kept, at: new Date(kept.at) });
const without = (list: KeptNotification[], ids: string[]) => list.filter(({ id }) => !ids.includes(id));
const nextDaily = (at: number, now: number) => at + (Math.floor((now - at) / DAY) + 1) * DAY;
const soonestFirst = (list: KeptNotification[]) => list.sort((a, b) => a.at - b.at);

export function createNotifier(script: Script, clock: Clock): ScriptedNotifier {
  const taps = createListeners<string>();
  const unheard: string[] = [];
  return {
    permission: async () => script.get().notifications,
    async requestPermission() {
      const { notifications, notificationAnswer } = script.get();
      if (notifications === 'undetermined') script.set({ notifications: notificationAnswer });
      return script.get().notifications;
    },
    scheduledIds: async () => script.get().scheduled.map(({ id }) => id),
    async schedule(notification) {
      const asked = notification.at.getTime();
      const at = notification.daily ? nextDaily(asked, clock.now().getTime()) : asked;
      const others = without(script.get().scheduled, [notification.id]);
      script.set({ scheduled: soonestFirst([...others, { ...notification, at }]) });
    },
    cancel: async (id) => script.set({ scheduled: without(script.get().scheduled, [id]) }),
    clear: async () => script.set({ scheduled: [], delivered: [] }),
    onTap(listener) {
      unheard.splice(0).forEach((id) => listener(id));
      return taps.add(listener);
    },
    scheduled: () => script.get().scheduled.map(withDate),
    delivered: () => script.get().delivered.map(withDate),
    deliverDue() {
      const now = clock.now().getTime();
      const { scheduled, delivered, notifications } = script.get();
      const due = scheduled.filter(({ at }) => at <= now);
      if (due.length === 0) return [];
      const ids = due.map(({ id }) => id);
      const repeats = due.filter(({ daily }) => daily).map((one) => ({ ...one, at: nextDaily(one.at, now) }));
      const shown = notifications === 'granted' ? due : [];
      script.set({
        scheduled: soonestFirst([...without(scheduled, ids), ...repeats]),
        delivered: [...without(delivered, ids), ...shown],
      });
      return shown.map(withDate);
    },
    tap(id) {
      script.set({ delivered: without(script.get().delivered, [id]) });
      if (taps.all().length === 0) unheard.push(id);
      taps.emit(id);
    },
  };
}
