const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const hermes = require('./scripts/lint/hermes');
const launch = require('./scripts/lint/launch');
const layers = require('./scripts/lint/layers');

/** Code that runs on a computer, never on a phone. */
const TOOLING = ['{dev,e2e,bench,scripts,plugins}/**', '**/*.test.{ts,tsx}', '*.config.{js,ts}'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dev/phone/{android,ios}', '**/dist', '**/.expo', 'dev/public', 'test-results']),
  expo,
  {
    // These read every imported module, which is slow, and the type check already covers them.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  { files: ['**/*.{ts,tsx}'], ignores: TOOLING, rules: { 'no-console': 'error', ...hermes } },
  launch,
  layers.map((layer) => ({ ...layer, ignores: TOOLING })),
]);
