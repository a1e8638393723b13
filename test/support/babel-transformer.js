// Jest keeps one transform cache per project, so it would compile most files three times. This
// wrapper of babel-jest compiles each file once for all projects and workers.

const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');

const { getCachedValue } = require('./shared-cache');

/** A change to one of these files invalidates the whole cache. */
const CONFIGURATION_PATHS = [
  require.resolve('./babel-transformer.js'),
  require.resolve('./babel.config.js'),
  require.resolve('../../babel.config.js'),
  require.resolve('../../package-lock.json'),
];

/** React Compiler is slow, so it skips the layers that ESLint keeps free of React. */
function isReactSource(filePath, rootDirectory) {
  const relativePath = path.relative(rootDirectory, filePath).replaceAll(path.sep, '/');
  return /^src\/(?!db\/|lib\/|stores\/)/.test(relativePath) && !relativePath.includes('.test.');
}

function hashValues(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

/** Compiles as Metro does for Hermes, which keeps classes, generators and async functions native. */
function createBabelTransformer(callerOverrides) {
  return babelJest.createTransformer({
    configFile: require.resolve('./babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', ...callerOverrides },
  });
}

function createTransformer({ platform }) {
  const configurationHash = hashValues(
    CONFIGURATION_PATHS.map((filePath) => readFileSync(filePath)),
  );
  const defaultTransformer = createBabelTransformer({ platform });
  const reactTransformer = createBabelTransformer({ platform, supportsReactCompiler: true });

  function getCacheKey(source, filePath, { instrument }) {
    // Outside production, the output for iOS and Android differs only in the inlined `EXPO_OS`.
    const inlinedPlatform = source.includes('EXPO_OS') ? platform : '';
    return hashValues([configurationHash, filePath, source, inlinedPlatform, instrument]);
  }

  function compileFile(source, filePath, options) {
    const transformer = isReactSource(filePath, options.config.rootDir)
      ? reactTransformer
      : defaultTransformer;
    const cacheKey = getCacheKey(source, filePath, options);
    const entryDirectory = path.join(options.config.cacheDirectory, 'babel-output', cacheKey);
    return getCachedValue(entryDirectory, () => transformer.process(source, filePath, options));
  }

  return { canInstrument: true, getCacheKey, process: compileFile };
}

module.exports = { createTransformer };
