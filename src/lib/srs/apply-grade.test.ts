import fc from 'fast-check';
import * as v from 'valibot';

import { applyGrade } from './apply-grade';
import { GRADES } from './types';
import { buildSrsState } from '../../../test/builders/library-builders';
import { srsStateSchema } from '../backup/records/review-records';
import { DAY_MS, MINUTE_MS } from '../time/units';

const NOW = Date.parse('2027-03-01T09:00:00Z');
const SM2 = { schedulerId: 'sm2', targetRecallPercent: 90 };
const FSRS = { schedulerId: 'fsrs', targetRecallPercent: 90 };

const NEW_STATE = buildSrsState({
  dueAt: NOW,
  lastReviewedAt: null,
  stability: null,
  difficulty: null,
});
/** As version 1 stored it, without `lastReviewedAt`. */
const SM2_STATE = { ...NEW_STATE, state: 'review', reps: 3, intervalDays: 10 };

describe('under FSRS', () => {
  test.each([
    ['again', 10 * MINUTE_MS],
    ['hard', 15 * MINUTE_MS],
    ['good', 2 * DAY_MS],
    ['easy', 8 * DAY_MS],
  ])('schedules a new card graded %s %i ms ahead', (grade, expectedDelayMs) => {
    expect(applyGrade(NEW_STATE, grade, NOW, FSRS).dueAt - NOW).toBe(expectedDelayMs);
  });

  test('continues an SM-2 card at the growth of its ease', () => {
    expect(applyGrade(SM2_STATE, 'good', NOW, FSRS).intervalDays).toBe(25);
  });

  test('shortens the interval for a higher target recall', () => {
    const preferences = { ...FSRS, targetRecallPercent: 95 };

    expect(applyGrade(SM2_STATE, 'good', NOW, preferences).intervalDays).toBe(10);
  });

  test('continues from a memory state imported from Anki', () => {
    const ankiState = { ...SM2_STATE, stability: 200, difficulty: 3 };

    expect(applyGrade(ankiState, 'good', NOW, FSRS).intervalDays).toBeGreaterThan(200);
  });

  test('graduates an Anki learning card, whose interval is 0', () => {
    const ankiState = { ...NEW_STATE, state: 'learning', lastReviewedAt: NOW };

    expect(applyGrade(ankiState, 'good', NOW, FSRS)).toMatchObject({
      state: 'review',
      intervalDays: 1,
    });
  });

  test('adds no jitter', () => {
    const intervals = Array.from(
      { length: 20 },
      (_, index) => applyGrade(SM2_STATE, 'good', NOW + index, FSRS).intervalDays,
    );

    expect(new Set(intervals)).toEqual(new Set([25]));
  });
});

test('SM-2 continues from the interval that FSRS gave', () => {
  const fsrsState = applyGrade(NEW_STATE, 'good', NOW, FSRS);

  expect(applyGrade(fsrsState, 'good', fsrsState.dueAt, SM2).intervalDays).toBe(5);
});

test('any grades, schedulers and clock changes give a state that a backup accepts', () => {
  const review = fc.record({
    grade: fc.constantFrom(...GRADES),
    schedulerId: fc.constantFrom('sm2', 'fsrs'),
    targetRecallPercent: fc.integer({ min: 70, max: 97 }),
    elapsedDays: fc.integer({ min: -30, max: 2000 }),
  });

  fc.assert(
    fc.property(fc.array(review, { minLength: 20 }), (reviews) => {
      let reviewState = NEW_STATE;
      let now = NOW;
      for (const { grade, elapsedDays, ...preferences } of reviews) {
        now += elapsedDays * DAY_MS;
        reviewState = applyGrade(reviewState, grade, now, preferences);

        expect(v.safeParse(srsStateSchema, reviewState).issues).toBeUndefined();
      }
    }),
    { seed: 1 },
  );
});
