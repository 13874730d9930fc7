const { getDefaultConfig } = require('expo/metro-config');

const REACT = ['react', 'react/jsx-runtime', 'react/jsx-dev-runtime', 'react/compiler-runtime', 'react-native'];
/** Inlined, each of these is bundled twice: as a module and as CommonJS. */
const REDUX = ['@reduxjs/toolkit', 'immer', 'redux', 'reselect'];

const config = getDefaultConfig(__dirname);
// A module runs when it is first used, so a launch waits only for what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true, nonInlinedRequires: [...REACT, ...REDUX] },
});

module.exports = config;
