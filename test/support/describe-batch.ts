import path from 'node:path';

import { closeConnections } from './sql-js-connections';
import { listBatchedFiles } from './test-batches';

/** Declares the tests of each file of the batch at `batchPath`, in a block named after the file. */
export function describeBatch(batchPath) {
  // Loading the library registers its `afterEach` cleanup, which must be outside every block.
  if (batchPath.endsWith('.tsx')) jest.requireActual('@testing-library/react-native');

  for (const testPath of listBatchedFiles(batchPath)) {
    describe(path.relative(path.dirname(batchPath), testPath), () => {
      beforeAll(() => {
        jest.useRealTimers();
      });
      afterAll(closeConnections);

      jest.requireActual(testPath);
    });
  }
}
