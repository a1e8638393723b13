import { getChunkMasteryCounts } from './chunk-progress';
import {
  buildCards,
  KNOWN_CARD,
  MISSED_CARD,
  seedSet,
} from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test('counts the levels of one chunk without its suspended cards', async () => {
  const transaction = await createTestTransaction();
  seedSet(transaction, {
    cards: [
      ...buildCards(6, KNOWN_CARD),
      ...buildCards(2, MISSED_CARD),
      ...buildCards(1, { isSuspended: true }),
      ...buildCards(4),
    ],
  });

  const counts = getChunkMasteryCounts(transaction.database, 'set-1', 1, 5);

  expect(counts).toEqual({ known: 1, learning: 2, new: 1 });
});
