const { isBatchFile, listBatchedFiles } = require('./test-batches');

/** Jest's `filter`: a selected file runs on its own unless its batch is selected too. */
module.exports = function filterBatchedTests(testPaths) {
  const batchedPaths = new Set(testPaths.filter(isBatchFile).flatMap(listBatchedFiles));
  const remainingPaths = testPaths.filter((testPath) => !batchedPaths.has(testPath));
  return { filtered: remainingPaths.map((testPath) => ({ test: testPath })) };
};
