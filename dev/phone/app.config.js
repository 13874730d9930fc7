// Suvadi's own native settings under another id. The checks erase their app's data, and so must never run as Suvadi.
const tsx = require('tsx/cjs/api');

const suvadi = tsx.require('../../app.config.ts', `${__dirname}/app.config.js`).default;
const config = JSON.parse(JSON.stringify(suvadi).replaceAll('"./', '"../../'));
const id = `${config.android.package}.checks`;

module.exports = {
  ...config,
  name: 'Suvadi checks',
  slug: 'suvadi-checks',
  locales: {},
  updates: { enabled: false },
  android: { ...config.android, package: id },
  ios: { ...config.ios, bundleIdentifier: id },
};
