import { readLock, removeLock, setBiometric, setPin } from '@/services/lock';

import { endpoints } from './api';

export const { useLockQuery, useHasBiometricQuery, useSetPinMutation, useRemoveLockMutation, useSetBiometricMutation } =
  endpoints(({ query, mutation }) => ({
    lock: query(readLock),
    hasBiometric: query(({ device }) => device.biometric.available()),
    setPin: mutation(setPin),
    removeLock: mutation(removeLock),
    setBiometric: mutation(setBiometric),
  }));
