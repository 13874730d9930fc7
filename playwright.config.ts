import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, phoneContext } from './e2e/support/chromium';

/**
 * A page lives for seconds, so V8 optimises only the hottest code. Without streaming, a process compiles the bundle
 * once for all its pages.
 */
const V8_FLAGS = [
  '--no-turbofan',
  '--invocation-count-for-maglev=10000',
  '--no-script-streaming',
  '--no-flush-bytecode',
  '--single-threaded-gc',
  '--min-semi-space-size=32',
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // A test spends part of its time waiting for frames.
  workers: Math.ceil(availableParallelism() * 1.5),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phoneContext,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: launchOptions(`--js-flags=${V8_FLAGS.join(' ')}`, '--v8-cache-options=none', '--process-per-site'),
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
