import {
  formatAmount,
  formatLeafAmount,
  formatTemperature,
  joinDetails,
  listBrewSteps,
} from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import type { CoffeePlan } from '@/lib/brew/coffee-plan';
import { isEspresso } from '@/lib/brew/recipe';
import { scaleWater } from '@/lib/brew/recipes/recipe-template';
import { getCurrentInfusion, getNextInfusion, type TeaPlan } from '@/lib/brew/tea-plan';
import { getVolumeUnit, type UnitSystem } from '@/lib/brew/units';
import { isInOvertime, type StepTimer } from '@/lib/timer/step-timer';

/** `label` appears above the countdown, and `instruction` under the ring. */
type StepDescription = { label: string; instruction: string };

/** The weight inside the ring. `isActive` is whether it is the target of the current step. */
type TargetDescription = { caption: string; weightG: number; isActive: boolean };

export function describeCoffeeStep(timer: StepTimer<CoffeePlan>): StepDescription {
  const { methodId, template, waterMl } = timer.plan;
  if (isInOvertime(timer)) {
    return {
      label: i18n.t('brew.timer.overtime'),
      instruction: i18n.t(
        isEspresso(methodId)
          ? 'brew.timer.shotOvertimeInstruction'
          : 'brew.timer.overtimeInstruction',
      ),
    };
  }
  const step = listBrewSteps(template, waterMl)[timer.stepIndex];
  if (step) return step;

  const { iceG } = scaleWater(template, waterMl);
  return {
    label: i18n.t('brew.timer.getReady'),
    instruction:
      iceG > 0
        ? i18n.t('brew.timer.leadInWithIce', { amount: formatAmount(iceG, 'g') })
        : i18n.t('brew.timer.leadInInstruction'),
  };
}

/** Describes the target of the current step, else the next target, else the last one. */
export function describeScaleTarget({ plan, stepIndex }: StepTimer<CoffeePlan>): TargetDescription {
  if (isEspresso(plan.methodId)) {
    return { caption: i18n.t('brew.timer.targets.stopAt'), weightG: plan.yieldMl, isActive: true };
  }
  const targets = listBrewSteps(plan.template, plan.waterMl).map(({ target }) => target);
  const currentTarget = targets[stepIndex];
  if (currentTarget) {
    const { action, weightG } = currentTarget;
    return { caption: i18n.t(`brew.timer.targets.${action}`), weightG, isActive: true };
  }
  const nextTarget = targets.slice(stepIndex + 1).find(Boolean);
  const lastTarget = targets.filter(Boolean).at(-1);
  return {
    caption: i18n.t(nextTarget ? 'brew.timer.targets.next' : 'brew.timer.targets.poured'),
    weightG: (nextTarget ?? lastTarget)?.weightG ?? 0,
    isActive: false,
  };
}

/** `detail` appears under the countdown. */
export function describeTeaStep(
  timer: StepTimer<TeaPlan>,
  unitSystem: UnitSystem,
): StepDescription & { detail: string } {
  const { plan } = timer;
  const isRinse = getCurrentInfusion(plan).number === null;
  if (!isInOvertime(timer)) {
    const amount = formatAmount(plan.volumeMl, getVolumeUnit(unitSystem));
    return {
      label: i18n.t(isRinse ? 'brew.tea.rinsing' : 'brew.tea.steeping'),
      detail: joinDetails(
        formatLeafAmount(plan, plan.volumeMl),
        formatTemperature(plan.tempC, unitSystem),
      ),
      instruction: isRinse
        ? i18n.t('brew.tea.rinseInstruction')
        : i18n.t('brew.tea.steepInstruction', { amount }),
    };
  }
  if (isRinse) {
    return {
      label: i18n.t('brew.tea.rinsed'),
      detail: i18n.t('brew.tea.pourAway'),
      instruction: i18n.t('brew.tea.rinsedInstruction'),
    };
  }
  return {
    label: i18n.t('brew.tea.ready'),
    detail: i18n.t('brew.tea.strain'),
    instruction: i18n.t(
      getNextInfusion(plan) ? 'brew.tea.nextInstruction' : 'brew.tea.lastInstruction',
    ),
  };
}
