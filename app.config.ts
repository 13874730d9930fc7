import type { ExpoConfig } from 'expo/config';

import english from './locales/phone/en.json';
import project from './package.json';

const APP_ID = 'app.suvadi';
const FOREST = '#065f46';
const BUILD_NUMBER = process.env.SUVADI_BUILD_NUMBER ?? '1';
const FONTS = [
  './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  './node_modules/@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf',
  './node_modules/@expo-google-fonts/noto-sans-tamil/600SemiBold/NotoSansTamil_600SemiBold.ttf',
  './node_modules/@expo-google-fonts/noto-sans-tamil/700Bold/NotoSansTamil_700Bold.ttf',
  './node_modules/@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
  './assets/glyphs/Ionicons.ttf',
  './assets/glyphs/MaterialCommunityIcons.ttf',
];

function updates(): ExpoConfig['updates'] {
  const url = process.env.SUVADI_UPDATES_URL;
  const codeSigningCertificate = process.env.SUVADI_UPDATES_CERTIFICATE;
  if (!url) return { enabled: false };
  if (!codeSigningCertificate) {
    throw new Error('SUVADI_UPDATES_URL needs SUVADI_UPDATES_CERTIFICATE, or phones would run unsigned code.');
  }
  return {
    url,
    codeSigningCertificate,
    codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
    // The app does its own checking, so that the switch in Settings can stop it.
    checkAutomatically: 'ON_ERROR_RECOVERY',
    // These replace an id of the install, and the text of the last crash.
    requestHeaders: { 'EAS-Client-ID': '00000000-0000-0000-0000-000000000000', 'Expo-Fatal-Error': 'withheld' },
  };
}

const config: ExpoConfig = {
  name: 'Suvadi',
  slug: 'suvadi',
  version: project.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: FOREST,
  icon: './assets/icon.png',
  locales: { en: './locales/phone/en.json', ta: './locales/phone/ta.json' },
  runtimeVersion: { policy: 'fingerprint' },
  updates: updates(),
  experiments: { reactCompiler: true },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: FOREST,
    },
  },
  ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER, infoPlist: { ...english.ios } },
  plugins: [
    // Changes to one native file run from the last plugin to the first, so this one has the last word.
    './plugins/withoutPush.ts',
    './plugins/withoutICloudBackup.ts',
    './plugins/withoutScannerLogging.ts',
    './plugins/withPermissions.ts',
    './plugins/withAdvanceTextWidth.ts',
    // An app built with Xcode 27 stops at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Built in, so that a launch waits for none of them.
    ['expo-font', { fonts: FONTS }],
    ['expo-sqlite', { useSQLCipher: true }],
    // Its backup rules also keep the database out of Android's phone-to-phone transfer.
    'expo-secure-store',
    'expo-local-authentication',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    // It links CoreMotion whatever its options, so the App Store wants a motion text in locales/phone too.
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: FOREST }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: FOREST }],
    ['./plugins/withDialogColor.ts', { light: '#047857', dark: '#86efac' }],
  ],
};

export default config;
