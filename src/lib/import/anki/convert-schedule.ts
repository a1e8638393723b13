import * as v from 'valibot';

import { parseJson } from '@/lib/json/parse-json';
import { clampNumber } from '@/lib/number/clamp-number';
import type { Range } from '@/lib/number/range';
import { DIFFICULTY_RANGE, EASE_RANGE, INTERVAL_RANGE_DAYS } from '@/lib/srs/ranges';
import type { ReviewState, SrsState } from '@/lib/srs/types';
import { applyAnswerResult, type AnswerResult, type Mastery } from '@/lib/study/mastery';
import { DAY_MS, SECOND_MS } from '@/lib/time/units';

import type { AnkiSchedule } from './types';

const SUSPENDED_QUEUE = -1;
/** Anki stores no ease until a card graduates from learning. */
const DEFAULT_EASE_PERMILLE = 2500;
/** A larger `due` is in epoch seconds. The queue does not tell, once a card is suspended. */
const MAX_DUE_DAY = 1_000_000_000;
const REVIEW_COUNT_RANGE: Range = { min: 0, max: 100_000 };

/** The phase of each `type` of studied card, and the last answer that it implies. */
const PHASES = new Map<number, { state: SrsState['state']; lastResult: AnswerResult }>([
  [1, { state: 'learning', lastResult: 'recognized' }],
  [2, { state: 'review', lastResult: 'recalled' }],
  [3, { state: 'relearning', lastResult: 'missed' }],
]);

/** Stability, difficulty and the last review time in epoch seconds. */
const cardDataSchema = v.partial(v.object({ s: v.number(), d: v.number(), lrt: v.number() }));

type ConvertedSchedule = Mastery & {
  studiedAt: number;
  srsState: Omit<ReviewState, 'cardId'>;
};

export function isSuspended({ queue }: AnkiSchedule): boolean {
  return queue === SUSPENDED_QUEUE;
}

export function isScheduled({ type }: AnkiSchedule): boolean {
  return PHASES.has(type);
}

function clampToRange(value: number, { min, max }: Range): number {
  return clampNumber(value, min, max);
}

/** Returns the review state and mastery of a card, within our bounds, or `null` for a new card. */
export function convertSchedule(
  schedule: AnkiSchedule,
  collectionCreatedAt: number,
  now: number,
): ConvertedSchedule | null {
  const phase = PHASES.get(schedule.type);
  if (!phase) return null;

  const { due, easePermille, reps, lapses } = schedule;
  const {
    s: stability,
    d: difficulty,
    lrt,
  } = parseJson(schedule.data || '{}', cardDataSchema) ?? {};
  const hasMemoryState = stability !== undefined && difficulty !== undefined;
  const isReview = phase.state === 'review';
  const intervalDays = isReview
    ? clampNumber(schedule.intervalDays, 1, INTERVAL_RANGE_DAYS.max)
    : 0;
  const dueAt = due > MAX_DUE_DAY ? due * SECOND_MS : collectionCreatedAt + due * DAY_MS;
  const lastReviewedAt = clampNumber(
    lrt === undefined ? dueAt - intervalDays * DAY_MS : Math.round(lrt * SECOND_MS),
    0,
    now,
  );

  return {
    ...applyAnswerResult(0, phase.lastResult),
    studiedAt: lastReviewedAt,
    srsState: {
      state: phase.state,
      ease: clampToRange((easePermille || DEFAULT_EASE_PERMILLE) / 1000, EASE_RANGE),
      intervalDays,
      // Anki counts every answer, whereas our count restarts at a lapse.
      reps: isReview ? clampNumber(reps - lapses, 1, REVIEW_COUNT_RANGE.max) : 0,
      lapses: clampToRange(lapses, REVIEW_COUNT_RANGE),
      dueAt: clampNumber(dueAt, 0, now + INTERVAL_RANGE_DAYS.max * DAY_MS),
      lastGrade: null,
      lastReviewedAt,
      stability: hasMemoryState ? clampToRange(stability, INTERVAL_RANGE_DAYS) : null,
      difficulty: hasMemoryState ? clampToRange(difficulty, DIFFICULTY_RANGE) : null,
    },
  };
}
