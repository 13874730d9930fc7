import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Privacy } from '@/types/device/security';

const FULL_BLUR = 1;

export const privacy: Privacy = {
  async hideInSwitcher(hidden) {
    if (Platform.OS === 'ios')
      return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
    // Android has one switch for the app switcher and for screenshots. A new window starts with it off, and the
    // library will not set it again until told that it is.
    await allowScreenCaptureAsync();
    if (hidden) await preventScreenCaptureAsync();
  },
};
