import { srsStates } from '@/db/schema/library';

import { findCard, listCardPreviews, listCards } from './cards';
import { insertCards } from './insert-cards';
import { updateCardText } from './update-note';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

async function seedCards(cards) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards });
  return transaction;
}

test('appends a card after the highest position', async () => {
  const transaction = await seedCards(buildCards(1, { position: 7 }));

  insertCards(transaction, 'set-1', [{ front: 'Vacuole', back: '' }]);

  expect(findCard(transaction.database, 'id-1')).toMatchObject({ front: 'Vacuole', position: 8 });
});

test('lists the cards after an offset', async () => {
  const { database } = await seedCards(buildCards(5));

  expect(listCards(database, 'set-1', 2, 2)).toMatchObject([
    { front: 'Question 3' },
    { front: 'Question 4' },
  ]);
});

test('cuts a preview to 300 characters', async () => {
  const { database } = await seedCards([{ front: 'Psalm', back: 'é'.repeat(4000) }]);

  expect(listCardPreviews(database, 'set-1', 1)[0].back).toHaveLength(300);
});

test('refreshes the search text of an edited card', async () => {
  const transaction = await seedCards(buildCards(1));

  updateCardText(transaction, 'set-1-card-1', { front: 'Élève', back: 'Pupil' });

  expect(findCard(transaction.database, 'set-1-card-1').searchText).toMatch(/^eleve\spupil$/);
});

test('keeps the review state of an edited card', async () => {
  const transaction = await seedCards(buildCards(1, { srs: { reps: 3, dueAt: 5000 } }));

  updateCardText(transaction, 'set-1-card-1', { front: 'Nucleus', back: '' });

  expect(transaction.database.select().from(srsStates).all()).toMatchObject([
    { reps: 3, dueAt: 5000 },
  ]);
});
