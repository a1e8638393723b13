import { roundToTenth } from './round-to-tenth';
import type { Range } from '../number/range';

const ML_PER_OUNCE = 29.5735;

export const UNIT_SYSTEMS = ['g_ml', 'oz'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** `oz` is the US fluid ounce. Amounts are stored in metric units, at 1 g = 1 ml. */
export type VolumeUnit = 'ml' | 'oz';
export type Unit = 'g' | VolumeUnit;

export function convertMlToOunces(volumeMl: number): number {
  return volumeMl / ML_PER_OUNCE;
}

/** Returns `tempC` in °F for the `oz` unit system, and unchanged otherwise. */
export function convertTemperature(tempC: number, unitSystem: UnitSystem): number {
  return unitSystem === 'oz' ? Math.round((tempC * 9) / 5 + 32) : tempC;
}

/** Prefers the whole °C that is displayed as `degrees`, so that 93 °C survives being 199 °F. */
export function convertToCelsius(degrees: number, unitSystem: UnitSystem): number {
  const tempC = unitSystem === 'oz' ? ((degrees - 32) * 5) / 9 : degrees;
  const wholeTempC = Math.round(tempC);
  return convertTemperature(wholeTempC, unitSystem) === degrees ? wholeTempC : roundToTenth(tempC);
}

export function getVolumeUnit(unitSystem: UnitSystem): VolumeUnit {
  return unitSystem === 'oz' ? 'oz' : 'ml';
}

export function convertToMetric(amount: number, unit: Unit): number {
  return unit === 'oz' ? amount * ML_PER_OUNCE : amount;
}

/** Returns `metricAmount` in `unit`, rounded to 0.1. */
export function convertFromMetric(
  metricAmount: number,
  unit: Unit,
  roundToInteger?: (value: number) => number,
): number {
  return roundToTenth(
    unit === 'oz' ? convertMlToOunces(metricAmount) : metricAmount,
    roundToInteger,
  );
}

/** Returns `metricRange` in `unit`, rounded inward so that both bounds are valid input. */
export function convertRange(metricRange: Range, unit: Unit): Range {
  return {
    min: convertFromMetric(metricRange.min, unit, Math.ceil),
    max: convertFromMetric(metricRange.max, unit, Math.floor),
  };
}
