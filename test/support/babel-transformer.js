// Jest keeps one transform cache per project, so it would compile most files three times. This
// wrapper of babel-jest compiles each file once for all projects and workers.

const path = require('node:path');

const babelJest = require('babel-jest');

const { getCachedValue } = require('./shared-cache');

/** Compiles as Metro does for Hermes, which keeps classes, generators and async functions native. */
function createBabelTransformer(callerOverrides) {
  return babelJest.createTransformer({
    configFile: require.resolve('./babel.config.js'),
    caller: {
      name: 'metro',
      bundler: 'jest',
      engine: 'hermes',
      platform: 'ios',
      ...callerOverrides,
    },
  });
}

const defaultTransformer = createBabelTransformer({});
const androidTransformer = createBabelTransformer({ platform: 'android' });

function selectTransformer(source, { platform }) {
  // Outside production, the output for iOS and Android differs only in the inlined `EXPO_OS`.
  if (platform === 'android' && source.includes('EXPO_OS')) return androidTransformer;
  return defaultTransformer;
}

/** Omits `configString`, the only part of babel-jest's key that identifies the project. */
function getCacheKey(source, filePath, options) {
  const transformer = selectTransformer(source, options.transformerConfig);
  return transformer.getCacheKey(source, filePath, { ...options, configString: '' });
}

function compileFile(source, filePath, options) {
  const transformer = selectTransformer(source, options.transformerConfig);
  const cacheKey = getCacheKey(source, filePath, options);
  const entryDirectory = path.join(options.config.cacheDirectory, 'babel-output', cacheKey);
  return getCachedValue(entryDirectory, () => transformer.process(source, filePath, options));
}

module.exports = { canInstrument: true, getCacheKey, process: compileFile };
