import { createFolder } from './folders';
import { listFolderSummaries } from './library-summary';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test('sums the card counts of the sets in a folder', async () => {
  const transaction = await createTestTransaction();
  seedSet(transaction, { id: 'set-1', cards: buildCards(2) });
  seedSet(transaction, { id: 'set-2', cards: buildCards(3) });

  expect(listFolderSummaries(transaction.database)).toMatchObject([
    { cardCount: 5, sets: [{ cardCount: 2 }, { cardCount: 3 }] },
  ]);
});

test('includes a folder without sets', async () => {
  const transaction = await createTestTransaction();
  createFolder(transaction, 'French');

  expect(listFolderSummaries(transaction.database)).toMatchObject([
    { name: 'French', cardCount: 0, sets: [] },
  ]);
});
