const SOURCE = '\\.[jt]sx?$';
const SHIPPED_UNCOMPILED = ['@gorhom', '@reduxjs', 'immer', 'react-redux', 'uuid'];
const NOT_OURS = ['<rootDir>/(e2e|(dev/phone/)?(android|ios)|dist|dev/dist|bench/node_modules)/'];

const compiledFor = (platform) => ({ [SOURCE]: ['<rootDir>/dev/jest/transformer.js', { platform }] });

/** Looking a global up in Jest's sandbox is slow, so these are handed to each module. */
const sandboxInjectedGlobals = [
  'Array',
  'BigInt',
  'Boolean',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'Symbol',
  'Uint8Array',
];

/** Rules and services: plain Node, with none of React Native loaded. */
const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  modulePathIgnorePatterns: NOT_OURS,
  sandboxInjectedGlobals,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: compiledFor('android'),
};

/** Screens and adapters: React Native as it is built for one platform. */
function phone(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    modulePathIgnorePatterns: NOT_OURS,
    // react-native-svg has a class named Symbol.
    sandboxInjectedGlobals: sandboxInjectedGlobals.filter((name) => name !== 'Symbol'),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/native/setup.ts'],
    transform: compiledFor(platform),
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${SHIPPED_UNCOMPILED.join('|')}|`),
    ),
  };
}

// The workers start with these. Every core is busy, so helper threads only add to the cost of collecting garbage.
process.execArgv.push('--min-semi-space-size=64', '--max-semi-space-size=64', '--single-threaded-gc');

module.exports = {
  projects: [logic, phone('android'), phone('ios')],
  // By default Jest leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/dev/jest/sequencer.js',
  // A first run compiles React Native inside the first test that renders.
  testTimeout: 480_000,
};
