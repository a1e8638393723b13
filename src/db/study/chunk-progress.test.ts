import { isChunkFinished } from './chunk-progress';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test.each([
  ['only studied cards', 0, true],
  ['one unstudied card', 1, false],
  ['only scheduled cards', 2, true],
])('checks a chunk with %s', async (_, chunkIndex, isExpectedFinished) => {
  const transaction = await createTestTransaction();
  seedSet(transaction, {
    cards: [
      ...buildCards(9, { stage: 'studied' }),
      ...buildCards(1),
      ...buildCards(2, { srs: {} }),
    ],
  });

  expect(isChunkFinished(transaction.database, 'set-1', chunkIndex, 5)).toBe(isExpectedFinished);
});
