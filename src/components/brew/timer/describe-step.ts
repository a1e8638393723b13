import {
  formatAmount,
  formatDose,
  formatLeafAmount,
  formatStepTarget,
  formatTemperature,
  joinDetails,
} from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { listBrewSteps } from '@/lib/brew/brew-steps';
import type { CoffeeRecipe } from '@/lib/brew/recipe';
import { getNextInfusion, getTeaType, type TeaRecipe } from '@/lib/brew/tea';
import { getVolumeUnit, type UnitSystem } from '@/lib/brew/units';
import { isInOvertime, type StepTimer } from '@/lib/timer/step-timer';

/** `label` and `detail` surround the countdown, and `instruction` appears under the ring. */
type StepDescription = { label: string; detail: string; instruction: string };

export function describeCoffeeStep(
  timer: StepTimer<CoffeeRecipe>,
  unitSystem: UnitSystem,
): StepDescription {
  if (isInOvertime(timer)) {
    return {
      label: i18n.t('brew.timer.overtime'),
      detail: i18n.t('brew.timer.overtimeTarget'),
      instruction: i18n.t('brew.timer.overtimeInstruction'),
    };
  }
  const { plan: recipe, stepIndex } = timer;
  const steps = listBrewSteps(recipe);
  const step = steps[stepIndex];
  if (!step) {
    return {
      label: i18n.t('brew.timer.getReady'),
      detail: formatDose(recipe),
      instruction: i18n.t('brew.timer.leadInInstruction'),
    };
  }
  const stepProgress = i18n.t('brew.timer.stepProgress', {
    number: stepIndex + 1,
    total: steps.length,
  });
  return {
    label: step.label,
    detail: formatStepTarget(step, recipe.methodId, unitSystem) ?? stepProgress,
    instruction: step.instruction,
  };
}

export function describeTeaStep(
  timer: StepTimer<TeaRecipe>,
  unitSystem: UnitSystem,
): StepDescription {
  const recipe = timer.plan;
  if (isInOvertime(timer)) {
    return {
      label: i18n.t('brew.tea.ready'),
      detail: i18n.t('brew.tea.strain'),
      instruction: i18n.t(
        getNextInfusion(recipe) ? 'brew.tea.nextInstruction' : 'brew.tea.lastInstruction',
      ),
    };
  }
  const teaType = getTeaType(recipe.teaId);
  return {
    label: i18n.t('brew.tea.steeping'),
    detail: joinDetails(
      formatLeafAmount(teaType, recipe.volumeMl),
      formatTemperature(teaType.tempC, unitSystem),
    ),
    instruction: i18n.t('brew.tea.steepInstruction', {
      amount: formatAmount(recipe.volumeMl, getVolumeUnit(unitSystem)),
    }),
  };
}
