import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler, Linking, Share } from 'react-native';

import type { Clock, Handoff, Lifecycle } from '@/types/device/system';

export const clock: Clock = {
  now: () => new Date(),
  elapsed: () => performance.now(),
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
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

  keepAwake: (awake) => (awake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};

export const handoff: Handoff = {
  // A dialler takes * and # for service codes, and iOS refuses an address with spaces.
  dial: (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
  shareText: async (message) => void (await Share.share({ message })),
  openSettings: () => Linking.openSettings(),
};
