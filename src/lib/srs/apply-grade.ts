import { calculateFsrsSchedule } from './fsrs';
import type { ReviewPreferences } from './review-preferences';
import { scheduleReview } from './schedule-review';
import type { Grade, ReviewState } from './types';

/**
 * Returns the state after `grade` under the chosen scheduler. `ease`, `reps` and `lapses` follow
 * SM-2 under both, so that either scheduler can continue from the other.
 */
export function applyGrade(
  reviewState: ReviewState,
  grade: Grade,
  now: number,
  { schedulerId, targetRecallPercent }: ReviewPreferences,
): ReviewState {
  const sm2State = { ...scheduleReview(reviewState, grade, now), lastReviewedAt: now };
  if (schedulerId === 'sm2') return { ...sm2State, stability: null, difficulty: null };
  return { ...sm2State, ...calculateFsrsSchedule(reviewState, grade, now, targetRecallPercent) };
}
