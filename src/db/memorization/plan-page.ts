import { countSetCards, listCards } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { findSet } from '@/db/library/sets';
import { getResumeCardIndex } from '@/db/study/resume-point';
import { findNextStep, type NextStep } from '@/lib/memorization/next-step';
import { buildParts } from '@/lib/memorization/parts';
import { buildPlan, type Plan } from '@/lib/memorization/plan';

import { listProgress } from './passage-progress';

/** A larger set has one plan per page, which bounds the cost of a plan and of its last step. */
export const PLAN_PAGE_SIZE = 200;

export type PlanPage = Plan & {
  setId: string;
  pageIndex: number;
  /** The number of cards on earlier pages, and in the whole set. */
  cardOffset: number;
  setCardCount: number;
  nextStep: NextStep | undefined;
};

/** Reads the page at `requestedIndex`. `NaN` or an index out of range gives the resume page. */
export function findPlanPage(
  database: Database,
  setId: string,
  requestedIndex: number,
  todayKey: string,
): PlanPage | undefined {
  const set = findSet(database, setId);
  if (!set) return undefined;
  const setCardCount = countSetCards(database, setId);
  const isValidIndex = requestedIndex >= 0 && requestedIndex * PLAN_PAGE_SIZE < setCardCount;
  const pageIndex = Math.floor(
    isValidIndex ? requestedIndex : getResumeCardIndex(database, set) / PLAN_PAGE_SIZE,
  );
  const cardOffset = pageIndex * PLAN_PAGE_SIZE;

  const cards = listCards(database, setId, PLAN_PAGE_SIZE, cardOffset);
  const activeCards = cards.filter((card) => !card.isSuspended);
  const parts = buildParts(activeCards, set.shouldSwapSides);
  const plan = buildPlan(parts, listProgress(database, parts));
  const isResumed = set.resumeMode === 'memorization' && plan.practicedSteps.length > 0;
  const resumeCardId = isResumed ? set.resumeCardId : null;
  const resumeIndex = Math.max(
    0,
    parts.findIndex(({ card }) => card.id === resumeCardId),
  );
  const nextStep = findNextStep(plan, resumeIndex, todayKey);
  return { ...plan, setId, pageIndex, cardOffset, setCardCount, nextStep };
}
