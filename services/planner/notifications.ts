import { describeRecord } from '@/services/anyRecord';
import type { WatchableBook } from '@/services/db/book';
import type { Reader } from '@/services/db/types';
import { agenda } from '@/services/feeds';
import { readSettings } from '@/services/settings';
import type { HeadlessDevice } from '@/types/device';
import type { ScheduledNotification } from '@/types/device/notifier';
import type { Link } from '@/types/routes';

import { keptAgenda } from './keptAgenda';
import { planNotifications, subjectOf, wantsNotices } from './notificationPlan';
import { openReminders } from './openReminders';
import { readReminder } from './reminders';

/** A run of saves closer together than this is followed by one pass. */
const QUIET_MS = 1000;
/** On a slow phone, Home is still reading for a while after a launch. */
const AFTER_LAUNCH_MS = 3000;

/** The calls that make the phone's schedule equal to the plan. Cancelling comes first, to make room. */
async function changesFor({ notifier, clock }: HeadlessDevice, plan: ScheduledNotification[], afresh: boolean) {
  const allowed = (await notifier.permission()) === 'granted';
  const held = await notifier.scheduledIds();
  const now = clock.now();
  const unwanted = held.filter((id) => !plan.some((wanted) => wanted.id === id));
  const missing = plan.filter(({ id, at }) => allowed && at > now && (afresh || !held.includes(id)));
  return [...unwanted.map((id) => () => notifier.cancel(id)), ...missing.map((one) => () => notifier.schedule(one))];
}

/**
 * Keeps the phone's schedule equal to the plan: at launch, on return to the app, and after any commit to a table that
 * the plan was read from. A pass that fails is made good by the next.
 */
export function keepNotifications(book: WatchableBook, onPass?: () => void) {
  const { notifier, lifecycle } = book.device;
  const tablesRead = new Set<string>();
  const kept = keptAgenda(book, tablesRead);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let passes = Promise.resolve();
  let asked = false;
  let inSight = true;
  let stopped = false;
  // Android drops an app's alarms when it is force-stopped, yet they stay listed. And an alarm set before exact ones
  // were allowed stays inexact. So all are set again whenever the app comes into sight.
  let afresh = true;

  async function pass() {
    const plan = await planNotifications(book.watching(tablesRead), kept.read);
    // Once a launch: on Android the question itself ends with a return to the app.
    if (plan.length > 0 && inSight && !asked && (await notifier.permission()) === 'undetermined') {
      asked = true;
      await notifier.requestPermission();
    }
    const changes = await changesFor(book.device, plan, afresh);
    afresh = false;
    for (const change of changes) {
      // One that the phone refuses must not cost the others.
      if (!stopped) await change().catch(() => {});
    }
    if (!stopped) onPass?.();
  }

  function reconcile() {
    clearTimeout(timer);
    timer = undefined;
    return (passes = passes.then(pass).catch(() => {}));
  }

  function soon(ms = QUIET_MS) {
    clearTimeout(timer);
    timer = setTimeout(reconcile, ms);
  }

  const subscriptions = [
    kept.stop,
    book.onCommit((tables) => tables.some((table) => tablesRead.has(table)) && soon()),
    lifecycle.onChange((phase) => {
      inSight = phase === 'active';
      afresh ||= inSight;
      if (inSight) soon();
      // Timers stop in the background, so a pass that is waiting runs as the app is left.
      else if (timer !== undefined) void reconcile();
    }),
  ];
  soon(AFTER_LAUNCH_MS);

  return {
    reconcile,
    stop() {
      stopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Whether the phone refuses notifications that the user has a use for. */
export async function notificationsBlocked(reader: Reader) {
  if ((await reader.device.notifier.permission()) !== 'denied') return false;
  return wantsNotices(await readSettings(reader)) || (await openReminders(reader)).length > 0;
}

/** The screens that a tapped notification opens, the last on top. */
export async function notificationLinks(reader: Reader, notificationId: string): Promise<Link[]> {
  const [kind, key] = subjectOf(notificationId);
  if (kind === 'renew') return [];
  if (kind === 'reminder') {
    const linked = (await readReminder(reader, key))?.linked;
    const link = linked && (await describeRecord(reader, linked))?.link;
    return [{ screen: 'Reminder', params: { id: key } }, ...(link ? [link] : [])];
  }
  const items = await agenda(reader, { from: key, to: key });
  const [only, another] = items.filter((item) => (item.eveNotice ? 'eve' : item.kind) === kind);
  return [(!another && only?.link) || { screen: 'Calendar', params: { date: key } }];
}
