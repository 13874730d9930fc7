import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import type { Locator } from '@/types/device/system';

const RECENT_MS = 60 * 60_000;
const WAIT_MS = 30_000;

async function fix() {
  const recent = await getLastKnownPositionAsync({ maxAge: RECENT_MS });
  // High accuracy means satellites, which need no network. The dialog would urge turning network location on.
  return recent ?? getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
}

/** The library has no time limit, and throws when the phone's location is switched off. */
const fixInTime = () =>
  new Promise<LocationObject | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), WAIT_MS);
    fix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });

export const locator: Locator = {
  async getPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const found = await fixInTime();
    return found ? { lat: found.coords.latitude, lon: found.coords.longitude } : 'timedOut';
  },
};
