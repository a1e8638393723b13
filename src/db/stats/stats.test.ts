import fc from 'fast-check';

import { dayActivities } from '@/db/schema/stats';
import { calculateStreak } from '@/lib/stats/streak';
import { shiftDayKey } from '@/lib/time/day-key';

import { incrementDayCounts } from './day-activities';
import {
  countBrewsByDay,
  getBestStreak,
  getBrewTotals,
  getCurrentStreak,
  getReviewTotals,
  listDayActivities,
} from './stats';
import { seedDayActivities, seedStudySession } from '../../../test/builders/activity-builders';
import { seedBrewLog } from '../../../test/builders/brew-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test('getCurrentStreak equals calculateStreak after any changes to any days', async () => {
  const transaction = await createTestTransaction();
  const { database } = transaction;
  const durationSec = fc.constantFrom(-30, 0, 29, 30, 60);
  const dayChange = fc.record({
    ageDays: fc.integer({ min: -1, max: 4 }),
    cardsStudied: fc.integer({ min: -1, max: 1 }),
    readingSec: durationSec,
    focusSec: durationSec,
  });

  fc.assert(
    fc.property(fc.array(dayChange, { minLength: 15 }), (changes) => {
      database.delete(dayActivities).run();
      for (const { ageDays, ...counts } of changes) {
        incrementDayCounts(transaction, shiftDayKey('2027-03-01', -ageDays), counts);
      }

      expect(getCurrentStreak(database, '2027-03-01')).toBe(
        calculateStreak(listDayActivities(database, '2027-01-01', '2027-12-31'), '2027-03-01'),
      );
    }),
    { seed: 1 },
  );
});

describe('getBestStreak', () => {
  async function seedTwoStreaks() {
    const transaction = await createTestTransaction();
    const dayKeys = ['2026-12-31', '2027-01-01', '2027-01-02', '2027-01-04', '2027-01-05'];
    for (const dayKey of dayKeys) incrementDayCounts(transaction, dayKey, { focusSec: 60 });
    return transaction;
  }

  test('finds the longest streak of the history', async () => {
    expect(getBestStreak((await seedTwoStreaks()).database)).toBe(3);
  });

  test('joins two streaks when the day between them is corrected', async () => {
    const transaction = await seedTwoStreaks();

    seedDayActivities(transaction, { '2027-01-03': { readingSec: 60 } });

    expect(getBestStreak(transaction.database)).toBe(6);
  });

  test('splits a streak when the session of one of its days is deleted', async () => {
    const transaction = await seedTwoStreaks();

    seedDayActivities(transaction, { '2027-01-01': { focusSec: -60 } });

    expect(getBestStreak(transaction.database)).toBe(2);
  });
});

test('omits a day on which cards only entered review', async () => {
  const transaction = await createTestTransaction();
  incrementDayCounts(transaction, '2027-03-01', { newCardCount: 20 });

  expect(listDayActivities(transaction.database, '2027-03-01', '2027-03-01')).toEqual([]);
});

test('totals the brews of all days', async () => {
  const transaction = await createTestTransaction();
  seedBrewLog(transaction, { yieldMl: 280 });
  seedBrewLog(transaction, {
    id: 'log-2',
    brewedAt: Date.parse('2027-01-15T08:00'),
    yieldMl: 36.5,
  });

  expect(getBrewTotals(transaction.database)).toEqual({
    yieldMl: 316.5,
    firstDayKey: '2027-01-15',
  });
});

test('counts the brews of one month by local day', async () => {
  const transaction = await createTestTransaction();
  for (const time of ['2027-02-28T08:00', '2027-02-28T23:59', '2027-03-01T00:00']) {
    seedBrewLog(transaction, { id: time, brewedAt: Date.parse(time) });
  }

  expect([...countBrewsByDay(transaction.database, '2027-02')]).toEqual([['2027-02-28', 2]]);
});

test('totals the answers of review sessions only', async () => {
  const transaction = await createTestTransaction();
  seedStudySession(transaction, { kind: 'srs', answerCount: 10, correct: 9 });
  seedStudySession(transaction, { kind: 'srs', answerCount: 2, correct: 0 });
  seedStudySession(transaction, { kind: 'study', answerCount: 50, correct: 50 });

  expect(getReviewTotals(transaction.database)).toEqual({ answerCount: 12, correctCount: 9 });
});
