// The app in dev/phone, which runs the Device contract on a phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { test } from 'node:test';

const PROJECT = 'dev/phone';
const EXPO = resolve('scripts/expo.mjs');
const AUTOLINKING = resolve('node_modules/expo/bin/autolinking');

const run = (cwd: string, ...command: string[]) => execFileSync(process.execPath, command, { cwd, encoding: 'utf8' });
const inBoth = (...command: string[]) => ['.', PROJECT].map((cwd) => JSON.parse(run(cwd, ...command, '--json')));
const exported = (path: string) => JSON.parse(readFileSync(`${PROJECT}/dist/${path}`, 'utf8'));

test("the contract app has an id of its own, so it cannot erase Suvadi's book", () => {
  const [suvadi, checks] = inBoth(EXPO, 'config', '--type', 'prebuild');
  assert.equal(checks.android.package, `${suvadi.android.package}.checks`);
  assert.equal(checks.ios.bundleIdentifier, `${suvadi.ios.bundleIdentifier}.checks`);
});

test("it links Suvadi's native libraries", () => {
  const modules = inBoth(AUTOLINKING, 'search', '--platform', 'android');
  const others = inBoth(AUTOLINKING, 'react-native-config', '--platform', 'android');
  const [suvadi, checks] = modules.map((found, index) =>
    Object.keys({ ...found, ...others[index].dependencies }).sort(),
  );
  assert.ok(suvadi!.includes('expo-sqlite') && suvadi!.includes('react-native-tcp-socket'));
  assert.deepEqual(checks, suvadi);
});

test('it bundles the suite and the real adapters for Android, with no stand-in', () => {
  run(PROJECT, EXPO, 'export', '--platform', 'android', '--source-maps', '--no-bytecode');
  const sources: string = exported(`${exported('metadata.json').fileMetadata.android.bundle}.map`).sources.join();
  for (const needed of ['contract/storage.ts', 'services/device/storage.ts'])
    assert.ok(sources.includes(needed), needed);
  assert.equal(sources.match(/dev\/(standIns|native|node|browser)\//), null);
});
