import { srsStates } from '@/db/schema/library';
import { runSteps } from '@/lib/jobs/steps';

import { reorderCardsInSteps } from './card-order';
import { listCards } from './cards';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { moveCards } from '../../../test/support/stepped-writes';
import { createTestTransaction } from '../../../test/support/test-transaction';

function listCardIds({ database }, setId) {
  return listCards(database, setId, 1000).map(({ id }) => id);
}

async function seedTwoSets(cards = buildCards(3)) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards });
  seedSet(transaction, { id: 'set-2', cards: buildCards(1) });
  return transaction;
}

test('appends moved cards to the target set in position order', async () => {
  const transaction = await seedTwoSets();

  moveCards(transaction, ['set-1-card-3', 'set-1-card-1'], 'set-2');

  expect(listCardIds(transaction, 'set-2')).toEqual([
    'set-2-card-1',
    'set-1-card-1',
    'set-1-card-3',
  ]);
});

test('keeps that order across batches', async () => {
  const transaction = await seedTwoSets(buildCards(300));

  moveCards(transaction, listCardIds(transaction, 'set-1').reverse(), 'set-2');

  expect(listCards(transaction.database, 'set-2', 2, 250)).toMatchObject([
    { id: 'set-1-card-250', position: 250 },
    { id: 'set-1-card-251', position: 251 },
  ]);
});

test('leaves the other cards in the source set', async () => {
  const transaction = await seedTwoSets();

  moveCards(transaction, ['set-1-card-3', 'set-1-card-1'], 'set-2');

  expect(listCardIds(transaction, 'set-1')).toEqual(['set-1-card-2']);
});

test('carries the review state of a moved card to the target set', async () => {
  const transaction = await seedTwoSets(buildCards(1, { srs: { reps: 3, dueAt: 5000 } }));

  moveCards(transaction, ['set-1-card-1'], 'set-2');

  expect(transaction.database.select().from(srsStates).all()).toMatchObject([
    { setId: 'set-2', reps: 3, dueAt: 5000 },
  ]);
});

test('reorders cards on their existing positions', async () => {
  const transaction = await seedTwoSets(
    [0, 4, 9].flatMap((position) => buildCards(1, { position })),
  );

  runSteps(reorderCardsInSteps(transaction, 'set-1', ['set-1-card-3'], 'top'));

  expect(listCards(transaction.database, 'set-1', 10)).toMatchObject([
    { id: 'set-1-card-3', position: 0 },
    { id: 'set-1-card-1', position: 4 },
    { id: 'set-1-card-2', position: 9 },
  ]);
});

test('returns the new index of the first reordered card', async () => {
  const transaction = await seedTwoSets();

  expect(runSteps(reorderCardsInSteps(transaction, 'set-1', ['set-1-card-1'], 'down'))).toBe(1);
});
