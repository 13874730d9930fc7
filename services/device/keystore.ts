import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { Keystore } from '@/types/device/security';

const ENTRY = 'suvadi.databaseKey';
// Not `requireAuthentication`: enrolling another fingerprint would then destroy the key.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  read: () => getItemAsync(ENTRY, OPTIONS),
  save: (key) => setItemAsync(ENTRY, key, OPTIONS),
  forget: () => deleteItemAsync(ENTRY, OPTIONS),
};
