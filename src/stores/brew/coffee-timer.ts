import { insertBrewLog } from '@/db/brew/brew-logs';
import { formatStepTarget, getMethodName, joinDetails } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { buildBrewTimeline, listBrewSteps } from '@/lib/brew/brew-steps';
import { coffeeRecipeSchema, type CoffeeRecipe } from '@/lib/brew/recipe';
import type { UnitSystem } from '@/lib/brew/units';
import { createVersion1BrewSchema } from '@/lib/timer/saved-step-timer';
import type { NotificationMessage } from '@/services/notifications/notifier';
import type { StepTimerStore } from '@/stores/timers/step-timer-state';
import { createStepTimerStore } from '@/stores/timers/step-timer-store';

import type { CoreRuntime } from '../core-runtime';
import { getBrewCueId } from './brew-cue';

function buildStepMessage(
  recipe: CoffeeRecipe,
  stepIndex: number,
  unitSystem: UnitSystem,
): NotificationMessage {
  const route = '/brew/timer';
  const step = listBrewSteps(recipe)[stepIndex];
  if (!step) {
    const title = i18n.t('brew.timer.ready', { method: getMethodName(recipe.methodId) });
    return { title, body: i18n.t('brew.timer.overtimeInstruction'), route };
  }
  const title = joinDetails(step.label, formatStepTarget(step, recipe.methodId, unitSystem));
  return { title, body: step.instruction, route };
}

export function createCoffeeTimerStore(core: CoreRuntime): StepTimerStore<CoffeeRecipe> {
  return createStepTimerStore(core, {
    kind: 'brew',
    planSchema: coffeeRecipeSchema,
    version1Schema: createVersion1BrewSchema(coffeeRecipeSchema, buildBrewTimeline),
    buildTimeline: buildBrewTimeline,
    buildMessage: ({ plan }, stepIndex) =>
      buildStepMessage(plan, stepIndex, core.settingsStore.getState().settings.units),
    getCueId: () => getBrewCueId(core),
  });
}

/**
 * Replaces the running timer with a log and returns its identifier, or `null` on failure. The log is
 * dated at the start, so that a timer left in overtime does not move the brew to a later day.
 */
export function finishBrew(timerStore: StepTimerStore<CoffeeRecipe>): string | null {
  return timerStore
    .getState()
    .finishTimer((transaction, { plan, stopwatch }) =>
      insertBrewLog(transaction, plan, Math.min(stopwatch.startedAt, transaction.now)),
    );
}
