import { findSet } from '@/db/library/sets';

import { readStudyChunk } from './study-chunks';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

async function readChunk(requestedIndex, cards = buildCards(42)) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards, resumeCardId: 'set-1-card-21' });
  return readStudyChunk(
    transaction.database,
    findSet(transaction.database, 'set-1'),
    requestedIndex,
  );
}

test('reads the cards of the last chunk in position order', async () => {
  const { cards } = await readChunk(2);

  expect(cards.map(({ front }) => front)).toEqual(['Question 41', 'Question 42']);
});

test.each([NaN, -1, 0.5, 3])('reads the resume chunk for the index %d', async (requestedIndex) => {
  expect((await readChunk(requestedIndex)).chunkIndex).toBe(1);
});

test.each([
  ['omits a suspended card', [{}, { isSuspended: true }, {}], [0, 2]],
  ['keeps siblings apart', [{ noteId: 'note-1' }, { noteId: 'note-1' }, {}], [0, 2, 1]],
])('%s', async (_, overrides, expectedPositions) => {
  const { cards } = await readChunk(
    0,
    overrides.flatMap((card) => buildCards(1, card)),
  );

  expect(cards.map(({ position }) => position)).toEqual(expectedPositions);
});
