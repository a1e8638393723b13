import { findCard, listCards } from './cards';
import { insertCards } from './insert-cards';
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
