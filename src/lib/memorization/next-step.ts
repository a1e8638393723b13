import { createStep, listPartSteps, type Plan, type PlanStep } from './plan';

/** About 300 words, or five minutes. */
const MAX_WARM_UP_PART_COUNT = 10;

export type NextStep = PlanStep & { isWarmUp: boolean };

function isKnown(step: PlanStep | undefined): boolean {
  return step?.masteryLevel === 'known';
}

/** Returns the last known parts, unless the text is complete or was recited from today. */
function findWarmUp(plan: Plan, todayKey: string): PlanStep | undefined {
  const partSteps = listPartSteps(plan);
  const endIndex = partSteps.findLastIndex(isKnown) + 1;
  const hasRecitedToday = partSteps.some(({ progress }) => progress?.recitedDate === todayKey);
  if (endIndex === 0 || hasRecitedToday || isKnown(plan.steps.at(-1))) return undefined;

  let startIndex = endIndex - 1;
  while (endIndex - startIndex < MAX_WARM_UP_PART_COUNT && isKnown(partSteps[startIndex - 1])) {
    startIndex -= 1;
  }
  return { ...createStep({ startIndex, endIndex }, partSteps.length), stage: 'recite' };
}

/** Returns the most recently practiced range if the user left it during Fade out or Recite. */
function findInterruptedStep({ practicedSteps }: Plan): PlanStep | undefined {
  const lastUpdatedAt = Math.max(...practicedSteps.map(({ progress }) => progress?.updatedAt ?? 0));
  return practicedSteps.find(
    ({ progress, stage }) =>
      progress?.updatedAt === lastUpdatedAt && (stage === 'fade' || progress.resumeWordIndex > 0),
  );
}

/** A join is due when its parts are known, until the user passes the part after it. */
function listDueSteps(plan: Plan): PlanStep[] {
  const partSteps = listPartSteps(plan);
  const isJoinDue = ({ startIndex, endIndex }: PlanStep): boolean =>
    partSteps.slice(startIndex, endIndex).every(isKnown) && !isKnown(partSteps[endIndex]);
  return plan.steps.filter((step) => !isKnown(step) && (step.kind === 'part' || isJoinDue(step)));
}

/**
 * Returns what Continue opens: the day's warm-up, an interrupted step, or the first due step from
 * the part at `resumeIndex`, wrapping around. Returns `undefined` when the plan is complete.
 */
export function findNextStep(
  plan: Plan,
  resumeIndex: number,
  todayKey: string,
): NextStep | undefined {
  const warmUp = findWarmUp(plan, todayKey);
  if (warmUp) return { ...warmUp, isWarmUp: true };

  const dueSteps = listDueSteps(plan);
  const step =
    findInterruptedStep(plan) ??
    dueSteps.find(({ kind, startIndex, endIndex }) =>
      kind === 'part' ? startIndex >= resumeIndex : endIndex >= resumeIndex,
    ) ??
    dueSteps[0];
  return step && { ...step, isWarmUp: false };
}
