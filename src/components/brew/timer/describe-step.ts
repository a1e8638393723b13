import {
  formatLeafAmount,
  formatStepTarget,
  formatTemperature,
  joinDetails,
} from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { listBrewSteps } from '@/lib/brew/brew-steps';
import type { CoffeeRecipe } from '@/lib/brew/recipe';
import { isInOvertime, type StepTimer } from '@/lib/brew/step-timer';
import { getNextInfusion, getTeaType, type TeaRecipe } from '@/lib/brew/tea';
import type { UnitSystem } from '@/lib/brew/units';

/** `label` and `detail` surround the countdown, and `instruction` appears under the ring. */
type StepDescription = { label: string; detail?: string; instruction: string };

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
  const step = listBrewSteps(timer.recipe)[timer.stepIndex];
  if (!step)
    return {
      label: i18n.t('brew.timer.getReady'),
      instruction: i18n.t('brew.timer.leadInInstruction'),
    };
  return {
    label: step.label,
    detail: formatStepTarget(step, timer.recipe.methodId, unitSystem),
    instruction: step.instruction,
  };
}

export function describeTeaStep(
  timer: StepTimer<TeaRecipe>,
  unitSystem: UnitSystem,
): StepDescription {
  const { recipe } = timer;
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
    instruction: teaType.tip,
  };
}
