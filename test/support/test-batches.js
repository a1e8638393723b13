// Jest evaluates every module again for each test file, and V8 optimizes them again. A `batch-N`
// test file therefore runs the test files below its directory in one module registry. A batched
// file must not call `jest.mock`, and must restore each spy on a shared module.

const { readdirSync } = require('node:fs');
const path = require('node:path');

function isBatchFile(filePath) {
  return /^batch-\d+\.test\.tsx?$/.test(path.basename(filePath));
}

/** Returns the test files of `batchPath`. A directory's batches divide its files round-robin. */
function listBatchedFiles(batchPath) {
  const directory = path.dirname(batchPath);
  const testPaths = readdirSync(directory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith(`.test${path.extname(batchPath)}`))
    .sort()
    .map((relativePath) => path.join(directory, relativePath));
  const batchPaths = testPaths.filter(isBatchFile);
  return testPaths
    .filter((testPath) => !isBatchFile(testPath))
    .filter((_, index) => batchPaths[index % batchPaths.length] === batchPath);
}

module.exports = { isBatchFile, listBatchedFiles };
