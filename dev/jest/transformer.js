// Compiles a file as Metro does for a phone. Jest's own cache is by project, so this one lets the projects share the work.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const babelJest = require('babel-jest');

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const TOOLS = hash(readFileSync(module.filename), readFileSync(join(__dirname, '../../package-lock.json')));

function cachedIn(file, make) {
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
  const made = make();
  mkdirSync(dirname(file), { recursive: true });
  // Another worker must never read half a file.
  writeFileSync(`${file}.${process.pid}`, JSON.stringify(made));
  renameSync(`${file}.${process.pid}`, file);
  return made;
}

exports.createTransformer = ({ platform }) => {
  const [ours, library] = [false, true].map((isNodeModule) =>
    babelJest.createTransformer({
      presets: ['babel-preset-expo'],
      babelrc: false,
      configFile: false,
      inputSourceMap: false,
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', supportsReactCompiler: true, platform, isNodeModule },
    }),
  );
  // Outside a production build, `process.env.EXPO_OS` is all that the platform changes in the output.
  const getCacheKey = (source, path, { instrument }) =>
    hash(TOOLS, path, source, instrument, source.includes('EXPO_OS') && platform);
  return {
    canInstrument: true,
    getCacheKey,
    process: (source, path, options) =>
      cachedIn(join(options.config.cacheDirectory, 'suvadi', getCacheKey(source, path, options)), () =>
        (path.includes('node_modules') ? library : ours).process(source, path, options),
      ),
  };
};
