import { findBean } from '@/db/brew/beans';
import { insertBrewLog } from '@/db/brew/brew-logs';
import { formatScaleTarget, getMethodName, joinDetails, listBrewSteps } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import {
  coffeePlanSchema,
  getBrewDurationSec,
  version1CoffeePlanSchema,
  type CoffeePlan,
} from '@/lib/brew/coffee-plan';
import { createVersion1BrewSchema } from '@/lib/timer/saved-step-timer';
import { getElapsedMs } from '@/lib/timer/stopwatch';
import { LEAD_IN_STEP_INDEX, type Timeline } from '@/lib/timer/timeline';
import type { NotificationMessage } from '@/services/notifications/notifier';
import type { StepTimerStore } from '@/stores/timing/step-timer-state';
import { createStepTimerStore } from '@/stores/timing/step-timer-store';

import type { CoreRuntime } from '../core-runtime';
import { getBrewCueId } from './brew-cue';

function buildTimeline({ template, waterMl, leadInMs }: CoffeePlan): Timeline {
  const stepDurationsMs = listBrewSteps(template, waterMl).map(({ durationMs }) => durationMs);
  return { leadInMs, stepDurationsMs };
}

function buildStepMessage(plan: CoffeePlan, stepIndex: number): NotificationMessage {
  const route = '/brew/timer';
  const step = listBrewSteps(plan.template, plan.waterMl)[stepIndex];
  if (!step) {
    const title = i18n.t('brew.timer.ready', { method: getMethodName(plan.methodId) });
    return { title, body: i18n.t('brew.timer.readyBody'), route };
  }
  const title = joinDetails(step.label, step.target && formatScaleTarget(step.target));
  return { title, body: step.instruction, route };
}

export function createCoffeeTimerStore(core: CoreRuntime): StepTimerStore<CoffeePlan> {
  return createStepTimerStore(core, {
    kind: 'brew',
    planSchema: coffeePlanSchema,
    version1Schema: createVersion1BrewSchema(version1CoffeePlanSchema, buildTimeline),
    buildTimeline,
    buildMessage: ({ plan }, stepIndex) => buildStepMessage(plan, stepIndex),
    getCueId: () => getBrewCueId(core),
  });
}

/** Starts the first step at `now`, from which the brew time then counts. */
export function skipLeadIn(timerStore: StepTimerStore<CoffeePlan>, now: number): void {
  const { timer, updatePlan, skipStep } = timerStore.getState();
  if (!timer) return;
  const leadInMs = Math.min(timer.plan.leadInMs, getElapsedMs(timer.stopwatch, now));
  if (updatePlan({ ...timer.plan, leadInMs })) skipStep(LEAD_IN_STEP_INDEX);
}

/**
 * Replaces the running timer with a log and returns its identifier, or `null` on failure. The log is
 * dated at the start, so that a timer left in overtime does not move the brew to a later day.
 */
export function finishBrew(timerStore: StepTimerStore<CoffeePlan>): string | null {
  return timerStore.getState().finishTimer((transaction, timer) => {
    const { database, now } = transaction;
    const { plan, stopwatch } = timer;
    const log = {
      ...plan,
      // The bean may have been deleted while the timer ran.
      beanId: findBean(database, plan.beanId)?.id,
      recipeId: plan.template.id,
      recipeName: plan.template.name,
      durationSec: getBrewDurationSec(timer, now),
    };
    return insertBrewLog(transaction, log, Math.min(stopwatch.startedAt, now));
  });
}
