import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { Keystore } from '@/types/device/security';

// Not `requireAuthentication`: enrolling another fingerprint would then destroy the key.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const entry = (name: string): Keystore => ({
  read: () => getItemAsync(name, OPTIONS),
  save: (secret) => setItemAsync(name, secret, OPTIONS),
  forget: () => deleteItemAsync(name, OPTIONS),
});

export const keystore = entry('suvadi.databaseKey');
export const passphraseStore = entry('suvadi.backupPassphrase');
