const SOURCE = '\\.[jt]sx?$';
const SHIPPED_UNCOMPILED = ['@gorhom', '@reduxjs', 'immer', 'react-redux', 'uuid'];
const NOT_OURS = ['<rootDir>/(e2e|(dev/phone/)?(android|ios)|dist|dev/dist|bench/node_modules)/'];

const babel = (caller) => ['babel-jest', { caller, presets: ['babel-preset-expo'] }];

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
  transform: {
    [SOURCE]: babel({ name: 'metro', bundler: 'jest', platform: 'web', isServer: true }),
  },
};

/** Screens and adapters: React Native as it is built for one platform. */
function phone(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    modulePathIgnorePatterns: NOT_OURS,
    sandboxInjectedGlobals,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/native/setup.ts'],
    transform: { [SOURCE]: babel({ ...transform[SOURCE][1].caller, supportsReactCompiler: true }) },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${SHIPPED_UNCOMPILED.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [logic, phone('android'), phone('ios')],
  // A first run compiles React Native inside the first test that renders.
  testTimeout: 480_000,
};
