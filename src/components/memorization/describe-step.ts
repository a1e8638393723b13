import type { TFunction } from 'i18next';

import type { PlanPage } from '@/db/memorization/plan-page';
import type { NextStep } from '@/lib/memorization/next-step';
import type { Passage, PassagePart } from '@/lib/memorization/passage';
import type { PlanStep } from '@/lib/memorization/plan';
import { getPartLineRange, getRangeName } from '@/lib/memorization/range-name';

import type { PassageParams } from './passage-links';

/** Returns a title such as "Lines 1–4", "Psalm 23:1–3 together" or "The whole text". */
export function describeStep(page: PlanPage, step: PlanStep, t: TFunction): string {
  if (step.kind === 'whole') {
    return t(page.isSequence ? 'memorize.titles.wholeText' : 'memorize.titles.allCards');
  }
  const range = getRangeName(page, step, page.cardOffset);
  const name =
    range.unit === 'label'
      ? range.label
      : t(`memorize.titles.${range.unit}`, { ...range, count: range.last - range.first + 1 });
  return step.kind === 'join' ? t('memorize.titles.join', { name }) : name;
}

/** Names `part` as its plan does: by its lines in a poem, and otherwise by its label. */
export function describePart(
  { parts }: Passage,
  part: PassagePart,
  params: PassageParams,
  t: TFunction,
): string {
  const firstLineNumber = Number(params.firstLineNumber);
  if (!Number.isInteger(firstLineNumber)) return part.label;
  const range = getPartLineRange(parts, part.partIndex, firstLineNumber);
  return t('memorize.titles.line', { ...range, count: part.lines.length });
}

/** Returns the label of the Continue button. A card's own label keeps its capital letter. */
export function describeNextStep(page: PlanPage, step: NextStep, t: TFunction): string {
  const title = describeStep(page, step, t);
  const isLabel =
    step.kind !== 'whole' && getRangeName(page, step, page.cardOffset).unit === 'label';
  const name = isLabel ? title : title.toLowerCase();
  if (step.isWarmUp) return t('memorize.plan.warmUp', { name });
  return t(`memorize.plan.${page.practicedSteps.length === 0 ? 'start' : 'continue'}`, { name });
}
