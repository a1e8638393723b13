import type { BrewStep } from '@/lib/brew/brew-steps';
import type { TeaId } from '@/lib/brew/catalog';
import { getBrewMethod } from '@/lib/brew/methods';
import { getLiquidUnit, isEspresso } from '@/lib/brew/recipe';
import { calculateTeaGrams, getTeaType, type TeaType } from '@/lib/brew/tea';
import {
  convertFromMetric,
  convertRange,
  convertTemperature,
  type Unit,
  type UnitSystem,
} from '@/lib/brew/units';
import type { Range } from '@/lib/number/range';

import { i18n } from './i18n';

const MISSING_AMOUNT = '–';

/** Joins the parts of a one-line summary, leaving out the absent ones. */
export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatAmount(metricAmount: number | undefined, unit: Unit): string {
  if (metricAmount === undefined) return MISSING_AMOUNT;
  return i18n.t(`brew.amount.${unit}`, { amount: convertFromMetric(metricAmount, unit) });
}

export function formatLeafAmount({ gramsPer100ml }: TeaType, volumeMl: number | undefined): string {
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

export function formatDose({ coffeeG, ratio }: { coffeeG: number; ratio: number }): string {
  return i18n.t('brew.dose', { coffeeG, ratio });
}

export function formatRangeError(metricRange: Range, unit: Unit): string {
  const { min, max } = convertRange(metricRange, unit);
  return i18n.t('brew.rangeError', { min, max: i18n.t(`brew.amount.${unit}`, { amount: max }) });
}

/** Returns `undefined` for a step that adds no water. */
export function formatStepTarget(
  { targetMl }: BrewStep,
  methodId: string,
  unitSystem: UnitSystem,
): string | undefined {
  if (targetMl === null) return undefined;
  const amount = formatAmount(targetMl, getLiquidUnit(methodId, unitSystem));
  return i18n.t(isEspresso(methodId) ? 'brew.timer.stopAt' : 'brew.timer.pourTo', { amount });
}

export function getMethodName(methodId: string): string {
  return getBrewMethod(methodId).name;
}

export function getTeaName(teaId: TeaId): string {
  return i18n.t('brew.tea.name', { name: getTeaType(teaId).name });
}
