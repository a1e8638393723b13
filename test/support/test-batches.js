// Jest evaluates every module again for each test file, and V8 optimizes them again. Each project
// therefore has a batch file, which runs many test files in one module registry. A batched file
// must not call `jest.mock`, and must restore each spy on a shared module.

const { readdirSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(require.resolve('../../package.json'));

const DIRECTORIES_BY_BATCH_NAME = {
  'unit-batch.test.ts': ['src/lib', 'src/db', 'src/stores', 'dev/sample-data', 'test'],
  'ios-batch.test.tsx': ['test/acceptance', 'test/platform', 'test/screens'],
  'android-batch.test.tsx': ['test/acceptance', 'test/platform'],
};

function isBatchFile(filePath) {
  return path.basename(filePath) in DIRECTORIES_BY_BATCH_NAME;
}

/** Returns the test files in the directories of `batchPath` that have the same extension. */
function listBatchedFiles(batchPath) {
  const suffix = `.test${path.extname(batchPath)}`;
  return DIRECTORIES_BY_BATCH_NAME[path.basename(batchPath)]
    .flatMap((directory) => listFiles(path.join(ROOT_DIRECTORY, directory)))
    .filter((filePath) => filePath.endsWith(suffix) && !isBatchFile(filePath));
}

function listFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .sort()
    .map((relativePath) => path.join(directory, relativePath));
}

module.exports = { ROOT_DIRECTORY, isBatchFile, listBatchedFiles };
