import { setCardsSuspended } from '@/db/study/card-flags';

import {
  countDueCards,
  countDueCardsBySet,
  countDueCardsUpToLimit,
  countDueSets,
} from './due-counts';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

async function seedLibrary() {
  const transaction = await createTestTransaction();
  seedSet(transaction, {
    id: 'overdue',
    cards: buildCards(2, { srs: { dueAt: transaction.now - 1 } }),
  });
  seedSet(transaction, {
    id: 'due-now',
    cards: buildCards(1, { srs: { dueAt: transaction.now } }),
  });
  seedSet(transaction, {
    id: 'due-later',
    cards: buildCards(4, { srs: { dueAt: transaction.now + 1 } }),
  });
  return transaction;
}

test('counts the cards whose dueAt is at most now', async () => {
  const { database, now } = await seedLibrary();

  expect(countDueCards(database, now)).toBe(3);
});

test('does not count a suspended card', async () => {
  const transaction = await seedLibrary();

  setCardsSuspended(transaction, ['overdue-card-1'], true);

  expect(countDueCards(transaction.database, transaction.now)).toBe(2);
});

test('counts the due cards of one set', async () => {
  const { database, now } = await seedLibrary();

  expect(countDueCards(database, now, 'overdue')).toBe(2);
});

test('counts the sets that have due cards', async () => {
  const { database, now } = await seedLibrary();

  expect(countDueSets(database, now)).toBe(2);
});

test('maps only the sets that have due cards to their counts', async () => {
  const { database, now } = await seedLibrary();

  expect(Object.fromEntries(countDueCardsBySet(database, now))).toEqual({
    overdue: 2,
    'due-now': 1,
  });
});

test('stops the limited count at 10,001', async () => {
  const transaction = await createTestTransaction();
  transaction.database.transaction(() =>
    seedSet(transaction, { cards: buildCards(10_002, { srs: {} }) }),
  );

  expect(countDueCardsUpToLimit(transaction.database, transaction.now)).toBe(10_001);
});
