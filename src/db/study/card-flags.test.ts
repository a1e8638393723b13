import { getCommonFlags } from './card-flags';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test.each([
  [[], false],
  [['set-1-card-1', 'set-1-card-2'], true],
  [['set-1-card-1', 'set-1-card-3'], false],
  [['set-1-card-3', 'set-1-card-1'], false],
])('reports whether all of %j are starred', async (cardIds, isStarred) => {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards: [...buildCards(2, { isStarred: true }), ...buildCards(1)] });

  expect(getCommonFlags(transaction.database, cardIds)).toEqual({ isStarred, isSuspended: false });
});
