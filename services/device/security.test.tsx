import { appSwitcher, ExpoLocalAuthentication, ExpoSecureStore, keychain } from '@/dev/native/security';

import { biometric } from './biometric';
import { keystore, passphraseStore } from './keystore';
import { privacy } from './privacy';

test('the key stays on this phone, and no fingerprint guards it', async () => {
  expect(await keystore.read()).toBeNull();
  await keystore.save('key');
  expect(await keystore.read()).toBe('key');
  expect([...keychain.values()][0].options).toEqual({
    keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  await passphraseStore.save('words');
  await keystore.forget();
  expect([await keystore.read(), await passphraseStore.read()]).toEqual([null, 'words']);
});

test.each([
  [{ success: true }, 'ok'],
  [{ success: false, error: 'user_cancel' }, 'failed'],
  [{ success: false, error: 'lockout' }, 'unavailable'],
])("a fingerprint's %j is %s, and the phone's passcode is not offered", async (answer, result) => {
  const native = jest.spyOn(ExpoLocalAuthentication, 'authenticateAsync').mockResolvedValue(answer);
  expect(await biometric.authenticate({ prompt: 'திற', cancel: 'வேண்டாம்' })).toBe(result);
  expect(native.mock.lastCall[0]).toMatchObject({
    promptMessage: 'திற',
    cancelLabel: 'வேண்டாம்',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
});

test('hides the app in the switcher by the call that this platform has', async () => {
  await privacy.hideInSwitcher(true);
  // The phone gives the running app a new window.
  appSwitcher.hidden = false;
  await privacy.hideInSwitcher(true);
  expect(appSwitcher.hidden).toBe(true);
  await privacy.hideInSwitcher(false);
  expect(appSwitcher.hidden).toBe(false);
});
