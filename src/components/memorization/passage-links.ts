import type { Href } from 'expo-router';

import type { PassageScope } from '@/db/memorization/passage-cards';
import type { PlanPage } from '@/db/memorization/plan-page';
import type { PartRange } from '@/lib/memorization/plan';
import { getRangeName } from '@/lib/memorization/range-name';
import type { Stage } from '@/lib/memorization/stages';

/** The route parameters of Fade out and Recite. `pageIndex` makes the passage a step of a plan. */
export type PassageParams = PassageScope & {
  setId: string;
  stage?: Stage;
  pageIndex?: string;
  isWarmUp?: 'true';
  /** Present when the plan names its steps by their lines. */
  firstLineNumber?: string;
};

export function getStageHref(params: PassageParams, stage: Stage): Href {
  const pathname = stage === 'recite' ? '/recite/[setId]' : '/fade/[setId]';
  return { pathname, params: { ...params, stage } };
}

export function getStepHref(
  page: PlanPage,
  range: PartRange & { isWarmUp?: boolean },
  stage: Stage,
): Href {
  const params: PassageParams = {
    setId: page.setId,
    cardId: page.parts[range.startIndex]?.card.id,
    lastCardId: page.parts[range.endIndex - 1]?.card.id,
    pageIndex: String(page.pageIndex),
  };
  const rangeName = getRangeName(page, range, page.cardOffset);
  if (rangeName.unit === 'line') params.firstLineNumber = String(rangeName.first);
  if (range.isWarmUp) params.isWarmUp = 'true';
  return getStageHref(params, stage);
}

export function getWholeTextHref(page: PlanPage, stage: Stage): Href {
  return getStepHref(page, { startIndex: 0, endIndex: page.parts.length }, stage);
}
