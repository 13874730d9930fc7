// The real adapters and their libraries' JavaScript, over the fakes in dev/native.
import { mkdtempSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Asset } from 'expo-asset';
import { Linking, Share } from 'react-native';

import { cacheCopy, ExpoDocumentPicker, ExpoLocation, ExpoPrint, ExpoSharing } from '@/dev/native/dialogs';
import { FileSystem, sandbox, uriOf } from '@/dev/native/fileSystem';
import { nativeCrashes } from '@/dev/native/network';
import { notificationCentre } from '@/dev/native/notifications';
import { onAndroid } from '@/dev/native/platform';
import { ExpoLocalAuthentication } from '@/dev/native/security';
import { createPhone } from '@/services/device';

import { runCheck, TITLES } from '.';
import { SAVED_NAME } from './check';

// Jest would turn every font into the number 1.
jest.mock('@expo-google-fonts/noto-sans-tamil/400Regular', () => ({ NotoSansTamil_400Regular: '400Regular' }));
jest.mock('@expo-google-fonts/noto-sans-tamil/700Bold', () => ({ NotoSansTamil_700Bold: '700Bold' }));
jest.spyOn(Asset, 'fromModule').mockImplementation((weight) => ({
  downloadAsync: async () => ({
    localUri: uriOf(require.resolve(`@expo-google-fonts/noto-sans-tamil/${weight}/NotoSansTamil_${weight}.ttf`)),
  }),
}));

const device = createPhone();
const folder = mkdtempSync(join(sandbox, 'picked-'));
const answer = (module, call, value) => jest.spyOn(module, call).mockResolvedValueOnce(value);
jest.spyOn(ExpoLocalAuthentication, 'getEnrolledLevelAsync').mockResolvedValue(3);

const dialogs = [
  jest.spyOn(ExpoSharing, 'shareAsync'),
  jest.spyOn(ExpoPrint, 'print'),
  jest.spyOn(Share, 'share').mockResolvedValue({}),
  jest.spyOn(Linking, 'openURL').mockResolvedValue(),
];

const actions = {
  pickFolder: () => answer(FileSystem, 'pickDirectoryAsync', { uri: uriOf(folder) }),
  pickSaved() {
    const path = join(folder, SAVED_NAME);
    const bytes = readFileSync(path);
    const uri = onAndroid ? uriOf(path) : cacheCopy('DocumentPicker', bytes);
    answer(ExpoDocumentPicker, 'getDocumentAsync', { assets: [{ name: SAVED_NAME, size: bytes.length, uri }] });
  },
  tapNotification: () => notificationCentre.pending.forEach((_, id) => notificationCentre.tap(id)),
  allowLocation() {
    answer(ExpoLocation, 'requestForegroundPermissionsAsync', { granted: true });
    answer(ExpoLocation, 'getCurrentPositionAsync', { coords: { latitude: 1.35, longitude: 103.82 } });
  },
  giveFingerprint: () => answer(ExpoLocalAuthentication, 'authenticateAsync', { success: true }),
  look: () => dialogs.forEach((dialog) => dialog.mockClear()),
};

const user = {
  will: async (action) => actions[action]?.(),
  saw: async (text) => decodeURI(JSON.stringify(dialogs.map(({ mock }) => mock.calls))).includes(text),
};

test.each(TITLES)('%s', async (title) => {
  const applies = onAndroid || !title.includes('lasting folder');
  expect(await runCheck(title, device, user)).toBe(applies ? 'passed' : 'skipped');
  expect(nativeCrashes).toEqual([]);
});
