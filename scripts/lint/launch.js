// A module runs when one of its named imports is first used. These rules keep a launch to what Home needs.
const importing = (name) => `:has(ImportSpecifier[imported.name=${name}])`;

module.exports = {
  files: ['{app,components,context,hooks,locales,rules,services,store}/**/*.{ts,tsx}'],
  // It gathers only the areas' lists of names.
  ignores: ['app/screens.ts'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector: 'ExportAllDeclaration[exportKind=value]',
        message: '`export *` runs the module at once. Export its names, and it runs when one is first used.',
      },
      {
        selector: `ImportDeclaration${importing('GestureDetector')}:not(${importing('GestureHandlerRootView')})`,
        message: 'The app has no root of gestures, so a screen with a gesture needs its own GestureHandlerRootView.',
      },
    ],
  },
};
