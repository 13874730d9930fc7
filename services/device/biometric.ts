import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { Biometric } from '@/types/device/security';

const UNAVAILABLE: LocalAuthenticationError[] = ['not_available', 'not_enrolled', 'passcode_not_set', 'lockout'];

export const biometric: Biometric = {
  available: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  async authenticate({ prompt, cancel }) {
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      biometricsSecurityLevel: 'strong',
      // The family knows the phone's own passcode, so the only way round is the app's PIN.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    if (result.success) return 'ok';
    return UNAVAILABLE.includes(result.error) ? 'unavailable' : 'failed';
  },
};
