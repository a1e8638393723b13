import { EASE_RANGE, INTERVAL_RANGE_DAYS } from './ranges';
import type { Grade, SrsState } from './types';
import { clampNumber } from '../number/clamp-number';
import { DAY_MS, MINUTE_MS } from '../time/units';

const INITIAL_EASE = 2.5;
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };

const MIN_INTERVAL_DAYS = (10 * MINUTE_MS) / DAY_MS;
const FIRST_GOOD_INTERVAL_DAYS = 1;
const FIRST_EASY_INTERVAL_DAYS = 4;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;

/** Returns the state of a card that enters review, which is due at once. */
export function createSrsState(cardId: string, now: number): SrsState {
  return {
    cardId,
    ease: INITIAL_EASE,
    intervalDays: 0,
    reps: 0,
    lapses: 0,
    dueAt: now,
    lastGrade: null,
    state: 'new',
  };
}

function calculateUnclampedInterval({ intervalDays, ease, reps }: SrsState, grade: Grade): number {
  switch (grade) {
    case 'again':
      return MIN_INTERVAL_DAYS;
    case 'hard':
      return Math.max(intervalDays, MIN_INTERVAL_DAYS) * HARD_MULTIPLIER;
    case 'good':
      return reps === 0 ? FIRST_GOOD_INTERVAL_DAYS : intervalDays * ease;
    case 'easy':
      return reps === 0 ? FIRST_EASY_INTERVAL_DAYS : intervalDays * ease * EASY_MULTIPLIER;
  }
}

/** Returns the interval that `grade` gives. It uses the ease from before the grade. */
function calculateIntervalDays(srsState: SrsState, grade: Grade): number {
  return clampNumber(
    calculateUnclampedInterval(srsState, grade),
    MIN_INTERVAL_DAYS,
    INTERVAL_RANGE_DAYS.max,
  );
}

function getNextPhase({ reps, state }: SrsState, grade: Grade): Pick<SrsState, 'reps' | 'state'> {
  if (grade === 'again') return { reps: 0, state: 'relearning' };
  if (grade === 'hard' && reps === 0)
    return { reps: 0, state: state === 'relearning' ? 'relearning' : 'learning' };
  return { reps: reps + 1, state: 'review' };
}

/** Returns the state that follows `srsState` when the card receives `grade` at `now`. */
export function scheduleReview(srsState: SrsState, grade: Grade, now: number): SrsState {
  const intervalDays = calculateIntervalDays(srsState, grade);
  return {
    cardId: srsState.cardId,
    ease: clampNumber(srsState.ease + EASE_CHANGES[grade], EASE_RANGE.min, EASE_RANGE.max),
    intervalDays,
    lapses: grade === 'again' ? srsState.lapses + 1 : srsState.lapses,
    dueAt: now + Math.round(intervalDays * DAY_MS),
    lastGrade: grade,
    ...getNextPhase(srsState, grade),
  };
}
