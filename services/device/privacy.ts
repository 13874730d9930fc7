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
  hideInSwitcher(hidden) {
    // Android has one switch for the app switcher and for screenshots.
    if (Platform.OS === 'android') return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  },
};
