import { setCardsSuspended } from '@/db/study/card-flags';

import { getMonthForecast, listSetForecasts } from './review-forecast';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

const NOW = Date.parse('2027-03-10T12:00');

/** Returns one card per local time in `dueTimes`. */
function buildCardsDueAt(...dueTimes) {
  return dueTimes.flatMap((dueTime) => buildCards(1, { srs: { dueAt: Date.parse(dueTime) } }));
}

async function seedCards(cards) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards });
  return transaction;
}

function getMarchForecast({ database }) {
  return Object.fromEntries(getMonthForecast(database, '2027-03', NOW));
}

test('counts overdue cards on today', async () => {
  const transaction = await seedCards(buildCardsDueAt('2027-02-01T09:00', '2027-03-09T09:00'));

  expect(getMarchForecast(transaction)['2027-03-10'].dueCount).toBe(2);
});

test('separates the cards due later today from those due now', async () => {
  const transaction = await seedCards(
    buildCardsDueAt('2027-03-10T12:00', '2027-03-10T12:01', '2027-03-10T23:59'),
  );

  expect(getMarchForecast(transaction)['2027-03-10']).toMatchObject({ dueCount: 1, laterCount: 2 });
});

test('counts nothing on a past day', async () => {
  const transaction = await seedCards(buildCardsDueAt('2027-03-09T09:00'));

  expect(getMarchForecast(transaction)['2027-03-09']).toBeUndefined();
});

test('counts no suspended card', async () => {
  const transaction = await seedCards(buildCardsDueAt('2027-03-12T09:00'));

  setCardsSuspended(transaction, ['set-1-card-1'], true);

  expect(getMarchForecast(transaction)['2027-03-12'].dueCount).toBe(0);
});

test('divides days at local midnight across a daylight saving change', async () => {
  const transaction = await seedCards(
    buildCardsDueAt('2027-03-14T00:00', '2027-03-14T23:59', '2027-03-15T00:00'),
  );

  expect(getMarchForecast(transaction)).toMatchObject({
    '2027-03-13': { dueCount: 0 },
    '2027-03-14': { dueCount: 2 },
    '2027-03-15': { dueCount: 1 },
  });
});

test('spreads 25 pending cards over the next days, beside the 20 due tomorrow', async () => {
  const transaction = await seedCards([
    ...buildCardsDueAt(...Array(20).fill('2027-03-11T12:00')),
    ...buildCards(25, { stage: 'studied' }),
  ]);

  expect(getMarchForecast(transaction)).toMatchObject({
    '2027-03-10': { dueCount: 0, newCount: 0 },
    '2027-03-11': { dueCount: 20, newCount: 20 },
    '2027-03-12': { dueCount: 0, newCount: 5 },
    '2027-03-13': { dueCount: 0, newCount: 0 },
  });
});

test('lists the sets of a day with the largest count first', async () => {
  const transaction = await seedCards(buildCardsDueAt('2027-03-12T09:00', '2027-03-13T09:00'));
  seedSet(transaction, {
    id: 'set-2',
    name: 'Genetics',
    cards: buildCardsDueAt('2027-03-12T10:00', '2027-03-12T11:00'),
  });

  expect(listSetForecasts(transaction.database, '2027-03-12', NOW)).toMatchObject([
    { id: 'set-2', name: 'Genetics', folderName: 'Biology', dueCount: 2 },
    { id: 'set-1', name: 'Cell structure', folderName: 'Biology', dueCount: 1 },
  ]);
});

test('gives the daily limit to the most recently studied set first', async () => {
  const cards = buildCards(15, { stage: 'studied' });
  const transaction = await seedCards(cards);
  seedSet(transaction, { id: 'set-2', lastStudiedAt: NOW, cards });

  expect(listSetForecasts(transaction.database, '2027-03-11', NOW)).toMatchObject([
    { id: 'set-2', newCount: 15 },
    { id: 'set-1', newCount: 5 },
  ]);
});
