import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { Network } from '@/types/device/peerLink';

// Left alone, the library asks a Google address every minute whether the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  async wifiAddress() {
    // Asked this way the type is always "wifi", connected or not, so only the address tells.
    const state = await NetInfo.fetch('wifi');
    const address = state.type === 'wifi' ? state.details?.ipAddress : null;
    return address && address !== '0.0.0.0' ? address : null;
  },

  needsPermission: () => Platform.OS === 'ios',
};

/** True when the phone is on Wi-Fi but sends by mobile data, as it does when that Wi-Fi has no internet. */
export const bypassesWifi = async () =>
  (await network.wifiAddress()) !== null && (await NetInfo.refresh()).type !== 'wifi';
