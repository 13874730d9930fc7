import type { Unsubscribe } from './system';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The phone keeps this outside the encrypted database. */
export interface ScheduledNotification {
  id: string;
  at: Date;
  /** Fires every day at the local time of `at`, starting with the next such time. */
  daily?: boolean;
  title: string;
  body: string;
}

export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  scheduledIds(): Promise<string[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and takes delivered ones off the screen. */
  clear(): Promise<void>;
  /** Reports each tapped notification, the one that launched the app included. */
  onTap(listener: (id: string) => void): Unsubscribe;
}
