import type { Permission } from '@/types/device/notifier';
import type { BiometricResult } from '@/types/device/security';
import type { Handoff, Unsubscribe } from '@/types/device/system';
import { createListeners } from './listeners';

export interface KeptNotification {
  id: string;
  /** When it next fires, in epoch milliseconds. */
  at: number;
  daily?: boolean;
  title: string;
  body: string;
}

/** All that a stand-in phone remembers outside its files. Plain JSON, so that a browser can keep it over a reload. */
export interface PhoneState {
  /** Added to the real time while the clock ticks; the time itself while it stands still. */
  clockOffset: number;
  clockTicks: boolean;
  timeZone: string;
  fingerprint: BiometricResult;
  location: 'chennai' | 'denied' | 'timedOut';
  camera: 'granted' | 'denied';
  notifications: Permission;
  /** What the user answers when asked to allow notifications. */
  notificationAnswer: 'granted' | 'denied';
  scheduled: KeptNotification[];
  delivered: KeptNotification[];
  /** The name of the network that the phone is on. */
  wifi: string | null;
  /** Whether that network is this phone's own hotspot. */
  hotspot: boolean;
  /** Connecting needs the user's permission, as on iOS. */
  hasLocalNetworkSetting: boolean;
  /** Exact alarms need the user's permission, as on Android 12 and later. */
  hasAlarmSetting: boolean;
  update: 'none' | 'ready' | 'failing';
  /** How often the app has restarted into an update. */
  restarts: number;
  /** What the app has passed to the phone's other apps. */
  handedOff: { job: keyof Handoff; text: string }[];
  diskFull: boolean;
  /** What the phone says is free, while its disk is not full. */
  freeBytes: number;
  /** Whether the memory card, which holds the folder for backups, is in the phone. */
  cardIn: boolean;
  key: string | null;
  passphrase: string | null;
  /** The keystore throws, as it does on a phone that has only just started. */
  keystoreBusy: boolean;
  /** False takes the second of key stretching out of the browser's backups. */
  stretchesKeys: boolean;
  hiddenInSwitcher: boolean;
  keptAwake: boolean;
  fontScale: number;
}

export interface Script {
  get(): PhoneState;
  set(change: Partial<PhoneState>): void;
  subscribe(listener: () => void): Unsubscribe;
}

const newPhone: PhoneState = {
  clockOffset: 0,
  clockTicks: true,
  timeZone: 'Asia/Kolkata',
  fingerprint: 'ok',
  location: 'chennai',
  camera: 'granted',
  notifications: 'undetermined',
  notificationAnswer: 'granted',
  scheduled: [],
  delivered: [],
  wifi: 'home',
  hotspot: false,
  hasLocalNetworkSetting: false,
  hasAlarmSetting: false,
  update: 'none',
  restarts: 0,
  handedOff: [],
  diskFull: false,
  freeBytes: 2 ** 33,
  cardIn: true,
  key: null,
  passphrase: null,
  keystoreBusy: false,
  stretchesKeys: true,
  hiddenInSwitcher: false,
  keptAwake: false,
  fontScale: 1,
};

export function createScript(initial: Partial<PhoneState> = {}): Script {
  let state = { ...newPhone, ...initial };
  const listeners = createListeners<void>();
  return {
    get: () => state,
    set(change) {
      state = { ...state, ...change };
      listeners.emit();
    },
    subscribe: listeners.add,
  };
}
