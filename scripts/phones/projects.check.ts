import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { FONTS } from '@/constants/fonts';

import { prebuild } from './prebuild';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const EXPO_PLIST = 'ios/Suvadi/Supporting/Expo.plist';

const found = (text: string, pattern: RegExp) =>
  [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]!))].sort();

/** Gradle merges these into the app's own at build time. */
const libraryManifests = () =>
  Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .filter(Boolean)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));

const read = prebuild();
const manifest = read(MANIFEST);

test('SQLCipher is on', () => {
  assert.match(read('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
  assert.equal(JSON.parse(read('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher'], 'true');
});

test('each font is built in, under the names that the screens ask for', () => {
  for (const [file, postScriptName] of Object.entries(FONTS)) {
    // A font spells its names in UTF-16.
    assert.ok(read(`android/app/src/main/assets/fonts/${file}.ttf`).includes([...postScriptName].join('\0')), file);
    assert.ok(read('ios/Suvadi/Info.plist').includes(`<string>${file}.ttf</string>`), file);
    assert.ok(read('ios/Suvadi.xcodeproj/project.pbxproj').includes(`${file}.ttf in Resources`), file);
  }
});

test('system backups are off', () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.match(read('ios/Suvadi/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.doesNotMatch(read('ios/Suvadi/Info.plist'), /UIFileSharingEnabled/);
});

test('Android gets only the permissions in use', () => {
  const asked = found([manifest, ...libraryManifests()].join(), /<uses-permission\s[^>]*android:name="([^"]+)"/g);
  const blocked = found(manifest, /<uses-permission android:name="([^"]+)" tools:node="remove"/g);
  assert.deepEqual(
    asked.filter((name) => !blocked.includes(name)).map((name) => name.replace('android.permission.', '')),
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ],
  );
});

test('iOS explains each permission that its libraries link, in Tamil and English, and gets no push', () => {
  const uses = ['Camera', 'FaceID', 'LocalNetwork', 'LocationWhenInUse', 'Motion'];
  const strings = (language: string) => read(`ios/Suvadi/Supporting/${language}.lproj/InfoPlist.strings`);
  assert.deepEqual(found(read('ios/Suvadi/Info.plist'), /NS(\w+)UsageDescription/g), uses);
  assert.deepEqual(found(strings('en'), /NS(\w+)UsageDescription = "Suvadi /g), uses);
  assert.deepEqual(found(strings('ta'), /NS(\w+)UsageDescription = "\p{Script=Tamil}/gu), uses);
  assert.doesNotMatch(read('ios/Suvadi/Suvadi.entitlements'), /<key>/);
});

test('iOS starts from a scene', () => {
  assert.match(read('ios/Suvadi/Info.plist'), /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
  assert.match(read('ios/Suvadi/AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(read('ios/Suvadi/AppDelegate.swift'), /startReactNative/);
});

test('Android draws text as wide as React Native measures it', () => {
  const styles = read('android/app/src/main/res/values/styles.xml');
  const itemsOf = (name: string) => new RegExp(`<style name="${name}".*?</style>`, 's').exec(styles)![0];
  assert.match(itemsOf('AppTheme'), /"android:textViewStyle">@style\/AppTextView</);
  assert.match(itemsOf('AppTextView'), /"android:useBoundsForWidth"[^>]*>false</);
});

test("the QR reader's log upload and download are removed", () => {
  assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
  assert.match(manifest, /mlkit\.vision\.DEPENDENCIES" tools:node="remove"/);
});

test('a phone set to Tamil calls the app சுவடி', () => {
  assert.match(read('android/app/src/main/res/values-b+ta/strings.xml'), /"app_name">"சுவடி"/);
  assert.match(read('ios/Suvadi/Supporting/ta.lproj/InfoPlist.strings'), /CFBundleDisplayName = "சுவடி"/);
});

test('updates are off without an address', () => {
  assert.match(manifest, /updates\.ENABLED" android:value="false"/);
  assert.match(read(EXPO_PLIST), /EXUpdatesEnabled<\/key>\s*<false/);
});

const SUVADI_UPDATES_URL = 'https://localhost/suvadi/manifest';

test('an update address without a certificate fails the build', () => {
  assert.throws(() => prebuild({ SUVADI_UPDATES_URL }), /unsigned code/);
});

test('with both, updates are signed, carry no install id, and are not checked natively at launch', () => {
  const signed = prebuild(
    { SUVADI_UPDATES_URL, SUVADI_UPDATES_CERTIFICATE: 'owner.pem' },
    { 'owner.pem': 'THE CERTIFICATE' },
  );
  for (const file of [signed(MANIFEST), signed(EXPO_PLIST)]) {
    for (const text of [SUVADI_UPDATES_URL, 'THE CERTIFICATE', 'ERROR_RECOVERY_ONLY'])
      assert.ok(file.includes(text), text);
    assert.match(file, /EAS-Client-ID\D+00000000-0000-0000-0000-000000000000/);
    assert.match(file, /Expo-Fatal-Error\D+withheld/);
  }
});
