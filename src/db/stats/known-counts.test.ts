import { publishStagedSetsInSteps } from '@/db/import/staged-sets';
import { cards } from '@/db/schema/library';
import { stagedCards } from '@/db/schema/staging';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { runSteps } from '@/lib/jobs/steps';

import { getKnownHistory } from './known-counts';
import { seedDayActivities } from '../../../test/builders/activity-builders';
import { buildCards, KNOWN_CARD, seedSet } from '../../../test/builders/library-builders';
import { moveSetToTrash, restoreFromTrash } from '../../../test/support/stepped-writes';
import { createTestTransaction } from '../../../test/support/test-transaction';

const CHANGES = { '2027-02-27': { knownCountChange: 2 }, '2027-02-28': { knownCountChange: 3 } };

/** Seeds five known cards. Today is 1 March 2027. */
async function seedKnownCards(countsByDay = CHANGES) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards: buildCards(5, KNOWN_CARD) });
  seedDayActivities(transaction, countsByDay);
  return transaction;
}

function getKnownCounts({ database }, todayKey = '2027-03-01') {
  return getKnownHistory(database, todayKey, 30).knownCounts;
}

test('starts on the day before the first change', async () => {
  expect(getKnownCounts(await seedKnownCards())).toEqual([0, 2, 5, 5]);
});

test('stops at the start of the period', async () => {
  const { database } = await seedKnownCards();

  expect(getKnownHistory(database, '2027-03-01', 2)).toEqual({
    firstDayKey: '2027-02-27',
    knownCounts: [2, 5, 5],
    hasEarlierDays: true,
  });
});

test('has no past for version 1 days, which recorded no changes', async () => {
  const transaction = await seedKnownCards({ '2027-02-20': { cardsStudied: 5 } });

  expect(getKnownCounts(transaction)).toEqual([5]);
});

test('keeps the past after a deletion', async () => {
  const transaction = await seedKnownCards();

  moveSetToTrash(transaction, 'set-1');

  expect(getKnownCounts(transaction)).toEqual([0, 2, 5, 0]);
});

test('keeps the past after a restore from the trash', async () => {
  const transaction = await seedKnownCards();

  restoreFromTrash(transaction, moveSetToTrash(transaction, 'set-1').id);

  expect(getKnownCounts(transaction)).toEqual([0, 2, 5, 5]);
});

test('keeps the past after one card is deleted', async () => {
  const transaction = await seedKnownCards();

  moveCardsToTrash(transaction, ['set-1-card-5']);

  expect(getKnownCounts(transaction)).toEqual([0, 2, 5, 4]);
});

test('adds imported known cards on the day of the import', async () => {
  const transaction = await seedKnownCards();
  const { database } = transaction;
  const knownCard = database.select().from(cards).get();
  database
    .insert(stagedCards)
    .values({ ...knownCard, id: 'imported', setId: 'staged' })
    .run();
  const stagedSet = { placeholderId: 'staged', resolveSetId: () => 'set-1', cardCount: 1 };

  runSteps(publishStagedSetsInSteps(transaction, [stagedSet]));

  expect(getKnownCounts(transaction)).toEqual([0, 2, 5, 6]);
});

test('ends on the current count when the clock is set back', async () => {
  expect(getKnownCounts(await seedKnownCards(), '2027-02-27')).toEqual([0, 5]);
});
