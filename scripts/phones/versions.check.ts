// Offline, `expo install --check` passes whatever is installed.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import expected from 'expo/bundledNativeModules.json';

import { dependencies } from '@/package.json';

const installed = (name: string): string =>
  JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).version;

/** As much of a version as the range fixes: its major for ^, its minor too for ~, and otherwise all of it. */
const series = (version: string, range: string) =>
  version.replace(/^[~^]/, '').split('.', { '^': 1, '~': 2 }[range[0]!]).join('.');

test('each native package is of the release series that this Expo SDK names', () => {
  const ours = Object.entries(expected).filter(([name]) => name in dependencies);
  assert.ok(ours.length > 0);
  assert.deepEqual(
    ours.filter(([name, range]) => series(installed(name), range) !== series(range, range)),
    [],
  );
});
