import { checkForUpdateAsync, fetchUpdateAsync, isEnabled, reloadAsync } from 'expo-updates';

import type { Updates } from '@/types/device/updates';

export const updates: Updates = {
  async download() {
    // In a build with no update address, the library's calls throw.
    if (!isEnabled) return false;
    const found = await checkForUpdateAsync();
    if (!found.isAvailable && !found.isRollBackToEmbedded) return false;
    const fetched = await fetchUpdateAsync();
    return fetched.isNew || fetched.isRollBackToEmbedded;
  },

  restart: () => reloadAsync(),
};
