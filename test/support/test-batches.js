// Jest loads React Native again for each test file, which takes seconds. A `batch-N.test.tsx` file
// therefore runs several test files of its directory in one module registry. A batched file must
// not call `jest.mock`, and must restore each spy on a shared module.

const { readdirSync } = require('node:fs');
const path = require('node:path');

function isBatchFile(filePath) {
  return /^batch-\d+\.test\.tsx$/.test(path.basename(filePath));
}

/** Returns the test files of `batchPath`. A directory's batches divide its files round-robin. */
function listBatchedFiles(batchPath) {
  const directory = path.dirname(batchPath);
  const testPaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.test.tsx'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
  const batchPaths = testPaths.filter(isBatchFile);
  return testPaths
    .filter((testPath) => !isBatchFile(testPath))
    .filter((_, index) => batchPaths[index % batchPaths.length] === batchPath);
}

module.exports = { isBatchFile, listBatchedFiles };
