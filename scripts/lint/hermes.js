// What Node and Chromium have but a phone's engine lacks. No test would notice these, so the linter does.
const message = 'Hermes, the engine on a phone, lacks this.';

const members = (object, ...properties) => properties.map((property) => ({ object, property, message }));
const methods = (...properties) => properties.map((property) => ({ property, message }));

module.exports = {
  'no-restricted-properties': [
    'error',
    ...methods('toSorted', 'toBase64', 'toHex', 'formatToParts'),
    ...members('Object', 'groupBy'),
    ...members('Map', 'groupBy'),
    ...members('Array', 'fromAsync'),
    ...members('Uint8Array', 'fromBase64', 'fromHex'),
    ...members('Intl', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'),
    ...members('Intl', 'supportedValuesOf'),
    { object: 'Intl', property: 'NumberFormat', message: 'Phones round and group differently. Use rules/.' },
  ],
  'no-restricted-globals': [
    'error',
    ...['Temporal', 'Buffer', 'document', 'localStorage'].map((name) => ({ name, message })),
    { name: 'crypto', message: `${message} Use device.crypto.` },
    { name: '__DEV__', message: 'The app is the same everywhere. Stand-ins are handed in from dev/.' },
  ],
};
