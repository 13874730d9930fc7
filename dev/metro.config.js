const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this project root, and would not refresh otherwise.
config.watchFolders = [dirname(__dirname)];
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;

module.exports = config;
