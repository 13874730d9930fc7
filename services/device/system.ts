import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler, Linking, Platform, Share } from 'react-native';

import type { Clock, Handoff, Lifecycle } from '@/types/device/system';

const ANDROID_12 = 31;
const IDLE_MS = 8000;
let timeZone: string | undefined;

export const clock: Clock = {
  now: () => new Date(),
  elapsed: () => performance.now(),
  // Asked once: a formatter is slow to make on Android, and Hermes' `Date` also keeps the zone it started in.
  timeZone: () => (timeZone ??= new Intl.DateTimeFormat().resolvedOptions().timeZone),
};

export const lifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },

  onBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },

  onIdle(listener) {
    const timer = setInterval(listener, IDLE_MS);
    return () => clearInterval(timer);
  },

  keepAwake: (awake) => (awake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};

export const handoff: Handoff = {
  // A dialler takes * and # for service codes, and iOS refuses an address with spaces.
  dial: (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
  shareText: async (message) => void (await Share.share({ message })),
  openSettings: () => Linking.openSettings(),
  openAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(handoff.openSettings)
      : undefined,
};
