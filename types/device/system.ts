export type Unsubscribe = () => void;

export interface Clock {
  /** The wall clock, which the user can change. */
  now(): Date;
  /** Milliseconds from an arbitrary start in this run of the app. Changing the wall clock does not move it. */
  elapsed(): number;
  /** An IANA name, such as Asia/Kolkata. */
  timeZone(): string;
}

export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  onChange(listener: (phase: AppPhase) => void): Unsubscribe;
  /** Android's back button. The latest listener is asked first, and returns true if it took the press. */
  onBack(listener: () => boolean): Unsubscribe;
  /** The turns for background work: every few seconds while the app is open, but not at its launch. */
  onIdle(listener: () => Promise<void>): Unsubscribe;
  /** Stops the screen from going dark, which would suspend a long job. */
  keepAwake(awake: boolean): Promise<void>;
}

export interface Position {
  lat: number;
  lon: number;
}

export interface Locator {
  /** Asks for permission if need be. */
  getPosition(): Promise<Position | 'denied' | 'timedOut'>;
}

/** Jobs passed to the phone's other apps. */
export interface Handoff {
  dial(phone: string): Promise<void>;
  shareText(message: string): Promise<void>;
  /** This app's page in the phone's settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** "Alarms & reminders", without which a notification may come late. Only Android 12 and later have it. */
  openAlarmSettings?(): Promise<void>;
}
