import path from 'node:path';

// This import registers the library's `afterEach` cleanup, which must be outside every block.
import '@testing-library/react-native';

import { listBatchedFiles } from './test-batches';

/** Declares the tests of each file of the batch at `batchPath`, in a block named after the file. */
export function describeBatch(batchPath) {
  for (const testPath of listBatchedFiles(batchPath)) {
    describe(path.basename(testPath), () => {
      jest.requireActual(testPath);
    });
  }
}
