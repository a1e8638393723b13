import { listHardestCards } from './hardest-cards';
import {
  buildCards,
  KNOWN_CARD,
  MISSED_CARD,
  seedSet,
} from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

async function listMissCounts(cards) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards });
  return listHardestCards(transaction.database).map(({ missCount }) => missCount);
}

test('lists the five cards with the most misses', async () => {
  const cards = [0b00001, 0b11000, 0b11111, 0b00111, 0b01111, 0b00011].flatMap((missBitmask) =>
    buildCards(1, { ...MISSED_CARD, missBitmask }),
  );

  expect(await listMissCounts(cards)).toEqual([5, 4, 3, 2, 2]);
});

test('omits a card that is no longer weak', async () => {
  expect(await listMissCounts(buildCards(1, { ...KNOWN_CARD, missBitmask: 0b10 }))).toEqual([]);
});

test('omits a suspended card', async () => {
  expect(await listMissCounts(buildCards(1, { ...MISSED_CARD, isSuspended: true }))).toEqual([]);
});
