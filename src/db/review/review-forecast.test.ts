import { countDueCardsByDay, findNextReview, listDueSets } from './review-forecast';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

const TODAY_KEY = '2027-03-10';

/** Returns one card per local time in `dueTimes`. */
function buildCardsDueAt(...dueTimes) {
  return dueTimes.flatMap((dueTime) => buildCards(1, { srs: { dueAt: Date.parse(dueTime) } }));
}

async function seedCards(cards) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards });
  return transaction;
}

test('counts overdue cards on today', async () => {
  const { database } = await seedCards(
    buildCardsDueAt('2027-02-01T09:00', '2027-03-09T09:00', '2027-03-10T23:59'),
  );

  expect(countDueCardsByDay(database, '2027-03', TODAY_KEY).get(TODAY_KEY)).toBe(3);
});

test('counts nothing on a past day', async () => {
  const { database } = await seedCards(buildCardsDueAt('2027-03-09T09:00'));

  expect(countDueCardsByDay(database, '2027-03', TODAY_KEY).has('2027-03-09')).toBe(false);
});

test('divides days at local midnight across a daylight saving change', async () => {
  const { database } = await seedCards(
    buildCardsDueAt('2027-03-14T00:00', '2027-03-14T23:59', '2027-03-15T00:00'),
  );

  const dueCounts = Object.fromEntries(countDueCardsByDay(database, '2027-03', TODAY_KEY));

  expect(dueCounts).toMatchObject({ '2027-03-13': 0, '2027-03-14': 2, '2027-03-15': 1 });
});

test('lists the sets of a day with the largest count first', async () => {
  const transaction = await seedCards(buildCardsDueAt('2027-03-12T09:00', '2027-03-13T09:00'));
  seedSet(transaction, {
    id: 'set-2',
    name: 'Genetics',
    cards: buildCardsDueAt('2027-03-12T10:00', '2027-03-12T11:00'),
  });

  expect(listDueSets(transaction.database, '2027-03-12', TODAY_KEY)).toEqual([
    { id: 'set-2', name: 'Genetics', folderName: 'Biology', dueCount: 2 },
    { id: 'set-1', name: 'Cell structure', folderName: 'Biology', dueCount: 1 },
  ]);
});

test('finds no next review when no card has been studied', async () => {
  const { database } = await seedCards(buildCards(2));

  expect(findNextReview(database, TODAY_KEY)).toBeUndefined();
});

test('prefers a card due tomorrow to pending cards', async () => {
  const { database } = await seedCards([
    ...buildCardsDueAt('2027-03-11T09:00'),
    ...buildCards(1, { stage: 'studied' }),
  ]);

  expect(findNextReview(database, TODAY_KEY)).toEqual({
    kind: 'scheduled',
    dueAt: Date.parse('2027-03-11T09:00'),
  });
});

test('prefers pending cards to a card due after tomorrow', async () => {
  const { database } = await seedCards([
    ...buildCardsDueAt('2027-03-12T00:00'),
    ...buildCards(1, { stage: 'studied' }),
  ]);

  expect(findNextReview(database, TODAY_KEY)).toEqual({ kind: 'newCards' });
});
