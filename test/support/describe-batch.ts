import path from 'node:path';

import { closeConnections } from './sql-js-connections';
import { listBatchedFiles, ROOT_DIRECTORY } from './test-batches';

/** Reports a file that throws on load as one failed test, so that the other files still run. */
function loadTestFile(testPath) {
  try {
    jest.requireActual(testPath);
  } catch (error) {
    test('loads', () => {
      throw error;
    });
  }
}

/** Declares the tests of each file of the batch at `batchPath`, in a block named after the file. */
export function describeBatch(batchPath) {
  // Loading the library registers its `afterEach` cleanup, which must be outside every block.
  if (batchPath.endsWith('.tsx')) jest.requireActual('@testing-library/react-native');

  for (const testPath of listBatchedFiles(batchPath)) {
    describe(path.relative(ROOT_DIRECTORY, testPath), () => {
      beforeAll(() => {
        jest.useRealTimers();
      });
      afterAll(closeConnections);

      loadTestFile(testPath);
    });
  }
}
