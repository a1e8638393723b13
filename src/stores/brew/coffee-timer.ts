import { insertBrewLog } from '@/db/brew/brew-logs';
import { formatStepTarget, getMethodName, joinDetails } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { buildBrewTimeline, listBrewSteps } from '@/lib/brew/brew-steps';
import { coffeeRecipeSchema, type CoffeeRecipe } from '@/lib/brew/recipe';
import type { UnitSystem } from '@/lib/brew/units';
import type { NotificationMessage } from '@/services/notifications/notifier';

import type { CoreRuntime } from '../core-runtime';
import { startStepCues, startStepNotifications } from './step-alerts';
import { createStepTimerStore, type StepTimerStore } from './step-timer-store';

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
  const timerStore = createStepTimerStore(core, {
    kind: 'brew',
    recipeSchema: coffeeRecipeSchema,
    buildTimeline: buildBrewTimeline,
  });
  startStepNotifications(core, timerStore, buildStepMessage);
  startStepCues(core, timerStore);
  return timerStore;
}

/**
 * Replaces the running timer with a log and returns its identifier, or `null` on failure. The log is
 * dated at the start, so that a timer left in overtime does not move the brew to a later day.
 */
export function finishBrew(timerStore: StepTimerStore<CoffeeRecipe>): string | null {
  return timerStore
    .getState()
    .finishTimer((transaction, { recipe, stopwatch }) =>
      insertBrewLog(transaction, recipe, Math.min(stopwatch.startedAt, transaction.now)),
    );
}
