import { createEmptyCard, default_w, fsrs, Rating, S_MIN, State, type Card } from 'ts-fsrs';

import { DIFFICULTY_RANGE, INTERVAL_RANGE_DAYS } from './ranges';
import type { Grade, ReviewState } from './types';
import { clampNumber } from '../number/clamp-number';
import { DAY_MS } from '../time/units';

const RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;

/** With a single step, a card leaves learning on the same grades as under SM-2. */
const LEARNING_STEPS = ['10m'] as const;
/** The share of cards assumed to be forgotten at the end of an SM-2 interval. */
const SM2_FORGOTTEN_FRACTION = 0.1;

type MemoryState = { stability: number; difficulty: number };

/**
 * Converts an SM-2 state as the FSRS reference implementation does: the interval becomes the
 * stability, and the difficulty is the one at which Good multiplies that stability by `ease`.
 */
function estimateMemoryState({ intervalDays, ease }: ReviewState): MemoryState {
  const stability = Math.max(intervalDays, default_w[0]!);
  const growthPerDifficultyPoint =
    Math.exp(default_w[8]!) *
    stability ** -default_w[9]! *
    Math.expm1(SM2_FORGOTTEN_FRACTION * default_w[10]!);
  const { min, max } = DIFFICULTY_RANGE;
  const difficulty = max + 1 - (ease - 1) / growthPerDifficultyPoint;
  return { stability, difficulty: clampNumber(difficulty, min, max) };
}

function getMemoryState(reviewState: ReviewState): MemoryState {
  const { stability, difficulty } = reviewState;
  if (stability === null || difficulty === null) return estimateMemoryState(reviewState);
  return { stability: Math.max(stability, S_MIN), difficulty };
}

function buildFsrsCard(reviewState: ReviewState, now: number): Card {
  const { state, reps, dueAt, intervalDays } = reviewState;
  const emptyCard = createEmptyCard(now);
  if (state === 'new') return emptyCard;

  const lastReviewedAt = reviewState.lastReviewedAt ?? dueAt - intervalDays * DAY_MS;
  // ts-fsrs counts UTC midnights and rejects a negative count, so it receives whole days.
  const elapsedDays = Math.max(0, Math.round((now - lastReviewedAt) / DAY_MS));
  return {
    ...emptyCard,
    ...getMemoryState(reviewState),
    state: reps === 0 ? State.Learning : State.Review,
    last_review: new Date(now - elapsedDays * DAY_MS),
  };
}

/** Returns the interval and the memory state that FSRS gives to `grade` at `now`. */
export function calculateFsrsSchedule(
  reviewState: ReviewState,
  grade: Grade,
  now: number,
  targetRecallPercent: number,
): MemoryState & Pick<ReviewState, 'intervalDays' | 'dueAt'> {
  const scheduler = fsrs({
    request_retention: targetRecallPercent / 100,
    enable_fuzz: false,
    learning_steps: LEARNING_STEPS,
    relearning_steps: LEARNING_STEPS,
  });
  const { card } = scheduler.next(buildFsrsCard(reviewState, now), now, RATINGS[grade]);
  const intervalMs = Math.min(card.due.getTime() - now, INTERVAL_RANGE_DAYS.max * DAY_MS);
  return {
    stability: card.stability,
    difficulty: card.difficulty,
    intervalDays: intervalMs / DAY_MS,
    dueAt: now + intervalMs,
  };
}
