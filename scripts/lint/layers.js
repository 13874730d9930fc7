// Calls go one way: screen → hook → endpoint → service → rules and SQL.
const folders = (...names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;
const packages = (...names) => `^(${names.join('|')})(/|$)`;

const INTERFACE = ['app', 'components', 'context', 'hooks'];

const tooling = {
  regex: `${folders('dev', 'e2e', 'bench', 'scripts')}|^\\./dev/|^node:`,
  message: 'This does not exist on a phone. Only dev/, tests, e2e/ and bench/ may import it.',
};

const nativeModules = {
  regex: packages(
    'expo-(asset|camera|contacts|crypto|document-picker|file-system|keep-awake|local-authentication|location)',
    'expo-(image-manipulator|notifications|print|screen-capture|secure-store|sharing|sqlite|updates)',
    '@react-native-community/(datetimepicker|netinfo)',
    'react-native-tcp-socket',
  ),
  message: 'Only services/device/ imports this. Ask the Device.',
};

const adapters = { regex: folders('services/device'), message: 'Only index.ts builds the real Device.' };

const phoneApis = {
  regex: '^react-native$',
  importNames: ['AppState', 'BackHandler', 'Linking', 'Share'],
  message: 'Ask the Device.',
};

const services = {
  regex: folders('services'),
  allowTypeImports: true,
  message: 'Reach a service through an endpoint in store/, or a hook.',
};

const react = {
  regex: '^(react|expo)(-|/|$)|^@(react-|expo|reduxjs/|gorhom/)',
  message: 'Services, rules and the schema are plain TypeScript, with no React.',
};

const above = (...names) => ({ regex: folders(...names), message: 'Calls go one way, and this layer is above.' });

function layer(files, ...patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

const within = (...names) => names.map((name) => `${name}/**/*.{ts,tsx}`);
const everywhere = [tooling, nativeModules, adapters, phoneApis];

// For a file that several entries match, the last one holds.
module.exports = [
  layer(['**/*.{ts,tsx}'], ...everywhere),
  layer(['index.ts'], tooling, nativeModules),
  layer(within('app', 'components'), ...everywhere, services),
  layer(['app/App.tsx'], ...everywhere),
  layer(within('store'), ...everywhere, above(...INTERFACE)),
  layer(within('services'), ...everywhere, react, above(...INTERFACE, 'store')),
  layer(within('services/device'), tooling, above('app', 'store')),
  layer(within('rules', 'schema'), ...everywhere, react, above(...INTERFACE, 'store', 'services')),
];
