import type { Timeline } from '@/lib/timer/timeline';

import { getBrewMethod } from './methods';
import type { CoffeeRecipe } from './recipe';
import { SECOND_MS } from '../time/units';

const LEAD_IN_MS = 3 * SECOND_MS;

export type BrewStep = {
  label: string;
  instruction: string;
  durationMs: number;
  /** The cumulative water at the end of the step, or `null` for a step that adds none. */
  targetMl: number | null;
};

export function listBrewSteps({ methodId, waterMl }: CoffeeRecipe): BrewStep[] {
  const { steps, endSec } = getBrewMethod(methodId);
  return steps.map(({ label, instruction, startSec, waterFraction }, index) => {
    const nextStartSec = steps[index + 1]?.startSec ?? endSec;
    const previousFraction = steps[index - 1]?.waterFraction ?? 0;
    const cumulativeMl = waterFraction === 1 ? waterMl : Math.round(waterMl * waterFraction);
    return {
      label,
      instruction,
      durationMs: (nextStartSec - startSec) * SECOND_MS,
      targetMl: waterFraction > previousFraction ? cumulativeMl : null,
    };
  });
}

export function buildBrewTimeline(recipe: CoffeeRecipe): Timeline {
  return {
    leadInMs: LEAD_IN_MS,
    stepDurationsMs: listBrewSteps(recipe).map((step) => step.durationMs),
  };
}
