import { findContinuation } from './continuation';
import { buildCards, KNOWN_CARD, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

const TODAY_KEY = '2027-03-01';
const FINISHED_SET = { id: 'finished', lastStudiedAt: 3000, cards: buildCards(2, KNOWN_CARD) };

test.each([
  [
    'resumes the latest unfinished set',
    [{ id: 'recent', lastStudiedAt: 2000 }, { id: 'old', lastStudiedAt: 1000 }, FINISHED_SET],
    { kind: 'resume', scopeId: 'recent' },
  ],
  [
    'keeps the mode and the chunk of the resume point',
    [{ lastStudiedAt: 1000, resumeMode: 'adaptive', resumeCardId: 'set-1-card-22' }],
    { mode: 'adaptive', chunkIndex: 1 },
  ],
  [
    'starts the newest set with cards when none is in progress',
    [FINISHED_SET, { id: 'old' }, { id: 'recent' }, { id: 'empty', cards: [] }],
    { kind: 'start', scopeId: 'recent' },
  ],
  ['restarts a finished set when there is no other', [FINISHED_SET], { kind: 'restart' }],
])('%s', async (_, setOptions, expectedContinuation) => {
  const transaction = await createTestTransaction();
  for (const options of setOptions) seedSet(transaction, { cards: buildCards(25), ...options });

  expect(findContinuation(transaction.database, TODAY_KEY)).toMatchObject(expectedContinuation);
});

test('finds nothing in a library without cards', async () => {
  const transaction = await createTestTransaction();
  seedSet(transaction);

  expect(findContinuation(transaction.database, TODAY_KEY)).toBeUndefined();
});
