import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { exportBundles, MAKES_BYTECODE, PLATFORMS } from './exportBundles';

const FOLDER = 'dist/phones';
const HERMES_MAGIC = 'c61fbc03c103191f';
const MOST_ANDROID_BYTES = 8_000_000;
const NOT_FOR_PHONES =
  /^\/(dev|e2e|bench|scripts)\/|\.test\.tsx?$|\/node_modules\/(@evolu|better-sqlite3[^/]*|expo-router|react-dom|react-native-web)\//;

const megabytes = (paths: string[]) =>
  (paths.reduce((bytes, path) => bytes + statSync(join(FOLDER, path)).size, 0) / 1e6).toFixed(1);

const exported = exportBundles(FOLDER);

for (const platform of PLATFORMS) {
  const { bundle, assets } = exported[platform];

  test(`the ${platform} bundle is Hermes bytecode`, { skip: !MAKES_BYTECODE }, () => {
    assert.equal(readFileSync(join(FOLDER, bundle)).toString('hex', 0, 8), HERMES_MAGIC);
  });

  test(`the ${platform} bundle has the real adapters and no stand-in`, (context) => {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(join(FOLDER, `${bundle}.map`), 'utf8'));
    for (const needed of ['/index.ts', '/services/device/storage.ts']) assert.ok(sources.includes(needed), needed);
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
    );
    context.diagnostic(
      `${platform}: ${megabytes([bundle])} MB of code, ${megabytes(assets.map(({ path }) => path))} MB of assets`,
    );
  });
}

test(`the Android bytecode is at most ${MOST_ANDROID_BYTES / 1e6} MB`, { skip: !MAKES_BYTECODE }, () => {
  const { size } = statSync(join(FOLDER, exported.android.bundle));
  assert.ok(size <= MOST_ANDROID_BYTES, `It is ${size} bytes.`);
});
