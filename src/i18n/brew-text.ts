import { getDaysSinceRoast } from '@/lib/brew/beans/bag';
import { buildBrewSteps, type BrewStep, type ScaleTarget } from '@/lib/brew/brew-steps';
import { getActualRatio, type LoggedAmounts } from '@/lib/brew/logged-brew';
import { getBrewMethod } from '@/lib/brew/methods';
import { findBundledRecipe } from '@/lib/brew/recipes/bundled-recipes';
import { getTotalWaterG, type RecipeTemplate } from '@/lib/brew/recipes/recipe-template';
import { calculateTeaGrams, getTeaType } from '@/lib/brew/tea';
import type { TeaPlan } from '@/lib/brew/tea-plan';
import type { TeaParameters } from '@/lib/brew/tea-profile';
import {
  convertFromMetric,
  convertRange,
  convertTemperature,
  type Unit,
  type UnitSystem,
} from '@/lib/brew/units';
import type { Range } from '@/lib/number/range';
import { formatElapsed } from '@/lib/time/format-duration';
import { SECOND_MS } from '@/lib/time/units';

import { i18n } from './i18n';

export const MISSING_AMOUNT = '–';

/** Joins the parts of a one-line summary, leaving out the absent ones. */
export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatAmount(metricAmount: number | undefined, unit: Unit): string {
  if (metricAmount === undefined) return MISSING_AMOUNT;
  return i18n.t(`brew.amount.${unit}`, { amount: convertFromMetric(metricAmount, unit) });
}

export function formatLeafAmount(
  { gramsPer100ml }: TeaParameters,
  volumeMl: number | undefined,
): string {
  if (volumeMl === undefined) return MISSING_AMOUNT;
  return formatAmount(calculateTeaGrams(volumeMl, gramsPer100ml), 'g');
}

export function formatTemperature(tempC: number, unitSystem: UnitSystem): string {
  const degrees = convertTemperature(tempC, unitSystem);
  return i18n.t(unitSystem === 'oz' ? 'brew.fahrenheit' : 'brew.celsius', { degrees });
}

export function formatRatio(ratio: number): string {
  return i18n.t('brew.ratio', { ratio });
}

export function formatDose(amounts: LoggedAmounts): string {
  return i18n.t('brew.dose', { coffeeG: amounts.coffeeG, ratio: getActualRatio(amounts) });
}

export function formatSeconds(durationSec: number): string {
  return formatElapsed(durationSec * SECOND_MS);
}

export function formatDoseAndTime(log: LoggedAmounts & { durationSec: number | null }): string {
  return joinDetails(
    formatDose(log),
    log.durationSec === null ? null : formatSeconds(log.durationSec),
  );
}

export function formatRangeError(metricRange: Range, unit: Unit): string {
  const { min, max } = convertRange(metricRange, unit);
  return i18n.t('brew.rangeError', { min, max: i18n.t(`brew.amount.${unit}`, { amount: max }) });
}

export function formatScaleTarget({ action, weightG }: ScaleTarget): string {
  return `${i18n.t(`brew.timer.targets.${action}`)} ${formatAmount(weightG, 'g')}`;
}

/** Returns the steps of `template` for `waterMl`, each with its text. */
export function listBrewSteps(template: RecipeTemplate, waterMl: number): BrewStep[] {
  return buildBrewSteps(template, waterMl, {
    label: i18n.t('brew.timer.bypass.label'),
    instruction: i18n.t('brew.timer.bypass.instruction'),
  });
}

export function formatRecipeDuration(template: RecipeTemplate): string {
  const steps = listBrewSteps(template, getTotalWaterG(template));
  return formatElapsed(steps.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0));
}

export function formatRecipeCredit(recipeId: string): string {
  const recipe = findBundledRecipe(recipeId);
  if (!recipe) return i18n.t('brew.recipes.credit.custom');
  if (recipe.author === null) return i18n.t('brew.recipes.credit.original');
  return i18n.t('brew.recipes.credit.adapted', { author: recipe.author });
}

export function formatRoastAge(roastDate: string, todayKey: string): string {
  const count = getDaysSinceRoast(roastDate, todayKey);
  return count === 0 ? i18n.t('brew.beans.roastedToday') : i18n.t('brew.beans.roastAge', { count });
}

export function formatRemainingCoffee(remainingG: number): string {
  if (remainingG === 0) return i18n.t('brew.beans.finished');
  return i18n.t('brew.beans.remaining', { amount: formatAmount(remainingG, 'g') });
}

export function getMethodName(methodId: string): string {
  return getBrewMethod(methodId).name;
}

export function getTeaName({ teaId, customName }: TeaPlan): string {
  return customName ?? i18n.t('brew.tea.name', { name: getTeaType(teaId).name });
}
