import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './run-expo';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|bench|scripts|node_modules\/(sql\.js|idb-keyval|react-native-web))\//;

function checkBundleSources(platform: string): void {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourcePaths: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );

  assert.ok(
    sourcePaths.includes('/src/register-app.tsx'),
    `The ${platform} source map must list /src/register-app.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
    [],
  );
}

console.log(runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]));
PLATFORMS.forEach(checkBundleSources);
console.log('The iOS and Android bundles contain no development code.');
